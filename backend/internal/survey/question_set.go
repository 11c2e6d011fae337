package survey

import (
	"context"
	"encoding/json"
	"fmt"
	"math"
	"slices"
	"strconv"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

const (
	questionSetPageSize = 20
	// maxVersion is above every stored version.
	maxVersion = math.MaxInt32
)

// ListSurveyQuestionSets returns a page of the site's versions, newest first.
func (h *Handler) ListSurveyQuestionSets(ctx context.Context, request api.ListSurveyQuestionSetsRequestObject) (api.ListSurveyQuestionSetsResponseObject, error) {
	firstVersion := maxVersion
	if request.Params.Before != nil {
		firstVersion = *request.Params.Before - 1
	}
	sets, err := listQuestionSets(ctx, h.deps.Queries, access.GetPrincipal(ctx).SiteID, firstVersion, questionSetPageSize)
	return api.ListSurveyQuestionSets200JSONResponse(sets), err
}

// PublishSurveyQuestionSet stores the next version of the site's question set.
func (h *Handler) PublishSurveyQuestionSet(ctx context.Context, request api.PublishSurveyQuestionSetRequestObject) (api.PublishSurveyQuestionSetResponseObject, error) {
	write := request.Body
	if err := cleanQuestionSet(write); err != nil {
		return nil, err
	}
	var published api.SurveyQuestionSet
	err := h.deps.RunTx(ctx, func(tx service.Tx) (err error) {
		published, err = publishQuestionSet(ctx, tx, *write)
		return err
	})
	if db.IsConstraintViolation(err, "one_question_set_per_version") {
		return nil, buildStaleVersionProblem(write.BaseVersion)
	}
	return api.PublishSurveyQuestionSet200JSONResponse(published), err
}

func publishQuestionSet(ctx context.Context, tx service.Tx, write api.SurveyQuestionSetWrite) (api.SurveyQuestionSet, error) {
	principal := access.GetPrincipal(ctx)
	latest, err := loadLatestQuestionSet(ctx, tx.Queries, principal.SiteID)
	if err != nil {
		return api.SurveyQuestionSet{}, err
	}
	if latest.Version != write.BaseVersion {
		return api.SurveyQuestionSet{}, buildStaleVersionProblem(write.BaseVersion)
	}
	questions, err := json.Marshal(write.Questions)
	if err != nil {
		return api.SurveyQuestionSet{}, fmt.Errorf("encode questions: %w", err)
	}
	version := latest.Version + 1
	err = tx.InsertSurveyQuestionSet(ctx, db.InsertSurveyQuestionSetParams{
		SiteID: &principal.SiteID, Version: version, Title: write.Title, Introduction: write.Introduction,
		Attribution: write.Attribution, IsValidated: write.IsValidated, Questions: questions,
		CreatedBy: &principal.AccountID, CreatedAt: &tx.Now,
	})
	if err != nil {
		return api.SurveyQuestionSet{}, fmt.Errorf("store question set version %d: %w", version, err)
	}
	published, err := loadQuestionSet(ctx, tx.Queries, principal.SiteID, version)
	if err != nil {
		return api.SurveyQuestionSet{}, err
	}
	event := audit.Event{Action: "survey_question_set.publish", ResourceID: strconv.Itoa(version), Before: latest, After: published}
	if err := audit.Record(ctx, tx, event); err != nil {
		return api.SurveyQuestionSet{}, err
	}
	return published, realtime.Publish(ctx, tx.Queries, changedEvent, nil, realtime.SiteRoom(principal.SiteID))
}

func buildStaleVersionProblem(baseVersion int) error {
	return problem.Conflict("stale_question_set", "baseVersion %d is not the latest version", baseVersion)
}

// cleanQuestionSet trims write's text in place, and checks what the OpenAPI schema cannot.
func cleanQuestionSet(write *api.SurveyQuestionSetWrite) error {
	write.Title, write.Introduction, write.Attribution = freetext.Clean(write.Title), freetext.Clean(write.Introduction), freetext.Clean(write.Attribution)
	if write.Title == "" {
		return problem.Invalid("title", "invalid_field", "title is blank")
	}
	for index := range write.Questions {
		question, field := &write.Questions[index], fmt.Sprintf("questions.%d", index)
		if _, isRepeated := findQuestion(write.Questions[:index], question.ID); isRepeated {
			return problem.Invalid(field+".id", "duplicate_question", "question id %q is used twice", question.ID)
		}
		if question.Text = freetext.Clean(question.Text); question.Text == "" {
			return problem.Invalid(field+".text", "invalid_field", "text of question %q is blank", question.ID)
		}
		for labelIndex, label := range question.Labels {
			label = freetext.Clean(label)
			if label == "" || slices.Contains(question.Labels[:labelIndex], label) {
				return problem.Invalid(field+".labels", "invalid_field", "labels of question %q must be distinct and not blank", question.ID)
			}
			question.Labels[labelIndex] = label
		}
	}
	return nil
}

func loadLatestQuestionSet(ctx context.Context, queries *db.Queries, siteID uuid.UUID) (api.SurveyQuestionSet, error) {
	sets, err := listQuestionSets(ctx, queries, siteID, maxVersion, 1)
	if err != nil {
		return api.SurveyQuestionSet{}, err
	}
	// The migration inserts version 1 for every site, so sets is never empty.
	return sets[0], nil
}

func loadQuestionSet(ctx context.Context, queries *db.Queries, siteID uuid.UUID, version int) (api.SurveyQuestionSet, error) {
	sets, err := listQuestionSets(ctx, queries, siteID, version, 1)
	if err != nil {
		return api.SurveyQuestionSet{}, err
	}
	if len(sets) == 0 || sets[0].Version != version {
		return api.SurveyQuestionSet{}, problem.Invalid("questionSetVersion", "unknown_question_set", "question set version %d does not exist", version)
	}
	return sets[0], nil
}

// listQuestionSets returns up to rowLimit versions, from firstVersion downwards.
func listQuestionSets(ctx context.Context, queries *db.Queries, siteID uuid.UUID, firstVersion, rowLimit int) ([]api.SurveyQuestionSet, error) {
	rows, err := queries.ListSurveyQuestionSets(ctx, db.ListSurveyQuestionSetsParams{SiteID: siteID, MaxVersion: firstVersion, RowLimit: rowLimit})
	if err != nil {
		return nil, fmt.Errorf("list question sets: %w", err)
	}
	sets := make([]api.SurveyQuestionSet, len(rows))
	for index, row := range rows {
		stored := row.SurveyQuestionSet
		sets[index] = api.SurveyQuestionSet{
			Version: stored.Version, Title: stored.Title, Introduction: stored.Introduction,
			Attribution: stored.Attribution, IsValidated: stored.IsValidated, CreatedAt: stored.CreatedAt,
		}
		if access.GetPrincipal(ctx).Role == api.RoleCoordinator {
			sets[index].AuthorName = row.AuthorName
		}
		if err := json.Unmarshal(stored.Questions, &sets[index].Questions); err != nil {
			return nil, fmt.Errorf("decode question set version %d: %w", stored.Version, err)
		}
	}
	return sets, nil
}
