package enrolment

import (
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
)

// transition is an action that applies to a participant, and the status to which it leads.
type transition struct {
	action     api.EnrolmentAction
	nextStatus api.ParticipantStatus
}

// listTransitions is the status machine. A rejected applicant has no transition: she applies again.
func listTransitions(participant db.Participant) []transition {
	var (
		approve   = transition{api.EnrolmentActionApprove, api.ParticipantStatusActive}
		reject    = transition{api.EnrolmentActionReject, api.ParticipantStatusRejected}
		suspend   = transition{api.EnrolmentActionSuspend, api.ParticipantStatusSuspended}
		reinstate = transition{api.EnrolmentActionReinstate, api.ParticipantStatusActive}
		withdraw  = transition{api.EnrolmentActionWithdraw, api.ParticipantStatusWithdrawn}
		complete  = transition{api.EnrolmentActionComplete, api.ParticipantStatusCompleted}
	)
	var transitions []transition
	status := api.ParticipantStatus(participant.Status)
	switch {
	case status == api.ParticipantStatusPending:
		transitions = []transition{approve, reject, suspend}
	case status == api.ParticipantStatusActive:
		transitions = []transition{complete, suspend, withdraw}
	case status == api.ParticipantStatusSuspended && participant.ApprovedAt == nil:
		// Reinstating must not bypass the approval.
		transitions = []transition{{api.EnrolmentActionReinstate, api.ParticipantStatusPending}, reject}
	case status == api.ParticipantStatusSuspended:
		transitions = []transition{reinstate, complete, withdraw}
	case status == api.ParticipantStatusCompleted:
		transitions = []transition{reinstate, withdraw}
	case status == api.ParticipantStatusWithdrawn:
		transitions = []transition{reinstate}
	}
	if participant.WithdrawalRequestedAt != nil {
		transitions = append(transitions, transition{api.EnrolmentActionDismissRequest, status})
	}
	return transitions
}

// findTransition returns a 409 problem if action does not apply to the participant now.
func findTransition(participant db.Participant, action api.EnrolmentAction) (transition, error) {
	for _, candidate := range listTransitions(participant) {
		if candidate.action == action {
			return candidate, nil
		}
	}
	return transition{}, problem.Conflict("status_conflict", "action %s does not apply to this %s participant", action, participant.Status)
}

func isActionAllowed(role api.Role, action api.EnrolmentAction) bool {
	return role == api.RoleCoordinator || action == api.EnrolmentActionComplete
}
