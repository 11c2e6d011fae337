package sdtm

import (
	"context"
	"time"

	"calendula/internal/api"
	"calendula/internal/export/dataset"
	"calendula/internal/localtime"
)

var (
	outsideCTCAEQualifier = qualifier{"OUTCTCAE", "Grade Outside CTCAE", "Y", "Derived"}
	derivedGradeQualifier = qualifier{"GRADEDRV", "Grade Not Chosen by Subject", "Y", "Derived"}
	partialQualifier      = qualifier{"PARTIAL", "Form Not Finished", "Y", "Derived"}
	lateQualifier         = qualifier{"LATE", "Received After the Day Ended", "Y", "Derived"}
)

func (c testCodes) listQuestionnaireFindings(ctx context.Context, records *dataset.Records) (findings []finding, err error) {
	entries, err := dataset.ListEntries(ctx, records)
	if err != nil {
		return nil, err
	}
	findings = make([]finding, 0, estimateFindingCount(entries))
	for _, entry := range entries {
		findings = c.appendEntry(findings, entry)
	}
	surveys, err := dataset.ListSurveys(ctx, records)
	for _, survey := range surveys {
		findings = c.appendSurvey(findings, survey)
	}
	return findings, err
}

// estimateFindingCount omits surveys and further options of a multi question.
func estimateFindingCount(entries []dataset.Entry) (findingCount int) {
	for _, entry := range entries {
		findingCount += 2
		for _, symptom := range entry.Symptoms {
			findingCount += 1 + len(symptom.Answers)
		}
	}
	return findingCount
}

func (c testCodes) appendEntry(findings []finding, entry dataset.Entry) []finding {
	base := finding{Day: entry.Day, groupID: entry.Row.ID.String()}
	findings = append(findings, buildDayFinding(base, entry))
	if entry.Row.EmotionTemp != nil {
		findings = append(findings, base.withNumber(emotionTest, float64(*entry.Row.EmotionTemp), ""))
	}
	for _, symptom := range entry.Symptoms {
		grade := base.withNumber(c.symptoms[symptomKey{symptomID: symptom.Definition.ID}], float64(symptom.Item.Grade), "")
		if symptom.Item.IsGradeDerived {
			grade.qualifiers = append(grade.qualifiers, derivedGradeQualifier)
		} else {
			grade.original = symptom.GetAnchor()
		}
		if dataset.IsOutsideCTCAE(symptom.Definition, symptom.Item.Grade) {
			grade.qualifiers = append(grade.qualifiers, outsideCTCAEQualifier)
		}
		findings = append(findings, grade)
		for _, answer := range symptom.Answers {
			findings = appendAnswer(findings, base, c.symptoms[symptomKey{symptom.Definition.ID, answer.QuestionID}], answer)
		}
	}
	return findings
}

func buildDayFinding(base finding, entry dataset.Entry) finding {
	day := base.withText(symptomFreeTest, "N", "N")
	if entry.IsSymptomFree() {
		day = base.withText(symptomFreeTest, "Y", "Y")
	}
	if entry.Row.IsPartial {
		day.qualifiers = append(day.qualifiers, partialQualifier)
	}
	if entry.Row.IsLate {
		day.qualifiers = append(day.qualifiers, lateQualifier)
	}
	return day
}

func appendAnswer(findings []finding, base finding, question test, answer dataset.Answer) []finding {
	switch {
	case answer.GetCelsius() != nil:
		return append(findings, base.withTemperature(question, answer))
	case answer.Number != nil:
		return append(findings, base.withNumber(question, *answer.Number, ""))
	case answer.Text != nil:
		return append(findings, base.withText(question, *answer.Text, *answer.Text))
	case len(answer.Options) == 0:
		return append(findings, base.withText(question, "None of these", "NONE"))
	}
	for _, option := range answer.Options {
		findings = append(findings, base.withText(question, option.Label, option.ID))
	}
	return findings
}

func (c testCodes) appendSurvey(findings []finding, survey dataset.Survey) []finding {
	base := finding{Day: survey.Day, groupID: survey.Row.ID.String()}
	base.CycleNumber = &survey.Row.CycleNumber
	if survey.Row.Status == string(api.SurveyStatusMissed) {
		return append(findings, base.withoutResult(wholeSurveyTest, "MISSED"))
	}
	submission := survey.Submission
	if submission == nil {
		return findings
	}
	base.Date, base.dateTime = localtime.GetDate(submission.SubmittedAt), submission.SubmittedAt.Format(time.RFC3339)
	for _, answer := range submission.Answers {
		question := c.surveys[surveyKey{submission.QuestionSet.Version, answer.Question.ID}]
		if answer.Value == nil {
			findings = append(findings, base.withoutResult(question, "SKIPPED"))
			continue
		}
		answered := base.withNumber(question, float64(*answer.Value), "")
		answered.original = answer.GetLabel()
		findings = append(findings, answered)
	}
	return append(findings, base.withNumber(c.surveys[surveyKey{version: submission.QuestionSet.Version}], submission.Score, ""))
}
