package roster

import (
	"regexp"
	"strconv"
	"strings"
	"time"

	"calendula/internal/api"
)

var (
	// midnightPattern matches the time that exports append to a date. Another time is refused,
	// because it suggests a time zone conversion that may have changed the day.
	midnightPattern = regexp.MustCompile(`[t ,]+(0?0:00(:00(\.0+)?)?|12:00(:00)? ?am) ?(z|utc|[+-]\d\d:?\d\d)?$`)
	// fillerPattern matches a leading weekday, an ordinal's suffix and the word "of".
	fillerPattern      = regexp.MustCompile(`^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+|(\d)(?:st|nd|rd|th)\b|\bof\b`)
	compactDatePattern = regexp.MustCompile(`^(\d{4})(\d\d)(\d\d)$`)
	// unseparatedDatePattern matches 14MAR1961, as SAS and clinical forms write dates.
	unseparatedDatePattern = regexp.MustCompile(`^(\d\d?)([a-z]+)(\d+)$`)
	datePattern            = regexp.MustCompile(`^(\d{1,4}|[a-z]+)[ ,./\p{Pd}]+(\d\d?|[a-z]+)[ ,./\p{Pd}]+(\d{1,4})\.?$`)
)

// dateReadings holds a cell's date under each order. A reading that is no date is the zero time.
// The two are equal if the text does not depend on the order.
type dateReadings struct {
	dayFirst, monthFirst time.Time
}

// readDate returns at least one reading of text, or the cause of its fault.
func readDate(text string) (dateReadings, api.RosterFaultCause) {
	if text == "" {
		return dateReadings{}, api.RosterFaultCauseMissingDate
	}
	parts := splitDate(text)
	if parts == nil {
		return dateReadings{}, api.RosterFaultCauseInvalidDate
	}
	var readings dateReadings
	switch first, second, third := parts[0], parts[1], parts[2]; {
	case isYear(first):
		readings.dayFirst = buildDate(first, second, third)
		readings.monthFirst = readings.dayFirst
	case len(third) == 2:
		return dateReadings{}, api.RosterFaultCauseTwoDigitYear
	case isNumber(first) && isNumber(second):
		readings = dateReadings{dayFirst: buildDate(third, second, first), monthFirst: buildDate(third, first, second)}
	case isNumber(first):
		readings.dayFirst = buildDate(third, second, first)
		readings.monthFirst = readings.dayFirst
	default:
		readings.monthFirst = buildDate(third, first, second)
		readings.dayFirst = readings.monthFirst
	}
	if readings == (dateReadings{}) {
		return readings, api.RosterFaultCauseInvalidDate
	}
	return readings, ""
}

// getRequiredOrder returns the only order in which the text is a date, or "" if it is one in both.
func (r dateReadings) getRequiredOrder() api.RosterDateOrder {
	switch {
	case r.monthFirst.IsZero():
		return api.RosterDateOrderDayFirst
	case r.dayFirst.IsZero():
		return api.RosterDateOrderMonthFirst
	default:
		return ""
	}
}

// splitDate returns the three parts of a date in their written order, or nil.
func splitDate(text string) []string {
	text = midnightPattern.ReplaceAllString(strings.ToLower(text), "")
	text = fillerPattern.ReplaceAllString(text, "$1")
	for _, pattern := range []*regexp.Regexp{datePattern, compactDatePattern, unseparatedDatePattern} {
		if match := pattern.FindStringSubmatch(text); match != nil {
			return match[1:]
		}
	}
	return nil
}

// buildDate returns the zero time unless the parts name a calendar date. month may be an English name.
func buildDate(year, month, day string) time.Time {
	if month == "sept" {
		month = "sep"
	}
	for _, layout := range []string{"2006 1 2", "2006 Jan 2", "2006 January 2"} {
		if date, err := time.Parse(layout, year+" "+month+" "+day); err == nil {
			return date
		}
	}
	return time.Time{}
}

func isYear(part string) bool { return len(part) == 4 && isNumber(part) }

func isNumber(part string) bool {
	_, err := strconv.Atoi(part)
	return err == nil
}
