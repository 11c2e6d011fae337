package server_test

import (
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/contract"
	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

// matrix is the server and the callers that every scenario shares.
type matrix struct {
	server *servertest.Server
	// operations is keyed by operationId.
	operations map[string]contract.Operation
	// clients holds every caller but patient, whom each scenario creates.
	clients     map[caller]*servertest.Client
	otherSiteID uuid.UUID
}

func TestAccessMatrix(t *testing.T) {
	t.Parallel()
	m := startMatrix(t)

	require.ElementsMatch(t, m.listOperationIDs(), slices.Collect(maps.Keys(expectations)), "each operationId needs one expectation")

	// This runs first, while the patient is on the first page of every list.
	t.Run("lists", m.testLists)
	t.Run("foreign ids", m.testForeignIDs)
	for _, operationID := range m.listOperationIDs() {
		t.Run(operationID, func(t *testing.T) { m.testPolicy(t, operationID) })
	}
}

// testPolicy sends the refused callers' requests first. The same request then succeeds for an allowed
// caller, which shows that no refusal was due to the request itself.
func (m *matrix) testPolicy(t *testing.T, operationID string) {
	policy, s := expectations[operationID].policy, m.newScenario(t)
	require.Contains(t, policy, allowed)
	for c := range callerCount {
		if policy[c] != allowed {
			assertOutcome(t, policy[c], s.send(c, operationID), c.String())
		}
	}
	for c := range callerCount {
		if policy[c] != allowed {
			continue
		}
		assertOutcome(t, allowed, s.send(c, operationID), c.String())
		// A write may use up its resource, as a deletion does.
		if m.operations[operationID].Method != http.MethodGet {
			s = m.newScenario(t)
		}
	}
}

func assertOutcome(t *testing.T, expected outcome, response servertest.Response, label string) {
	t.Helper()
	actual := allowed
	if response.Status/100 != 2 {
		var details api.Problem
		require.NoError(t, json.Unmarshal(response.Body, &details))
		actual = outcome(fmt.Sprintf("%d %s", response.Status, details.Code))
	}
	assert.Equal(t, expected, actual, "%s: %.300s", label, response.Body)
}

func startMatrix(t *testing.T) *matrix {
	server := servertest.Start(t)
	otherSiteID, colleague := server.CreateSite(), server.CreateStaff(server.SiteID, api.RoleClinician)
	createParticipant := func(status api.ParticipantStatus) *servertest.Client {
		return server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, Status: status, CareTeamIDs: []uuid.UUID{colleague.AccountID}})
	}
	return &matrix{
		server: server, operations: contract.GetOperations(), otherSiteID: otherSiteID,
		clients: map[caller]*servertest.Client{
			anonymous:        server.Anonymous(),
			pending:          createParticipant(api.ParticipantStatusPending),
			suspended:        createParticipant(api.ParticipantStatusSuspended),
			otherPatient:     createParticipant(api.ParticipantStatusActive),
			clinician:        server.Clinician,
			otherClinician:   colleague,
			coordinator:      server.Coordinator,
			otherCoordinator: server.CreateStaff(otherSiteID, api.RoleCoordinator),
		},
	}
}

func (m *matrix) listOperationIDs() []string { return slices.Sorted(maps.Keys(m.operations)) }
