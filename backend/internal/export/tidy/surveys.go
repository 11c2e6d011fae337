package tidy

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

// surveyRow's last three fields are nil unless the survey was submitted.
type surveyRow struct {
	dataset.Survey
	version     *int
	submittedAt *time.Time
	score       *float64
}

func listSurveys(ctx context.Context, records *dataset.Records) (rows []surveyRow, err error) {
	surveys, err := dataset.ListSurveys(ctx, records)
	for _, survey := range surveys {
		row := surveyRow{Survey: survey}
		if submission := survey.Submission; submission != nil {
			row.version, row.submittedAt, row.score = &submission.QuestionSet.Version, &submission.SubmittedAt, &submission.Score
		}
		rows = append(rows, row)
	}
	return rows, err
}

func buildSurveysFile(d *dataset.Dataset) archive.File {
	type row = surveyRow
	return archive.NewCSV("surveys.csv", "One row for each quality-of-life survey that has opened.", dataset.NewSource(d, listSurveys),
		newCodeColumn[row](),
		archive.NewColumn("survey_id", "Identifies the survey.", func(r row) uuid.UUID { return r.Row.ID }),
		archive.NewColumn("cycle_number", "The cycle for which it was due.", func(r row) int { return r.Row.CycleNumber }),
		archive.NewColumn("due_date", "The first of the 7 days on which it was open.", func(r row) types.Date { return toDate(r.Date) }),
		archive.NewColumn("status", "due, draft, submitted or missed.", func(r row) string { return r.Row.Status }),
		archive.NewColumn("question_set_version", "The version that she submitted. Joins survey_codebook.csv.", func(r row) *int { return r.version }),
		archive.NewColumn("submitted_at", "When she submitted it, by the phone's clock, in UTC.", func(r row) *time.Time { return r.submittedAt }),
		archive.NewColumn("score", "The mean of the answers, each rescaled from 0 (worst) to 100 (best).", func(r row) *float64 { return r.score }),
		archive.NewColumn("is_late", "The submission arrived after the survey had closed.", func(r row) bool { return r.Submission != nil && r.Row.IsLate }),
	)
}

type surveyAnswerRow struct {
	*dataset.Survey
	dataset.SurveyAnswer
}

func listSurveyAnswers(ctx context.Context, records *dataset.Records) (rows []surveyAnswerRow, err error) {
	surveys, err := dataset.ListSurveys(ctx, records)
	for _, survey := range surveys {
		if survey.Submission == nil {
			continue
		}
		for _, answer := range survey.Submission.Answers {
			rows = append(rows, surveyAnswerRow{&survey, answer})
		}
	}
	return rows, err
}

func buildSurveyAnswersFile(d *dataset.Dataset) archive.File {
	type row = surveyAnswerRow
	return archive.NewCSV("survey_answers.csv", "One row for each question of a submitted survey.", dataset.NewSource(d, listSurveyAnswers),
		newCodeColumn[row](),
		archive.NewColumn("survey_id", "Joins surveys.csv.", func(r row) uuid.UUID { return r.Row.ID }),
		archive.NewColumn("cycle_number", "The cycle for which the survey was due.", func(r row) int { return r.Row.CycleNumber }),
		archive.NewColumn("question_id", "Identifies the question. survey_codebook.csv has its wording.", func(r row) string { return r.Question.ID }),
		archive.NewColumn("value", "The chosen point, counted from 0, before any reversal. Empty if skipped.", func(r row) *int { return r.Value }),
		archive.NewColumn("label", "The chosen point's wording.", row.GetLabel),
		archive.NewColumn("is_reversed", "Value 0 is the best answer, rather than the worst.", func(r row) bool { return r.Question.IsReversed }),
	)
}
