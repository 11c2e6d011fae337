package reading_test

import (
	"cmp"
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/internal/problem"
	"calendula/internal/reading"
)

type outcome struct {
	Reason, Field string
	Causes        []string
}

func applyRules(values reading.Values, thresholds reading.Thresholds) outcome {
	if err := reading.Validate(values); err != nil {
		return outcome{Reason: problem.From(err).Code, Field: problem.From(err).Field}
	}
	keys := []string{}
	for _, cause := range reading.FindCauses(values, thresholds) {
		keys = append(keys, cause.Key)
	}
	return outcome{Causes: keys}
}

func TestRulesPassCasesSharedWithApp(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../../common/testdata/readings.json")
	require.NoError(t, err)
	var file struct {
		DefaultThresholds *reading.Thresholds
		Cases             []struct {
			Name       string
			Values     reading.Values
			Thresholds *reading.Thresholds
			Expected   outcome
		}
	}
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cases)

	for _, testCase := range file.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, testCase.Expected, applyRules(testCase.Values, *cmp.Or(testCase.Thresholds, file.DefaultThresholds)))
		})
	}
}
