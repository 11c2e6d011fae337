// Package survey schedules, stores and scores the quality-of-life survey.
package survey

import "calendula/internal/service"

// Handler implements the operations in openapi/survey.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
