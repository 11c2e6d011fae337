package server_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula"
	"calendula/dev/servertest"
)

const validEntry = `{"id":"6f1c0b7e-3f43-4b7a-9d55-0c2a4a1f6e10","recordedAt":"2027-01-12T10:00:00Z","sentAt":"2027-01-12T10:00:01Z",` +
	`"timeZone":"UTC","date":"2027-01-12","catalogueVersion":1,"isPartial":true,"items":[]}`

func postText(client *servertest.Client, path, body string) servertest.Response {
	return client.Send(http.MethodPost, path, map[string]string{"Content-Type": "application/json"}, strings.NewReader(body))
}

func TestJSONBodyOverOneMegabyteIsRefused(t *testing.T) {
	t.Parallel()
	patient := servertest.Start(t).CreatePatient()

	response := postText(patient, "/entries", `"`+strings.Repeat("a", 1<<20)+`"`)

	assert.Equal(t, "body", response.RequireProblem(413, "body_too_large"))
}

func TestAnonymousBodyOverFourKilobytesIsRefused(t *testing.T) {
	t.Parallel()
	anonymous := servertest.Start(t).Anonymous()

	for _, path := range []string{"/auth/code", "/auth/verify"} {
		postText(anonymous, path, `"`+strings.Repeat("a", 4096)+`"`).RequireProblem(413, "body_too_large")
	}
}

func TestDeeplyNestedJSONIsRefusedInBoundedMemory(t *testing.T) {
	patient := servertest.Start(t).CreatePatient()
	body := strings.Repeat("[", 500_000) + strings.Repeat("]", 500_000)

	allocatedBytes := servertest.MeasureAllocatedBytes(func() { postText(patient, "/entries", body).RequireProblem(400, "malformed_body") })

	assert.Less(t, allocatedBytes, uint64(16<<20))
}

func TestMalformedValueNamesItsField(t *testing.T) {
	t.Parallel()
	patient := servertest.Start(t).CreatePatient()

	for field, replacement := range map[string][2]string{
		"id":         {"6f1c0b7e-", "x"},
		"date":       {`"date":"2027-01-12"`, `"date":"2027-02-30"`},
		"recordedAt": {"2027-01-12T10:00:00Z", "2027-02-30T10:00:00Z"},
		"items":      {`,"items":[]`, ""},
	} {
		body := strings.Replace(validEntry, replacement[0], replacement[1], 1)
		assert.Equal(t, field, postText(patient, "/entries", body).RequireProblem(422, "invalid_field"))
	}
}

func TestMemberNameInAnotherCaseCannotReplaceValidatedValue(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	body := strings.Replace(validEntry, `"items":[]`, `"items":[],"emotionTemp":40,"EmotionTemp":90`, 1)

	postText(s.CreatePatient(), "/entries", body).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("entry WHERE emotion_temp = 40"))
}

func TestContractIsValidOpenAPI(t *testing.T) {
	t.Parallel()
	spec, err := openapi3.NewLoader().LoadFromData(calendula.OpenAPI)
	require.NoError(t, err)

	assert.NoError(t, spec.Validate(t.Context()))
}

func TestNULOutsideFreeTextIsRefused(t *testing.T) {
	t.Parallel()
	patient := servertest.Start(t).CreatePatient()
	body := strings.Replace(validEntry, "UTC", `UT\u0000C`, 1)

	postText(patient, "/entries", body).RequireProblem(422, "invalid_character")
}

func TestCrossOriginWriteIsRefused(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	headers := map[string]string{"Origin": "https://other.example.org", "Sec-Fetch-Site": "cross-site"}

	s.Clinician.Send(http.MethodPost, "/auth/sign-out", headers, nil).RequireProblem(403, "cross_origin")
}

func TestDatabaseErrorTextDoesNotReachClient(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	s.Exec("ALTER TABLE entry RENAME TO renamed_entry")

	response := patient.Get("/entries")

	response.RequireProblem(500, "internal_error")
	assert.NotContains(t, string(response.Body), "SQLSTATE")
}

func TestAuditTrailIsAppendOnly(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	for _, statement := range []string{"UPDATE audit_event SET reason = ''", "DELETE FROM audit_event", "TRUNCATE audit_event"} {
		_, err := s.Deps.Pool.Exec(t.Context(), statement)
		require.ErrorContains(t, err, "append-only")
	}
}
