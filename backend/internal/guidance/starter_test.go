package guidance_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/guidance"
	"calendula/internal/urgency"
)

func startWithLibrary(t *testing.T) (*servertest.Server, []api.Guidance) {
	t.Helper()
	s := servertest.Start(t)
	require.NoError(t, guidance.LoadStarterLibrary(t.Context(), s.Deps, s.SiteID))
	return s, servertest.Decode[[]api.Guidance](s.CreatePatient().Get("/guidance"))
}

func listStarterSymptoms(t *testing.T) []api.Symptom {
	t.Helper()
	starter, err := catalogue.GetStarter()
	require.NoError(t, err)
	require.NotEmpty(t, starter.Symptoms)
	return starter.Symptoms
}

// matchGrade returns the missions for a symptom at grade, with no answers.
func matchGrade(library []api.Guidance, symptom api.Symptom, grade int) []api.Mission {
	items := []api.SymptomItem{fixture.BuildItem(symptom.ID, grade)}
	return guidance.MatchMissions(library, guidance.ListRecordedSymptoms(api.Catalogue{Symptoms: []api.Symptom{symptom}}, urgency.TemperatureLimits{}, items))
}

func TestNoSymptomAndGradeLacksGuidance(t *testing.T) {
	t.Parallel()
	_, library := startWithLibrary(t)

	for _, symptom := range listStarterSymptoms(t) {
		for grade := 1; grade <= 4; grade++ {
			assert.NotEmpty(t, matchGrade(library, symptom, grade), "%s at grade %d", symptom.ID, grade)
		}
	}
}

func TestNoAlertingSymptomLacksGetHelpGuidance(t *testing.T) {
	t.Parallel()
	_, library := startWithLibrary(t)

	for _, symptom := range listStarterSymptoms(t) {
		for grade := 0; grade <= 4; grade++ {
			recorded := guidance.RecordedSymptom{SymptomID: symptom.ID, Grade: grade, Urgency: api.UrgencyUrgent}
			assert.NotEmpty(t, guidance.MatchMissions(library, []guidance.RecordedSymptom{recorded}), "%s at grade %d", symptom.ID, grade)
		}
	}
}

func TestMildModerateAndSevereGetDifferentGuidance(t *testing.T) {
	t.Parallel()
	_, library := startWithLibrary(t)

	for _, symptom := range listStarterSymptoms(t) {
		if symptom.AlertGrade == 1 {
			continue
		}
		for grade := 1; grade <= 2; grade++ {
			assert.NotEqual(t, listMissionTitles(matchGrade(library, symptom, grade)), listMissionTitles(matchGrade(library, symptom, grade+1)), symptom.ID)
		}
	}
}

func TestStarterDecksHaveThreeToFiveCards(t *testing.T) {
	t.Parallel()
	_, library := startWithLibrary(t)

	for _, item := range library {
		if item.Content.Kind == api.GuidanceKindCards {
			assert.Contains(t, []int{3, 4, 5}, len(item.Content.Cards), item.Content.Title)
		}
	}
}

func TestStarterItemsCanBeSavedByCoordinator(t *testing.T) {
	t.Parallel()
	s, _ := startWithLibrary(t)

	for _, item := range listItems(s) {
		putTitle(s.Coordinator, item, item.Content.Title, true).RequireSuccess()
	}
}

func TestStarterItemsAreModelWrittenAndUnapproved(t *testing.T) {
	t.Parallel()
	s, _ := startWithLibrary(t)

	for _, item := range listItems(s) {
		assert.True(t, item.IsModelWritten && item.Approval == nil, item.Content.Title)
	}
}

func TestLoadingStarterLibraryAgainKeepsCoordinatorsChanges(t *testing.T) {
	t.Parallel()
	s, _ := startWithLibrary(t)
	items := listItems(s)
	putTitle(s.Coordinator, items[0], "Edited", true).RequireSuccess()
	retireItem(s, items[1])
	expected := listItems(s)

	require.NoError(t, guidance.LoadStarterLibrary(t.Context(), s.Deps, s.SiteID))

	assert.Equal(t, expected, listItems(s))
}
