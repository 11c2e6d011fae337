package demo

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/schedule"
)

// demoPlans are the test login's personal events.
var demoPlans = []struct {
	title, note                    string
	dayOffset, hour, durationHours int
}{
	{title: "Wig fitting", dayOffset: -7, hour: 14, durationHours: 1},
	{title: "Tea with Susan", note: "She is bringing the photos from Whitby.", dayOffset: 4, hour: 15, durationHours: 2},
	{title: "Tom's birthday lunch", dayOffset: 11, hour: 12, durationHours: 3},
}

func (s *site) loadSchedule(ctx context.Context) error {
	for index, patient := range s.patients {
		// The clock stands at her first day, so that the repeating events cover her past cycles too.
		handler := schedule.NewHandler(s.withTime(s.getInstant(patient.startDate, 7, 0)))
		for _, request := range s.buildScheduleRequests(index, patient) {
			request.ParticipantIds = []uuid.UUID{patient.ParticipantID}
			if _, err := handler.ScheduleEvents(s.coordinator.Authenticate(ctx), api.ScheduleEventsRequestObject{Body: &request}); err != nil {
				return fmt.Errorf("schedule %q for %s: %w", request.Details.Title, patient.Code, err)
			}
		}
	}
	return s.loadPersonalEvents(ctx, s.patients[0])
}

func (s *site) buildScheduleRequests(index int, patient patient) []api.ScheduleRequest {
	buildDetails := func(eventType api.ScheduledEventType, title, note string, startMinute, durationMinutes int) api.ScheduledEventDetails {
		// The offset spreads the participants over the clinic's day.
		startMinute += index % 6 * 30
		formatTime := func(minute int) string { return fmt.Sprintf("%02d:%02d", minute/60, minute%60) }
		return api.ScheduledEventDetails{
			Type: eventType, Title: title, Note: note, StartTime: formatTime(startMinute), EndTime: formatTime(startMinute + durationMinutes),
		}
	}
	treatmentDays := []int{1}
	if patient.profile.regimen == "Paclitaxel" {
		treatmentDays = []int{1, 8, 15}
	}
	const visit, trial = api.ScheduledEventTypeVisit, api.ScheduledEventTypeTrial
	return []api.ScheduleRequest{
		{CycleDays: treatmentDays, Details: buildDetails(visit, "Chemotherapy", "Day unit, second floor. Bring your medicines and a warm layer.", 9*60+30, 180)},
		{CycleDays: []int{patient.profile.cycleLength - 1}, Details: buildDetails(visit, "Blood test", "Outpatients, ground floor. You can eat and drink as usual.", 10*60+30, 30)},
		{
			Date:    &types.Date{Time: s.today.AddDate(0, 0, 2+index)},
			Details: buildDetails(trial, "Research nurse check-in", "A short talk about how the diary is going.", 14*60, 30),
		},
	}
}

func (s *site) loadPersonalEvents(ctx context.Context, patient patient) error {
	handler := schedule.NewHandler(s.deps)
	for _, plan := range demoPlans {
		date := s.today.AddDate(0, 0, plan.dayOffset)
		write := api.PersonalEventWrite{ID: uuid.New(), EventID: uuid.New(), Content: &api.PersonalEventContent{
			Title: plan.title, Note: plan.note, Start: s.getInstant(date, plan.hour, 0), End: s.getInstant(date, plan.hour+plan.durationHours, 0),
		}}
		if _, err := handler.SavePersonalEvent(patient.Authenticate(ctx), api.SavePersonalEventRequestObject{Body: &write}); err != nil {
			return fmt.Errorf("save personal event %q: %w", plan.title, err)
		}
	}
	return nil
}
