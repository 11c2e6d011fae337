package participant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestCaseloadCountsActiveParticipants(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createEveryTier(s)

	for _, staff := range []*servertest.Client{s.Clinician, s.Coordinator} {
		caseload := servertest.Decode[api.Caseload](staff.Get("/caseload"))

		assert.Equal(t, api.Caseload{ActiveCount: 9, RecordedTodayCount: 6, WithoutRecordCount: 2}, caseload)
	}
}

func TestCaseloadGivesMedianTimeToAcknowledge(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createEveryTier(s)
	s.Exec(`UPDATE alert SET status = 'acknowledged',
		acknowledged_at = opened_at + CASE urgency WHEN 'emergency' THEN interval '1 minute' ELSE interval '10 minutes' END`)

	assert.Equal(t, new(600), servertest.Decode[api.Caseload](s.Clinician.Get("/caseload")).MedianAcknowledgeSeconds)
}
