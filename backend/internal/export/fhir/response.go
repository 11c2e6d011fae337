package fhir

import (
	"context"
	"time"

	"calendula/internal/api"
	"calendula/internal/export/dataset"
)

type response struct {
	resource
	Questionnaire string         `json:"questionnaire"`
	Status        string         `json:"status"`
	Subject       reference      `json:"subject"`
	Authored      string         `json:"authored"`
	Source        reference      `json:"source"`
	Item          []responseItem `json:"item"`
}

type responseItem struct {
	LinkID string         `json:"linkId"`
	Answer []value        `json:"answer,omitempty"`
	Item   []responseItem `json:"item,omitempty"`
}

// value is FHIR's value[x]. Exactly one field is set.
type value struct {
	Boolean  *bool     `json:"valueBoolean,omitempty"`
	Integer  *int      `json:"valueInteger,omitempty"`
	Decimal  *float64  `json:"valueDecimal,omitempty"`
	Date     string    `json:"valueDate,omitempty"`
	String   string    `json:"valueString,omitempty"`
	Coding   *coding   `json:"valueCoding,omitempty"`
	Quantity *quantity `json:"valueQuantity,omitempty"`
}

func buildItem(linkID string, answer value) responseItem {
	return responseItem{LinkID: linkID, Answer: []value{answer}}
}

// appendInteger appends nothing if number is nil.
func appendInteger(items []responseItem, linkID string, number *int) []responseItem {
	if number == nil {
		return items
	}
	return append(items, buildItem(linkID, value{Integer: number}))
}

func (b formBuilder) listResponses(ctx context.Context, records *dataset.Records) (responses []response, err error) {
	subject := buildSubject(records)
	entries, err := dataset.ListEntries(ctx, records)
	if err != nil {
		return nil, err
	}
	for _, entry := range entries {
		responses = append(responses, b.buildEntryResponse(subject, entry))
	}
	surveys, err := dataset.ListSurveys(ctx, records)
	for _, survey := range surveys {
		if survey.Submission != nil {
			responses = append(responses, b.buildSurveyResponse(subject, survey))
		}
	}
	return responses, err
}

func (b formBuilder) buildEntryResponse(subject reference, entry dataset.Entry) response {
	items := []responseItem{buildItem(dateLinkID, value{Date: entry.Date.Format(time.DateOnly)})}
	items = appendInteger(items, cycleNumberLinkID, entry.CycleNumber)
	items = appendInteger(items, cycleDayLinkID, entry.CycleDay)
	items = append(items, buildItem(symptomFreeLinkID, value{Boolean: new(entry.IsSymptomFree())}))
	items = appendInteger(items, emotionLinkID, entry.Row.EmotionTemp)
	for _, symptom := range entry.Symptoms {
		items = append(items, b.buildSymptomGroup(symptom))
	}
	return response{
		resource: resource{"QuestionnaireResponse", entry.Row.ID}, Questionnaire: b.getDiaryID(entry.Row.CatalogueVersion).URN(),
		Status: getEntryStatus(entry), Subject: subject, Authored: formatInstant(entry.Row.RecordedAt), Source: subject, Item: items,
	}
}

func getEntryStatus(entry dataset.Entry) string {
	if entry.Row.IsPartial {
		return "in-progress"
	}
	return "completed"
}

func (b formBuilder) buildSymptomGroup(symptom dataset.Symptom) responseItem {
	symptomID, grade := symptom.Definition.ID, symptom.Item.Grade
	group := responseItem{LinkID: symptomID, Item: []responseItem{
		buildItem(symptomID+gradeSuffix, value{Integer: &grade}),
		buildItem(symptomID+outsideCTCAESuffix, value{Boolean: new(dataset.IsOutsideCTCAE(symptom.Definition, grade))}),
	}}
	if symptom.Item.IsGradeDerived {
		group.Item = append(group.Item, buildItem(symptomID+derivedGradeSuffix, value{Boolean: new(true)}))
	}
	for _, answer := range symptom.Answers {
		linkID := getQuestionLinkID(symptomID, answer.QuestionID)
		group.Item = append(group.Item, responseItem{LinkID: linkID, Answer: b.listValues(linkID, answer)})
	}
	return group
}

// listValues returns nothing for blank text, and for a multi question with no option chosen.
func (b formBuilder) listValues(linkID string, answer dataset.Answer) (values []value) {
	switch {
	case answer.Number != nil && answer.Unit == nil:
		return []value{{Integer: new(int(*answer.Number))}}
	case answer.Number != nil && *answer.Unit == api.TemperatureUnitF:
		return []value{{Quantity: buildQuantity(*answer.Number, "°F", "[degF]")}}
	case answer.Number != nil:
		return []value{{Quantity: buildQuantity(*answer.Number, "°C", "Cel")}}
	case answer.Text != nil && cleanString(*answer.Text) != "":
		return []value{{String: cleanString(*answer.Text)}}
	}
	for _, option := range answer.Options {
		values = append(values, b.buildOption(linkID, option))
	}
	return values
}

func (b formBuilder) buildSurveyResponse(subject reference, survey dataset.Survey) response {
	submission := survey.Submission
	items := []responseItem{
		buildItem(cycleNumberLinkID, value{Integer: &survey.Row.CycleNumber}),
		buildItem(scoreLinkID, value{Decimal: &submission.Score}),
	}
	for _, answer := range submission.Answers {
		items = appendInteger(items, answer.Question.ID, answer.Value)
	}
	return response{
		resource: resource{"QuestionnaireResponse", survey.Row.ID}, Questionnaire: b.getSurveyID(submission.QuestionSet.Version).URN(),
		Status: "completed", Subject: subject, Authored: formatInstant(submission.SubmittedAt), Source: subject, Item: items,
	}
}
