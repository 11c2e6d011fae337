package export_test

import (
	"crypto/sha256"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

const blockedExports = "pg_stat_activity WHERE datname = current_database() AND application_name = 'calendula export' AND wait_event_type = 'Lock'"

type downloadResult struct {
	body []byte
	err  error
}

// startBlockedExports starts CSV exports that stop at annotations.csv, after entries.csv and before
// readings.csv, until unblock is called.
func startBlockedExports(t *testing.T, s *servertest.Server, exportCount int) (results <-chan downloadResult, unblock func()) {
	t.Helper()
	conn, err := pgx.Connect(t.Context(), s.Deps.Config.DatabaseURL)
	require.NoError(t, err)
	unblock = func() { assert.NoError(t, conn.Close(t.Context())) }
	_, err = conn.Exec(t.Context(), "BEGIN; LOCK TABLE entry_annotation")
	require.NoError(t, err)
	channel := make(chan downloadResult, exportCount)
	for range exportCount {
		go func() {
			body, err := downloadCSV(t, s)
			channel <- downloadResult{body, err}
		}()
	}
	s.WaitUntil(func() bool { return s.CountRows(blockedExports) == exportCount })
	return channel, unblock
}

func downloadCSV(t *testing.T, s *servertest.Server) ([]byte, error) {
	request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, s.URL+exportPath+"csv", nil)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+s.Coordinator.Token)
	request.Close = true
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()
	return io.ReadAll(response.Body)
}

func TestExportIgnoresWritesMadeWhileItRuns(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	before := s.Coordinator.Get(exportPath + "csv").Body
	results, unblock := startBlockedExports(t, s, 1)

	saveVitals(patient)
	unblock()

	assert.Equal(t, downloadResult{body: before}, <-results)
}

func TestStalledExportsLeavePoolToSaves(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t, map[string]string{"DATABASE_POOL_SIZE": "2"})
	patient := s.CreatePatient()
	results, unblock := startBlockedExports(t, s, 2)

	saveEntry(patient, 12)

	unblock()
	assert.NoError(t, (<-results).err)
	assert.NoError(t, (<-results).err)
}

func TestThirdConcurrentExportIsRefused(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.CreatePatient()
	_, unblock := startBlockedExports(t, s, 2)
	defer unblock()

	s.Coordinator.Get(exportPath+"csv").RequireProblem(http.StatusTooManyRequests, "export_busy")
}

func TestDatabaseFailureAbortsDownloadAndIsAudited(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.CreatePatient()
	results, unblock := startBlockedExports(t, s, 1)
	defer unblock()

	s.Exec("SELECT pg_cancel_backend(pid) FROM " + blockedExports)

	require.Error(t, (<-results).err)
	records := servertest.Decode[[]api.ExportRecord](s.Coordinator.Get("/exports"))
	require.Len(t, records, 1)
	assert.False(t, records[0].IsComplete)
}

func TestExportIsAuditedWithScopeAndDigest(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "A")

	body := s.Coordinator.Get(exportPath + "fhir&participantCode=A").Body

	assert.Equal(t, 2, s.CountRows("audit_event WHERE action IN ('export.start', 'export.complete') AND actor_id = $1 AND participant_id = $2", s.Coordinator.AccountID, patient.ParticipantID))
	assert.Equal(t, api.ExportDetails{
		Content: api.ExportDetailsContentFhir, ParticipantCode: new("A"), ByteCount: new(int64(len(body))), Sha256: new(fmt.Sprintf("%x", sha256.Sum256(body))),
	}, servertest.Decode[[]api.ExportRecord](s.Coordinator.Get("/exports"))[0].Details)
}

func TestAuditExportHoldsWhoWhatWhenAndWhy(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "A")
	s.Coordinator.Post("/participants/"+patient.ParticipantID.String()+"/status-changes", map[string]string{"action": "suspend", "reason": "=no consent"}).RequireSuccess()

	rows := readArchive(t, s.Coordinator.Get("/exports/audit-trail?action=participant.suspend")).
		selectColumns(t, "audit_trail.csv", "occurred_at", "actor_name", "action", "participant_code", "before", "after", "reason")

	assert.Equal(t, []string{`2027-01-12T10:00:00Z|Test coordinator|participant.suspend|A|{"status": "active"}|{"status": "suspended"}|'=no consent`}, rows)
}

func TestAuditExportSpansBatches(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.Exec("INSERT INTO audit_event (occurred_at, site_id, action) SELECT $1, $2, 'sample.create' FROM generate_series(1, 1001)", s.Now(), s.SiteID)

	assert.Len(t, readArchive(t, s.Coordinator.Get("/exports/audit-trail")).selectColumns(t, "audit_trail.csv", "event_id"), 1001)
}
