package demo

import "context"

func (s *site) loadSurveys(_ context.Context) error { return nil }
