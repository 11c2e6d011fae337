package alert

import "calendula/internal/service"

// Handler implements the operations in openapi/alert.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
