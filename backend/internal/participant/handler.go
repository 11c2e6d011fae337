// Package participant serves the staff's patient list and each participant's timeline.
package participant

import "calendula/internal/service"

// Handler implements the operations in openapi/participant.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
