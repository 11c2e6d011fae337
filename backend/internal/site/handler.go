// Package site administers a site: its settings, staff, care teams and participants' accounts.
package site

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// Handler implements the operations in openapi/site.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// RunSiteTx runs work with the caller's site locked. Every administrative write takes this lock, so
// that two of them cannot together remove a last clinician or a last coordinator.
func RunSiteTx(ctx context.Context, deps *service.Dependencies, work func(tx service.Tx, site db.Site) error) error {
	siteID := access.GetPrincipal(ctx).SiteID
	return deps.RunTx(ctx, func(tx service.Tx) error {
		site, err := tx.LockSiteSettings(ctx, siteID)
		if err != nil {
			return fmt.Errorf("lock site %s: %w", siteID, err)
		}
		return work(tx, site)
	})
}

// RunParticipantTx runs work with a participant and her site locked, and then notifies her and her
// care team of the change.
func RunParticipantTx(ctx context.Context, deps *service.Dependencies, participantID uuid.UUID, work func(tx service.Tx, participant db.Participant) error) error {
	return RunSiteTx(ctx, deps, func(tx service.Tx, site db.Site) error {
		participant, err := tx.LockEnrolment(ctx, db.LockEnrolmentParams{ID: participantID, SiteID: site.ID})
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.NotFound("participant")
		}
		if err != nil {
			return fmt.Errorf("lock participant %s: %w", participantID, err)
		}
		// Notifications are delivered at commit in the order of publication, so this one precedes
		// any disconnection that work publishes.
		if err := realtime.Publish(ctx, tx.Queries, "account:changed", nil, realtime.AccountRoom(participant.AccountID)); err != nil {
			return err
		}
		if err := work(tx, participant); err != nil {
			return err
		}
		return realtime.PublishToCareTeam(ctx, tx.Queries, "participant:changed", participantID, nil)
	})
}
