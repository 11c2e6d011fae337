// Package survey schedules, stores and scores the quality-of-life survey.
package survey

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/service"
)

const changedEvent = "survey:changed"

// Handler implements the operations in openapi/survey.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// SaveSurvey stores the caller's draft or submission.
func (h *Handler) SaveSurvey(ctx context.Context, request api.SaveSurveyRequestObject) (api.SaveSurveyResponseObject, error) {
	return api.SaveSurvey200JSONResponse{ID: request.Body.ID}, Save(ctx, h.deps, *request.Body)
}

// ListSurveys returns the caller's surveys.
func (h *Handler) ListSurveys(ctx context.Context, _ api.ListSurveysRequestObject) (api.ListSurveysResponseObject, error) {
	list, err := h.loadSurveyList(ctx, access.GetPrincipal(ctx).ParticipantID)
	return api.ListSurveys200JSONResponse(list), err
}

// ListParticipantSurveys returns a participant's surveys with their scores.
func (h *Handler) ListParticipantSurveys(ctx context.Context, request api.ListParticipantSurveysRequestObject) (api.ListParticipantSurveysResponseObject, error) {
	list, err := h.loadSurveyList(ctx, request.ParticipantID)
	return api.ListParticipantSurveys200JSONResponse(list), err
}

func (h *Handler) loadSurveyList(ctx context.Context, participantID uuid.UUID) (api.SurveyList, error) {
	s, err := loadSchedule(ctx, h.deps.Queries, participantID, h.deps.Now())
	if err != nil {
		return api.SurveyList{}, err
	}
	rows := slices.DeleteFunc(s.listSurveys(), func(row db.Survey) bool { return row.Status == statusCancelled })
	sets, err := loadUsedQuestionSets(ctx, h.deps.Queries, s.siteID, rows)
	if err != nil {
		return api.SurveyList{}, err
	}
	surveys := make([]api.Survey, len(rows))
	for index, row := range rows {
		if surveys[index], err = convertSurvey(row, sets, access.GetPrincipal(ctx).IsStaff()); err != nil {
			return api.SurveyList{}, err
		}
	}
	return api.SurveyList{Surveys: surveys, QuestionSets: sets}, nil
}

// loadUsedQuestionSets returns the site's latest version, then every other one that rows use.
func loadUsedQuestionSets(ctx context.Context, queries *db.Queries, siteID uuid.UUID, rows []db.Survey) ([]api.SurveyQuestionSet, error) {
	latest, err := loadLatestQuestionSet(ctx, queries, siteID)
	if err != nil {
		return nil, err
	}
	sets := []api.SurveyQuestionSet{latest}
	for _, row := range rows {
		if row.QuestionSetVersion == nil || findVersionIndex(sets, *row.QuestionSetVersion) >= 0 {
			continue
		}
		set, err := loadQuestionSet(ctx, queries, siteID, *row.QuestionSetVersion)
		if err != nil {
			return nil, err
		}
		sets = append(sets, set)
	}
	return sets, nil
}

func findVersionIndex(sets []api.SurveyQuestionSet, version int) int {
	return slices.IndexFunc(sets, func(set api.SurveyQuestionSet) bool { return set.Version == version })
}

// convertSurvey returns row's API form. Staff get the scores but no draft answers; the patient gets
// her answers but no score, which could influence her next ones.
func convertSurvey(row db.Survey, sets []api.SurveyQuestionSet, isForStaff bool) (api.Survey, error) {
	survey := api.Survey{
		CycleID: row.CycleID, CycleNumber: row.CycleNumber, Status: api.SurveyStatus(row.Status),
		DueDate: types.Date{Time: row.DueDate}, LastDate: types.Date{Time: getLastDate(row.DueDate)},
		Answers: []api.SurveyAnswer{},
	}
	if row.QuestionSetVersion == nil || (isForStaff && row.Status != statusSubmitted) {
		return survey, nil
	}
	survey.QuestionSetVersion, survey.RecordedAt = row.QuestionSetVersion, row.RecordedAt
	if err := json.Unmarshal(row.Answers, &survey.Answers); err != nil {
		return api.Survey{}, fmt.Errorf("decode answers of survey %s: %w", row.ID, err)
	}
	if isForStaff {
		questions := sets[findVersionIndex(sets, *row.QuestionSetVersion)].Questions
		survey.Result = &api.SurveyResult{
			Score: *row.Score, DomainScores: computeDomainScores(questions, survey.Answers),
			IsLate: row.IsLate, ClockSkewSeconds: row.ClockSkewSeconds,
		}
	}
	return survey, nil
}
