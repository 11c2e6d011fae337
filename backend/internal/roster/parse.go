package roster

import (
	"bytes"
	"cmp"
	"slices"
	"strings"
	"time"
	"unicode/utf8"

	"calendula/internal/api"
)

// MaxFileBytes is the size limit of a roster file.
const MaxFileBytes = 10 << 20

// Row is one valid row of a roster file. Name and Phone may be empty.
type Row struct {
	// Number is the line or sheet row, counted from 1.
	Number    int
	Code      string
	BirthDate time.Time
	Name      string
	Phone     string
}

// Options are what Parse cannot learn from the file.
type Options struct {
	// DateOrder says how to read 03/04/1961. If it is empty, a row of the file must settle the order.
	DateOrder api.RosterDateOrder
	// Today is the latest plausible date of birth.
	Today time.Time
}

// Parse reads a CSV or XLSX roster. It returns every row, or a Faults error that names each bad one.
func Parse(content []byte, options Options) ([]Row, error) {
	records, faults := readRecords(content)
	if len(records) == 0 && faults == nil {
		return nil, newFileFault(api.RosterFaultCauseNoRows)
	}
	parser := rowParser{today: options.Today, dateOrder: options.DateOrder, rowNumbersByCode: map[string]int{}, faults: faults}
	if parser.dateOrder == "" {
		parser.dateOrder, parser.dateOrderRowNumber = findDateOrder(records)
	}
	rows := make([]Row, len(records))
	for index, record := range records {
		rows[index] = parser.parseRow(record)
	}
	if parser.faults != nil {
		slices.SortStableFunc(parser.faults, func(a, b api.RosterFault) int { return cmp.Compare(a.RowNumber, b.RowNumber) })
		return nil, parser.faults
	}
	return rows, nil
}

func readRecords(content []byte) ([]record, Faults) {
	switch {
	case len(content) > MaxFileBytes:
		return nil, newFileFault(api.RosterFaultCauseFileTooLarge)
	case bytes.HasPrefix(content, oleSignature):
		return nil, newFileFault(api.RosterFaultCauseUnreadableWorkbook)
	case bytes.HasPrefix(content, zipSignature):
		return readXLSX(content)
	default:
		return readCSV(content)
	}
}

// findDateOrder returns the order of the first date that is valid in only one, and its row.
func findDateOrder(records []record) (order api.RosterDateOrder, rowNumber int) {
	for _, record := range records {
		if readings, cause := readDate(record.birthDate); cause == "" && readings.getRequiredOrder() != "" {
			return readings.getRequiredOrder(), record.rowNumber
		}
	}
	return "", 0
}

// rowParser validates the records of one file, and collects their faults.
type rowParser struct {
	today     time.Time
	dateOrder api.RosterDateOrder
	// dateOrderRowNumber is the row that settled dateOrder, or 0 if the caller stated it.
	dateOrderRowNumber int
	rowNumbersByCode   map[string]int
	faults             Faults
}

func (p *rowParser) parseRow(record record) Row {
	report := func(cause api.RosterFaultCause, value string, otherRowNumber int) {
		if strings.ContainsRune(value, utf8.RuneError) {
			cause = api.RosterFaultCauseInvalidEncoding
		}
		if cause != "" {
			fault := newFault(record.rowNumber, cause, value)
			fault.OtherRowNumber = otherRowNumber
			p.faults = append(p.faults, fault)
		}
	}
	if firstRowNumber, isDuplicate := p.rowNumbersByCode[record.code]; isDuplicate && record.code != "" {
		report(api.RosterFaultCauseDuplicateCode, record.code, firstRowNumber)
	} else {
		p.rowNumbersByCode[record.code] = record.rowNumber
		report(checkCode(record.code), record.code, 0)
	}
	birthDate, cause := p.parseBirthDate(record.birthDate)
	if cause == api.RosterFaultCauseMixedDateOrder {
		report(cause, record.birthDate, p.dateOrderRowNumber)
	} else {
		report(cause, record.birthDate, 0)
	}
	report(checkName(record.name), record.name, 0)
	report(checkPhone(record.phone), record.phone, 0)
	return Row{Number: record.rowNumber, Code: record.code, BirthDate: birthDate, Name: record.name, Phone: record.phone}
}

func (p *rowParser) parseBirthDate(text string) (time.Time, api.RosterFaultCause) {
	readings, cause := readDate(text)
	if cause != "" {
		return time.Time{}, cause
	}
	date := readings.dayFirst
	if p.dateOrder == api.RosterDateOrderMonthFirst {
		date = readings.monthFirst
	}
	switch {
	case p.dateOrder == "" && !readings.dayFirst.Equal(readings.monthFirst):
		return time.Time{}, api.RosterFaultCauseAmbiguousDate
	case date.IsZero() && p.dateOrderRowNumber != 0:
		return time.Time{}, api.RosterFaultCauseMixedDateOrder
	case date.IsZero():
		return time.Time{}, api.RosterFaultCauseInvalidDate
	default:
		return date, checkBirthDate(date, p.today)
	}
}
