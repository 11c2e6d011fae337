// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across server instances.
package ratelimit

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/go-chi/chi/v5/middleware"

	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// CountAttempt records one attempt under key, and returns a 429 problem past limit in an hour.
func CountAttempt(ctx context.Context, deps *service.Dependencies, key string, limit int) error {
	now := deps.Now()
	attemptCount, err := deps.Queries.IncrementRateCounter(ctx, db.IncrementRateCounterParams{
		Key: key, Now: now, ExpiresAt: now.Add(time.Hour),
	})
	if err != nil {
		return fmt.Errorf("count attempt: %w", err)
	}
	if attemptCount > limit {
		return problem.New(http.StatusTooManyRequests, "rate_limited", "more than %d attempts in one hour", limit)
	}
	return nil
}

// CountClientAttempt records one attempt at action from the request's IP address.
func CountClientAttempt(ctx context.Context, deps *service.Dependencies, action string) error {
	return CountAttempt(ctx, deps, action+":client:"+middleware.GetClientIP(ctx), deps.Config.SignInLimitPerClient)
}
