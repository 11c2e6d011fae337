package entry

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/catalogue"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
	"calendula/internal/urgency"
)

// maxFreshDelay is the longest that a write may have been queued and still report the phone's zone.
const maxFreshDelay = 5 * time.Minute

// Save stores write as a revision of the calling participant's entry, with its alert and audit row.
// Repeating a write's id returns the first receipt and stores nothing.
func Save(ctx context.Context, deps *service.Dependencies, write api.EntryWrite) (api.EntryReceipt, error) {
	principal := access.GetPrincipal(ctx)
	symptoms, err := catalogue.Load(ctx, deps.Queries, principal.SiteID, write.CatalogueVersion)
	if err != nil {
		return api.EntryReceipt{}, err
	}
	if err := validateWrite(symptoms, write); err != nil {
		return api.EntryReceipt{}, err
	}
	cleanTextAnswers(write.Items)
	if write.SentAt.Sub(write.RecordedAt) <= maxFreshDelay {
		if err := access.ReportTimeZone(ctx, deps.Queries, &principal, write.TimeZone); err != nil {
			return api.EntryReceipt{}, err
		}
	}
	var receipt api.EntryReceipt
	err = deps.RunTx(ctx, func(tx service.Tx) error {
		receipt, err = saveRevision(ctx, tx, principal, symptoms, write)
		return err
	})
	if db.IsConstraintViolation(err, "entry_revision_pkey") {
		return api.EntryReceipt{}, problem.Invalid("id", "id_in_use", "id %s belongs to another participant's revision", write.ID)
	}
	return receipt, err
}

func saveRevision(ctx context.Context, tx service.Tx, principal access.Principal, symptoms api.Catalogue, write api.EntryWrite) (api.EntryReceipt, error) {
	site, err := tx.LockDiary(ctx, principal.ParticipantID)
	if err != nil {
		return api.EntryReceipt{}, fmt.Errorf("lock diary: %w", err)
	}
	first, err := tx.GetEntryReceipt(ctx, db.GetEntryReceiptParams{RevisionID: write.ID, ParticipantID: principal.ParticipantID})
	if err == nil {
		return api.EntryReceipt{ID: write.ID, EntryID: first.EntryID, Urgency: api.Urgency(first.Urgency)}, nil
	}
	if !errors.Is(err, pgx.ErrNoRows) {
		return api.EntryReceipt{}, fmt.Errorf("read revision %s: %w", write.ID, err)
	}
	current, err := findEntry(ctx, tx, principal.ParticipantID, write.Date.Time)
	if err != nil {
		return api.EntryReceipt{}, err
	}
	writer := revisionWriter{
		tx: tx, participantID: principal.ParticipantID, entryID: uuid.Must(uuid.NewV7()),
		limits: urgency.TemperatureLimits{HighCelsius: site.HighTemperatureCelsius, LowCelsius: site.LowTemperatureCelsius},
	}
	if current != nil {
		writer.entryID = current.ID
	}
	level, err := writer.store(ctx, symptoms, write, current, false)
	if err != nil {
		return api.EntryReceipt{}, err
	}
	if current != nil && (write.BaseRevisionID == nil || *write.BaseRevisionID != current.RevisionID) {
		merge := buildMerge(*current, write)
		mergeSymptoms, err := catalogue.Load(ctx, tx.Queries, principal.SiteID, merge.CatalogueVersion)
		if err != nil {
			return api.EntryReceipt{}, err
		}
		if _, err := writer.store(ctx, mergeSymptoms, merge, current, true); err != nil {
			return api.EntryReceipt{}, err
		}
	}
	err = realtime.PublishToCareTeam(ctx, tx.Queries, "entry:saved", principal.ParticipantID, realtime.IDs{"entryId": writer.entryID})
	return api.EntryReceipt{ID: write.ID, EntryID: writer.entryID, Urgency: level}, err
}

// findEntry returns nil if the participant has no entry on date.
func findEntry(ctx context.Context, tx service.Tx, participantID uuid.UUID, date time.Time) (*api.Entry, error) {
	row, err := tx.GetEntryByDate(ctx, db.GetEntryByDateParams{ParticipantID: participantID, Date: date})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read entry: %w", err)
	}
	entry, err := BuildEntry(row)
	return &entry, err
}

// revisionWriter appends revisions to one entry.
type revisionWriter struct {
	tx            service.Tx
	participantID uuid.UUID
	entryID       uuid.UUID
	limits        urgency.TemperatureLimits
}

// auditedContent is the part of a revision that the audit trail shows.
type auditedContent struct {
	Date        string            `json:"date"`
	RevisionID  uuid.UUID         `json:"revisionId"`
	EmotionTemp *int              `json:"emotionTemp,omitempty"`
	Items       []api.SymptomItem `json:"items"`
}

// store appends write with its audit row and alert, and returns its urgency. previous may be nil.
func (w revisionWriter) store(ctx context.Context, symptoms api.Catalogue, write api.EntryWrite, previous *api.Entry, isMerge bool) (api.Urgency, error) {
	items, err := json.Marshal(write.Items)
	if err != nil {
		return "", fmt.Errorf("encode items: %w", err)
	}
	causes := urgency.FindCauses(symptoms, w.limits, write.Items)
	level, maxGrade := urgency.GetHighest(causes), getMaxGrade(write.Items)
	_, utcOffsetSeconds := write.RecordedAt.Zone()
	err = w.tx.StoreRevision(ctx, db.StoreRevisionParams{
		EntryID: w.entryID, ParticipantID: w.participantID, Date: write.Date.Time,
		RevisionID: write.ID, BaseRevisionID: write.BaseRevisionID, IsMerge: isMerge, IsPartial: write.IsPartial,
		CatalogueVersion: write.CatalogueVersion, Items: items, EmotionTemp: write.EmotionTemp,
		MaxGrade: maxGrade, Urgency: string(level),
		RecordedAt: write.RecordedAt, UtcOffsetMinutes: utcOffsetSeconds / 60, TimeZone: write.TimeZone,
		ReceivedAt:       w.tx.Now,
		IsLate:           localtime.GetDate(w.tx.Now.In(write.RecordedAt.Location())).After(write.Date.Time),
		ClockSkewSeconds: write.SentAt.Unix() - w.tx.Now.Unix(),
	})
	if err != nil {
		return "", fmt.Errorf("store revision %s: %w", write.ID, err)
	}
	event := audit.Event{
		Action: "entry.save", ParticipantID: w.participantID, ResourceID: w.entryID.String(),
		After: auditedContent{write.Date.String(), write.ID, write.EmotionTemp, write.Items},
	}
	if previous != nil {
		event.Before = auditedContent{previous.Date.String(), previous.RevisionID, previous.EmotionTemp, previous.Items}
	}
	if isMerge {
		event.Action = "entry.merge"
	}
	if err := audit.Record(ctx, w.tx, event); err != nil {
		return "", err
	}
	return level, alert.Raise(ctx, w.tx, alert.Source{ParticipantID: w.participantID, EntryID: &w.entryID, MaxGrade: maxGrade}, causes)
}

func getMaxGrade(items []api.SymptomItem) int {
	maxGrade := 0
	for _, item := range items {
		maxGrade = max(maxGrade, item.Grade)
	}
	return maxGrade
}
