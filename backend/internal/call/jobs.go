package call

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"calendula/internal/daily"
	"calendula/internal/db"
	"calendula/internal/service"
)

// maxClosureAttempts spreads River's retries over more than roomLifetime, when the room expires anyway.
const maxClosureAttempts = 9

type expireArgs struct {
	CallID uuid.UUID `json:"callId"`
}

func (expireArgs) Kind() string { return "expire_call" }

type closeRoomArgs struct {
	RoomName string      `json:"roomName"`
	UserIDs  []uuid.UUID `json:"userIds"`
}

func (closeRoomArgs) Kind() string { return "close_call_room" }

// RegisterJobs adds the workers that expire calls and close their rooms.
func RegisterJobs(registry *service.JobRegistry, deps *service.Dependencies) {
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[expireArgs]) error {
		call, err := updateCall(ctx, deps, job.Args.CallID, expireIfOverdue)
		if err != nil || !isOpen(call) {
			return err
		}
		return river.JobSnooze(max(0, getDeadline(call).Sub(deps.Now())))
	}))
	client := daily.NewClient(deps.Config.Daily)
	river.AddWorker(registry.Workers, river.WorkFunc(func(ctx context.Context, job *river.Job[closeRoomArgs]) error {
		return client.CloseRoom(ctx, job.Args.RoomName, job.Args.UserIDs)
	}))
}

func scheduleRoomClosure(ctx context.Context, tx service.Tx, call db.CallDetail) error {
	if call.RoomName == "" {
		return nil
	}
	args := closeRoomArgs{RoomName: call.RoomName, UserIDs: []uuid.UUID{call.PatientAccountID}}
	if call.StaffID != nil {
		args.UserIDs = append(args.UserIDs, *call.StaffID)
	}
	if err := tx.InsertJob(ctx, args, &river.InsertOpts{MaxAttempts: maxClosureAttempts}); err != nil {
		return fmt.Errorf("enqueue closure of room %s: %w", call.RoomName, err)
	}
	return nil
}
