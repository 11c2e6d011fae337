package survey

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// Save stores the calling participant's draft or submission. Repeating a write stores nothing.
func Save(ctx context.Context, deps *service.Dependencies, write api.SurveyWrite) error {
	principal := access.GetPrincipal(ctx)
	questionSet, err := loadQuestionSet(ctx, deps.Queries, principal.SiteID, write.QuestionSetVersion)
	if err != nil {
		return err
	}
	if err := validateAnswers(questionSet.Questions, write); err != nil {
		return err
	}
	return deps.RunTx(ctx, func(tx service.Tx) error {
		s, err := syncSurveys(ctx, tx, principal.ParticipantID)
		if err != nil {
			return err
		}
		survey, exists := s.stored[write.CycleID]
		switch {
		case !exists:
			return problem.NotFound("survey")
		case survey.WriteID != nil && *survey.WriteID == write.ID:
			return nil
		case write.IsSubmitted:
			return submitSurvey(ctx, tx, survey, questionSet.Questions, write)
		default:
			return saveDraft(ctx, tx, survey, s.today, write)
		}
	})
}

func validateAnswers(questions []api.SurveyQuestion, write api.SurveyWrite) error {
	if write.IsSubmitted && len(write.Answers) == 0 {
		return problem.Invalid("answers", "no_answers", "a submission needs at least one answer")
	}
	for index, answer := range write.Answers {
		field := fmt.Sprintf("answers.%d", index)
		question, exists := findQuestion(questions, answer.QuestionID)
		if !exists {
			return problem.Invalid(field+".questionId", "unknown_question", "question %q is not in question set version %d", answer.QuestionID, write.QuestionSetVersion)
		}
		if slices.ContainsFunc(write.Answers[:index], func(other api.SurveyAnswer) bool { return other.QuestionID == answer.QuestionID }) {
			return problem.Invalid(field+".questionId", "duplicate_answer", "question %q is answered twice", question.ID)
		}
		if answer.Value >= len(question.Labels) {
			return problem.Invalid(field+".value", "invalid_answer", "value must be from 0 to %d, got %d", len(question.Labels)-1, answer.Value)
		}
	}
	return nil
}

func submitSurvey(ctx context.Context, tx service.Tx, survey db.Survey, questions []api.SurveyQuestion, write api.SurveyWrite) error {
	if survey.Status == statusSubmitted {
		return problem.Conflict("survey_already_submitted", "the survey of cycle %d has been submitted and is final", survey.CycleNumber)
	}
	dueDate, isInWindow := findWindow(survey, localtime.GetDate(write.RecordedAt))
	if !isInWindow {
		return problem.Invalid("recordedAt", "survey_closed", "the survey is open from %s to %s",
			survey.DueDate.Format(time.DateOnly), getLastDate(survey.DueDate).Format(time.DateOnly))
	}
	score, _ := computeScore(questions, write.Answers)
	submitted := survey
	submitted.Status, submitted.DueDate, submitted.Score = statusSubmitted, dueDate, &score
	return storeAnswers(ctx, tx, "survey.submit", survey, submitted, write)
}

// saveDraft ignores a draft that can no longer apply: refusing it would show the patient a failure
// about which she can do nothing.
func saveDraft(ctx context.Context, tx service.Tx, survey db.Survey, today time.Time, write api.SurveyWrite) error {
	_, isInWindow := findWindow(survey, localtime.GetDate(write.RecordedAt))
	isSuperseded := survey.RecordedAt != nil && write.RecordedAt.Before(*survey.RecordedAt)
	if !isInWindow || isSuperseded || survey.Status == statusSubmitted || survey.Status == statusCancelled {
		return nil
	}
	draft := survey
	draft.Status = getUnsubmittedStatus(survey.DueDate, today, true)
	return storeAnswers(ctx, tx, "survey.save_draft", survey, draft, write)
}

// auditedContent is the part of a survey that the audit trail shows.
type auditedContent struct {
	Status             string          `json:"status"`
	QuestionSetVersion *int            `json:"questionSetVersion,omitempty"`
	Answers            json.RawMessage `json:"answers,omitempty"`
	Score              *float64        `json:"score,omitempty"`
}

// storeAnswers stores write with the status, due date and score of after.
func storeAnswers(ctx context.Context, tx service.Tx, action string, before, after db.Survey, write api.SurveyWrite) error {
	answers, err := json.Marshal(write.Answers)
	if err != nil {
		return fmt.Errorf("encode answers: %w", err)
	}
	_, utcOffsetSeconds := write.RecordedAt.Zone()
	err = tx.StoreSurveyAnswers(ctx, db.StoreSurveyAnswersParams{
		CycleID: after.CycleID, Status: after.Status, DueDate: after.DueDate, Score: after.Score,
		Answers: answers, WriteID: &write.ID, QuestionSetVersion: &write.QuestionSetVersion,
		RecordedAt: &write.RecordedAt, UtcOffsetMinutes: new(utcOffsetSeconds / 60), TimeZone: &write.TimeZone,
		ReceivedAt:       &tx.Now,
		IsLate:           localtime.GetDate(tx.Now.In(write.RecordedAt.Location())).After(getLastDate(after.DueDate)),
		ClockSkewSeconds: write.SentAt.Unix() - tx.Now.Unix(),
	})
	if err != nil {
		return fmt.Errorf("store answers of cycle %s: %w", after.CycleID, err)
	}
	err = audit.Record(ctx, tx, audit.Event{
		Action: action, ParticipantID: after.ParticipantID, ResourceID: after.CycleID.String(),
		Before: auditedContent{before.Status, before.QuestionSetVersion, before.Answers, before.Score},
		After:  auditedContent{after.Status, &write.QuestionSetVersion, answers, after.Score},
	})
	if err != nil {
		return err
	}
	return publishChange(ctx, tx, after.ParticipantID)
}
