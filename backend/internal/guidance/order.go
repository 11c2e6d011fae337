package guidance

import (
	"context"
	"fmt"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// ReorderGuidance stores the order in which patients see the given items.
func (h *Handler) ReorderGuidance(ctx context.Context, request api.ReorderGuidanceRequestObject) (api.ReorderGuidanceResponseObject, error) {
	ids := request.Body.GuidanceIds
	return api.ReorderGuidance204Response{}, h.runChange(ctx, func(tx service.Tx) error {
		updatedCount, err := tx.SetGuidancePositions(ctx, db.SetGuidancePositionsParams{SiteID: access.GetPrincipal(ctx).SiteID, Ids: ids})
		if err != nil {
			return fmt.Errorf("set guidance positions: %w", err)
		}
		if int(updatedCount) != len(ids) {
			return problem.NotFound("guidance item")
		}
		return audit.Record(ctx, tx, audit.Event{Action: "guidance.reorder", After: request.Body})
	})
}
