package guidance

import (
	"context"
	"fmt"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// ListGuidanceItems returns every item of the coordinator's site.
func (h *Handler) ListGuidanceItems(ctx context.Context, _ api.ListGuidanceItemsRequestObject) (api.ListGuidanceItemsResponseObject, error) {
	items, err := listItems(ctx, h.deps.Queries, nil)
	return api.ListGuidanceItems200JSONResponse(items), err
}

// CreateGuidanceItem stores version 1 of a new item.
func (h *Handler) CreateGuidanceItem(ctx context.Context, request api.CreateGuidanceItemRequestObject) (api.CreateGuidanceItemResponseObject, error) {
	content, err := prepareContent(ctx, h.deps.Queries, request.Body.Content)
	if err != nil {
		return nil, err
	}
	var item api.GuidanceItem
	err = h.runChange(ctx, func(tx service.Tx) error {
		id, err := tx.InsertGuidanceItem(ctx, access.GetPrincipal(ctx).SiteID)
		if err != nil {
			return fmt.Errorf("insert guidance item: %w", err)
		}
		item, err = saveItem(ctx, tx, api.GuidanceItem{ID: id}, content, request.Body.ShouldPublish)
		return err
	})
	return api.CreateGuidanceItem201JSONResponse(item), err
}

// UpdateGuidanceItem stores a new version of an item, publishes it, or both.
func (h *Handler) UpdateGuidanceItem(ctx context.Context, request api.UpdateGuidanceItemRequestObject) (api.UpdateGuidanceItemResponseObject, error) {
	content, err := prepareContent(ctx, h.deps.Queries, request.Body.Content)
	if err != nil {
		return nil, err
	}
	var item api.GuidanceItem
	err = h.runChange(ctx, func(tx service.Tx) error {
		current, err := lockItem(ctx, tx, request.GuidanceID)
		if err != nil {
			return err
		}
		if current.Version != request.Body.BaseVersion {
			return problem.Conflict("version_conflict", "baseVersion is %d, but the latest version is %d", request.Body.BaseVersion, current.Version)
		}
		item, err = saveItem(ctx, tx, current, content, request.Body.ShouldPublish)
		return err
	})
	return api.UpdateGuidanceItem200JSONResponse(item), err
}

// RetireGuidanceItem stops giving an item to patients.
func (h *Handler) RetireGuidanceItem(ctx context.Context, request api.RetireGuidanceItemRequestObject) (api.RetireGuidanceItemResponseObject, error) {
	return api.RetireGuidanceItem204Response{}, h.runChange(ctx, func(tx service.Tx) error {
		item, err := lockItem(ctx, tx, request.GuidanceID)
		if err != nil || item.Status == api.GuidanceStatusRetired {
			return err
		}
		if err := endPublication(ctx, tx, item.ID, api.GuidanceStatusRetired); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "guidance.retire", ResourceID: item.ID.String(),
			Before: map[string]any{"title": item.Content.Title, "status": item.Status, "publishedVersion": item.PublishedVersion},
		})
	})
}

// runChange runs work in a transaction that also makes the site's phones and portals refetch.
func (h *Handler) runChange(ctx context.Context, work func(tx service.Tx) error) error {
	return h.deps.RunTx(ctx, func(tx service.Tx) error {
		if err := work(tx); err != nil {
			return err
		}
		return realtime.Publish(ctx, tx.Queries, "guidance:changed", nil, realtime.SiteRoom(access.GetPrincipal(ctx).SiteID))
	})
}
