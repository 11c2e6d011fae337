// Package guidance stores self-care content and participants' missions.
package guidance

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/service"
)

// revalidateCacheControl lets a client keep a response, but never use it without asking.
const revalidateCacheControl = "private, no-cache"

// Handler implements the operations in openapi/guidance.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// ListGuidance returns the site's published library. Phones ask at every reconnect, so an
// unchanged library answers 304.
func (h *Handler) ListGuidance(ctx context.Context, request api.ListGuidanceRequestObject) (api.ListGuidanceResponseObject, error) {
	siteID := access.GetPrincipal(ctx).SiteID
	hash, err := h.deps.Queries.GetPublishedGuidanceHash(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("hash published guidance: %w", err)
	}
	eTag := `"` + hash + `"`
	if cached := request.Params.IfNoneMatch; cached != nil && strings.Contains(*cached, eTag) {
		return api.ListGuidance304Response{Headers: api.ListGuidance304ResponseHeaders{ETag: eTag, CacheControl: revalidateCacheControl}}, nil
	}
	rows, err := h.deps.Queries.ListPublishedGuidance(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("list published guidance: %w", err)
	}
	library := make([]api.Guidance, len(rows))
	for index, row := range rows {
		if library[index], err = decodeGuidance(row.ID, row.Version, row.Content); err != nil {
			return nil, err
		}
	}
	return api.ListGuidance200JSONResponse{
		Body: library, Headers: api.ListGuidance200ResponseHeaders{ETag: eTag, CacheControl: revalidateCacheControl},
	}, nil
}

func decodeGuidance(id uuid.UUID, version int, content []byte) (api.Guidance, error) {
	guidance := api.Guidance{ID: id, Version: version}
	if err := json.Unmarshal(content, &guidance.Content); err != nil {
		return api.Guidance{}, fmt.Errorf("decode version %d of guidance %s: %w", version, id, err)
	}
	return guidance, nil
}
