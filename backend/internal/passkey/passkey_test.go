package passkey_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/descope/virtualwebauthn"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

const (
	androidFingerprint = "E0:E1:E2:E3:E4:E5:E6:E7:E8:E9:EA:EB:EC:ED:EE:EF:F0:F1:F2:F3:F4:F5:F6:F7:F8:F9:FA:FB:FC:FD:FE:FF"
	androidOrigin      = "android:apk-key-hash:4OHi4-Tl5ufo6err7O3u7_Dx8vP09fb3-Pn6-_z9_v8"
)

var phoneSettings = map[string]string{
	"PASSKEY_IOS_APP_IDS":          "TEAM123456.org.calendula.app",
	"PASSKEY_ANDROID_PACKAGE":      "org.calendula.app",
	"PASSKEY_ANDROID_FINGERPRINTS": androidFingerprint,
}

// device is a software authenticator that holds one synced passkey.
type device struct {
	t             *testing.T
	relyingParty  virtualwebauthn.RelyingParty
	authenticator virtualwebauthn.Authenticator
	credential    virtualwebauthn.Credential
}

func newDevice(t *testing.T, owner *servertest.Client) *device {
	return &device{
		t:            t,
		relyingParty: virtualwebauthn.RelyingParty{ID: "localhost", Origin: "http://localhost"},
		authenticator: virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{
			UserHandle: owner.AccountID[:], BackupEligible: true, BackupState: true,
		}),
		credential: virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2),
	}
}

func (d *device) buildRegistration(owner *servertest.Client) map[string]any {
	challenge := servertest.Decode[api.PasskeyChallenge](owner.Post("/passkeys/challenge", nil))
	options, err := virtualwebauthn.ParseAttestationOptions(string(challenge.Options))
	require.NoError(d.t, err)
	response := virtualwebauthn.CreateAttestationResponse(d.relyingParty, d.authenticator, d.credential, *options)
	return map[string]any{"challengeId": challenge.ID, "credential": json.RawMessage(response), "name": "iPhone"}
}

func (d *device) registerPasskey(owner *servertest.Client) servertest.Response {
	return owner.Post("/passkeys", d.buildRegistration(owner))
}

func (d *device) buildSignIn(s *servertest.Server, client string) map[string]any {
	challenge := servertest.Decode[api.PasskeyChallenge](s.Anonymous().Post("/auth/passkey/challenge", nil))
	options, err := virtualwebauthn.ParseAssertionOptions(string(challenge.Options))
	require.NoError(d.t, err)
	response := virtualwebauthn.CreateAssertionResponse(d.relyingParty, d.authenticator, d.credential, *options)
	return map[string]any{"challengeId": challenge.ID, "credential": json.RawMessage(response), "client": client}
}

func (d *device) signIn(s *servertest.Server, client string) servertest.Response {
	return verifySignIn(s, d.buildSignIn(s, client))
}

func verifySignIn(s *servertest.Server, body map[string]any) servertest.Response {
	return s.Anonymous().Post("/auth/passkey/verify", body)
}

func listPasskeys(owner *servertest.Client) []api.Passkey {
	return servertest.Decode[[]api.Passkey](owner.Get("/passkeys"))
}

func startWithPasskey(t *testing.T) (*servertest.Server, *servertest.Client, *device) {
	t.Parallel()
	s := servertest.Start(t, phoneSettings)
	patient := s.CreatePatient()
	phone := newDevice(t, patient)
	phone.registerPasskey(patient).RequireSuccess()
	return s, patient, phone
}

func TestPatientSignsInWithSyncedPasskey(t *testing.T) {
	s, patient, phone := startWithPasskey(t)

	result := servertest.Decode[api.SignInResult](phone.signIn(s, "app"))

	assert.Equal(t, patient.AccountID, result.Account.ID)
	assert.NotNil(t, result.Token)
}

func TestStaffSignInSetsCookie(t *testing.T) {
	s, _, _ := startWithPasskey(t)
	laptop := newDevice(t, s.Clinician)
	laptop.registerPasskey(s.Clinician).RequireSuccess()

	assert.Contains(t, laptop.signIn(s, "portal").Header.Get("Set-Cookie"), "calendula_session=")
}

func TestPatientPasskeyDoesNotOpenPortal(t *testing.T) {
	s, _, phone := startWithPasskey(t)

	phone.signIn(s, "portal").RequireProblem(http.StatusForbidden, "not_staff")
}

func TestAnotherInstanceFinishesSignIn(t *testing.T) {
	s, _, phone := startWithPasskey(t)

	verifySignIn(s.StartInstance(s.Deps.Config), phone.buildSignIn(s, "app")).RequireSuccess()
}

func TestConfiguredAndroidOriginIsAccepted(t *testing.T) {
	s, _, phone := startWithPasskey(t)
	phone.relyingParty.Origin = androidOrigin

	phone.signIn(s, "app").RequireSuccess()
}

