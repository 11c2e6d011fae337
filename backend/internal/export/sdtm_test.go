package export_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestSDTMCountsStudyDaysWithoutDayZero(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "LDN-1")
	startCycle(t, s, patient)
	saveEntry(patient, 9)
	saveEntry(patient, 10)

	rows := exportData(t, s, "sdtm").selectColumns(t, "qs.csv", "USUBJID", "QSSEQ", "QSTESTCD", "QSSTRESC", "VISIT", "QSDTC", "QSDY")

	assert.Equal(t, []string{
		"NCT00000000-LDN-1|1|SYMFREE|Y||2027-01-09|-1",
		"NCT00000000-LDN-1|2|EMOTEMP|60||2027-01-09|-1",
		"NCT00000000-LDN-1|3|SYMFREE|Y|CYCLE 1|2027-01-10|1",
		"NCT00000000-LDN-1|4|EMOTEMP|60|CYCLE 1|2027-01-10|1",
	}, rows)
}

func TestSDTMQualifiesGradeOutsideCTCAE(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveEntry(s.CreatePatient(), 12, fixture.BuildItem("hair_loss", 3))

	exported := exportData(t, s, "sdtm")

	assert.Contains(t, exported.selectColumns(t, "qs.csv", "QSSEQ", "QSTEST", "QSSTRESN"), "3|hair_loss grade|3")
	assert.Equal(t, []string{"QSSEQ|3|OUTCTCAE|Y"}, exported.selectColumns(t, "suppqs.csv", "IDVAR", "IDVARVAL", "QNAM", "QVAL"))
}

func TestSDTMStandardisesVitalSigns(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveVitals(patient)
	saveEntry(patient, 12, fixture.BuildItem("fever", 1, buildFahrenheit(100.4)))

	rows := exportData(t, s, "sdtm").selectColumns(t, "vs.csv", "VSTESTCD", "VSORRES", "VSORRESU", "VSSTRESN", "VSSTRESU")

	assert.Equal(t, []string{
		"SYSBP|120|mmHg|120|mmHg", "DIABP|80|mmHg|80|mmHg", "PULSE|70|beats/min|70|beats/min", "TEMP|100.4|F|38|C", "STEPS|4200|steps/day|4200|steps/day",
	}, rows)
}

func TestSDTMMarksSkippedSurveyQuestionNotDone(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveSurvey(patient, startCycle(t, s, patient), true)

	rows := exportData(t, s, "sdtm").selectColumns(t, "qs.csv", "QSTESTCD", "QSORRES", "QSSTRESN", "QSSTAT")

	assert.Subset(t, rows, []string{"QL01Q01|On about half the days|2|", "QL01Q03|||NOT DONE", "QL01TOT|62.5|62.5|"})
}

func TestSDTMTestCodesAreShortAndUnique(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	codes := exportData(t, s, "sdtm").selectColumns(t, "test_codes.csv", "TESTCD")

	assert.Len(t, slices.Compact(slices.Sorted(slices.Values(codes))), len(codes))
	for _, code := range codes {
		assert.Regexp(t, `^[A-Z][A-Z0-9]{0,7}$`, code)
	}
}

func TestSDTMTestCodesSurviveCatalogueChange(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	before := exportData(t, s, "sdtm").selectColumns(t, "test_codes.csv", "TESTCD", "TEST")
	fever := servertest.Decode[api.Catalogue](s.Coordinator.Get("/catalogue")).Symptoms[0]
	fever.Questions = slices.Insert(fever.Questions, 0, api.Question{ID: "notes", Text: "Anything else?", Type: api.QuestionTypeText})
	s.Coordinator.Post("/catalogue/versions", api.CatalogueChange{BaseVersion: 1, Symptom: fever}).RequireSuccess()

	after := exportData(t, s, "sdtm").selectColumns(t, "test_codes.csv", "TESTCD", "TEST")

	assert.ElementsMatch(t, append(before, "SY01Q03|fever: notes"), after)
}

func TestSDTMQualifiersNameReadingsAmongOtherVitalSigns(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "A")
	saveEntry(patient, 11, fixture.BuildItem("fever", 1, fixture.BuildTemperature(37.2)))
	saveVitals(patient)

	exported := exportData(t, s, "sdtm")

	assert.Equal(t, []string{"1|SYSBP", "2|DIABP", "3|PULSE", "4|TEMP", "5|STEPS"}, exported.selectColumns(t, "vs.csv", "VSSEQ", "VSTESTCD"))
	assert.Equal(t, []string{"1|SOURCE", "2|SOURCE", "3|SOURCE"}, exported.selectColumns(t, "suppvs.csv", "IDVARVAL", "QNAM"))
}
