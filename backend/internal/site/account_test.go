package site_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func buildParticipantPath(patient *servertest.Client, resource string) string {
	return "/participants/" + patient.ParticipantID.String() + "/" + resource
}

func changeEmail(server *servertest.Server, patient *servertest.Client, email string) servertest.Response {
	return server.Coordinator.Put(buildParticipantPath(patient, "email"), api.ParticipantEmailWrite{Email: email, Reason: "Lost phone"})
}

func buildAbsence(startDate, endDate string) map[string]string {
	return map[string]string{"startDate": startDate, "endDate": endDate, "reason": "Hospital stay"}
}

func createAbsence(server *servertest.Server, patient *servertest.Client) (absenceID string) {
	response := server.Clinician.Post(buildParticipantPath(patient, "absences"), buildAbsence("2027-01-12", "2027-01-15"))
	return servertest.Decode[api.SiteCreatedResource](response).ID.String()
}

func listOwnAbsences(patient *servertest.Client) []api.DateRange {
	return servertest.Decode[api.Account](patient.Get("/me")).Participant.Absences
}

func TestClinicianCorrectsPhoneNumber(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()

	server.Clinician.Put(buildParticipantPath(patient, "contact"), api.ParticipantContactWrite{Name: "Ann Lee", Phone: " (020)  7946-0001 "}).RequireSuccess()

	assert.Equal(t, "(020) 7946-0001", servertest.Decode[api.Enrolment](server.Clinician.Get(buildParticipantPath(patient, "enrolment"))).Phone)
}

func TestEmailChangeKeepsAccountAndEndsSessions(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()

	changeEmail(server, patient, "New@Example.org").RequireSuccess()

	assert.Equal(t, 1, server.CountRows("account WHERE id = $1 AND email = 'new@example.org'", patient.AccountID))
	patient.Get("/me").RequireProblem(401, "unauthenticated")
}

func TestEmailChangeTakesAddressOfUnenrolledAccount(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.Exec("INSERT INTO account (email, role) VALUES ('new@example.org', 'patient')")

	changeEmail(server, server.CreatePatient(), "new@example.org").RequireSuccess()
}

func TestEmailChangeRefusesAddressOfOtherParticipant(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	changeEmail(server, server.CreatePatient(), server.CreatePatient().Email).RequireProblem(422, "email_taken")
}

func TestEndingSessionsClosesSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()
	socket := patient.OpenSocket()

	server.Coordinator.Post(buildParticipantPath(patient, "sign-out"), reasonBody).RequireSuccess()

	socket.WaitForEvent("disconnect")
	patient.Get("/me").RequireProblem(401, "unauthenticated")
}

func TestEndingSessionsRemovesPasskeys(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()
	server.Exec("INSERT INTO passkey (account_id, credential_id, credential, name, created_at) VALUES ($1, 'id', '{}', 'Phone', $2)",
		patient.AccountID, server.Now())

	server.Coordinator.Post(buildParticipantPath(patient, "sign-out"), reasonBody).RequireSuccess()

	assert.Zero(t, server.CountRows("passkey"))
}

func TestAbsenceReachesConnectedPatient(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()
	socket := patient.OpenSocket()

	createAbsence(server, patient)

	socket.WaitForEvent("account:changed")
	assert.Len(t, listOwnAbsences(patient), 1)
}

func TestAbsenceRefusesImplausibleEnd(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	path := buildParticipantPath(server.CreatePatient(), "absences")

	for endDate, code := range map[string]string{"2027-01-11": "end_before_start", "2028-01-15": "absence_too_long"} {
		assert.Equal(t, "endDate", server.Clinician.Post(path, buildAbsence("2027-01-12", endDate)).RequireProblem(422, code))
	}
}

func TestAbsenceCanBeShortened(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()
	path := buildParticipantPath(patient, "absences/"+createAbsence(server, patient))

	server.Clinician.Put(path, buildAbsence("2027-01-12", "2027-01-13")).RequireSuccess()

	absences := listOwnAbsences(patient)
	require.Len(t, absences, 1)
	assert.Equal(t, "2027-01-13", absences[0].EndDate.String())
}

func TestAbsenceCanBeRemoved(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := server.CreatePatient()

	server.Clinician.Delete(buildParticipantPath(patient, "absences/"+createAbsence(server, patient))).RequireSuccess()

	assert.Empty(t, listOwnAbsences(patient))
}

func TestAbsenceIsNotFoundUnderOtherParticipant(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	absenceID := createAbsence(server, server.CreatePatient())

	server.Clinician.Delete(buildParticipantPath(server.CreatePatient(), "absences/"+absenceID)).RequireProblem(404, "not_found")
}
