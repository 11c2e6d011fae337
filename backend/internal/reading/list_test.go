package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func listSystolics(page api.ReadingPage) []int {
	var values []int
	for _, item := range page.Items {
		values = append(values, item.Systolic)
	}
	return values
}

func TestListReadingsPagesThroughEqualTimes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveReadings(patient, buildManual(s.Now(), 121, 80), buildManual(s.Now(), 122, 80), buildManual(s.Now(), 123, 80))

	first := servertest.Decode[api.ReadingPage](patient.Get("/readings?limit=2"))
	require.NotNil(t, first.NextCursor)
	second := servertest.Decode[api.ReadingPage](patient.Get("/readings?limit=2&before=" + first.NextCursor.String()))

	assert.Equal(t, []int{123, 122}, listSystolics(first))
	assert.Equal(t, []int{121}, listSystolics(second))
	assert.Nil(t, second.NextCursor)
}

func TestListReadingsOmitsOtherParticipants(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveReadings(s.CreatePatient(), buildManual(s.Now(), 120, 80))

	assert.Empty(t, listReadings(s.CreatePatient()))
}

func TestVitalsHoldDailyMeansAndGaps(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	withoutPulse := buildManual(s.Now().Add(-20*time.Hour), 110, 70)
	withoutPulse.Pulse = nil
	saveReadings(patient, withoutPulse, buildManual(s.Now(), 120, 80), buildManual(s.Now(), 130, 84))
	saveSteps(patient, buildSteps(s.Now(), map[int]int{9: 4000, 11: 2500}))

	response := s.Clinician.Get("/participants/" + patient.ParticipantID.String() + "/vitals?dayCount=3")

	assert.JSONEq(t, `{"timeZone": "Europe/London", "days": [
		{"date": "2027-01-10"},
		{"date": "2027-01-11", "systolic": 110, "diastolic": 70, "steps": 2500},
		{"date": "2027-01-12", "systolic": 125, "diastolic": 82, "pulse": 70}
	]}`, string(response.Body))
}

func TestClinicianOutsideCareTeamFindsNoReadings(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	path := "/participants/" + s.CreatePatient().ParticipantID.String()
	outsider := s.CreateStaff(s.SiteID, api.RoleClinician)

	outsider.Get(path+"/readings").RequireProblem(http.StatusNotFound, "not_found")
	outsider.Get(path+"/vitals?dayCount=7").RequireProblem(http.StatusNotFound, "not_found")
}
