// Package call connects participants and their care teams through Daily.
package call

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/daily"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

const pageSize = 25

// Handler implements the operations in openapi/call.yaml.
type Handler struct {
	deps  *service.Dependencies
	daily *daily.Client
}

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler {
	return &Handler{deps: deps, daily: daily.NewClient(deps.Config.Daily)}
}

// GetCallOverview returns the caller's open calls and, for a patient, the last call that she missed.
func (h *Handler) GetCallOverview(ctx context.Context, _ api.GetCallOverviewRequestObject) (api.GetCallOverviewResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	rows, err := h.deps.Queries.ListOpenCalls(ctx, principal.AccountID)
	if err != nil {
		return nil, fmt.Errorf("list open calls: %w", err)
	}
	overview := api.CallOverview{IsAvailable: h.daily.IsConfigured(), OpenCalls: []api.Call{}}
	now := h.deps.Now()
	for _, row := range rows {
		if !isOverdue(row, now) {
			overview.OpenCalls = append(overview.OpenCalls, buildCall(row))
		}
	}
	if !principal.IsStaff() {
		overview.MissedCall, err = h.findUnresolvedCall(ctx, principal.ParticipantID, api.CallDirectionToPatient)
	}
	return api.GetCallOverview200JSONResponse(overview), err
}

// GetCall returns one call.
func (h *Handler) GetCall(ctx context.Context, request api.GetCallRequestObject) (api.GetCallResponseObject, error) {
	call, err := h.readVisibleCall(ctx, request.CallID)
	if err != nil {
		return nil, err
	}
	return api.GetCall200JSONResponse(buildCall(call)), audit.RecordView(ctx, h.deps, call.ParticipantID, "getCall")
}

// ListParticipantCalls returns one page of a participant's calls, and her latest unreturned call.
func (h *Handler) ListParticipantCalls(ctx context.Context, request api.ListParticipantCallsRequestObject) (api.ListParticipantCallsResponseObject, error) {
	rows, err := h.deps.Queries.ListParticipantCalls(ctx, db.ListParticipantCallsParams{
		ParticipantID: request.ParticipantID, BeforeID: request.Params.Before, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list calls: %w", err)
	}
	page := api.CallPage{Calls: []api.Call{}}
	if len(rows) > pageSize {
		rows = rows[:pageSize]
		page.NextBefore = &rows[pageSize-1].ID
	}
	for _, row := range rows {
		page.Calls = append(page.Calls, buildCall(row))
	}
	page.UnreturnedCall, err = h.findUnresolvedCall(ctx, request.ParticipantID, api.CallDirectionToTeam)
	return api.ListParticipantCalls200JSONResponse(page), err
}

// readVisibleCall returns a call, or a 404 problem unless the caller may see its participant.
// It does not rely on the expiry job's punctuality: an overdue call is expired first.
func (h *Handler) readVisibleCall(ctx context.Context, callID uuid.UUID) (db.CallDetail, error) {
	call, err := h.deps.Queries.GetCall(ctx, callID)
	if errors.Is(err, pgx.ErrNoRows) {
		return db.CallDetail{}, problem.NotFound("resource")
	}
	if err != nil {
		return db.CallDetail{}, fmt.Errorf("read call %s: %w", callID, err)
	}
	if err := access.RequireParticipant(ctx, h.deps.Queries, call.ParticipantID); err != nil {
		return db.CallDetail{}, err
	}
	if isOverdue(call, h.deps.Now()) {
		return updateCall(ctx, h.deps, callID, expireIfOverdue)
	}
	return call, nil
}

func (h *Handler) findUnresolvedCall(ctx context.Context, participantID uuid.UUID, direction api.CallDirection) (*api.Call, error) {
	row, err := h.deps.Queries.GetLatestUnresolvedCall(ctx, db.GetLatestUnresolvedCallParams{
		ParticipantID: participantID, Direction: string(direction),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("read unresolved call: %w", err)
	}
	return new(buildCall(row)), nil
}

func buildCall(row db.CallDetail) api.Call {
	return api.Call{
		ID: row.ID, ParticipantID: row.ParticipantID, ParticipantCode: row.ParticipantCode,
		ParticipantName: row.ParticipantName, ParticipantPhone: row.ParticipantPhone, StaffName: row.StaffName,
		Direction: api.CallDirection(row.Direction), Mode: api.CallMode(row.Mode), Status: api.CallStatus(row.Status),
		MissReason: (*api.CallMissReason)(row.MissReason),
		CreatedAt:  row.CreatedAt, RingDeliveredAt: row.RingDeliveredAt, StartedAt: row.StartedAt, EndedAt: row.EndedAt,
		ResolvedAt: row.ResolvedAt, ResolvedByName: row.ResolvedByName,
	}
}
