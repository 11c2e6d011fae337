package survey_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/internal/api"
)

const (
	postponeCycle = "UPDATE cycle SET start_date = start_date + 7 WHERE id = $1"
	deleteCycle   = "DELETE FROM cycle WHERE id = $1"
)

func TestSurveyOpensAndClosesAtLocalMidnight(t *testing.T) {
	t.Parallel()
	// Each case lists, in UTC, the last second before day 1, the first of day 1, the last of day 7 and the first of day 8.
	cases := map[string]struct {
		timeZone, startDate string
		instants            [4]string
	}{
		"clocks go forward": {"Europe/London", "2027-03-25", [4]string{"2027-03-24T23:59:59Z", "2027-03-25T00:00:00Z", "2027-03-31T22:59:59Z", "2027-03-31T23:00:00Z"}},
		"clocks go back":    {"Europe/London", "2027-10-28", [4]string{"2027-10-27T22:59:59Z", "2027-10-27T23:00:00Z", "2027-11-03T23:59:59Z", "2027-11-04T00:00:00Z"}},
		"Auckland":          {"Pacific/Auckland", "2027-02-01", [4]string{"2027-01-31T10:59:59Z", "2027-01-31T11:00:00Z", "2027-02-07T10:59:59Z", "2027-02-07T11:00:00Z"}},
		"Los Angeles":       {"America/Los_Angeles", "2027-02-01", [4]string{"2027-02-01T07:59:59Z", "2027-02-01T08:00:00Z", "2027-02-08T07:59:59Z", "2027-02-08T08:00:00Z"}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			s := startScenarioIn(t, testCase.timeZone, testCase.startDate)
			s.syncSurveys()

			for index, expected := range []api.SurveyStatus{"scheduled", "due", "due", "missed"} {
				s.moveClock(testCase.instants[index])
				assert.Equal(t, expected, s.getStatus(), "read at %s", testCase.instants[index])
				s.runJob()
				assert.Equal(t, 1, s.CountRows("survey WHERE status = $1", expected), "stored at %s", testCase.instants[index])
			}
		})
	}
}

func TestSurveyReopensAfterFlightFromAucklandToLosAngeles(t *testing.T) {
	s := startScenarioIn(t, "Pacific/Auckland", "2027-01-12")
	s.moveClock("2027-01-19T15:00:00+13:00")
	s.runJob()
	s.moveClock("2027-01-18T22:00:00-08:00")

	s.patient.Send("GET", "/me", map[string]string{"Time-Zone": "America/Los_Angeles"}, nil).RequireSuccess()

	assert.Equal(t, api.SurveyStatusDue, s.getStatus())
	s.patient.Post("/surveys", s.buildSubmission("2027-01-18T22:00:00-08:00")).RequireSuccess()
}

func TestJobCatchesUpAfterDowntime(t *testing.T) {
	s := startScenario(t)
	s.Exec("INSERT INTO cycle (participant_id, number, start_date, length_days, regimen) VALUES ($1, 2, '2027-02-02', 21, 'AC')", s.patient.ParticipantID)
	s.moveClock("2027-02-03T10:00:00Z")

	s.runJob()

	assert.Equal(t, 1, s.CountRows("survey WHERE cycle_number = 1 AND status = 'missed'"))
	assert.Equal(t, 1, s.CountRows("survey WHERE cycle_number = 2 AND status = 'due'"))
}

func TestJobRunsAtStartUp(t *testing.T) {
	s := startScenario(t)

	s.WaitUntil(func() bool { return s.CountRows("river_job WHERE kind = 'survey_advance' AND state = 'completed'") > 0 })
}

func TestRepeatedJobChangesNothing(t *testing.T) {
	s := startScenario(t)

	s.runJob()
	s.runJob()

	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'survey.schedule'"))
}

func TestUnansweredSurveyMovesWithItsCycle(t *testing.T) {
	s := startScenario(t)

	s.changeCycles(postponeCycle)

	assert.Equal(t, 1, s.CountRows("survey WHERE due_date = '2027-01-19' AND status = 'scheduled'"))
}

func TestSubmittedSurveyKeepsItsDueDateWhenItsCycleMoves(t *testing.T) {
	s := startScenario(t)
	s.patient.Post("/surveys", s.buildSubmission("2027-01-12T09:00:00Z")).RequireSuccess()

	s.changeCycles(postponeCycle)

	assert.Equal(t, "2027-01-12", s.listAsStaff().Surveys[0].DueDate.String())
}

func TestOfflineSubmissionIsAcceptedAfterItsCycleMoved(t *testing.T) {
	s := startScenario(t)
	s.changeCycles(postponeCycle)

	s.patient.Post("/surveys", s.buildSubmission("2027-01-12T09:00:00Z")).RequireSuccess()

	assert.Equal(t, api.SurveyStatusSubmitted, s.getStatus())
}

func TestUnansweredSurveyDisappearsWithItsCycle(t *testing.T) {
	s := startScenario(t)

	s.changeCycles(deleteCycle)

	assert.Empty(t, s.listAsPatient().Surveys)
}

func TestOfflineSubmissionIsAcceptedAfterItsCycleWasDeleted(t *testing.T) {
	s := startScenario(t)
	s.changeCycles(deleteCycle)

	s.patient.Post("/surveys", s.buildSubmission("2027-01-12T09:00:00Z")).RequireSuccess()

	assert.Equal(t, 100.0, s.listAsStaff().Surveys[0].Result.Score)
}

func TestSubmittedSurveyFollowsRenumberedCycle(t *testing.T) {
	s := startScenario(t)
	s.patient.Post("/surveys", s.buildSubmission("2027-01-12T09:00:00Z")).RequireSuccess()

	s.changeCycles("UPDATE cycle SET number = 2 WHERE id = $1")

	assert.Equal(t, 1, s.CountRows("survey WHERE cycle_number = 2 AND status = 'submitted'"))
}

func TestSurveyDueAfterWithdrawalIsNotMissed(t *testing.T) {
	s := startScenarioIn(t, "Europe/London", "2027-02-01")
	s.Exec("UPDATE participant SET status = 'withdrawn', status_changed_at = $1", s.Now())

	s.moveClock("2027-03-01T10:00:00Z")

	assert.Empty(t, s.listAsStaff().Surveys)
}
