// Package participant serves the staff's patient list and each participant's timeline.
package participant

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/cycle"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/service"
)

const defaultPageSize = 25

// Handler implements the operations in openapi/participant.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// GetParticipant returns one participant, with her cycle day in her own zone.
func (h *Handler) GetParticipant(ctx context.Context, request api.GetParticipantRequestObject) (api.GetParticipantResponseObject, error) {
	now := h.deps.Now()
	rows, err := h.deps.Queries.ListParticipantDetails(ctx, db.ListParticipantDetailsParams{
		Ids: []uuid.UUID{request.ParticipantID}, AccountID: access.GetPrincipal(ctx).AccountID, Now: now,
	})
	if err != nil {
		return nil, fmt.Errorf("read participant %s: %w", request.ParticipantID, err)
	}
	// The guard has found the participant, and participants are never deleted.
	return api.GetParticipant200JSONResponse(buildDetail(rows[0], now)), nil
}

func buildDetail(row db.ListParticipantDetailsRow, now time.Time) api.ParticipantDetail {
	participant := row.Participant
	today := localtime.GetDateInZone(now, participant.TimeZone)
	detail := api.ParticipantDetail{
		ID: participant.ID, ParticipantCode: participant.ParticipantCode, Name: participant.Name, Phone: participant.Phone,
		Status: api.ParticipantStatus(participant.Status), TimeZone: participant.TimeZone, Today: types.Date{Time: today},
		WithdrawalRequestedAt: participant.WithdrawalRequestedAt,
	}
	if row.CycleStartDate != nil {
		detail.Cycle = buildCycleDay(*row.CycleNumber, *row.CycleStartDate, *row.CycleLengthDays, *row.Regimen, today)
	}
	if row.AbsentUntil != nil {
		detail.AbsentUntil = &types.Date{Time: *row.AbsentUntil}
	}
	return detail
}

func buildCycleDay(number int, startDate time.Time, lengthDays int, regimen string, date time.Time) *api.ParticipantCycleDay {
	day, _ := cycle.GetDay(startDate, lengthDays, date)
	return &api.ParticipantCycleDay{Number: number, Day: day, LengthDays: lengthDays, Regimen: regimen}
}

// isUnreviewed reports whether something arrived after a staff member's last review. Either may be nil.
func isUnreviewed(receivedAt, reviewedThrough *time.Time) bool {
	return receivedAt != nil && (reviewedThrough == nil || receivedAt.After(*reviewedThrough))
}

func getPageSize(limit *int) int {
	if limit == nil {
		return defaultPageSize
	}
	return *limit
}
