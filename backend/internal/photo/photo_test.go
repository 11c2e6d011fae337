package photo_test

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"os"
	"path/filepath"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/photo"
	"calendula/internal/problem"
)

func encodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return content.Bytes()
}

func uploadPhoto(patient *servertest.Client, id uuid.UUID, content []byte) servertest.Response {
	return patient.Upload("/photos", map[string]string{"id": id.String()}, "photo.jpg", content)
}

func TestCareTeamReadsUploadedPhoto(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	id, content := uuid.New(), encodeJPEG(t, 16, 12)
	uploadPhoto(s.CreatePatient(), id, content).RequireSuccess()

	assert.Equal(t, content, s.Clinician.Get("/photos/"+id.String()).Body)
	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'participant.view'"))
}

func TestPhotoIsNotFoundOutsideCareTeam(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	id := uuid.New()
	uploadPhoto(s.CreatePatient(), id, encodeJPEG(t, 16, 12)).RequireSuccess()

	s.CreateStaff(s.SiteID, api.RoleClinician).Get("/photos/"+id.String()).RequireProblem(404, "not_found")
	s.CreatePatient().Get("/photos/"+id.String()).RequireProblem(404, "not_found")
}

func TestRepeatedUploadKeepsFirstImage(t *testing.T) {
	t.Parallel()
	patient := servertest.Start(t).CreatePatient()
	id, first := uuid.New(), encodeJPEG(t, 16, 12)
	uploadPhoto(patient, id, first).RequireSuccess()

	uploadPhoto(patient, id, encodeJPEG(t, 32, 32)).RequireSuccess()

	assert.Equal(t, first, patient.Get("/photos/"+id.String()).Body)
}

func TestBadUploadNamesFileAndStoresNothing(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()

	cases := []struct {
		content []byte
		status  int
		code    string
	}{
		{[]byte("\x89PNG\r\n\x1a\n"), 422, "not_jpeg"},
		{nil, 422, "not_jpeg"},
		{encodeJPEG(t, 8193, 8), 422, "image_too_large"},
		{append(encodeJPEG(t, 8, 8), make([]byte, 10<<20)...), 413, "file_too_large"},
	}
	for _, testCase := range cases {
		assert.Equal(t, "file", uploadPhoto(patient, uuid.New(), testCase.content).RequireProblem(testCase.status, testCase.code))
	}
	assert.Equal(t, 0, s.CountRows("photo"))
}

func TestHugeDeclaredDimensionsAreRefusedInBoundedMemory(t *testing.T) {
	patient, content := servertest.Start(t).CreatePatient(), encodeJPEG(t, 8, 8)
	frameHeader := bytes.Index(content, []byte{0xff, 0xc0})
	copy(content[frameHeader+5:], []byte{0xff, 0xff, 0xff, 0xff})

	allocatedBytes := servertest.MeasureAllocatedBytes(func() { uploadPhoto(patient, uuid.New(), content).RequireProblem(422, "image_too_large") })

	assert.Less(t, allocatedBytes, uint64(16<<20))
}

func TestUnreadableBlobIsServerErrorNotMissingPhoto(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	s := servertest.Start(t, map[string]string{"BLOB_URL": "file://" + filepath.ToSlash(directory)})
	id := uuid.New()
	uploadPhoto(s.CreatePatient(), id, encodeJPEG(t, 16, 12)).RequireSuccess()

	require.NoError(t, os.RemoveAll(filepath.Join(directory, "photos")))

	s.Clinician.Get("/photos/"+id.String()).RequireProblem(500, "internal_error")
}

func TestUploadSucceedsOnRetryAfterBlobStoreFailure(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	s := servertest.Start(t, map[string]string{"BLOB_URL": "file://" + filepath.ToSlash(directory)})
	patient, id, content := s.CreatePatient(), uuid.New(), encodeJPEG(t, 16, 12)
	// A file at the path of the photos directory makes every write fail.
	conflictingFile := filepath.Join(directory, "photos")
	require.NoError(t, os.WriteFile(conflictingFile, nil, 0o600))
	uploadPhoto(patient, id, content).RequireProblem(500, "internal_error")
	require.NoError(t, os.Remove(conflictingFile))

	uploadPhoto(patient, id, content).RequireSuccess()

	assert.Equal(t, content, patient.Get("/photos/"+id.String()).Body)
}

func FuzzParseUpload(f *testing.F) {
	const header = "--b\r\nContent-Disposition: form-data; name=\"id\"\r\n\r\n6f1c0b7e-3f43-4b7a-9d55-0c2a4a1f6e10\r\n" +
		"--b\r\nContent-Disposition: form-data; name=\"file\"\r\n\r\n"
	f.Add([]byte(header + string(encodeJPEG(f, 8, 8)) + "\r\n--b--\r\n"))
	f.Add([]byte(header + "\xff\xd8\xff"))
	f.Fuzz(func(t *testing.T, body []byte) {
		upload, err := photo.ParseUpload(multipart.NewReader(bytes.NewReader(body), "b"))
		if err != nil {
			assert.Less(t, problem.From(err).Status, 500)
			return
		}
		assert.LessOrEqual(t, max(upload.Width, upload.Height), 8192)
	})
}
