package tidy

import (
	"context"
	"strconv"

	"calendula/internal/api"
	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

// symptomCode is one value that a participant could give.
type symptomCode struct {
	version                                                        int
	symptomID, questionID, questionType, questionText, code, label string
	isOutsideCTCAE                                                 *bool
}

func listSymptomCodes(symptoms api.Catalogue) (codes []symptomCode) {
	for _, symptom := range symptoms.Symptoms {
		for grade, anchor := range symptom.GradeAnchors {
			codes = append(codes, symptomCode{
				version: symptoms.Version, symptomID: symptom.ID, questionType: "grade", questionText: symptom.Name,
				code: strconv.Itoa(grade), label: anchor, isOutsideCTCAE: new(dataset.IsOutsideCTCAE(&symptom, grade)),
			})
		}
		for _, question := range symptom.Questions {
			row := symptomCode{version: symptoms.Version, symptomID: symptom.ID, questionID: question.ID, questionType: string(question.Type), questionText: question.Text}
			for _, option := range listLabelledValues(question) {
				row.code, row.label = option.ID, option.Label
				codes = append(codes, row)
			}
		}
	}
	return codes
}

// listLabelledValues returns a question's options, the two ends of its scale, or else one blank value.
func listLabelledValues(question api.Question) []api.QuestionOption {
	switch {
	case len(question.Options) > 0:
		return question.Options
	case question.Min != nil && question.Max != nil:
		return []api.QuestionOption{
			{ID: strconv.Itoa(*question.Min), Label: getText(question.MinLabel)},
			{ID: strconv.Itoa(*question.Max), Label: getText(question.MaxLabel)},
		}
	default:
		return []api.QuestionOption{{}}
	}
}

func buildSymptomCodebook(d *dataset.Dataset) archive.File {
	type row = symptomCode
	source := func(_ context.Context, emit func([]row) error) error {
		for _, symptoms := range d.Catalogues {
			if err := emit(listSymptomCodes(symptoms)); err != nil {
				return err
			}
		}
		return nil
	}
	return archive.NewCSV("symptom_codebook.csv", "The wording of each grade, question and option, in every catalogue version.", source,
		archive.NewColumn("catalogue_version", "Joins entries.csv.", func(r row) int { return r.version }),
		archive.NewColumn("symptom_id", "Joins symptoms.csv and answers.csv.", func(r row) string { return r.symptomID }),
		archive.NewColumn("question_id", "Joins answers.csv. Empty for a grade.", func(r row) string { return r.questionID }),
		archive.NewColumn("question_type", "grade, single, multi, scale, text or number.", func(r row) string { return r.questionType }),
		archive.NewColumn("question_text", "The question's wording, or the symptom's name for a grade.", func(r row) string { return r.questionText }),
		archive.NewColumn("code", "A grade, an option_id, or one end of a scale.", func(r row) string { return r.code }),
		archive.NewColumn("label", "The wording of code.", func(r row) string { return r.label }),
		archive.NewColumn("is_outside_ctcae", "For a grade: CTCAE defines no such grade for this symptom.", func(r row) *bool { return r.isOutsideCTCAE }),
	)
}

func buildSurveyCodebook(d *dataset.Dataset) archive.File {
	type row struct {
		set      *dataset.QuestionSet
		question *api.SurveyQuestion
		value    int
	}
	var rows []row
	for _, set := range d.QuestionSets {
		for _, question := range set.Questions {
			for value := range question.Labels {
				rows = append(rows, row{&set, &question, value})
			}
		}
	}
	return archive.NewCSV("survey_codebook.csv", "The wording of each survey question and answer, in every version.", archive.NewSliceSource(rows),
		archive.NewColumn("question_set_version", "Joins surveys.csv.", func(r row) int { return r.set.Version }),
		archive.NewColumn("question_id", "Joins survey_answers.csv.", func(r row) string { return r.question.ID }),
		archive.NewColumn("domain", "physical, emotional, social or daily.", func(r row) string { return string(r.question.Domain) }),
		archive.NewColumn("question_text", "The question's wording.", func(r row) string { return r.question.Text }),
		archive.NewColumn("value", "A point on its scale, counted from 0.", func(r row) int { return r.value }),
		archive.NewColumn("label", "The wording of value.", func(r row) string { return r.question.Labels[r.value] }),
	)
}
