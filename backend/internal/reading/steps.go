package reading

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
)

// SaveSteps overwrites the calling participant's daily totals with those in write.
func SaveSteps(ctx context.Context, deps *service.Dependencies, write api.StepTotalsWrite) error {
	if err := validateTotals(write); err != nil {
		return err
	}
	return deps.RunTx(ctx, func(tx service.Tx) error {
		return storeTotals(ctx, tx, access.GetPrincipal(ctx).ParticipantID, write)
	})
}

func validateTotals(write api.StepTotalsWrite) error {
	for index, total := range write.Totals {
		field := fmt.Sprintf("totals.%d.date", index)
		if total.Date.After(localtime.GetDate(write.RecordedAt)) {
			return problem.Invalid(field, "invalid_field", "date %s is after the local date of recordedAt", total.Date)
		}
		if slices.ContainsFunc(write.Totals[:index], func(other api.StepTotal) bool { return other.Date.Equal(total.Date.Time) }) {
			return problem.Invalid(field, "invalid_field", "date %s is listed twice", total.Date)
		}
	}
	return nil
}

func storeTotals(ctx context.Context, tx service.Tx, participantID uuid.UUID, write api.StepTotalsWrite) error {
	if err := tx.LockStepTotals(ctx, participantID); err != nil {
		return fmt.Errorf("lock step totals: %w", err)
	}
	earliest := slices.MinFunc(write.Totals, func(first, second api.StepTotal) int { return first.Date.Compare(second.Date.Time) })
	stored, err := tx.ListStepTotalsInRange(ctx, db.ListStepTotalsInRangeParams{
		ParticipantID: participantID, FirstDate: earliest.Date.Time, LastDate: localtime.GetDate(write.RecordedAt),
	})
	if err != nil {
		return fmt.Errorf("list step totals: %w", err)
	}
	// A phone clock that runs ahead must not block later writes.
	changes := db.UpsertStepTotalsParams{ParticipantID: participantID, RecordedAt: getEarlier(write.RecordedAt, tx.Now), ReceivedAt: tx.Now}
	before, after := map[string]int{}, map[string]int{}
	for _, total := range write.Totals {
		index := slices.IndexFunc(stored, func(row db.StepTotal) bool { return row.Date.Equal(total.Date.Time) })
		if index >= 0 {
			if !shouldReplace(stored[index], total.Steps, changes.RecordedAt, write.FirstSignInDate.Time) {
				continue
			}
			before[total.Date.String()] = stored[index].Steps
		}
		after[total.Date.String()] = total.Steps
		changes.Dates, changes.StepCounts = append(changes.Dates, total.Date.Time), append(changes.StepCounts, total.Steps)
	}
	if len(after) == 0 {
		return nil
	}
	if err := tx.UpsertStepTotals(ctx, changes); err != nil {
		return fmt.Errorf("store step totals: %w", err)
	}
	event := audit.Event{Action: "steps.save", ParticipantID: participantID, ResourceID: write.ID.String(), Before: before, After: after}
	if err := audit.Record(ctx, tx, event); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, tx.Queries, "reading:saved", participantID, nil)
}

// shouldReplace reports whether steps overwrites stored. A total may always rise. It may not fall
// through a delayed write, nor for a date before firstSignInDate, of which the phone may know only part.
func shouldReplace(stored db.StepTotal, steps int, recordedAt, firstSignInDate time.Time) bool {
	if steps >= stored.Steps {
		return steps > stored.Steps
	}
	return !recordedAt.Before(stored.RecordedAt) && !stored.Date.Before(firstSignInDate)
}
