// Package export streams a site's trial data as CSV, SDTM and FHIR.
package export

import "calendula/internal/service"

// Handler implements the operations in openapi/export.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }
