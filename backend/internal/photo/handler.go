// Package photo stores and serves symptom photos.
package photo

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gocloud.dev/blob"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// Handler implements the photo operations in openapi/entry.yaml.
type Handler struct{ deps *service.Dependencies }

// NewHandler returns a Handler.
func NewHandler(deps *service.Dependencies) *Handler { return &Handler{deps: deps} }

// UploadPhoto stores the caller's photo. Repeating an id keeps the first image.
func (h *Handler) UploadPhoto(ctx context.Context, request api.UploadPhotoRequestObject) (api.UploadPhotoResponseObject, error) {
	upload, err := ParseUpload(request.Body)
	if err != nil {
		return nil, err
	}
	return api.UploadPhoto200JSONResponse{ID: upload.ID}, Store(ctx, h.deps, upload)
}

// Store saves upload for the calling participant. The blob is written first, so a row always has one.
func Store(ctx context.Context, deps *service.Dependencies, upload Upload) error {
	participantID := access.GetPrincipal(ctx).ParticipantID
	if isStored, err := isPhotoStored(ctx, deps.Queries, participantID, upload.ID); isStored || err != nil {
		return err
	}
	blobKey := fmt.Sprintf("photos/%s/%s.jpg", participantID, upload.ID)
	if err := deps.Blobs.WriteAll(ctx, blobKey, upload.JPEG, &blob.WriterOptions{ContentType: "image/jpeg"}); err != nil {
		return fmt.Errorf("write blob %s: %w", blobKey, err)
	}
	return deps.RunTx(ctx, func(tx service.Tx) error {
		return insertPhoto(ctx, tx, participantID, upload, blobKey)
	})
}

// isPhotoStored returns a 422 problem if photoID is another participant's.
func isPhotoStored(ctx context.Context, queries *db.Queries, participantID, photoID uuid.UUID) (bool, error) {
	existing, err := queries.GetPhoto(ctx, photoID)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return false, nil
	case err != nil:
		return false, fmt.Errorf("read photo %s: %w", photoID, err)
	case existing.ParticipantID != participantID:
		return false, problem.Invalid("id", "id_in_use", "id %s belongs to another participant's photo", photoID)
	default:
		return true, nil
	}
}

func insertPhoto(ctx context.Context, tx service.Tx, participantID uuid.UUID, upload Upload, blobKey string) error {
	insertedCount, err := tx.InsertPhoto(ctx, db.InsertPhotoParams{
		ID: upload.ID, ParticipantID: participantID, BlobKey: blobKey, Width: upload.Width, Height: upload.Height, UploadedAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("insert photo %s: %w", upload.ID, err)
	}
	if insertedCount == 0 {
		// A concurrent upload took the id, and it may be another participant's.
		_, err := isPhotoStored(ctx, tx.Queries, participantID, upload.ID)
		return err
	}
	if err := audit.Record(ctx, tx, audit.Event{Action: "photo.upload", ParticipantID: participantID, ResourceID: upload.ID.String()}); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, tx.Queries, "photo:uploaded", participantID, realtime.IDs{"photoId": upload.ID})
}

// GetPhoto streams a photo to its participant, or to staff who may see her.
func (h *Handler) GetPhoto(ctx context.Context, request api.GetPhotoRequestObject) (api.GetPhotoResponseObject, error) {
	photo, err := h.deps.Queries.GetPhoto(ctx, request.PhotoID)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, problem.NotFound("resource")
	}
	if err != nil {
		return nil, fmt.Errorf("read photo %s: %w", request.PhotoID, err)
	}
	if err := access.RequireParticipant(ctx, h.deps.Queries, photo.ParticipantID); err != nil {
		return nil, err
	}
	if err := audit.RecordView(ctx, h.deps, photo.ParticipantID, "photo "+photo.ID.String()); err != nil {
		return nil, err
	}
	reader, err := h.deps.Blobs.NewReader(ctx, photo.BlobKey, nil)
	if err != nil {
		return nil, fmt.Errorf("open blob %s: %w", photo.BlobKey, err)
	}
	return api.GetPhoto200ImageJpegResponse{Body: reader, ContentLength: reader.Size()}, nil
}
