package alert

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// Acknowledge closes an alert for the calling staff member, if she saw its current version.
func Acknowledge(ctx context.Context, deps *service.Dependencies, alertID uuid.UUID, body api.AcknowledgeAlertJSONRequestBody) error {
	return deps.RunTx(ctx, func(tx service.Tx) error {
		alert, err := tx.LockAlert(ctx, alertID)
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.NotFound("resource")
		}
		if err != nil {
			return fmt.Errorf("lock alert %s: %w", alertID, err)
		}
		if err := access.RequireParticipant(ctx, tx.Queries, alert.ParticipantID); err != nil {
			return err
		}
		if alert.Status != string(api.AlertStatusOpen) {
			return problem.Conflict("alert_already_acknowledged", "alert %s is already acknowledged", alertID)
		}
		if alert.Version != body.AlertVersion {
			return problem.Conflict("alert_changed", "alertVersion is %d, but the alert is at version %d", body.AlertVersion, alert.Version)
		}
		return storeAcknowledgement(ctx, tx, alert, body.Outcome, freetext.Clean(body.Note))
	})
}

func storeAcknowledgement(ctx context.Context, tx service.Tx, alert db.Alert, outcome api.AlertOutcome, note string) error {
	err := tx.AcknowledgeAlert(ctx, db.AcknowledgeAlertParams{
		ID: alert.ID, AccountID: access.GetPrincipal(ctx).AccountID, Now: tx.Now, Outcome: string(outcome), Note: note,
	})
	if err != nil {
		return fmt.Errorf("acknowledge alert %s: %w", alert.ID, err)
	}
	err = audit.Record(ctx, tx, audit.Event{
		Action: "alert.acknowledge", ParticipantID: alert.ParticipantID, ResourceID: alert.ID.String(), Reason: note,
		Before: map[string]any{"status": api.AlertStatusOpen},
		After:  map[string]any{"status": api.AlertStatusAcknowledged, "alertVersion": alert.Version, "outcome": outcome},
	})
	if err != nil {
		return err
	}
	ids := realtime.IDs{"alertId": alert.ID}
	if err := realtime.PublishToCareTeam(ctx, tx.Queries, "alert:acknowledged", alert.ParticipantID, ids); err != nil {
		return err
	}
	return realtime.Publish(ctx, tx.Queries, "alert:acknowledged", ids, realtime.ParticipantRoom(alert.ParticipantID))
}
