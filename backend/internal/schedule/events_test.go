package schedule_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestScheduleEventsAddsOneForEachParticipant(t *testing.T) {
	s := startScenario(t)
	participantIDs := []uuid.UUID{s.patient.ParticipantID, s.CreatePatient().ParticipantID}

	result := servertest.Decode[api.ScheduleResult](s.postEvent(object{"participantIds": participantIDs, "date": "2027-01-20"}))

	assert.Equal(t, 2, result.EventCount)
	assert.Equal(t, []string{"2027-01-20 09:30"}, s.listEventStarts())
}

func TestScheduleEventsAddsNoneIfAParticipantIsOutsideTheCareTeam(t *testing.T) {
	s := startScenario(t)
	other := s.CreateParticipant(fixture.Participant{SiteID: s.SiteID})

	response := s.postEvent(object{"participantIds": []uuid.UUID{s.patient.ParticipantID, other.ParticipantID}, "date": "2027-01-20"})

	response.RequireProblem(http.StatusNotFound, "not_found")
	assert.Equal(t, 0, s.CountRows("scheduled_event"))
}

func TestScheduleEventsRefusesAnEndBeforeTheStart(t *testing.T) {
	s := startScenario(t)
	details := buildDetails("Scan")
	details["endTime"] = "09:30"

	s.postEvent(object{"date": "2027-01-20", "details": details}).RequireProblem(http.StatusUnprocessableEntity, "end_before_start")
}

func TestScheduleEventsNeedsADateOrCycleDays(t *testing.T) {
	s := startScenario(t)

	assert.Equal(t, "date", s.postEvent(object{}).RequireProblem(http.StatusUnprocessableEntity, "invalid_field"))
}

func TestSeriesSkipsPastDaysAndDaysBeyondTheCycle(t *testing.T) {
	s := startScenario(t)
	s.planCycles("Paclitaxel", "2027-01-05", 14, 2)

	s.scheduleEvents(object{"cycleDays": []int{1, 8, 15}})

	assert.Equal(t, []string{"2027-01-12 09:30", "2027-01-19 09:30", "2027-01-26 09:30"}, s.listEventStarts())
}

func TestSeriesKeepsWallClockTimeAcrossBothDaylightSavingChanges(t *testing.T) {
	s := startScenario(t)
	s.planCycles("AC", "2027-03-27", 7, 1)
	s.planCycles("AC", "2027-10-30", 7, 1)

	s.scheduleEvents(object{"cycleDays": []int{1, 2}})

	assert.Equal(t, []string{"2027-03-27 09:30", "2027-03-28 08:30", "2027-10-30 08:30", "2027-10-31 09:30"}, s.listEventStarts())
}

func TestSeriesExtendsToLaterCyclesOfItsRegimen(t *testing.T) {
	s := startScenario(t)
	s.planCycles("AC", "2027-01-18", 14, 1)
	s.scheduleEvents(object{"cycleDays": []int{1}, "regimen": "AC"})

	s.planCycles("AC", "2027-02-01", 14, 1)
	s.planCycles("Paclitaxel", "2027-02-15", 14, 1)

	assert.Equal(t, []string{"2027-01-18 09:30", "2027-02-01 09:30"}, s.listEventStarts())
}

func TestSeriesIsRefusedWithoutAMatchingCycle(t *testing.T) {
	s := startScenario(t)

	response := s.postEvent(object{"cycleDays": []int{1}})

	response.RequireProblem(http.StatusUnprocessableEntity, "no_matching_cycle")
	assert.Contains(t, string(response.Body), s.patient.Code)
}

