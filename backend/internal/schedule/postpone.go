package schedule

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/service"
)

const maxPostponementDays = 365

// postponement lists the cycles and events that move dayCount days later.
type postponement struct {
	dayCount int
	cycles   []db.Cycle
	events   []db.ScheduledEvent
}

// PreviewCyclePostponement returns what PostponeCycle would move.
func (h *Handler) PreviewCyclePostponement(ctx context.Context, request api.PreviewCyclePostponementRequestObject) (api.PreviewCyclePostponementResponseObject, error) {
	zone, err := h.loadSiteZone(ctx)
	if err != nil {
		return nil, err
	}
	newStartDate := request.Params.StartDate.Time
	var plan postponement
	err = h.deps.RunTx(ctx, func(tx service.Tx) error {
		e, err := openEditor(ctx, tx, request.ParticipantID, zone)
		if err != nil {
			return err
		}
		plan, err = e.planPostponement(request.CycleID, newStartDate)
		return err
	})
	if err != nil {
		return nil, err
	}
	recordedDates, err := h.deps.Queries.ListRecordedDates(ctx, request.ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("list recorded dates: %w", err)
	}
	gapDates := slices.DeleteFunc(recordedDates, func(date time.Time) bool {
		return date.Before(plan.cycles[0].StartDate) || !date.Before(newStartDate)
	})
	return api.PreviewCyclePostponement200JSONResponse{
		DayCount: plan.dayCount, Cycles: buildCycles(plan.cycles), Events: buildScheduledEvents(plan.events, zone),
		RetaggedEntryCount: len(gapDates),
	}, nil
}

// PostponeCycle moves a cycle, all later ones and their events.
func (h *Handler) PostponeCycle(ctx context.Context, request api.PostponeCycleRequestObject) (api.PostponeCycleResponseObject, error) {
	body := request.Body
	return api.PostponeCycle204Response{}, h.editCycles(ctx, request.ParticipantID, func(e editor) error {
		plan, err := e.planPostponement(request.CycleID, body.StartDate.Time)
		if err != nil {
			return err
		}
		for _, previous := range plan.cycles {
			cycle := previous
			cycle.StartDate = previous.StartDate.AddDate(0, 0, plan.dayCount)
			if err := e.updateCycle(ctx, previous, cycle, audit.Event{Action: "cycle.postpone", Reason: freetext.Clean(body.Reason)}); err != nil {
				return err
			}
		}
		for _, event := range plan.events {
			if slices.Contains(body.FixedEventIds, event.ID) {
				continue
			}
			if err := e.shiftEvent(ctx, event, plan.dayCount); err != nil {
				return err
			}
		}
		return nil
	})
}

// planPostponement selects the cycle, the later ones, their repeating events, and every single
// event from the cycle's start on.
func (e editor) planPostponement(cycleID uuid.UUID, newStartDate time.Time) (postponement, error) {
	index, err := findCycleIndex(e.cycles, cycleID)
	if err != nil {
		return postponement{}, err
	}
	startDate := e.cycles[index].StartDate
	plan := postponement{dayCount: localtime.CountDays(startDate, newStartDate), cycles: e.cycles[index:]}
	if plan.dayCount < 1 || plan.dayCount > maxPostponementDays {
		return postponement{}, problem.Invalid("startDate", "invalid_postponement",
			"startDate must be 1 to %d days after %s", maxPostponementDays, startDate.Format(time.DateOnly))
	}
	for _, event := range e.events {
		isMoved := !getEventDate(event, e.zone).Before(startDate)
		if event.CycleID != nil {
			isMoved = slices.ContainsFunc(plan.cycles, func(cycle db.Cycle) bool { return cycle.ID == *event.CycleID })
		}
		if isMoved {
			plan.events = append(plan.events, event)
		}
	}
	return plan, nil
}
