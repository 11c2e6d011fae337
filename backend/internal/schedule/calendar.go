package schedule

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

const (
	// maxPersonalEventCount bounds GET /events, which the app caches whole for offline use.
	maxPersonalEventCount = 2000
	maxPersonalEventDays  = 366
)

// ListRecordedDates returns every date on which the caller has an entry.
func (h *Handler) ListRecordedDates(ctx context.Context, _ api.ListRecordedDatesRequestObject) (api.ListRecordedDatesResponseObject, error) {
	rows, err := h.deps.Queries.ListRecordedDates(ctx, access.GetPrincipal(ctx).ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("list recorded dates: %w", err)
	}
	dates := make(api.ListRecordedDates200JSONResponse, len(rows))
	for index, row := range rows {
		dates[index] = types.Date{Time: row}
	}
	return dates, nil
}

// ListCalendarEvents returns the caller's events of all three types, by start.
func (h *Handler) ListCalendarEvents(ctx context.Context, _ api.ListCalendarEventsRequestObject) (api.ListCalendarEventsResponseObject, error) {
	participantID := access.GetPrincipal(ctx).ParticipantID
	scheduled, err := h.deps.Queries.ListScheduledEvents(ctx, participantID)
	if err != nil {
		return nil, fmt.Errorf("list scheduled events: %w", err)
	}
	personal, err := h.deps.Queries.ListPersonalEvents(ctx, participantID)
	if err != nil {
		return nil, fmt.Errorf("list personal events: %w", err)
	}
	events := make(api.ListCalendarEvents200JSONResponse, 0, len(scheduled)+len(personal))
	for _, row := range scheduled {
		events = append(events, api.CalendarEvent{
			ID: row.ID, Type: api.CalendarEventType(row.Type), Title: row.Title, Note: row.Note, Start: row.StartAt.UTC(), End: row.EndAt.UTC(),
		})
	}
	for _, row := range personal {
		events = append(events, api.CalendarEvent{
			ID: row.ID, Type: api.CalendarEventTypePersonal, Title: row.Title, Note: row.Note, Start: row.StartAt.UTC(), End: row.EndAt.UTC(),
		})
	}
	slices.SortStableFunc(events, func(a, b api.CalendarEvent) int { return a.Start.Compare(b.Start) })
	return events, nil
}

// SavePersonalEvent adds, replaces or deletes one of the caller's own events. Staff get no socket
// event for it, and its audit row holds only the event's id and the action.
func (h *Handler) SavePersonalEvent(ctx context.Context, request api.SavePersonalEventRequestObject) (api.SavePersonalEventResponseObject, error) {
	write, participantID := *request.Body, access.GetPrincipal(ctx).ParticipantID
	err := h.deps.RunTx(ctx, func(tx service.Tx) error {
		claimedCount, err := tx.ClaimPersonalEventWrite(ctx, db.ClaimPersonalEventWriteParams{ParticipantID: participantID, ID: write.ID})
		if err != nil {
			return fmt.Errorf("claim write %s: %w", write.ID, err)
		}
		if claimedCount == 0 {
			return nil
		}
		action, err := applyPersonalWrite(ctx, tx, participantID, write)
		if err != nil {
			return err
		}
		if err := audit.Record(ctx, tx, audit.Event{Action: action, ParticipantID: participantID, ResourceID: write.EventID.String()}); err != nil {
			return err
		}
		return realtime.Publish(ctx, tx.Queries, changedEvent, nil, realtime.ParticipantRoom(participantID))
	})
	return api.SavePersonalEvent200JSONResponse{ID: write.ID}, err
}

// applyPersonalWrite returns the audit action of the change that it made.
func applyPersonalWrite(ctx context.Context, tx service.Tx, participantID uuid.UUID, write api.PersonalEventWrite) (string, error) {
	isScheduled, err := tx.HasScheduledEvent(ctx, db.HasScheduledEventParams{ParticipantID: participantID, ID: write.EventID})
	if err != nil {
		return "", fmt.Errorf("read event %s: %w", write.EventID, err)
	}
	if isScheduled {
		return "", problem.New(http.StatusForbidden, "event_read_only", "event %s is a trial or visit event, which only staff may change", write.EventID)
	}
	if write.Content == nil {
		return "personal_event.delete", tx.DeletePersonalEvent(ctx, db.DeletePersonalEventParams{ParticipantID: participantID, ID: write.EventID})
	}
	return "personal_event.save", storePersonalEvent(ctx, tx, db.UpsertPersonalEventParams{
		ParticipantID: participantID, ID: write.EventID,
		Title: freetext.Clean(write.Content.Title), Note: freetext.Clean(write.Content.Note),
		// PostgreSQL keeps microseconds, so validation must not see a finer difference.
		StartAt: write.Content.Start.Truncate(time.Second), EndAt: write.Content.End.Truncate(time.Second),
	})
}

func storePersonalEvent(ctx context.Context, tx service.Tx, event db.UpsertPersonalEventParams) error {
	if err := validatePersonalEvent(event); err != nil {
		return err
	}
	otherCount, err := tx.CountOtherPersonalEvents(ctx, db.CountOtherPersonalEventsParams{ParticipantID: event.ParticipantID, ID: event.ID})
	if err != nil {
		return fmt.Errorf("count personal events: %w", err)
	}
	if otherCount >= maxPersonalEventCount {
		return problem.Conflict("too_many_events", "a participant may have %d personal events", maxPersonalEventCount)
	}
	return tx.UpsertPersonalEvent(ctx, event)
}

func validatePersonalEvent(event db.UpsertPersonalEventParams) error {
	switch {
	case event.Title == "":
		return problem.Blank("content.title")
	case !event.EndAt.After(event.StartAt):
		return problem.Invalid("content.end", "end_before_start", "content.end must be after content.start")
	case event.EndAt.After(event.StartAt.AddDate(0, 0, maxPersonalEventDays)):
		return problem.Invalid("content.end", "invalid_field", "content.end must be within %d days of content.start", maxPersonalEventDays)
	default:
		return validateYear("content.start", event.StartAt)
	}
}
