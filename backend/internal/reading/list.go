package reading

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/localtime"
)

const defaultPageSize = 100

func listReadings(ctx context.Context, queries *db.Queries, participantID uuid.UUID, beforeID *uuid.UUID, limit *int) (api.ReadingPage, error) {
	pageSize := defaultPageSize
	if limit != nil {
		pageSize = *limit
	}
	rows, err := queries.ListReadings(ctx, db.ListReadingsParams{ParticipantID: participantID, BeforeID: beforeID, RowLimit: pageSize + 1})
	if err != nil {
		return api.ReadingPage{}, fmt.Errorf("list readings: %w", err)
	}
	page := api.ReadingPage{Items: []api.Reading{}}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextCursor = &rows[pageSize-1].ID
	}
	for _, row := range rows {
		page.Items = append(page.Items, api.Reading{
			ID: row.ID, Date: types.Date{Time: row.Date}, MeasuredAt: row.MeasuredAt.UTC(), TimeQuality: api.ReadingTimeQuality(row.TimeQuality),
			Systolic: row.Systolic, Diastolic: row.Diastolic, Pulse: row.Pulse, IsUrgent: row.IsUrgent,
			Source: api.ReadingSource(row.Source), DeviceSerial: row.DeviceSerial, DeviceTime: row.DeviceTime,
		})
	}
	return page, nil
}

// buildVitals returns the dayCount days that end on the participant's today.
func buildVitals(ctx context.Context, queries *db.Queries, participantID uuid.UUID, dayCount int, now time.Time) (api.Vitals, error) {
	participant, err := queries.GetReadingContext(ctx, participantID)
	if err != nil {
		return api.Vitals{}, fmt.Errorf("read time zone: %w", err)
	}
	lastDate := localtime.GetDateInZone(now, participant.TimeZone)
	firstDate := lastDate.AddDate(0, 0, 1-dayCount)
	means, err := queries.ListDailyReadingMeans(ctx, db.ListDailyReadingMeansParams{ParticipantID: participantID, FirstDate: firstDate, LastDate: lastDate})
	if err != nil {
		return api.Vitals{}, fmt.Errorf("list daily means: %w", err)
	}
	totals, err := queries.ListStepTotalsInRange(ctx, db.ListStepTotalsInRangeParams{ParticipantID: participantID, FirstDate: firstDate, LastDate: lastDate})
	if err != nil {
		return api.Vitals{}, fmt.Errorf("list step totals: %w", err)
	}
	days := make([]api.VitalsDay, dayCount)
	for index := range days {
		days[index].Date = types.Date{Time: firstDate.AddDate(0, 0, index)}
	}
	for _, mean := range means {
		day := &days[localtime.CountDays(firstDate, mean.Date)]
		day.Systolic, day.Diastolic = &mean.Systolic, &mean.Diastolic
		if mean.Pulse > 0 {
			day.Pulse = &mean.Pulse
		}
	}
	for _, total := range totals {
		days[localtime.CountDays(firstDate, total.Date)].Steps = &total.Steps
	}
	return api.Vitals{TimeZone: participant.TimeZone, Days: days}, nil
}
