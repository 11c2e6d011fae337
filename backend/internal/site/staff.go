package site

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// ListSiteStaff returns the staff of the caller's site, with the size of their caseloads.
func (h *Handler) ListSiteStaff(ctx context.Context, _ api.ListSiteStaffRequestObject) (api.ListSiteStaffResponseObject, error) {
	rows, err := h.deps.Queries.ListSiteStaff(ctx, access.GetPrincipal(ctx).SiteID)
	if err != nil {
		return nil, fmt.Errorf("list staff: %w", err)
	}
	staff := make(api.ListSiteStaff200JSONResponse, len(rows))
	for index, row := range rows {
		staff[index] = api.SiteStaffMember{
			ID: row.Account.ID, Name: *row.Account.Name, Email: row.Account.Email, Role: api.Role(row.Account.Role),
			IsActive: row.Account.DeactivatedAt == nil, ParticipantCount: row.ParticipantCount,
			SoleParticipantCount: row.SoleParticipantCount, CoverCount: row.CoverCount,
		}
	}
	return staff, nil
}

// RenameSiteStaff corrects a staff member's name.
func (h *Handler) RenameSiteStaff(ctx context.Context, request api.RenameSiteStaffRequestObject) (api.RenameSiteStaffResponseObject, error) {
	name, err := RequireText("name", request.Body.Name)
	if err != nil {
		return nil, err
	}
	return api.RenameSiteStaff204Response{}, h.runStaffTx(ctx, request.AccountID, func(tx service.Tx, member db.Account) error {
		if err := tx.SetAccountName(ctx, db.SetAccountNameParams{ID: member.ID, Name: &name}); err != nil {
			return fmt.Errorf("rename account: %w", err)
		}
		if err := realtime.Publish(ctx, tx.Queries, "account:changed", nil, realtime.AccountRoom(member.ID)); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "staff.rename", ResourceID: member.ID.String(),
			Before: api.SiteStaffName{Name: *member.Name}, After: api.SiteStaffName{Name: name},
		})
	})
}

// DeactivateSiteStaff ends a staff member's sessions and removes her from every care team.
func (h *Handler) DeactivateSiteStaff(ctx context.Context, request api.DeactivateSiteStaffRequestObject) (api.DeactivateSiteStaffResponseObject, error) {
	reason, err := RequireText("reason", request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.DeactivateSiteStaff204Response{}, h.runStaffTx(ctx, request.AccountID, func(tx service.Tx, member db.Account) error {
		if member.DeactivatedAt != nil {
			return nil
		}
		if err := requireOtherCoordinator(ctx, tx, member); err != nil {
			return err
		}
		if err := leaveAllCareTeams(ctx, tx, member, reason); err != nil {
			return err
		}
		if err := tx.SetAccountDeactivatedAt(ctx, db.SetAccountDeactivatedAtParams{ID: member.ID, DeactivatedAt: &tx.Now}); err != nil {
			return fmt.Errorf("deactivate account: %w", err)
		}
		if err := revokeCredentials(ctx, tx, member.ID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, buildActivationEvent("staff.deactivate", member, reason))
	})
}

// ReactivateSiteStaff lets a deactivated staff member sign in again.
func (h *Handler) ReactivateSiteStaff(ctx context.Context, request api.ReactivateSiteStaffRequestObject) (api.ReactivateSiteStaffResponseObject, error) {
	reason, err := RequireText("reason", request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.ReactivateSiteStaff204Response{}, h.runStaffTx(ctx, request.AccountID, func(tx service.Tx, member db.Account) error {
		if member.DeactivatedAt == nil {
			return nil
		}
		if err := tx.SetAccountDeactivatedAt(ctx, db.SetAccountDeactivatedAtParams{ID: member.ID}); err != nil {
			return fmt.Errorf("reactivate account: %w", err)
		}
		return audit.Record(ctx, tx, buildActivationEvent("staff.reactivate", member, reason))
	})
}

// runStaffTx runs work on a staff member of the caller's site, and then notifies its coordinators.
func (h *Handler) runStaffTx(ctx context.Context, accountID uuid.UUID, work func(tx service.Tx, member db.Account) error) error {
	return RunSiteTx(ctx, h.deps, func(tx service.Tx, site db.Site) error {
		member, err := tx.GetSiteStaffMember(ctx, db.GetSiteStaffMemberParams{ID: accountID, SiteID: site.ID})
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.NotFound("staff member")
		}
		if err != nil {
			return fmt.Errorf("read staff member %s: %w", accountID, err)
		}
		if err := work(tx, member); err != nil {
			return err
		}
		return publishStaffChange(ctx, tx, site.ID)
	})
}

func publishStaffChange(ctx context.Context, tx service.Tx, siteID uuid.UUID) error {
	return realtime.Publish(ctx, tx.Queries, "site:changed", nil, realtime.CoordinatorsRoom(siteID))
}

func requireOtherCoordinator(ctx context.Context, tx service.Tx, member db.Account) error {
	coordinatorIDs, err := listActiveStaffIDs(ctx, tx.Queries, *member.SiteID, api.RoleCoordinator)
	if err != nil {
		return err
	}
	if len(coordinatorIDs) == 1 && coordinatorIDs[0] == member.ID {
		return problem.Conflict("last_coordinator", "the site would have no active coordinator")
	}
	return nil
}

func listActiveStaffIDs(ctx context.Context, queries *db.Queries, siteID uuid.UUID, role api.Role) ([]uuid.UUID, error) {
	accountIDs, err := queries.ListActiveStaffIDs(ctx, db.ListActiveStaffIDsParams{SiteID: siteID, Role: string(role)})
	if err != nil {
		return nil, fmt.Errorf("list active staff with role %s: %w", role, err)
	}
	return accountIDs, nil
}

// buildActivationEvent describes the inversion of member's state, given her row before it.
func buildActivationEvent(action string, member db.Account, reason string) audit.Event {
	wasActive := member.DeactivatedAt == nil
	return audit.Event{
		Action: action, ResourceID: member.ID.String(), Reason: reason,
		Before: map[string]any{"name": member.Name, "isActive": wasActive},
		After:  map[string]any{"name": member.Name, "isActive": !wasActive},
	}
}
