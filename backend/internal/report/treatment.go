package report

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/service"
)

// period is a cycle that has begun, with the days between its end and the next cycle.
type period struct {
	cycle    api.Cycle
	lastDate time.Time
}

// treatment is one participant's periods, oldest first, as of today in her time zone.
type treatment struct {
	participantID uuid.UUID
	participant   db.GetReportParticipantRow
	today         time.Time
	periods       []period
}

func loadTreatment(ctx context.Context, deps *service.Dependencies, participantID uuid.UUID) (treatment, error) {
	participant, err := deps.Queries.GetReportParticipant(ctx, participantID)
	if err != nil {
		return treatment{}, fmt.Errorf("read participant %s: %w", participantID, err)
	}
	cycles, err := deps.Queries.ListCycles(ctx, participantID)
	if err != nil {
		return treatment{}, fmt.Errorf("list cycles: %w", err)
	}
	today := localtime.GetDateInZone(deps.Now(), participant.TimeZone)
	return treatment{participantID: participantID, participant: participant, today: today, periods: listPeriods(cycles, today)}, nil
}

func listPeriods(cycles []db.Cycle, today time.Time) []period {
	var periods []period
	for index, row := range cycles {
		if row.StartDate.After(today) {
			break
		}
		// After a flight west, an entry can be dated tomorrow. A later date comes from a wrong clock.
		lastDate := today.AddDate(0, 0, 1)
		if index+1 < len(cycles) && !cycles[index+1].StartDate.After(lastDate) {
			lastDate = cycles[index+1].StartDate.AddDate(0, 0, -1)
		}
		cycle := api.Cycle{ID: row.ID, Number: row.Number, StartDate: types.Date{Time: row.StartDate}, LengthDays: row.LengthDays, Regimen: row.Regimen}
		periods = append(periods, period{cycle: cycle, lastDate: lastDate})
	}
	return periods
}

// buildReports returns a report for each of the consecutive periods, compared with the one before.
func (t treatment) buildReports(ctx context.Context, queries *db.Queries, periods []period) ([]api.CycleReport, error) {
	reports := make([]api.CycleReport, len(periods))
	if len(periods) == 0 {
		return reports, nil
	}
	data, err := t.loadDiary(ctx, queries, periods[0].cycle.StartDate.Time, periods[len(periods)-1].lastDate)
	if err != nil {
		return nil, err
	}
	for index, p := range periods {
		reports[index] = summarisePeriod(p, data, t.today)
		reports[index].ParticipantName, reports[index].ParticipantCode = t.participant.Name, t.participant.ParticipantCode
		if index > 0 {
			addComparison(&reports[index], reports[index-1])
		}
	}
	return reports, nil
}
