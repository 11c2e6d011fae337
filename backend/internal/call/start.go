package call

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/daily"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/ratelimit"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

const (
	// dailyTimeout bounds one operation's requests to Daily, within the clients' own 10 s timeout.
	dailyTimeout    = 7 * time.Second
	maxCallsPerHour = 60
)

var (
	errUnavailable = problem.New(http.StatusServiceUnavailable, "calls_unavailable", "DAILY_API_KEY is not set")
	// errCallFailed stands for every failure of Daily. Relaying Daily's 401 would end the session.
	errCallFailed = problem.New(http.StatusBadGateway, "call_failed", "the call provider could not be reached or refused")
	errInProgress = problem.Conflict("call_in_progress", "the participant already has an open call")
	errCallOver   = problem.Conflict("call_over", "the call has finished")
	errCallTaken  = problem.Conflict("call_taken", "another staff member has the call")
)

// StartCall records a call, creates its room and rings the other side. The row comes first, so that
// the care team sees a participant's attempt even when Daily is down.
func (h *Handler) StartCall(ctx context.Context, request api.StartCallRequestObject) (api.StartCallResponseObject, error) {
	if !h.daily.IsConfigured() {
		return nil, errUnavailable
	}
	participantID, err := h.getCalledParticipant(ctx, request.Body.ParticipantID)
	if err != nil {
		return nil, err
	}
	if err := ratelimit.CountAttempt(ctx, h.deps, "call:account:"+access.GetPrincipal(ctx).AccountID.String(), maxCallsPerHour); err != nil {
		return nil, err
	}
	var call db.CallDetail
	err = h.deps.RunTx(ctx, func(tx service.Tx) (err error) {
		call, err = insertCall(ctx, tx, participantID, request.Body.Mode)
		return err
	})
	if err != nil {
		return nil, err
	}

	dailyCtx, cancel := context.WithTimeout(ctx, dailyTimeout)
	defer cancel()
	var token string
	room, dailyErr := h.daily.CreateRoom(dailyCtx, getRoomExpiry(call))
	if dailyErr == nil {
		call.RoomName = room.Name
		token, dailyErr = h.createToken(dailyCtx, call)
	}

	// The outcome is recorded even if the caller has disconnected meanwhile.
	call, err = updateCall(context.WithoutCancel(ctx), h.deps, call.ID, func(ctx context.Context, tx service.Tx, call db.CallDetail) error {
		return attachRoom(ctx, tx, call, room, dailyErr != nil)
	})
	switch {
	case err != nil:
		return nil, err
	case dailyErr != nil:
		return nil, errors.Join(errCallFailed, dailyErr)
	case !isOpen(call):
		return nil, errCallOver
	default:
		return api.StartCall201JSONResponse(buildTicket(call, token)), nil
	}
}

func (h *Handler) getCalledParticipant(ctx context.Context, requestedID *uuid.UUID) (uuid.UUID, error) {
	if principal := access.GetPrincipal(ctx); !principal.IsStaff() {
		return principal.ParticipantID, nil
	}
	if requestedID == nil {
		return uuid.Nil, problem.Invalid("participantId", "invalid_field", "participantId is required from staff")
	}
	if err := access.RequireParticipant(ctx, h.deps.Queries, *requestedID); err != nil {
		return uuid.Nil, err
	}
	participant, err := h.deps.Queries.GetParticipant(ctx, *requestedID)
	if err != nil {
		return uuid.Nil, fmt.Errorf("read participant %s: %w", requestedID, err)
	}
	if participant.Status != string(api.ParticipantStatusActive) {
		return uuid.Nil, problem.Conflict("participant_inactive", "the participant is %s", participant.Status)
	}
	return participant.ID, nil
}

