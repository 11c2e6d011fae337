package demo

import "context"

func (s *site) loadCalls(_ context.Context) error { return nil }
