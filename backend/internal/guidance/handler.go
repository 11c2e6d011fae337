// Package guidance stores self-care content and participants' missions.
package guidance

import "calendula/internal/service"

// Handler implements the operations in openapi/guidance.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
