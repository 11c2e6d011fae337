package survey_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/service"
	"calendula/internal/survey"
)

// scenario is a patient with one cycle of 21 days.
type scenario struct {
	*servertest.Server
	t       *testing.T
	patient *servertest.Client
	cycleID uuid.UUID
}

func parseInstant(text string) time.Time {
	instant, err := time.Parse(time.RFC3339, text)
	if err != nil {
		panic(err)
	}
	return instant
}

// startScenario begins on day 1 of a cycle that starts on 12 January 2027, in London.
func startScenario(t *testing.T) scenario { return startScenarioIn(t, "Europe/London", "2027-01-12") }

func startScenarioIn(t *testing.T, timeZone, startDate string) scenario {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, TimeZone: timeZone, CareTeamIDs: []uuid.UUID{s.Clinician.AccountID}})
	cycleID, err := fixture.CreateCycle(t.Context(), s.Deps, patient.ParticipantID, 1, parseInstant(startDate+"T00:00:00Z"), 21, "AC")
	require.NoError(t, err)
	return scenario{Server: s, t: t, patient: patient, cycleID: cycleID}
}

func (s scenario) moveClock(instant string) {
	s.SetTime(parseInstant(instant))
	s.patient.RenewSession()
	s.Clinician.RenewSession()
}

// buildSubmission answers the first built-in question with its best answer.
func (s scenario) buildSubmission(recordedAt string) api.SurveyWrite {
	return api.SurveyWrite{
		ID: uuid.New(), RecordedAt: parseInstant(recordedAt), SentAt: s.Now(), TimeZone: "Europe/London",
		CycleID: s.cycleID, QuestionSetVersion: 1, IsSubmitted: true, Answers: []api.SurveyAnswer{{QuestionID: "strength", Value: 4}},
	}
}

func (s scenario) buildDraft(recordedAt string) api.SurveyWrite {
	write := s.buildSubmission(recordedAt)
	write.IsSubmitted = false
	return write
}

func (s scenario) listAsPatient() api.SurveyList {
	return servertest.Decode[api.SurveyList](s.patient.Get("/surveys"))
}

func (s scenario) listAsStaff() api.SurveyList {
	return servertest.Decode[api.SurveyList](s.Clinician.Get("/participants/" + s.patient.ParticipantID.String() + "/surveys"))
}

func (s scenario) getStatus() api.SurveyStatus { return s.listAsPatient().Surveys[0].Status }

// changeCycles runs sql, whose $1 is the cycle's id, as the cycle editor does.
func (s scenario) changeCycles(sql string) {
	s.syncSurveys()
	s.Exec(sql, s.cycleID)
	s.syncSurveys()
}

func (s scenario) syncSurveys() {
	require.NoError(s.t, s.Deps.RunTx(s.t.Context(), func(tx service.Tx) error {
		return survey.SyncWithCycles(s.t.Context(), tx, s.patient.ParticipantID)
	}))
}

func (s scenario) runJob() { require.NoError(s.t, survey.AdvanceSurveys(s.t.Context(), s.Deps)) }
