package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestSignOutEndsSessionAndClosesSocket(t *testing.T) {
	t.Parallel()
	patient := servertest.Start(t).CreatePatient()
	socket := patient.OpenSocket()

	patient.Post("/auth/sign-out", nil).RequireSuccess()

	socket.WaitForEvent("disconnect")
	patient.Get("/me").RequireProblem(401, "unauthenticated")
}

func TestAppSessionIsRenewedByUse(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	s.SetTime(s.Now().AddDate(0, 0, 80))
	patient.Get("/me").RequireSuccess()

	s.SetTime(s.Now().AddDate(0, 0, 80))

	patient.Get("/me").RequireSuccess()
}

func TestAppSessionExpiresAfterNinetyUnusedDays(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()

	s.SetTime(s.Now().AddDate(0, 0, 90))

	patient.Get("/me").RequireProblem(401, "unauthenticated")
}

func TestPortalSessionExpiresAfterTwelveHours(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	s.SetTime(s.Now().Add(12 * time.Hour))

	s.Clinician.Get("/me").RequireProblem(401, "unauthenticated")
}

func TestStaffAccountReportsSessionExpiry(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.SetTime(s.Now().Add(time.Hour))

	account := servertest.Decode[api.Account](s.Clinician.Get("/me"))

	assert.Equal(t, time.Date(2027, time.January, 12, 22, 0, 0, 0, time.UTC), account.SessionExpiresAt.UTC())
}

func TestSuspendedAccountReadsItsStatusAndStaffContact(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Status: api.ParticipantStatusSuspended})

	account := servertest.Decode[api.Account](patient.Get("/me"))

	assert.Equal(t, api.ParticipantStatusSuspended, account.Participant.Status)
	assert.Equal(t, "020 7946 0456", account.Site.Contacts.StaffPhone)
}

func TestSuspendedAccountCannotOpenSocket(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Status: api.ParticipantStatusSuspended})

	assert.Equal(t, "account_suspended", patient.OpenSocket().Refusal)
}

func TestPendingAccountDoesNotReadRosterName(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	applicant := s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Status: api.ParticipantStatusPending})

	assert.Nil(t, servertest.Decode[api.Account](applicant.Get("/me")).Name)
}

func TestTimeZoneHeaderUpdatesParticipant(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	s.CreatePatient().Send(http.MethodGet, "/me", map[string]string{"Time-Zone": "Pacific/Auckland"}, nil).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("participant WHERE time_zone = 'Pacific/Auckland'"))
}
