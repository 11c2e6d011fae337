// Package cycle holds the cycle day rule. The clients run the same rule, in common/src/cycleDay.ts;
// both are tested with common/testdata/cycle-day.json.
package cycle

import (
	"time"

	"calendula/internal/localtime"
)

// GetDay returns the 1-based day of date in a cycle, and whether the cycle contains date.
func GetDay(startDate time.Time, lengthDays int, date time.Time) (day int, isInCycle bool) {
	day = localtime.CountDays(startDate, date) + 1
	return day, day >= 1 && day <= lengthDays
}
