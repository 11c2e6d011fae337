package guidance

import (
	"cmp"
	"slices"

	"calendula/internal/api"
	"calendula/internal/urgency"
)

var urgencyRanks = map[api.Urgency]int{api.UrgencyNone: 0, api.UrgencyUrgent: 1, api.UrgencyEmergency: 2}

// RecordedSymptom is one symptom of an entry, with the highest urgency among its alert causes.
type RecordedSymptom struct {
	SymptomID string
	Grade     int
	Urgency   api.Urgency
}

// MatchMissions returns the guidance for symptoms, by urgency, then grade, then library order. The
// phone runs the same rule, in frontend/utils/missions.ts; both are tested with
// common/testdata/missions.json.
func MatchMissions(library []api.Guidance, symptoms []RecordedSymptom) []api.Mission {
	sorted := slices.Clone(symptoms)
	slices.SortStableFunc(sorted, func(a, b RecordedSymptom) int {
		return cmp.Or(urgencyRanks[b.Urgency]-urgencyRanks[a.Urgency], b.Grade-a.Grade)
	})
	missions := []api.Mission{}
	for _, symptom := range sorted {
		for _, guidance := range library {
			if isApplicable(guidance.Content, symptom) {
				missions = append(missions, api.Mission{Guidance: guidance, Grade: &symptom.Grade})
			}
		}
	}
	return missions
}

func isApplicable(content api.GuidanceContent, symptom RecordedSymptom) bool {
	purpose, grade := api.GuidancePurposeSelfCare, symptom.Grade
	if symptom.Urgency != api.UrgencyNone {
		// An answer, such as a low temperature, can alert at grade 0.
		purpose, grade = api.GuidancePurposeGetHelp, max(grade, 1)
	}
	return content.SymptomID == symptom.SymptomID && content.Purpose == purpose && content.MinGrade <= grade && grade <= content.MaxGrade
}

// ListRecordedSymptoms judges each of items by the alert rules.
func ListRecordedSymptoms(symptoms api.Catalogue, limits urgency.TemperatureLimits, items []api.SymptomItem) []RecordedSymptom {
	recorded := make([]RecordedSymptom, len(items))
	for index, item := range items {
		causes := urgency.FindCauses(symptoms, limits, []api.SymptomItem{item})
		recorded[index] = RecordedSymptom{SymptomID: item.SymptomID, Grade: item.Grade, Urgency: urgency.GetHighest(causes)}
	}
	return recorded
}
