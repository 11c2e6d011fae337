package schedule

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
	"calendula/internal/survey"
)

const changedEvent = "schedule:changed"

// editor changes one participant's schedule in a transaction that holds her lock.
type editor struct {
	tx              service.Tx
	participantID   uuid.UUID
	participantCode string
	zone            *time.Location
	// cycles, events and series are as they were before the change.
	cycles []db.Cycle
	events []db.ScheduledEvent
	series []db.EventSeries
}

// editSchedules runs edit for each participant in one transaction, and publishes the changes.
func (h *Handler) editSchedules(ctx context.Context, participantIDs []uuid.UUID, edit func(e editor) error) error {
	zone, err := h.loadSiteZone(ctx)
	if err != nil {
		return err
	}
	// Locking in one order keeps two requests for the same participants from deadlocking.
	sortedIDs := slices.SortedFunc(slices.Values(participantIDs), func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	return h.deps.RunTx(ctx, func(tx service.Tx) error {
		for _, participantID := range slices.Compact(sortedIDs) {
			e, err := openEditor(ctx, tx, participantID, zone)
			if err != nil {
				return err
			}
			if err := edit(e); err != nil {
				return err
			}
			if err := e.publishChange(ctx); err != nil {
				return err
			}
		}
		return nil
	})
}

// editCycles runs edit, then updates the cycle numbers, the entries' tags and the surveys.
func (h *Handler) editCycles(ctx context.Context, participantID uuid.UUID, edit func(e editor) error) error {
	return h.editSchedules(ctx, []uuid.UUID{participantID}, func(e editor) error {
		if err := edit(e); err != nil {
			return err
		}
		if err := e.tx.RenumberCycles(ctx, participantID); err != nil {
			return fmt.Errorf("renumber cycles: %w", err)
		}
		if err := e.tx.RetagEntries(ctx, participantID); err != nil {
			return fmt.Errorf("re-tag entries: %w", err)
		}
		return survey.SyncWithCycles(ctx, e.tx, participantID)
	})
}

func openEditor(ctx context.Context, tx service.Tx, participantID uuid.UUID, zone *time.Location) (e editor, err error) {
	if err := access.RequireParticipant(ctx, tx.Queries, participantID); err != nil {
		return editor{}, err
	}
	participant, err := tx.LockSchedule(ctx, participantID)
	if err != nil {
		return editor{}, fmt.Errorf("lock schedule: %w", err)
	}
	if participant.Status == string(api.ParticipantStatusRejected) {
		return editor{}, problem.Conflict("not_approved", "the application of %s was rejected", participant.ParticipantCode)
	}
	e = editor{tx: tx, participantID: participantID, participantCode: participant.ParticipantCode, zone: zone}
	if e.cycles, err = tx.ListCycles(ctx, participantID); err != nil {
		return editor{}, fmt.Errorf("list cycles: %w", err)
	}
	if e.events, err = tx.ListScheduledEvents(ctx, participantID); err != nil {
		return editor{}, fmt.Errorf("list events: %w", err)
	}
	if e.series, err = tx.ListOpenEventSeries(ctx, participantID); err != nil {
		return editor{}, fmt.Errorf("list event series: %w", err)
	}
	return e, nil
}

func (e editor) publishChange(ctx context.Context) error {
	if err := realtime.Publish(ctx, e.tx.Queries, changedEvent, nil, realtime.ParticipantRoom(e.participantID)); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, e.tx.Queries, changedEvent, e.participantID, nil)
}

// getToday returns the site's date.
func (e editor) getToday() time.Time { return localtime.GetDate(e.tx.Now.In(e.zone)) }

func (e editor) recordAudit(ctx context.Context, resourceID uuid.UUID, event audit.Event) error {
	event.ParticipantID, event.ResourceID = e.participantID, resourceID.String()
	return audit.Record(ctx, e.tx, event)
}

// insertEvent adds an event on date. origin holds the series and cycle of an occurrence, or nothing.
func (e editor) insertEvent(ctx context.Context, template eventTemplate, date time.Time, origin db.InsertScheduledEventParams) error {
	params := origin
	params.ParticipantID, params.CreatedBy = e.participantID, access.GetPrincipal(ctx).AccountID
	params.Type, params.Title, params.Note = template.eventType, template.title, template.note
	params.StartAt, params.EndAt = template.getPeriod(date, e.zone)
	event, err := e.tx.InsertScheduledEvent(ctx, params)
	if err != nil {
		return fmt.Errorf("insert event: %w", err)
	}
	return e.recordAudit(ctx, event.ID, audit.Event{Action: "event.create", After: buildScheduledEvent(event, e.zone)})
}

func (e editor) updateEvent(ctx context.Context, event db.ScheduledEvent, template eventTemplate, date time.Time) error {
	start, end := template.getPeriod(date, e.zone)
	updated, err := e.tx.UpdateScheduledEvent(ctx, db.UpdateScheduledEventParams{
		ID: event.ID, Type: template.eventType, Title: template.title, Note: template.note, StartAt: start, EndAt: end,
	})
	if err != nil {
		return fmt.Errorf("update event %s: %w", event.ID, err)
	}
	return e.recordAudit(ctx, event.ID, audit.Event{
		Action: "event.update", Before: buildScheduledEvent(event, e.zone), After: buildScheduledEvent(updated, e.zone),
	})
}

// shiftEvent moves an event by whole days. It keeps its wall-clock time across a daylight-saving change.
func (e editor) shiftEvent(ctx context.Context, event db.ScheduledEvent, dayCount int) error {
	return e.updateEvent(ctx, event, getEventTemplate(event, e.zone), getEventDate(event, e.zone).AddDate(0, 0, dayCount))
}

func (e editor) deleteEvent(ctx context.Context, event db.ScheduledEvent) error {
	if err := e.tx.DeleteScheduledEvent(ctx, event.ID); err != nil {
		return fmt.Errorf("delete event %s: %w", event.ID, err)
	}
	return e.recordAudit(ctx, event.ID, audit.Event{Action: "event.delete", Before: buildScheduledEvent(event, e.zone)})
}
