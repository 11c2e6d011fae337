package entry

import (
	"time"

	"github.com/google/uuid"

	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/localtime"
	"calendula/internal/urgency"
)

// revision is a submission with its position in an entry's history.
type revision struct {
	submission
	entryID uuid.UUID
	number  int
	isMerge bool
	causes  []api.AlertCause
	// previous is the entry as it was before this save, or nil for a new entry.
	previous       *storedEntry
	previousCauses []api.AlertCause
}

// storedEntry is an entry as ListSaveStates returns it.
type storedEntry struct {
	ID               uuid.UUID         `json:"id"`
	RevisionID       uuid.UUID         `json:"revision_id"`
	RevisionCount    int               `json:"revision_count"`
	CatalogueVersion int               `json:"catalogue_version"`
	EmotionTemp      *int              `json:"emotion_temp"`
	Items            []api.SymptomItem `json:"items"`
}

// revisionRow is a revision as StoreRevisions reads it.
type revisionRow struct {
	ID               uuid.UUID         `json:"id"`
	EntryID          uuid.UUID         `json:"entry_id"`
	ParticipantID    uuid.UUID         `json:"participant_id"`
	Date             string            `json:"date"`
	Number           int               `json:"number"`
	BaseRevisionID   *uuid.UUID        `json:"base_revision_id"`
	IsMerge          bool              `json:"is_merge"`
	IsPartial        bool              `json:"is_partial"`
	CatalogueVersion int               `json:"catalogue_version"`
	Items            []api.SymptomItem `json:"items"`
	EmotionTemp      *int              `json:"emotion_temp"`
	MaxGrade         int               `json:"max_grade"`
	Urgency          api.Urgency       `json:"urgency"`
	RecordedAt       time.Time         `json:"recorded_at"`
	UTCOffsetMinutes int               `json:"utc_offset_minutes"`
	TimeZone         string            `json:"time_zone"`
	IsLate           bool              `json:"is_late"`
	ClockSkewSeconds int64             `json:"clock_skew_seconds"`
}

// auditedContent is the part of a revision that the audit trail shows.
type auditedContent struct {
	Date        string            `json:"date"`
	RevisionID  uuid.UUID         `json:"revisionId"`
	EmotionTemp *int              `json:"emotionTemp,omitempty"`
	Items       []api.SymptomItem `json:"items"`
}

func (r revision) buildRow(receivedAt time.Time) revisionRow {
	write := r.write
	_, utcOffsetSeconds := write.RecordedAt.Zone()
	return revisionRow{
		ID: write.ID, EntryID: r.entryID, ParticipantID: r.principal.ParticipantID, Date: write.Date.String(),
		Number: r.number, BaseRevisionID: write.BaseRevisionID, IsMerge: r.isMerge, IsPartial: write.IsPartial,
		CatalogueVersion: write.CatalogueVersion, Items: write.Items, EmotionTemp: write.EmotionTemp,
		MaxGrade: getMaxGrade(write.Items), Urgency: urgency.GetHighest(r.causes),
		RecordedAt: write.RecordedAt.UTC(), UTCOffsetMinutes: utcOffsetSeconds / 60, TimeZone: write.TimeZone,
		IsLate:           localtime.GetDate(receivedAt.In(write.RecordedAt.Location())).After(write.Date.Time),
		ClockSkewSeconds: write.SentAt.Unix() - receivedAt.Unix(),
	}
}

func (r revision) buildAuditEvent() audit.Event {
	date := r.write.Date.String()
	event := audit.Event{
		Action: "entry.save", ActorID: r.principal.AccountID, SiteID: r.principal.SiteID,
		ParticipantID: r.principal.ParticipantID, ResourceID: r.entryID.String(),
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

func (r revision) buildAlertSource() alert.Source {
	return alert.Source{
		ParticipantID: r.principal.ParticipantID, EntryID: &r.entryID,
		MaxGrade: getMaxGrade(r.write.Items), PreviousCauses: r.previousCauses,
	}
}

func getMaxGrade(items []api.SymptomItem) int {
	maxGrade := 0
	for _, item := range items {
		maxGrade = max(maxGrade, item.Grade)
	}
	return maxGrade
}
