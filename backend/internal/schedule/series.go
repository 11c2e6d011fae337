package schedule

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
)

// isSeriesDay reports whether series has an occurrence on that day of cycle.
func isSeriesDay(series db.EventSeries, cycle db.Cycle, day int) bool {
	matchesRegimen := series.Regimen == "" || strings.EqualFold(series.Regimen, cycle.Regimen)
	return matchesRegimen && day <= cycle.LengthDays && slices.Contains(series.CycleDays, day)
}

// createSeries repeats an event on cycleDays of the participant's cycles, and returns the number of occurrences.
func (e editor) createSeries(ctx context.Context, template eventTemplate, cycleDays []int, regimen string) (int, error) {
	series, err := e.tx.InsertEventSeries(ctx, db.InsertEventSeriesParams{
		ParticipantID: e.participantID, CycleDays: cycleDays, Regimen: regimen,
		Type: template.eventType, Title: template.title, Note: template.note,
		StartMinute: template.startMinute, DurationMinutes: template.durationMinutes,
	})
	if err != nil {
		return 0, fmt.Errorf("insert event series: %w", err)
	}
	totalCount := 0
	for _, cycle := range e.cycles {
		occurrenceCount, err := e.addOccurrences(ctx, series, db.Cycle{}, cycle)
		if err != nil {
			return 0, err
		}
		totalCount += occurrenceCount
	}
	if totalCount == 0 {
		return 0, problem.Invalid("cycleDays", "no_matching_cycle", "participant %s has no upcoming cycle day that matches", e.participantCode)
	}
	return totalCount, nil
}

// addOccurrences inserts, from today on, the occurrences that series has in cycle but not in
// previous, and returns their number. For a new cycle or a new series, previous is the zero value.
func (e editor) addOccurrences(ctx context.Context, series db.EventSeries, previous, cycle db.Cycle) (int, error) {
	occurrenceCount := 0
	for _, day := range series.CycleDays {
		date := cycle.StartDate.AddDate(0, 0, day-1)
		if !isSeriesDay(series, cycle, day) || isSeriesDay(series, previous, day) || date.Before(e.getToday()) {
			continue
		}
		origin := db.InsertScheduledEventParams{SeriesID: &series.ID, CycleID: &cycle.ID, CycleDay: &day}
		if err := e.insertEvent(ctx, getSeriesTemplate(series), date, origin); err != nil {
			return 0, err
		}
		occurrenceCount++
	}
	return occurrenceCount, nil
}

// syncOccurrences moves, deletes and adds the repeating events of a cycle that changed from previous.
func (e editor) syncOccurrences(ctx context.Context, previous, cycle db.Cycle) error {
	dayCount := localtime.CountDays(previous.StartDate, cycle.StartDate)
	for _, event := range e.listOccurrences(cycle) {
		var err error
		switch {
		case event.StartAt.After(e.tx.Now) && !e.isOccurrenceValid(event, cycle):
			err = e.deleteEvent(ctx, event)
		case dayCount != 0:
			err = e.shiftEvent(ctx, event, dayCount)
		}
		if err != nil {
			return err
		}
	}
	for _, series := range e.series {
		if _, err := e.addOccurrences(ctx, series, previous, cycle); err != nil {
			return err
		}
	}
	return nil
}

// isOccurrenceValid reports whether event's day, and the regimen of its series, still match cycle.
func (e editor) isOccurrenceValid(event db.ScheduledEvent, cycle db.Cycle) bool {
	for _, series := range e.series {
		if series.ID == *event.SeriesID {
			return isSeriesDay(series, cycle, *event.CycleDay)
		}
	}
	return *event.CycleDay <= cycle.LengthDays
}

func (e editor) listOccurrences(cycle db.Cycle) []db.ScheduledEvent {
	return slices.DeleteFunc(slices.Clone(e.events), func(event db.ScheduledEvent) bool {
		return event.CycleID == nil || *event.CycleID != cycle.ID
	})
}

// listLaterOccurrences returns the events of first's series that start after it. first must repeat.
func (e editor) listLaterOccurrences(first db.ScheduledEvent) []db.ScheduledEvent {
	return slices.DeleteFunc(slices.Clone(e.events), func(event db.ScheduledEvent) bool {
		return event.SeriesID == nil || *event.SeriesID != *first.SeriesID || !event.StartAt.After(first.StartAt)
	})
}

// updateSeriesAfter applies template to the occurrences after first, and to those added later.
func (e editor) updateSeriesAfter(ctx context.Context, first db.ScheduledEvent, template eventTemplate) error {
	for _, event := range e.listLaterOccurrences(first) {
		if err := e.updateEvent(ctx, event, template, getEventDate(event, e.zone)); err != nil {
			return err
		}
	}
	return e.tx.UpdateEventSeries(ctx, db.UpdateEventSeriesParams{
		ID: *first.SeriesID, Type: template.eventType, Title: template.title, Note: template.note,
		StartMinute: template.startMinute, DurationMinutes: template.durationMinutes,
	})
}

// endSeriesAfter deletes the occurrences after first, and keeps the series out of later cycles.
func (e editor) endSeriesAfter(ctx context.Context, first db.ScheduledEvent) error {
	for _, event := range e.listLaterOccurrences(first) {
		if err := e.deleteEvent(ctx, event); err != nil {
			return err
		}
	}
	return e.tx.EndEventSeries(ctx, *first.SeriesID)
}
