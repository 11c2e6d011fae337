package roster

import (
	"context"
	"errors"
	"fmt"
	"io"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/service"
	"calendula/internal/site"
)

// maxListedCount bounds the changes, and the faults, in one response.
const maxListedCount = 100

// PreviewRosterImport reports what ImportRoster would do with a file.
func (h *Handler) PreviewRosterImport(ctx context.Context, request api.PreviewRosterImportRequestObject) (api.PreviewRosterImportResponseObject, error) {
	if err := audit.RecordListView(ctx, h.deps, "previewRosterImport"); err != nil {
		return nil, err
	}
	var plan importPlan
	rows, err := h.parseUpload(request.Body, request.Params.DateOrder)
	if err == nil {
		plan, err = planImport(ctx, h.deps.Queries, access.GetPrincipal(ctx).SiteID, rows)
	}
	faults, hasFaults := errors.AsType[Faults](err)
	if err != nil && !hasFaults {
		return nil, err
	}
	return api.PreviewRosterImport200JSONResponse{
		Counts: plan.countRows(), Changes: truncateList(plan.listChanges()),
		Faults: append([]api.RosterFault{}, truncateList(faults)...), FaultCount: len(faults),
	}, nil
}

// ImportRoster adds and updates a file's rows in one transaction.
func (h *Handler) ImportRoster(ctx context.Context, request api.ImportRosterRequestObject) (api.ImportRosterResponseObject, error) {
	var counts api.RosterImportCounts
	rows, err := h.parseUpload(request.Body, request.Params.DateOrder)
	if err == nil {
		err = site.RunSiteTx(ctx, h.deps, func(tx service.Tx, ownSite db.Site) (err error) {
			counts, err = importRows(ctx, tx, ownSite.ID, rows)
			return err
		})
	}
	if faults, hasFaults := errors.AsType[Faults](err); hasFaults {
		return nil, problem.Invalid("body", "invalid_roster", "%s", Faults(truncateList(faults)).Error())
	}
	return api.ImportRoster200JSONResponse(counts), err
}

func (h *Handler) parseUpload(body io.Reader, dateOrder *api.RosterDateOrder) ([]Row, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, fmt.Errorf("read roster file: %w", err)
	}
	options := Options{Today: localtime.GetDate(h.deps.Now())}
	if dateOrder != nil {
		options.DateOrder = *dateOrder
	}
	return Parse(content, options)
}

func importRows(ctx context.Context, tx service.Tx, siteID uuid.UUID, rows []Row) (api.RosterImportCounts, error) {
	// The lock keeps an applicant from claiming a row between the plan and the write.
	if err := tx.LockRosterRowsByCode(ctx, db.LockRosterRowsByCodeParams{SiteID: siteID, ParticipantCodes: listCodes(rows)}); err != nil {
		return api.RosterImportCounts{}, fmt.Errorf("lock roster rows: %w", err)
	}
	plan, err := planImport(ctx, tx.Queries, siteID, rows)
	if err != nil {
		return api.RosterImportCounts{}, err
	}
	changes := plan.listChanges()
	if len(changes) == 0 {
		return plan.countRows(), nil
	}
	if err := storeChanges(ctx, tx, siteID, changes); err != nil {
		return api.RosterImportCounts{}, err
	}
	return plan.countRows(), recordChange(ctx, tx, buildImportEvent(plan))
}

func storeChanges(ctx context.Context, tx service.Tx, siteID uuid.UUID, changes []api.RosterChange) error {
	params := db.UpsertRosterRowsParams{SiteID: siteID}
	for _, change := range changes {
		params.ParticipantCodes = append(params.ParticipantCodes, change.After.ParticipantCode)
		params.BirthDates = append(params.BirthDates, change.After.BirthDate.Time)
		params.Names = append(params.Names, change.After.Name)
		params.Phones = append(params.Phones, change.After.Phone)
	}
	storedCount, err := tx.UpsertRosterRows(ctx, params)
	if err != nil {
		return fmt.Errorf("store roster rows: %w", err)
	}
	if storedCount != int64(len(changes)) {
		return problem.Conflict("invalid_roster", "another site added one of the participant codes during the import")
	}
	return nil
}

// buildImportEvent names the added codes, and keeps both values of each updated row.
func buildImportEvent(plan importPlan) audit.Event {
	addedCodes := make([]string, len(plan.additions))
	for index, addition := range plan.additions {
		addedCodes[index] = addition.After.ParticipantCode
	}
	after := map[string]any{"addedCount": len(plan.additions), "updatedCount": len(plan.updates), "addedCodes": addedCodes}
	event := audit.Event{Action: "roster.import", After: after}
	if len(plan.updates) > 0 {
		var previousRows, updatedRows []api.RosterRowWrite
		for _, update := range plan.updates {
			previousRows, updatedRows = append(previousRows, *update.Before), append(updatedRows, update.After)
		}
		event.Before, after["updatedRows"] = map[string]any{"updatedRows": previousRows}, updatedRows
	}
	return event
}

func truncateList[T any](items []T) []T { return items[:min(len(items), maxListedCount)] }
