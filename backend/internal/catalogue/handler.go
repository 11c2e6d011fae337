package catalogue

import (
	"context"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/service"
)

// Handler implements the operations in openapi/catalogue.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// GetCatalogue returns the requested or the latest version of the caller's site's catalogue.
func (h *Handler) GetCatalogue(ctx context.Context, request api.GetCatalogueRequestObject) (api.GetCatalogueResponseObject, error) {
	siteID := access.GetPrincipal(ctx).SiteID
	if request.Params.Version != nil {
		catalogue, err := Load(ctx, h.deps.Queries, siteID, *request.Params.Version)
		return api.GetCatalogue200JSONResponse(catalogue), err
	}
	catalogue, err := LoadLatest(ctx, h.deps.Queries, siteID)
	return api.GetCatalogue200JSONResponse(catalogue), err
}

// CreateCatalogueVersion stores a coordinator's change to one symptom as a new version.
func (h *Handler) CreateCatalogueVersion(ctx context.Context, request api.CreateCatalogueVersionRequestObject) (api.CreateCatalogueVersionResponseObject, error) {
	catalogue, err := applyChange(ctx, h.deps, *request.Body)
	return api.CreateCatalogueVersion201JSONResponse(catalogue), err
}
