package catalogue_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/catalogue"
)

var approval = &api.CatalogueApproval{ApproverName: "Dr Okafor", Reason: "Protocol amendment 3"}

// buildChange edits a symptom of version 1.
func buildChange(t *testing.T, symptomID string, edit func(*api.Symptom)) api.CatalogueChange {
	t.Helper()
	starter, err := catalogue.GetStarter()
	require.NoError(t, err)
	symptom, exists := catalogue.FindSymptom(starter, symptomID)
	require.True(t, exists)
	edit(&symptom)
	return api.CatalogueChange{BaseVersion: 1, Symptom: symptom}
}

func buildRename(t *testing.T, symptomID, name string) api.CatalogueChange {
	return buildChange(t, symptomID, func(symptom *api.Symptom) { symptom.Name = name })
}

func postChange(s *servertest.Server, change api.CatalogueChange) servertest.Response {
	return s.Coordinator.Post("/catalogue/versions", change)
}

func getSymptomName(response servertest.Response, symptomID string) string {
	symptom, _ := catalogue.FindSymptom(servertest.Decode[api.Catalogue](response), symptomID)
	return symptom.Name
}

func TestStarterSymptomsAreCoherent(t *testing.T) {
	t.Parallel()
	starter, err := catalogue.GetStarter()
	require.NoError(t, err)

	for _, symptom := range starter.Symptoms {
		assert.NoError(t, catalogue.ValidateSymptom(symptom), symptom.ID)
	}
}

func TestChangeMakesNewVersionAndKeepsEarlierOne(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	postChange(s, buildRename(t, "nausea", "Feeling sick")).RequireSuccess()

	patient := s.CreatePatient()
	assert.Equal(t, "Feeling sick", getSymptomName(patient.Get("/catalogue"), "nausea"))
	assert.Equal(t, "Nausea", getSymptomName(patient.Get("/catalogue?version=1"), "nausea"))
}

func TestUnchangedSymptomMakesNoVersion(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	assert.Equal(t, 1, servertest.Decode[api.Catalogue](postChange(s, buildRename(t, "nausea", " Nausea "))).Version)
}

func TestChangesToDifferentSymptomsAreBothKept(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	postChange(s, buildRename(t, "nausea", "Feeling sick")).RequireSuccess()

	response := postChange(s, buildRename(t, "fatigue", "Fatigue"))

	assert.Equal(t, "Feeling sick", getSymptomName(response, "nausea"))
	assert.Equal(t, "Fatigue", getSymptomName(response, "fatigue"))
}

func TestStaleChangeToSameSymptomConflicts(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	postChange(s, buildRename(t, "nausea", "Feeling sick")).RequireSuccess()

	postChange(s, buildRename(t, "nausea", "Queasy")).RequireProblem(http.StatusConflict, "version_conflict")
}

func TestIncoherentChangeIsRefused(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	addQuestion := func(question api.Question) func(*api.Symptom) {
		question.Text = "How is it?"
		return func(symptom *api.Symptom) { symptom.Questions = append(symptom.Questions, question) }
	}
	cases := []struct {
		code string
		edit func(*api.Symptom)
	}{
		{"invalid_field", func(symptom *api.Symptom) { symptom.AlertGrade = 4 }},
		{"invalid_field", func(symptom *api.Symptom) { symptom.GradeAnchors[2] = " " }},
		{"invalid_field", func(symptom *api.Symptom) { symptom.Questions[1].Options[0].Alert.Urgency = api.UrgencyNone }},
		{"emergency_below_alert", func(symptom *api.Symptom) { symptom.AlertGrade, symptom.EmergencyGrade = 2, 1 }},
		{"unknown_symptom", func(symptom *api.Symptom) { symptom.ID = "hiccups" }},
		{"id_removed", func(symptom *api.Symptom) { symptom.Questions = symptom.Questions[:1] }},
		{"id_removed", func(symptom *api.Symptom) { symptom.Questions[1].Options = symptom.Questions[1].Options[1:] }},
		{"question_type_changed", func(symptom *api.Symptom) { symptom.Questions[1].Type = api.QuestionTypeSingle }},
		{"invalid_question", func(symptom *api.Symptom) { symptom.Questions[0].Type = api.QuestionTypeText }},
		{"duplicate_id", addQuestion(api.Question{ID: "signs", Type: api.QuestionTypeText})},
		{"invalid_scale", addQuestion(api.Question{ID: "level", Type: api.QuestionTypeScale})},
		{"invalid_scale", addQuestion(api.Question{ID: "level", Type: api.QuestionTypeScale, Min: new(5), Max: new(5)})},
		{"too_few_options", addQuestion(api.Question{ID: "kind", Type: api.QuestionTypeMulti})},
	}

	for _, testCase := range cases {
		change := buildChange(t, "fever", testCase.edit)
		change.Approval = approval
		postChange(s, change).RequireProblem(http.StatusUnprocessableEntity, testCase.code)
	}

	assert.Equal(t, 1, s.CountRows("catalogue"))
}

