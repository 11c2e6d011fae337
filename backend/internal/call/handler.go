// Package call connects participants and their care teams through Daily.
package call

import "calendula/internal/service"

// Handler implements the operations in openapi/call.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
