package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// changeFunc changes a call whose row tx has locked.
type changeFunc func(ctx context.Context, tx service.Tx, call db.CallDetail) error

// updateCall locks a call, applies change and returns the call as it then stands.
func updateCall(ctx context.Context, deps *service.Dependencies, callID uuid.UUID, change changeFunc) (call db.CallDetail, err error) {
	err = deps.RunTx(ctx, func(tx service.Tx) error {
		if err := tx.LockCall(ctx, callID); err != nil {
			return fmt.Errorf("lock call %s: %w", callID, err)
		}
		locked, err := tx.GetCall(ctx, callID)
		if err != nil {
			return fmt.Errorf("read call %s: %w", callID, err)
		}
		if err := change(ctx, tx, locked); err != nil {
			return err
		}
		call, err = tx.GetCall(ctx, callID)
		return err
	})
	return call, err
}

// expireIfOverdue finishes a call that has rung for too long, or whose room has expired.
func expireIfOverdue(ctx context.Context, tx service.Tx, call db.CallDetail) error {
	if !isOverdue(call, tx.Now) {
		return nil
	}
	// The audit trail names the server, and not whoever's request noticed the deadline.
	ctx = access.WithPrincipal(ctx, access.Principal{})
	if isRinging(call) {
		return finishCall(ctx, tx, call, api.CallMissReasonNoAnswer)
	}
	return finishCall(ctx, tx, call, "")
}

// finishCall closes an open call and its room. An empty missReason means that the two sides spoke,
// which resolves their earlier missed calls.
func finishCall(ctx context.Context, tx service.Tx, call db.CallDetail, missReason api.CallMissReason) error {
	if !isOpen(call) {
		return nil
	}
	params := db.FinishCallParams{ID: call.ID, Status: string(api.CallStatusEnded), Now: tx.Now}
	if missReason != "" {
		params.Status, params.MissReason = string(api.CallStatusMissed), new(string(missReason))
	} else if _, err := resolveMissedCalls(ctx, tx, call, call.StaffID, string(api.CallDirectionToTeam), string(api.CallDirectionToPatient)); err != nil {
		return err
	}
	if err := tx.FinishCall(ctx, params); err != nil {
		return fmt.Errorf("finish call %s: %w", call.ID, err)
	}
	if err := scheduleRoomClosure(ctx, tx, call); err != nil {
		return err
	}
	return recordChange(ctx, tx, call, "call.end", map[string]any{"status": params.Status, "missReason": params.MissReason})
}

// resolveMissedCalls resolves the participant's missed calls in directions, up to and including call.
func resolveMissedCalls(ctx context.Context, tx service.Tx, call db.CallDetail, resolvedBy *uuid.UUID, directions ...string) (int64, error) {
	resolvedCount, err := tx.ResolveMissedCalls(ctx, db.ResolveMissedCallsParams{
		ParticipantID: call.ParticipantID, Directions: directions, CreatedUntil: call.CreatedAt, ResolvedBy: resolvedBy, Now: tx.Now,
	})
	if err != nil {
		return 0, fmt.Errorf("resolve missed calls: %w", err)
	}
	return resolvedCount, nil
}

// recordChange audits a change to call, and tells both sides to refetch it.
func recordChange(ctx context.Context, tx service.Tx, call db.CallDetail, action string, after any) error {
	ids := realtime.IDs{"callId": call.ID}
	if err := realtime.Publish(ctx, tx.Queries, "call:changed", ids, realtime.ParticipantRoom(call.ParticipantID)); err != nil {
		return err
	}
	if err := realtime.PublishToCareTeam(ctx, tx.Queries, "call:changed", call.ParticipantID, ids); err != nil {
		return err
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: action, ParticipantID: call.ParticipantID, ResourceID: call.ID.String(),
		Before: map[string]string{"status": call.Status}, After: after,
	})
}
