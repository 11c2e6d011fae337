package report

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/db"
)

// dayData is everything stored for one date.
type dayData struct {
	isRecorded  bool
	emotionTemp *int
	// grades holds the grades above 0, by symptom id.
	grades   map[string]int
	steps    *int
	readings []db.ListReportReadingsRow
}

// diary is one participant's data over a range of dates.
type diary struct {
	// days is keyed by date, at midnight UTC. A date with no data has no key.
	days map[time.Time]*dayData
	// symptomNames holds each symptom's name in the catalogue version of its latest entry.
	symptomNames map[string]string
}

func (d diary) getOrAddDay(date time.Time) *dayData {
	if d.days[date] == nil {
		d.days[date] = &dayData{grades: map[string]int{}}
	}
	return d.days[date]
}

func (t treatment) loadDiary(ctx context.Context, queries *db.Queries, firstDate, lastDate time.Time) (diary, error) {
	data := diary{days: map[time.Time]*dayData{}, symptomNames: map[string]string{}}
	dates := db.ListReportEntriesParams{ParticipantID: t.participantID, FirstDate: firstDate, LastDate: lastDate}
	entries, err := queries.ListReportEntries(ctx, dates)
	if err != nil {
		return diary{}, fmt.Errorf("list entries: %w", err)
	}
	for _, entry := range entries {
		symptoms, err := catalogue.Load(ctx, queries, t.participant.SiteID, entry.CatalogueVersion)
		if err != nil {
			return diary{}, err
		}
		if err := data.addEntry(entry, symptoms); err != nil {
			return diary{}, err
		}
	}
	readings, err := queries.ListReportReadings(ctx, db.ListReportReadingsParams(dates))
	if err != nil {
		return diary{}, fmt.Errorf("list readings: %w", err)
	}
	for _, reading := range readings {
		day := data.getOrAddDay(reading.Date)
		day.readings = append(day.readings, reading)
	}
	stepTotals, err := queries.ListReportStepTotals(ctx, db.ListReportStepTotalsParams(dates))
	if err != nil {
		return diary{}, fmt.Errorf("list step totals: %w", err)
	}
	for _, total := range stepTotals {
		data.getOrAddDay(total.Date).steps = &total.Steps
	}
	return data, nil
}

func (d diary) addEntry(entry db.ListReportEntriesRow, symptoms api.Catalogue) error {
	var items []api.SymptomItem
	if err := json.Unmarshal(entry.Items, &items); err != nil {
		return fmt.Errorf("decode items of the entry on %s: %w", entry.Date.Format(time.DateOnly), err)
	}
	day := d.getOrAddDay(entry.Date)
	day.isRecorded, day.emotionTemp = true, entry.EmotionTemp
	for _, item := range items {
		if item.Grade > 0 {
			day.grades[item.SymptomID] = item.Grade
		}
		if symptom, exists := catalogue.FindSymptom(symptoms, item.SymptomID); exists {
			d.symptomNames[item.SymptomID] = symptom.Name
		}
	}
	return nil
}
