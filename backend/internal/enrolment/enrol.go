// Package enrolment matches applicants to the roster and changes participants' status.
package enrolment

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/auth"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/ratelimit"
	"calendula/internal/realtime"
	"calendula/internal/roster"
	"calendula/internal/service"
)

const (
	maxAttemptsPerAccount = 5
	// maxAttemptsPerCode bounds guesses at one participant's date of birth from many accounts.
	maxAttemptsPerCode = 10
)

// errNoMatch does not say whether the code exists, the date differs or the row is claimed.
var errNoMatch = problem.Invalid("participantCode", "roster_mismatch", "participantCode and birthDate match no unclaimed roster row")

// Handler implements the operations in openapi/enrolment.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// Enrol claims a roster row for the caller. Repeating a pending application changes nothing.
func (h *Handler) Enrol(ctx context.Context, request api.EnrolRequestObject) (api.EnrolResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	if principal.Status != api.ParticipantStatusPending {
		if err := h.submitApplication(ctx, principal, *request.Body); err != nil {
			return nil, err
		}
	}
	account, err := auth.LoadAccount(ctx, h.deps.Queries, principal.AccountID, h.deps.Now())
	return api.Enrol200JSONResponse(account), err
}

func (h *Handler) submitApplication(ctx context.Context, principal access.Principal, body api.EnrolJSONRequestBody) error {
	code := roster.NormalizeCode(body.ParticipantCode)
	if err := ratelimit.CountClientAttempt(ctx, h.deps, "enrol"); err != nil {
		return err
	}
	if err := ratelimit.CountAttempt(ctx, h.deps, "enrol:account:"+principal.AccountID.String(), maxAttemptsPerAccount); err != nil {
		return err
	}
	if err := ratelimit.CountAttempt(ctx, h.deps, "enrol:code:"+code, maxAttemptsPerCode); err != nil {
		return err
	}
	return h.deps.RunTx(ctx, func(tx service.Tx) error {
		row, err := tx.FindRosterRow(ctx, db.FindRosterRowParams{ParticipantCode: code, BirthDate: body.BirthDate.Time})
		if errors.Is(err, pgx.ErrNoRows) {
			return errNoMatch
		}
		if err != nil {
			return fmt.Errorf("find roster row: %w", err)
		}
		return claimRosterRow(ctx, tx, principal, row, body)
	})
}

func claimRosterRow(ctx context.Context, tx service.Tx, principal access.Principal, row db.RosterRow, body api.EnrolJSONRequestBody) error {
	timeZone := body.TimeZone
	if _, isKnown := localtime.LoadZone(timeZone); !isKnown {
		site, err := tx.GetSite(ctx, row.SiteID)
		if err != nil {
			return fmt.Errorf("read site %s: %w", row.SiteID, err)
		}
		timeZone = site.TimeZone
	}
	participantID, err := tx.UpsertApplicant(ctx, db.UpsertApplicantParams{
		AccountID: principal.AccountID, SiteID: row.SiteID, ParticipantCode: row.ParticipantCode, BirthDate: row.BirthDate,
		Name: row.Name, Phone: row.Phone, TimeZone: timeZone, PrivacyNoticeVersion: body.PrivacyNoticeVersion, Now: tx.Now,
	})
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		// A concurrent request from the same account has already applied.
		return nil
	case db.IsConstraintViolation(err, "participant_claims_code"):
		return errNoMatch
	case err != nil:
		return fmt.Errorf("store applicant: %w", err)
	}
	// Earlier releases kept the schedule of a rejected applicant.
	if err := deleteSchedule(ctx, tx, participantID); err != nil {
		return err
	}
	if err := realtime.PublishToCareTeam(ctx, tx.Queries, "participant:changed", participantID, nil); err != nil {
		return err
	}
	// Her sockets reconnect, and so join her participant and site rooms.
	if err := realtime.Disconnect(ctx, tx.Queries, realtime.AccountRoom(principal.AccountID)); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: "participant.enrol", SiteID: row.SiteID, ParticipantID: participantID,
		After: map[string]any{"status": api.ParticipantStatusPending, "participantCode": row.ParticipantCode, "privacyNoticeVersion": body.PrivacyNoticeVersion},
	})
}
