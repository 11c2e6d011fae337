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

// Record appends event in tx, so that it commits with the change that it describes.
func Record(ctx context.Context, tx service.Tx, event Event) error {
	before, err := marshalOptional(event.Before)
	if err != nil {
		return fmt.Errorf("encode Before of %s: %w", event.Action, err)
	}
	after, err := marshalOptional(event.After)
	if err != nil {
		return fmt.Errorf("encode After of %s: %w", event.Action, err)
	}
	principal := access.GetPrincipal(ctx)
	err = tx.InsertAuditEvent(ctx, db.InsertAuditEventParams{
		OccurredAt:    tx.Now,
		SiteID:        toNullable(cmp.Or(event.SiteID, principal.SiteID)),
		ActorID:       toNullable(cmp.Or(event.ActorID, principal.AccountID)),
		ParticipantID: toNullable(event.ParticipantID),
		Action:        event.Action,
		ResourceID:    event.ResourceID,
		Before:        before,
		After:         after,
		Reason:        event.Reason,
	})
	if err != nil {
		return fmt.Errorf("record audit event %s: %w", event.Action, err)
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

func marshalOptional(value any) ([]byte, error) {
	if value == nil {
		return nil, nil
	}
	return json.Marshal(value)
}

func toNullable(id uuid.UUID) *uuid.UUID {
	if id == uuid.Nil {
		return nil
	}
	return &id
}
