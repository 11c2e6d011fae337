package demo

import "context"

func (s *site) loadReadings(_ context.Context) error { return nil }
