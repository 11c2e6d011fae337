package alert

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

const defaultPageSize = 25

// Handler implements the operations in openapi/alert.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// ListAlerts returns a page of the caller's inbox.
func (h *Handler) ListAlerts(ctx context.Context, request api.ListAlertsRequestObject) (api.ListAlertsResponseObject, error) {
	if err := audit.RecordListView(ctx, h.deps, "listAlerts"); err != nil {
		return nil, err
	}
	pageSize := getOrDefault(request.Params.Limit, defaultPageSize)
	ids, err := h.listInboxIDs(ctx, getOrDefault(request.Params.Status, api.AlertStatusOpen), request.Params.Offset, pageSize+1)
	if err != nil {
		return nil, fmt.Errorf("list alerts: %w", err)
	}
	page, err := h.loadPage(ctx, ids, pageSize)
	return api.ListAlerts200JSONResponse(page), err
}

func (h *Handler) listInboxIDs(ctx context.Context, status api.AlertStatus, rowOffset, rowLimit int) ([]uuid.UUID, error) {
	principal := access.GetPrincipal(ctx)
	isCoordinator := principal.Role == api.RoleCoordinator
	if status == api.AlertStatusOpen {
		return h.deps.Queries.ListOpenAlertIDs(ctx, db.ListOpenAlertIDsParams{
			AccountID: principal.AccountID, SiteID: principal.SiteID, IsCoordinator: isCoordinator, RowOffset: rowOffset, RowLimit: rowLimit,
		})
	}
	return h.deps.Queries.ListAcknowledgedAlertIDs(ctx, db.ListAcknowledgedAlertIDsParams{
		AccountID: principal.AccountID, SiteID: principal.SiteID, IsCoordinator: isCoordinator, RowOffset: rowOffset, RowLimit: rowLimit,
	})
}

// ListParticipantAlerts returns a page of one participant's alerts.
func (h *Handler) ListParticipantAlerts(ctx context.Context, request api.ListParticipantAlertsRequestObject) (api.ListParticipantAlertsResponseObject, error) {
	pageSize := getOrDefault(request.Params.Limit, defaultPageSize)
	ids, err := h.deps.Queries.ListParticipantAlertIDs(ctx, db.ListParticipantAlertIDsParams{
		ParticipantID: request.ParticipantID, Status: string(getOrDefault(request.Params.Status, api.AlertStatusOpen)),
		RowOffset: request.Params.Offset, RowLimit: pageSize + 1,
	})
	if err != nil {
		return nil, fmt.Errorf("list alerts of participant %s: %w", request.ParticipantID, err)
	}
	page, err := h.loadPage(ctx, ids, pageSize)
	return api.ListParticipantAlerts200JSONResponse(page), err
}

// CountOpenAlerts returns the number of open alerts in the caller's inbox.
func (h *Handler) CountOpenAlerts(ctx context.Context, _ api.CountOpenAlertsRequestObject) (api.CountOpenAlertsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	openCount, err := h.deps.Queries.CountOpenAlerts(ctx, db.CountOpenAlertsParams{
		AccountID: principal.AccountID, SiteID: principal.SiteID, IsCoordinator: principal.Role == api.RoleCoordinator,
	})
	if err != nil {
		return nil, fmt.Errorf("count open alerts: %w", err)
	}
	return api.CountOpenAlerts200JSONResponse{OpenCount: openCount}, nil
}

// GetAlert returns one alert to staff who may see its participant.
func (h *Handler) GetAlert(ctx context.Context, request api.GetAlertRequestObject) (api.GetAlertResponseObject, error) {
	alerts, err := loadAlerts(ctx, h.deps.Queries, []uuid.UUID{request.AlertID})
	if err != nil {
		return nil, err
	}
	if len(alerts) == 0 {
		return nil, problem.NotFound("resource")
	}
	participantID := alerts[0].Participant.ID
	if err := access.RequireParticipant(ctx, h.deps.Queries, participantID); err != nil {
		return nil, err
	}
	return api.GetAlert200JSONResponse(alerts[0]), audit.RecordView(ctx, h.deps, participantID, "alert "+request.AlertID.String())
}

// AcknowledgeAlert closes an alert with its outcome.
func (h *Handler) AcknowledgeAlert(ctx context.Context, request api.AcknowledgeAlertRequestObject) (api.AcknowledgeAlertResponseObject, error) {
	return api.AcknowledgeAlert204Response{}, Acknowledge(ctx, h.deps, request.AlertID, *request.Body)
}

// loadPage takes up to pageSize+1 ids; the extra one shows that another page exists.
func (h *Handler) loadPage(ctx context.Context, ids []uuid.UUID, pageSize int) (api.AlertPage, error) {
	alerts, err := loadAlerts(ctx, h.deps.Queries, ids[:min(len(ids), pageSize)])
	return api.AlertPage{Items: alerts, HasMore: len(ids) > pageSize}, err
}

func getOrDefault[T any](value *T, fallback T) T {
	if value == nil {
		return fallback
	}
	return *value
}
