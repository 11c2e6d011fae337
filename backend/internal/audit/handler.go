package audit

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/service"
)

const pageSize = 50

// unindexedActions are omitted from the partial indexes of migration 0010, and so from ListAuditActions.
var unindexedActions = []string{"entry.save", "mission.complete", "reading.save", "steps.save"}

// Handler implements the operations in openapi/audit.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// ListAuditEvents returns one page of the site's trail. Reading it is itself audited.
func (h *Handler) ListAuditEvents(ctx context.Context, request api.ListAuditEventsRequestObject) (api.ListAuditEventsResponseObject, error) {
	params := request.Params
	filter := Filter{ParticipantCode: params.ParticipantCode, From: params.From, To: params.To, Actions: params.Action, StaffID: params.StaffID}
	var page api.AuditPage
	err := h.deps.RunTx(ctx, func(tx service.Tx) error {
		reader, err := NewReader(ctx, tx.Queries, access.GetPrincipal(ctx).SiteID, filter)
		if err != nil {
			return err
		}
		if page, err = reader.ReadPage(ctx, params.Before, pageSize); err != nil {
			return err
		}
		if params.ParticipantCode == nil || params.Before != nil {
			return nil
		}
		return Record(ctx, tx, Event{Action: "participant.view", ParticipantID: reader.GetParticipantID(), ResourceID: "listAuditEvents"})
	})
	if err == nil && params.ParticipantCode == nil {
		err = RecordListView(ctx, h.deps, "listAuditEvents")
	}
	return api.ListAuditEvents200JSONResponse(page), err
}

// GetAuditFilters returns the actions in the site's trail and its staff, deactivated ones included.
func (h *Handler) GetAuditFilters(ctx context.Context, _ api.GetAuditFiltersRequestObject) (api.GetAuditFiltersResponseObject, error) {
	siteID := access.GetPrincipal(ctx).SiteID
	actions, err := h.deps.Queries.ListAuditActions(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("list audit actions: %w", err)
	}
	rows, err := h.deps.Queries.ListAuditStaff(ctx, siteID)
	if err != nil {
		return nil, fmt.Errorf("list staff: %w", err)
	}
	filters := api.GetAuditFilters200JSONResponse{Actions: append(actions, unindexedActions...), Staff: make([]api.AuditActor, len(rows))}
	slices.Sort(filters.Actions)
	for index, row := range rows {
		filters.Staff[index] = api.AuditActor{ID: row.ID, Role: api.Role(row.Role), Name: row.Name}
	}
	return filters, nil
}

// SearchAuditParticipants suggests participant codes for the filters of the trail and of exports.
func (h *Handler) SearchAuditParticipants(ctx context.Context, request api.SearchAuditParticipantsRequestObject) (api.SearchAuditParticipantsResponseObject, error) {
	if err := RecordListView(ctx, h.deps, "searchAuditParticipants"); err != nil {
		return nil, err
	}
	rows, err := h.deps.Queries.SearchAuditParticipants(ctx, db.SearchAuditParticipantsParams{
		SiteID: access.GetPrincipal(ctx).SiteID, Search: strings.TrimSpace(request.Params.Search), IsApproved: request.Params.IsApproved,
	})
	if err != nil {
		return nil, fmt.Errorf("search participants: %w", err)
	}
	matches := make(api.SearchAuditParticipants200JSONResponse, len(rows))
	for index, row := range rows {
		matches[index] = api.AuditParticipant{ParticipantCode: row.ParticipantCode, Name: row.Name}
	}
	return matches, nil
}
