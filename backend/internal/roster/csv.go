package roster

import (
	"encoding/csv"
	"errors"
	"strings"

	"golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"

	"calendula/internal/api"
)

var (
	delimiters = []rune{',', ';', '\t', '|'}
	// encoding/csv does not end a line at a lone CR, which Excel's "CSV (Macintosh)" writes.
	lineEndingReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n")
)

// readCSV uses the first delimiter with which the file has a header.
func readCSV(content []byte) ([]record, Faults) {
	decoded, _, err := transform.Bytes(unicode.BOMOverride(unicode.UTF8.NewDecoder()), content)
	if err != nil {
		return nil, newFileFault(api.RosterFaultCauseInvalidEncoding)
	}
	text := lineEndingReplacer.Replace(string(decoded))
	for _, delimiter := range delimiters {
		table, faults := readDelimited(text, delimiter)
		if faults != nil || table.header != nil {
			return table.records, faults
		}
	}
	return nil, newFileFault(api.RosterFaultCauseMissingHeader)
}

// readDelimited is strict about quotes: an unclosed one would otherwise absorb the rows below it.
func readDelimited(text string, delimiter rune) (table, Faults) {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.TrimLeadingSpace = delimiter, -1, delimiter != '\t'
	var result table
	var faults Faults
	for len(faults) < maxRowCount {
		cells, err := reader.Read()
		if parseErr, isMalformed := errors.AsType[*csv.ParseError](err); isMalformed {
			if result.header != nil {
				faults = append(faults, newFault(parseErr.StartLine, api.RosterFaultCauseMalformedQuotes, ""))
			}
			continue
		}
		// A strings.Reader fails only with io.EOF.
		if err != nil {
			break
		}
		rowNumber, _ := reader.FieldPos(0)
		if result.canSkipRest(rowNumber) {
			break
		}
		if extraText := findExtraText(cells, result.header); extraText != "" {
			faults = append(faults, newFault(rowNumber, api.RosterFaultCauseExtraCells, extraText))
		} else if fileFaults := result.addRow(rowNumber, cells); fileFaults != nil {
			return table{}, fileFaults
		}
	}
	return result, faults
}

// findExtraText returns text beyond the header's width, which means that the row's cells have shifted.
func findExtraText(cells, header []string) string {
	if header == nil || len(cells) <= len(header) {
		return ""
	}
	return findText(cells[len(header):])
}
