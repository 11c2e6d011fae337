package participant

import (
	"context"
	"fmt"
	"slices"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
)

// medianSampleSize is how many of the latest acknowledged alerts the median time covers.
const medianSampleSize = 50

// GetCaseload returns the figures above the patient list.
func (h *Handler) GetCaseload(ctx context.Context, _ api.GetCaseloadRequestObject) (api.GetCaseloadResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	isCoordinator := principal.Role == api.RoleCoordinator
	counts, err := h.deps.Queries.CountCaseload(ctx, db.CountCaseloadParams{
		AccountID: principal.AccountID, SiteID: principal.SiteID, IsCoordinator: isCoordinator, Now: h.deps.Now(), FlaggedDayCount: flaggedDayCount,
	})
	if err != nil {
		return nil, fmt.Errorf("count participants: %w", err)
	}
	alertIDs, err := h.deps.Queries.ListAcknowledgedAlertIDs(ctx, db.ListAcknowledgedAlertIDsParams{
		AccountID: principal.AccountID, SiteID: principal.SiteID, IsCoordinator: isCoordinator, RowLimit: medianSampleSize,
	})
	if err != nil {
		return nil, fmt.Errorf("list acknowledged alerts: %w", err)
	}
	durations, err := h.deps.Queries.ListAcknowledgeSeconds(ctx, alertIDs)
	if err != nil {
		return nil, fmt.Errorf("list acknowledgement times: %w", err)
	}
	return api.GetCaseload200JSONResponse{
		ActiveCount: counts.ActiveCount, RecordedTodayCount: counts.RecordedTodayCount,
		WithoutRecordCount: counts.WithoutRecordCount, MedianAcknowledgeSeconds: computeMedian(durations),
	}, nil
}

// computeMedian returns nil if values is empty.
func computeMedian(values []int) *int {
	if len(values) == 0 {
		return nil
	}
	sorted := slices.Sorted(slices.Values(values))
	return new((sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2)
}
