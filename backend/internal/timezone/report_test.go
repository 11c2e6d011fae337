package timezone_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
)

func TestZoneChangeIsAuditedOnceWithEarlierValue(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()

	for range 2 {
		patient.Send(http.MethodGet, "/me", map[string]string{"Time-Zone": "Asia/Tokyo"}, nil).RequireSuccess()
	}

	assert.Equal(t, 1, s.CountRows(`audit_event WHERE action = 'participant.time_zone'
		AND before = '{"timeZone": "Europe/London"}' AND after = '{"timeZone": "Asia/Tokyo"}'`))
}
