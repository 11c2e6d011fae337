package enrolment

import (
	"context"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
	"calendula/internal/site"
)

// ApproveEnrolment makes a pending applicant active, with her contact details and care team.
func (h *Handler) ApproveEnrolment(ctx context.Context, request api.ApproveEnrolmentRequestObject) (api.ApproveEnrolmentResponseObject, error) {
	body := request.Body
	var reason string
	if body.Reason != nil {
		reason = freetext.Clean(*body.Reason)
	}
	return api.ApproveEnrolment204Response{}, site.RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		approval, err := findTransition(participant, api.EnrolmentActionApprove)
		if err != nil {
			return err
		}
		missingSteps, err := site.ListMissingSteps(ctx, tx.Queries, participant.SiteID)
		if err != nil {
			return err
		}
		if len(missingSteps) > 0 {
			return problem.Conflict("site_not_ready", "the site's set-up is missing %v", missingSteps)
		}
		if err := site.SetContact(ctx, tx, participant, api.ParticipantContactWrite{Name: body.Name, Phone: body.Phone}); err != nil {
			return err
		}
		if err := site.SetCareTeam(ctx, tx, participant, body.CareTeamIds); err != nil {
			return err
		}
		return applyTransition(ctx, tx, participant, approval, reason)
	})
}

// ChangeEnrolmentStatus takes any action but an approval.
func (h *Handler) ChangeEnrolmentStatus(ctx context.Context, request api.ChangeEnrolmentStatusRequestObject) (api.ChangeEnrolmentStatusResponseObject, error) {
	action := request.Body.Action
	if !isActionAllowed(access.GetPrincipal(ctx).Role, action) {
		return nil, problem.New(http.StatusForbidden, "forbidden", "action %s requires coordinator access", action)
	}
	if action == api.EnrolmentActionApprove {
		return nil, problem.Invalid("action", "invalid_field", "action approve needs a care team: use approveEnrolment")
	}
	reason, err := site.RequireText("reason", request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return api.ChangeEnrolmentStatus204Response{}, site.RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		change, err := findTransition(participant, action)
		if err != nil {
			return err
		}
		if action == api.EnrolmentActionDismissRequest {
			return dismissWithdrawalRequest(ctx, tx, participant, reason)
		}
		return applyTransition(ctx, tx, participant, change, reason)
	})
}

func applyTransition(ctx context.Context, tx service.Tx, participant db.Participant, change transition, reason string) error {
	if change.nextStatus == api.ParticipantStatusActive {
		if err := requireCareTeam(ctx, tx, participant); err != nil {
			return err
		}
	}
	err := tx.SetEnrolmentStatus(ctx, db.SetEnrolmentStatusParams{ID: participant.ID, Status: string(change.nextStatus), StatusReason: reason, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("set status %s: %w", change.nextStatus, err)
	}
	// Any other change leaves the request open, since only a coordinator may answer it.
	if change.nextStatus == api.ParticipantStatusWithdrawn {
		if err := tx.CloseWithdrawalRequest(ctx, participant.ID); err != nil {
			return fmt.Errorf("close withdrawal request: %w", err)
		}
	}
	if change.nextStatus == api.ParticipantStatusRejected {
		if err := deleteSchedule(ctx, tx, participant.ID); err != nil {
			return err
		}
	}
	// A closed account keeps its sessions, so that GET /me still reports its status.
	if access.CheckAccountOpen(access.Principal{Status: change.nextStatus}) != nil {
		if err := realtime.Disconnect(ctx, tx.Queries, realtime.AccountRoom(participant.AccountID)); err != nil {
			return err
		}
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: "participant." + string(change.action), ParticipantID: participant.ID, Reason: reason,
		Before: map[string]any{"status": participant.Status}, After: map[string]any{"status": change.nextStatus},
	})
}

// deleteSchedule deletes what staff planned for an applicant. Her next application reuses her
// participant row, possibly with another roster row at another site.
func deleteSchedule(ctx context.Context, tx service.Tx, participantID uuid.UUID) error {
	deleted, err := tx.DeleteApplicantSchedule(ctx, participantID)
	if err != nil {
		return fmt.Errorf("delete schedule: %w", err)
	}
	if deleted.CycleCount == 0 && deleted.EventCount == 0 {
		return nil
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: "schedule.delete", ParticipantID: participantID,
		Before: map[string]int{"cycleCount": deleted.CycleCount, "eventCount": deleted.EventCount},
	})
}

// requireCareTeam guards a reinstatement: her clinicians may have been deactivated meanwhile.
func requireCareTeam(ctx context.Context, tx service.Tx, participant db.Participant) error {
	careTeam, err := tx.ListCareTeamClinicians(ctx, participant.ID)
	if err != nil {
		return fmt.Errorf("list care team: %w", err)
	}
	if len(careTeam) == 0 {
		return problem.Conflict("care_team_empty", "participant %s has no care team", participant.ParticipantCode)
	}
	return nil
}
