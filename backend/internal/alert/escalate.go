package alert

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

const escalationCheckInterval = 20 * time.Second

type escalationArgs struct{}

func (escalationArgs) Kind() string { return "alert_escalation" }

// InsertOpts disables retries: the next periodic check does the same work.
func (escalationArgs) InsertOpts() river.InsertOpts { return river.InsertOpts{MaxAttempts: 1} }

// EscalateOverdue escalates each open alert whose site's interval has passed since it opened or
// last escalated. A failure on one alert does not stop the others.
func EscalateOverdue(ctx context.Context, deps *service.Dependencies) error {
	alertIDs, err := deps.Queries.ListOverdueAlertIDs(ctx, deps.Now())
	if err != nil {
		return fmt.Errorf("list overdue alerts: %w", err)
	}
	var failures []error
	for _, alertID := range alertIDs {
		if err := deps.RunTx(ctx, func(tx service.Tx) error { return escalateAlert(ctx, tx, alertID) }); err != nil {
			failures = append(failures, fmt.Errorf("escalate alert %s: %w", alertID, err))
		}
	}
	return errors.Join(failures...)
}

func escalateAlert(ctx context.Context, tx service.Tx, alertID uuid.UUID) error {
	// With the lock held, the next statement sees a concurrent acknowledgement or escalation.
	if _, err := tx.LockAlert(ctx, alertID); err != nil {
		return err
	}
	alert, err := tx.EscalateAlertIfOverdue(ctx, db.EscalateAlertIfOverdueParams{ID: alertID, Now: tx.Now})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return err
	}
	err = audit.Record(ctx, tx, audit.Event{
		Action: "alert.escalate", ParticipantID: alert.ParticipantID, ResourceID: alertID.String(),
		After: map[string]int{"escalationCount": alert.EscalationCount},
	})
	if err != nil {
		return err
	}
	if err := scheduleNotifications(ctx, tx, alert); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, tx.Queries, "alert:escalated", alert.ParticipantID, realtime.IDs{"alertId": alertID})
}
