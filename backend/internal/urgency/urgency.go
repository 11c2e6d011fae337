// Package urgency decides which symptoms and answers alert. The phone runs the same rule offline,
// in frontend/utils/urgency.ts; both are tested with common/testdata/urgency.json.
package urgency

import (
	"fmt"
	"math"
	"slices"

	"calendula/internal/api"
	"calendula/internal/catalogue"
)

// alwaysAlertGrade alerts whatever the catalogue says.
const alwaysAlertGrade = 3

// TemperatureLimits are a site's limits: High or more alerts, and so does anything under Low.
type TemperatureLimits struct {
	HighCelsius float64
	LowCelsius  float64
}

// FindCauses returns every reason for which items alert, in the order of items.
func FindCauses(symptoms api.Catalogue, limits TemperatureLimits, items []api.SymptomItem) []api.AlertCause {
	var causes []api.AlertCause
	for _, item := range items {
		symptom, _ := catalogue.FindSymptom(symptoms, item.SymptomID)
		causes = append(causes, findGradeCauses(symptom, item)...)
		for _, answer := range item.Answers {
			question, _ := catalogue.FindQuestion(symptom, answer.QuestionID)
			causes = append(causes, findTemperatureCauses(limits, item, answer)...)
			causes = append(causes, findOptionCauses(question, item, answer)...)
		}
	}
	return causes
}

// GetHighest returns the highest urgency among causes.
func GetHighest(causes []api.AlertCause) api.Urgency {
	highest := api.UrgencyNone
	for _, cause := range causes {
		if IsHigher(cause.Urgency, highest) {
			highest = cause.Urgency
		}
	}
	return highest
}

// IsHigher reports whether a is more urgent than b.
func IsHigher(a, b api.Urgency) bool {
	order := []api.Urgency{api.UrgencyNone, api.UrgencyUrgent, api.UrgencyEmergency}
	return slices.Index(order, a) > slices.Index(order, b)
}

// ConvertToCelsius returns a temperature in °C, rounded to 0.01 so that 100.4 °F equals 38 °C.
func ConvertToCelsius(value float64, unit api.TemperatureUnit) float64 {
	if unit == api.TemperatureUnitF {
		value = (value - 32) * 5 / 9
	}
	return math.Round(value*100) / 100
}

func findGradeCauses(symptom api.Symptom, item api.SymptomItem) []api.AlertCause {
	if item.Grade == 0 || item.Grade < min(symptom.AlertGrade, symptom.EmergencyGrade, alwaysAlertGrade) {
		return nil
	}
	level := api.UrgencyUrgent
	if item.Grade >= symptom.EmergencyGrade {
		level = api.UrgencyEmergency
	}
	return []api.AlertCause{{
		Key: item.SymptomID + ":grade", SymptomID: &item.SymptomID, Urgency: level, Severity: float64(item.Grade),
		Summary: fmt.Sprintf("%s grade %d", symptom.Name, item.Grade),
	}}
}

func findTemperatureCauses(limits TemperatureLimits, item api.SymptomItem, answer api.Answer) []api.AlertCause {
	if answer.Number == nil || answer.Unit == nil {
		return nil
	}
	celsius := ConvertToCelsius(*answer.Number, *answer.Unit)
	cause := api.AlertCause{SymptomID: &item.SymptomID, Urgency: api.UrgencyUrgent, Summary: fmt.Sprintf("Temperature %.1f °C", celsius)}
	switch {
	case celsius >= limits.HighCelsius:
		cause.Key, cause.Severity = item.SymptomID+":high_temperature", celsius
	case celsius < limits.LowCelsius:
		cause.Key, cause.Severity = item.SymptomID+":low_temperature", -celsius
	default:
		return nil
	}
	return []api.AlertCause{cause}
}

func findOptionCauses(question api.Question, item api.SymptomItem, answer api.Answer) []api.AlertCause {
	var causes []api.AlertCause
	for _, option := range question.Options {
		if option.Alert == nil || item.Grade < option.Alert.FromGrade || !slices.Contains(answer.OptionIds, option.ID) {
			continue
		}
		causes = append(causes, api.AlertCause{
			Key: item.SymptomID + ":" + question.ID + ":" + option.ID, SymptomID: &item.SymptomID,
			Urgency: option.Alert.Urgency, Summary: option.Alert.Summary,
		})
	}
	return causes
}
