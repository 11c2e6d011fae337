package site

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// maxAbsenceDays stops a mistyped year from pausing a participant's reminders for the whole trial.
const maxAbsenceDays = 180

// ListParticipantAbsences returns a participant's absences, latest first.
func (h *Handler) ListParticipantAbsences(ctx context.Context, request api.ListParticipantAbsencesRequestObject) (api.ListParticipantAbsencesResponseObject, error) {
	rows, err := h.deps.Queries.ListParticipantAbsences(ctx, request.ParticipantID)
	if err != nil {
		return nil, fmt.Errorf("list absences: %w", err)
	}
	absences := make(api.ListParticipantAbsences200JSONResponse, len(rows))
	for index, row := range rows {
		absences[index] = api.Absence{
			ID: row.ID, StartDate: types.Date{Time: row.StartDate}, EndDate: types.Date{Time: row.EndDate}, Reason: row.Reason,
		}
	}
	return absences, nil
}

// CreateAbsence records an absence of a participant who has been approved.
func (h *Handler) CreateAbsence(ctx context.Context, request api.CreateAbsenceRequestObject) (api.CreateAbsenceResponseObject, error) {
	absenceID := uuid.New()
	return api.CreateAbsence200JSONResponse{ID: absenceID}, RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		if err := requireApproved(participant); err != nil {
			return err
		}
		stored, err := storeAbsence(ctx, tx, participant.ID, absenceID, *request.Body)
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{Action: "absence.create", ParticipantID: participant.ID, ResourceID: absenceID.String(), After: stored})
	})
}

// UpdateAbsence changes an absence's dates or reason.
func (h *Handler) UpdateAbsence(ctx context.Context, request api.UpdateAbsenceRequestObject) (api.UpdateAbsenceResponseObject, error) {
	return api.UpdateAbsence204Response{}, RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		before, err := loadAbsence(ctx, tx, participant.ID, request.AbsenceID)
		if err != nil {
			return err
		}
		stored, err := storeAbsence(ctx, tx, participant.ID, request.AbsenceID, *request.Body)
		if err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "absence.update", ParticipantID: participant.ID, ResourceID: request.AbsenceID.String(), Before: before, After: stored,
		})
	})
}

// DeleteAbsence removes an absence.
func (h *Handler) DeleteAbsence(ctx context.Context, request api.DeleteAbsenceRequestObject) (api.DeleteAbsenceResponseObject, error) {
	return api.DeleteAbsence204Response{}, RunParticipantTx(ctx, h.deps, request.ParticipantID, func(tx service.Tx, participant db.Participant) error {
		before, err := loadAbsence(ctx, tx, participant.ID, request.AbsenceID)
		if err != nil {
			return err
		}
		if err := tx.DeleteAbsence(ctx, request.AbsenceID); err != nil {
			return fmt.Errorf("delete absence: %w", err)
		}
		return audit.Record(ctx, tx, audit.Event{Action: "absence.delete", ParticipantID: participant.ID, ResourceID: request.AbsenceID.String(), Before: before})
	})
}

func loadAbsence(ctx context.Context, tx service.Tx, participantID, absenceID uuid.UUID) (api.AbsenceWrite, error) {
	row, err := tx.GetAbsence(ctx, db.GetAbsenceParams{ID: absenceID, ParticipantID: participantID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.AbsenceWrite{}, problem.NotFound("absence")
	}
	if err != nil {
		return api.AbsenceWrite{}, fmt.Errorf("read absence %s: %w", absenceID, err)
	}
	return api.AbsenceWrite{StartDate: types.Date{Time: row.StartDate}, EndDate: types.Date{Time: row.EndDate}, Reason: row.Reason}, nil
}

func storeAbsence(ctx context.Context, tx service.Tx, participantID, absenceID uuid.UUID, absence api.AbsenceWrite) (_ api.AbsenceWrite, err error) {
	switch dayCount := localtime.CountDays(absence.StartDate.Time, absence.EndDate.Time) + 1; {
	case dayCount < 1:
		return absence, problem.Invalid("endDate", "end_before_start", "endDate must not be before startDate")
	case dayCount > maxAbsenceDays:
		return absence, problem.Invalid("endDate", "absence_too_long", "an absence lasts at most %d days, got %d", maxAbsenceDays, dayCount)
	}
	if absence.Reason, err = RequireText("reason", absence.Reason); err != nil {
		return absence, err
	}
	err = tx.UpsertAbsence(ctx, db.UpsertAbsenceParams{
		ID: absenceID, ParticipantID: participantID, StartDate: absence.StartDate.Time, EndDate: absence.EndDate.Time, Reason: absence.Reason,
	})
	if err != nil {
		return absence, fmt.Errorf("store absence: %w", err)
	}
	return absence, nil
}
