package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestPlanCyclesNumbersASecondBlockAfterTheFirst(t *testing.T) {
	s := startScenario(t)

	s.planCycles("AC", "2027-01-04", 14, 2)
	s.planCycles("Paclitaxel", "2027-02-01", 21, 2)

	assert.Equal(t, map[int]string{1: "2027-01-04", 2: "2027-01-18", 3: "2027-02-01", 4: "2027-02-22"}, s.listCycleStarts())
}

func TestPlanCyclesRenumbersWhenABlockComesFirst(t *testing.T) {
	s := startScenario(t)

	s.planCycles("Paclitaxel", "2027-02-01", 21, 1)
	s.planCycles("AC", "2027-01-04", 14, 1)

	assert.Equal(t, map[int]string{1: "2027-01-04", 2: "2027-02-01"}, s.listCycleStarts())
}

func TestPlanCyclesRefusesAnOverlapNamingTheOtherCycle(t *testing.T) {
	s := startScenario(t)
	s.planCycles("AC", "2027-01-04", 14, 2)

	response := s.Coordinator.Post(s.path+"/cycles", buildBlock("Paclitaxel", "2027-01-31", 21, 2))

	response.RequireProblem(http.StatusConflict, "cycle_overlap")
	assert.Contains(t, string(response.Body), "cycle 2 (AC, 18 January 2027 to 31 January 2027)")
	assert.Len(t, s.listCycleStarts(), 2)
}

func TestPlanCyclesNamesTheInvalidField(t *testing.T) {
	s := startScenario(t)
	cases := []struct {
		block       object
		code, field string
	}{
		{buildBlock("AC", "2027-01-04", 6, 1), "invalid_field", "lengthDays"},
		{buildBlock("AC", "2027-01-04", 43, 1), "invalid_field", "lengthDays"},
		{buildBlock("AC", "2027-01-04", 21, 0), "invalid_field", "cycleCount"},
		{buildBlock("  ", "2027-01-04", 21, 1), "invalid_field", "regimen"},
		{buildBlock("AC", "0027-01-04", 21, 1), "date_out_of_range", "startDate"},
	}
	for _, c := range cases {
		assert.Equal(t, c.field, s.Coordinator.Post(s.path+"/cycles", c.block).RequireProblem(http.StatusUnprocessableEntity, c.code))
	}
}

func TestPlanCyclesTagsEarlierEntries(t *testing.T) {
	s := startScenario(t)
	s.saveEntries("2027-01-03", "2027-01-04", "2027-01-10")

	cycles := s.planCycles("AC", "2027-01-04", 21, 1)

	assert.Equal(t, 2, s.countEntries(cycles[0]))
}

