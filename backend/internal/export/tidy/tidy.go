// Package tidy lays a dataset out as CSV files with one observation a row and one variable a column.
package tidy

import (
	"time"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

const codeDescription = "The participant's code on the trial roster. Read it as text: it may have leading zeros."

// ListFiles returns the files of the CSV export.
func ListFiles(d *dataset.Dataset) []archive.File {
	return archive.AppendDictionary(
		buildParticipantsFile(d), buildCyclesFile(d), buildAbsencesFile(d),
		buildEntriesFile(d), buildSymptomsFile(d), buildAnswersFile(d), buildAnnotationsFile(d),
		buildReadingsFile(d), buildStepsFile(d),
		buildSurveysFile(d), buildSurveyAnswersFile(d),
		buildMissionsFile(d), buildAlertsFile(d),
		buildSymptomCodebook(d), buildSurveyCodebook(d),
	)
}

type datedRow interface{ GetDay() dataset.Day }

func newCodeColumn[Row datedRow]() archive.Column[Row] {
	return archive.NewColumn("participant_code", codeDescription, func(r Row) string { return r.GetDay().ParticipantCode })
}

// newDailyCSV returns a file whose first columns locate each row in a participant's treatment.
func newDailyCSV[Row datedRow](name, description string, source archive.Source[Row], columns ...archive.Column[Row]) archive.File {
	return archive.NewCSV(name, description, source, append([]archive.Column[Row]{
		newCodeColumn[Row](),
		archive.NewColumn("date", "The participant's local date.", func(r Row) types.Date { return toDate(r.GetDay().Date) }),
		archive.NewColumn("cycle_number", "The latest cycle that started on or before date. Empty before the first cycle.", func(r Row) *int { return r.GetDay().CycleNumber }),
		archive.NewColumn("cycle_day", "1 on the cycle's start date. Between cycles it exceeds the cycle's length_days.", func(r Row) *int { return r.GetDay().CycleDay }),
	}, columns...)...)
}

func toDate(date time.Time) types.Date { return types.Date{Time: date} }

func getText[Text ~string](text *Text) string {
	if text == nil {
		return ""
	}
	return string(*text)
}
