// Package entry stores and lists the daily symptom record.
package entry

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/service"
)

const defaultPageSize = 90

// Handler implements the entry operations in openapi/entry.yaml.
type Handler struct {
	deps      *service.Dependencies
	saver     *Saver
	publisher *eventPublisher
}

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler {
	return &Handler{deps: deps, saver: NewSaver(deps), publisher: &eventPublisher{deps: deps}}
}

// SaveEntry stores one revision of the caller's entry, and publishes entry:saved.
func (h *Handler) SaveEntry(ctx context.Context, request api.SaveEntryRequestObject) (api.SaveEntryResponseObject, error) {
	receipt, err := h.saver.Save(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	h.publisher.add(access.GetPrincipal(ctx).ParticipantID, receipt.EntryID)
	return api.SaveEntry200JSONResponse(receipt), nil
}

// ListEntries returns a page of the caller's entries, newest first.
func (h *Handler) ListEntries(ctx context.Context, request api.ListEntriesRequestObject) (api.ListEntriesResponseObject, error) {
	params := db.ListOwnEntriesParams{ParticipantID: access.GetPrincipal(ctx).ParticipantID, RowLimit: defaultPageSize}
	if request.Params.Before != nil {
		params.Before = &request.Params.Before.Time
	}
	if request.Params.Limit != nil {
		params.RowLimit = *request.Params.Limit
	}
	rows, err := h.deps.Queries.ListOwnEntries(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	entries := make(api.ListEntries200JSONResponse, len(rows))
	for index, row := range rows {
		if entries[index], err = BuildEntry(row.Entry); err != nil {
			return nil, err
		}
		entries[index].AlertStatus = (*api.AlertStatus)(row.AlertStatus)
		entries[index].AlertAcknowledgedAt = row.AlertAcknowledgedAt
	}
	return entries, nil
}

// BuildEntry converts a row to its API form, without the alert fields.
func BuildEntry(row db.Entry) (api.Entry, error) {
	entry := api.Entry{
		ID: row.ID, Date: types.Date{Time: row.Date}, RevisionID: row.RevisionID, CatalogueVersion: row.CatalogueVersion,
		EmotionTemp: row.EmotionTemp, Urgency: api.Urgency(row.Urgency), RecordedAt: row.RecordedAt,
	}
	if err := json.Unmarshal(row.Items, &entry.Items); err != nil {
		return api.Entry{}, fmt.Errorf("decode items of entry %s: %w", row.ID, err)
	}
	return entry, nil
}
