package site

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/mail"
	"calendula/internal/problem"
	"calendula/internal/service"
)

type invitationArgs struct {
	AccountID uuid.UUID `json:"accountId"`
}

func (invitationArgs) Kind() string { return "staff_invitation" }

// InsertOpts ranks an invitation below alert e-mails, which have River's default priority of 1.
func (invitationArgs) InsertOpts() river.InsertOpts {
	return river.InsertOpts{Queue: mail.QueueName, Priority: 2}
}

// RegisterJobs adds the worker that e-mails staff invitations.
func RegisterJobs(registry *service.JobRegistry, deps *service.Dependencies) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[invitationArgs]) error {
		return sendInvitation(ctx, deps, job.Args.AccountID)
	}))
}

// InviteSiteStaff creates a staff account at the caller's site and enqueues its invitation.
func (h *Handler) InviteSiteStaff(ctx context.Context, request api.InviteSiteStaffRequestObject) (api.InviteSiteStaffResponseObject, error) {
	var accountID uuid.UUID
	err := RunSiteTx(ctx, h.deps, func(tx service.Tx, site db.Site) (err error) {
		if accountID, err = createStaff(ctx, tx, site.ID, *request.Body); err != nil {
			return err
		}
		if err := tx.InsertJob(ctx, invitationArgs{AccountID: accountID}, nil); err != nil {
			return fmt.Errorf("enqueue invitation: %w", err)
		}
		return publishStaffChange(ctx, tx, site.ID)
	})
	return api.InviteSiteStaff200JSONResponse{ID: accountID}, err
}

// ResendSiteStaffInvitation enqueues an active staff member's invitation again.
func (h *Handler) ResendSiteStaffInvitation(ctx context.Context, request api.ResendSiteStaffInvitationRequestObject) (api.ResendSiteStaffInvitationResponseObject, error) {
	return api.ResendSiteStaffInvitation204Response{}, h.runStaffTx(ctx, request.AccountID, func(tx service.Tx, member db.Account) error {
		if member.DeactivatedAt != nil {
			return problem.Conflict("staff_deactivated", "account %s is deactivated", member.ID)
		}
		if err := tx.InsertJob(ctx, invitationArgs{AccountID: member.ID}, nil); err != nil {
			return fmt.Errorf("enqueue invitation: %w", err)
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "staff.resend_invitation", ResourceID: member.ID.String(), After: map[string]string{"email": member.Email},
		})
	})
}

func createStaff(ctx context.Context, tx service.Tx, siteID uuid.UUID, invitation api.SiteStaffInvitation) (_ uuid.UUID, err error) {
	if invitation.Name, err = RequireText("name", invitation.Name); err != nil {
		return uuid.Nil, err
	}
	if invitation.Email, err = mail.NormalizeAddress("email", invitation.Email); err != nil {
		return uuid.Nil, err
	}
	if err := releaseAddress(ctx, tx, siteID, invitation.Email); err != nil {
		return uuid.Nil, err
	}
	account, err := tx.CreateAccount(ctx, db.CreateAccountParams{
		Email: invitation.Email, Role: string(invitation.Role), Name: &invitation.Name, SiteID: &siteID,
	})
	if db.IsConstraintViolation(err, emailConstraint) {
		return uuid.Nil, errEmailTaken
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("insert staff account: %w", err)
	}
	return account.ID, audit.Record(ctx, tx, audit.Event{Action: "staff.invite", SiteID: siteID, ResourceID: account.ID.String(), After: invitation})
}

func sendInvitation(ctx context.Context, deps *service.Dependencies, accountID uuid.UUID) error {
	account, err := deps.Queries.GetAccount(ctx, accountID)
	if err != nil {
		return fmt.Errorf("read account %s: %w", accountID, err)
	}
	if account.DeactivatedAt != nil {
		return nil
	}
	site, err := deps.Queries.GetSite(ctx, *account.SiteID)
	if err != nil {
		return fmt.Errorf("read site %s: %w", account.SiteID, err)
	}
	return deps.Mail.Send(ctx, mail.Message{
		To:      account.Email,
		Subject: "Your invitation to Calendula",
		Body: fmt.Sprintf("Hello %s,\n\nYou have been added to Calendula as a %s at %s.\n\n"+
			"Sign in with this e-mail address. There is no password: we e-mail you a code.\n\n%s/portal/\n",
			*account.Name, account.Role, site.Name, deps.Config.GetPublicOrigin()),
	})
}
