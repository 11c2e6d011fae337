package site_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func listCareTeamIDs(server *servertest.Server, patient *servertest.Client) []uuid.UUID {
	var accountIDs []uuid.UUID
	for _, member := range servertest.Decode[[]api.CareTeamClinician](server.Coordinator.Get(buildParticipantPath(patient, "care-team"))) {
		accountIDs = append(accountIDs, member.ID)
	}
	return accountIDs
}

func replaceCareTeam(server *servertest.Server, patient *servertest.Client, accountIDs ...uuid.UUID) servertest.Response {
	return server.Coordinator.Put(buildParticipantPath(patient, "care-team"), api.CareTeamWrite{CareTeamIds: accountIDs})
}

// reassign moves the participants of the server's clinician to colleague.
func reassign(server *servertest.Server, colleague *servertest.Client, mode api.CareTeamReassignmentMode) servertest.Response {
	body := api.CareTeamReassignment{ToAccountID: colleague.AccountID, Mode: mode, Reason: "Annual leave"}
	return server.Coordinator.Post(buildStaffPath(server.Clinician, "reassignment"), body)
}

func createClinicianIDs(server *servertest.Server, count int) []uuid.UUID {
	accountIDs := make([]uuid.UUID, count)
	for index := range accountIDs {
		accountIDs[index] = server.CreateStaff(server.SiteID, api.RoleClinician).AccountID
	}
	return accountIDs
}

func TestReplacedClinicianIsNotifiedAndLosesAccess(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient, colleague := createSharedPatient(server)
	socket := server.Clinician.OpenSocket()

	replaceCareTeam(server, patient, colleague.AccountID).RequireSuccess()

	socket.WaitForEvent("participant:changed")
	server.Clinician.Get(buildParticipantPath(patient, "enrolment")).RequireProblem(404, "not_found")
}

func TestCareTeamRefusesDeactivatedClinician(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient, colleague := createSharedPatient(server)
	deactivate(server.Coordinator, colleague).RequireSuccess()

	replaceCareTeam(server, patient, colleague.AccountID).RequireProblem(422, "not_clinician")
}

func TestCareTeamRefuses21Members(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	replaceCareTeam(server, server.CreatePatient(), createClinicianIDs(server, 21)...).RequireProblem(422, "invalid_field")
}

func TestCoverKeepsBothClinicians(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient, colleague := server.CreatePatient(), server.CreateStaff(server.SiteID, api.RoleClinician)

	reassign(server, colleague, "cover").RequireSuccess()

	assert.ElementsMatch(t, []uuid.UUID{server.Clinician.AccountID, colleague.AccountID}, listCareTeamIDs(server, patient))
}

func TestCoverRefusesFullCareTeam(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, CareTeamIDs: append(createClinicianIDs(server, 19), server.Clinician.AccountID)})

	reassign(server, server.CreateStaff(server.SiteID, api.RoleClinician), "cover").RequireProblem(409, "care_team_full")
}

func TestEndingCoverKeepsPermanentMemberships(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	coveredPatient := server.CreatePatient()
	sharedPatient, colleague := createSharedPatient(server)
	reassign(server, colleague, "cover").RequireSuccess()

	server.Coordinator.Delete(buildStaffPath(colleague, "cover")).RequireSuccess()

	assert.NotContains(t, listCareTeamIDs(server, coveredPatient), colleague.AccountID)
	assert.Contains(t, listCareTeamIDs(server, sharedPatient), colleague.AccountID)
}

func TestEndingCoverLeavesNoCareTeamEmpty(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient, colleague := server.CreatePatient(), server.CreateStaff(server.SiteID, api.RoleClinician)
	reassign(server, colleague, "cover").RequireSuccess()
	deactivate(server.Coordinator, server.Clinician).RequireSuccess()

	server.Coordinator.Delete(buildStaffPath(colleague, "cover")).RequireSuccess()

	assert.Equal(t, []uuid.UUID{colleague.AccountID}, listCareTeamIDs(server, patient))
}

func TestTransferReplacesClinician(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	ownPatient := server.CreatePatient()
	sharedPatient, colleague := createSharedPatient(server)

	reassign(server, colleague, "transfer").RequireSuccess()

	assert.Equal(t, []uuid.UUID{colleague.AccountID}, listCareTeamIDs(server, ownPatient))
	assert.Equal(t, []uuid.UUID{colleague.AccountID}, listCareTeamIDs(server, sharedPatient))
}

func TestTransferToSameClinicianIsRefused(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	reassign(server, server.Clinician, "transfer").RequireProblem(422, "same_clinician")
}

func TestReassignmentIsAuditedForEachParticipant(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreatePatient()
	server.CreatePatient()

	reassign(server, server.CreateStaff(server.SiteID, api.RoleClinician), "cover").RequireSuccess()

	assert.Equal(t, 2, server.CountRows("audit_event WHERE action = 'care_team.update' AND reason = 'Annual leave'"))
}
