package fhir

import (
	"context"
	"fmt"
	"strconv"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/export/dataset"
)

// The fixed linkIds contain a colon, which no symptom or question id does.
const (
	dateLinkID         = "form:date"
	cycleNumberLinkID  = "form:cycle_number"
	cycleDayLinkID     = "form:cycle_day"
	symptomFreeLinkID  = "form:symptom_free"
	emotionLinkID      = "form:emotional_temperature"
	scoreLinkID        = "form:score"
	gradeSuffix        = ":grade"
	outsideCTCAESuffix = ":outside_ctcae"
	derivedGradeSuffix = ":grade_derived"
)

var itemTypes = map[api.QuestionType]string{
	api.QuestionTypeSingle: "choice", api.QuestionTypeMulti: "choice", api.QuestionTypeScale: "integer",
	api.QuestionTypeText: "text", api.QuestionTypeNumber: "quantity",
}

type questionnaire struct {
	resource
	URL       string     `json:"url"`
	Version   string     `json:"version"`
	Title     string     `json:"title,omitempty"`
	Status    string     `json:"status"`
	Copyright string     `json:"copyright,omitempty"`
	Item      []formItem `json:"item"`
}

type formItem struct {
	LinkID       string     `json:"linkId"`
	Text         string     `json:"text,omitempty"`
	Type         string     `json:"type"`
	Repeats      bool       `json:"repeats,omitempty"`
	ReadOnly     bool       `json:"readOnly,omitempty"`
	AnswerOption []value    `json:"answerOption,omitempty"`
	Item         []formItem `json:"item,omitempty"`
}

// formBuilder builds Questionnaires, and QuestionnaireResponses whose items match them.
type formBuilder struct {
	dataset      *dataset.Dataset
	optionSystem string
}

func (b formBuilder) getDiaryID(version int) uuid.UUID {
	return deriveID(b.dataset.Site.ID, "diary/"+strconv.Itoa(version))
}

func (b formBuilder) getSurveyID(version int) uuid.UUID {
	return deriveID(b.dataset.Site.ID, "survey/"+strconv.Itoa(version))
}

func getQuestionLinkID(symptomID, questionID string) string { return symptomID + "/" + questionID }

func (b formBuilder) buildOption(linkID string, option *api.QuestionOption) value {
	return value{Coding: &coding{b.optionSystem, linkID + "/" + option.ID, cleanString(option.Label)}}
}

func (b formBuilder) emitQuestionnaires(_ context.Context, emit func([]questionnaire) error) error {
	for _, symptoms := range b.dataset.Catalogues {
		if err := emit([]questionnaire{b.buildDiary(symptoms)}); err != nil {
			return err
		}
	}
	for _, set := range b.dataset.QuestionSets {
		if err := emit([]questionnaire{b.buildSurvey(set)}); err != nil {
			return err
		}
	}
	return nil
}

func newQuestionnaire(id uuid.UUID, version, latestVersion int, title string) questionnaire {
	form := questionnaire{resource: resource{"Questionnaire", id}, URL: id.URN(), Version: strconv.Itoa(version), Title: cleanString(title), Status: "active"}
	if version < latestVersion {
		form.Status = "retired"
	}
	return form
}

func (b formBuilder) buildDiary(symptoms api.Catalogue) questionnaire {
	form := newQuestionnaire(b.getDiaryID(symptoms.Version), symptoms.Version, len(b.dataset.Catalogues), "Daily symptom diary")
	form.Item = []formItem{
		{LinkID: dateLinkID, Text: "The participant's local date", Type: "date", ReadOnly: true},
		{LinkID: cycleNumberLinkID, Text: "Cycle number", Type: "integer", ReadOnly: true},
		{LinkID: cycleDayLinkID, Text: "Cycle day", Type: "integer", ReadOnly: true},
		{LinkID: symptomFreeLinkID, Text: "No symptom above grade 0", Type: "boolean", ReadOnly: true},
		{LinkID: emotionLinkID, Text: "Emotional temperature, from 0 (worst) to 100 (best)", Type: "integer"},
	}
	for _, symptom := range symptoms.Symptoms {
		group := formItem{LinkID: symptom.ID, Text: cleanString(symptom.Name), Type: "group", Item: []formItem{
			buildScaleItem(symptom.ID+gradeSuffix, "Patient-reported grade", symptom.GradeAnchors),
			{LinkID: symptom.ID + outsideCTCAESuffix, Text: "CTCAE defines no such grade for this symptom", Type: "boolean", ReadOnly: true},
			{LinkID: symptom.ID + derivedGradeSuffix, Text: "The app set the grade, because the participant chose none", Type: "boolean", ReadOnly: true},
		}}
		for _, question := range symptom.Questions {
			item := formItem{
				LinkID: getQuestionLinkID(symptom.ID, question.ID), Text: cleanString(question.Text),
				Type: itemTypes[question.Type], Repeats: question.Type == api.QuestionTypeMulti,
			}
			for _, option := range question.Options {
				item.AnswerOption = append(item.AnswerOption, b.buildOption(item.LinkID, &option))
			}
			group.Item = append(group.Item, item)
		}
		form.Item = append(form.Item, group)
	}
	return form
}

func (b formBuilder) buildSurvey(set dataset.QuestionSet) questionnaire {
	form := newQuestionnaire(b.getSurveyID(set.Version), set.Version, len(b.dataset.QuestionSets), set.Title)
	form.Copyright = cleanString(set.Attribution)
	form.Item = []formItem{
		{LinkID: cycleNumberLinkID, Text: "Cycle number", Type: "integer", ReadOnly: true},
		{LinkID: scoreLinkID, Text: "Score, from 0 (worst) to 100 (best)", Type: "decimal", ReadOnly: true},
	}
	for _, question := range set.Questions {
		form.Item = append(form.Item, buildScaleItem(question.ID, question.Text, question.Labels))
	}
	return form
}

// buildScaleItem returns an integer question, with one display item for the wording of each point.
func buildScaleItem(linkID, text string, labels []string) formItem {
	item := formItem{LinkID: linkID, Text: cleanString(text), Type: "integer"}
	for point, label := range labels {
		item.Item = append(item.Item, formItem{LinkID: fmt.Sprintf("%s:%d", linkID, point), Text: cleanString(fmt.Sprintf("%d: %s", point, label)), Type: "display"})
	}
	return item
}
