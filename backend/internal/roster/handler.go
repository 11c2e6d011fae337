// Package roster stores and imports the list of people who may enrol.
package roster

import "calendula/internal/service"

// Handler implements the operations in openapi/roster.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
