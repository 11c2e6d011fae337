package entry

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/service"
	"calendula/internal/urgency"
)

// revision is a write with its position in an entry's history.
type revision struct {
	write   api.EntryWrite
	entryID uuid.UUID
	number  int
	isMerge bool
	causes  []api.AlertCause
	// previous is the entry as it was before this save, or nil for a new entry.
	previous       *api.Entry
	previousCauses []api.AlertCause
}

// auditedContent is the part of a revision that the audit trail shows.
type auditedContent struct {
	Date        string            `json:"date"`
	RevisionID  uuid.UUID         `json:"revisionId"`
	EmotionTemp *int              `json:"emotionTemp,omitempty"`
	Items       []api.SymptomItem `json:"items"`
}

// store appends the revision with its audit row and its alert.
func (r revision) store(ctx context.Context, tx service.Tx, participantID uuid.UUID) error {
	write := r.write
	items, err := json.Marshal(write.Items)
	if err != nil {
		return fmt.Errorf("encode items: %w", err)
	}
	maxGrade := getMaxGrade(write.Items)
	_, utcOffsetSeconds := write.RecordedAt.Zone()
	err = tx.StoreRevision(ctx, db.StoreRevisionParams{
		EntryID: r.entryID, ParticipantID: participantID, Date: write.Date.Time,
		RevisionID: write.ID, RevisionNumber: r.number, BaseRevisionID: write.BaseRevisionID,
		IsMerge: r.isMerge, IsPartial: write.IsPartial,
		CatalogueVersion: write.CatalogueVersion, Items: items, EmotionTemp: write.EmotionTemp,
		MaxGrade: maxGrade, Urgency: string(urgency.GetHighest(r.causes)),
		RecordedAt: write.RecordedAt, UtcOffsetMinutes: utcOffsetSeconds / 60, TimeZone: write.TimeZone,
		ReceivedAt:       tx.Now,
		IsLate:           localtime.GetDate(tx.Now.In(write.RecordedAt.Location())).After(write.Date.Time),
		ClockSkewSeconds: write.SentAt.Unix() - tx.Now.Unix(),
	})
	if err != nil {
		return fmt.Errorf("store revision %s: %w", write.ID, err)
	}
	if err := audit.Record(ctx, tx, r.buildAuditEvent(participantID)); err != nil {
		return err
	}
	source := alert.Source{ParticipantID: participantID, EntryID: &r.entryID, MaxGrade: maxGrade, PreviousCauses: r.previousCauses}
	return alert.Raise(ctx, tx, source, r.causes)
}

func (r revision) buildAuditEvent(participantID uuid.UUID) audit.Event {
	date := r.write.Date.String()
	event := audit.Event{
		Action: "entry.save", ParticipantID: participantID, ResourceID: r.entryID.String(),
		After: auditedContent{date, r.write.ID, r.write.EmotionTemp, r.write.Items},
	}
	if r.previous != nil {
		event.Before = auditedContent{date, r.previous.RevisionID, r.previous.EmotionTemp, r.previous.Items}
	}
	if r.isMerge {
		event.Action = "entry.merge"
	}
	return event
}

func getMaxGrade(items []api.SymptomItem) int {
	maxGrade := 0
	for _, item := range items {
		maxGrade = max(maxGrade, item.Grade)
	}
	return maxGrade
}
