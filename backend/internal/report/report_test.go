package report_test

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

// scenario is a patient whose first cycle ran from 1 to 21 December 2026. Today is 12 January 2027.
type scenario struct {
	*servertest.Server
	t       *testing.T
	patient *servertest.Client
	cycleID uuid.UUID
}

// getDate returns the date of a day counted from the start of the first cycle.
func getDate(day int) time.Time { return time.Date(2026, time.December, day, 0, 0, 0, 0, time.UTC) }

func startScenario(t *testing.T) *scenario {
	t.Parallel()
	server := servertest.Start(t)
	s := &scenario{Server: server, t: t, patient: server.CreatePatient()}
	s.cycleID = s.createCycle(1, 1)
	return s
}

func (s *scenario) createCycle(number, firstDay int) uuid.UUID {
	cycleID, err := fixture.CreateCycle(s.t.Context(), s.Deps, s.patient.ParticipantID, number, getDate(firstDay), 21, "AC")
	require.NoError(s.t, err)
	return cycleID
}

func (s *scenario) saveEntry(day, emotionTemp int, items ...api.SymptomItem) {
	write := fixture.BuildEntry(getDate(day).Add(9*time.Hour), items...)
	write.EmotionTemp = &emotionTemp
	s.patient.Post("/entries", write).RequireSuccess()
}

func (s *scenario) saveReading(day, systolic, diastolic int, pulse *int) {
	s.Exec(`INSERT INTO reading (id, participant_id, date, measured_at, time_quality, systolic, diastolic, pulse, source,
			is_urgent, recorded_at, utc_offset_minutes, time_zone, received_at, clock_skew_seconds)
		VALUES (gen_random_uuid(), $1, $2, $3, 'exact', $4, $5, $6, 'manual', false, $3, 0, 'Europe/London', $3, 0)`,
		s.patient.ParticipantID, getDate(day), getDate(day), systolic, diastolic, pulse)
}

func (s *scenario) getReport(cycleID uuid.UUID) api.CycleReport {
	return servertest.Decode[api.CycleReport](s.patient.Get("/reports/" + cycleID.String()))
}

func TestReportCountsRecordedDaysAndAveragesEmotionTemp(t *testing.T) {
	s := startScenario(t)
	s.saveEntry(1, 40)
	s.saveEntry(5, 60)
	s.saveEntry(21, 80)

	assert.Equal(t, api.ReportFigures{RecordedDayCount: 3, MeanEmotionTemp: new(60.0)}, s.getReport(s.cycleID).Figures)
}

func TestMeanGradeCountsUnlistedSymptomAsZeroAndSkipsMissedDays(t *testing.T) {
	s := startScenario(t)
	s.saveEntry(1, 60, fixture.BuildItem("nausea", 2))
	s.saveEntry(2, 60, fixture.BuildItem("nausea", 1))
	s.saveEntry(9, 60)

	expected := []api.ReportSymptom{{SymptomID: "nausea", Name: "Nausea", MaxGrade: 2, MeanGrade: 1, PresentDayCount: 2}}
	assert.Equal(t, expected, s.getReport(s.cycleID).Symptoms)
}

func TestPartialEntryIsRecordedButHasNoEmotionTemp(t *testing.T) {
	s := startScenario(t)
	write := fixture.BuildEntry(getDate(2), fixture.BuildItem("nausea", 3))
	write.IsPartial, write.EmotionTemp = true, nil

	s.patient.Post("/entries", write).RequireSuccess()

	assert.Equal(t, api.ReportFigures{RecordedDayCount: 1}, s.getReport(s.cycleID).Figures)
}

func TestCycleWithNoEntriesHasNullMeans(t *testing.T) {
	s := startScenario(t)

	body := servertest.Decode[map[string]any](s.patient.Get("/reports/" + s.cycleID.String()))

	assert.Equal(t, map[string]any{
		"recordedDayCount": 0.0, "gapEntryCount": 0.0,
		"meanEmotionTemp": nil, "meanSteps": nil, "meanSystolic": nil, "meanDiastolic": nil, "meanPulse": nil,
	}, body["figures"])
	assert.Equal(t, []any{}, body["symptoms"])
}

func TestEntryInGapCountsInEarlierCyclesMeansButNotItsRecordedDays(t *testing.T) {
	s := startScenario(t)
	postponedID := s.createCycle(2, 29)
	s.saveEntry(21, 40, fixture.BuildItem("nausea", 1))
	s.saveEntry(28, 80, fixture.BuildItem("nausea", 3))
	s.saveEntry(29, 10)

	report := s.getReport(s.cycleID)

	assert.Equal(t, api.ReportFigures{RecordedDayCount: 1, GapEntryCount: 1, MeanEmotionTemp: new(60.0)}, report.Figures)
	assert.Equal(t, 3, report.Symptoms[0].MaxGrade)
	assert.Equal(t, new(10.0), s.getReport(postponedID).Figures.MeanEmotionTemp)
}

