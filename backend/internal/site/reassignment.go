package site

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// maxCareTeamSize matches CareTeamAccountIds in the contract. It keeps the rooms of one event
// within NOTIFY's payload limit.
const maxCareTeamSize = 20

type careTeam = db.ListCareTeamsOfClinicianRow

// ReassignCareTeams adds a colleague to the care teams of a clinician's active and suspended
// participants. In a transfer, the clinician leaves them.
func (h *Handler) ReassignCareTeams(ctx context.Context, request api.ReassignCareTeamsRequestObject) (_ api.ReassignCareTeamsResponseObject, err error) {
	reassignment := *request.Body
	if reassignment.Reason, err = RequireText("reason", reassignment.Reason); err != nil {
		return nil, err
	}
	if reassignment.ToAccountID == request.AccountID {
		return nil, problem.Invalid("toAccountId", "same_clinician", "toAccountId must differ from accountId")
	}
	var changedCount int
	err = h.runStaffTx(ctx, request.AccountID, func(tx service.Tx, member db.Account) (err error) {
		changedCount, err = reassignCareTeams(ctx, tx, member, reassignment)
		return err
	})
	return api.ReassignCareTeams200JSONResponse{ParticipantCount: changedCount}, err
}

// EndCareTeamCover removes a clinician from the care teams that she joined as cover. Where she is
// the only member, she stays as a permanent one.
func (h *Handler) EndCareTeamCover(ctx context.Context, request api.EndCareTeamCoverRequestObject) (api.EndCareTeamCoverResponseObject, error) {
	var changedCount int
	err := h.runStaffTx(ctx, request.AccountID, func(tx service.Tx, member db.Account) error {
		teams, err := listCareTeams(ctx, tx, member.ID)
		if err != nil {
			return err
		}
		teams = slices.DeleteFunc(teams, func(team careTeam) bool { return !team.IsCover || len(team.AccountIds) == 1 })
		changedCount = len(teams)
		if err := leaveCareTeams(ctx, tx, member, teams, "Cover ended"); err != nil {
			return err
		}
		return tx.MakeCareTeamCoverPermanent(ctx, member.ID)
	})
	return api.EndCareTeamCover200JSONResponse{ParticipantCount: changedCount}, err
}

func reassignCareTeams(ctx context.Context, tx service.Tx, member db.Account, reassignment api.CareTeamReassignment) (changedCount int, err error) {
	if err := requireClinicians(ctx, tx, *member.SiteID, "toAccountId", reassignment.ToAccountID); err != nil {
		return 0, err
	}
	teams, err := listCareTeams(ctx, tx, member.ID)
	if err != nil {
		return 0, err
	}
	changes, err := planReassignment(teams, member.ID, reassignment)
	if err != nil {
		return 0, err
	}
	isCover := reassignment.Mode == api.CareTeamReassignmentModeCover
	participantIDs := listParticipantIDs(changes)
	if err := tx.JoinCareTeams(ctx, db.JoinCareTeamsParams{AccountID: reassignment.ToAccountID, ParticipantIds: participantIDs, IsCover: isCover}); err != nil {
		return 0, fmt.Errorf("join care teams: %w", err)
	}
	if !isCover {
		if err := tx.LeaveCareTeams(ctx, db.LeaveCareTeamsParams{AccountID: member.ID, ParticipantIds: participantIDs}); err != nil {
			return 0, fmt.Errorf("leave care teams: %w", err)
		}
	}
	if err := publishCaseloadChange(ctx, tx, member, realtime.AccountRoom(reassignment.ToAccountID)); err != nil {
		return 0, err
	}
	return len(changes), auditCareTeamChanges(ctx, tx, *member.SiteID, reassignment.Reason, changes...)
}

// planReassignment returns the changes that reassignment makes to the teams of fromAccountID.
func planReassignment(teams []careTeam, fromAccountID uuid.UUID, reassignment api.CareTeamReassignment) ([]careTeamChange, error) {
	var changes []careTeamChange
	for _, team := range teams {
		status := api.ParticipantStatus(team.Status)
		isCover := reassignment.Mode == api.CareTeamReassignmentModeCover
		isCurrent := status == api.ParticipantStatusActive || status == api.ParticipantStatusSuspended
		if !isCurrent || (isCover && slices.Contains(team.AccountIds, reassignment.ToAccountID)) {
			continue
		}
		after := append(excludeID(team.AccountIds, reassignment.ToAccountID), reassignment.ToAccountID)
		if !isCover {
			after = excludeID(after, fromAccountID)
		}
		if len(after) > maxCareTeamSize {
			return nil, problem.Conflict("care_team_full", "the care team of %s already has %d members", team.ParticipantCode, maxCareTeamSize)
		}
		changes = append(changes, careTeamChange{team.ParticipantID, team.AccountIds, after})
	}
	return changes, nil
}

// leaveAllCareTeams fails if member is the only clinician of an active participant.
func leaveAllCareTeams(ctx context.Context, tx service.Tx, member db.Account, reason string) error {
	teams, err := listCareTeams(ctx, tx, member.ID)
	if err != nil {
		return err
	}
	for _, team := range teams {
		if api.ParticipantStatus(team.Status) == api.ParticipantStatusActive && len(team.AccountIds) == 1 {
			return problem.Conflict("last_clinician", "active participant %s would have no clinician", team.ParticipantCode)
		}
	}
	return leaveCareTeams(ctx, tx, member, teams, reason)
}

func leaveCareTeams(ctx context.Context, tx service.Tx, member db.Account, teams []careTeam, reason string) error {
	changes := make([]careTeamChange, len(teams))
	for index, team := range teams {
		changes[index] = careTeamChange{team.ParticipantID, team.AccountIds, excludeID(team.AccountIds, member.ID)}
	}
	if err := tx.LeaveCareTeams(ctx, db.LeaveCareTeamsParams{AccountID: member.ID, ParticipantIds: listParticipantIDs(changes)}); err != nil {
		return fmt.Errorf("leave care teams: %w", err)
	}
	if err := publishCaseloadChange(ctx, tx, member); err != nil {
		return err
	}
	return auditCareTeamChanges(ctx, tx, *member.SiteID, reason, changes...)
}

// publishCaseloadChange sends one event with no participantId, which makes every participant's data stale.
func publishCaseloadChange(ctx context.Context, tx service.Tx, member db.Account, otherRooms ...realtime.Room) error {
	rooms := append(otherRooms, realtime.AccountRoom(member.ID), realtime.CoordinatorsRoom(*member.SiteID))
	return realtime.Publish(ctx, tx.Queries, "participant:changed", nil, rooms...)
}

func listCareTeams(ctx context.Context, tx service.Tx, accountID uuid.UUID) ([]careTeam, error) {
	teams, err := tx.ListCareTeamsOfClinician(ctx, accountID)
	if err != nil {
		return nil, fmt.Errorf("list care teams of account %s: %w", accountID, err)
	}
	return teams, nil
}

func listParticipantIDs(changes []careTeamChange) []uuid.UUID {
	participantIDs := make([]uuid.UUID, len(changes))
	for index, change := range changes {
		participantIDs[index] = change.participantID
	}
	return participantIDs
}

func excludeID(ids []uuid.UUID, excludedID uuid.UUID) []uuid.UUID {
	return slices.DeleteFunc(slices.Clone(ids), func(id uuid.UUID) bool { return id == excludedID })
}
