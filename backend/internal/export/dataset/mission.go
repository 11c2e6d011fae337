package dataset

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/guidance"
	"calendula/internal/localtime"
	"calendula/internal/urgency"
)

// Mission is guidance that applied to a day's entry, or that the participant marked done that day.
type Mission struct {
	Day
	Guidance *api.Guidance
	// IsAssigned is false for guidance that was done and then ceased to apply, as after an edit.
	IsAssigned bool
	DoneAt     *time.Time
}

// loadPublications groups the site's publications by symptom id.
func loadPublications(ctx context.Context, queries *db.Queries, siteID uuid.UUID) (map[string][]guidance.Publication, error) {
	rows, err := queries.ListExportPublications(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("list guidance publications: %w", err)
	}
	publications := map[string][]guidance.Publication{}
	for _, row := range rows {
		p := guidance.Publication{Guidance: api.Guidance{ID: row.ID, Version: row.Version}, StartedAt: row.StartedAt, EndedAt: row.EndedAt}
		if err := json.Unmarshal(row.Content, &p.Guidance.Content); err != nil {
			return nil, fmt.Errorf("decode version %d of guidance %s: %w", row.Version, row.ID, err)
		}
		symptomID := p.Guidance.Content.SymptomID
		publications[symptomID] = append(publications[symptomID], p)
	}
	return publications, nil
}

// ListMissions returns the missions in scope, by date.
func ListMissions(ctx context.Context, r *Records) ([]Mission, error) {
	days, err := ListSymptomDays(ctx, r)
	if err != nil {
		return nil, err
	}
	completions, err := listDated(ctx, r, r.dataset.queries.ListExportMissionCompletions, func(row db.ListExportMissionCompletionsRow) time.Time { return row.Date })
	if err != nil {
		return nil, fmt.Errorf("list mission completions: %w", err)
	}
	var missions []Mission
	for _, day := range days {
		for _, assigned := range r.matchMissions(day) {
			missions = append(missions, Mission{Day: day.Day, Guidance: &assigned.Guidance, IsAssigned: true})
		}
	}
	for _, completion := range completions {
		row := completion.Row
		index := slices.IndexFunc(missions, func(m Mission) bool { return m.Guidance.ID == row.GuidanceID && m.Date.Equal(row.Date) })
		if index < 0 {
			index, missions = len(missions), append(missions, Mission{Day: completion.Day})
		}
		missions[index].Guidance, missions[index].DoneAt = r.dataset.findGuidance(row.GuidanceID, row.GuidanceVersion), &row.DoneAt
	}
	slices.SortStableFunc(missions, func(a, b Mission) int { return a.Date.Compare(b.Date) })
	return missions, nil
}

// matchMissions matches day against the library as it was when that date ended, as the portal does.
func (r *Records) matchMissions(day SymptomDay) []api.Mission {
	dayEnd := localtime.GetDayEnd(day.Date, r.Participant.TimeZone)
	items := make([]api.SymptomItem, len(day.Symptoms))
	const typicalLibrarySize = 32
	library := make([]api.Guidance, 0, typicalLibrarySize)
	for index, symptom := range day.Symptoms {
		items[index] = symptom.Item
		library = guidance.AppendPublished(library, r.dataset.publicationsBySymptom[symptom.Item.SymptomID], dayEnd)
	}
	limits := urgency.TemperatureLimits{HighCelsius: r.dataset.Site.HighTemperatureCelsius, LowCelsius: r.dataset.Site.LowTemperatureCelsius}
	return guidance.MatchMissions(library, guidance.ListRecordedSymptoms(r.dataset.getCatalogue(day.catalogueVersion), limits, items))
}

func (d *Dataset) findGuidance(id uuid.UUID, version int) *api.Guidance {
	for _, publications := range d.publicationsBySymptom {
		for index := range publications {
			if published := &publications[index].Guidance; published.ID == id && published.Version == version {
				return published
			}
		}
	}
	return &api.Guidance{ID: id, Version: version}
}
