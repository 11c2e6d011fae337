// Package alert opens alerts, notifies staff of them and records their acknowledgement.
package alert

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/realtime"
	"calendula/internal/service"
	"calendula/internal/urgency"
)

// Source is the entry or the reading that alerts. Exactly one of EntryID and ReadingID is set.
type Source struct {
	ParticipantID uuid.UUID
	EntryID       *uuid.UUID
	ReadingID     *uuid.UUID
	MaxGrade      int
	// PreviousCauses are those that the entry had before this save.
	PreviousCauses []api.AlertCause
}

// Raise alerts the care team if causes hold one that is new or worse for source. It upgrades the
// source's open alert, or opens one. The alert, its audit row and its job commit with tx.
func Raise(ctx context.Context, tx service.Tx, source Source, causes []api.AlertCause) error {
	if len(causes) == 0 {
		return nil
	}
	history, err := loadHistory(ctx, tx, source)
	if err != nil {
		return err
	}
	if !slices.ContainsFunc(causes, history.isNewOrWorse) {
		return nil
	}
	causes = mergeCauses(history.openCauses, causes)
	alert, err := storeAlert(ctx, tx, source, history.open, causes)
	if err != nil {
		return fmt.Errorf("store alert: %w", err)
	}
	event := audit.Event{Action: "alert.open", ParticipantID: source.ParticipantID, ResourceID: alert.ID.String(), After: causes}
	if history.open != nil {
		event.Action, event.Before = "alert.upgrade", history.openCauses
	}
	if err := audit.Record(ctx, tx, event); err != nil {
		return err
	}
	if err := scheduleNotifications(ctx, tx, alert); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, tx.Queries, "alert:open", source.ParticipantID, realtime.IDs{"alertId": alert.ID})
}

// history is what staff have already been told about one source.
type history struct {
	open           *db.Alert
	openCauses     []api.AlertCause
	allCauses      []api.AlertCause
	previousCauses []api.AlertCause
}

func loadHistory(ctx context.Context, tx service.Tx, source Source) (history, error) {
	alerts, err := tx.LockSourceAlerts(ctx, db.LockSourceAlertsParams{EntryID: source.EntryID, ReadingID: source.ReadingID})
	if err != nil {
		return history{}, fmt.Errorf("lock alerts: %w", err)
	}
	result := history{previousCauses: source.PreviousCauses}
	for _, alert := range alerts {
		var causes []api.AlertCause
		if err := json.Unmarshal(alert.Causes, &causes); err != nil {
			return history{}, fmt.Errorf("decode causes of alert %s: %w", alert.ID, err)
		}
		result.allCauses = append(result.allCauses, causes...)
		if alert.Status == string(api.AlertStatusOpen) {
			result.open, result.openCauses = &alert, causes
		}
	}
	return result, nil
}

// isNewOrWorse counts an acknowledged cause as known only while the entry still holds it. Otherwise a
// fever that was entered by mistake and corrected would silence a real one later that day.
func (h history) isNewOrWorse(cause api.AlertCause) bool {
	isKnown := isCovered(cause, h.openCauses) || (isCovered(cause, h.allCauses) && isCovered(cause, h.previousCauses))
	return !isKnown
}

// isCovered reports whether causes hold cause, or a worse one with its key.
func isCovered(cause api.AlertCause, causes []api.AlertCause) bool {
	return slices.ContainsFunc(causes, func(known api.AlertCause) bool {
		return known.Key == cause.Key && !isWorse(cause, known)
	})
}

func isWorse(cause, known api.AlertCause) bool {
	return cause.Severity > known.Severity || urgency.IsHigher(cause.Urgency, known.Urgency)
}

// mergeCauses keeps the worse cause of each key, so that an open alert is never downgraded.
func mergeCauses(known, added []api.AlertCause) []api.AlertCause {
	merged := slices.Clone(known)
	for _, cause := range added {
		index := slices.IndexFunc(merged, func(other api.AlertCause) bool { return other.Key == cause.Key })
		switch {
		case index < 0:
			merged = append(merged, cause)
		case isWorse(cause, merged[index]):
			merged[index] = cause
		}
	}
	return merged
}

func storeAlert(ctx context.Context, tx service.Tx, source Source, open *db.Alert, causes []api.AlertCause) (db.Alert, error) {
	encoded, err := json.Marshal(causes)
	if err != nil {
		return db.Alert{}, err
	}
	level := string(urgency.GetHighest(causes))
	if open != nil {
		return tx.UpgradeAlert(ctx, db.UpgradeAlertParams{ID: open.ID, Urgency: level, MaxGrade: source.MaxGrade, Causes: encoded, Now: tx.Now})
	}
	return tx.InsertAlert(ctx, db.InsertAlertParams{
		ParticipantID: source.ParticipantID, EntryID: source.EntryID, ReadingID: source.ReadingID,
		Urgency: level, MaxGrade: source.MaxGrade, Causes: encoded, Now: tx.Now,
	})
}
