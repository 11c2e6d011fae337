package demo

import "context"

func (s *site) loadGuidance(_ context.Context) error { return nil }
