package guidance

import (
	"context"
	"errors"
	"fmt"
	"image"
	_ "image/jpeg" // Registers the format with image.DecodeConfig.
	_ "image/png"  // Registers the format with image.DecodeConfig.
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// maxEdgePixels bounds what a phone has to decode.
const maxEdgePixels = 8192

var maxMegabytesByKind = map[api.GuidanceMediaKind]int64{api.GuidanceMediaKindImage: 10, api.GuidanceMediaKindVideo: 200}

var errIncompleteBody = problem.New(http.StatusRequestTimeout, "incomplete_body", "the multipart body is truncated or malformed")

// UploadGuidanceMedia validates a file on local disk first, so a refused one never reaches the blob store.
func (h *Handler) UploadGuidanceMedia(ctx context.Context, request api.UploadGuidanceMediaRequestObject) (api.UploadGuidanceMediaResponseObject, error) {
	temporary, err := os.CreateTemp("", "calendula-upload-")
	if err != nil {
		return nil, fmt.Errorf("create temporary file: %w", err)
	}
	defer os.Remove(temporary.Name())
	defer temporary.Close()
	byteCount, err := copyFilePart(temporary, request.Body, request.Params.Kind)
	if err != nil {
		return nil, err
	}
	contentType, durationSeconds, err := InspectMedia(io.NewSectionReader(temporary, 0, byteCount), request.Params.Kind)
	if err != nil {
		return nil, err
	}
	file, err := newMediaFile(temporary, byteCount, contentType)
	if err != nil {
		return nil, err
	}
	return api.UploadGuidanceMedia201JSONResponse{ID: file.id, DurationSeconds: durationSeconds}, h.storeUpload(ctx, file)
}

func (h *Handler) storeUpload(ctx context.Context, file mediaFile) error {
	if err := writeBlob(ctx, h.deps.Blobs, file); err != nil {
		return err
	}
	return h.deps.RunTx(ctx, func(tx service.Tx) error {
		insertedCount, err := tx.InsertGuidanceMedia(ctx, db.InsertGuidanceMediaParams{
			SiteID: access.GetPrincipal(ctx).SiteID, Ids: []string{file.id}, ContentTypes: []string{file.contentType}, CreatedAt: tx.Now,
		})
		if err != nil || insertedCount == 0 {
			return err
		}
		return audit.Record(ctx, tx, audit.Event{
			Action: "guidance.upload", ResourceID: file.id, After: map[string]any{"contentType": file.contentType, "byteCount": file.byteCount},
		})
	})
}

// copyFilePart writes the form's file part to destination, and returns its size in bytes.
func copyFilePart(destination io.Writer, form *multipart.Reader, kind api.GuidanceMediaKind) (int64, error) {
	part, err := form.NextPart()
	if err != nil || part.FormName() != "file" {
		return 0, problem.Invalid("file", "invalid_field", "the first part of the form must be named file")
	}
	maxBytes := maxMegabytesByKind[kind] << 20
	byteCount, err := io.Copy(destination, io.LimitReader(part, maxBytes+1))
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return 0, fmt.Errorf("write temporary file: %w", err)
	}
	if err != nil {
		return 0, errIncompleteBody
	}
	if byteCount > maxBytes {
		// A browser that is still sending reports a closed connection instead of the refusal.
		_, _ = io.Copy(io.Discard, part)
		return 0, &problem.Error{
			Status: http.StatusRequestEntityTooLarge, Code: string(kind) + "_too_large", Field: "file",
			Detail: fmt.Sprintf("%s exceeds %d MB", kind, maxMegabytesByKind[kind]),
		}
	}
	return byteCount, nil
}

// InspectMedia identifies content by its bytes. durationSeconds is nil for an image.
func InspectMedia(content *io.SectionReader, kind api.GuidanceMediaKind) (contentType string, durationSeconds *float64, err error) {
	if kind == api.GuidanceMediaKindVideo {
		seconds, err := readMP4Duration(content)
		if err != nil {
			return "", nil, problem.Invalid("file", "not_mp4", "file is not a complete MP4 video: %v", err)
		}
		return "video/mp4", &seconds, nil
	}
	header, format, err := image.DecodeConfig(content)
	if err != nil || (format != "png" && format != "jpeg") {
		return "", nil, problem.Invalid("file", "not_image", "file is not a PNG or JPEG image")
	}
	if max(header.Width, header.Height) > maxEdgePixels {
		return "", nil, problem.Invalid("file", "too_many_pixels", "image is %dx%d; the limit is %d pixels a side", header.Width, header.Height, maxEdgePixels)
	}
	return "image/" + format, nil, nil
}
