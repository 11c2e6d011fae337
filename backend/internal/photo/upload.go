package photo

import (
	"bytes"
	"errors"
	"image/jpeg"
	"io"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"

	"calendula/internal/problem"
)

const (
	maxFileBytes = 10 << 20
	// maxEdgePixels bounds what a clinician's browser has to decode. The app sends 1600.
	maxEdgePixels = 8192
)

var errFileTooLarge = &problem.Error{
	Status: http.StatusRequestEntityTooLarge, Code: "file_too_large", Detail: "file exceeds 10 MB", Field: "file",
}

// Upload is a validated photo.
type Upload struct {
	ID     uuid.UUID
	JPEG   []byte
	Width  int
	Height int
}

// ParseUpload reads the id and file parts. It decodes only the image's header.
func ParseUpload(form *multipart.Reader) (Upload, error) {
	parts, err := readParts(form)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge || len(parts["file"]) > maxFileBytes {
		return Upload{}, errFileTooLarge
	}
	if err != nil {
		// The status is 408 because the usual cause is a dropped connection, which the app must retry.
		return Upload{}, problem.New(http.StatusRequestTimeout, "incomplete_body", "the multipart body is truncated or malformed")
	}
	id, err := uuid.ParseBytes(parts["id"])
	if err != nil {
		return Upload{}, problem.Invalid("id", "invalid_field", "id must be a UUID")
	}
	header, err := jpeg.DecodeConfig(bytes.NewReader(parts["file"]))
	if err != nil {
		return Upload{}, problem.Invalid("file", "not_jpeg", "file is not a JPEG image")
	}
	if max(header.Width, header.Height) > maxEdgePixels {
		return Upload{}, problem.Invalid("file", "image_too_large", "image is %dx%d; the limit is %d pixels a side", header.Width, header.Height, maxEdgePixels)
	}
	return Upload{ID: id, JPEG: parts["file"], Width: header.Width, Height: header.Height}, nil
}

// readParts returns each part's content by name. The server has already capped the body's size.
func readParts(form *multipart.Reader) (map[string][]byte, error) {
	parts := map[string][]byte{}
	for {
		part, err := form.NextPart()
		// NextPart wraps io.EOF for a truncated body, and returns it bare after the last part.
		if err == io.EOF { //nolint:errorlint // See above.
			return parts, nil
		}
		if err != nil {
			return nil, err
		}
		if parts[part.FormName()], err = io.ReadAll(part); err != nil {
			return nil, err
		}
	}
}
