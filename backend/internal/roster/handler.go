// Package roster stores and imports the list of people who may enrol.
package roster

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
	"calendula/internal/site"
)

const (
	pageSize       = 25
	codeConstraint = "roster_row_participant_code_key"
)

var errCodeTaken = problem.Invalid("participantCode", "duplicate_code", "participantCode is already on a site's roster")

// Handler implements the operations in openapi/roster.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// ListRosterRows returns one page of the roster of the caller's site.
func (h *Handler) ListRosterRows(ctx context.Context, request api.ListRosterRowsRequestObject) (api.ListRosterRowsResponseObject, error) {
	if err := audit.RecordListView(ctx, h.deps, "listRosterRows"); err != nil {
		return nil, err
	}
	params := db.ListRosterRowsParams{SiteID: access.GetPrincipal(ctx).SiteID, RowLimit: pageSize, RowOffset: (request.Params.Page - 1) * pageSize}
	if request.Params.Search != nil {
		params.Search = freetext.Clean(*request.Params.Search)
	}
	rows, err := h.deps.Queries.ListRosterRows(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list roster rows: %w", err)
	}
	page := api.ListRosterRows200JSONResponse{Items: make([]api.RosterRow, len(rows))}
	for index, row := range rows {
		page.Items[index] = api.RosterRow{
			ID: row.ID, ParticipantCode: row.ParticipantCode, BirthDate: types.Date{Time: row.BirthDate}, Name: row.Name,
			Phone: row.Phone, ParticipantID: row.ParticipantID, Status: (*api.ParticipantStatus)(row.Status),
		}
		page.TotalCount = row.TotalCount
	}
	page.PageCount = (page.TotalCount + pageSize - 1) / pageSize
	return page, nil
}

// CreateRosterRow adds one row to the roster of the caller's site.
func (h *Handler) CreateRosterRow(ctx context.Context, request api.CreateRosterRowRequestObject) (api.CreateRosterRowResponseObject, error) {
	var rowID uuid.UUID
	err := site.RunSiteTx(ctx, h.deps, func(tx service.Tx, ownSite db.Site) error {
		row, err := normalizeRow(*request.Body, localtime.GetDateInZone(tx.Now, ownSite.TimeZone))
		if err != nil {
			return err
		}
		rowID, err = tx.CreateRosterRow(ctx, db.CreateRosterRowParams{
			SiteID: ownSite.ID, ParticipantCode: row.ParticipantCode, BirthDate: row.BirthDate.Time, Name: row.Name, Phone: row.Phone,
		})
		if db.IsConstraintViolation(err, codeConstraint) {
			return errCodeTaken
		}
		if err != nil {
			return fmt.Errorf("insert roster row: %w", err)
		}
		return recordChange(ctx, tx, audit.Event{Action: "roster.create", ResourceID: rowID.String(), After: row})
	})
	return api.CreateRosterRow200JSONResponse{ID: rowID}, err
}

// UpdateRosterRow changes a row that nobody has claimed.
func (h *Handler) UpdateRosterRow(ctx context.Context, request api.UpdateRosterRowRequestObject) (api.UpdateRosterRowResponseObject, error) {
	return api.UpdateRosterRow204Response{}, site.RunSiteTx(ctx, h.deps, func(tx service.Tx, ownSite db.Site) error {
		row, err := normalizeRow(*request.Body, localtime.GetDateInZone(tx.Now, ownSite.TimeZone))
		if err != nil {
			return err
		}
		before, err := lockUnclaimedRow(ctx, tx, ownSite.ID, request.RowID)
		if err != nil {
			return err
		}
		err = tx.UpdateRosterRow(ctx, db.UpdateRosterRowParams{
			ID: request.RowID, ParticipantCode: row.ParticipantCode, BirthDate: row.BirthDate.Time, Name: row.Name, Phone: row.Phone,
		})
		if db.IsConstraintViolation(err, codeConstraint) {
			return errCodeTaken
		}
		if err != nil {
			return fmt.Errorf("update roster row: %w", err)
		}
		return recordChange(ctx, tx, audit.Event{Action: "roster.update", ResourceID: request.RowID.String(), Before: before, After: row})
	})
}

// DeleteRosterRow removes a row that nobody has claimed.
func (h *Handler) DeleteRosterRow(ctx context.Context, request api.DeleteRosterRowRequestObject) (api.DeleteRosterRowResponseObject, error) {
	return api.DeleteRosterRow204Response{}, site.RunSiteTx(ctx, h.deps, func(tx service.Tx, ownSite db.Site) error {
		before, err := lockUnclaimedRow(ctx, tx, ownSite.ID, request.RowID)
		if err != nil {
			return err
		}
		if err := tx.DeleteRosterRow(ctx, request.RowID); err != nil {
			return fmt.Errorf("delete roster row: %w", err)
		}
		return recordChange(ctx, tx, audit.Event{Action: "roster.delete", ResourceID: request.RowID.String(), Before: before})
	})
}

// lockUnclaimedRow reads the claim after taking the lock, and so sees an enrolment that held it.
func lockUnclaimedRow(ctx context.Context, tx service.Tx, siteID, rowID uuid.UUID) (api.RosterRowWrite, error) {
	row, err := tx.LockRosterRow(ctx, db.LockRosterRowParams{ID: rowID, SiteID: siteID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.RosterRowWrite{}, problem.NotFound("roster row")
	}
	if err != nil {
		return api.RosterRowWrite{}, fmt.Errorf("lock roster row %s: %w", rowID, err)
	}
	isClaimed, err := tx.IsRosterCodeClaimed(ctx, row.ParticipantCode)
	if err != nil {
		return api.RosterRowWrite{}, fmt.Errorf("read claim on roster row %s: %w", rowID, err)
	}
	if isClaimed {
		return api.RosterRowWrite{}, problem.Conflict("row_claimed", "someone has enrolled with code %s", row.ParticipantCode)
	}
	return buildRowWrite(row), nil
}

// normalizeRow applies to a typed row the checks that Parse applies to a file's.
func normalizeRow(row api.RosterRowWrite, today time.Time) (api.RosterRowWrite, error) {
	row.ParticipantCode, row.Name, row.Phone = NormalizeCode(row.ParticipantCode), normalizeText(row.Name), normalizeText(row.Phone)
	for _, check := range []struct {
		field, value string
		cause        api.RosterFaultCause
	}{
		{"participantCode", row.ParticipantCode, checkCode(row.ParticipantCode)},
		{"birthDate", row.BirthDate.String(), checkBirthDate(row.BirthDate.Time, today)},
		{"phone", row.Phone, checkPhone(row.Phone)},
	} {
		if check.cause != "" {
			return row, problem.Invalid(check.field, string(check.cause), "%s", describeFault(newFault(0, check.cause, check.value)))
		}
	}
	return row, nil
}

func buildRowWrite(row db.RosterRow) api.RosterRowWrite {
	return api.RosterRowWrite{ParticipantCode: row.ParticipantCode, BirthDate: types.Date{Time: row.BirthDate}, Name: row.Name, Phone: row.Phone}
}

func recordChange(ctx context.Context, tx service.Tx, event audit.Event) error {
	if err := realtime.Publish(ctx, tx.Queries, "site:changed", nil, realtime.CoordinatorsRoom(access.GetPrincipal(ctx).SiteID)); err != nil {
		return err
	}
	return audit.Record(ctx, tx, event)
}
