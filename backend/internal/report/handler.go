// Package report summarises a participant's cycles.
package report

import "calendula/internal/service"

// Handler implements the operations in openapi/report.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