func TestClinicianCannotPlanCycles(t *testing.T) {
	s := startScenario(t)

	s.Clinician.Post(s.path+"/cycles", buildBlock("AC", "2027-01-04", 21, 1)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestCycleChangeReachesPatientAndCareTeam(t *testing.T) {
	s := startScenario(t)
	patientSocket, clinicianSocket := s.patient.OpenSocket(), s.Clinician.OpenSocket()

	s.planCycles("AC", "2027-01-04", 21, 1)

	patientSocket.WaitForEvent("schedule:changed")
	assert.Equal(t, s.patient.ParticipantID.String(), clinicianSocket.WaitForEvent("schedule:changed")["participantId"])
}

func TestUpdateCycleRefusesToRunIntoTheNextOne(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-04", 14, 2)

	response := s.Coordinator.Put(s.getCyclePath(cycles[0]), object{"regimen": "AC", "startDate": "2027-01-04", "lengthDays": 15})

	response.RequireProblem(http.StatusConflict, "cycle_overlap")
}

func TestUpdateCycleAuditsEarlierValues(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-04", 14, 1)

	s.Coordinator.Put(s.getCyclePath(cycles[0]), object{"regimen": "TC", "startDate": "2027-01-04", "lengthDays": 21}).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'cycle.update' AND before->>'regimen' = 'AC' AND after->>'regimen' = 'TC'"))
}

func TestUpdateCycleDoesNotFindAnotherParticipantsCycle(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-04", 14, 1)
	path := "/participants/" + s.CreatePatient().ParticipantID.String() + "/cycles/" + cycles[0].ID.String()

	s.Coordinator.Put(path, object{"regimen": "TC", "startDate": "2027-01-04", "lengthDays": 21}).RequireProblem(http.StatusNotFound, "not_found")
}

func TestPostponeCycleMovesItAndAllLaterOnes(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-04", 14, 3)

	s.Coordinator.Post(s.getCyclePath(cycles[1])+"/postponement", object{"startDate": "2027-01-25"}).RequireSuccess()

	assert.Equal(t, map[int]string{1: "2027-01-04", 2: "2027-01-25", 3: "2027-02-08"}, s.listCycleStarts())
}

func TestPostponeCycleTagsEntriesInTheGapWithThePreviousCycle(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2026-12-25", 14, 2)
	s.saveEntries("2027-01-07", "2027-01-08", "2027-01-10", "2027-01-11")

	s.Coordinator.Post(s.getCyclePath(cycles[1])+"/postponement", object{"startDate": "2027-01-11"}).RequireSuccess()

	assert.Equal(t, 3, s.countEntries(cycles[0]))
	assert.Equal(t, 1, s.countEntries(cycles[1]))
}

func TestPostponeCycleMovesItsEventsExceptFixedOnes(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-18", 14, 2)
	s.scheduleEvents(object{"cycleDays": []int{1}})
	s.scheduleEvents(object{"date": "2027-02-03"})
	fixed := s.scheduleEvents(object{"date": "2027-02-04"})[3]

	s.Coordinator.Post(s.getCyclePath(cycles[1])+"/postponement", object{"startDate": "2027-02-08", "fixedEventIds": []any{fixed.ID}}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-18 09:30", "2027-02-04 09:30", "2027-02-08 09:30", "2027-02-10 09:30"}, s.listEventStarts())
}

func TestPostponeCycleKeepsWallClockTimeAcrossDaylightSaving(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-03-24", 21, 1)
	s.scheduleEvents(object{"cycleDays": []int{1}})

	s.Coordinator.Post(s.getCyclePath(cycles[0])+"/postponement", object{"startDate": "2027-03-31"}).RequireSuccess()

	assert.Equal(t, []string{"2027-03-31 08:30"}, s.listEventStarts())
}

func TestPostponeCycleRefusesARepeatedRequest(t *testing.T) {
	s := startScenario(t)
	path := s.getCyclePath(s.planCycles("AC", "2027-01-18", 14, 1)[0]) + "/postponement"
	s.Coordinator.Post(path, object{"startDate": "2027-01-25"}).RequireSuccess()

	s.Coordinator.Post(path, object{"startDate": "2027-01-25"}).RequireProblem(http.StatusUnprocessableEntity, "invalid_postponement")
}

func TestPreviewListsWhatWouldMoveAndChangesNothing(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2026-12-25", 14, 3)
	s.scheduleEvents(object{"cycleDays": []int{1}})
	s.saveEntries("2027-01-07", "2027-01-08", "2027-01-10")

	preview := servertest.Decode[api.CyclePostponementPreview](s.Coordinator.Get(s.getCyclePath(cycles[1]) + "/postponement?startDate=2027-01-15"))

	assert.Equal(t, 7, preview.DayCount)
	assert.Equal(t, cycles[1:], preview.Cycles)
	assert.Len(t, preview.Events, 1)
	assert.Equal(t, 2, preview.RetaggedEntryCount)
	assert.Equal(t, "2027-01-08", s.listCycleStarts()[2])
}

func TestCancelCyclesDeletesTheirRepeatingEventsOnly(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-18", 14, 3)
	s.scheduleEvents(object{"cycleDays": []int{1}})
	s.scheduleEvents(object{"date": "2027-02-03"})

	s.Coordinator.Post(s.getCyclePath(cycles[1])+"/cancellation", object{}).RequireSuccess()

	assert.Equal(t, map[int]string{1: "2027-01-18"}, s.listCycleStarts())
	assert.Equal(t, []string{"2027-01-18 09:30", "2027-02-03 09:30"}, s.listEventStarts())
}

func TestCancelCyclesTagsTheirEntriesWithThePreviousCycle(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2026-12-25", 14, 2)
	s.saveEntries("2027-01-10")

	s.Coordinator.Post(s.getCyclePath(cycles[1])+"/cancellation", object{}).RequireSuccess()

	assert.Equal(t, 1, s.countEntries(cycles[0]))
}

func TestCancellingTheOnlyCycleKeepsItsEntries(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-08", 14, 1)
	s.saveEntries("2027-01-10")

	s.Coordinator.Post(s.getCyclePath(cycles[0])+"/cancellation", object{}).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("entry WHERE participant_id = $1 AND cycle_id IS NULL", s.patient.ParticipantID))
}

func TestCancelCyclesRefusesOneThatHasEnded(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2026-12-29", 14, 2)

	s.Coordinator.Post(s.getCyclePath(cycles[0])+"/cancellation", object{}).RequireProblem(http.StatusConflict, "cycle_ended")
}

func TestCancelCyclesRefusesOneWithASubmittedSurvey(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-11", 14, 2)
	s.Exec("UPDATE survey SET status = 'submitted', score = 50 WHERE cycle_id = $1", cycles[0].ID)

	s.Coordinator.Post(s.getCyclePath(cycles[0])+"/cancellation", object{}).RequireProblem(http.StatusConflict, "cycle_has_survey")
}

func TestPostponeCycleMovesItsUnansweredSurvey(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-11", 14, 1)

	s.Coordinator.Post(s.getCyclePath(cycles[0])+"/postponement", object{"startDate": "2027-01-18"}).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("survey WHERE cycle_id = $1 AND due_date = '2027-01-18'", cycles[0].ID))
}
