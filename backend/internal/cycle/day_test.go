package cycle_test

import (
	"testing"

	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/cycle"
)

type dayCase struct {
	Name            string
	StartDate, Date types.Date
	LengthDays      int
	ExpectedDay     *int
}

func TestGetDayMatchesSharedCases(t *testing.T) {
	for _, testCase := range servertest.ReadSharedCases[dayCase](t, "cycle-day.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			var actualDay *int
			if day, isInCycle := cycle.GetDay(testCase.StartDate.Time, testCase.LengthDays, testCase.Date.Time); isInCycle {
				actualDay = &day
			}
			assert.Equal(t, testCase.ExpectedDay, actualDay)
		})
	}
}
