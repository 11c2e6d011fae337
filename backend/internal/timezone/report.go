// Package timezone keeps a participant's stored zone equal to her phone's.
package timezone

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/service"
)

type auditedZone struct {
	TimeZone string `json:"timeZone"`
}

// Report stores zoneName as the participant's zone, if it is a known zone and has changed.
func Report(ctx context.Context, deps *service.Dependencies, principal *access.Principal, zoneName string) error {
	if principal.ParticipantID == uuid.Nil || zoneName == "" || zoneName == principal.TimeZone {
		return nil
	}
	if _, isKnown := localtime.LoadZone(zoneName); !isKnown {
		return nil
	}
	event := audit.Event{
		Action: "participant.time_zone", ActorID: principal.AccountID, ParticipantID: principal.ParticipantID,
		Before: auditedZone{principal.TimeZone}, After: auditedZone{zoneName},
	}
	principal.TimeZone = zoneName
	return deps.RunTx(ctx, func(tx service.Tx) error {
		// The count is 0 when a concurrent request has already stored zoneName.
		rowCount, err := tx.SetParticipantTimeZone(ctx, db.SetParticipantTimeZoneParams{ID: principal.ParticipantID, TimeZone: zoneName})
		if err != nil {
			return fmt.Errorf("store time zone %q: %w", zoneName, err)
		}
		if rowCount == 0 {
			return nil
		}
		return audit.Record(ctx, tx, event)
	})
}
