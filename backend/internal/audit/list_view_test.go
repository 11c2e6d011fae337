package audit_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
)

const listViewRows = "audit_event WHERE action = 'list.view'"

func TestListViewIsRecordedOnceInFifteenMinutes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.Clinician.Get("/participants").RequireSuccess()

	s.SetTime(servertest.StartTime.Add(14 * time.Minute))
	s.Clinician.Get("/participants").RequireSuccess()

	assert.Equal(t, 1, s.CountRows(listViewRows))
}

func TestListViewIsRecordedAgainAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.Clinician.Get("/participants").RequireSuccess()

	s.SetTime(servertest.StartTime.Add(15 * time.Minute))
	s.Clinician.Get("/participants").RequireSuccess()

	assert.Equal(t, 2, s.CountRows(listViewRows))
}

func TestListViewIsRecordedForEachStaffMember(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	s.Clinician.Get("/alerts").RequireSuccess()
	s.Coordinator.Get("/alerts").RequireSuccess()

	for _, staff := range []*servertest.Client{s.Clinician, s.Coordinator} {
		assert.Equal(t, 1, s.CountRows(listViewRows+" AND actor_id = $1 AND site_id = $2", staff.AccountID, s.SiteID))
	}
}
