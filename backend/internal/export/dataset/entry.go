package dataset

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/db"
)

// EntrySummary is the current revision of a diary day, with its items still encoded. Decoding them
// is the costliest step of an export.
type EntrySummary struct{ Dated[db.ListExportEntriesRow] }

// Entry is the current revision of a diary day. A symptom-free day has no Symptoms.
type Entry struct {
	EntrySummary
	// Symptoms are in the order of the catalogue version that the participant saw.
	Symptoms []Symptom
}

// SymptomDay is the symptoms of an Entry. Reading it needs no lookup of the entry's revision.
type SymptomDay struct {
	Day
	EntryID          uuid.UUID
	Symptoms         []Symptom
	catalogueVersion int
}

// IsSymptomFree reports whether the participant finished the form with no symptom above grade 0.
func (e EntrySummary) IsSymptomFree() bool { return e.Row.MaxGrade == 0 && !e.Row.IsPartial }

// ListEntrySummaries returns the entries in scope, by date.
func ListEntrySummaries(ctx context.Context, r *Records) ([]EntrySummary, error) {
	rows, err := listDated(ctx, r, r.dataset.queries.ListExportEntries, func(row db.ListExportEntriesRow) time.Time { return row.Date })
	if err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	summaries := make([]EntrySummary, len(rows))
	for index, dated := range rows {
		summaries[index].Dated = dated
	}
	return summaries, nil
}

// ListEntries returns the entries in scope with their symptoms, by date.
func ListEntries(ctx context.Context, r *Records) ([]Entry, error) {
	summaries, err := ListEntrySummaries(ctx, r)
	entries := make([]Entry, len(summaries))
	for index, summary := range summaries {
		symptoms, err := decodeSymptoms(r.dataset.getCatalogue(summary.Row.CatalogueVersion), summary.Row.Items)
		if err != nil {
			return nil, fmt.Errorf("decode entry %s: %w", summary.Row.ID, err)
		}
		entries[index] = Entry{EntrySummary: summary, Symptoms: symptoms}
	}
	return entries, err
}

// ListSymptomDays returns the symptoms of each entry in scope, by date.
func ListSymptomDays(ctx context.Context, r *Records) ([]SymptomDay, error) {
	return listSymptomDays(ctx, r, false)
}

// ListTemperatureDays is ListSymptomDays for the entries that hold a temperature.
func ListTemperatureDays(ctx context.Context, r *Records) ([]SymptomDay, error) {
	return listSymptomDays(ctx, r, true)
}

func listSymptomDays(ctx context.Context, r *Records, needsTemperature bool) ([]SymptomDay, error) {
	runQuery := func(ctx context.Context, params rangeParams) ([]db.ListExportEntryItemsRow, error) {
		return r.dataset.queries.ListExportEntryItems(ctx, db.ListExportEntryItemsParams{
			ParticipantID: params.ParticipantID, FirstDate: params.FirstDate, LastDate: params.LastDate, NeedsTemperature: needsTemperature,
		})
	}
	rows, err := listDated(ctx, r, runQuery, func(row db.ListExportEntryItemsRow) time.Time { return row.Date })
	if err != nil {
		return nil, fmt.Errorf("list entry items: %w", err)
	}
	days := make([]SymptomDay, len(rows))
	for index, dated := range rows {
		symptoms, err := decodeSymptoms(r.dataset.getCatalogue(dated.Row.CatalogueVersion), dated.Row.Items)
		if err != nil {
			return nil, fmt.Errorf("decode entry %s: %w", dated.Row.ID, err)
		}
		days[index] = SymptomDay{Day: dated.Day, EntryID: dated.Row.ID, Symptoms: symptoms, catalogueVersion: dated.Row.CatalogueVersion}
	}
	return days, nil
}

func (d *Dataset) getCatalogue(version int) api.Catalogue { return d.Catalogues[version-1] }
