package survey_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/internal/api"
)

const dayOne = "2027-01-12T09:00:00Z"

func TestSurveySubmittedOnDaySevenIsAcceptedOnDayNine(t *testing.T) {
	s := startScenario(t)
	s.moveClock("2027-01-20T10:00:00Z")
	s.runJob()

	s.patient.Post("/surveys", s.buildSubmission("2027-01-18T23:50:00Z")).RequireSuccess()

	stored := s.listAsStaff().Surveys[0]
	assert.Equal(t, api.SurveyStatusSubmitted, stored.Status)
	assert.True(t, stored.Result.IsLate)
}

func TestSubmissionOutsideTheWindowIsRefused(t *testing.T) {
	s := startScenario(t)

	for _, recordedAt := range []string{"2027-01-11T23:59:59Z", "2027-01-19T00:00:00Z", "2027-01-19T00:30:00+13:00"} {
		s.patient.Post("/surveys", s.buildSubmission(recordedAt)).RequireProblem(http.StatusUnprocessableEntity, "survey_closed")
	}
}

func TestRepeatedSubmissionIsStoredOnce(t *testing.T) {
	s := startScenario(t)
	write := s.buildSubmission(dayOne)

	s.patient.Post("/surveys", write).RequireSuccess()
	s.patient.Post("/surveys", write).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'survey.submit'"))
}

func TestSubmittedSurveyRefusesAnotherSubmission(t *testing.T) {
	s := startScenario(t)
	s.patient.Post("/surveys", s.buildSubmission(dayOne)).RequireSuccess()

	s.patient.Post("/surveys", s.buildSubmission(dayOne)).RequireProblem(http.StatusConflict, "survey_already_submitted")
}

func TestDraftAfterSubmissionIsIgnored(t *testing.T) {
	s := startScenario(t)
	s.patient.Post("/surveys", s.buildSubmission(dayOne)).RequireSuccess()

	s.patient.Post("/surveys", s.buildDraft("2027-01-12T09:30:00Z")).RequireSuccess()

	assert.Equal(t, api.SurveyStatusSubmitted, s.getStatus())
}

func TestOlderDraftDoesNotReplaceNewerOne(t *testing.T) {
	s := startScenario(t)
	s.patient.Post("/surveys", s.buildDraft(dayOne)).RequireSuccess()
	older := s.buildDraft("2027-01-12T08:00:00Z")
	older.Answers[0].Value = 0

	s.patient.Post("/surveys", older).RequireSuccess()

	assert.Equal(t, []api.SurveyAnswer{{QuestionID: "strength", Value: 4}}, s.listAsPatient().Surveys[0].Answers)
}

func TestStaffSeeThatADraftExistsButNotItsAnswers(t *testing.T) {
	s := startScenario(t)

	s.patient.Post("/surveys", s.buildDraft(dayOne)).RequireSuccess()

	stored := s.listAsStaff().Surveys[0]
	assert.Equal(t, api.SurveyStatusDraft, stored.Status)
	assert.Empty(t, stored.Answers)
}

func TestDraftIsMissedOnDayEight(t *testing.T) {
	s := startScenario(t)
	s.patient.Post("/surveys", s.buildDraft(dayOne)).RequireSuccess()

	s.moveClock("2027-01-19T00:00:00Z")

	assert.Equal(t, api.SurveyStatusMissed, s.getStatus())
}

func TestInvalidAnswersAreRefused(t *testing.T) {
	s := startScenario(t)
	answersByCode := map[string][]api.SurveyAnswer{
		"no_answers":       {},
		"unknown_question": {{QuestionID: "absent", Value: 1}},
		"duplicate_answer": {{QuestionID: "calm", Value: 1}, {QuestionID: "calm", Value: 2}},
		"invalid_answer":   {{QuestionID: "calm", Value: 5}},
	}

	for code, answers := range answersByCode {
		write := s.buildSubmission(dayOne)
		write.Answers = answers
		s.patient.Post("/surveys", write).RequireProblem(http.StatusUnprocessableEntity, code)
	}
}

func TestPatientCannotAnswerAnotherPatientsSurvey(t *testing.T) {
	s := startScenario(t)

	s.CreatePatient().Post("/surveys", s.buildSubmission(dayOne)).RequireProblem(http.StatusNotFound, "not_found")
}

func TestBuiltInSetScoresAtBothEndsOfTheScale(t *testing.T) {
	t.Parallel()
	// The answers to the 12 questions in order. Questions 2, 5, 9 and 12 are reverse-scored.
	cases := map[string]struct {
		values        []int
		expectedScore float64
	}{
		"best":  {[]int{4, 0, 4, 4, 0, 4, 4, 4, 0, 4, 4, 0}, 100},
		"worst": {[]int{0, 4, 0, 0, 4, 0, 0, 0, 4, 0, 0, 4}, 0},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			s := startScenario(t)
			write := s.buildSubmission(dayOne)
			write.Answers = nil
			for index, question := range s.listAsPatient().QuestionSets[0].Questions {
				write.Answers = append(write.Answers, api.SurveyAnswer{QuestionID: question.ID, Value: testCase.values[index]})
			}

			s.patient.Post("/surveys", write).RequireSuccess()

			assert.Equal(t, testCase.expectedScore, s.listAsStaff().Surveys[0].Result.Score)
		})
	}
}

func TestScoresLeaveOutSkippedQuestions(t *testing.T) {
	s := startScenario(t)
	write := s.buildSubmission(dayOne)
	write.Answers = []api.SurveyAnswer{{QuestionID: "strength", Value: 4}, {QuestionID: "discomfort", Value: 3}, {QuestionID: "calm", Value: 1}}

	s.patient.Post("/surveys", write).RequireSuccess()

	result := s.listAsStaff().Surveys[0].Result
	assert.Equal(t, 50.0, result.Score)
	assert.Equal(t, map[string]float64{"physical": 62.5, "emotional": 25}, result.DomainScores)
}
