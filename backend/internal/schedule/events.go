package schedule

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
)

const agendaPageSize = 100

// ListScheduledEvents returns a participant's trial and visit events.
func (h *Handler) ListScheduledEvents(ctx context.Context, request api.ListScheduledEventsRequestObject) (api.ListScheduledEventsResponseObject, error) {
	zone, err := h.loadSiteZone(ctx)
	if err != nil {
		return nil, err
	}
	rows, err := h.deps.Queries.ListScheduledEvents(ctx, request.ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("list events: %w", err)
	}
	return api.ListScheduledEvents200JSONResponse(buildScheduledEvents(rows, zone)), nil
}

// ListAgenda returns a page of the events of the participants whom the caller may see.
func (h *Handler) ListAgenda(ctx context.Context, request api.ListAgendaRequestObject) (api.ListAgendaResponseObject, error) {
	if err := audit.RecordListView(ctx, h.deps, "listAgenda"); err != nil {
		return nil, err
	}
	zone, err := h.loadSiteZone(ctx)
	if err != nil {
		return nil, err
	}
	query, principal := request.Params, access.GetPrincipal(ctx)
	params := db.ListAgendaEventsParams{
		AccountID: principal.AccountID, SiteID: principal.SiteID, IsCoordinator: principal.Role == api.RoleCoordinator, RowLimit: agendaPageSize + 1,
		AfterStart: getInstant(query.From.Time, 0, zone), BeforeStart: getInstant(query.From.AddDate(0, 0, query.DayCount), 0, zone),
	}
	if query.AfterStart != nil && query.AfterID != nil {
		params.AfterStart, params.AfterID = *query.AfterStart, *query.AfterID
	}
	rows, err := h.deps.Queries.ListAgendaEvents(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list agenda: %w", err)
	}
	items := make([]api.ScheduleAgendaItem, min(len(rows), agendaPageSize))
	for index := range items {
		row := rows[index]
		items[index] = api.ScheduleAgendaItem{Event: buildScheduledEvent(row.ScheduledEvent, zone), ParticipantName: row.Name, ParticipantCode: row.ParticipantCode}
	}
	return api.ListAgenda200JSONResponse{Items: items, HasMore: len(rows) > agendaPageSize}, nil
}

// ScheduleEvents adds a single or a repeating event for each participant.
func (h *Handler) ScheduleEvents(ctx context.Context, request api.ScheduleEventsRequestObject) (api.ScheduleEventsResponseObject, error) {
	body := request.Body
	template, err := parseTemplate(body.Details)
	if err != nil {
		return nil, err
	}
	if err := validateRecurrence(*body); err != nil {
		return nil, err
	}
	eventCount := 0
	err = h.editSchedules(ctx, body.ParticipantIds, func(e editor) error {
		if body.Date != nil {
			eventCount++
			return e.insertEvent(ctx, template, body.Date.Time, db.InsertScheduledEventParams{})
		}
		occurrenceCount, err := e.createSeries(ctx, template, body.CycleDays, freetext.Clean(body.Regimen))
		eventCount += occurrenceCount
		return err
	})
	return api.ScheduleEvents200JSONResponse{EventCount: eventCount}, err
}

// UpdateScheduledEvent changes an event and, on request, the later ones of its series.
func (h *Handler) UpdateScheduledEvent(ctx context.Context, request api.UpdateScheduledEventRequestObject) (api.UpdateScheduledEventResponseObject, error) {
	change := request.Body
	template, err := parseTemplate(change.Details)
	if err != nil {
		return nil, err
	}
	if err := validateYear("date", change.Date.Time); err != nil {
		return nil, err
	}
	return api.UpdateScheduledEvent204Response{}, h.editSchedules(ctx, []uuid.UUID{request.ParticipantID}, func(e editor) error {
		event, err := e.findEvent(request.EventID)
		if err != nil {
			return err
		}
		if change.IncludesLater && event.SeriesID != nil {
			if err := e.updateSeriesAfter(ctx, event, template); err != nil {
				return err
			}
		}
		return e.updateEvent(ctx, event, template, change.Date.Time)
	})
}

// DeleteScheduledEvent deletes an event and, on request, the later ones of its series.
func (h *Handler) DeleteScheduledEvent(ctx context.Context, request api.DeleteScheduledEventRequestObject) (api.DeleteScheduledEventResponseObject, error) {
	includesLater := request.Params.IncludesLater != nil && *request.Params.IncludesLater
	return api.DeleteScheduledEvent204Response{}, h.editSchedules(ctx, []uuid.UUID{request.ParticipantID}, func(e editor) error {
		event, err := e.findEvent(request.EventID)
		if err != nil {
			return err
		}
		if includesLater && event.SeriesID != nil {
			if err := e.endSeriesAfter(ctx, event); err != nil {
				return err
			}
		}
		return e.deleteEvent(ctx, event)
	})
}

func (e editor) findEvent(eventID uuid.UUID) (db.ScheduledEvent, error) {
	index := slices.IndexFunc(e.events, func(event db.ScheduledEvent) bool { return event.ID == eventID })
	if index < 0 {
		return db.ScheduledEvent{}, problem.NotFound("event")
	}
	return e.events[index], nil
}

func validateRecurrence(request api.ScheduleRequest) error {
	isSingle, isRepeating := request.Date != nil, len(request.CycleDays) > 0
	if isSingle == isRepeating {
		return problem.Invalid("date", "invalid_field", "exactly one of date and cycleDays is required")
	}
	if isSingle {
		return validateYear("date", request.Date.Time)
	}
	return nil
}
