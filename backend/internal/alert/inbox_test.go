package alert_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestInboxOrdersByUrgencyThenAge(t *testing.T) {
	t.Parallel()
	s, oldest := startWithAlert(t)
	newer, emergency := s.CreatePatient(), s.CreatePatient()
	s.SetTime(s.Now().Add(time.Minute))
	saveItems(s, newer, fixture.BuildItem("nausea", 3))
	s.SetTime(s.Now().Add(time.Minute))
	saveItems(s, emergency, fixture.BuildItem("fever", 4))

	var codes []string
	for _, open := range listOpenAlerts(s.Clinician) {
		codes = append(codes, open.Participant.ParticipantCode)
	}

	assert.Equal(t, []string{emergency.Code, oldest.Code, newer.Code}, codes)
}

func TestInboxKeepsAlertOfWithdrawnParticipant(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)

	s.Exec("UPDATE participant SET status = 'withdrawn'")

	assert.Len(t, listOpenAlerts(s.Clinician), 1)
}

func TestAcknowledgedAlertsArePagedNewestFirst(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	var alertIDs []uuid.UUID
	for range 4 {
		s.SetTime(s.Now().Add(time.Minute))
		saveItems(s, s.CreatePatient(), fixture.BuildItem("nausea", 3))
		open := getOnlyOpenAlert(t, s)
		acknowledgeAlert(s.Clinician, open).RequireSuccess()
		alertIDs = append(alertIDs, open.ID)
	}

	for _, staff := range []*servertest.Client{s.Clinician, s.Coordinator} {
		page := servertest.Decode[api.AlertPage](staff.Get("/alerts?status=acknowledged&offset=2&limit=1"))

		require.Len(t, page.Items, 1)
		assert.Equal(t, alertIDs[1], page.Items[0].ID)
		assert.True(t, page.HasMore)
	}
}

func TestOtherStaffGetNoAlert(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)
	acknowledgeAlert(s.Clinician, getOnlyOpenAlert(t, s)).RequireSuccess()
	saveItems(s, patient, fixture.BuildItem("nausea", 4))
	open := getOnlyOpenAlert(t, s)

	for _, outsider := range []*servertest.Client{s.CreateStaff(s.SiteID, api.RoleClinician), s.CreateStaff(s.CreateSite(), api.RoleCoordinator)} {
		assert.Empty(t, listOpenAlerts(outsider))
		assert.Empty(t, servertest.Decode[api.AlertPage](outsider.Get("/alerts?status=acknowledged")).Items)
		assert.JSONEq(t, `{"openCount": 0}`, string(outsider.Get("/alerts/count").Body))
		assert.Zero(t, servertest.Decode[api.Caseload](outsider.Get("/caseload")))
		outsider.Get("/alerts/"+open.ID.String()).RequireProblem(http.StatusNotFound, "not_found")
		acknowledgeAlert(outsider, open).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestAlertMarksPhotoAsPendingUntilUploaded(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, item := s.CreatePatient(), fixture.BuildItem("rash", 3)
	item.PhotoIds = []uuid.UUID{uuid.New(), uuid.New()}
	s.Exec("INSERT INTO photo VALUES ($1, $2, 'key', 1, 1, now())", item.PhotoIds[0], patient.ParticipantID)

	saveItems(s, patient, item)

	open := getOnlyOpenAlert(t, s)
	assert.Equal(t, item.PhotoIds, open.PhotoIds)
	assert.Equal(t, item.PhotoIds[1:], open.PendingPhotoIds)
}

func TestAcknowledgeRecordsWhoWhenAndOutcome(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)
	s.SetTime(s.Now().Add(5 * time.Minute))

	acknowledgeAlert(s.Clinician, getOnlyOpenAlert(t, s)).RequireSuccess()

	past := servertest.Decode[api.AlertPage](s.Clinician.Get("/participants/" + patient.ParticipantID.String() + "/alerts?status=acknowledged")).Items
	require.Len(t, past, 1)
	assert.Equal(t, "Test clinician", past[0].Acknowledgement.StaffName)
	assert.Equal(t, "10:05", past[0].Acknowledgement.AcknowledgedAt.UTC().Format("15:04"))
	assert.Equal(t, api.AlertOutcomeAdvisedByPhone, past[0].Acknowledgement.Outcome)
	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'alert.acknowledge'"))
}

func TestAcknowledgeRefusesStaleVersion(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)
	stale := getOnlyOpenAlert(t, s)
	saveItems(s, patient, fixture.BuildItem("nausea", 4))

	acknowledgeAlert(s.Clinician, stale).RequireProblem(http.StatusConflict, "alert_changed")

	assert.Len(t, listOpenAlerts(s.Clinician), 1)
}

func TestAcknowledgeRefusesSecondAcknowledgement(t *testing.T) {
	t.Parallel()
	s, _ := startWithAlert(t)
	open := getOnlyOpenAlert(t, s)
	acknowledgeAlert(s.Clinician, open).RequireSuccess()

	acknowledgeAlert(s.Coordinator, open).RequireProblem(http.StatusConflict, "alert_already_acknowledged")
}

func TestAcknowledgeNotifiesStaffAndPatient(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)
	open, patientSocket, staffSocket := getOnlyOpenAlert(t, s), patient.OpenSocket(), s.Coordinator.OpenSocket()

	acknowledgeAlert(s.Clinician, open).RequireSuccess()

	assert.Equal(t, open.ID.String(), patientSocket.WaitForEvent("alert:acknowledged")["alertId"])
	assert.Equal(t, open.ID.String(), staffSocket.WaitForEvent("alert:acknowledged")["alertId"])
}

// raiseLaterAlert acknowledges an alert for nausea, and returns the alert for symptomID dayCount days later.
func raiseLaterAlert(t *testing.T, dayCount int, symptomID string) api.Alert {
	t.Helper()
	s, patient := startWithAlert(t)
	acknowledgeAlert(s.Clinician, getOnlyOpenAlert(t, s)).RequireSuccess()
	s.SetTime(s.Now().AddDate(0, 0, dayCount))
	s.Coordinator.RenewSession()
	saveItems(s, patient, fixture.BuildItem(symptomID, 3))
	return getOnlyOpenAlert(t, s)
}

func TestRepeatedAlertShowsYesterdaysOutcome(t *testing.T) {
	t.Parallel()
	repeat := raiseLaterAlert(t, 1, "nausea").RepeatOf

	require.NotNil(t, repeat)
	assert.Equal(t, "2027-01-12", repeat.Date.String())
	assert.Equal(t, "Take the second anti-sickness tablet", repeat.Acknowledgement.Note)
}

func TestAlertWithAnotherCauseIsNoRepeat(t *testing.T) {
	t.Parallel()
	assert.Nil(t, raiseLaterAlert(t, 1, "fatigue").RepeatOf)
}

func TestAlertTwoDaysLaterIsNoRepeat(t *testing.T) {
	t.Parallel()
	assert.Nil(t, raiseLaterAlert(t, 2, "nausea").RepeatOf)
}

func TestAlertListsTemperatureBeforeOtherUrgentCauses(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveItems(s, s.CreatePatient(), fixture.BuildItem("fever", 1, fixture.BuildTemperature(38.2)))

	assert.Equal(t, []string{"Temperature 38.2 °C", "Fever or chills grade 1"}, listSummaries(getOnlyOpenAlert(t, s)))
}