func TestEntryDatedByWrongClockDoesNotLengthenReport(t *testing.T) {
	s := startScenario(t)

	s.saveEntry(3000, 60)

	assert.Len(t, s.getReport(s.cycleID).Days, 21)
}

func TestPressureMeansAreOverReadingsAndSkipMissingPulses(t *testing.T) {
	s := startScenario(t)
	s.saveReading(1, 110, 70, new(60))
	s.saveReading(1, 120, 80, nil)
	s.saveReading(2, 160, 90, new(80))

	report := s.getReport(s.cycleID)

	assert.Equal(t, api.ReportFigures{MeanSystolic: new(130.0), MeanDiastolic: new(80.0), MeanPulse: new(70.0)}, report.Figures)
	assert.Equal(t, new(115.0), report.Days[0].Systolic)
}

func TestMeanStepsSkipsDaysWithNoTotal(t *testing.T) {
	s := startScenario(t)
	s.Exec(`INSERT INTO step_total (participant_id, date, steps, recorded_at, received_at)
		VALUES ($1, '2026-12-01', 0, $2, $2), ($1, '2026-12-05', 5000, $2, $2)`, s.patient.ParticipantID, s.Now())

	assert.Equal(t, new(2500.0), s.getReport(s.cycleID).Figures.MeanSteps)
}

func TestReportIsIssuedWhenItsLastDayEnds(t *testing.T) {
	s := startScenario(t)
	cycleID := s.createCycle(2, 23)

	s.SetTime(time.Date(2027, time.January, 12, 23, 59, 59, 0, time.UTC))
	assert.Equal(t, api.ReportStatusInProgress, s.getReport(cycleID).Status)
	s.SetTime(time.Date(2027, time.January, 13, 0, 0, 0, 0, time.UTC))
	assert.Equal(t, api.ReportStatusIssued, s.getReport(cycleID).Status)
}

func TestLateUploadUpdatesIssuedReport(t *testing.T) {
	s := startScenario(t)
	require.Equal(t, 0, s.getReport(s.cycleID).Figures.RecordedDayCount)

	s.saveEntry(21, 60)

	assert.Equal(t, 1, s.getReport(s.cycleID).Figures.RecordedDayCount)
}

func TestComparisonListsNewAndResolvedSymptoms(t *testing.T) {
	s := startScenario(t)
	secondID := s.createCycle(2, 22)
	s.saveEntry(1, 40, fixture.BuildItem("nausea", 2))
	s.saveEntry(22, 80, fixture.BuildItem("fatigue", 1))

	report := s.getReport(secondID)

	assert.Equal(t, new(40.0), report.Previous.Figures.MeanEmotionTemp)
	assert.Equal(t, []api.ReportSymptom{
		{SymptomID: "fatigue", Name: "Tiredness", MaxGrade: 1, MeanGrade: 1, PresentDayCount: 1, Previous: &api.ReportGrades{}},
		{SymptomID: "nausea", Name: "Nausea", Previous: &api.ReportGrades{MaxGrade: 2, MeanGrade: 2}},
	}, report.Symptoms)
}

func TestGradesAreNotComparedWithCycleThatHasNoEntries(t *testing.T) {
	s := startScenario(t)
	secondID := s.createCycle(2, 22)
	s.saveEntry(22, 80, fixture.BuildItem("fatigue", 1))

	assert.Nil(t, s.getReport(secondID).Symptoms[0].Previous)
}

func TestListHasBegunCyclesNewestFirst(t *testing.T) {
	s := startScenario(t)
	secondID := s.createCycle(2, 23)
	s.createCycle(3, 44)

	reports := servertest.Decode[[]api.CycleReport](s.patient.Get("/reports"))

	assert.Equal(t, []api.CycleReport{s.getReport(secondID), s.getReport(s.cycleID)}, reports)
}

func TestListIsEmptyBeforeFirstCycle(t *testing.T) {
	s := startScenario(t)

	assert.JSONEq(t, "[]", string(s.CreatePatient().Get("/reports").Body))
}

func TestFutureCycleHasNoReport(t *testing.T) {
	s := startScenario(t)

	s.patient.Get("/reports/"+s.createCycle(2, 44).String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestReportIsHiddenFromOtherPatientsAndCareTeams(t *testing.T) {
	s := startScenario(t)
	outsiders := []*servertest.Client{s.CreatePatient(), s.CreateStaff(s.SiteID, api.RoleClinician), s.CreateStaff(s.CreateSite(), api.RoleCoordinator)}

	for _, outsider := range outsiders {
		outsider.Get("/reports/"+s.cycleID.String()).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestStaffReadOfReportIsAudited(t *testing.T) {
	s := startScenario(t)

	s.Clinician.Get("/reports/" + s.cycleID.String()).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'participant.view' AND resource_id = 'getReport'"))
}
