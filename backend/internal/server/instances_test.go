package server_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/alert"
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

func TestAlertEscalatesOnceIfBothInstancesCheck(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	for range 10 {
		first.CreatePatient().Post("/entries", fixture.BuildEntry(first.Now(), fixture.BuildItem("nausea", 3))).RequireSuccess()
	}
	first.SetTime(first.Now().Add(30 * time.Minute))

	var checks sync.WaitGroup
	for _, instance := range []*servertest.Server{first, second} {
		checks.Go(func() { assert.NoError(t, alert.EscalateOverdue(t.Context(), instance.Deps)) })
	}
	checks.Wait()

	assert.Equal(t, 10, first.CountRows("alert WHERE escalation_count = 1"))
}

func TestSavesOfOneDayOnBothInstancesKeepEverySymptom(t *testing.T) {
	t.Parallel()
	first, second := startTwoInstances(t)
	patient := first.CreatePatient()
	for daysAgo := range 20 {
		recordedAt := first.Now().AddDate(0, 0, -daysAgo)
		var saves sync.WaitGroup
		for symptomID, phone := range map[string]*servertest.Client{"rash": patient, "fatigue": patient.On(second)} {
			saves.Go(func() {
				assert.Equal(t, 200, phone.Post("/entries", fixture.BuildEntry(recordedAt, fixture.BuildItem(symptomID, 1))).Status)
			})
		}
		saves.Wait()
	}

	assert.Equal(t, 20, first.CountRows(`entry WHERE items @> '[{"symptomId": "rash"}, {"symptomId": "fatigue"}]'`))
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
