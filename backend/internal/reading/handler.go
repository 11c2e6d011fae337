// Package reading stores blood pressure readings and daily step totals.
package reading

import "calendula/internal/service"

// Handler implements the operations in openapi/reading.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
