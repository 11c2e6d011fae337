package urgency_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/urgency"
)

type urgencyCase struct {
	urgency.TemperatureLimits
	Name            string
	Items           []api.SymptomItem
	ExpectedUrgency api.Urgency
	ExpectedKeys    []string
}

func TestFindCausesMatchesSharedCases(t *testing.T) {
	starter, err := catalogue.GetStarter()
	require.NoError(t, err)
	for _, testCase := range servertest.ReadSharedCases[urgencyCase](t, "urgency.json") {
		t.Run(testCase.Name, func(t *testing.T) {
			causes := urgency.FindCauses(starter, testCase.TemperatureLimits, testCase.Items)

			keys := []string{}
			for _, cause := range causes {
				keys = append(keys, cause.Key)
			}
			assert.Equal(t, testCase.ExpectedKeys, keys)
			assert.Equal(t, testCase.ExpectedUrgency, urgency.GetHighest(causes))
		})
	}
}