func TestSeriesFollowsAMovedAndLengthenedCycle(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-18", 14, 1)
	s.scheduleEvents(object{"cycleDays": []int{1, 15}})

	s.Coordinator.Put(s.getCyclePath(cycles[0]), object{"regimen": "AC", "startDate": "2027-01-19", "lengthDays": 21}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-19 09:30", "2027-02-02 09:30"}, s.listEventStarts())
}

func TestSeriesLosesDaysBeyondAShortenedCycle(t *testing.T) {
	s := startScenario(t)
	cycles := s.planCycles("AC", "2027-01-18", 21, 1)
	s.scheduleEvents(object{"cycleDays": []int{1, 15}})

	s.Coordinator.Put(s.getCyclePath(cycles[0]), object{"regimen": "AC", "startDate": "2027-01-18", "lengthDays": 14}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-18 09:30"}, s.listEventStarts())
}

func TestUpdateEventChangesOneOccurrence(t *testing.T) {
	s := startScenario(t)
	s.planCycles("AC", "2027-01-18", 7, 2)
	events := s.scheduleEvents(object{"cycleDays": []int{1}})

	s.Clinician.Put(s.getEventPath(events[0]), object{"details": buildDetails("Chemotherapy"), "date": "2027-01-19"}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-19 09:30", "2027-01-25 09:30"}, s.listEventStarts())
}

func TestUpdateEventChangesTheTimeOfLaterOccurrences(t *testing.T) {
	s := startScenario(t)
	s.planCycles("AC", "2027-01-18", 7, 3)
	events := s.scheduleEvents(object{"cycleDays": []int{1}})
	details := buildDetails("Chemotherapy")
	details["startTime"] = "08:00"

	s.Clinician.Put(s.getEventPath(events[1]), object{"details": details, "date": "2027-01-25", "includesLater": true}).RequireSuccess()

	assert.Equal(t, []string{"2027-01-18 09:30", "2027-01-25 08:00", "2027-02-01 08:00"}, s.listEventStarts())
}

func TestDeleteEventWithLaterOnesEndsTheSeries(t *testing.T) {
	s := startScenario(t)
	s.planCycles("AC", "2027-01-18", 7, 3)
	events := s.scheduleEvents(object{"cycleDays": []int{1}})

	s.Clinician.Delete(s.getEventPath(events[1]) + "?includesLater=true").RequireSuccess()
	s.planCycles("AC", "2027-02-08", 7, 1)

	assert.Equal(t, []string{"2027-01-18 09:30"}, s.listEventStarts())
}

func TestAgendaShowsOnlyTheCareTeamsParticipants(t *testing.T) {
	s := startScenario(t)
	other := s.CreateParticipant(fixture.Participant{SiteID: s.SiteID})
	request := object{"participantIds": []uuid.UUID{s.patient.ParticipantID, other.ParticipantID}, "date": "2027-01-13", "details": buildDetails("Scan")}
	s.Coordinator.Post("/schedule", request).RequireSuccess()

	page := servertest.Decode[api.ScheduleAgendaPage](s.Clinician.Get("/schedule?from=2027-01-11&dayCount=7"))

	assert.Len(t, page.Items, 1)
}

func TestAgendaPagesThroughEventsWithTheSameStart(t *testing.T) {
	s := startScenario(t)
	s.Exec(`INSERT INTO scheduled_event (participant_id, type, title, note, start_at, end_at, created_by)
		SELECT $1, 'visit', 'Scan', '', '2027-01-13 09:00Z', '2027-01-13 10:00Z', $2 FROM generate_series(1, 103)`,
		s.patient.ParticipantID, s.Clinician.AccountID)
	const path = "/schedule?from=2027-01-13&dayCount=1"

	first := servertest.Decode[api.ScheduleAgendaPage](s.Clinician.Get(path))
	last := first.Items[99].Event
	second := servertest.Decode[api.ScheduleAgendaPage](s.Clinician.Get(fmt.Sprintf("%s&afterStart=%s&afterId=%s", path, last.Start.Format(time.RFC3339), last.ID)))

	assert.True(t, first.HasMore)
	assert.Len(t, second.Items, 3)
	assert.False(t, second.HasMore)
}
