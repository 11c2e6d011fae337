package guidance_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/internal/api"
	"calendula/internal/guidance"
)

func TestMatchMissionsPassesSharedCases(t *testing.T) {
	t.Parallel()
	var file struct {
		Library []struct {
			ID string
			api.GuidanceContent
		}
		Cases []struct {
			Name     string
			Symptoms []guidance.RecordedSymptom
			Expected []string
		}
	}
	encoded, err := os.ReadFile("../../../common/testdata/missions.json")
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(encoded, &file))
	require.NotEmpty(t, file.Cases)
	var library []api.Guidance
	for _, item := range file.Library {
		item.Title = item.ID
		library = append(library, api.Guidance{Content: item.GuidanceContent})
	}

	for _, testCase := range file.Cases {
		t.Run(testCase.Name, func(t *testing.T) {
			assert.Equal(t, testCase.Expected, listMissionTitles(guidance.MatchMissions(library, testCase.Symptoms)))
		})
	}
}
