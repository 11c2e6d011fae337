package alert_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/alert"
	"calendula/internal/mail"
)

const onCallEmail = "on-call@example.org"

func waitForMessage(s *servertest.Server, recipient string) mail.Message {
	s.WaitUntil(func() bool { return len(s.StandIns.Mailbox.ListMessages(recipient)) > 0 })
	return s.StandIns.Mailbox.ListMessages(recipient)[0]
}

// escalateAtMinute runs the escalation check that many minutes after the server's start time.
func escalateAtMinute(t *testing.T, s *servertest.Server, minute int) {
	t.Helper()
	s.SetTime(servertest.StartTime.Add(time.Duration(minute) * time.Minute))
	require.NoError(t, alert.EscalateOverdue(t.Context(), s.Deps))
}

func TestAlertEmailHoldsOnlyALink(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)

	message := waitForMessage(s, s.Clinician.Email)

	assert.Equal(t, "Calendula: a participant needs attention", message.Subject)
	assert.Equal(t, "An alert is open. Sign in to see it:\r\n\r\nhttp://localhost/portal/patients/"+patient.ParticipantID.String()+"\r\n", message.Body)
}

func TestAlertEmailIsDeliveredAfterMailOutage(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.StandIns.Mailbox.IsDown.Store(true)
	saveItems(s, s.CreatePatient(), fixture.BuildItem("nausea", 3))
	s.WaitUntil(func() bool { return s.CountRows("river_job WHERE kind = 'alert_email' AND metadata ? 'snoozes'") == 1 })

	s.StandIns.Mailbox.IsDown.Store(false)

	assert.Contains(t, waitForMessage(s, s.Clinician.Email).Body, "An alert is open")
}

func TestAlertEmailIsDroppedIfAcknowledgedDuringMailOutage(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.StandIns.Mailbox.IsDown.Store(true)
	saveItems(s, s.CreatePatient(), fixture.BuildItem("nausea", 3))

	acknowledgeAlert(s.Clinician, getOnlyOpenAlert(t, s)).RequireSuccess()

	s.WaitUntil(func() bool { return s.CountRows("river_job WHERE kind = 'alert_email' AND state = 'completed'") == 1 })
	assert.Empty(t, s.StandIns.Mailbox.ListMessages(s.Clinician.Email))
}

func TestAlertWithoutCareTeamGoesToCoordinatorAtOnce(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveItems(s, s.CreateParticipant(fixture.Participant{SiteID: s.SiteID}), fixture.BuildItem("nausea", 3))

	assert.Equal(t, 1, countEmailJobs(s, s.Coordinator.Email))
}

func TestUrgentAlertDoesNotEscalateBefore30Minutes(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)

	escalateAtMinute(t, s, 29)

	assert.Equal(t, 0, countEmailJobs(s, s.Coordinator.Email))
	assert.Equal(t, "10:30", getOnlyOpenAlert(t, s).EscalatesAt.UTC().Format("15:04"))
}

func TestUrgentAlertEscalatesToCoordinatorsAndOnCallAfter30Minutes(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)

	escalateAtMinute(t, s, 30)

	assert.Equal(t, "Calendula: an alert has not been acknowledged", waitForMessage(s, onCallEmail).Subject)
	assert.Equal(t, 1, countEmailJobs(s, s.Coordinator.Email))
	assert.Equal(t, 2, countEmailJobs(s, s.Clinician.Email))
}

func TestEmergencyEscalatesAfter10Minutes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveItems(s, s.CreatePatient(), fixture.BuildItem("fever", 4))

	escalateAtMinute(t, s, 10)

	assert.Equal(t, 1, countEmailJobs(s, onCallEmail))
}

func TestEscalationFollowsSiteSetting(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)
	s.Exec("UPDATE site SET urgent_escalation_minutes = 15")

	escalateAtMinute(t, s, 15)

	assert.Equal(t, 1, countEmailJobs(s, onCallEmail))
}

func TestEscalationRepeatsOncePerInterval(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)

	for _, minute := range []int{30, 31, 59, 60, 61} {
		escalateAtMinute(t, s, minute)
	}

	assert.Equal(t, 2, countEmailJobs(s, onCallEmail))
}

func TestAcknowledgedAlertDoesNotEscalate(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)
	acknowledgeAlert(s.Clinician, getOnlyOpenAlert(t, s)).RequireSuccess()

	escalateAtMinute(t, s, 30)

	assert.Equal(t, 0, countEmailJobs(s, onCallEmail))
}

func TestPeriodicJobEscalatesOverdueAlert(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)

	s.SetTime(s.Now().Add(30 * time.Minute))

	require.Eventually(t, func() bool { return countEmailJobs(s, onCallEmail) == 1 }, 2*time.Minute, 100*time.Millisecond)
}

func TestAlertEmailHasItsOwnQueue(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)

	waitForMessage(s, s.Clinician.Email)

	assert.Equal(t, 1, s.CountRows("river_job WHERE kind = 'alert_email' AND queue = 'email'"))
}

func TestAlertEmailOfCrashedInstanceIsRescuedAfterThreeMinutes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	s.Exec(`INSERT INTO river_job (kind, queue, args, state, attempt, max_attempts, attempted_at)
		VALUES ('alert_email', 'email', '{}', 'running', 1, 25, now() - interval '3 minutes')`)

	require.Eventually(t, func() bool {
		return s.CountRows("river_job WHERE kind = 'alert_email' AND errors IS NOT NULL") == 1
	}, 2*time.Minute, 100*time.Millisecond)
}
