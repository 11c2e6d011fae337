package server_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func startTwoInstances(t *testing.T, settings ...map[string]string) (first, second *servertest.Server) {
	first = servertest.Start(t, settings...)
	return first, first.StartInstance(first.Deps.Config)
}

func TestEntrySavedOnOneInstanceReachesSocketOnOther(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	patient := first.CreatePatient()
	socket := first.Clinician.On(second).OpenSocket()

	patient.Post("/entries", fixture.BuildEntry(first.Now())).RequireSuccess()

	assert.Equal(t, patient.ParticipantID.String(), socket.WaitForEvent("entry:saved")["participantId"])
}

func TestSuspensionClosesSocketsOnBothInstances(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	patient := first.CreatePatient()
	firstSocket, secondSocket := patient.OpenSocket(), patient.On(second).OpenSocket()

	first.Coordinator.Post("/participants/"+patient.ParticipantID.String()+"/status-changes",
		map[string]string{"action": "suspend", "reason": "Eligibility check"}).RequireSuccess()

	firstSocket.WaitForEvent("disconnect")
	secondSocket.WaitForEvent("disconnect")
}

func TestEachJobRunsOnOneInstance(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	for index := range 10 {
		instance := []*servertest.Server{first, second}[index%2]
		first.CreatePatient().On(instance).Post("/entries", fixture.BuildEntry(first.Now(), fixture.BuildItem("nausea", 3))).RequireSuccess()
	}

	first.WaitUntil(func() bool {
		return first.CountRows("river_job WHERE kind = 'alert_email' AND state = 'completed'") == 10
	})

	assert.Len(t, first.StandIns.Mailbox.ListMessages(first.Clinician.Email), 10)
}

func TestSignInLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	body := map[string]string{"email": "new@example.org"}
	for range 3 {
		first.Anonymous().Post("/auth/code", body).RequireSuccess()
		second.Anonymous().Post("/auth/code", body).RequireSuccess()
	}

	second.Anonymous().Post("/auth/code", body).RequireProblem(429, "rate_limited")
}

func TestEnrolmentLimitHoldsAcrossInstances(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	applicant := first.CreateParticipant(fixture.Participant{SiteID: first.SiteID, Status: api.ParticipantStatusRejected})
	body := map[string]any{"participantCode": "UNKNOWN", "birthDate": fixture.BirthDate, "privacyNoticeVersion": 1, "timeZone": "UTC"}
	for range 5 {
		applicant.Post("/enrol", body).RequireProblem(422, "roster_mismatch")
	}

	applicant.On(second).Post("/enrol", body).RequireProblem(429, "rate_limited")
}

func TestInstancesRecoverAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	direct := servertest.Start(t)
	proxy := servertest.StartDatabaseProxy(t, direct.Deps.Config.DatabaseURL)
	cfg := direct.Deps.Config
	cfg.DatabaseURL = proxy.URL
	first, second := direct.StartInstance(cfg), direct.StartInstance(cfg)
	patient, clinician := direct.CreatePatient().On(first), direct.Clinician.On(second)
	sockets := []*servertest.Socket{patient.OpenSocket(), clinician.OpenSocket()}
	write := fixture.BuildEntry(direct.Now(), fixture.BuildItem("fever", 1))

	proxy.SetCut(true)
	// A closed socket makes its client reconnect and refetch, which is how it catches up.
	for _, socket := range sockets {
		socket.WaitForEvent("disconnect")
	}
	assert.Equal(t, "unavailable", clinician.OpenSocket().Refusal)
	patient.Post("/entries", write).RequireProblem(500, "internal_error")

	proxy.SetCut(false)
	direct.WaitUntil(func() bool {
		return patient.Get("/readyz").Status == http.StatusOK && clinician.Get("/readyz").Status == http.StatusOK
	})
	socket := clinician.OpenSocket()
	patient.Post("/entries", write).RequireSuccess()
	assert.Equal(t, patient.ParticipantID.String(), socket.WaitForEvent("alert:open")["participantId"])
}
