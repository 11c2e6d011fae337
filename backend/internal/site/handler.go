// Package site administers a site: its settings, staff and care teams.
package site

import "calendula/internal/service"

// Handler implements the operations in openapi/site.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
