package export_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
)

func startWithDerivedGrade(t *testing.T) *servertest.Server {
	s := servertest.Start(t)
	fever := fixture.BuildItem("fever", 2, fixture.BuildTemperature(39.5))
	fever.IsGradeDerived = true
	saveEntry(s.CreatePatient(), 12, fever)
	return s
}

func TestCSVMarksDerivedGrade(t *testing.T) {
	t.Parallel()

	exported := exportData(t, startWithDerivedGrade(t), "csv")

	assert.Equal(t, []string{"2|true"}, exported.selectColumns(t, "symptoms.csv", "grade", "is_grade_derived"))
}

func TestSDTMQualifiesDerivedGradeAndQuotesNoAnchor(t *testing.T) {
	t.Parallel()

	exported := exportData(t, startWithDerivedGrade(t), "sdtm")

	assert.Contains(t, exported.selectColumns(t, "qs.csv", "QSSEQ", "QSTEST", "QSORRES"), "3|fever grade|2")
	assert.Equal(t, []string{"3|GRADEDRV|Y"}, exported.selectColumns(t, "suppqs.csv", "IDVARVAL", "QNAM", "QVAL"))
}

func TestFHIRMarksDerivedGrade(t *testing.T) {
	t.Parallel()

	exported := exportData(t, startWithDerivedGrade(t), "fhir")

	assert.Contains(t, exported["QuestionnaireResponse.ndjson"], `{"linkId":"fever:grade_derived","answer":[{"valueBoolean":true}]}`)
}
