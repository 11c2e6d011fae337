// Package access identifies the caller of a request and decides what she may do.
package access

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
)

// Principal is the authenticated caller. Fields that do not apply to her hold zero values.
type Principal struct {
	SessionID        uuid.UUID
	SessionExpiresAt time.Time
	AccountID        uuid.UUID
	Role             api.Role
	SiteID           uuid.UUID
	ParticipantID    uuid.UUID
	Status           api.ParticipantStatus
	// TimeZone is the zone that the participant's phone last reported.
	TimeZone string
}

// IsStaff reports whether the caller is a clinician or a coordinator.
func (p Principal) IsStaff() bool {
	return p.Role == api.RoleClinician || p.Role == api.RoleCoordinator
}

type principalKey struct{}

// WithPrincipal returns a context that carries the caller.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the caller, or the zero Principal in a public operation or a job.
func GetPrincipal(ctx context.Context) Principal {
	principal, _ := ctx.Value(principalKey{}).(Principal)
	return principal
}

// RequireParticipant returns a 404 problem unless the caller is that participant, or is staff who
// may see her. The server already calls it for every path with {participantId}.
func RequireParticipant(ctx context.Context, queries *db.Queries, participantID uuid.UUID) error {
	principal := GetPrincipal(ctx)
	if principal.Role == api.RolePatient && principal.ParticipantID == participantID {
		return nil
	}
	isVisible, err := queries.CanStaffSeeParticipant(ctx, db.CanStaffSeeParticipantParams{
		AccountID: principal.AccountID, ParticipantID: participantID,
	})
	if err != nil {
		return fmt.Errorf("check access to participant %s: %w", participantID, err)
	}
	if !isVisible {
		return problem.NotFound("resource")
	}
	return nil
}
