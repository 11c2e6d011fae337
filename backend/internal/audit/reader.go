package audit

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
)

// Filter selects events. A nil field selects all. From and To are inclusive dates in the site's zone.
type Filter struct {
	ParticipantCode *string
	From, To        *types.Date
	Actions         *[]string
	StaffID         *uuid.UUID
}

// Reader pages through the events of one site that match a Filter, newest first.
type Reader struct {
	queries *db.Queries
	params  db.ListAuditEventsParams
}

// ValidateDateRange returns a 422 problem if to precedes from. Either may be nil.
func ValidateDateRange(from, to *types.Date) error {
	if from != nil && to != nil && to.Before(from.Time) {
		return problem.Invalid("to", "invalid_date_range", "to (%s) precedes from (%s)", to, from)
	}
	return nil
}

// NewReader validates filter. queries must belong to a transaction.
func NewReader(ctx context.Context, queries *db.Queries, siteID uuid.UUID, filter Filter) (*Reader, error) {
	if err := ValidateDateRange(filter.From, filter.To); err != nil {
		return nil, err
	}
	zoneName, err := queries.GetSiteTimeZone(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("read time zone of site %s: %w", siteID, err)
	}
	params := db.ListAuditEventsParams{SiteID: siteID, StaffID: filter.StaffID}
	if filter.Actions != nil {
		params.Actions = *filter.Actions
	}
	if filter.From != nil {
		params.Since = new(localtime.GetMidnight(filter.From.Time, zoneName))
	}
	if filter.To != nil {
		params.Until = new(localtime.GetDayEnd(filter.To.Time, zoneName))
	}
	if filter.ParticipantCode != nil {
		params.ParticipantIds, err = queries.ListAuditParticipantIDs(ctx, db.ListAuditParticipantIDsParams{SiteID: siteID, ParticipantCode: *filter.ParticipantCode})
		if err != nil {
			return nil, fmt.Errorf("find participant by code: %w", err)
		}
		if len(params.ParticipantIds) == 0 {
			return nil, problem.NotFound("participant")
		}
	}
	return &Reader{queries: queries, params: params}, queries.ForceCustomPlans(ctx)
}

// GetParticipantID returns the latest holder of the filter's participant code, or uuid.Nil.
func (r *Reader) GetParticipantID() uuid.UUID {
	if len(r.params.ParticipantIds) == 0 {
		return uuid.Nil
	}
	return r.params.ParticipantIds[0]
}

// ReadPage returns up to size events that precede the event with beforeID, or the newest if it is nil.
func (r *Reader) ReadPage(ctx context.Context, beforeID *int64, size int) (api.AuditPage, error) {
	params := r.params
	params.BeforeID, params.RowLimit = beforeID, size+1
	rows, err := r.queries.ListAuditEvents(ctx, params)
	if err != nil {
		return api.AuditPage{}, fmt.Errorf("list audit events: %w", err)
	}
	var page api.AuditPage
	if len(rows) > size {
		rows = rows[:size]
		page.NextBefore = &rows[size-1].ID
	}
	page.Items = make([]api.AuditEvent, len(rows))
	for index, row := range rows {
		page.Items[index] = buildEvent(row)
	}
	return page, nil
}

func buildEvent(row db.ListAuditEventsRow) api.AuditEvent {
	event := api.AuditEvent{
		ID: row.ID, OccurredAt: row.OccurredAt.UTC(), Action: row.Action, ParticipantCode: row.ParticipantCode,
		ResourceID: row.ResourceID, Before: row.Before, After: row.After, Reason: row.Reason,
	}
	if row.ActorID != nil && row.ActorRole != nil {
		event.Actor = &api.AuditActor{ID: *row.ActorID, Role: api.Role(*row.ActorRole), Name: row.ActorName}
	}
	return event
}
