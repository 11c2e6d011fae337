package guidance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// CompleteMission stores that the caller did a mission. The item may have been edited or retired
// since, and her entry may not have arrived yet, because the phone works offline.
func (h *Handler) CompleteMission(ctx context.Context, request api.CompleteMissionRequestObject) (api.CompleteMissionResponseObject, error) {
	write := *request.Body
	// A deck that was opened before midnight may be finished after it.
	if dayCount := localtime.CountDays(write.Date.Time, localtime.GetDate(write.RecordedAt)); dayCount < 0 || dayCount > 1 {
		return nil, problem.Invalid("date", "invalid_field", "date %s is not the local date of recordedAt or the day before", write.Date)
	}
	wasPublished, err := h.deps.Queries.WasGuidancePublished(ctx, db.WasGuidancePublishedParams{
		SiteID: access.GetPrincipal(ctx).SiteID, GuidanceID: write.GuidanceID, Version: write.GuidanceVersion,
	})
	if err != nil {
		return nil, fmt.Errorf("read publications of guidance %s: %w", write.GuidanceID, err)
	}
	if !wasPublished {
		return nil, problem.Invalid("guidanceId", "unknown_guidance", "version %d of guidance %s was never published", write.GuidanceVersion, write.GuidanceID)
	}
	return api.CompleteMission200JSONResponse{ID: write.ID}, h.deps.RunTx(ctx, func(tx service.Tx) error {
		return insertCompletion(ctx, tx, write)
	})
}

func insertCompletion(ctx context.Context, tx service.Tx, write api.MissionWrite) error {
	participantID := access.GetPrincipal(ctx).ParticipantID
	insertedCount, err := tx.InsertMissionCompletion(ctx, db.InsertMissionCompletionParams{
		ParticipantID: participantID, Date: write.Date.Time, GuidanceID: write.GuidanceID, GuidanceVersion: write.GuidanceVersion,
		DoneAt: write.RecordedAt, ReceivedAt: tx.Now,
	})
	if err != nil || insertedCount == 0 {
		return err
	}
	err = audit.Record(ctx, tx, audit.Event{Action: "mission.complete", ParticipantID: participantID, ResourceID: write.GuidanceID.String(), After: write})
	if err != nil {
		return err
	}
	if err := realtime.Publish(ctx, tx.Queries, "mission:changed", nil, realtime.ParticipantRoom(participantID)); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, tx.Queries, "mission:changed", participantID, nil)
}

// ListMissionCompletions returns the caller's completions within a day of her current date.
func (h *Handler) ListMissionCompletions(ctx context.Context, _ api.ListMissionCompletionsRequestObject) (api.ListMissionCompletionsResponseObject, error) {
	principal := access.GetPrincipal(ctx)
	today := localtime.GetDateInZone(h.deps.Now(), principal.TimeZone)
	completions, err := listCompletions(ctx, h.deps.Queries, principal.ParticipantID, today.AddDate(0, 0, -1), today.AddDate(0, 0, 1))
	return api.ListMissionCompletions200JSONResponse(completions), err
}

func listCompletions(ctx context.Context, queries *db.Queries, participantID uuid.UUID, firstDate, lastDate time.Time) ([]api.MissionCompletion, error) {
	rows, err := queries.ListMissionCompletions(ctx, db.ListMissionCompletionsParams{ParticipantID: participantID, FirstDate: firstDate, LastDate: lastDate})
	if err != nil {
		return nil, fmt.Errorf("list mission completions: %w", err)
	}
	completions := make([]api.MissionCompletion, len(rows))
	for index, row := range rows {
		guidance, err := decodeGuidance(row.GuidanceID, row.GuidanceVersion, row.Content)
		if err != nil {
			return nil, err
		}
		completions[index] = api.MissionCompletion{Date: types.Date{Time: row.Date}, Guidance: guidance, DoneAt: row.DoneAt}
	}
	return completions, nil
}
