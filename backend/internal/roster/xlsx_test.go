package roster_test

import (
	"archive/zip"
	"bytes"
	"fmt"
	"image"
	"image/png"
	"io"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/xuri/excelize/v2"

	"calendula/dev/servertest"
)

const (
	sheetName = "Sheet1"
	sheetPart = "xl/worksheets/sheet1.xml"
)

// birthDate is ambiguous when it is displayed in numbers.
var birthDate = time.Date(1961, time.March, 4, 0, 0, 0, 0, time.UTC)

func buildWorkbook(t testing.TB, rows ...[]any) *excelize.File {
	t.Helper()
	file := excelize.NewFile()
	for index, row := range append([][]any{{"Participant code", "Date of birth"}}, rows...) {
		require.NoError(t, file.SetSheetRow(sheetName, fmt.Sprintf("A%d", index+1), &row))
	}
	return file
}

func writeWorkbook(t testing.TB, file *excelize.File) []byte {
	t.Helper()
	content, err := file.WriteToBuffer()
	require.NoError(t, err)
	return content.Bytes()
}

func setNumberFormat(t *testing.T, file *excelize.File, cell, format string) {
	t.Helper()
	styleID, err := file.NewStyle(&excelize.Style{CustomNumFmt: &format})
	require.NoError(t, err)
	require.NoError(t, file.SetCellStyle(sheetName, cell, cell, styleID))
}

// repeatedXML is a part whose body is one fragment, count times.
type repeatedXML struct {
	prefix, fragment, suffix string
	count                    int
}

func buildSheetXML(rowXML string, rowCount int) repeatedXML {
	return repeatedXML{prefix: "<worksheet><sheetData>", fragment: rowXML, count: rowCount, suffix: "</sheetData></worksheet>"}
}

// replaceParts returns a valid workbook in which the named parts are replaced or added.
func replaceParts(t *testing.T, parts map[string]repeatedXML) []byte {
	t.Helper()
	original := writeWorkbook(t, buildWorkbook(t))
	source, err := zip.NewReader(bytes.NewReader(original), int64(len(original)))
	require.NoError(t, err)
	var content bytes.Buffer
	target := zip.NewWriter(&content)
	for _, part := range source.File {
		if _, isReplaced := parts[part.Name]; !isReplaced {
			require.NoError(t, target.Copy(part))
		}
	}
	for name, replacement := range parts {
		writer, err := target.Create(name)
		require.NoError(t, err)
		writeText := func(text string) {
			_, err := io.WriteString(writer, text)
			require.NoError(t, err)
		}
		writeText(replacement.prefix)
		for range replacement.count {
			writeText(replacement.fragment)
		}
		writeText(replacement.suffix)
	}
	require.NoError(t, target.Close())
	return content.Bytes()
}

func TestParseReadsDateCellInAnyFormat(t *testing.T) {
	t.Parallel()
	for _, format := range []string{"mm-dd-yy", "dd/mm/yyyy", "d.m.yy", "mmm yy", "yyyymmdd"} {
		file := buildWorkbook(t, []any{"A", birthDate})
		setNumberFormat(t, file, "B2", format)

		assert.Equal(t, []string{"A,1961-03-04"}, parseLines(t, writeWorkbook(t, file)), format)
	}
}

func TestParseReads1904DateSystem(t *testing.T) {
	t.Parallel()
	file := buildWorkbook(t, []any{"A", 20882})
	require.NoError(t, file.SetWorkbookProps(&excelize.WorkbookPropsOptions{Date1904: new(true)}))
	setNumberFormat(t, file, "B2", "dd/mm/yyyy")

	assert.Equal(t, []string{"A,1961-03-04"}, parseLines(t, writeWorkbook(t, file)))
}

func TestParseKeepsDisplayedLeadingZeros(t *testing.T) {
	t.Parallel()
	file := buildWorkbook(t, []any{93, birthDate})
	setNumberFormat(t, file, "A2", "0000")

	assert.Equal(t, []string{"0093,1961-03-04"}, parseLines(t, writeWorkbook(t, file)))
}

