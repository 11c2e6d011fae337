package guidance_test

import (
	"bytes"
	"encoding/binary"
	"image"
	"image/png"
	"io"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/guidance"
	"calendula/internal/problem"
)

func buildPNG(t testing.TB, width int) []byte {
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, 3))))
	return encoded.Bytes()
}

func buildBox(boxType string, payload []byte) []byte {
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(boxType), payload)
}

// buildMP4 returns the boxes of a 42.5-second video whose last bytes are "0123456789".
func buildMP4(brand string) []byte {
	movieHeader := make([]byte, 100)
	binary.BigEndian.PutUint32(movieHeader[12:], 1000)
	binary.BigEndian.PutUint32(movieHeader[16:], 42500)
	return slices.Concat(buildBox("ftyp", []byte(brand)), buildBox("moov", buildBox("mvhd", movieHeader)), buildBox("mdat", []byte("0123456789")))
}

func uploadMedia(s *servertest.Server, kind string, content []byte) servertest.Response {
	return s.Coordinator.Upload("/guidance/media?kind="+kind, nil, "upload", content)
}

func uploadVideo(s *servertest.Server) (path string) {
	return "/guidance/media/" + servertest.Decode[api.GuidanceMedia](uploadMedia(s, "video", buildMP4("isom"))).ID
}

func assertNothingStored(t *testing.T, s *servertest.Server) {
	t.Helper()
	assert.Zero(t, s.CountRows("guidance_media"))
	_, err := s.Deps.Blobs.List(nil).Next(t.Context())
	assert.ErrorIs(t, err, io.EOF)
}

func TestPatientGetsUploadedImage(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	content := buildPNG(t, 4)
	media := servertest.Decode[api.GuidanceMedia](uploadMedia(s, "image", content))

	response := s.CreatePatient().Get("/guidance/media/" + media.ID)

	assert.Equal(t, "image/png", response.Header.Get("Content-Type"))
	assert.Equal(t, content, response.Body)
}

func TestUploadVideoReturnsDuration(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	assert.Equal(t, new(42.5), servertest.Decode[api.GuidanceMedia](uploadMedia(s, "video", buildMP4("isom"))).DurationSeconds)
}

func TestGetMediaServesRequestedRange(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	response := s.CreatePatient().Send(http.MethodGet, uploadVideo(s), map[string]string{"Range": "bytes=138-141"}, nil)

	assert.Equal(t, http.StatusPartialContent, response.Status)
	assert.Equal(t, "bytes 138-141/146", response.Header.Get("Content-Range"))
	assert.Equal(t, "2345", string(response.Body))
}

func TestGetMediaRefusesRangeBeyondEnd(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	response := s.CreatePatient().Send(http.MethodGet, uploadVideo(s), map[string]string{"Range": "bytes=146-"}, nil)

	assert.Equal(t, http.StatusRequestedRangeNotSatisfiable, response.Status)
}

func TestGetMediaNeedsSessionAtSameSite(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	path := uploadVideo(s)

	s.Anonymous().Get(path).RequireProblem(http.StatusUnauthorized, "unauthenticated")
	s.CreateStaff(s.CreateSite(), api.RoleCoordinator).Get(path).RequireProblem(http.StatusNotFound, "not_found")
}

func TestUploadRefusesWrongFileType(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	cases := []struct {
		kind, code string
		content    []byte
	}{
		{"image", "not_image", []byte("<svg/>")},
		{"image", "not_image", buildMP4("isom")},
		{"image", "too_many_pixels", buildPNG(t, 8193)},
		{"video", "not_mp4", nil},
		{"video", "not_mp4", buildPNG(t, 4)},
		{"video", "not_mp4", buildMP4("qt  ")},
		{"video", "not_mp4", buildMP4("isom")[:140]},
	}

	for _, testCase := range cases {
		uploadMedia(s, testCase.kind, testCase.content).RequireProblem(http.StatusUnprocessableEntity, testCase.code)
	}

	assertNothingStored(t, s)
}

func TestUploadRefusesImageOver10MB(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	uploadMedia(s, "image", append(buildPNG(t, 4), make([]byte, 10<<20)...)).RequireProblem(http.StatusRequestEntityTooLarge, "image_too_large")

	assertNothingStored(t, s)
}

func TestUploadRefusesVideoOver200MB(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	parts := []io.Reader{strings.NewReader("--end\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n")}
	megabyte := make([]byte, 1<<20)
	for range 200 {
		parts = append(parts, bytes.NewReader(megabyte))
	}
	body := io.MultiReader(append(parts, strings.NewReader("x\r\n--end--\r\n"))...)

	response := s.Coordinator.Send(http.MethodPost, "/guidance/media?kind=video", map[string]string{"Content-Type": "multipart/form-data; boundary=end"}, body)

	response.RequireProblem(http.StatusRequestEntityTooLarge, "video_too_large")
	assertNothingStored(t, s)
}

func TestUploadStoresNoRowIfBlobStoreFails(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	s := servertest.Start(t, map[string]string{"BLOB_URL": "file://" + filepath.ToSlash(directory)})
	// A file at the path of the guidance directory makes every write fail.
	require.NoError(t, os.WriteFile(filepath.Join(directory, "guidance"), nil, 0o600))

	uploadMedia(s, "image", buildPNG(t, 4)).RequireProblem(http.StatusInternalServerError, "internal_error")

	assert.Zero(t, s.CountRows("guidance_media"))
}

func FuzzInspectMedia(f *testing.F) {
	f.Add(buildMP4("isom"))
	f.Add(buildPNG(f, 4))
	f.Fuzz(func(t *testing.T, content []byte) {
		for _, kind := range []api.GuidanceMediaKind{api.GuidanceMediaKindImage, api.GuidanceMediaKindVideo} {
			contentType, _, err := guidance.InspectMedia(io.NewSectionReader(bytes.NewReader(content), 0, int64(len(content))), kind)
			if err != nil {
				assert.Equal(t, http.StatusUnprocessableEntity, problem.From(err).Status)
				continue
			}
			assert.Contains(t, contentType, string(kind)+"/")
		}
	})
}
