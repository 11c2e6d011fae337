package enrolment

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/freetext"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// RequestWithdrawal puts the caller in the enrolment queue. A repeated id changes nothing.
func (h *Handler) RequestWithdrawal(ctx context.Context, request api.RequestWithdrawalRequestObject) (api.RequestWithdrawalResponseObject, error) {
	principal, write := access.GetPrincipal(ctx), request.Body
	var note string
	if write.Note != nil {
		note = freetext.Clean(*write.Note)
	}
	return api.RequestWithdrawal200JSONResponse{ID: write.ID}, h.deps.RunTx(ctx, func(tx service.Tx) error {
		insertedCount, err := tx.InsertWithdrawalRequest(ctx, db.InsertWithdrawalRequestParams{
			ID: write.ID, ParticipantID: principal.ParticipantID, Note: note, RecordedAt: write.RecordedAt, ReceivedAt: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("insert withdrawal request: %w", err)
		}
		if insertedCount == 0 {
			return requireOwnRequest(ctx, tx, principal.ParticipantID, write.ID)
		}
		if err := tx.OpenWithdrawalRequest(ctx, db.OpenWithdrawalRequestParams{ID: principal.ParticipantID, Note: note, Now: tx.Now}); err != nil {
			return fmt.Errorf("open withdrawal request: %w", err)
		}
		if err := realtime.PublishToCareTeam(ctx, tx.Queries, "participant:changed", principal.ParticipantID, nil); err != nil {
			return err
		}
		if err := realtime.Publish(ctx, tx.Queries, "account:changed", nil, realtime.AccountRoom(principal.AccountID)); err != nil {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "withdrawal_request.create", ParticipantID: principal.ParticipantID, ResourceID: write.ID.String(),
			After: map[string]any{"recordedAt": write.RecordedAt}, Reason: note,
		})
	})
}

func requireOwnRequest(ctx context.Context, tx service.Tx, participantID, requestID uuid.UUID) error {
	ownerID, err := tx.GetWithdrawalRequestOwner(ctx, requestID)
	if err != nil {
		return fmt.Errorf("read owner of withdrawal request %s: %w", requestID, err)
	}
	if ownerID != participantID {
		return problem.Invalid("id", "id_in_use", "id %s belongs to another participant's request", requestID)
	}
	return nil
}

func dismissWithdrawalRequest(ctx context.Context, tx service.Tx, participant db.Participant, reason string) error {
	if err := tx.CloseWithdrawalRequest(ctx, participant.ID); err != nil {
		return fmt.Errorf("close withdrawal request: %w", err)
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: "withdrawal_request.dismiss", ParticipantID: participant.ID, Reason: reason,
		Before: api.WithdrawalRequest{RequestedAt: *participant.WithdrawalRequestedAt, Note: participant.WithdrawalRequestNote},
	})
}
