// Package auth implements sign-in by e-mailed code, sign-out and the caller's account.
package auth

import (
	"context"
	"time"

	"github.com/riverqueue/river"

	"calendula/internal/service"
)

// Handler implements the operations in openapi/auth.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

type deleteExpiredArgs struct{}

func (deleteExpiredArgs) Kind() string { return "delete_expired_credentials" }

// RegisterJobs schedules the deletion of expired sessions, codes and rate counters.
func RegisterJobs(registry *service.JobRegistry, deps *service.Dependencies) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, _ *river.Job[deleteExpiredArgs]) error {
		return deps.Queries.DeleteExpiredCredentials(ctx, deps.Now())
	}))
	registry.AddPeriodic(time.Hour, deleteExpiredArgs{})
}
