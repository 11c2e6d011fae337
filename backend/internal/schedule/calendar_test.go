package schedule_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

// buildDeletion returns a write with no content.
func buildDeletion(eventID uuid.UUID) api.PersonalEventWrite {
	return api.PersonalEventWrite{ID: uuid.New(), EventID: eventID, RecordedAt: servertest.StartTime, SentAt: servertest.StartTime, TimeZone: "Europe/London"}
}

func buildPlan(eventID uuid.UUID, title string) api.PersonalEventWrite {
	write := buildDeletion(eventID)
	write.Content = &api.PersonalEventContent{Title: title, Start: servertest.StartTime, End: servertest.StartTime.Add(time.Hour)}
	return write
}

func (s scenario) listTitles() []string {
	titles := []string{}
	for _, event := range servertest.Decode[[]api.CalendarEvent](s.patient.Get("/events")) {
		titles = append(titles, event.Title)
	}
	return titles
}

func TestPersonalEventIsReplacedByALaterWrite(t *testing.T) {
	s := startScenario(t)
	eventID := uuid.New()

	s.patient.Post("/events", buildPlan(eventID, "Tea")).RequireSuccess()
	s.patient.Post("/events", buildPlan(eventID, " Lunch\x00 ")).RequireSuccess()

	assert.Equal(t, []string{"Lunch"}, s.listTitles())
}

func TestRepeatedWriteDoesNotRestoreADeletedPersonalEvent(t *testing.T) {
	s := startScenario(t)
	write := buildPlan(uuid.New(), "Tea")
	s.patient.Post("/events", write).RequireSuccess()
	s.patient.Post("/events", buildDeletion(write.EventID)).RequireSuccess()

	receipt := servertest.Decode[api.WriteReceipt](s.patient.Post("/events", write))

	assert.Equal(t, write.ID, receipt.ID)
	assert.Empty(t, s.listTitles())
}

func TestPersonalEventMustEndAfterItStarts(t *testing.T) {
	s := startScenario(t)
	write := buildPlan(uuid.New(), "Tea")
	write.Content.End = write.Content.Start

	assert.Equal(t, "content.end", s.patient.Post("/events", write).RequireProblem(http.StatusUnprocessableEntity, "end_before_start"))
}

func TestPatientCannotChangeAScheduledEvent(t *testing.T) {
	s := startScenario(t)
	event := s.scheduleEvents(object{"date": "2027-01-20"})[0]

	s.patient.Post("/events", buildPlan(event.ID, "Tea")).RequireProblem(http.StatusForbidden, "event_read_only")
	s.patient.Post("/events", buildDeletion(event.ID)).RequireProblem(http.StatusForbidden, "event_read_only")
	s.patient.Delete(s.getEventPath(event)).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestPatientCannotDeleteAnotherPatientsEvent(t *testing.T) {
	s := startScenario(t)
	write := buildPlan(uuid.New(), "Tea")
	s.patient.Post("/events", write).RequireSuccess()

	s.CreatePatient().Post("/events", buildDeletion(write.EventID)).RequireSuccess()

	assert.Equal(t, []string{"Tea"}, s.listTitles())
}

func TestStaffDoNotSeePersonalEvents(t *testing.T) {
	s := startScenario(t)

	s.patient.Post("/events", buildPlan(uuid.New(), "Tea")).RequireSuccess()

	assert.Empty(t, s.listEvents())
	assert.Empty(t, servertest.Decode[api.ScheduleAgendaPage](s.Coordinator.Get("/schedule?from=2027-01-11&dayCount=7")).Items)
}

func TestPersonalEventAuditRowsHoldOnlyIDAndAction(t *testing.T) {
	s := startScenario(t)
	eventID := uuid.New()

	s.patient.Post("/events", buildPlan(eventID, "Tea")).RequireSuccess()
	s.patient.Post("/events", buildDeletion(eventID)).RequireSuccess()

	assert.Equal(t, 2, s.CountRows("audit_event WHERE resource_id = $1 AND before IS NULL AND after IS NULL AND reason = ''", eventID.String()))
}

func TestListRecordedDatesReturnsTheOldestFirst(t *testing.T) {
	s := startScenario(t)
	s.saveEntries("2027-01-10", "2026-06-01")

	assert.Equal(t, []string{"2026-06-01", "2027-01-10"}, servertest.Decode[[]string](s.patient.Get("/recorded-dates")))
}
