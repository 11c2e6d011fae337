// Package config reads and validates the server's settings.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"

	"github.com/caarlos0/env/v11"
)

const (
	minSecretLength = 32
	minPoolSize     = 2
)

// Config holds every setting. docs/deployment.md describes each one.
type Config struct {
	Storage
	DatabasePoolSize int32  `env:"DATABASE_POOL_SIZE" envDefault:"16"`
	ListenAddress    string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress   string `env:"METRICS_ADDRESS"`
	// PublicURL is the origin at which phones and browsers reach the server.
	PublicURL      url.URL        `env:"PUBLIC_URL,notEmpty"`
	AllowedOrigins []string       `env:"ALLOWED_ORIGINS"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	SessionSecret  string         `env:"SESSION_SECRET,notEmpty"`
	// SignInLimitPerClient bounds code requests, and separately code checks, per IP address an hour.
	SignInLimitPerClient int    `env:"SIGN_IN_LIMIT_PER_CLIENT" envDefault:"120"`
	PortalDirectory      string `env:"PORTAL_DIRECTORY" envDefault:"portal"`
	SMTP                 SMTP   `envPrefix:"SMTP_"`
	Integrations
}

// Storage holds the settings that the administration subcommands need as well.
type Storage struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
	BlobURL     string `env:"BLOB_URL" envDefault:"file://./blobs?create_dir=true&no_tmp_dir=true"`
}

// SMTP holds the mail server's settings.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// Parse reads the settings from environment variables, naming each one that is missing or invalid.
func Parse(variables map[string]string) (Config, error) {
	cfg, err := env.ParseAsWithOptions[Config](env.Options{Environment: variables})
	if err != nil {
		return Config{}, err
	}
	return cfg, errors.Join(cfg.validate(), cfg.Integrations.validate())
}

func (c Config) validate() error {
	var errs []error
	if len(c.SessionSecret) < minSecretLength {
		errs = append(errs, fmt.Errorf("SESSION_SECRET must have at least %d characters", minSecretLength))
	}
	if c.DatabasePoolSize < minPoolSize {
		errs = append(errs, fmt.Errorf("DATABASE_POOL_SIZE must be at least %d, got %d", minPoolSize, c.DatabasePoolSize))
	}
	if c.PublicURL.Host == "" || (c.PublicURL.Scheme != "https" && c.PublicURL.Scheme != "http") {
		errs = append(errs, fmt.Errorf("PUBLIC_URL must be an http or https origin, got %q", c.PublicURL.String()))
	}
	return errors.Join(errs...)
}

// GetPublicOrigin returns PublicURL's scheme and host.
func (c Config) GetPublicOrigin() string {
	return c.PublicURL.Scheme + "://" + c.PublicURL.Host
}

// ListTrustedOrigins returns the origins whose pages may use the portal's session cookie.
func (c Config) ListTrustedOrigins() []string {
	return append([]string{c.GetPublicOrigin()}, c.AllowedOrigins...)
}
