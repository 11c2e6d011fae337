package enrolment_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

var twoCycles = map[string]any{"regimen": "AC", "startDate": "2027-01-12", "lengthDays": 21, "cycleCount": 2}

// planSchedule plans two cycles, with a visit in each.
func planSchedule(server *servertest.Server, participant *servertest.Client) {
	server.Coordinator.Post(buildPath(participant, "cycles"), twoCycles).RequireSuccess()
	server.Coordinator.Post("/schedule", map[string]any{
		"participantIds": []any{participant.ParticipantID}, "cycleDays": []int{8},
		"details": map[string]string{"type": "visit", "title": "Blood test", "note": "", "startTime": "09:00", "endTime": "09:30"},
	}).RequireSuccess()
}

func TestRejectionDeletesOnlyApplicantsSchedule(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant, other := createApplicant(server), server.CreatePatient()
	planSchedule(server, applicant)
	planSchedule(server, other)

	changeStatus(server.Coordinator, applicant, "reject").RequireSuccess()

	for _, table := range []string{"cycle", "scheduled_event", "event_series", "survey"} {
		assert.Zero(t, server.CountRows(table+" WHERE participant_id = $1", applicant.ParticipantID), table)
		assert.NotZero(t, server.CountRows(table+" WHERE participant_id = $1", other.ParticipantID), table)
	}
}

func TestRejectionAuditsDeletedSchedule(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	applicant := createApplicant(server)
	planSchedule(server, applicant)

	changeStatus(server.Coordinator, applicant, "reject").RequireSuccess()

	assert.Equal(t, 1, server.CountRows(`audit_event WHERE action = 'schedule.delete' AND before = '{"cycleCount": 2, "eventCount": 2}'`))
}

func TestCyclesCannotBePlannedForRejectedApplicant(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	rejected := server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, Status: api.ParticipantStatusRejected})

	server.Coordinator.Post(buildPath(rejected, "cycles"), twoCycles).RequireProblem(409, "not_approved")
}

func TestNewApplicationInheritsNoCycles(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	rejected := server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, Status: api.ParticipantStatusRejected})
	_, err := fixture.CreateCycle(t.Context(), server.Deps, rejected.ParticipantID, 1, server.Now(), 21, "AC")
	require.NoError(t, err)

	rejected.Post("/enrol", map[string]any{
		"participantCode": rejected.Code, "birthDate": fixture.BirthDate, "privacyNoticeVersion": 1, "timeZone": "Europe/London",
	}).RequireSuccess()

	assert.Zero(t, server.CountRows("cycle"))
}
