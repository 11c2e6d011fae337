package roster

import (
	"fmt"
	"strconv"
	"strings"

	"calendula/internal/api"
)

// maxQuotedLength bounds the characters of a cell that a fault repeats.
const maxQuotedLength = 80

// messagesByCause words each cause. {value} and {otherRow} stand for the fault's fields.
var messagesByCause = map[api.RosterFaultCause]string{
	api.RosterFaultCauseFileTooLarge:       "the file exceeds 10 MB",
	api.RosterFaultCauseUnreadableWorkbook: "the file is damaged, encrypted or not an XLSX workbook; save it as XLSX or CSV",
	api.RosterFaultCauseWorkbookTooLarge:   "the workbook expands beyond the size limit; save only the roster, as CSV",
	api.RosterFaultCauseSeveralSheets:      "more than one sheet holds a roster ({value}); keep one",
	api.RosterFaultCauseMissingHeader:      "no header row names both a participant_code and a birth_date column",
	api.RosterFaultCauseDuplicateColumn:    "column {value} duplicates an earlier column; remove or rename one",
	api.RosterFaultCauseNoRows:             "the file has no rows below its header",
	api.RosterFaultCauseTooManyRows:        "the file has more than 50,000 rows",
	api.RosterFaultCauseMalformedQuotes:    "a quotation mark is unclosed or misplaced",
	api.RosterFaultCauseExtraCells:         "the row has more cells than the header, from {value}; quote any value that contains the delimiter",
	api.RosterFaultCauseInvalidEncoding:    "{value} is not valid UTF-8, as when Excel saves an accented letter in a plain CSV file; save the file as CSV UTF-8 or XLSX",
	api.RosterFaultCauseMissingCode:        "the participant code is missing",
	api.RosterFaultCauseInvalidCode:        "participant code {value} is invalid; use up to 64 letters, digits, spaces and - _ . /",
	api.RosterFaultCauseDuplicateCode:      "duplicate participant code {value}, first used in row {otherRow}",
	api.RosterFaultCauseMissingDate:        "the date of birth is missing",
	api.RosterFaultCauseInvalidDate:        "date of birth {value} is not a valid date; write it as YYYY-MM-DD",
	api.RosterFaultCauseTwoDigitYear:       "date of birth {value} has no four-digit year; write it as YYYY-MM-DD",
	api.RosterFaultCauseImplausibleDate:    "date of birth {value} is before 1900 or in the future",
	api.RosterFaultCauseAmbiguousDate:      "date of birth {value} is ambiguous: no row settles the order of day and month; state the date order or write YYYY-MM-DD",
	api.RosterFaultCauseMixedDateOrder:     "date of birth {value} has day and month in the opposite order to row {otherRow}",
	api.RosterFaultCauseNameTooLong:        "name {value} exceeds 120 characters",
	api.RosterFaultCauseInvalidPhone:       "phone number {value} is invalid; use up to 32 digits, spaces and + ( ) - .",
	api.RosterFaultCauseOtherSite:          "participant code {value} is on another site's roster",
	api.RosterFaultCauseRowClaimed:         "participant {value} has enrolled with another date of birth",
}

// Faults is the error of a file that cannot be imported. Its text has one line a fault.
type Faults []api.RosterFault

func (f Faults) Error() string {
	lines := make([]string, len(f))
	for index, fault := range f {
		lines[index] = describeFault(fault)
	}
	return strings.Join(lines, "\n")
}

func describeFault(fault api.RosterFault) string {
	message := strings.ReplaceAll(messagesByCause[fault.Cause], "{otherRow}", strconv.Itoa(fault.OtherRowNumber))
	message = strings.ReplaceAll(message, "{value}", strconv.Quote(fault.Value))
	if fault.RowNumber == 0 {
		return message
	}
	return fmt.Sprintf("row %d: %s", fault.RowNumber, message)
}

func newFault(rowNumber int, cause api.RosterFaultCause, value string) api.RosterFault {
	return api.RosterFault{RowNumber: rowNumber, Cause: cause, Value: fmt.Sprintf("%.*s", maxQuotedLength, value)}
}

func newFileFault(cause api.RosterFaultCause) Faults { return Faults{{Cause: cause}} }
