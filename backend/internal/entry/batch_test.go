package entry_test

import (
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

// batchedPatientCount is enough that saves wait for a worker, and so share transactions.
const batchedPatientCount = 24

func createPatients(s *servertest.Server) []*servertest.Client {
	patients := make([]*servertest.Client, batchedPatientCount)
	for index := range patients {
		patients[index] = s.CreatePatient()
	}
	return patients
}

// saveAllConcurrently sends each patient's write at once, and returns the responses in the patients' order.
func saveAllConcurrently(patients []*servertest.Client, buildWrite func(index int) api.EntryWrite) []servertest.Response {
	responses := make([]servertest.Response, len(patients))
	var requests sync.WaitGroup
	for index, patient := range patients {
		requests.Go(func() { responses[index] = patient.Post("/entries", buildWrite(index)) })
	}
	requests.Wait()
	return responses
}

func TestBatchedSavesReturnTheirOwnReceipts(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patients := createPatients(s)

	responses := saveAllConcurrently(patients, func(int) api.EntryWrite { return fixture.BuildEntry(s.Now()) })

	for index, patient := range patients {
		receipt, stored := servertest.Decode[api.EntryReceipt](responses[index]), getOnlyEntry(t, patient)
		assert.Equal(t, stored.ID, receipt.EntryID)
		assert.Equal(t, stored.RevisionID, receipt.ID)
	}
}

func TestBatchedSavesAuditEachPatientAsHerOwnActor(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveAllConcurrently(createPatients(s), func(int) api.EntryWrite { return fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 3)) })

	const ownEvents = "audit_event e JOIN participant p ON (p.id, p.account_id, p.site_id) = (e.participant_id, e.actor_id, e.site_id) WHERE action = $1"
	assert.Equal(t, 24, s.CountRows(ownEvents, "entry.save"))
	assert.Equal(t, 24, s.CountRows(ownEvents, "alert.open"))
}

func TestBatchedSavesUpdateEachPatientsSummary(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveAllConcurrently(createPatients(s), func(index int) api.EntryWrite { return fixture.BuildEntry(s.Now(), fixture.BuildItem("rash", index%3)) })

	assert.Equal(t, 24, s.CountRows("participant p JOIN entry e ON (e.participant_id, e.date, e.max_grade) = (p.id, p.latest_entry_date, p.latest_max_grade)"))
}

func TestFailingSavesLeaveTheRestOfTheirBatchStored(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patients := createPatients(s)
	s.Exec("ALTER TABLE entry ADD CHECK (max_grade <> 1)")

	responses := saveAllConcurrently(patients, func(index int) api.EntryWrite { return fixture.BuildEntry(s.Now(), fixture.BuildItem("rash", index%2)) })

	for index, response := range responses {
		assert.Equal(t, []int{200, 500}[index%2], response.Status)
	}
	assert.Equal(t, 12, s.CountRows("entry"))
}

func TestLockedParticipantsDoNotBlockOtherSaves(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t, map[string]string{"DATABASE_POOL_SIZE": "8"})
	// One for each batch worker.
	locked := []*servertest.Client{s.CreatePatient(), s.CreatePatient()}
	lock, err := s.Deps.Pool.Begin(t.Context())
	require.NoError(t, err)
	var blocked sync.WaitGroup
	defer blocked.Wait()
	defer func() { assert.NoError(t, lock.Rollback(t.Context())) }()
	_, err = lock.Exec(t.Context(), "SELECT FROM participant FOR NO KEY UPDATE")
	require.NoError(t, err)
	unlocked := s.CreatePatient()
	for index, patient := range locked {
		blocked.Go(func() { saveConcurrently(t, patient, fixture.BuildEntry(s.Now())) })
		s.WaitUntil(func() bool {
			return s.CountRows("pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'") > index
		})
	}

	response := unlocked.Post("/entries", fixture.BuildEntry(s.Now()))

	assert.Equal(t, 200, response.Status)
}

func TestSummaryUpdateReadsOnlyTheLatestEntries(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	for daysAgo := range 30 {
		saveEntry(patient, fixture.BuildEntry(s.Now().AddDate(0, 0, -daysAgo)))
	}
	conn, err := pgx.Connect(t.Context(), s.Deps.Config.DatabaseURL)
	require.NoError(t, err)
	defer conn.Close(t.Context())
	tx, err := conn.Begin(t.Context())
	require.NoError(t, err)

	_, err = tx.Exec(t.Context(), "UPDATE entry SET max_grade = 1 WHERE id = $1", saveEntry(patient, fixture.BuildEntry(s.Now())).EntryID)

	require.NoError(t, err)
	var readCount int
	require.NoError(t, tx.QueryRow(t.Context(), "SELECT seq_tup_read + idx_tup_fetch FROM pg_stat_xact_user_tables WHERE relname = 'entry'").Scan(&readCount))
	assert.Equal(t, 3, readCount, "the updated entry and the latest two")
}
