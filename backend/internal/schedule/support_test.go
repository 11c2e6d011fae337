package schedule_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

type object = map[string]any

// scenario is a server, on Tuesday 12 January 2027 in London, with one participant.
type scenario struct {
	*servertest.Server
	t       *testing.T
	patient *servertest.Client
	path    string
}

func startScenario(t *testing.T) scenario {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	return scenario{Server: s, t: t, patient: patient, path: "/participants/" + patient.ParticipantID.String()}
}

func buildBlock(regimen, startDate string, lengthDays, cycleCount int) object {
	return object{"regimen": regimen, "startDate": startDate, "lengthDays": lengthDays, "cycleCount": cycleCount}
}

func buildDetails(title string) object {
	return object{"type": "visit", "title": title, "note": "", "startTime": "09:30", "endTime": "11:00"}
}

func (s scenario) planCycles(regimen, startDate string, lengthDays, cycleCount int) []api.Cycle {
	return servertest.Decode[[]api.Cycle](s.Coordinator.Post(s.path+"/cycles", buildBlock(regimen, startDate, lengthDays, cycleCount)))
}

func (s scenario) getCyclePath(cycle api.Cycle) string {
	return s.path + "/cycles/" + cycle.ID.String()
}

func (s scenario) getEventPath(event api.ScheduledEvent) string {
	return s.path + "/events/" + event.ID.String()
}

// postEvent adds the participant and default details to request, unless it has its own.
func (s scenario) postEvent(request object) servertest.Response {
	if request["participantIds"] == nil {
		request["participantIds"] = []uuid.UUID{s.patient.ParticipantID}
	}
	if request["details"] == nil {
		request["details"] = buildDetails("Chemotherapy")
	}
	return s.Clinician.Post("/schedule", request)
}

func (s scenario) scheduleEvents(request object) []api.ScheduledEvent {
	s.postEvent(request).RequireSuccess()
	return s.listEvents()
}

func (s scenario) listEvents() []api.ScheduledEvent {
	return servertest.Decode[[]api.ScheduledEvent](s.Clinician.Get(s.path + "/events"))
}

// listEventStarts returns the start of each event on the participant's phone, in UTC.
func (s scenario) listEventStarts() []string {
	starts := []string{}
	for _, event := range servertest.Decode[[]api.CalendarEvent](s.patient.Get("/events")) {
		starts = append(starts, event.Start.UTC().Format("2006-01-02 15:04"))
	}
	return starts
}

// listCycleStarts returns the start date of each cycle on the participant's phone, by number.
func (s scenario) listCycleStarts() map[int]string {
	starts := map[int]string{}
	for _, cycle := range servertest.Decode[[]api.Cycle](s.patient.Get("/cycles")) {
		starts[cycle.Number] = cycle.StartDate.String()
	}
	return starts
}

func (s scenario) saveEntries(dates ...string) {
	for _, date := range dates {
		recordedAt, err := time.Parse(time.DateOnly, date)
		require.NoError(s.t, err)
		s.patient.Post("/entries", fixture.BuildEntry(recordedAt.Add(9*time.Hour))).RequireSuccess()
	}
}

func (s scenario) countEntries(cycle api.Cycle) int {
	return s.CountRows("entry WHERE cycle_id = $1", cycle.ID)
}
