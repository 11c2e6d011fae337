package enrolment_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func createApplicant(server *servertest.Server) *servertest.Client {
	return server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, Status: api.ParticipantStatusPending})
}

func buildPath(participant *servertest.Client, resource string) string {
	return "/participants/" + participant.ParticipantID.String() + "/" + resource
}

func buildApproval(careTeamIDs ...uuid.UUID) map[string]any {
	return map[string]any{"name": "Priya Nair", "phone": "07700 900164", "careTeamIds": careTeamIDs}
}

func approve(server *servertest.Server, applicant *servertest.Client) servertest.Response {
	return server.Coordinator.Post(buildPath(applicant, "approval"), buildApproval(server.Clinician.AccountID))
}

func changeStatus(staff, participant *servertest.Client, action string) servertest.Response {
	return staff.Post(buildPath(participant, "status-changes"), map[string]string{"action": action, "reason": "Discussed by phone"})
}

func getOwnParticipant(patient *servertest.Client) *api.OwnParticipant {
	return servertest.Decode[api.Account](patient.Get("/me")).Participant
}

func TestApprovalLetsParticipantSaveEntry(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant := createApplicant(server)

	approve(server, applicant).RequireSuccess()

	applicant.Post("/entries", fixture.BuildEntry(server.Now())).RequireSuccess()
}

func TestApprovalShowsContactDetailsToCareTeam(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant := createApplicant(server)

	approve(server, applicant).RequireSuccess()

	enrolment := servertest.Decode[api.Enrolment](server.Clinician.Get(buildPath(applicant, "enrolment")))
	assert.Equal(t, "Priya Nair", enrolment.Name)
	assert.Equal(t, "07700 900164", enrolment.Phone)
}

func TestApprovalNotifiesApplicantAndCareTeam(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant := createApplicant(server)
	applicantSocket, clinicianSocket := applicant.OpenSocket(), server.Clinician.OpenSocket()

	approve(server, applicant).RequireSuccess()

	applicantSocket.WaitForEvent("account:changed")
	clinicianSocket.WaitForEvent("participant:changed")
}

func TestApprovalRefusesInvalidField(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant := createApplicant(server)
	otherSiteClinician := server.CreateStaff(server.CreateSite(), api.RoleClinician)
	for _, test := range []struct {
		field string
		value any
		code  string
	}{
		{"name", " ", "required_field"},
		{"phone", "", "required_field"},
		{"phone", "ask her son", "invalid_phone"},
		{"careTeamIds", []uuid.UUID{}, "invalid_field"},
		{"careTeamIds", []uuid.UUID{otherSiteClinician.AccountID}, "not_clinician"},
		{"careTeamIds", []uuid.UUID{applicant.AccountID}, "not_clinician"},
	} {
		approval := buildApproval(server.Clinician.AccountID)
		approval[test.field] = test.value

		field := server.Coordinator.Post(buildPath(applicant, "approval"), approval).RequireProblem(422, test.code)

		assert.Equal(t, test.field, field)
	}
	assert.Equal(t, 1, server.CountRows("participant WHERE status = 'pending' AND name = 'Test Patient'"))
}

func TestApprovalNeedsCompleteSetup(t *testing.T) {
	t.Parallel()
	for _, assignment := range []string{"urgent_phone = ''", "emergency_phone = ''", "staff_phone = ''", "content_approved_on = NULL"} {
		t.Run(assignment, func(t *testing.T) {
			t.Parallel()
			server := servertest.Start(t)
			server.Exec("UPDATE site SET " + assignment)

			approve(server, createApplicant(server)).RequireProblem(409, "site_not_ready")
		})
	}
}

func TestStatusChangeCannotApprove(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	changeStatus(server.Coordinator, createApplicant(server), "approve").RequireProblem(422, "invalid_field")
}

func TestRejectedApplicantReadsReason(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant := createApplicant(server)

	changeStatus(server.Coordinator, applicant, "reject").RequireSuccess()

	assert.Equal(t, new("Discussed by phone"), getOwnParticipant(applicant).RejectionReason)
}

func TestClosedAccountReadsOnlyItsStatus(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for action, expectedStatus := range map[string]string{"suspend": "suspended", "withdraw": "withdrawn", "complete": "completed"} {
		patient := server.CreatePatient()

		changeStatus(server.Coordinator, patient, action).RequireSuccess()

		assert.EqualValues(t, expectedStatus, getOwnParticipant(patient).Status)
		patient.Get("/entries").RequireProblem(403, "account_"+expectedStatus)
	}
}

func TestSuspensionNotifiesAndThenClosesSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()
	socket := patient.OpenSocket()

	changeStatus(server.Coordinator, patient, "suspend").RequireSuccess()

	socket.WaitForEvent("account:changed")
	socket.WaitForEvent("disconnect")
}

func TestStatusChangeIsAudited(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	changeStatus(server.Coordinator, server.CreatePatient(), "suspend").RequireSuccess()

	assert.Equal(t, 1, server.CountRows(`audit_event WHERE action = 'participant.suspend' AND actor_id = $1
		AND before->>'status' = 'active' AND after->>'status' = 'suspended' AND reason = 'Discussed by phone'`, server.Coordinator.AccountID))
}

func TestStatusChangeNeedsReason(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	response := server.Coordinator.Post(buildPath(server.CreatePatient(), "status-changes"), map[string]string{"action": "suspend", "reason": " "})

	assert.Equal(t, "reason", response.RequireProblem(422, "required_field"))
}

func TestStatusChangeRefusesInapplicableAction(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	changeStatus(server.Coordinator, server.CreatePatient(), "reject").RequireProblem(409, "status_conflict")
}

func TestReinstatementRestoresAccess(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()
	changeStatus(server.Coordinator, patient, "suspend").RequireSuccess()

	changeStatus(server.Coordinator, patient, "reinstate").RequireSuccess()

	patient.Get("/entries").RequireSuccess()
}

func TestReinstatementDoesNotBypassApproval(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant := createApplicant(server)
	changeStatus(server.Coordinator, applicant, "suspend").RequireSuccess()

	changeStatus(server.Coordinator, applicant, "reinstate").RequireSuccess()

	assert.Equal(t, api.ParticipantStatusPending, getOwnParticipant(applicant).Status)
}

func TestReinstatementNeedsCareTeam(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, Status: api.ParticipantStatusSuspended})

	changeStatus(server.Coordinator, patient, "reinstate").RequireProblem(409, "care_team_empty")
}

func TestClinicianMayOnlyComplete(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()

	changeStatus(server.Clinician, patient, "suspend").RequireProblem(403, "forbidden")
	changeStatus(server.Clinician, patient, "complete").RequireSuccess()
}

func TestOtherSiteCannotChangeStatus(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	otherCoordinator := server.CreateStaff(server.CreateSite(), api.RoleCoordinator)

	changeStatus(otherCoordinator, server.CreatePatient(), "suspend").RequireProblem(404, "not_found")
}
