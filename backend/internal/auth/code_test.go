package auth_test

import (
	"net/http"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

const email = "new@example.org"

func requestCode(t *testing.T, s *servertest.Server, address string) string {
	t.Helper()
	s.Anonymous().Post("/auth/code", map[string]string{"email": address}).RequireSuccess()
	messages := s.StandIns.Mailbox.ListMessages(strings.ToLower(strings.TrimSpace(address)))
	require.NotEmpty(t, messages)
	return regexp.MustCompile(`\d{6}`).FindString(messages[len(messages)-1].Body)
}

func verifyCode(s *servertest.Server, address, code string, client api.ClientKind) servertest.Response {
	return s.Anonymous().Post("/auth/verify", map[string]any{"email": address, "code": code, "client": client})
}

func getOtherCode(code string) string {
	if code == "000000" {
		return "000001"
	}
	return "000000"
}

func TestVerifyCreatesUnenrolledAccountForUnknownAddress(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	result := servertest.Decode[api.SignInResult](verifyCode(s, email, requestCode(t, s, email), api.ClientKindApp))

	assert.Equal(t, api.RolePatient, result.Account.Role)
	assert.Nil(t, result.Account.Participant)
	assert.NotNil(t, result.Token)
}

func TestVerifyIgnoresCaseAndSpacesInAddress(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	code := requestCode(t, s, " "+strings.ToUpper(patient.Email)+" ")

	result := servertest.Decode[api.SignInResult](verifyCode(s, patient.Email, code, api.ClientKindApp))

	assert.Equal(t, patient.AccountID, result.Account.ID)
}

func TestVerifyRefusesUsedCode(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	code := requestCode(t, s, email)
	verifyCode(s, email, code, api.ClientKindApp).RequireSuccess()

	verifyCode(s, email, code, api.ClientKindApp).RequireProblem(422, "expired_code")
}

func TestVerifyRefusesCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	code := requestCode(t, s, email)

	s.SetTime(s.Now().Add(10 * time.Minute))

	verifyCode(s, email, code, api.ClientKindApp).RequireProblem(422, "expired_code")
}

func TestVerifyRefusesCorrectCodeAfterFiveWrongOnes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	code := requestCode(t, s, email)
	for range 5 {
		verifyCode(s, email, getOtherCode(code), api.ClientKindApp).RequireProblem(422, "wrong_code")
	}

	verifyCode(s, email, code, api.ClientKindApp).RequireProblem(422, "expired_code")
}

func TestVerifyGivesPortalAnHTTPOnlyCookieAndNoToken(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t, map[string]string{"PUBLIC_URL": "https://calendula.example.org"})

	response := verifyCode(s, s.Clinician.Email, requestCode(t, s, s.Clinician.Email), api.ClientKindPortal)

	assert.Nil(t, servertest.Decode[api.SignInResult](response).Token)
	assert.Contains(t, response.Header.Get("Set-Cookie"), "Max-Age=43200; HttpOnly; Secure; SameSite=Strict")
}

func TestVerifyReportsPortalSessionExpiry(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	response := verifyCode(s, s.Clinician.Email, requestCode(t, s, s.Clinician.Email), api.ClientKindPortal)

	expiresAt := servertest.Decode[api.SignInResult](response).Account.SessionExpiresAt
	assert.Equal(t, time.Date(2027, time.January, 12, 22, 0, 0, 0, time.UTC), expiresAt.UTC())
}

func TestVerifyRefusesPortalToNonStaffAndCreatesNoAccount(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	verifyCode(s, email, requestCode(t, s, email), api.ClientKindPortal).RequireProblem(403, "not_staff")

	assert.Equal(t, 0, s.CountRows("account WHERE email = $1", email))
}

func TestRequestCodeIsLimitedPerAddress(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	for range 6 {
		requestCode(t, s, email)
	}

	s.Anonymous().Post("/auth/code", map[string]string{"email": email}).RequireProblem(429, "rate_limited")
}

func TestRequestCodeIsLimitedPerClient(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t, map[string]string{"SIGN_IN_LIMIT_PER_CLIENT": "1"})
	requestCode(t, s, email)

	s.Anonymous().Post("/auth/code", map[string]string{"email": "other@example.org"}).RequireProblem(429, "rate_limited")
}

func TestRequestCodeRefusesAddressWithHeaderText(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	response := s.Anonymous().Post("/auth/code", map[string]string{"email": "a@example.org\r\nBcc: b@example.org"})

	assert.Equal(t, "email", response.RequireProblem(422, "invalid_email"))
}

func TestRequestCodeReportsMailOutage(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.StandIns.Mailbox.IsDown.Store(true)

	s.Anonymous().Post("/auth/code", map[string]string{"email": email}).RequireProblem(http.StatusServiceUnavailable, "mail_unavailable")
}
