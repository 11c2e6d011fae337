package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func buildJanuaryDate(day int) types.Date {
	return types.Date{Time: time.Date(2027, time.January, day, 0, 0, 0, 0, time.UTC)}
}

// buildSteps returns a write from a phone that first signed in on 1 January. It takes totals by day of January.
func buildSteps(recordedAt time.Time, stepsByDay map[int]int) api.StepTotalsWrite {
	write := api.StepTotalsWrite{
		ID: uuid.New(), RecordedAt: recordedAt, SentAt: recordedAt, TimeZone: "Europe/London", FirstSignInDate: buildJanuaryDate(1),
	}
	for day, steps := range stepsByDay {
		write.Totals = append(write.Totals, api.StepTotal{Date: buildJanuaryDate(day), Steps: steps})
	}
	return write
}

func saveSteps(patient *servertest.Client, writes ...api.StepTotalsWrite) {
	for _, write := range writes {
		patient.Post("/readings/steps", write).RequireSuccess()
	}
}

func getStepsByDay(patient *servertest.Client) map[int]int {
	stepsByDay := map[int]int{}
	for _, total := range servertest.Decode[[]api.StepTotal](patient.Get("/readings/steps")) {
		stepsByDay[total.Date.Day()] = total.Steps
	}
	return stepsByDay
}

func TestSaveStepsOverwritesByDate(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()

	saveSteps(patient, buildSteps(s.Now(), map[int]int{10: 3000, 11: 5000, 12: 100}), buildSteps(s.Now(), map[int]int{11: 4800, 12: 900}))

	assert.Equal(t, map[int]int{10: 3000, 11: 4800, 12: 900}, getStepsByDay(patient))
}

func TestSaveStepsFromNewPhoneOnlyRaisesEarlierDays(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveSteps(patient, buildSteps(s.Now(), map[int]int{10: 3000, 11: 5000}))
	fromNewPhone := buildSteps(s.Now(), map[int]int{10: 3500, 11: 40})
	fromNewPhone.FirstSignInDate = buildJanuaryDate(12)

	saveSteps(patient, fromNewPhone)

	assert.Equal(t, map[int]int{10: 3500, 11: 5000}, getStepsByDay(patient))
}

func TestSaveStepsIgnoresDelayedLowerTotal(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()

	saveSteps(patient, buildSteps(s.Now(), map[int]int{12: 900}), buildSteps(s.Now().Add(-time.Hour), map[int]int{12: 100}))

	assert.Equal(t, map[int]int{12: 900}, getStepsByDay(patient))
}

func TestSaveStepsAuditsOnlyChangesWithEarlierValue(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	edit := buildSteps(s.Now(), map[int]int{12: 900})

	saveSteps(s.CreatePatient(), buildSteps(s.Now(), map[int]int{12: 100}), edit, edit)

	assert.Equal(t, 2, s.CountRows("audit_event WHERE action = 'steps.save'"))
	assert.Equal(t, 1, s.CountRows(`audit_event WHERE before = '{"2027-01-12": 100}' AND after = '{"2027-01-12": 900}'`))
}

func TestSaveStepsRefusesInvalidTotals(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	repeated := buildSteps(s.Now(), map[int]int{12: 100})
	repeated.Totals = append(repeated.Totals, repeated.Totals[0])
	writes := map[string]api.StepTotalsWrite{
		"too many": buildSteps(s.Now(), map[int]int{12: 100_001}),
		"negative": buildSteps(s.Now(), map[int]int{12: -1}),
		"tomorrow": buildSteps(s.Now(), map[int]int{13: 100}),
		"repeated": repeated,
	}

	for name, write := range writes {
		assert.Equal(t, http.StatusUnprocessableEntity, patient.Post("/readings/steps", write).Status, name)
	}
	assert.Zero(t, s.CountRows("step_total"))
}
