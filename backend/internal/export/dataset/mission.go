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
	Guidance api.Guidance
	// IsAssigned is false for guidance that was done and then ceased to apply, as after an edit.
	IsAssigned bool
	DoneAt     *time.Time
}

// publication is the period in which participants were given one version. endedAt is nil while it lasts.
type publication struct {
	guidance  api.Guidance
	startedAt time.Time
	endedAt   *time.Time
}

func loadPublications(ctx context.Context, queries *db.Queries, siteID uuid.UUID) ([]publication, error) {
	rows, err := queries.ListExportPublications(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("list guidance publications: %w", err)
	}
	publications := make([]publication, len(rows))
	for index, row := range rows {
		publications[index] = publication{guidance: api.Guidance{ID: row.ID, Version: row.Version}, startedAt: row.StartedAt, endedAt: row.EndedAt}
		if err := json.Unmarshal(row.Content, &publications[index].guidance.Content); err != nil {
			return nil, fmt.Errorf("decode version %d of guidance %s: %w", row.Version, row.ID, err)
		}
	}
	return publications, nil
}

// ListMissions returns the missions in scope, by date.
func ListMissions(ctx context.Context, r *Records) ([]Mission, error) {
	entries, err := ListEntries(ctx, r)
	if err != nil {
		return nil, err
	}
	completions, err := listDated(ctx, r, r.dataset.queries.ListExportMissionCompletions, func(row db.ListExportMissionCompletionsRow) time.Time { return row.Date })
	if err != nil {
		return nil, fmt.Errorf("list mission completions: %w", err)
	}
	var missions []Mission
	for _, entry := range entries {
		for _, assigned := range r.matchMissions(entry) {
			missions = append(missions, Mission{Day: entry.Day, Guidance: assigned.Guidance, IsAssigned: true})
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

// matchMissions matches entry against the library as it was when the entry's date ended, as the portal does.
func (r *Records) matchMissions(entry Entry) []api.Mission {
	zone, exists := localtime.LoadZone(r.Participant.TimeZone)
	if !exists {
		zone = time.UTC
	}
	dayEnd := time.Date(entry.Date.Year(), entry.Date.Month(), entry.Date.Day()+1, 0, 0, 0, 0, zone)
	var items []api.SymptomItem
	var library []api.Guidance
	for _, symptom := range entry.Symptoms {
		items = append(items, symptom.Item)
		for index := range r.dataset.publications {
			p := &r.dataset.publications[index]
			if p.guidance.Content.SymptomID == symptom.Item.SymptomID && !p.startedAt.After(dayEnd) && (p.endedAt == nil || p.endedAt.After(dayEnd)) {
				library = append(library, p.guidance)
			}
		}
	}
	limits := urgency.TemperatureLimits{HighCelsius: r.dataset.Site.HighTemperatureCelsius, LowCelsius: r.dataset.Site.LowTemperatureCelsius}
	return guidance.MatchMissions(library, guidance.ListRecordedSymptoms(r.dataset.getCatalogue(entry.Row.CatalogueVersion), limits, items))
}

func (d *Dataset) findGuidance(id uuid.UUID, version int) api.Guidance {
	for index := range d.publications {
		if published := &d.publications[index].guidance; published.ID == id && published.Version == version {
			return *published
		}
	}
	return api.Guidance{ID: id, Version: version}
}
