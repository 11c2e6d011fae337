// Package sdtm lays a dataset out in the shape of CDISC SDTM's QS, VS and CO domains, as CSV files.
package sdtm

import (
	"context"
	"strconv"
	"strings"
	"time"

	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
	"calendula/internal/localtime"
)

// finding is one record of QS or VS.
type finding struct {
	dataset.Day
	test
	sequence int
	studyDay *int
	// groupID is the id of the entry, survey or reading.
	groupID string
	// dateTime is empty if Day.Date says all that is known.
	dateTime               string
	original, originalUnit string
	standard, standardUnit string
	number                 *float64
	reasonNotDone          string
	qualifiers             []qualifier
}

// qualifier is a value for which a domain has no standard variable.
type qualifier struct{ name, label, value, origin string }

type findingLister = dataset.RowLister[finding]

// ListFiles returns the files of the SDTM export.
func ListFiles(d *dataset.Dataset) []archive.File {
	codes := assignTestCodes(d)
	listQuestionnaires := addSequenceNumbers(codes.listQuestionnaireFindings)
	return archive.AppendDictionary(
		buildDomainFile(d, "QS", "Questionnaires: the daily diary and the quality-of-life survey.", listQuestionnaires),
		buildQualifierFile(d, "QS", listQuestionnaires),
		buildDomainFile(d, "VS", "Vital signs: blood pressure, pulse, temperature and steps.", addSequenceNumbers(listVitalSignFindings)),
		// Only readings have qualifiers. They come first in VS, so their sequence numbers are the same.
		buildQualifierFile(d, "VS", addSequenceNumbers(listReadingFindings)),
		buildCommentFile(d),
		buildTestCodeFile(codes),
	)
}

// addSequenceNumbers numbers a participant's findings and sets their study days.
func addSequenceNumbers(listFindings findingLister) findingLister {
	return func(ctx context.Context, records *dataset.Records) ([]finding, error) {
		findings, err := listFindings(ctx, records)
		for index := range findings {
			findings[index].sequence, findings[index].studyDay = index+1, getStudyDay(records, findings[index].Date)
		}
		return findings, err
	}
}

// getStudyDay counts from the first cycle's start. SDTM has no day 0: the day before day 1 is -1.
func getStudyDay(records *dataset.Records, date time.Time) *int {
	startDate, hasCycle := records.GetFirstCycleStart()
	if !hasCycle {
		return nil
	}
	day := localtime.CountDays(startDate, date)
	if day >= 0 {
		day++
	}
	return &day
}

// withNumber returns f with a result that needs no conversion.
func (f finding) withNumber(measured test, value float64, unit string) finding {
	text := formatNumber(value)
	f.test, f.number = measured, &value
	f.original, f.originalUnit, f.standard, f.standardUnit = text, unit, text, unit
	return f
}

func (f finding) withTemperature(measured test, answer dataset.Answer) finding {
	f = f.withNumber(measured, *answer.GetCelsius(), "C")
	f.original, f.originalUnit = formatNumber(*answer.Number), string(*answer.Unit)
	return f
}

func (f finding) withText(measured test, original, standard string) finding {
	f.test, f.original, f.standard = measured, original, standard
	return f
}

func (f finding) withoutResult(measured test, reason string) finding {
	f.test, f.reasonNotDone = measured, reason
	return f
}

func (f finding) getDateTime() string {
	if f.dateTime != "" {
		return f.dateTime
	}
	return f.Date.Format(time.DateOnly)
}

func (f finding) getStatus() string {
	if f.reasonNotDone == "" {
		return ""
	}
	return "NOT DONE"
}

func (f finding) getVisit() string {
	if f.CycleNumber == nil {
		return ""
	}
	return "CYCLE " + strconv.Itoa(*f.CycleNumber)
}

func formatNumber(value float64) string { return strconv.FormatFloat(value, 'f', -1, 64) }

func getFileName(domain string) string { return strings.ToLower(domain) + ".csv" }
