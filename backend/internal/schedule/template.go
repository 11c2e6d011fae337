package schedule

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/localtime"
	"calendula/internal/problem"
)

const clockLayout = "15:04"

// eventTemplate is a trial or visit event without its date.
type eventTemplate struct {
	eventType, title, note string
	// startMinute counts from midnight on the site's wall clock.
	startMinute, durationMinutes int
}

func parseTemplate(details api.ScheduledEventDetails) (eventTemplate, error) {
	title := freetext.Clean(details.Title)
	if title == "" {
		return eventTemplate{}, problem.Blank("details.title")
	}
	start, startErr := time.Parse(clockLayout, details.StartTime)
	end, endErr := time.Parse(clockLayout, details.EndTime)
	if startErr != nil || endErr != nil || !end.After(start) {
		return eventTemplate{}, problem.Invalid("details.endTime", "end_before_start", "endTime %s must be after startTime %s", details.EndTime, details.StartTime)
	}
	return eventTemplate{
		eventType: string(details.Type), title: title, note: freetext.Clean(details.Note),
		startMinute: getMinuteOfDay(start), durationMinutes: int(end.Sub(start).Minutes()),
	}, nil
}

func getEventTemplate(event db.ScheduledEvent, zone *time.Location) eventTemplate {
	return eventTemplate{
		eventType: event.Type, title: event.Title, note: event.Note,
		startMinute: getMinuteOfDay(event.StartAt.In(zone)), durationMinutes: int(event.EndAt.Sub(event.StartAt).Minutes()),
	}
}

func getSeriesTemplate(series db.EventSeries) eventTemplate {
	return eventTemplate{
		eventType: series.Type, title: series.Title, note: series.Note,
		startMinute: series.StartMinute, durationMinutes: series.DurationMinutes,
	}
}

// getPeriod returns the instants at which the event starts and ends on date.
func (t eventTemplate) getPeriod(date time.Time, zone *time.Location) (start, end time.Time) {
	start = getInstant(date, t.startMinute, zone)
	return start, start.Add(time.Duration(t.durationMinutes) * time.Minute)
}

// getInstant returns the instant at which zone's wall clock shows minuteOfDay on date.
func getInstant(date time.Time, minuteOfDay int, zone *time.Location) time.Time {
	return time.Date(date.Year(), date.Month(), date.Day(), 0, minuteOfDay, 0, 0, zone)
}

func getMinuteOfDay(instant time.Time) int { return instant.Hour()*60 + instant.Minute() }

func getEventDate(event db.ScheduledEvent, zone *time.Location) time.Time {
	return localtime.GetDate(event.StartAt.In(zone))
}

func buildScheduledEvent(event db.ScheduledEvent, zone *time.Location) api.ScheduledEvent {
	return api.ScheduledEvent{
		ID: event.ID, ParticipantID: event.ParticipantID, IsRepeating: event.SeriesID != nil,
		Date: types.Date{Time: getEventDate(event, zone)}, Start: event.StartAt.UTC(), End: event.EndAt.UTC(),
		Details: api.ScheduledEventDetails{
			Type: api.ScheduledEventType(event.Type), Title: event.Title, Note: event.Note,
			StartTime: event.StartAt.In(zone).Format(clockLayout), EndTime: event.EndAt.In(zone).Format(clockLayout),
		},
	}
}

func buildScheduledEvents(rows []db.ScheduledEvent, zone *time.Location) []api.ScheduledEvent {
	events := make([]api.ScheduledEvent, len(rows))
	for index, row := range rows {
		events[index] = buildScheduledEvent(row, zone)
	}
	return events
}
