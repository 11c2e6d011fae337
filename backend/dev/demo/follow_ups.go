package demo

import "context"

func (s *site) loadFollowUps(_ context.Context) error { return nil }
