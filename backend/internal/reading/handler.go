// Package reading stores blood pressure readings and daily step totals.
package reading

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/service"
)

const maxListedStepTotals = 400

// Handler implements the operations in openapi/reading.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// SaveReading implements POST /readings.
func (h *Handler) SaveReading(ctx context.Context, request api.SaveReadingRequestObject) (api.SaveReadingResponseObject, error) {
	return api.SaveReading200JSONResponse{ID: request.Body.ID}, Save(ctx, h.deps, *request.Body)
}

// ListOwnReadings implements GET /readings.
func (h *Handler) ListOwnReadings(ctx context.Context, request api.ListOwnReadingsRequestObject) (api.ListOwnReadingsResponseObject, error) {
	page, err := listReadings(ctx, h.deps.Queries, access.GetPrincipal(ctx).ParticipantID, request.Params.Before, request.Params.Limit)
	return api.ListOwnReadings200JSONResponse(page), err
}

// SaveStepTotals implements POST /readings/steps.
func (h *Handler) SaveStepTotals(ctx context.Context, request api.SaveStepTotalsRequestObject) (api.SaveStepTotalsResponseObject, error) {
	return api.SaveStepTotals200JSONResponse{ID: request.Body.ID}, SaveSteps(ctx, h.deps, *request.Body)
}

// ListOwnStepTotals implements GET /readings/steps.
func (h *Handler) ListOwnStepTotals(ctx context.Context, _ api.ListOwnStepTotalsRequestObject) (api.ListOwnStepTotalsResponseObject, error) {
	rows, err := h.deps.Queries.ListLatestStepTotals(ctx, db.ListLatestStepTotalsParams{
		ParticipantID: access.GetPrincipal(ctx).ParticipantID, RowLimit: maxListedStepTotals,
	})
	if err != nil {
		return nil, fmt.Errorf("list step totals: %w", err)
	}
	totals := make(api.ListOwnStepTotals200JSONResponse, len(rows))
	for index, row := range rows {
		totals[index] = api.StepTotal{Date: types.Date{Time: row.Date}, Steps: row.Steps}
	}
	return totals, nil
}

// ListParticipantReadings implements GET /participants/{participantId}/readings.
func (h *Handler) ListParticipantReadings(ctx context.Context, request api.ListParticipantReadingsRequestObject) (api.ListParticipantReadingsResponseObject, error) {
	page, err := listReadings(ctx, h.deps.Queries, request.ParticipantID, request.Params.Before, request.Params.Limit)
	return api.ListParticipantReadings200JSONResponse(page), err
}

// GetParticipantVitals implements GET /participants/{participantId}/vitals.
func (h *Handler) GetParticipantVitals(ctx context.Context, request api.GetParticipantVitalsRequestObject) (api.GetParticipantVitalsResponseObject, error) {
	vitals, err := buildVitals(ctx, h.deps.Queries, request.ParticipantID, request.Params.DayCount, h.deps.Now())
	return api.GetParticipantVitals200JSONResponse(vitals), err
}