func insertCall(ctx context.Context, tx service.Tx, participantID uuid.UUID, mode api.CallMode) (db.CallDetail, error) {
	if err := finishAbandonedCall(ctx, tx, participantID); err != nil {
		return db.CallDetail{}, err
	}
	params := db.InsertCallParams{
		ID: uuid.New(), ParticipantID: participantID, Direction: string(api.CallDirectionToTeam), Mode: string(mode), CreatedAt: tx.Now,
	}
	if principal := access.GetPrincipal(ctx); principal.IsStaff() {
		params.Direction, params.StaffID = string(api.CallDirectionToPatient), &principal.AccountID
	}
	insertedCount, err := tx.InsertCall(ctx, params)
	if err != nil {
		return db.CallDetail{}, fmt.Errorf("insert call: %w", err)
	}
	if insertedCount == 0 {
		return db.CallDetail{}, errInProgress
	}
	if err := tx.InsertJob(ctx, expireArgs{CallID: params.ID}, &river.InsertOpts{ScheduledAt: tx.Now.Add(ringTimeout)}); err != nil {
		return db.CallDetail{}, fmt.Errorf("enqueue call expiry: %w", err)
	}
	err = audit.Record(ctx, tx, audit.Event{
		Action: "call.start", ParticipantID: participantID, ResourceID: params.ID.String(),
		After: map[string]string{"direction": params.Direction, "mode": params.Mode},
	})
	if err != nil {
		return db.CallDetail{}, err
	}
	return tx.GetCall(ctx, params.ID)
}

// finishAbandonedCall finishes the participant's open call if it is overdue, or if the caller is
// on it: her client has then lost it, as after a crash, and it must not block her new call.
func finishAbandonedCall(ctx context.Context, tx service.Tx, participantID uuid.UUID) error {
	callID, err := tx.LockOpenCall(ctx, participantID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("lock open call: %w", err)
	}
	call, err := tx.GetCall(ctx, callID)
	if err != nil {
		return fmt.Errorf("read call %s: %w", callID, err)
	}
	principal := access.GetPrincipal(ctx)
	if isParty(call, principal) && !canAnswer(call, principal) {
		return finishCall(ctx, tx, call, getMissReason(call, principal, false))
	}
	return expireIfOverdue(ctx, tx, call)
}

// attachRoom stores the room, which is empty if Daily created none, and rings the called side.
func attachRoom(ctx context.Context, tx service.Tx, call db.CallDetail, room daily.Room, hasFailed bool) error {
	call.RoomName = room.Name
	if err := tx.SetCallRoom(ctx, db.SetCallRoomParams{ID: call.ID, RoomName: room.Name, RoomUrl: room.URL}); err != nil {
		return fmt.Errorf("store room of call %s: %w", call.ID, err)
	}
	ids := realtime.IDs{"callId": call.ID}
	switch {
	case !isOpen(call):
		return scheduleRoomClosure(ctx, tx, call)
	case hasFailed:
		return finishCall(ctx, tx, call, api.CallMissReasonFailed)
	case call.Direction == string(api.CallDirectionToTeam):
		return realtime.PublishToCareTeam(ctx, tx.Queries, "call:ringing", call.ParticipantID, ids)
	}
	if err := realtime.PublishToCareTeam(ctx, tx.Queries, "call:changed", call.ParticipantID, ids); err != nil {
		return err
	}
	return realtime.Publish(ctx, tx.Queries, "call:ringing", ids, realtime.ParticipantRoom(call.ParticipantID))
}

// createToken returns the caller's own meeting token for the call's room.
func (h *Handler) createToken(ctx context.Context, call db.CallDetail) (string, error) {
	return h.daily.CreateToken(ctx, daily.Grant{
		RoomName: call.RoomName, UserID: access.GetPrincipal(ctx).AccountID,
		ExpiresAt: getRoomExpiry(call), HasVideo: call.Mode == string(api.CallModeVideo),
	})
}

func buildTicket(call db.CallDetail, token string) api.CallTicket {
	return api.CallTicket{Call: buildCall(call), RoomName: call.RoomName, RoomURL: call.RoomUrl, Token: token}
}
