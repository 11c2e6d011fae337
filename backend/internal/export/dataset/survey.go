package dataset

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/db"
)

// QuestionSet is one version of the site's survey.
type QuestionSet struct {
	Version     int
	Title       string
	Attribution string
	Questions   []api.SurveyQuestion
}

// Survey is a survey that has opened. Its Date is its due date.
type Survey struct {
	Dated[db.ListExportSurveysRow]
	// Submission is nil unless the survey was submitted. A draft's answers are never exported.
	Submission *Submission
}

// Submission is what a participant submitted.
type Submission struct {
	QuestionSet *QuestionSet
	// SubmittedAt has the UTC offset of the participant's phone.
	SubmittedAt time.Time
	Score       float64
	// Answers holds one element for each question, in order.
	Answers []SurveyAnswer
}

// SurveyAnswer is the index of the label that was chosen, or nil for a skipped question.
type SurveyAnswer struct {
	Question *api.SurveyQuestion
	Value    *int
}

// GetLabel returns the chosen label, or "" for a skipped question.
func (a SurveyAnswer) GetLabel() string {
	if a.Value == nil {
		return ""
	}
	return a.Question.Labels[*a.Value]
}

func loadQuestionSets(ctx context.Context, queries *db.Queries, siteID uuid.UUID) ([]QuestionSet, error) {
	rows, err := queries.ListExportQuestionSets(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("list question sets: %w", err)
	}
	sets := make([]QuestionSet, len(rows))
	for index, row := range rows {
		sets[index] = QuestionSet{Version: row.Version, Title: row.Title, Attribution: row.Attribution}
		if err := json.Unmarshal(row.Questions, &sets[index].Questions); err != nil {
			return nil, fmt.Errorf("decode question set version %d: %w", row.Version, err)
		}
	}
	return sets, nil
}

// ListSurveys returns the surveys that were due in scope.
func ListSurveys(ctx context.Context, r *Records) ([]Survey, error) {
	rows, err := listDated(ctx, r, r.dataset.queries.ListExportSurveys, func(row db.ListExportSurveysRow) time.Time { return row.DueDate })
	if err != nil {
		return nil, fmt.Errorf("list surveys: %w", err)
	}
	surveys := make([]Survey, len(rows))
	for index, dated := range rows {
		surveys[index].Dated = dated
		if dated.Row.Status != string(api.SurveyStatusSubmitted) {
			continue
		}
		if surveys[index].Submission, err = decodeSubmission(r.dataset.QuestionSets, dated.Row); err != nil {
			return nil, fmt.Errorf("decode survey %s: %w", dated.Row.ID, err)
		}
	}
	return surveys, nil
}

func decodeSubmission(sets []QuestionSet, row db.ListExportSurveysRow) (*Submission, error) {
	var answers []api.SurveyAnswer
	if err := json.Unmarshal(row.Answers, &answers); err != nil {
		return nil, err
	}
	set := &sets[*row.QuestionSetVersion-1]
	submission := &Submission{
		QuestionSet: set, Score: math.Round(*row.Score*100) / 100,
		SubmittedAt: row.RecordedAt.In(time.FixedZone("", *row.UtcOffsetMinutes*60)),
	}
	for index, question := range set.Questions {
		answer := SurveyAnswer{Question: &set.Questions[index]}
		if answerIndex := slices.IndexFunc(answers, func(a api.SurveyAnswer) bool { return a.QuestionID == question.ID }); answerIndex >= 0 {
			answer.Value = &answers[answerIndex].Value
		}
		submission.Answers = append(submission.Answers, answer)
	}
	return submission, nil
}
