package participant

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

// ReviewDiary records that the caller has read the entries received up to reviewedThrough.
func (h *Handler) ReviewDiary(ctx context.Context, request api.ReviewDiaryRequestObject) (api.ReviewDiaryResponseObject, error) {
	return api.ReviewDiary204Response{}, h.deps.RunTx(ctx, func(tx service.Tx) error {
		reviewedThrough := request.Body.ReviewedThrough
		if reviewedThrough.After(tx.Now) {
			return problem.Invalid("reviewedThrough", "time_in_future", "reviewedThrough is later than the server's time")
		}
		err := tx.StoreDiaryReview(ctx, db.StoreDiaryReviewParams{
			AccountID: access.GetPrincipal(ctx).AccountID, ParticipantID: request.ParticipantID, ReviewedThrough: reviewedThrough,
		})
		if err != nil {
			return fmt.Errorf("store review: %w", err)
		}
		return audit.Record(ctx, tx, audit.Event{Action: "participant.review", ParticipantID: request.ParticipantID, After: request.Body})
	})
}

// AnnotateEntry adds the caller's permanent note to an entry.
func (h *Handler) AnnotateEntry(ctx context.Context, request api.AnnotateEntryRequestObject) (api.AnnotateEntryResponseObject, error) {
	text := freetext.Clean(request.Body.Text)
	if text == "" {
		return nil, problem.Invalid("text", "required", "text is blank")
	}
	return api.AnnotateEntry204Response{}, h.deps.RunTx(ctx, func(tx service.Tx) error {
		insertedCount, err := tx.InsertEntryAnnotation(ctx, db.InsertEntryAnnotationParams{
			ID: uuid.Must(uuid.NewV7()), EntryID: request.EntryID, ParticipantID: request.ParticipantID,
			AuthorID: access.GetPrincipal(ctx).AccountID, Text: text, CreatedAt: tx.Now,
		})
		if err != nil {
			return fmt.Errorf("annotate entry %s: %w", request.EntryID, err)
		}
		if insertedCount == 0 {
			return problem.NotFound("entry")
		}
		err = audit.Record(ctx, tx, audit.Event{
			Action: "entry.annotate", ParticipantID: request.ParticipantID, ResourceID: request.EntryID.String(), After: map[string]string{"text": text},
		})
		if err != nil {
			return err
		}
		return realtime.PublishToCareTeam(ctx, tx.Queries, "entry:annotated", request.ParticipantID, realtime.IDs{"entryId": request.EntryID})
	})
}
