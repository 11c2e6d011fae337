package call

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// ConfirmCallDelivery records the first report that the call is ringing on the called side.
func (h *Handler) ConfirmCallDelivery(ctx context.Context, request api.ConfirmCallDeliveryRequestObject) (api.ConfirmCallDeliveryResponseObject, error) {
	_, err := h.updateVisibleCall(ctx, request.CallID, func(ctx context.Context, tx service.Tx, call db.CallDetail) error {
		if !canAnswer(call, access.GetPrincipal(ctx)) || call.RingDeliveredAt != nil {
			return nil
		}
		if err := tx.MarkCallDelivered(ctx, db.MarkCallDeliveredParams{ID: call.ID, Now: tx.Now}); err != nil {
			return fmt.Errorf("mark call %s delivered: %w", call.ID, err)
		}
		return recordChange(ctx, tx, call, "call.deliver", nil)
	})
	return api.ConfirmCallDelivery204Response{}, err
}

// JoinCall gives the call to the first person who answers it, and issues her token.
func (h *Handler) JoinCall(ctx context.Context, request api.JoinCallRequestObject) (api.JoinCallResponseObject, error) {
	call, err := h.updateVisibleCall(ctx, request.CallID, func(ctx context.Context, tx service.Tx, call db.CallDetail) error {
		return admitCaller(ctx, tx, call, request.Body.Mode)
	})
	if err != nil {
		return nil, err
	}
	dailyCtx, cancel := context.WithTimeout(ctx, dailyTimeout)
	defer cancel()
	token, dailyErr := h.createToken(dailyCtx, call)
	if dailyErr == nil {
		return api.JoinCall200JSONResponse(buildTicket(call, token)), nil
	}
	_, err = updateCall(context.WithoutCancel(ctx), h.deps, call.ID, func(ctx context.Context, tx service.Tx, call db.CallDetail) error {
		return finishCall(ctx, tx, call, api.CallMissReasonFailed)
	})
	return nil, errors.Join(errCallFailed, dailyErr, err)
}

func admitCaller(ctx context.Context, tx service.Tx, call db.CallDetail, mode api.CallMode) error {
	principal := access.GetPrincipal(ctx)
	switch {
	case !isOpen(call):
		return errCallOver
	case call.RoomName == "":
		return problem.Conflict("call_not_ready", "the call has no room yet")
	case canAnswer(call, principal):
		if principal.IsStaff() {
			call.StaffID = &principal.AccountID
		}
		if err := tx.AnswerCall(ctx, db.AnswerCallParams{ID: call.ID, StaffID: call.StaffID, Now: tx.Now}); err != nil {
			return fmt.Errorf("answer call %s: %w", call.ID, err)
		}
	case !isParty(call, principal):
		return errCallTaken
	}
	if mode == api.CallModeVoice {
		if err := tx.SwitchCallToVoice(ctx, call.ID); err != nil {
			return fmt.Errorf("switch call %s to voice: %w", call.ID, err)
		}
	}
	return recordChange(ctx, tx, call, "call.join", map[string]any{"mode": mode})
}

// EndCall finishes a call for one of its parties. One team member cannot decline for the whole team.
func (h *Handler) EndCall(ctx context.Context, request api.EndCallRequestObject) (api.EndCallResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	call, err := h.updateVisibleCall(ctx, request.CallID, func(ctx context.Context, tx service.Tx, call db.CallDetail) error {
		if !isParty(call, principal) {
			return nil
		}
		return finishCall(ctx, tx, call, getMissReason(call, principal, request.Body.HasFailed))
	})
	return api.EndCall200JSONResponse(buildCall(call)), err
}

// ResolveMissedCall clears a missed call, and the earlier ones in the same direction.
func (h *Handler) ResolveMissedCall(ctx context.Context, request api.ResolveMissedCallRequestObject) (api.ResolveMissedCallResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	_, err := h.updateVisibleCall(ctx, request.CallID, func(ctx context.Context, tx service.Tx, call db.CallDetail) error {
		if !isCalledSide(call, principal) {
			return problem.New(http.StatusForbidden, "forbidden", "only the called side may clear a missed call")
		}
		resolvedCount, err := resolveMissedCalls(ctx, tx, call, &principal.AccountID, call.Direction)
		if err != nil || resolvedCount == 0 {
			return err
		}
		return recordChange(ctx, tx, call, "call.resolve", map[string]any{"resolvedCount": resolvedCount})
	})
	return api.ResolveMissedCall204Response{}, err
}

func (h *Handler) updateVisibleCall(ctx context.Context, callID uuid.UUID, change changeFunc) (db.CallDetail, error) {
	if _, err := h.readVisibleCall(ctx, callID); err != nil {
		return db.CallDetail{}, err
	}
	return updateCall(ctx, h.deps, callID, change)
}
