package config

// Integrations holds the settings of calls and passkeys.
type Integrations struct{}

func (Integrations) validate() error { return nil }
