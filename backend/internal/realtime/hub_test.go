package realtime_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
	"calendula/internal/realtime"
)

// readNextEvent publishes a marker to the client and returns the first event that her socket has.
// Events arrive in order, so "marker" means that she received nothing earlier.
func readNextEvent(t *testing.T, s *servertest.Server, client *servertest.Client, socket *servertest.Socket) string {
	t.Helper()
	require.NoError(t, realtime.Publish(t.Context(), s.Deps.Queries, "marker", nil, realtime.AccountRoom(client.AccountID)))
	event, _ := socket.ReadEvent()
	return event
}

func TestEntryEventsReachNobodyOutsideCareTeam(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	outsiders := []*servertest.Client{
		s.CreateStaff(s.SiteID, api.RoleClinician), s.CreateStaff(s.CreateSite(), api.RoleCoordinator), s.CreatePatient(),
	}
	var sockets []*servertest.Socket
	for _, outsider := range outsiders {
		sockets = append(sockets, outsider.OpenSocket())
	}

	careTeamSocket := s.Clinician.OpenSocket()
	s.CreatePatient().Post("/entries", fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 3))).RequireSuccess()
	careTeamSocket.WaitForEvent("entry:saved")

	for index, outsider := range outsiders {
		assert.Equal(t, "marker", readNextEvent(t, s, outsider, sockets[index]))
	}
}

func TestClientEventIsRelayedOnlyForOwnRevision(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, otherPatient := s.CreatePatient(), s.CreatePatient()
	ownWrite, otherWrite := fixture.BuildEntry(s.Now()), fixture.BuildEntry(s.Now())
	staffSocket, patientSocket := s.Clinician.OpenSocket(), patient.OpenSocket()
	ownReceipt := servertest.Decode[api.EntryReceipt](patient.Post("/entries", ownWrite))
	staffSocket.WaitForEvent("entry:saved")
	otherPatient.Post("/entries", otherWrite).RequireSuccess()
	staffSocket.WaitForEvent("entry:saved")

	patientSocket.Emit("entry:saved", map[string]any{"revisionId": otherWrite.ID})
	patientSocket.Emit("entry:saved", map[string]any{"revisionId": ownWrite.ID})

	assert.Equal(t, ownReceipt.EntryID.String(), staffSocket.WaitForEvent("entry:saved")["entryId"])
}

func TestSocketWithoutSessionIsRefused(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "unauthenticated", servertest.Start(t).Anonymous().OpenSocket().Refusal)
}
