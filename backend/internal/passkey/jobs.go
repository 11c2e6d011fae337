package passkey

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"calendula/internal/service"
)

type deleteExpiredArgs struct{}

func (deleteExpiredArgs) Kind() string { return "delete_expired_passkey_challenges" }

// RegisterJobs schedules the deletion of expired challenges.
func RegisterJobs(registry *service.JobRegistry, deps *service.Dependencies) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[deleteExpiredArgs]) error {
		return deps.Queries.DeleteExpiredPasskeyChallenges(ctx, deps.Now())
	}))
	registry.AddPeriodic(time.Hour, deleteExpiredArgs{})
}
