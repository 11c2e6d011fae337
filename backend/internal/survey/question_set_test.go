package survey_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

const questionSetsPath = "/survey-question-sets"

func buildQuestionSet() api.SurveyQuestionSetWrite {
	return api.SurveyQuestionSetWrite{BaseVersion: 1, Title: "Licensed set", Questions: []api.SurveyQuestion{
		{ID: "first", Text: "First?", Domain: api.SurveyDomainDaily, Labels: []string{"No", "Yes"}},
		{ID: "second", Text: "Second?", Domain: api.SurveyDomainDaily, Labels: []string{"Low", "Middle", "High"}},
	}}
}

func TestNewSiteUsesBuiltInSetThatIsNotValidated(t *testing.T) {
	s := startScenario(t)

	set := s.listAsPatient().QuestionSets[0]

	assert.Len(t, set.Questions, 12)
	assert.False(t, set.IsValidated)
}

func TestPublishedSetRescalesEachQuestionByItsOwnScale(t *testing.T) {
	s := startScenario(t)
	s.Coordinator.Post(questionSetsPath, buildQuestionSet()).RequireSuccess()
	write := s.buildSubmission(dayOne)
	write.QuestionSetVersion, write.Answers = 2, []api.SurveyAnswer{{QuestionID: "first", Value: 1}, {QuestionID: "second", Value: 1}}

	s.patient.Post("/surveys", write).RequireSuccess()

	assert.Equal(t, 75.0, s.listAsStaff().Surveys[0].Result.Score)
}

func TestAnswersToReplacedSetAreAcceptedAndKeepTheirQuestions(t *testing.T) {
	s := startScenario(t)
	s.Coordinator.Post(questionSetsPath, buildQuestionSet()).RequireSuccess()

	s.patient.Post("/surveys", s.buildSubmission(dayOne)).RequireSuccess()

	sets := s.listAsStaff().QuestionSets
	assert.Equal(t, []string{"Licensed set", "How life is going"}, []string{sets[0].Title, sets[1].Title})
}

func TestAnotherSitesSetCannotBeAnswered(t *testing.T) {
	s := startScenario(t)
	s.CreateStaff(s.CreateSite(), api.RoleCoordinator).Post(questionSetsPath, buildQuestionSet()).RequireSuccess()
	write := s.buildSubmission(dayOne)
	write.QuestionSetVersion = 2

	s.patient.Post("/surveys", write).RequireProblem(http.StatusUnprocessableEntity, "unknown_question_set")
}

func TestPublishingFromStaleVersionIsRefused(t *testing.T) {
	s := startScenario(t)
	s.Coordinator.Post(questionSetsPath, buildQuestionSet()).RequireSuccess()

	s.Coordinator.Post(questionSetsPath, buildQuestionSet()).RequireProblem(http.StatusConflict, "stale_question_set")
}

func TestClinicianCannotPublish(t *testing.T) {
	s := startScenario(t)

	s.Clinician.Post(questionSetsPath, buildQuestionSet()).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPublishingNamesTheQuestionWithRepeatedLabels(t *testing.T) {
	s := startScenario(t)
	write := buildQuestionSet()
	write.Questions[1].Labels = []string{"Low", " Low "}

	field := s.Coordinator.Post(questionSetsPath, write).RequireProblem(http.StatusUnprocessableEntity, "invalid_field")

	assert.Equal(t, "questions.1.labels", field)
}

func TestQuestionSetsArePagedByVersion(t *testing.T) {
	s := startScenario(t)
	s.Coordinator.Post(questionSetsPath, buildQuestionSet()).RequireSuccess()

	sets := servertest.Decode[[]api.SurveyQuestionSet](s.Coordinator.Get(questionSetsPath + "?before=2"))

	assert.Len(t, sets, 1)
	assert.Equal(t, 1, sets[0].Version)
}
