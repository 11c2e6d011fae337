package schedule

import (
	"context"
	"fmt"

	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
)

func (e editor) insertCycle(ctx context.Context, params db.InsertPlannedCycleParams) error {
	cycle, err := e.tx.InsertPlannedCycle(ctx, params)
	if err != nil {
		return fmt.Errorf("insert cycle: %w", err)
	}
	if err := e.recordAudit(ctx, cycle.ID, audit.Event{Action: "cycle.create", After: buildCycle(cycle)}); err != nil {
		return err
	}
	return e.syncOccurrences(ctx, db.Cycle{}, cycle)
}

func (e editor) updateCycle(ctx context.Context, previous, cycle db.Cycle, event audit.Event) error {
	err := e.tx.UpdateCycle(ctx, db.UpdateCycleParams{ID: cycle.ID, StartDate: cycle.StartDate, LengthDays: cycle.LengthDays, Regimen: cycle.Regimen})
	if err != nil {
		return fmt.Errorf("update cycle %s: %w", cycle.ID, err)
	}
	event.Before, event.After = buildCycle(previous), buildCycle(cycle)
	return e.recordAudit(ctx, cycle.ID, event)
}

func (e editor) deleteCycle(ctx context.Context, cycle db.Cycle, reason string) error {
	if err := e.checkCancellable(ctx, cycle); err != nil {
		return err
	}
	for _, event := range e.listOccurrences(cycle) {
		if event.StartAt.Before(e.tx.Now) {
			continue
		}
		if err := e.deleteEvent(ctx, event); err != nil {
			return err
		}
	}
	if err := e.tx.DeleteCycle(ctx, cycle.ID); err != nil {
		return fmt.Errorf("delete cycle %s: %w", cycle.ID, err)
	}
	return e.recordAudit(ctx, cycle.ID, audit.Event{Action: "cycle.cancel", Before: buildCycle(cycle), Reason: reason})
}

// checkCancellable returns a 409 problem if the trial already holds a report or a survey of cycle.
func (e editor) checkCancellable(ctx context.Context, cycle db.Cycle) error {
	if getLastDate(cycle).Before(e.getToday()) {
		return problem.Conflict("cycle_ended", "cycle %d has ended, so it cannot be cancelled", cycle.Number)
	}
	hasSurvey, err := e.tx.HasCycleSubmittedSurvey(ctx, cycle.ID)
	if err != nil {
		return fmt.Errorf("read survey of cycle %s: %w", cycle.ID, err)
	}
	if hasSurvey {
		return problem.Conflict("cycle_has_survey", "cycle %d has a submitted survey, so it cannot be cancelled", cycle.Number)
	}
	return nil
}
