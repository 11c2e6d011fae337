package site

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/mail"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

const emailConstraint = "account_email_key"

var errEmailTaken = problem.Invalid("email", "email_taken", "email belongs to another participant or staff member")

// UpdateParticipantContact sets a participant's name and phone number.
func (h *Handler) UpdateParticipantContact(ctx context.Context, request api.UpdateParticipantContactRequestObject) (api.UpdateParticipantContactResponseObject, error) {
	return api.UpdateParticipantContact204Response{}, RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		return SetContact(ctx, tx, participant, *request.Body)
	})
}

// SetContact stores a participant's name and phone number, which are both required, and audits any change.
func SetContact(ctx context.Context, tx service.Tx, participant db.Participant, contact api.ParticipantContactWrite) (err error) {
	if contact.Name, err = RequireText("name", contact.Name); err != nil {
		return err
	}
	if contact.Phone, err = RequireText("phone", contact.Phone); err != nil {
		return err
	}
	if contact.Phone, err = NormalizePhone("phone", contact.Phone); err != nil {
		return err
	}
	before := api.ParticipantContactWrite{Name: participant.Name, Phone: participant.Phone}
	if contact == before {
		return nil
	}
	if err := tx.SetParticipantContact(ctx, db.SetParticipantContactParams{ID: participant.ID, Name: contact.Name, Phone: contact.Phone}); err != nil {
		return fmt.Errorf("update contact details: %w", err)
	}
	return audit.Record(ctx, tx, audit.Event{Action: "participant.update_contact", ParticipantID: participant.ID, Before: before, After: contact})
}

// ChangeParticipantEmail moves a participant to a new address. Her account keeps its id, so the
// writes that are queued on her phone upload after she signs in again.
func (h *Handler) ChangeParticipantEmail(ctx context.Context, request api.ChangeParticipantEmailRequestObject) (api.ChangeParticipantEmailResponseObject, error) {
	email, err := mail.NormalizeAddress("email", request.Body.Email)
	if err != nil {
		return nil, err
	}
	reason, err := RequireText("reason", request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.ChangeParticipantEmail204Response{}, RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		if err := requireApproved(participant); err != nil {
			return err
		}
		return moveAccount(ctx, tx, participant, email, reason)
	})
}

// EndParticipantSessions signs a participant out on every phone.
func (h *Handler) EndParticipantSessions(ctx context.Context, request api.EndParticipantSessionsRequestObject) (api.EndParticipantSessionsResponseObject, error) {
	reason, err := RequireText("reason", request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.EndParticipantSessions204Response{}, RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		if err := revokeCredentials(ctx, tx, participant.AccountID); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{Action: "participant.end_sessions", ParticipantID: participant.ID, Reason: reason})
	})
}

func moveAccount(ctx context.Context, tx service.Tx, participant db.Participant, email, reason string) error {
	account, err := tx.GetAccount(ctx, participant.AccountID)
	if err != nil {
		return fmt.Errorf("read account %s: %w", participant.AccountID, err)
	}
	if account.Email == email {
		return problem.Invalid("email", "email_unchanged", "email is already the participant's address")
	}
	if err := releaseAddress(ctx, tx, participant.SiteID, email); err != nil {
		return err
	}
	err = tx.SetAccountEmail(ctx, db.SetAccountEmailParams{ID: account.ID, Email: email})
	if db.IsConstraintViolation(err, emailConstraint) {
		return errEmailTaken
	}
	if err != nil {
		return fmt.Errorf("update e-mail address: %w", err)
	}
	if err := revokeCredentials(ctx, tx, account.ID); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: "participant.change_email", ParticipantID: participant.ID, Reason: reason,
		Before: map[string]string{"email": account.Email}, After: map[string]string{"email": email},
	})
}

// releaseAddress frees an address whose owner signed in to the app but is not enrolled. Signing in
// creates an account, and people try a new address before they ask for it to be registered.
func releaseAddress(ctx context.Context, tx service.Tx, siteID uuid.UUID, email string) error {
	accountIDs, err := tx.ReleaseUnenrolledAddress(ctx, db.ReleaseUnenrolledAddressParams{Email: email, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("release address: %w", err)
	}
	if len(accountIDs) == 0 {
		return nil
	}
	if err := revokeCredentials(ctx, tx, accountIDs[0]); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: "account.release_email", SiteID: siteID, ResourceID: accountIDs[0].String(), Before: map[string]string{"email": email},
	})
}

// revokeCredentials ends an account's sessions and removes its passkeys, which a lost phone holds too.
func revokeCredentials(ctx context.Context, tx service.Tx, accountID uuid.UUID) error {
	if err := tx.RevokeAccountPasskeys(ctx, accountID); err != nil {
		return fmt.Errorf("delete passkeys of account %s: %w", accountID, err)
	}
	if err := tx.DeleteAccountSessions(ctx, accountID); err != nil {
		return fmt.Errorf("delete sessions of account %s: %w", accountID, err)
	}
	return realtime.Disconnect(ctx, tx.Queries, realtime.AccountRoom(accountID))
}

func requireApproved(participant db.Participant) error {
	if participant.ApprovedAt == nil {
		return problem.Conflict("not_approved", "participant %s has not been approved", participant.ParticipantCode)
	}
	return nil
}
