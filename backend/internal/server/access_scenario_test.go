package server_test

import (
	"bytes"
	"cmp"
	"crypto/rand"
	"encoding/json"
	"image"
	"image/jpeg"
	"regexp"
	"strings"
	"testing"

	"github.com/descope/virtualwebauthn"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

var (
	placeholderPattern = regexp.MustCompile(`\{[a-zA-Z]+\}`)
	signInCodePattern  = regexp.MustCompile(`[0-9]{6}`)
	relyingParty       = virtualwebauthn.RelyingParty{ID: "localhost", Origin: "http://localhost"}
)

// scenario is one patient and her resources. Each is created when a request first needs it.
type scenario struct {
	*matrix
	t       *testing.T
	owner   *servertest.Client
	values  map[string]string
	passkey virtualwebauthn.Credential
}

func (m *matrix) newScenario(t *testing.T) *scenario {
	return &scenario{matrix: m, t: t, values: map[string]string{}, passkey: virtualwebauthn.NewCredential(virtualwebauthn.KeyTypeEC2)}
}

func (s *scenario) getClient(c caller) *servertest.Client {
	if c != patient {
		return s.clients[c]
	}
	if s.owner == nil {
		s.owner = s.server.CreateParticipant(fixture.Participant{
			SiteID: s.server.SiteID, Name: "Owner " + rand.Text(), CareTeamIDs: []uuid.UUID{s.server.Clinician.AccountID},
		})
	}
	return s.owner
}

// send sends the request in the operation's expectation.
func (s *scenario) send(c caller, operationID string) servertest.Response {
	client := s.getClient(c)
	if operationID == "signOut" && c != anonymous {
		defer client.RenewSession()
	}
	return s.sendAs(client, operationID)
}

func (s *scenario) sendAs(client *servertest.Client, operationID string) servertest.Response {
	op, request := s.operations[operationID], expectations[operationID]
	path := s.expandTemplate(cmp.Or(request.path, op.Path) + "?" + request.query)
	return client.Send(op.Method, path, map[string]string{"Content-Type": op.ContentType}, strings.NewReader(s.expandTemplate(request.body)))
}

func (s *scenario) expandTemplate(template string) string {
	return placeholderPattern.ReplaceAllStringFunc(template, func(placeholder string) string {
		return s.getValue(strings.Trim(placeholder, "{}"))
	})
}

func (s *scenario) getValue(name string) string {
	if _, exists := s.values[name]; !exists {
		s.values[name] = s.createValue(name)
	}
	return s.values[name]
}

func (s *scenario) createValue(name string) string {
	switch name {
	case "newId":
		return uuid.NewString()
	case "newCode":
		return fixture.GenerateCode()
	case "newEmail":
		return fixture.GenerateEmail("new")
	case "participantId":
		return s.getClient(patient).ParticipantID.String()
	case "clinicianId":
		return s.server.Clinician.AccountID.String()
	case "accountId":
		return s.server.CreateStaff(s.server.SiteID, api.RoleClinician).AccountID.String()
	case "applicantId":
		return s.server.CreateParticipant(fixture.Participant{SiteID: s.server.SiteID, Status: api.ParticipantStatusPending}).ParticipantID.String()
	case "entryId":
		return servertest.Decode[api.EntryReceipt](s.send(patient, "saveEntry")).EntryID.String()
	case "alertId":
		s.getValue("entryId")
		return servertest.Decode[api.AlertPage](s.send(clinician, "listParticipantAlerts")).Items[0].ID.String()
	case "callId":
		return servertest.Decode[api.CallTicket](s.send(patient, "startCall")).Call.ID.String()
	case "cycleId":
		return servertest.Decode[[]api.Cycle](s.send(coordinator, "planCycles"))[0].ID.String()
	case "eventId":
		s.send(clinician, "scheduleEvents").RequireSuccess()
		return servertest.Decode[[]api.ScheduledEvent](s.send(clinician, "listScheduledEvents"))[0].ID.String()
	case "photoId":
		return s.createResource(patient, "uploadPhoto")
	case "passkeyId":
		return s.createResource(patient, "registerPasskey")
	case "absenceId":
		return s.createResource(clinician, "createAbsence")
	case "rowId":
		return s.createResource(coordinator, "createRosterRow")
	case "guidanceId":
		return s.createResource(coordinator, "createGuidanceItem")
	case "mediaId":
		return s.createResource(coordinator, "uploadGuidanceMedia")
	case "symptom":
		return s.encodeJSON(servertest.Decode[api.Catalogue](s.send(coordinator, "getCatalogue")).Symptoms[0])
	case "signInCode":
		s.send(anonymous, "requestSignInCode").RequireSuccess()
		return signInCodePattern.FindString(s.server.StandIns.Mailbox.ListMessages(s.getValue("newEmail"))[0].Body)
	case "jpeg":
		return s.encodeUniqueJPEG()
	case "passkeyAttestation":
		return s.buildAttestation()
	case "passkeyAssertion":
		return s.buildAssertion()
	default:
		s.t.Fatalf("createValue has no case for {%s}", name)
		return ""
	}
}

// createResource returns the id with which the operation answers.
func (s *scenario) createResource(c caller, operationID string) string {
	return servertest.Decode[struct{ ID string }](s.send(c, operationID)).ID
}

func (s *scenario) encodeJSON(value any) string {
	encoded, err := json.Marshal(value)
	require.NoError(s.t, err)
	return string(encoded)
}

// encodeUniqueJPEG appends random bytes, because two sites that upload one file share its mediaId.
func (s *scenario) encodeUniqueJPEG() string {
	var content bytes.Buffer
	require.NoError(s.t, jpeg.Encode(&content, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	return content.String() + rand.Text()
}

func (s *scenario) newAuthenticator() virtualwebauthn.Authenticator {
	return virtualwebauthn.NewAuthenticatorWithOptions(virtualwebauthn.AuthenticatorOptions{UserHandle: s.getClient(patient).AccountID[:]})
}

func (s *scenario) buildAttestation() string {
	challenge := servertest.Decode[api.PasskeyChallenge](s.send(patient, "beginPasskeyRegistration"))
	options, err := virtualwebauthn.ParseAttestationOptions(string(challenge.Options))
	require.NoError(s.t, err)
	credential := virtualwebauthn.CreateAttestationResponse(relyingParty, s.newAuthenticator(), s.passkey, *options)
	return s.encodeJSON(map[string]any{"challengeId": challenge.ID, "credential": json.RawMessage(credential), "name": "Phone"})
}

func (s *scenario) buildAssertion() string {
	s.getValue("passkeyId")
	challenge := servertest.Decode[api.PasskeyChallenge](s.send(anonymous, "beginPasskeySignIn"))
	options, err := virtualwebauthn.ParseAssertionOptions(string(challenge.Options))
	require.NoError(s.t, err)
	credential := virtualwebauthn.CreateAssertionResponse(relyingParty, s.newAuthenticator(), s.passkey, *options)
	return s.encodeJSON(map[string]any{"challengeId": challenge.ID, "credential": json.RawMessage(credential), "client": "app"})
}
