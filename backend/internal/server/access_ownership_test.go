package server_test

import (
	"archive/zip"
	"bytes"
	"io/fs"
	"net/http"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

// testLists reads every GET operation about a patient who has one of each resource.
func (m *matrix) testLists(t *testing.T) {
	s := m.newScenario(t)
	owner := s.getClient(patient)
	identifiers := []string{owner.ParticipantID.String(), owner.AccountID.String(), owner.Code, owner.Name, owner.Email}
	for _, name := range []string{"entryId", "alertId", "photoId", "callId", "cycleId", "eventId", "absenceId", "passkeyId"} {
		identifiers = append(identifiers, s.getValue(name))
	}
	for _, operationID := range []string{"saveReading", "saveStepTotals", "saveSurvey", "completeMission", "savePersonalEvent"} {
		s.send(patient, operationID).RequireSuccess()
	}

	t.Run("her coordinator finds her", func(t *testing.T) {
		assert.Subset(t, s.listReadsContaining(coordinator, owner.Code), []string{
			"exportAuditTrail", "exportTrialData", "listAgenda", "listAlerts", "listAuditEvents",
			"listEnrolments", "listParticipants", "listRosterRows", "searchAuditParticipants",
		})
	})
	t.Run("each staff read that names her is audited", func(t *testing.T) {
		reader := m.server.CreateStaff(m.server.SiteID, api.RoleCoordinator)
		countEvents := func() int { return m.server.CountRows("audit_event WHERE actor_id = $1", reader.AccountID) }
		for _, operationID := range s.listReadsContaining(coordinator, owner.Code, owner.Name) {
			previousCount := countEvents()

			s.sendAs(reader, operationID).RequireSuccess()

			assert.Greater(t, countEvents(), previousCount, operationID)
		}
	})
	t.Run("no outsider finds her", func(t *testing.T) {
		for _, c := range outsiders {
			assert.Empty(t, s.listReadsContaining(c, identifiers...), c.String())
		}
	})
	t.Run("only she reads her personal event", func(t *testing.T) {
		assert.Equal(t, []string{"listCalendarEvents"}, s.listReadsContaining(patient, "Wig fitting"))
		for _, c := range []caller{otherPatient, clinician, coordinator} {
			assert.Empty(t, s.listReadsContaining(c, "Wig fitting"), c.String())
		}
	})
}

// listReadsContaining returns the GET operations that c may call and whose response holds any of texts.
func (s *scenario) listReadsContaining(c caller, texts ...string) []string {
	var operationIDs []string
	for _, operationID := range s.listOperationIDs() {
		if s.operations[operationID].Method != http.MethodGet || expectations[operationID].policy[c] != allowed {
			continue
		}
		content := s.readContent(s.send(c, operationID))
		if slices.ContainsFunc(texts, func(text string) bool { return strings.Contains(content, text) }) {
			operationIDs = append(operationIDs, operationID)
		}
	}
	return operationIDs
}

// readContent returns a response's body, or all the files in it if it is an archive.
func (s *scenario) readContent(response servertest.Response) string {
	response.RequireSuccess()
	if response.Header.Get("Content-Type") != "application/zip" {
		return string(response.Body)
	}
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(s.t, err)
	var content strings.Builder
	for _, file := range archive.File {
		data, err := fs.ReadFile(archive, file.Name)
		require.NoError(s.t, err)
		content.Write(data)
	}
	return content.String()
}

// testForeignIDs changes one id in requests that testPolicy shows to be valid.
func (m *matrix) testForeignIDs(t *testing.T) {
	t.Run("a nested id under another participant is not found", func(t *testing.T) {
		s := m.newScenario(t)
		for _, operationID := range m.listOperationIDs() {
			nestedPath, isNested := strings.CutPrefix(m.operations[operationID].Path, "/participants/{participantId}/")
			if !isNested || !placeholderPattern.MatchString(nestedPath) {
				continue
			}
			s.values["participantId"] = s.getClient(patient).ParticipantID.String()
			s.expandTemplate(nestedPath)
			s.values["participantId"] = m.clients[otherPatient].ParticipantID.String()

			assertOutcome(t, notFound, s.send(coordinator, operationID), operationID)
		}
	})
	t.Run("another site's clinician cannot join a care team", func(t *testing.T) {
		s := m.newScenario(t)
		s.values["clinicianId"] = m.server.CreateStaff(m.otherSiteID, api.RoleClinician).AccountID.String()

		for _, operationID := range []string{"approveEnrolment", "replaceCareTeam", "reassignCareTeams"} {
			assertOutcome(t, "422 not_clinician", s.send(coordinator, operationID), operationID)
		}
	})
	t.Run("another patient's write id is refused", func(t *testing.T) {
		s := m.newScenario(t)
		for _, operationID := range []string{"saveEntry", "saveReading", "uploadPhoto", "requestWithdrawal"} {
			s.send(patient, operationID).RequireSuccess()

			assertOutcome(t, "422 id_in_use", s.send(otherPatient, operationID), operationID)
		}
	})
	t.Run("a write that is keyed by participant is stored under another's write id", func(t *testing.T) {
		for _, operationID := range []string{"saveStepTotals", "completeMission", "savePersonalEvent", "saveSurvey"} {
			first, second := m.newScenario(t), m.newScenario(t)
			first.send(patient, operationID).RequireSuccess()
			second.values["newId"] = first.getValue("newId")

			second.send(patient, operationID).RequireSuccess()

			assert.Equal(t, 1, m.server.CountRows("audit_event WHERE actor_id = $1", second.owner.AccountID), operationID)
		}
	})
	t.Run("another site's guidance cannot be completed", func(t *testing.T) {
		otherSitePatient := m.server.CreateParticipant(fixture.Participant{SiteID: m.otherSiteID})

		assertOutcome(t, "422 unknown_guidance", m.newScenario(t).sendAs(otherSitePatient, "completeMission"), "completeMission")
	})
	t.Run("another patient's eventId deletes nothing", func(t *testing.T) {
		s := m.newScenario(t)
		s.send(patient, "savePersonalEvent").RequireSuccess()

		postText(m.clients[otherPatient], "/events", s.expandTemplate(`{`+envelopeFields+`,"eventId":"{newId}"}`)).RequireSuccess()

		assert.Len(t, servertest.Decode[[]api.CalendarEvent](s.send(patient, "listCalendarEvents")), 1)
	})
	t.Run("a patient cannot call in another's name", func(t *testing.T) {
		ticket := servertest.Decode[api.CallTicket](m.newScenario(t).send(otherPatient, "startCall"))

		assert.Equal(t, m.clients[otherPatient].ParticipantID, ticket.Call.ParticipantID)
	})
	t.Run("another site's participantCode is not found", func(t *testing.T) {
		code := m.clients[otherPatient].Code
		for _, path := range []string{"/audit/events?", "/exports/audit-trail?", "/exports/trial-data?format=csv&"} {
			assertOutcome(t, notFound, m.clients[otherCoordinator].Get(path+"participantCode="+code), path)
			assertOutcome(t, allowed, m.clients[coordinator].Get(path+"participantCode="+code), path)
		}
	})
}
