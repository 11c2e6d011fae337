package server_test

import (
	"context"
	"net/http"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

// proxiedInstances are two instances that reach their database only through proxy. The patient calls
// one, and her clinician the other.
type proxiedInstances struct {
	*servertest.Server
	proxy              *servertest.DatabaseProxy
	patient, clinician *servertest.Client
}

func startProxiedInstances(t *testing.T) proxiedInstances {
	proxy := servertest.StartDatabaseProxy(t, servertest.CreateDatabase(t))
	first, second := startTwoInstances(t, map[string]string{"DATABASE_URL": proxy.URL})
	return proxiedInstances{Server: first, proxy: proxy, patient: first.CreatePatient(), clinician: first.Clinician.On(second)}
}

func (s proxiedInstances) waitUntilReady() {
	s.WaitUntil(func() bool {
		return s.patient.Get("/readyz").Status == http.StatusOK && s.clinician.Get("/readyz").Status == http.StatusOK
	})
}

func (s proxiedInstances) assertAlertReachesClinician(t *testing.T) {
	socket := s.clinician.OpenSocket()
	write := buildAlertingEntry(s.Server)
	// The phone repeats a write that fails.
	s.WaitUntil(func() bool { return s.patient.Post("/entries", write).Status == http.StatusOK })
	assert.Equal(t, s.patient.ParticipantID.String(), socket.WaitForEvent("alert:open")["participantId"])
	s.WaitUntil(func() bool { return len(s.StandIns.Mailbox.ListMessages(s.clinician.Email)) > 0 })
}

func buildAlertingEntry(s *servertest.Server) api.EntryWrite {
	return fixture.BuildEntry(s.Now(), fixture.BuildItem("fever", 1))
}

// lockParticipants returns a transaction that blocks every save until it ends.
func lockParticipants(t *testing.T, s *servertest.Server) pgx.Tx {
	tx, err := s.Deps.Pool.Begin(t.Context())
	require.NoError(t, err)
	// The transaction may have ended already.
	t.Cleanup(func() { _ = tx.Rollback(context.Background()) })
	_, err = tx.Exec(t.Context(), "SELECT FROM participant FOR NO KEY UPDATE")
	require.NoError(t, err)
	return tx
}

// A closed socket makes its client reconnect and refetch, which is how it catches up.
func TestNoSocketIsOpenDuringDatabaseOutage(t *testing.T) {
	t.Parallel()
	s := startProxiedInstances(t)
	patientSocket, clinicianSocket := s.patient.OpenSocket(), s.clinician.OpenSocket()

	s.proxy.SetCut(true)

	patientSocket.WaitForEvent("disconnect")
	clinicianSocket.WaitForEvent("disconnect")
	assert.Equal(t, "unavailable", s.clinician.OpenSocket().Refusal)
	s.proxy.SetCut(false)
}

func TestInstancesRecoverAfterDatabaseOutage(t *testing.T) {
	t.Parallel()
	s := startProxiedInstances(t)
	socket := s.clinician.OpenSocket()
	s.proxy.SetCut(true)
	socket.WaitForEvent("disconnect")
	s.patient.Post("/entries", buildAlertingEntry(s.Server)).RequireProblem(500, "internal_error")

	s.proxy.SetCut(false)

	s.waitUntilReady()
	s.assertAlertReachesClinician(t)
}

func TestInstancesRecoverFromStalledDatabaseConnections(t *testing.T) {
	t.Parallel()
	s := startProxiedInstances(t)
	patientSocket, clinicianSocket := s.patient.OpenSocket(), s.clinician.OpenSocket()

	s.proxy.Stall()

	patientSocket.WaitForEvent("disconnect")
	clinicianSocket.WaitForEvent("disconnect")
	s.waitUntilReady()
	s.assertAlertReachesClinician(t)
}

func TestAbandonedTransactionReleasesItsLocks(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	lockParticipants(t, s)

	patient.Post("/entries", buildAlertingEntry(s)).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("alert"))
}

func TestAlertOpensAfterPhoneHasDisconnected(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t, map[string]string{"DATABASE_POOL_SIZE": "6"})
	patient := s.CreatePatient()
	lock := lockParticipants(t, s)
	body := strings.Replace(validEntry, `"items":[]`, `"items":[{"symptomId":"fever","grade":1,"answers":[],"photoIds":[]}]`, 1)
	ctx, disconnect := context.WithCancel(t.Context())
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, s.URL+"/entries", strings.NewReader(body))
	require.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + patient.Token}, "Content-Type": {"application/json"}}
	go func() {
		defer disconnect()
		s.WaitUntil(func() bool {
			return s.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > 0
		})
	}()

	_, err = http.DefaultClient.Do(request) //nolint:bodyclose // A cancelled request has no response.

	require.ErrorIs(t, err, context.Canceled)
	require.NoError(t, lock.Rollback(t.Context()))
	s.WaitUntil(func() bool { return s.CountRows("alert") == 1 })
}
