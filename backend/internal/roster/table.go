package roster

import (
	"regexp"
	"slices"
	"strings"

	"calendula/internal/api"
)

const (
	maxRowCount = 50_000
	// maxHeaderRowNumber bounds the title and empty rows above the header.
	maxHeaderRowNumber = 100
)

type column int

const (
	codeColumn column = iota
	birthDateColumn
	nameColumn
	phoneColumn
)

// headingsByColumn lists the accepted headings, as normalizeHeading returns them.
var headingsByColumn = map[column][]string{
	codeColumn: {
		"participantcode", "participantid", "participantnumber", "participantno", "code",
		"subjectcode", "subjectid", "subjectnumber", "subjid", "patientcode",
	},
	birthDateColumn: {"birthdate", "dateofbirth", "dob", "birthday", "born", "brthdtc"},
	nameColumn:      {"name", "fullname", "participantname", "patientname"},
	phoneColumn:     {"phone", "phonenumber", "telephone", "telephonenumber", "tel", "mobile", "mobilenumber"},
}

// headingNoisePattern matches a remark in brackets, and anything but letters and digits.
var headingNoisePattern = regexp.MustCompile(`\(.*\)|\[.*\]|[^\pL\pN]`)

// record is the normalised text of one row's known columns.
type record struct {
	rowNumber                    int
	code, birthDate, name, phone string
}

// table collects the records of a CSV file or a worksheet, which is fed to it row by row.
type table struct {
	// header is nil until the header row has been found.
	header          []string
	indexesByColumn map[column]int
	records         []record
}

// addRow skips empty rows, rows above the header and repeats of the header.
func (t *table) addRow(rowNumber int, cells []string) Faults {
	if t.header == nil {
		return t.detectHeader(rowNumber, cells)
	}
	if findText(cells) == "" || slices.Equal(cells, t.header) {
		return nil
	}
	if len(t.records) == maxRowCount {
		return newFileFault(api.RosterFaultCauseTooManyRows)
	}
	t.records = append(t.records, record{
		rowNumber: rowNumber,
		code:      NormalizeCode(t.getCell(cells, codeColumn)),
		birthDate: normalizeText(t.getCell(cells, birthDateColumn)),
		name:      normalizeText(t.getCell(cells, nameColumn)),
		phone:     normalizeText(t.getCell(cells, phoneColumn)),
	})
	return nil
}

// canSkipRest reports whether rowNumber is too far down for a header that is still missing.
func (t *table) canSkipRest(rowNumber int) bool {
	return t.header == nil && rowNumber > maxHeaderRowNumber
}

func (t *table) detectHeader(rowNumber int, cells []string) Faults {
	indexesByColumn := map[column]int{}
	var duplicateHeading string
	for index, cell := range cells {
		heading := normalizeHeading(cell)
		for column, headings := range headingsByColumn {
			if !slices.Contains(headings, heading) {
				continue
			}
			if _, isDuplicate := indexesByColumn[column]; isDuplicate {
				duplicateHeading = cell
			}
			indexesByColumn[column] = index
		}
	}
	_, hasCode := indexesByColumn[codeColumn]
	_, hasBirthDate := indexesByColumn[birthDateColumn]
	if !hasCode || !hasBirthDate {
		return nil
	}
	if duplicateHeading != "" {
		return Faults{newFault(rowNumber, api.RosterFaultCauseDuplicateColumn, duplicateHeading)}
	}
	t.header, t.indexesByColumn = cells, indexesByColumn
	return nil
}

func (t *table) getCell(cells []string, column column) string {
	index, isPresent := t.indexesByColumn[column]
	if !isPresent || index >= len(cells) {
		return ""
	}
	return cells[index]
}

func normalizeHeading(cell string) string {
	return headingNoisePattern.ReplaceAllString(strings.ToLower(cell), "")
}

// findText returns the text of the first cell that has any, or "".
func findText(cells []string) string {
	for _, cell := range cells {
		if text := normalizeText(cell); text != "" {
			return text
		}
	}
	return ""
}
