// Package export streams a site's trial data as CSV, SDTM and FHIR, and its audit trail as CSV.
package export

import (
	"context"
	"encoding/json"
	"fmt"

	"golang.org/x/sync/semaphore"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
	"calendula/internal/export/fhir"
	"calendula/internal/export/sdtm"
	"calendula/internal/export/tidy"
	"calendula/internal/service"
)

const historySize = 10

var fileListers = map[api.ExportFormat]func(*dataset.Dataset) []archive.File{
	api.ExportFormatCsv: tidy.ListFiles, api.ExportFormatSdtm: sdtm.ListFiles, api.ExportFormatFhir: fhir.ListFiles,
}

// Handler implements the operations in openapi/export.yaml.
type Handler struct {
	deps      *service.Dependencies
	downloads *semaphore.Weighted
}

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler {
	return &Handler{deps: deps, downloads: semaphore.NewWeighted(maxConcurrentDownloads)}
}

// ExportTrialData streams the records in scope, in one format.
func (h *Handler) ExportTrialData(ctx context.Context, request api.ExportTrialDataRequestObject) (api.ExportTrialDataResponseObject, error) {
	params := request.Params
	if err := audit.ValidateDateRange(params.From, params.To); err != nil {
		return nil, err
	}
	scope := dataset.Scope{SiteID: access.GetPrincipal(ctx).SiteID, ParticipantCode: params.ParticipantCode, From: params.From, To: params.To}
	details := api.ExportDetails{Content: api.ExportDetailsContent(params.Format), ParticipantCode: params.ParticipantCode, From: params.From, To: params.To}
	return h.newDownload(ctx, details, func(snapshot *db.Queries) (contents, error) {
		data, err := dataset.Load(ctx, snapshot, scope)
		if err != nil {
			return contents{}, err
		}
		loaded := contents{files: fileListers[params.Format](data)}
		if scope.ParticipantCode != nil {
			loaded.participantID = data.Participants[0].ID
		}
		return loaded, nil
	}), nil
}

// CountExportRecords returns the size of the main tables in scope.
func (h *Handler) CountExportRecords(ctx context.Context, request api.CountExportRecordsRequestObject) (api.CountExportRecordsResponseObject, error) {
	params := request.Params
	if err := audit.ValidateDateRange(params.From, params.To); err != nil {
		return nil, err
	}
	firstDate, lastDate := dataset.Scope{From: params.From, To: params.To}.GetBounds()
	counts, err := h.deps.Queries.CountExportRecords(ctx, db.CountExportRecordsParams{
		SiteID: access.GetPrincipal(ctx).SiteID, ParticipantCode: params.ParticipantCode, FirstDate: firstDate, LastDate: lastDate,
	})
	if err != nil {
		return nil, fmt.Errorf("count export records: %w", err)
	}
	return api.CountExportRecords200JSONResponse{
		ParticipantCount: counts.ParticipantCount, EntryCount: counts.EntryCount, ReadingCount: counts.ReadingCount, SurveyCount: counts.SurveyCount,
	}, nil
}

// ListExports reads the latest exports from the audit trail.
func (h *Handler) ListExports(ctx context.Context, _ api.ListExportsRequestObject) (api.ListExportsResponseObject, error) {
	var page api.AuditPage
	err := h.deps.RunTx(ctx, func(tx service.Tx) error {
		reader, err := audit.NewReader(ctx, tx.Queries, access.GetPrincipal(ctx).SiteID, audit.Filter{Actions: &[]string{actionComplete, actionInterrupt}})
		if err != nil {
			return err
		}
		page, err = reader.ReadPage(ctx, nil, historySize)
		return err
	})
	if err != nil {
		return nil, err
	}
	records := make(api.ListExports200JSONResponse, len(page.Items))
	for index, event := range page.Items {
		records[index] = api.ExportRecord{ID: event.ID, EndedAt: event.OccurredAt, StaffName: event.Actor.Name, IsComplete: event.Action == actionComplete}
		if err := json.Unmarshal(event.After, &records[index].Details); err != nil {
			return nil, fmt.Errorf("decode audit event %d: %w", event.ID, err)
		}
	}
	return records, nil
}
