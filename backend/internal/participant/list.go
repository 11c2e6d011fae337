package participant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/localtime"
)

// flaggedDayCount is the number of days without a record, counting today, that flags a participant.
const flaggedDayCount = 2

// ListParticipants returns a page of the caller's participants, most urgent first.
func (h *Handler) ListParticipants(ctx context.Context, request api.ListParticipantsRequestObject) (api.ListParticipantsResponseObject, error) {
	if err := audit.RecordListView(ctx, h.deps, "listParticipants"); err != nil {
		return nil, err
	}
	now, pageSize := h.deps.Now(), getPageSize(request.Params.Limit)
	// One more than a page shows whether another page exists.
	ids, err := h.listIDs(ctx, request.Params, pageSize+1, now)
	if err != nil {
		return nil, err
	}
	rows, err := loadRows(ctx, h.deps.Queries, ids[:min(len(ids), pageSize)], now)
	return api.ListParticipants200JSONResponse{Items: rows, HasMore: len(ids) > pageSize}, err
}

func (h *Handler) listIDs(ctx context.Context, filter api.ListParticipantsParams, rowLimit int, now time.Time) ([]uuid.UUID, error) {
	principal := access.GetPrincipal(ctx)
	params := db.ListParticipantIDsByUrgencyParams{
		SiteID: principal.SiteID, AccountID: principal.AccountID, IsCoordinator: principal.Role == api.RoleCoordinator,
		Now: now, FlaggedDayCount: flaggedDayCount, IsUnreviewed: filter.IsUnreviewed,
		RowOffset: filter.Offset, RowLimit: rowLimit, TierLimit: filter.Offset + rowLimit,
	}
	if filter.Search != nil {
		params.Search = freetext.Clean(*filter.Search)
	}
	if filter.HasTreatmentThisWeek {
		siteZone, err := h.deps.Queries.GetSiteTimeZone(ctx, principal.SiteID)
		if err != nil {
			return nil, fmt.Errorf("read time zone of site %s: %w", principal.SiteID, err)
		}
		params.TreatmentWeekStart = new(getMonday(localtime.GetDateInZone(now, siteZone)))
	}
	ids, err := h.deps.Queries.ListParticipantIDsByUrgency(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list participants: %w", err)
	}
	return ids, nil
}

// getMonday returns the Monday on or before date.
func getMonday(date time.Time) time.Time {
	return date.AddDate(0, 0, -(int(date.Weekday())+6)%7)
}
