// Package passkey registers passkeys and signs in with them.
package passkey

import "calendula/internal/service"

// Handler implements the operations in openapi/passkey.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
