package export_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/guidance"
)

func TestCSVTellsSymptomFreeDayFromMissedDay(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "0042")
	startCycle(t, s, patient)
	saveEntry(patient, 12, fixture.BuildItem("nausea", 2))
	saveEntry(patient, 9)

	rows := exportData(t, s, "csv").selectColumns(t, "entries.csv", "participant_code", "date", "cycle_number", "cycle_day", "is_symptom_free", "max_grade", "is_late")

	assert.Equal(t, []string{"0042|2027-01-09|||true|0|true", "0042|2027-01-12|1|3|false|2|false"}, rows)
}

func TestCSVMarksGradesOutsideCTCAE(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveEntry(patient, 11, fixture.BuildItem("hair_loss", 2))
	saveEntry(patient, 12, fixture.BuildItem("hair_loss", 3))

	assert.Equal(t, []string{"2|false", "3|true"}, exportData(t, s, "csv").selectColumns(t, "symptoms.csv", "grade", "is_outside_ctcae"))
}

func TestCSVHasOneRowForEachAnswerValue(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveEntry(s.CreatePatient(), 12, fixture.BuildItem("fever", 1, fixture.BuildChoice("signs", "unwell", "shivering"), buildFahrenheit(100.4)))

	rows := exportData(t, s, "csv").selectColumns(t, "answers.csv", "question_id", "option_id", "number", "unit", "temperature_celsius")

	assert.Equal(t, []string{"temperature||100.4|F|38", "signs|shivering|||", "signs|unwell|||"}, rows)
}

func TestPatientTextCannotBecomeFormula(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveEntry(s.CreatePatient(), 12, fixture.BuildItem("other", 1, api.Answer{QuestionID: "description", Text: new(`=CONCAT("a","b")`)}))

	assert.Equal(t, []string{`'=CONCAT("a","b")`}, exportData(t, s, "csv").selectColumns(t, "answers.csv", "text"))
	assert.Contains(t, exportData(t, s, "sdtm").selectColumns(t, "qs.csv", "QSORRES", "QSSTRESC"), `'=CONCAT("a","b")|'=CONCAT("a","b")`)
}

func TestCSVCarriesAnnotations(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	annotateEntry(s, patient, saveEntry(patient, 11).EntryID, "She meant grade 1.")

	rows := exportData(t, s, "csv").selectColumns(t, "annotations.csv", "date", "author_role", "text")

	assert.Equal(t, []string{"2027-01-11|clinician|She meant grade 1."}, rows)
}

func TestCSVCarriesReadingsAndSteps(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveVitals(s.CreatePatient())

	exported := exportData(t, s, "csv")

	assert.Equal(t, []string{"2027-01-12T09:30:00Z|120|80|70|device"}, exported.selectColumns(t, "readings.csv", "measured_at", "systolic", "diastolic", "pulse", "source"))
	assert.Equal(t, []string{"2027-01-12|4200"}, exported.selectColumns(t, "steps.csv", "date", "steps"))
}

func TestCSVCarriesSubmittedSurvey(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveSurvey(patient, startCycle(t, s, patient), true)

	exported := exportData(t, s, "csv")

	assert.Equal(t, []string{"1|2027-01-10|submitted|62.5"}, exported.selectColumns(t, "surveys.csv", "cycle_number", "due_date", "status", "score"))
	assert.Equal(t, []string{"strength|2|false", "discomfort|1|true", "rested||false"}, exported.selectColumns(t, "survey_answers.csv", "question_id", "value", "is_reversed")[:3])
}

func TestCSVOmitsDraftSurveyAnswers(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveSurvey(patient, startCycle(t, s, patient), false)

	exported := exportData(t, s, "csv")

	assert.Equal(t, []string{"draft|"}, exported.selectColumns(t, "surveys.csv", "status", "score"))
	assert.Empty(t, exported.selectColumns(t, "survey_answers.csv", "value"))
}

func TestCSVCarriesAlertWithOutcome(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveEntry(s.CreatePatient(), 12, fixture.BuildItem("nausea", 3))
	alert := servertest.Decode[api.AlertPage](s.Clinician.Get("/alerts")).Items[0]
	s.Clinician.Post("/alerts/"+alert.ID.String()+"/acknowledgement", map[string]any{"alertVersion": 1, "outcome": "clinic_visit"}).RequireSuccess()

	rows := exportData(t, s, "csv").selectColumns(t, "alerts.csv", "date", "urgency", "cause_keys", "status", "outcome")

	assert.Equal(t, []string{"2027-01-12|urgent|nausea:grade|acknowledged|clinic_visit"}, rows)
}

func TestCSVMissionsMatchThoseInPortal(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	require.NoError(t, guidance.LoadStarterLibrary(t.Context(), s.Deps, s.SiteID))
	patient := s.CreatePatient()
	saveEntry(patient, 12, fixture.BuildItem("nausea", 1), fixture.BuildItem("fever", 1))
	page := servertest.Decode[struct{ Days []api.MissionDay }](s.Clinician.Get("/participants/" + patient.ParticipantID.String() + "/missions"))
	done, others := page.Days[0].Missions[0].Guidance, page.Days[0].Missions[1:]
	postWrite(patient, "/missions", map[string]any{"date": "2027-01-12", "guidanceId": done.ID, "guidanceVersion": done.Version})
	expected := []string{done.Content.Title + "|true|true"}
	for _, mission := range others {
		expected = append(expected, mission.Guidance.Content.Title+"|true|false")
	}

	assert.ElementsMatch(t, expected, exportData(t, s, "csv").selectColumns(t, "missions.csv", "title", "is_assigned", "is_done"))
}

func TestDictionaryDescribesEveryColumn(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	for _, format := range []string{"csv", "sdtm"} {
		exported := exportData(t, s, format)
		var expected []string
		for fileName, content := range exported {
			if fileName == "data_dictionary.csv" || fileName == "manifest.json" {
				continue
			}
			header, _, _ := strings.Cut(content, "\n")
			for column := range strings.SplitSeq(header, ",") {
				expected = append(expected, fileName+"|"+column)
			}
		}
		assert.ElementsMatch(t, expected, exported.selectColumns(t, "data_dictionary.csv", "file", "column"))
		assert.NotContains(t, exported.selectColumns(t, "data_dictionary.csv", "description"), "")
	}
}
