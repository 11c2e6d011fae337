package catalogue

import (
	"fmt"
	"slices"

	"calendula/internal/api"
)

// noEmergencyGrade is the emergencyGrade of a symptom that no grade makes an emergency.
const noEmergencyGrade = 5

// listWeakenedRules describes, for staff, each way in which edited alerts less than current does.
// edited must have passed validateCompatibility.
func listWeakenedRules(current, edited api.Symptom) []string {
	var rules []string
	if edited.AlertGrade > current.AlertGrade {
		rules = append(rules, fmt.Sprintf("Alerts start at grade %d instead of %d.", edited.AlertGrade, current.AlertGrade))
	}
	if edited.EmergencyGrade > current.EmergencyGrade {
		rule := fmt.Sprintf("An emergency starts at grade %d instead of %d.", edited.EmergencyGrade, current.EmergencyGrade)
		if edited.EmergencyGrade == noEmergencyGrade {
			rule = "No grade is an emergency any more."
		}
		rules = append(rules, rule)
	}
	for _, before := range current.Questions {
		if before.IsRetired || !canAlert(before) {
			continue
		}
		after, _ := FindQuestion(edited, before.ID)
		rules = append(rules, listWeakenedQuestionRules(before, after)...)
	}
	return rules
}

func canAlert(question api.Question) bool {
	return question.Type == api.QuestionTypeNumber || slices.ContainsFunc(question.Options, isAlertingOption)
}

func isAlertingOption(option api.QuestionOption) bool {
	return option.Alert != nil && !option.IsRetired
}

func listWeakenedQuestionRules(before, after api.Question) []string {
	if after.IsRetired {
		return []string{fmt.Sprintf("“%s” is no longer asked.", before.Text)}
	}
	var rules []string
	if after.FromGrade > before.FromGrade {
		rules = append(rules, fmt.Sprintf("“%s” is asked from grade %d instead of %d.", before.Text, after.FromGrade, before.FromGrade))
	}
	if before.IsRequired && !after.IsRequired {
		rules = append(rules, fmt.Sprintf("“%s” can be skipped.", before.Text))
	}
	for _, option := range before.Options {
		if isAlertingOption(option) {
			editedOption, _ := findOption(after, option.ID)
			rules = append(rules, listWeakenedOptionRules(option, editedOption)...)
		}
	}
	return rules
}

func listWeakenedOptionRules(before, after api.QuestionOption) []string {
	if !isAlertingOption(after) {
		return []string{fmt.Sprintf("The answer “%s” no longer alerts.", before.Label)}
	}
	var rules []string
	if before.Alert.Urgency == api.UrgencyEmergency && after.Alert.Urgency != api.UrgencyEmergency {
		rules = append(rules, fmt.Sprintf("The answer “%s” is no longer an emergency.", before.Label))
	}
	if after.Alert.FromGrade > before.Alert.FromGrade {
		rules = append(rules, fmt.Sprintf("The answer “%s” alerts from grade %d instead of %d.", before.Label, after.Alert.FromGrade, before.Alert.FromGrade))
	}
	if before.Alert.ShowsCrisisContact && !after.Alert.ShowsCrisisContact {
		rules = append(rules, fmt.Sprintf("The answer “%s” no longer shows the crisis line.", before.Label))
	}
	return rules
}
