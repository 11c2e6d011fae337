package alert_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/service"
)

// saveItems replaces the patient's symptoms on the server's current date.
func saveItems(s *servertest.Server, patient *servertest.Client, items ...api.SymptomItem) {
	write := fixture.BuildEntry(s.Now(), items...)
	if entries := servertest.Decode[[]api.Entry](patient.Get("/entries")); len(entries) > 0 && entries[0].Date.Equal(write.Date.Time) {
		write.BaseRevisionID = &entries[0].RevisionID
	}
	patient.Post("/entries", write).RequireSuccess()
}

// startWithAlert runs a server on which one patient has recorded nausea at grade 3.
func startWithAlert(t *testing.T) (*servertest.Server, *servertest.Client) {
	t.Helper()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveItems(s, patient, fixture.BuildItem("nausea", 3))
	return s, patient
}

func listOpenAlerts(staff *servertest.Client) []api.Alert {
	return servertest.Decode[api.AlertPage](staff.Get("/alerts")).Items
}

func getOnlyOpenAlert(t *testing.T, s *servertest.Server) api.Alert {
	t.Helper()
	alerts := listOpenAlerts(s.Coordinator)
	require.Len(t, alerts, 1)
	return alerts[0]
}

func acknowledgeAlert(staff *servertest.Client, open api.Alert) servertest.Response {
	return staff.Post("/alerts/"+open.ID.String()+"/acknowledgement", api.AcknowledgeAlertJSONRequestBody{
		AlertVersion: open.Version, Outcome: api.AlertOutcomeAdvisedByPhone, Note: "Take the second anti-sickness tablet",
	})
}

func listSummaries(open api.Alert) []string {
	var summaries []string
	for _, cause := range open.Causes {
		summaries = append(summaries, cause.Summary)
	}
	return summaries
}

func countEmailJobs(s *servertest.Server, recipient string) int {
	return s.CountRows("river_job WHERE kind = 'alert_email' AND args->>'recipient' = $1", recipient)
}

func TestRaiseOpensNoAlertWithoutCause(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveItems(s, s.CreatePatient(), fixture.BuildItem("nausea", 2))

	assert.Empty(t, listOpenAlerts(s.Clinician))
}

func TestRaiseIgnoresUnchangedCause(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)

	saveItems(s, patient, fixture.BuildItem("nausea", 3), fixture.BuildItem("fatigue", 1))

	assert.Equal(t, 1, getOnlyOpenAlert(t, s).Version)
	assert.Equal(t, 1, countEmailJobs(s, s.Clinician.Email))
}

func TestRaiseKeepsAlertOpenAfterGradeIsLowered(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)

	saveItems(s, patient, fixture.BuildItem("nausea", 1))

	assert.Equal(t, []string{"Nausea grade 3"}, listSummaries(getOnlyOpenAlert(t, s)))
}

func TestRaiseUpgradesAndNotifiesForWorseCause(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)

	saveItems(s, patient, fixture.BuildItem("nausea", 4))

	open := getOnlyOpenAlert(t, s)
	assert.Equal(t, 2, open.Version)
	assert.Equal(t, []string{"Nausea grade 4"}, listSummaries(open))
	assert.Equal(t, 2, countEmailJobs(s, s.Clinician.Email))
}

func TestRaiseUpgradesAndNotifiesForNewCause(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)

	saveItems(s, patient, fixture.BuildItem("fever", 4))

	open := getOnlyOpenAlert(t, s)
	assert.Equal(t, api.UrgencyEmergency, open.Urgency)
	assert.Equal(t, []string{"Fever or chills grade 4", "Nausea grade 3"}, listSummaries(open))
	assert.Equal(t, 2, countEmailJobs(s, s.Clinician.Email))
}

func TestRaiseIgnoresAcknowledgedCause(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)
	acknowledgeAlert(s.Clinician, getOnlyOpenAlert(t, s)).RequireSuccess()

	saveItems(s, patient, fixture.BuildItem("nausea", 3))

	assert.Empty(t, listOpenAlerts(s.Clinician))
}

func TestRaiseOpensAnotherAlertForWorseCauseAfterAcknowledgement(t *testing.T) {
	t.Parallel()
	s, patient := startWithAlert(t)
	first := getOnlyOpenAlert(t, s)
	acknowledgeAlert(s.Clinician, first).RequireSuccess()

	saveItems(s, patient, fixture.BuildItem("nausea", 4))

	assert.NotEqual(t, first.ID, getOnlyOpenAlert(t, s).ID)
}

func TestRaiseOpensAnotherAlertForFeverThatReturnsAfterCorrection(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveItems(s, patient, fixture.BuildItem("fever", 1, fixture.BuildTemperature(38.6)))
	acknowledgeAlert(s.Clinician, getOnlyOpenAlert(t, s)).RequireSuccess()
	saveItems(s, patient)

	saveItems(s, patient, fixture.BuildItem("fever", 1, fixture.BuildTemperature(38.3)))

	assert.Contains(t, listSummaries(getOnlyOpenAlert(t, s)), "Temperature 38.3 °C")
}

func TestRaiseOpensAlertForReading(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	source := alert.Source{ParticipantID: s.CreatePatient().ParticipantID, ReadingID: new(uuid.New())}
	causes := []api.AlertCause{{Key: "high_systolic", Urgency: api.UrgencyUrgent, Severity: 190, Summary: "Blood pressure 190/100"}}

	require.NoError(t, s.Deps.RunTx(t.Context(), func(tx service.Tx) error { return alert.Raise(t.Context(), tx, source, causes) }))

	open := getOnlyOpenAlert(t, s)
	assert.Equal(t, source.ReadingID, open.ReadingID)
	assert.Equal(t, []string{"Blood pressure 190/100"}, listSummaries(open))
}
