package catalogue

import (
	"fmt"
	"reflect"
	"slices"

	"calendula/internal/api"
	"calendula/internal/problem"
)

const temperatureQuestionID = "temperature"

// ValidateSymptom checks what the OpenAPI schema cannot: that the phone can ask every question.
func ValidateSymptom(symptom api.Symptom) error {
	if symptom.Name == "" {
		return problem.Blank("symptom.name")
	}
	if index := slices.Index(symptom.GradeAnchors, ""); index >= 0 {
		return problem.Blank(fmt.Sprintf("symptom.gradeAnchors.%d", index))
	}
	if symptom.EmergencyGrade < symptom.AlertGrade {
		return problem.Invalid("symptom.emergencyGrade", "emergency_below_alert", "emergencyGrade %d is below alertGrade %d", symptom.EmergencyGrade, symptom.AlertGrade)
	}
	for index, question := range symptom.Questions {
		field := fmt.Sprintf("symptom.questions.%d", index)
		if slices.ContainsFunc(symptom.Questions[:index], func(other api.Question) bool { return other.ID == question.ID }) {
			return problem.Invalid(field+".id", "duplicate_id", "question id %q is used twice", question.ID)
		}
		if err := validateQuestion(question, field); err != nil {
			return err
		}
	}
	return nil
}

func validateQuestion(question api.Question, field string) error {
	isChoice := question.Type == api.QuestionTypeSingle || question.Type == api.QuestionTypeMulti
	isScale := question.Type == api.QuestionTypeScale
	switch {
	case question.Text == "":
		return problem.Blank(field + ".text")
	case question.ID == temperatureQuestionID && question.Type != api.QuestionTypeNumber:
		return problem.Invalid(field+".type", "invalid_question", "question %q must have type number, got %s", question.ID, question.Type)
	case isScale && (question.Min == nil || question.Max == nil || *question.Min >= *question.Max):
		return problem.Invalid(field+".max", "invalid_scale", "scale question %q needs a min below its max", question.ID)
	case !isScale && (question.Min != nil || question.Max != nil):
		return problem.Invalid(field+".max", "invalid_question", "%s question %q cannot have min or max", question.Type, question.ID)
	case !isChoice && len(question.Options) > 0:
		return problem.Invalid(field+".options", "invalid_question", "%s question %q cannot have options", question.Type, question.ID)
	case isChoice:
		return validateOptions(question, field+".options")
	}
	return nil
}

func validateOptions(question api.Question, field string) error {
	offeredCount := 0
	for index, option := range question.Options {
		optionField := fmt.Sprintf("%s.%d", field, index)
		switch {
		case slices.ContainsFunc(question.Options[:index], func(other api.QuestionOption) bool { return other.ID == option.ID }):
			return problem.Invalid(optionField+".id", "duplicate_id", "option id %q is used twice", option.ID)
		case option.Label == "":
			return problem.Blank(optionField + ".label")
		case option.Alert != nil && option.Alert.Summary == "":
			return problem.Blank(optionField + ".alert.summary")
		case option.Alert != nil && option.Alert.Urgency == api.UrgencyNone:
			return problem.Invalid(optionField+".alert.urgency", "invalid_field", "an alert's urgency must be urgent or emergency")
		}
		if !option.IsRetired {
			offeredCount++
		}
	}
	// A multi question can be answered with "none of these"; a single question cannot.
	minCount := 1
	if question.Type == api.QuestionTypeSingle {
		minCount = 2
	}
	if offeredCount < minCount && !question.IsRetired {
		return problem.Invalid(field, "too_few_options", "%s question %q needs %d options, got %d", question.Type, question.ID, minCount, offeredCount)
	}
	return nil
}

// validateCompatibility checks that every answer that is valid for current is valid for edited. An
// edit or a merge carries earlier answers into the new version, and exports name columns by id.
func validateCompatibility(current, edited api.Symptom) error {
	for _, before := range current.Questions {
		after, exists := FindQuestion(edited, before.ID)
		if !exists {
			return problem.Invalid("symptom.questions", "id_removed", "question %q must be kept; set isRetired instead", before.ID)
		}
		if after.Type != before.Type || !reflect.DeepEqual(after.Min, before.Min) || !reflect.DeepEqual(after.Max, before.Max) {
			return problem.Invalid("symptom.questions", "question_type_changed", "the type, min and max of question %q cannot change", before.ID)
		}
		for _, option := range before.Options {
			if _, exists := findOption(after, option.ID); !exists {
				return problem.Invalid("symptom.questions", "id_removed", "option %q of question %q must be kept; set isRetired instead", option.ID, before.ID)
			}
		}
	}
	return nil
}

func findOption(question api.Question, optionID string) (api.QuestionOption, bool) {
	for _, option := range question.Options {
		if option.ID == optionID {
			return option, true
		}
	}
	return api.QuestionOption{}, false
}