func TestUnknownOriginIsRefused(t *testing.T) {
	s, _, phone := startWithPasskey(t)
	phone.relyingParty.Origin = "http://localhost:9"

	phone.signIn(s, "app").RequireProblem(http.StatusUnprocessableEntity, "invalid_passkey")
}

func TestSignInRequiresUserVerification(t *testing.T) {
	s, _, phone := startWithPasskey(t)
	phone.authenticator.Options.UserNotVerified = true

	phone.signIn(s, "app").RequireProblem(http.StatusUnprocessableEntity, "invalid_passkey")
}

func TestSignInRefusesCounterThatDidNotIncrease(t *testing.T) {
	s, _, phone := startWithPasskey(t)
	phone.credential.Counter = 5
	phone.signIn(s, "app").RequireSuccess()

	phone.signIn(s, "app").RequireProblem(http.StatusUnprocessableEntity, "invalid_passkey")
}

func TestChallengeWorksOnce(t *testing.T) {
	s, _, phone := startWithPasskey(t)
	body := phone.buildSignIn(s, "app")
	verifySignIn(s, body).RequireSuccess()

	verifySignIn(s, body).RequireProblem(http.StatusUnprocessableEntity, "expired_challenge")
}

func TestChallengeExpiresAfterFiveMinutes(t *testing.T) {
	s, _, phone := startWithPasskey(t)
	body := phone.buildSignIn(s, "app")

	s.SetTime(servertest.StartTime.Add(5 * time.Minute))

	verifySignIn(s, body).RequireProblem(http.StatusUnprocessableEntity, "expired_challenge")
}

func TestRegistrationChallengeBelongsToOneAccount(t *testing.T) {
	s, patient, _ := startWithPasskey(t)
	body := newDevice(t, patient).buildRegistration(patient)

	s.CreatePatient().Post("/passkeys", body).RequireProblem(http.StatusUnprocessableEntity, "expired_challenge")
}

func TestMalformedCredentialIsRefused(t *testing.T) {
	s, _, phone := startWithPasskey(t)
	body := phone.buildSignIn(s, "app")
	body["credential"] = "not a credential"

	verifySignIn(s, body).RequireProblem(http.StatusUnprocessableEntity, "invalid_passkey")
}

func TestCredentialRegistersOnce(t *testing.T) {
	_, patient, phone := startWithPasskey(t)

	phone.registerPasskey(patient).RequireProblem(http.StatusConflict, "passkey_exists")
}

func TestAccountHasAtMostTenPasskeys(t *testing.T) {
	_, patient, _ := startWithPasskey(t)
	for range 9 {
		newDevice(t, patient).registerPasskey(patient).RequireSuccess()
	}

	patient.Post("/passkeys/challenge", nil).RequireProblem(http.StatusConflict, "too_many_passkeys")
}

func TestListShowsLastUse(t *testing.T) {
	s, patient, phone := startWithPasskey(t)

	phone.signIn(s, "app").RequireSuccess()

	assert.True(t, listPasskeys(patient)[0].LastUsedAt.Equal(servertest.StartTime))
}

func TestRemovedPasskeyNoLongerSignsIn(t *testing.T) {
	s, patient, phone := startWithPasskey(t)

	patient.Delete("/passkeys/" + listPasskeys(patient)[0].ID.String()).RequireSuccess()

	phone.signIn(s, "app").RequireProblem(http.StatusUnprocessableEntity, "unknown_passkey")
}

func TestOnlyOwnerRemovesPasskey(t *testing.T) {
	s, patient, _ := startWithPasskey(t)

	s.Coordinator.Delete("/passkeys/"+listPasskeys(patient)[0].ID.String()).RequireProblem(http.StatusNotFound, "not_found")
}

func TestAssociationFilesNameConfiguredApps(t *testing.T) {
	s, _, _ := startWithPasskey(t)

	assert.JSONEq(t, `{"webcredentials": {"apps": ["TEAM123456.org.calendula.app"]}}`,
		string(s.Anonymous().Get("/.well-known/apple-app-site-association").Body))
	assert.JSONEq(t, `[{
		"relation": ["delegate_permission/common.get_login_creds", "delegate_permission/common.handle_all_urls"],
		"target": {"namespace": "android_app", "package_name": "org.calendula.app", "sha256_cert_fingerprints": ["`+androidFingerprint+`"]}
	}]`, string(s.Anonymous().Get("/.well-known/assetlinks.json").Body))
}

func TestPasskeysAreUnavailableOnIPAddress(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t, map[string]string{"PUBLIC_URL": "http://127.0.0.1"})

	s.Anonymous().Post("/auth/passkey/challenge", nil).RequireProblem(http.StatusServiceUnavailable, "passkeys_unavailable")
}