func TestWeakerAlertRuleNeedsApproval(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	cases := []struct {
		symptomID string
		edit      func(*api.Symptom)
	}{
		{"fever", func(symptom *api.Symptom) { symptom.AlertGrade = 2 }},
		{"fever", func(symptom *api.Symptom) { symptom.EmergencyGrade = 5 }},
		{"fever", func(symptom *api.Symptom) { symptom.Questions[0].IsRetired = true }},
		{"fever", func(symptom *api.Symptom) { symptom.Questions[0].FromGrade = 1 }},
		{"fever", func(symptom *api.Symptom) { symptom.Questions[1].IsRequired = false }},
		{"fever", func(symptom *api.Symptom) { symptom.Questions[1].Options[0].IsRetired = true }},
		{"fever", func(symptom *api.Symptom) { symptom.Questions[1].Options[0].Alert = nil }},
		{"fever", func(symptom *api.Symptom) { symptom.Questions[1].Options[0].Alert.FromGrade = 2 }},
		{"fever", func(symptom *api.Symptom) { symptom.Questions[1].Options[2].Alert.Urgency = api.UrgencyUrgent }},
		{"low_mood", func(symptom *api.Symptom) { symptom.Questions[0].Options[1].Alert.ShowsCrisisContact = false }},
	}

	for _, testCase := range cases {
		postChange(s, buildChange(t, testCase.symptomID, testCase.edit)).RequireProblem(http.StatusUnprocessableEntity, "approval_required")
	}
}

func TestStricterAlertRuleNeedsNoApproval(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	postChange(s, buildChange(t, "nausea", func(symptom *api.Symptom) { symptom.AlertGrade = 2 })).RequireSuccess()
}

func TestApprovalOfWeakerRuleIsAudited(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	change := buildChange(t, "fever", func(symptom *api.Symptom) { symptom.AlertGrade = 2 })
	change.Approval = approval

	postChange(s, change).RequireSuccess()

	assert.Equal(t, 1, s.CountRows(`audit_event WHERE action = 'catalogue.update' AND reason = 'Protocol amendment 3'
		AND after->>'approverName' = 'Dr Okafor' AND after->'weakenedRules'->>0 = 'Alerts start at grade 2 instead of 1.'`))
}

func TestAnswerToRetiredQuestionStillAlerts(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	change := buildChange(t, "fever", func(symptom *api.Symptom) { symptom.Questions[1].IsRetired = true })
	change.Approval = approval
	postChange(s, change).RequireSuccess()
	write := fixture.BuildEntry(s.Now(), fixture.BuildItem("fever", 1, fixture.BuildChoice("signs", "confused")))
	write.CatalogueVersion = 2

	receipt := servertest.Decode[api.EntryReceipt](s.CreatePatient().Post("/entries", write))

	assert.Equal(t, api.UrgencyEmergency, receipt.Urgency)
}
