package access_test

import (
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestConcurrentRequestsKeepTheirOwnSessions(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	valid, expired := []*servertest.Client{s.CreatePatient(), s.CreatePatient(), s.Clinician}, s.CreatePatient()
	s.Exec("UPDATE session SET expires_at = created_at WHERE account_id = $1", expired.AccountID)

	var requests sync.WaitGroup
	for range 20 {
		requests.Go(func() { assert.Equal(t, 401, expired.Get("/me").Status) })
		for _, client := range valid {
			requests.Go(func() { assert.Equal(t, client.AccountID, servertest.Decode[api.Account](client.Get("/me")).ID) })
		}
	}
	requests.Wait()
}
