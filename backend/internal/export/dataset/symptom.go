package dataset

import (
	"encoding/json"
	"fmt"
	"slices"

	"calendula/internal/api"
	"calendula/internal/urgency"
)

// Symptom is a reported symptom with its definition.
type Symptom struct {
	Definition *api.Symptom
	Item       api.SymptomItem
	// Answers are in the order of Definition's questions.
	Answers []Answer
}

// Answer is an answer with its question and the options that it names.
type Answer struct {
	api.Answer
	Question *api.Question
	Options  []*api.QuestionOption
}

// GetAnchor returns the wording of the grade that the participant chose.
func (s Symptom) GetAnchor() string { return s.Definition.GradeAnchors[s.Item.Grade] }

// IsOutsideCTCAE reports whether CTCAE defines no such grade for the symptom.
func IsOutsideCTCAE(symptom *api.Symptom, grade int) bool {
	if symptom.CtcaeMaxGrade == nil {
		return grade > 0
	}
	return grade > *symptom.CtcaeMaxGrade
}

// GetCelsius returns a temperature answer in °C, or nil for any other answer.
func (a Answer) GetCelsius() *float64 {
	if a.Number == nil || a.Unit == nil {
		return nil
	}
	return new(urgency.ConvertToCelsius(*a.Number, *a.Unit))
}

// decodeSymptoms fails, rather than omit a value, if the items name something that symptoms does not define.
func decodeSymptoms(symptoms api.Catalogue, encodedItems []byte) ([]Symptom, error) {
	var items []api.SymptomItem
	if err := json.Unmarshal(encodedItems, &items); err != nil {
		return nil, err
	}
	decoded := make([]Symptom, 0, len(items))
	for index := range symptoms.Symptoms {
		definition := &symptoms.Symptoms[index]
		itemIndex := slices.IndexFunc(items, func(item api.SymptomItem) bool { return item.SymptomID == definition.ID })
		if itemIndex < 0 {
			continue
		}
		answers, err := resolveAnswers(definition, items[itemIndex].Answers)
		if err != nil {
			return nil, err
		}
		decoded = append(decoded, Symptom{Definition: definition, Item: items[itemIndex], Answers: answers})
	}
	if len(decoded) != len(items) {
		return nil, fmt.Errorf("catalogue version %d defines %d of %d items", symptoms.Version, len(decoded), len(items))
	}
	return decoded, nil
}

func resolveAnswers(symptom *api.Symptom, answers []api.Answer) ([]Answer, error) {
	resolved := make([]Answer, 0, len(answers))
	for index := range symptom.Questions {
		question := &symptom.Questions[index]
		answerIndex := slices.IndexFunc(answers, func(answer api.Answer) bool { return answer.QuestionID == question.ID })
		if answerIndex < 0 {
			continue
		}
		answer := Answer{Answer: answers[answerIndex], Question: question}
		for optionIndex, option := range question.Options {
			if slices.Contains(answer.OptionIds, option.ID) {
				answer.Options = append(answer.Options, &question.Options[optionIndex])
			}
		}
		if len(answer.Options) != len(answer.OptionIds) {
			return nil, fmt.Errorf("question %s of symptom %s defines %d of %d chosen options", question.ID, symptom.ID, len(answer.Options), len(answer.OptionIds))
		}
		resolved = append(resolved, answer)
	}
	if len(resolved) != len(answers) {
		return nil, fmt.Errorf("symptom %s defines %d of %d answered questions", symptom.ID, len(resolved), len(answers))
	}
	return resolved, nil
}
