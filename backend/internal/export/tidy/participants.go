package tidy

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

func buildParticipantsFile(d *dataset.Dataset) archive.File {
	type row = dataset.Participant
	return archive.NewCSV("participants.csv", "One row for each participant who was ever approved.", archive.NewSliceSource(d.Participants),
		archive.NewColumn("participant_code", codeDescription, func(r row) string { return r.ParticipantCode }),
		archive.NewColumn("status", "active, suspended, withdrawn or completed.", func(r row) string { return r.Status }),
		archive.NewColumn("approved_at", "When the enrolment was approved, in UTC.", func(r row) time.Time { return r.ApprovedAt }),
		archive.NewColumn("status_changed_at", "When status took its present value, in UTC.", func(r row) time.Time { return r.StatusChangedAt }),
	)
}

func buildCyclesFile(d *dataset.Dataset) archive.File {
	type row = dataset.Cycle
	return archive.NewCSV("cycles.csv", "One row for each chemotherapy cycle, planned ones included.", dataset.NewSource(d, dataset.ListCycles),
		newCodeColumn[row](),
		archive.NewColumn("cycle_number", "The cycle's number.", func(r row) int { return r.Row.Number }),
		archive.NewColumn("start_date", "Day 1 of the cycle.", func(r row) types.Date { return toDate(r.Row.StartDate) }),
		archive.NewColumn("length_days", "The planned length, from 7 to 42.", func(r row) int { return r.Row.LengthDays }),
		archive.NewColumn("regimen", "The regimen, as the coordinator entered it.", func(r row) string { return r.Row.Regimen }),
	)
}

func buildAbsencesFile(d *dataset.Dataset) archive.File {
	type row = dataset.Absence
	return archive.NewCSV("absences.csv", "One row for each period in which staff expected no entries, such as a hospital stay.", dataset.NewSource(d, dataset.ListAbsences),
		newCodeColumn[row](),
		archive.NewColumn("start_date", "The first day of the absence.", func(r row) types.Date { return toDate(r.Row.StartDate) }),
		archive.NewColumn("end_date", "The last day of the absence.", func(r row) types.Date { return toDate(r.Row.EndDate) }),
	)
}
