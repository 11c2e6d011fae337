package enrolment

import (
	"context"
	"fmt"

	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
)

const pageSize = 25

// ListEnrolments returns one page of a group of the caller's site.
func (h *Handler) ListEnrolments(ctx context.Context, request api.ListEnrolmentsRequestObject) (api.ListEnrolmentsResponseObject, error) {
	if err := audit.RecordListView(ctx, h.deps, "listEnrolments"); err != nil {
		return nil, err
	}
	principal := access.GetPrincipal(ctx)
	params := db.ListEnrolmentsParams{
		SiteID: principal.SiteID, GroupName: string(request.Params.Group),
		RowLimit: pageSize, RowOffset: (request.Params.Page - 1) * pageSize,
	}
	if request.Params.Search != nil {
		params.Search = freetext.Clean(*request.Params.Search)
	}
	rows, err := h.deps.Queries.ListEnrolments(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list enrolments: %w", err)
	}
	page := api.ListEnrolments200JSONResponse{Items: make([]api.Enrolment, len(rows))}
	for index, row := range rows {
		page.Items[index] = buildEnrolment(row.Participant, row.Email, principal.Role)
		page.PageCount = (row.TotalCount + pageSize - 1) / pageSize
	}
	return page, nil
}

// CountEnrolments returns the size of each group of the caller's site.
func (h *Handler) CountEnrolments(ctx context.Context, _ api.CountEnrolmentsRequestObject) (api.CountEnrolmentsResponseObject, error) {
	counts, err := h.deps.Queries.CountEnrolments(ctx, access.GetPrincipal(ctx).SiteID)
	if err != nil {
		return nil, fmt.Errorf("count enrolments: %w", err)
	}
	return api.CountEnrolments200JSONResponse{
		Waiting: counts.Waiting, Active: counts.Active, Suspended: counts.Suspended,
		Withdrawn: counts.Withdrawn, Completed: counts.Completed, Rejected: counts.Rejected,
	}, nil
}

// GetEnrolment returns one participant's contact details and status.
func (h *Handler) GetEnrolment(ctx context.Context, request api.GetEnrolmentRequestObject) (api.GetEnrolmentResponseObject, error) {
	participant, err := h.deps.Queries.GetParticipant(ctx, request.ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("read participant %s: %w", request.ParticipantID, err)
	}
	account, err := h.deps.Queries.GetAccount(ctx, participant.AccountID)
	if err != nil {
		return nil, fmt.Errorf("read account %s: %w", participant.AccountID, err)
	}
	return api.GetEnrolment200JSONResponse(buildEnrolment(participant, account.Email, access.GetPrincipal(ctx).Role)), nil
}

func buildEnrolment(participant db.Participant, email string, callerRole api.Role) api.Enrolment {
	enrolment := api.Enrolment{
		ParticipantID: participant.ID, ParticipantCode: participant.ParticipantCode, BirthDate: types.Date{Time: participant.BirthDate},
		Name: participant.Name, Phone: participant.Phone, Email: email, Status: api.ParticipantStatus(participant.Status),
		StatusReason: participant.StatusReason, StatusChangedAt: participant.StatusChangedAt,
		EnrolledAt: participant.EnrolledAt, ApprovedAt: participant.ApprovedAt, Actions: []api.EnrolmentAction{},
	}
	if participant.WithdrawalRequestedAt != nil {
		enrolment.WithdrawalRequest = &api.WithdrawalRequest{RequestedAt: *participant.WithdrawalRequestedAt, Note: participant.WithdrawalRequestNote}
	}
	for _, transition := range listTransitions(participant) {
		if isActionAllowed(callerRole, transition.action) {
			enrolment.Actions = append(enrolment.Actions, transition.action)
		}
	}
	return enrolment
}
