package dataset

import (
	"context"
	"time"

	"github.com/google/uuid"

	"calendula/internal/db"
)

// Dated is a stored row with its position in the participant's treatment.
type Dated[Row any] struct {
	Day
	Row Row
}

// The records that need no decoding.
type (
	Annotation = Dated[db.ListExportAnnotationsRow]
	Reading    = Dated[db.ListExportReadingsRow]
	StepTotal  = Dated[db.ListExportStepTotalsRow]
	Alert      = Dated[db.ListExportAlertsRow]
	Absence    = Dated[db.ListExportAbsencesRow]
	Cycle      = Dated[db.Cycle]
)

// rangeParams has the fields of each query that reads one participant's rows between two dates.
type rangeParams = struct {
	ParticipantID uuid.UUID
	FirstDate     time.Time
	LastDate      time.Time
}

func listDated[Params ~rangeParams, Row any](
	ctx context.Context, r *Records, runQuery func(context.Context, Params) ([]Row, error), getDate func(Row) time.Time,
) ([]Dated[Row], error) {
	rows, err := runLocked(ctx, r.dataset, runQuery, Params{ParticipantID: r.Participant.ID, FirstDate: r.dataset.firstDate, LastDate: r.dataset.lastDate})
	dated := make([]Dated[Row], len(rows))
	for index, row := range rows {
		dated[index] = Dated[Row]{Day: r.LocateDate(getDate(row)), Row: row}
	}
	return dated, err
}

// ListAnnotations returns the staff's annotations of the entries in scope.
func ListAnnotations(ctx context.Context, r *Records) ([]Annotation, error) {
	return listDated(ctx, r, r.dataset.queries.ListExportAnnotations, func(row db.ListExportAnnotationsRow) time.Time { return row.Date })
}

// ListReadings returns the blood pressure readings in scope.
func ListReadings(ctx context.Context, r *Records) ([]Reading, error) {
	return listDated(ctx, r, r.dataset.queries.ListExportReadings, func(row db.ListExportReadingsRow) time.Time { return row.Date })
}

// ListStepTotals returns the daily step totals in scope.
func ListStepTotals(ctx context.Context, r *Records) ([]StepTotal, error) {
	return listDated(ctx, r, r.dataset.queries.ListExportStepTotals, func(row db.ListExportStepTotalsRow) time.Time { return row.Date })
}

// ListAlerts returns the alerts of the entries and readings in scope.
func ListAlerts(ctx context.Context, r *Records) ([]Alert, error) {
	return listDated(ctx, r, r.dataset.queries.ListExportAlerts, func(row db.ListExportAlertsRow) time.Time { return row.Date })
}

// ListAbsences returns the absences that overlap the scope's dates.
func ListAbsences(ctx context.Context, r *Records) ([]Absence, error) {
	return listDated(ctx, r, r.dataset.queries.ListExportAbsences, func(row db.ListExportAbsencesRow) time.Time { return row.StartDate })
}

// ListCycles returns the cycles to which a date in scope belongs.
func ListCycles(_ context.Context, r *Records) ([]Cycle, error) {
	var cycles []Cycle
	for index, row := range r.cycles {
		isSuperseded := index+1 < len(r.cycles) && !r.cycles[index+1].StartDate.After(r.dataset.firstDate)
		if !isSuperseded && !row.StartDate.After(r.dataset.lastDate) {
			cycles = append(cycles, Cycle{Day: r.LocateDate(row.StartDate), Row: row})
		}
	}
	return cycles, nil
}
