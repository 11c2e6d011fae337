// Package audit writes the append-only audit trail.
package audit

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/db"
	"calendula/internal/service"
)

// Event is one audited action.
type Event struct {
	// Action is "resource.verb", such as "entry.save".
	Action string
	// ActorID and SiteID default to the caller's. In a job, SiteID defaults to the participant's.
	ActorID       uuid.UUID
	SiteID        uuid.UUID
	ParticipantID uuid.UUID
	ResourceID    string
	// Before and After are stored as JSON. Either may be nil.
	Before any
	After  any
	Reason string
}

// eventRow is an Event as InsertAuditEvents reads it.
type eventRow struct {
	SiteID        uuid.UUID `json:"site_id,omitzero"`
	ActorID       uuid.UUID `json:"actor_id,omitzero"`
	ParticipantID uuid.UUID `json:"participant_id,omitzero"`
	Action        string    `json:"action"`
	ResourceID    string    `json:"resource_id"`
	Before        any       `json:"before,omitempty"`
	After         any       `json:"after,omitempty"`
	Reason        string    `json:"reason"`
}

// Record appends events in tx, so that they commit with the changes that they describe.
func Record(ctx context.Context, tx service.Tx, events ...Event) error {
	principal := access.GetPrincipal(ctx)
	rows := make([]eventRow, len(events))
	for index, event := range events {
		rows[index] = eventRow{
			SiteID: cmp.Or(event.SiteID, principal.SiteID), ActorID: cmp.Or(event.ActorID, principal.AccountID),
			ParticipantID: event.ParticipantID, Action: event.Action, ResourceID: event.ResourceID,
			Before: event.Before, After: event.After, Reason: event.Reason,
		}
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode audit events: %w", err)
	}
	if err := tx.InsertAuditEvents(ctx, db.InsertAuditEventsParams{OccurredAt: tx.Now, Events: encoded}); err != nil {
		return fmt.Errorf("record audit events: %w", err)
	}
	return nil
}

// RecordView appends a staff member's read of a participant's data. It ignores a patient's own reads.
func RecordView(ctx context.Context, deps *service.Dependencies, participantID uuid.UUID, resourceID string) error {
	if !access.GetPrincipal(ctx).IsStaff() {
		return nil
	}
	singleStatement := service.Tx{Queries: deps.Queries, Now: deps.Now()}
	return Record(ctx, singleStatement, Event{Action: "participant.view", ParticipantID: participantID, ResourceID: resourceID})
}
