package site

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// ListCareTeamClinicians returns a participant's care team.
func (h *Handler) ListCareTeamClinicians(ctx context.Context, request api.ListCareTeamCliniciansRequestObject) (api.ListCareTeamCliniciansResponseObject, error) {
	rows, err := h.deps.Queries.ListCareTeamClinicians(ctx, request.ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("list care team: %w", err)
	}
	careTeam := make(api.ListCareTeamClinicians200JSONResponse, len(rows))
	for index, row := range rows {
		careTeam[index] = api.CareTeamClinician{ID: row.ID, Name: *row.Name, Email: row.Email, IsCover: row.IsCover}
	}
	return careTeam, nil
}

// ReplaceCareTeam sets the care team of a participant who has been approved.
func (h *Handler) ReplaceCareTeam(ctx context.Context, request api.ReplaceCareTeamRequestObject) (api.ReplaceCareTeamResponseObject, error) {
	return api.ReplaceCareTeam204Response{}, RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		if err := requireApproved(participant); err != nil {
			return err
		}
		// Published before the change as well, so that the clinicians who leave receive it.
		if err := realtime.PublishToCareTeam(ctx, tx.Queries, "participant:changed", participant.ID, nil); err != nil {
			return err
		}
		return SetCareTeam(ctx, tx, participant, request.Body.CareTeamIds)
	})
}

// SetCareTeam replaces and audits a participant's care team. tx must come from RunParticipantTx.
func SetCareTeam(ctx context.Context, tx service.Tx, participant db.Participant, accountIDs []uuid.UUID) error {
	if err := requireClinicians(ctx, tx, participant.SiteID, "careTeamIds", accountIDs...); err != nil {
		return err
	}
	members, err := tx.ListCareTeamClinicians(ctx, participant.ID)
	if err != nil {
		return fmt.Errorf("list care team: %w", err)
	}
	previousIDs := make([]uuid.UUID, len(members))
	for index, member := range members {
		previousIDs[index] = member.ID
	}
	if err := tx.ReplaceCareTeam(ctx, db.ReplaceCareTeamParams{ParticipantID: participant.ID, AccountIds: accountIDs}); err != nil {
		return fmt.Errorf("replace care team: %w", err)
	}
	return auditCareTeamChanges(ctx, tx, participant.SiteID, "", careTeamChange{participant.ID, previousIDs, accountIDs})
}

func requireClinicians(ctx context.Context, tx service.Tx, siteID uuid.UUID, field string, accountIDs ...uuid.UUID) error {
	clinicianIDs, err := listActiveStaffIDs(ctx, tx.Queries, siteID, api.RoleClinician)
	if err != nil {
		return err
	}
	for _, accountID := range accountIDs {
		if !slices.Contains(clinicianIDs, accountID) {
			return problem.Invalid(field, "not_clinician", "account %s is not an active clinician of this site", accountID)
		}
	}
	return nil
}

// careTeamChange holds the account ids of one participant's care team before and after a change.
type careTeamChange struct {
	participantID uuid.UUID
	before, after []uuid.UUID
}

// auditCareTeamChanges records each change with its clinicians' names, for the audit trail's readers.
func auditCareTeamChanges(ctx context.Context, tx service.Tx, siteID uuid.UUID, reason string, changes ...careTeamChange) error {
	staff, err := tx.ListSiteStaffAccounts(ctx, siteID)
	if err != nil {
		return fmt.Errorf("list staff: %w", err)
	}
	describeTeam := func(accountIDs []uuid.UUID) map[string][]string {
		labels := []string{}
		for _, member := range staff {
			if slices.Contains(accountIDs, member.ID) {
				labels = append(labels, fmt.Sprintf("%s (%s)", *member.Name, member.Email))
			}
		}
		return map[string][]string{"careTeam": labels}
	}
	for _, change := range changes {
		err := audit.Record(ctx, tx, audit.Event{
			Action: "care_team.update", ParticipantID: change.participantID, Reason: reason,
			Before: describeTeam(change.before), After: describeTeam(change.after),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
