package entry_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func saveConcurrently(t *testing.T, patient *servertest.Client, writes ...api.EntryWrite) {
	var requests sync.WaitGroup
	for _, write := range writes {
		requests.Go(func() { assert.Equal(t, 200, patient.Post("/entries", write).Status) })
	}
	requests.Wait()
}

func TestConcurrentSavesOfOneDayKeepEverySymptom(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	expected := map[string]int{"nausea": 3, "rash": 1, "fatigue": 2, "aches": 1, "fever": 1, "hair_loss": 2}
	var writes []api.EntryWrite
	for symptomID, grade := range expected {
		writes = append(writes, fixture.BuildEntry(s.Now(), fixture.BuildItem(symptomID, grade)))
	}

	saveConcurrently(t, patient, writes...)

	assert.Equal(t, expected, getGrades(getOnlyEntry(t, patient)))
	assert.Equal(t, 1, s.CountRows("alert WHERE jsonb_array_length(causes) = 2"))
}

func TestConcurrentRepeatsStoreOneRevision(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	write := fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 1))

	saveConcurrently(t, s.CreatePatient(), write, write, write, write)

	assert.Equal(t, 1, s.CountRows("entry_revision"))
}

func TestSaveStoresNothingIfItsAuditRowFails(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	s.Exec("ALTER TABLE audit_event ADD CHECK (action <> 'entry.save')")

	patient.Post("/entries", fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 1))).RequireProblem(500, "internal_error")

	assert.Equal(t, 0, s.CountRows("entry"))
}
