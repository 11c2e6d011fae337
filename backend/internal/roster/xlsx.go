package roster

import (
	"bytes"
	"errors"
	"strconv"
	"strings"
	"time"

	"github.com/xuri/excelize/v2"

	"calendula/internal/api"
)

var (
	zipSignature = []byte("PK\x03\x04")
	// oleSignature starts an XLS file, and also an encrypted XLSX file.
	oleSignature = []byte("\xd0\xcf\x11\xe0")
)

// workbookReader reads worksheets within one budget for the cells that they expand to.
type workbookReader struct {
	file          *excelize.File
	uses1904Dates bool
	expandedBytes int
}

// readXLSX returns the records of the only visible sheet that has a roster.
func readXLSX(content []byte) (records []record, faults Faults) {
	// A panic inside excelize on a damaged workbook must not end check-roster without a message.
	defer func() {
		if recover() != nil {
			records, faults = nil, newFileFault(api.RosterFaultCauseUnreadableWorkbook)
		}
	}()
	records, err := readWorkbook(content)
	if known, isKnown := errors.AsType[Faults](err); isKnown {
		return nil, known
	}
	if err != nil {
		return nil, newFileFault(api.RosterFaultCauseUnreadableWorkbook)
	}
	return records, nil
}

func readWorkbook(content []byte) ([]record, error) {
	if err := checkWorkbookSize(content); err != nil {
		return nil, err
	}
	// With equal limits, excelize writes no part of the roster to a temporary file.
	file, err := excelize.OpenReader(bytes.NewReader(content), excelize.Options{UnzipSizeLimit: maxExpandedBytes, UnzipXMLSizeLimit: maxExpandedBytes})
	if err != nil {
		return nil, err
	}
	defer file.Close()
	properties, err := file.GetWorkbookProps()
	if err != nil {
		return nil, err
	}
	reader := workbookReader{file: file, uses1904Dates: properties.Date1904 != nil && *properties.Date1904}
	return reader.findRoster()
}

func (r *workbookReader) findRoster() ([]record, error) {
	var records []record
	var sheetNames []string
	var hasHeader bool
	for _, sheetName := range r.file.GetSheetList() {
		sheet, err := r.readSheet(sheetName)
		if err != nil {
			return nil, err
		}
		hasHeader = hasHeader || sheet.header != nil
		if len(sheet.records) > 0 {
			records, sheetNames = sheet.records, append(sheetNames, sheetName)
		}
	}
	switch {
	case len(sheetNames) > 1:
		return nil, Faults{newFault(0, api.RosterFaultCauseSeveralSheets, strings.Join(sheetNames, ", "))}
	case !hasHeader && r.file.SheetCount == 0:
		// Another zipped format, such as ODS.
		return nil, newFileFault(api.RosterFaultCauseUnreadableWorkbook)
	case !hasHeader:
		return nil, newFileFault(api.RosterFaultCauseMissingHeader)
	default:
		return records, nil
	}
}

// readSheet reads each row twice: a code needs its displayed text, which has the leading zeros,
// and a date needs its raw value, which has the century and a known order.
func (r *workbookReader) readSheet(sheetName string) (sheet table, err error) {
	if isVisible, err := r.file.GetSheetVisible(sheetName); err != nil || !isVisible {
		return table{}, err
	}
	displayedRows, err := r.file.Rows(sheetName)
	if err != nil {
		return table{}, err
	}
	defer displayedRows.Close()
	rawRows, err := r.file.Rows(sheetName)
	if err != nil {
		return table{}, err
	}
	defer rawRows.Close()
	for rowNumber := 1; displayedRows.Next() && rawRows.Next() && !sheet.canSkipRest(rowNumber); rowNumber++ {
		cells, err := r.readCells(displayedRows, excelize.Options{})
		if err != nil {
			return table{}, err
		}
		rawCells, err := r.readCells(rawRows, excelize.Options{RawCellValue: true})
		if err != nil {
			return table{}, err
		}
		if index, isKnown := sheet.indexesByColumn[birthDateColumn]; isKnown && index < min(len(cells), len(rawCells)) {
			cells[index] = r.formatDateCell(cells[index], rawCells[index])
		}
		if faults := sheet.addRow(rowNumber, cells); faults != nil {
			return table{}, faults
		}
	}
	return sheet, displayedRows.Error()
}

func (r *workbookReader) readCells(rows *excelize.Rows, options excelize.Options) ([]string, error) {
	cells, err := rows.Columns(options)
	for _, cell := range cells {
		r.expandedBytes += cellOverheadBytes + len(cell)
	}
	// Each row is read twice.
	if r.expandedBytes > 2*maxExpandedBytes {
		return nil, newFileFault(api.RosterFaultCauseWorkbookTooLarge)
	}
	return cells, err
}

// formatDateCell returns a date cell as YYYY-MM-DD. A number that is displayed as a number is not
// taken for a date serial: it may be a year or an age.
func (r *workbookReader) formatDateCell(displayed, raw string) string {
	if _, err := strconv.ParseFloat(strings.ReplaceAll(normalizeText(displayed), ",", ""), 64); err == nil {
		return displayed
	}
	serial, err := strconv.ParseFloat(raw, 64)
	if err != nil {
		return raw
	}
	date, err := excelize.ExcelDateToTime(serial, r.uses1904Dates)
	if err != nil {
		return raw
	}
	return date.Format(time.DateOnly)
}
