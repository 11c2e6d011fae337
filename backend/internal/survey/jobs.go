package survey

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/riverqueue/river"

	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/service"
)

const advanceInterval = 5 * time.Minute

type advanceArgs struct{}

func (advanceArgs) Kind() string { return "survey_advance" }

// RegisterJobs adds the periodic job that opens and closes surveys.
func RegisterJobs(registry *service.JobRegistry, deps *service.Dependencies) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[advanceArgs]) error {
		return AdvanceSurveys(ctx, deps)
	}))
	registry.AddPeriodic(advanceInterval, advanceArgs{})
}

// AdvanceSurveys opens and closes every survey whose date has come in its participant's time zone.
// It compares the stored state with the date, so one run makes up for any downtime.
func AdvanceSurveys(ctx context.Context, deps *service.Dependencies) error {
	now := deps.Now()
	// No time zone is more than one day ahead of UTC.
	lastDate := localtime.GetDate(now.UTC()).AddDate(0, 0, 1)
	candidates, err := deps.Queries.ListSurveyTransitionCandidates(ctx, db.ListSurveyTransitionCandidatesParams{
		WindowDays: windowDays, LastDate: lastDate,
	})
	if err != nil {
		return fmt.Errorf("list surveys to open or close: %w", err)
	}
	var failures []error
	for _, candidate := range candidates {
		if localtime.GetDateInZone(now, candidate.TimeZone).Before(candidate.TransitionDate) {
			continue
		}
		failures = append(failures, deps.RunTx(ctx, func(tx service.Tx) error {
			return SyncWithCycles(ctx, tx, candidate.ParticipantID)
		}))
		if ctx.Err() != nil {
			break
		}
	}
	return errors.Join(failures...)
}
