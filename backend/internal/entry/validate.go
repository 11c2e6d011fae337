package entry

import (
	"fmt"
	"math"
	"slices"

	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/freetext"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/urgency"
)

const (
	maxPhotosPerItem = 3
	minCelsius       = 30
	maxCelsius       = 45
	// minYear and maxYear admit any phone's clock, however wrong.
	minYear = 1900
	maxYear = 9000
)

// validateWrite checks what the OpenAPI schema cannot. It requires no answer, because a refused
// entry would lose its alert.
func validateWrite(symptoms api.Catalogue, write api.EntryWrite) error {
	if !localtime.GetDate(write.RecordedAt).Equal(write.Date.Time) {
		return problem.Invalid("date", "entry_locked", "date %s is not the local date of recordedAt", write.Date)
	}
	if year := write.Date.Year(); year < minYear || year > maxYear {
		return problem.Invalid("date", "invalid_field", "the year of date must be %d to %d, got %d", minYear, maxYear, year)
	}
	if write.EmotionTemp == nil && !write.IsPartial {
		return problem.Invalid("emotionTemp", "invalid_field", "emotionTemp is required unless isPartial is true")
	}
	for index, item := range write.Items {
		field := fmt.Sprintf("items.%d", index)
		if slices.ContainsFunc(write.Items[:index], func(other api.SymptomItem) bool { return other.SymptomID == item.SymptomID }) {
			return problem.Invalid(field+".symptomId", "duplicate_symptom", "symptom %q is listed twice", item.SymptomID)
		}
		if err := validateItem(symptoms, item, field); err != nil {
			return err
		}
	}
	return nil
}

func validateItem(symptoms api.Catalogue, item api.SymptomItem, field string) error {
	symptom, exists := catalogue.FindSymptom(symptoms, item.SymptomID)
	if !exists {
		return problem.Invalid(field+".symptomId", "unknown_symptom", "symptom %q is not in catalogue version %d", item.SymptomID, symptoms.Version)
	}
	if len(item.PhotoIds) > maxPhotosPerItem {
		return problem.Invalid(field+".photoIds", "too_many_photos", "a symptom may have %d photos, got %d", maxPhotosPerItem, len(item.PhotoIds))
	}
	for index, answer := range item.Answers {
		answerField := fmt.Sprintf("%s.answers.%d", field, index)
		question, exists := catalogue.FindQuestion(symptom, answer.QuestionID)
		if !exists {
			return problem.Invalid(answerField+".questionId", "unknown_question", "symptom %q has no question %q", symptom.ID, answer.QuestionID)
		}
		if slices.ContainsFunc(item.Answers[:index], func(other api.Answer) bool { return other.QuestionID == answer.QuestionID }) {
			return problem.Invalid(answerField+".questionId", "duplicate_answer", "question %q is answered twice", question.ID)
		}
		if !isValidAnswer(question, answer) {
			return problem.Invalid(answerField, "invalid_answer", "the answer does not fit %s question %q", question.Type, question.ID)
		}
	}
	return nil
}

func isValidAnswer(question api.Question, answer api.Answer) bool {
	hasOptions, hasNumber, hasUnit, hasText := answer.OptionIds != nil, answer.Number != nil, answer.Unit != nil, answer.Text != nil
	switch question.Type {
	case api.QuestionTypeSingle:
		return len(answer.OptionIds) == 1 && !hasNumber && !hasUnit && !hasText && areKnownOptions(question, answer.OptionIds)
	case api.QuestionTypeMulti:
		return !hasNumber && !hasUnit && !hasText && areKnownOptions(question, answer.OptionIds)
	case api.QuestionTypeScale:
		return hasNumber && !hasOptions && !hasUnit && !hasText && isOnScale(question, *answer.Number)
	case api.QuestionTypeNumber:
		return hasNumber && hasUnit && !hasOptions && !hasText && isBodyTemperature(*answer.Number, *answer.Unit)
	case api.QuestionTypeText:
		return hasText && !hasOptions && !hasNumber && !hasUnit
	default:
		return false
	}
}

func areKnownOptions(question api.Question, optionIDs []string) bool {
	for _, optionID := range optionIDs {
		if !slices.ContainsFunc(question.Options, func(option api.QuestionOption) bool { return option.ID == optionID }) {
			return false
		}
	}
	return true
}

func isOnScale(question api.Question, value float64) bool {
	return question.Min != nil && question.Max != nil &&
		value == math.Trunc(value) && value >= float64(*question.Min) && value <= float64(*question.Max)
}

func isBodyTemperature(value float64, unit api.TemperatureUnit) bool {
	celsius := urgency.ConvertToCelsius(value, unit)
	return celsius >= minCelsius && celsius <= maxCelsius
}

func cleanTextAnswers(items []api.SymptomItem) {
	for _, item := range items {
		for _, answer := range item.Answers {
			if answer.Text != nil {
				*answer.Text = freetext.Clean(*answer.Text)
			}
		}
	}
}
