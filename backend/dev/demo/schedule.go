package demo

import "context"

func (s *site) loadSchedule(_ context.Context) error { return nil }
