package roster_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"calendula/internal/api"
	"calendula/internal/roster"
)

const header = "participant_code,birth_date\n"

var options = roster.Options{Today: time.Date(2027, time.January, 12, 0, 0, 0, 0, time.UTC)}

func formatRows(rows []roster.Row) []string {
	lines := make([]string, len(rows))
	for index, row := range rows {
		lines[index] = row.Code + "," + row.BirthDate.Format(time.DateOnly)
	}
	return lines
}

func parseLines[Content string | []byte](t *testing.T, content Content) []string {
	t.Helper()
	rows, err := roster.Parse([]byte(content), options)
	require.NoError(t, err)
	return formatRows(rows)
}

// listFaults returns each fault as "<row number> <cause>".
func listFaults[Content string | []byte](t *testing.T, content Content) []string {
	t.Helper()
	_, err := roster.Parse([]byte(content), options)
	var faults roster.Faults
	require.ErrorAs(t, err, &faults)
	var summaries []string
	for _, fault := range faults {
		summaries = append(summaries, fmt.Sprintf("%d %s", fault.RowNumber, fault.Cause))
	}
	return summaries
}

func buildLargeFile(rowCount int) string {
	var file strings.Builder
	file.WriteString(header)
	for index := range rowCount {
		fmt.Fprintf(&file, "P-%05d,1961-03-14\n", index)
	}
	return file.String()
}

func TestCheckFilePrintsEquivalentFilesAlike(t *testing.T) {
	t.Parallel()
	for _, name := range []string{"canonical.csv", "equivalent-excel-semicolon.csv", "equivalent-title-row.csv"} {
		var output strings.Builder

		require.NoError(t, roster.CheckFile(&output, filepath.Join("testdata", name), ""), name)

		assert.Equal(t, "LDN-0101,1961-03-14\nLDN-0102,1974-11-23\n00417,1958-07-30\n", output.String(), name)
	}
}

func TestCheckFileNamesEachBadRow(t *testing.T) {
	t.Parallel()
	var output strings.Builder

	err := roster.CheckFile(&output, "testdata/invalid-duplicate-and-bad-date.csv", "")

	assert.EqualError(t, err, `row 3: duplicate participant code "LDN-0101", first used in row 2
row 4: date of birth "1961-02-30" is not a valid date; write it as YYYY-MM-DD`)
	assert.Empty(t, output.String())
}

func TestCheckFileRefusesAmbiguousDates(t *testing.T) {
	t.Parallel()

	err := roster.CheckFile(new(strings.Builder), "testdata/invalid-ambiguous-dates.csv", "")

	assert.ErrorContains(t, err, `row 2: date of birth "03/04/1961" is ambiguous`)
}

func TestCheckFileAppliesStatedDateOrder(t *testing.T) {
	t.Parallel()
	for dateOrder, expected := range map[string]string{
		"day_first":   "LDN-0101,1961-04-03\nLDN-0102,1974-02-11\n",
		"month_first": "LDN-0101,1961-03-04\nLDN-0102,1974-11-02\n",
	} {
		var output strings.Builder

		require.NoError(t, roster.CheckFile(&output, "testdata/invalid-ambiguous-dates.csv", dateOrder))

		assert.Equal(t, expected, output.String())
	}
}

func TestParseReadsDateSpellings(t *testing.T) {
	t.Parallel()
	for _, date := range []string{
		"1961-03-14", "1961/3/14", "19610314", "1961-03-14T00:00:00Z", "1961-03-14 00:00:00", "14/03/1961", "14. 3. 1961",
		"3/14/1961 12:00:00 AM", "14-Mar-1961", "14MAR1961", "14th of March 1961", "March 14, 1961", "Tuesday, 14 March 1961",
	} {
		assert.Equal(t, []string{"A,1961-03-14"}, parseLines(t, header+`A,"`+date+`"`), date)
	}
}

func TestParseReadsFileLayouts(t *testing.T) {
	t.Parallel()
	utf16, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String("code\tdob\r\nA\t1961-03-14\r\n")
	require.NoError(t, err)
	for name, content := range map[string]string{
		"UTF-16 with tabs":     utf16,
		"CR line endings":      "code,dob\rA,1961-03-14\r",
		"separator line":       "sep=;\ncode;dob\nA;1961-03-14",
		"quoted semicolons":    "\"code\";\"dob\"\n\"A\";\"1961-03-14\"",
		"remark in a heading":  "Subject ID,Date of birth (YYYY-MM-DD)\nA,1961-03-14",
		"repeated header":      header + header + "A,1961-03-14",
		"invisible characters": header + "\u00a0A\u200b,1961-03-14",
	} {
		assert.Equal(t, []string{"A,1961-03-14"}, parseLines(t, content), name)
	}
}