func TestParseDoesNotTakeYearForDateSerial(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"2 invalid_date"}, listFaults(t, writeWorkbook(t, buildWorkbook(t, []any{"A", 1961}))))
}

func TestParseCountsEmptySheetRows(t *testing.T) {
	t.Parallel()
	file := buildWorkbook(t, []any{"A", birthDate}, nil, nil, []any{"B"})

	assert.Equal(t, []string{"5 missing_date"}, listFaults(t, writeWorkbook(t, file)))
}

func TestParseFindsRosterAfterCoverSheet(t *testing.T) {
	t.Parallel()
	file := buildWorkbook(t, []any{"A", birthDate})
	_, err := file.NewSheet("Cover")
	require.NoError(t, err)
	require.NoError(t, file.MoveSheet("Cover", sheetName))

	assert.Equal(t, []string{"A,1961-03-04"}, parseLines(t, writeWorkbook(t, file)))
}

func TestParseRefusesTwoRosterSheets(t *testing.T) {
	t.Parallel()
	file := buildWorkbook(t, []any{"A", birthDate})
	copyIndex, err := file.NewSheet("Copy")
	require.NoError(t, err)
	require.NoError(t, file.CopySheet(0, copyIndex))

	assert.Equal(t, []string{"0 several_sheets"}, listFaults(t, writeWorkbook(t, file)))
}

func TestParseRefusesTruncatedSheet(t *testing.T) {
	t.Parallel()
	content := replaceParts(t, map[string]repeatedXML{sheetPart: {prefix: `<worksheet><sheetData><row><c t="s"><v>0</v></c><c`}})

	assert.Equal(t, []string{"0 unreadable_workbook"}, listFaults(t, content))
}

func TestParseRefusesExpandingWorkbookInBoundedMemory(t *testing.T) {
	longString := repeatedXML{prefix: "<sst><si><t>", fragment: strings.Repeat("x", 1<<20), count: 1, suffix: "</t></si></sst>"}
	wideSheet := buildSheetXML("<row>"+strings.Repeat(`<c t="s"><v>0</v></c>`, 16_000)+"</row>", 1)
	for name, parts := range map[string]map[string]repeatedXML{
		"256 MB of compressed XML":             {sheetPart: buildSheetXML(strings.Repeat("<row/>", 1<<20/6), 256)},
		"16 GB of one shared string":           {"xl/sharedStrings.xml": longString, sheetPart: wideSheet},
		"the same in a part with another name": {"xl/sharedStrings.xml": longString, "xl/sheet1.bin": wideSheet},
	} {
		content := replaceParts(t, parts)

		allocatedBytes := servertest.MeasureAllocatedBytes(func() {
			assert.Equal(t, []string{"0 workbook_too_large"}, listFaults(t, content), name)
		})

		assert.Less(t, allocatedBytes, uint64(16<<20), name)
	}
}

func TestParseAcceptsPartThatIsNotXML(t *testing.T) {
	t.Parallel()
	file := buildWorkbook(t, []any{"A", birthDate})
	var logo bytes.Buffer
	require.NoError(t, png.Encode(&logo, image.NewGray(image.Rect(0, 0, 4, 4))))
	require.NoError(t, file.AddPictureFromBytes(sheetName, "D1", &excelize.Picture{Extension: ".png", File: logo.Bytes()}))

	assert.Equal(t, []string{"A,1961-03-04"}, parseLines(t, writeWorkbook(t, file)))
}

func TestParseRefusesSheetOfDistantCells(t *testing.T) {
	t.Parallel()
	sheet := buildSheetXML(`<row><c r="XFD1"><v>1</v></c></row>`, 50_000)
	sheet.prefix += `<row><c t="s"><v>0</v></c><c t="s"><v>1</v></c></row>`

	assert.Equal(t, []string{"0 workbook_too_large"}, listFaults(t, replaceParts(t, map[string]repeatedXML{sheetPart: sheet})))
}
