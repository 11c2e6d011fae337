package tidy

import (
	"time"

	"github.com/google/uuid"

	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

func buildReadingsFile(d *dataset.Dataset) archive.File {
	type row = dataset.Reading
	return newDailyCSV("readings.csv", "One row for each blood pressure reading.", dataset.NewSource(d, dataset.ListReadings),
		archive.NewColumn("reading_id", "Identifies the reading.", func(r row) uuid.UUID { return r.Row.ID }),
		archive.NewColumn("measured_at", "When it was measured, in UTC.", func(r row) time.Time { return r.Row.MeasuredAt }),
		archive.NewColumn("time_zone", "The phone's IANA time zone.", func(r row) string { return r.Row.TimeZone }),
		archive.NewColumn("time_quality", "exact; estimated if measured_at is the time of import; unreliable if the reported time was implausible.", func(r row) string { return r.Row.TimeQuality }),
		archive.NewColumn("systolic", "In mmHg.", func(r row) int { return r.Row.Systolic }),
		archive.NewColumn("diastolic", "In mmHg.", func(r row) int { return r.Row.Diastolic }),
		archive.NewColumn("pulse", "In beats a minute. Empty if not measured.", func(r row) *int { return r.Row.Pulse }),
		archive.NewColumn("source", "device if imported from the monitor, or manual if typed.", func(r row) string { return r.Row.Source }),
		archive.NewColumn("is_urgent", "The reading crossed one of the site's thresholds.", func(r row) bool { return r.Row.IsUrgent }),
		archive.NewColumn("received_at", "When the server received it, in UTC.", func(r row) time.Time { return r.Row.ReceivedAt }),
	)
}

func buildStepsFile(d *dataset.Dataset) archive.File {
	type row = dataset.StepTotal
	return newDailyCSV("steps.csv", "One row for each day with a step total. A day with no data has no row.", dataset.NewSource(d, dataset.ListStepTotals),
		archive.NewColumn("steps", "The total in the phone's health store.", func(r row) int { return r.Row.Steps }),
		archive.NewColumn("recorded_at", "When the phone read the total, in UTC. If date had not ended, the total covers part of the day.", func(r row) time.Time { return r.Row.RecordedAt }),
	)
}
