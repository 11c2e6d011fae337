package guidance

import (
	"context"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"io"
	"net/http"
	"time"

	"gocloud.dev/blob"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/db"
	"calendula/internal/problem"
)

const mediaIDByteCount = 16

// mediaFile is a validated image or video. Its id is a hash, so its blob never changes.
type mediaFile struct {
	id          string
	contentType string
	content     io.ReaderAt
	byteCount   int64
}

func newMediaFile(content io.ReaderAt, byteCount int64, contentType string) (mediaFile, error) {
	hash := sha256.New()
	if _, err := io.Copy(hash, io.NewSectionReader(content, 0, byteCount)); err != nil {
		return mediaFile{}, fmt.Errorf("hash %s content: %w", contentType, err)
	}
	id := hex.EncodeToString(hash.Sum(nil)[:mediaIDByteCount])
	return mediaFile{id: id, contentType: contentType, content: content, byteCount: byteCount}, nil
}

func getBlobKey(mediaID string) string { return "guidance/" + mediaID }

// writeBlob stores file unless the bucket has it. Sites with the same file share one blob.
func writeBlob(ctx context.Context, blobs *blob.Bucket, file mediaFile) error {
	key := getBlobKey(file.id)
	exists, err := blobs.Exists(ctx, key)
	if err == nil && !exists {
		err = blobs.Upload(ctx, key, io.NewSectionReader(file.content, 0, file.byteCount), &blob.WriterOptions{ContentType: file.contentType})
	}
	if err != nil {
		return fmt.Errorf("write blob %s: %w", key, err)
	}
	return nil
}

// GetGuidanceMedia streams an image or a video to a member of the site that has it.
func (h *Handler) GetGuidanceMedia(ctx context.Context, request api.GetGuidanceMediaRequestObject) (api.GetGuidanceMediaResponseObject, error) {
	rows, err := h.deps.Queries.ListGuidanceMedia(ctx, db.ListGuidanceMediaParams{SiteID: access.GetPrincipal(ctx).SiteID, Ids: []string{request.MediaID}})
	if err != nil {
		return nil, fmt.Errorf("read guidance media %s: %w", request.MediaID, err)
	}
	if len(rows) == 0 {
		return nil, problem.NotFound("media")
	}
	reader, err := h.deps.Blobs.NewReader(ctx, getBlobKey(request.MediaID), nil)
	if err != nil {
		return nil, fmt.Errorf("open blob of guidance media %s: %w", request.MediaID, err)
	}
	return mediaResponse{reader: reader, contentType: rows[0].ContentType, byteRange: request.Params.Range}, nil
}

// mediaResponse leaves the choice between 200, 206 and 416 to http.ServeContent.
type mediaResponse struct {
	reader      io.ReadSeekCloser
	contentType string
	byteRange   *string
}

// VisitGetGuidanceMediaResponse implements api.GetGuidanceMediaResponseObject.
func (m mediaResponse) VisitGetGuidanceMediaResponse(w http.ResponseWriter) error {
	defer m.reader.Close()
	// A strict handler is not given its *http.Request, and ServeContent needs only the range.
	request := &http.Request{Method: http.MethodGet, Header: http.Header{}}
	if m.byteRange != nil {
		request.Header.Set("Range", *m.byteRange)
	}
	w.Header().Set("Content-Type", m.contentType)
	w.Header().Set("X-Content-Type-Options", "nosniff")
	w.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	http.ServeContent(w, request, "", time.Time{}, m.reader)
	return nil
}
