package guidance

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/urgency"
)

const daysPerPage = 14

// Publication is the period in which patients were given one version. EndedAt is nil while it lasts.
type Publication struct {
	Guidance  api.Guidance
	StartedAt time.Time
	EndedAt   *time.Time
}

// ListParticipantMissions returns the missions that a participant was assigned and those that she did.
func (h *Handler) ListParticipantMissions(ctx context.Context, request api.ListParticipantMissionsRequestObject) (api.ListParticipantMissionsResponseObject, error) {
	participant, err := h.deps.Queries.GetMissionContext(ctx, request.ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("read participant %s: %w", request.ParticipantID, err)
	}
	params := db.ListMissionEntriesParams{ParticipantID: request.ParticipantID, RowLimit: daysPerPage + 1}
	if request.Params.Before != nil {
		params.Before = &request.Params.Before.Time
	}
	entries, err := h.deps.Queries.ListMissionEntries(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	page := api.ListParticipantMissions200JSONResponse{Days: []api.MissionDay{}, TimeZone: participant.TimeZone}
	if len(entries) > daysPerPage {
		entries = entries[:daysPerPage]
		page.NextBefore = &types.Date{Time: entries[daysPerPage-1].Date}
	}
	if len(entries) > 0 {
		page.Days, err = h.buildDays(ctx, request.ParticipantID, participant, entries)
	}
	return page, err
}

// buildDays matches each of entries, which are newest first, against the library as its date ended.
func (h *Handler) buildDays(ctx context.Context, participantID uuid.UUID, participant db.GetMissionContextRow, entries []db.ListMissionEntriesRow) ([]api.MissionDay, error) {
	firstDate, lastDate := entries[len(entries)-1].Date, entries[0].Date
	completions, err := listCompletions(ctx, h.deps.Queries, participantID, firstDate, lastDate)
	if err != nil {
		return nil, err
	}
	publications, err := listPublications(ctx, h.deps.Queries, participant.SiteID, localtime.GetDayEnd(firstDate, participant.TimeZone))
	if err != nil {
		return nil, err
	}
	limits := urgency.TemperatureLimits{HighCelsius: participant.HighTemperatureCelsius, LowCelsius: participant.LowTemperatureCelsius}
	days := make([]api.MissionDay, len(entries))
	for index, entry := range entries {
		symptoms, err := catalogue.Load(ctx, h.deps.Queries, participant.SiteID, entry.CatalogueVersion)
		if err != nil {
			return nil, err
		}
		var items []api.SymptomItem
		if err := json.Unmarshal(entry.Items, &items); err != nil {
			return nil, fmt.Errorf("decode items of the entry dated %s: %w", entry.Date.Format(time.DateOnly), err)
		}
		library := AppendPublished(nil, publications, localtime.GetDayEnd(entry.Date, participant.TimeZone))
		assigned := MatchMissions(library, ListRecordedSymptoms(symptoms, limits, items))
		days[index] = api.MissionDay{Date: types.Date{Time: entry.Date}, Missions: applyCompletions(assigned, completions, entry.Date)}
	}
	return days, nil
}

func listPublications(ctx context.Context, queries *db.Queries, siteID uuid.UUID, since time.Time) ([]Publication, error) {
	rows, err := queries.ListGuidancePublications(ctx, db.ListGuidancePublicationsParams{SiteID: siteID, Since: since})
	if err != nil {
		return nil, fmt.Errorf("list guidance publications: %w", err)
	}
	publications := make([]Publication, len(rows))
	for index, row := range rows {
		guidance, err := decodeGuidance(row.ID, row.Version, row.Content)
		if err != nil {
			return nil, err
		}
		publications[index] = Publication{Guidance: guidance, StartedAt: row.StartedAt, EndedAt: row.EndedAt}
	}
	return publications, nil
}

// AppendPublished appends to library the guidance among publications that patients were given at instant.
func AppendPublished(library []api.Guidance, publications []Publication, instant time.Time) []api.Guidance {
	for _, p := range publications {
		if !p.StartedAt.After(instant) && (p.EndedAt == nil || p.EndedAt.After(instant)) {
			library = append(library, p.Guidance)
		}
	}
	return library
}

// applyCompletions marks the missions that were done on date, and appends those that no longer apply.
func applyCompletions(missions []api.Mission, completions []api.MissionCompletion, date time.Time) []api.Mission {
	for _, completion := range completions {
		if !completion.Date.Equal(date) {
			continue
		}
		index := slices.IndexFunc(missions, func(mission api.Mission) bool { return mission.Guidance.ID == completion.Guidance.ID })
		if index < 0 {
			missions = append(missions, api.Mission{Guidance: completion.Guidance, DoneAt: &completion.DoneAt})
		} else {
			missions[index].Guidance, missions[index].DoneAt = completion.Guidance, &completion.DoneAt
		}
	}
	return missions
}
