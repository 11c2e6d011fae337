// Package report summarises a participant's cycles. A report is computed from the stored entries
// and readings on each request, so a late upload updates an issued one.
package report

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// Handler implements the operations in openapi/report.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// ListReports returns the reports of the caller's cycles that have begun, newest first.
func (h *Handler) ListReports(ctx context.Context, _ api.ListReportsRequestObject) (api.ListReportsResponseObject, error) {
	t, err := loadTreatment(ctx, h.deps, access.GetPrincipal(ctx).ParticipantID)
	if err != nil {
		return nil, err
	}
	reports, err := t.buildReports(ctx, h.deps.Queries, t.periods)
	slices.Reverse(reports)
	return api.ListReports200JSONResponse(reports), err
}

// GetReport returns the report of one cycle that has begun.
func (h *Handler) GetReport(ctx context.Context, request api.GetReportRequestObject) (api.GetReportResponseObject, error) {
	participantID, err := h.deps.Queries.GetReportCycleOwner(ctx, request.CycleID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, problem.NotFound("resource")
	}
	if err != nil {
		return nil, fmt.Errorf("read cycle %s: %w", request.CycleID, err)
	}
	if err := access.RequireParticipant(ctx, h.deps.Queries, participantID); err != nil {
		return nil, err
	}
	t, err := loadTreatment(ctx, h.deps, participantID)
	if err != nil {
		return nil, err
	}
	index := slices.IndexFunc(t.periods, func(p period) bool { return p.cycle.ID == request.CycleID })
	if index < 0 {
		return nil, problem.NotFound("the report of a cycle that has not begun")
	}
	if err := audit.RecordView(ctx, h.deps, participantID, "getReport"); err != nil {
		return nil, err
	}
	// The previous cycle is built too, for the comparison.
	reports, err := t.buildReports(ctx, h.deps.Queries, t.periods[max(0, index-1):index+1])
	if err != nil {
		return nil, err
	}
	return api.GetReport200JSONResponse(reports[len(reports)-1]), nil
}

// ListParticipantReports returns a participant's cycles that have begun, newest first.
func (h *Handler) ListParticipantReports(ctx context.Context, request api.ListParticipantReportsRequestObject) (api.ListParticipantReportsResponseObject, error) {
	t, err := loadTreatment(ctx, h.deps, request.ParticipantID)
	if err != nil {
		return nil, err
	}
	cycles := api.ListParticipantReports200JSONResponse{}
	for _, p := range slices.Backward(t.periods) {
		cycles = append(cycles, p.cycle)
	}
	return cycles, nil
}