func TestParseReadsNameAndPhone(t *testing.T) {
	t.Parallel()

	rows, err := roster.Parse([]byte("Mobile,Full name,Code,DOB\n+44 7700 900123,\"Brontë,  Zoë\",A,1961-03-14"), options)

	require.NoError(t, err)
	assert.Equal(t, "Brontë, Zoë", rows[0].Name)
	assert.Equal(t, "+44 7700 900123", rows[0].Phone)
}

func TestParseNamesCauseAndRemedyOfWindows1252Text(t *testing.T) {
	t.Parallel()

	_, err := roster.Parse([]byte("Code,DOB,Name\r\nA,1961-03-14,Zo\xeb Bell\r\nB,1974-11-23,Joan Ellis\r\n"), options)

	assert.EqualError(t, err, "row 2: \"Zo\ufffd Bell\" is not valid UTF-8, as when Excel saves an accented letter in a plain CSV file; "+
		"save the file as CSV UTF-8 or XLSX")
}

func TestParseTakesDateOrderFromLaterRow(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"A,1961-03-04", "B,1974-11-23"}, parseLines(t, header+"A,03/04/1961\nB,11/23/1974"))
}

func TestParseNeedsNoDateOrderWhenDayEqualsMonth(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"A,1961-04-04"}, parseLines(t, header+"A,04/04/1961"))
}

func TestParseRefusesDateThatContradictsStatedOrder(t *testing.T) {
	t.Parallel()

	_, err := roster.Parse([]byte(header+"A,14/03/1961"), roster.Options{DateOrder: api.RosterDateOrderMonthFirst, Today: options.Today})

	assert.ErrorContains(t, err, "not a valid date")
}

func TestParseNamesFault(t *testing.T) {
	t.Parallel()
	for _, test := range []struct{ content, expected string }{
		{"", "0 missing_header"},
		{"A,1961-03-14", "0 missing_header"},
		{header, "0 no_rows"},
		{"code,dob,birth date\nA,1961-03-14,1961-03-15", "1 duplicate_column"},
		{header + ",1961-03-14", "2 missing_code"},
		{header + "=1+1,1961-03-14", "2 invalid_code"},
		{header + "1.23E+15,1961-03-14", "2 invalid_code"},
		{header + "\"A\nB\",1961-03-14", "2 invalid_code"},
		{header + "\u00cb,1961-03-14\ne\u0308,1974-11-23", "3 duplicate_code"},
		{header + "A", "2 missing_date"},
		{header + "A,22354", "2 invalid_date"},
		{header + "A,1961-03-13T23:00:00Z", "2 invalid_date"},
		{header + "A,14/03/61", "2 two_digit_year"},
		{header + "A,2027-01-13", "2 implausible_date"},
		{header + "A,1899-12-30", "2 implausible_date"},
		{header + "A,1974-11-23\nB,03/04/1961", "3 ambiguous_date"},
		{header + "A,14/03/1961\nB,11/23/1974", "3 mixed_date_order"},
		{header + "A,March 14, 1961", "2 extra_cells"},
		{"code,dob,notes\nA,1961-03-14,\"unclosed\nB,1974-11-23,", "2 malformed_quotes"},
		{"code,dob,name\nA,1961-03-14,Zo\xeb", "2 invalid_encoding"},
		{"code,dob,name\nA,1961-03-14," + strings.Repeat("n", 121), "2 name_too_long"},
		{"code,dob,phone\nA,1961-03-14,7.7E+09", "2 invalid_phone"},
		{"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "0 unreadable_workbook"},
		{"PK\x03\x04truncated", "0 unreadable_workbook"},
	} {
		assert.Equal(t, []string{test.expected}, listFaults(t, test.content), test.content)
	}
}

func TestParseRefusesMoreThan50000Rows(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"0 too_many_rows"}, listFaults(t, buildLargeFile(50_001)))
}

func TestParseRefusesMoreThan10MB(t *testing.T) {
	t.Parallel()

	assert.Equal(t, []string{"0 file_too_large"}, listFaults(t, make([]byte, 10<<20+1)))
}

// FuzzParse checks that any input gives faults, or rows that parse the same once printed.
func FuzzParse(f *testing.F) {
	paths, err := filepath.Glob("testdata/*.csv")
	require.NoError(f, err)
	for _, path := range paths {
		content, err := os.ReadFile(path)
		require.NoError(f, err)
		f.Add(content)
	}
	f.Add(writeWorkbook(f, buildWorkbook(f, []any{"A", birthDate})))
	f.Fuzz(func(t *testing.T, content []byte) {
		rows, err := roster.Parse(content, options)
		if err != nil {
			require.ErrorAs(t, err, new(roster.Faults))
			require.NotEmpty(t, err.Error())
			return
		}
		lines := formatRows(rows)
		require.Equal(t, lines, parseLines(t, header+strings.Join(lines, "\n")))
	})
}
