package enrolment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/db"
)

// signUp returns a patient account that has not enrolled.
func signUp(t *testing.T, server *servertest.Server) *servertest.Client {
	t.Helper()
	account, err := server.Deps.Queries.CreateAccount(t.Context(), db.CreateAccountParams{Email: fixture.GenerateEmail("new"), Role: "patient"})
	require.NoError(t, err)
	client := server.Anonymous()
	client.Person = fixture.Person{AccountID: account.ID, Role: api.RolePatient, Email: account.Email}
	client.RenewSession()
	return client
}

func startWithRosterRow(t *testing.T) *servertest.Server {
	t.Helper()
	server := servertest.Start(t)
	require.NoError(t, fixture.CreateRosterRow(t.Context(), server.Deps, server.SiteID, "LDN-0201"))
	return server
}

func enrol(client *servertest.Client, code, birthDate string) servertest.Response {
	return client.Post("/enrol", map[string]any{
		"participantCode": code, "birthDate": birthDate, "privacyNoticeVersion": 3, "timeZone": "Europe/Paris",
	})
}

func TestEnrolMakesMatchingApplicantPending(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)

	account := servertest.Decode[api.Account](enrol(signUp(t, server), " ldn-0201 ", "1961-03-14"))

	assert.Equal(t, api.ParticipantStatusPending, account.Participant.Status)
	assert.Equal(t, "LDN-0201", account.Participant.ParticipantCode)
}

func TestEnrolRecordsAcceptedPrivacyNotice(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)

	enrol(signUp(t, server), "LDN-0201", "1961-03-14").RequireSuccess()

	assert.Equal(t, 1, server.CountRows("participant WHERE privacy_notice_version = 3 AND privacy_accepted_at = $1", servertest.StartTime))
}

func TestEnrolNotifiesCoordinators(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)
	socket := server.Coordinator.OpenSocket()

	account := servertest.Decode[api.Account](enrol(signUp(t, server), "LDN-0201", "1961-03-14"))

	assert.Equal(t, account.Participant.ID.String(), socket.WaitForEvent("participant:changed")["participantId"])
}

func TestEnrolGivesOneResponseForEveryMismatch(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)
	claimedCode := server.CreatePatient().Code
	applicant := signUp(t, server)

	unknownCode := enrol(applicant, "LDN-9999", "1961-03-14")
	wrongDate := enrol(applicant, "LDN-0201", "1961-03-15")
	claimedRow := enrol(applicant, claimedCode, "1961-03-14")

	unknownCode.RequireProblem(422, "roster_mismatch")
	assert.Equal(t, unknownCode.Body, wrongDate.Body)
	assert.Equal(t, unknownCode.Body, claimedRow.Body)
}

func TestEnrolIgnoresRepeatedApplication(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)
	applicant := signUp(t, server)
	enrol(applicant, "LDN-0201", "1961-03-14").RequireSuccess()

	enrol(applicant, "LDN-0201", "1961-03-14").RequireSuccess()

	assert.Equal(t, 1, server.CountRows("audit_event WHERE action = 'participant.enrol'"))
}

func TestEnrolLimitsAttemptsPerAccount(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)
	applicant := signUp(t, server)
	for range 5 {
		enrol(applicant, "LDN-0201", "1970-01-01").RequireProblem(422, "roster_mismatch")
	}

	enrol(applicant, "LDN-0201", "1961-03-14").RequireProblem(429, "rate_limited")
}

func TestEnrolLimitsAttemptsPerCodeAcrossAccounts(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)
	for range 10 {
		enrol(signUp(t, server), "LDN-0201", "1970-01-01").RequireProblem(422, "roster_mismatch")
	}

	enrol(signUp(t, server), "LDN-0201", "1961-03-14").RequireProblem(429, "rate_limited")
}

func TestEnrolHidesRosterNameUntilApproval(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)
	server.Exec("UPDATE roster_row SET name = 'Priya Nair'")

	account := servertest.Decode[api.Account](enrol(signUp(t, server), "LDN-0201", "1961-03-14"))

	assert.Nil(t, account.Name)
}

func TestPendingApplicantCannotSaveEntry(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	createApplicant(server).Post("/entries", fixture.BuildEntry(server.Now())).RequireProblem(403, "account_not_active")
}

func TestRejectionFreesRosterRow(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	rejected := createApplicant(server)
	changeStatus(server.Coordinator, rejected, "reject").RequireSuccess()

	enrol(signUp(t, server), rejected.Code, "1961-03-14").RequireSuccess()
}

func TestRejectedApplicantCanApplyAgain(t *testing.T) {
	t.Parallel()
	server := startWithRosterRow(t)
	rejected := createApplicant(server)
	changeStatus(server.Coordinator, rejected, "reject").RequireSuccess()

	account := servertest.Decode[api.Account](enrol(rejected, "LDN-0201", "1961-03-14"))

	assert.Equal(t, api.ParticipantStatusPending, account.Participant.Status)
}
