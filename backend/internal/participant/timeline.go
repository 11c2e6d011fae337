package participant

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/db"
)

// maxClockSkewSeconds is the largest difference between phone and server that is not shown to staff.
const maxClockSkewSeconds = 5 * 60

// GetTimeline returns a page of a participant's entries, newest first.
func (h *Handler) GetTimeline(ctx context.Context, request api.GetTimelineRequestObject) (api.GetTimelineResponseObject, error) {
	queries, pageSize := h.deps.Queries, getPageSize(request.Params.Limit)
	// Read before the entries, so that a review never covers an entry that the page lacks.
	review, err := queries.GetDiaryReview(ctx, db.GetDiaryReviewParams{ParticipantID: request.ParticipantID, AccountID: access.GetPrincipal(ctx).AccountID})
	if err != nil {
		return nil, fmt.Errorf("read review: %w", err)
	}
	params := db.ListTimelineEntriesParams{ParticipantID: request.ParticipantID, RowLimit: pageSize + 1}
	if request.Params.Before != nil {
		params.Before = &request.Params.Before.Time
	}
	rows, err := queries.ListTimelineEntries(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list entries: %w", err)
	}
	page := api.GetTimeline200JSONResponse{HasMore: len(rows) > pageSize}
	if isUnreviewed(review.DiaryUpdatedAt, review.ReviewedThrough) {
		page.DiaryUpdatedAt = review.DiaryUpdatedAt
	}
	if page.Items, err = loadEntries(ctx, queries, rows[:min(len(rows), pageSize)], review); err != nil {
		return nil, err
	}
	page.PendingPhotoIds, err = alert.ListPendingPhotoIDs(ctx, queries, request.ParticipantID, listPhotoIDs(page.Items))
	return page, err
}

func loadEntries(ctx context.Context, queries *db.Queries, rows []db.ListTimelineEntriesRow, review db.GetDiaryReviewRow) ([]api.TimelineEntry, error) {
	entryIDs := make([]uuid.UUID, len(rows))
	for index, row := range rows {
		entryIDs[index] = row.ID
	}
	revisions, err := loadRevisions(ctx, queries, entryIDs)
	if err != nil {
		return nil, err
	}
	annotations, err := loadAnnotations(ctx, queries, entryIDs)
	if err != nil {
		return nil, err
	}
	entries := make([]api.TimelineEntry, len(rows))
	for index, row := range rows {
		entries[index] = api.TimelineEntry{
			ID: row.ID, Date: types.Date{Time: row.Date}, EmotionTemp: row.EmotionTemp,
			IsUnreviewed: isUnreviewed(&row.ReceivedAt, review.ReviewedThrough),
			Revisions:    revisions[row.ID], Annotations: append([]api.TimelineAnnotation{}, annotations[row.ID]...),
		}
		if row.CycleStartDate != nil {
			entries[index].Cycle = buildCycleDay(*row.CycleNumber, *row.CycleStartDate, *row.CycleLengthDays, *row.Regimen, row.Date)
		}
	}
	return entries, nil
}

// loadRevisions returns revisions by entry id, newest first.
func loadRevisions(ctx context.Context, queries *db.Queries, entryIDs []uuid.UUID) (map[uuid.UUID][]api.TimelineRevision, error) {
	rows, err := queries.ListTimelineRevisions(ctx, entryIDs)
	if err != nil {
		return nil, fmt.Errorf("list revisions: %w", err)
	}
	revisions := map[uuid.UUID][]api.TimelineRevision{}
	for _, row := range rows {
		revision := api.TimelineRevision{
			ID: row.ID, Number: row.Number, CatalogueVersion: row.CatalogueVersion, EmotionTemp: row.EmotionTemp,
			RecordedAt: row.RecordedAt, ReceivedAt: row.ReceivedAt, TimeZone: row.TimeZone,
			IsPartial: row.IsPartial, IsMerge: row.IsMerge, IsLate: row.IsLate,
		}
		if max(row.ClockSkewSeconds, -row.ClockSkewSeconds) > maxClockSkewSeconds {
			revision.ClockSkewSeconds = &row.ClockSkewSeconds
		}
		if err := json.Unmarshal(row.Items, &revision.Items); err != nil {
			return nil, fmt.Errorf("decode items of revision %s: %w", row.ID, err)
		}
		revisions[row.EntryID] = append(revisions[row.EntryID], revision)
	}
	return revisions, nil
}

// loadAnnotations returns annotations by entry id, oldest first.
func loadAnnotations(ctx context.Context, queries *db.Queries, entryIDs []uuid.UUID) (map[uuid.UUID][]api.TimelineAnnotation, error) {
	rows, err := queries.ListTimelineAnnotations(ctx, entryIDs)
	if err != nil {
		return nil, fmt.Errorf("list annotations: %w", err)
	}
	annotations := map[uuid.UUID][]api.TimelineAnnotation{}
	for _, row := range rows {
		annotation := api.TimelineAnnotation{ID: row.ID, AuthorName: row.AuthorName, Text: row.Text, CreatedAt: row.CreatedAt}
		annotations[row.EntryID] = append(annotations[row.EntryID], annotation)
	}
	return annotations, nil
}

func listPhotoIDs(entries []api.TimelineEntry) []uuid.UUID {
	var photoIDs []uuid.UUID
	for _, entry := range entries {
		for _, revision := range entry.Revisions {
			for _, item := range revision.Items {
				photoIDs = append(photoIDs, item.PhotoIds...)
			}
		}
	}
	return photoIDs
}
