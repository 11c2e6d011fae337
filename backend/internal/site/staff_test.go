package site_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

var reasonBody = api.SiteChangeReason{Reason: "Agreed at the team meeting"}

func buildStaffPath(member *servertest.Client, resource string) string {
	return "/site/staff/" + member.AccountID.String() + "/" + resource
}

func deactivate(coordinator, member *servertest.Client) servertest.Response {
	return coordinator.Post(buildStaffPath(member, "deactivation"), reasonBody)
}

func invite(server *servertest.Server, email string) servertest.Response {
	return server.Coordinator.Post("/site/staff", api.SiteStaffInvitation{Name: "Samir Haddad", Email: email, Role: "clinician"})
}

// createSharedPatient returns a patient of the server's clinician and of a new colleague.
func createSharedPatient(server *servertest.Server) (patient, colleague *servertest.Client) {
	colleague = server.CreateStaff(server.SiteID, api.RoleClinician)
	careTeamIDs := []uuid.UUID{server.Clinician.AccountID, colleague.AccountID}
	return server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, CareTeamIDs: careTeamIDs}), colleague
}

func TestInvitationIsEmailedWithPortalLink(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	invite(server, " Samir@Example.org").RequireSuccess()

	server.WaitUntil(func() bool { return len(server.StandIns.Mailbox.ListMessages("samir@example.org")) == 1 })
	assert.Contains(t, server.StandIns.Mailbox.ListMessages("samir@example.org")[0].Body, "http://localhost/portal/")
}

func TestInvitationRefusesAddressInUse(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	for _, owner := range []*servertest.Client{server.Clinician, server.CreatePatient()} {
		assert.Equal(t, "email", invite(server, owner.Email).RequireProblem(422, "email_taken"))
	}
}

func TestStaffListCountsCaseload(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreatePatient()
	createSharedPatient(server)

	staff := servertest.Decode[[]api.SiteStaffMember](server.Coordinator.Get("/site/staff"))

	assert.Contains(t, staff, api.SiteStaffMember{
		ID: server.Clinician.AccountID, Name: "Test clinician", Email: server.Clinician.Email, Role: "clinician",
		IsActive: true, ParticipantCount: 2, SoleParticipantCount: 1,
	})
}

func TestDeactivationEndsSessionAndSocket(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	socket := server.Clinician.OpenSocket()

	deactivate(server.Coordinator, server.Clinician).RequireSuccess()

	socket.WaitForEvent("disconnect")
	server.Clinician.Get("/me").RequireProblem(401, "unauthenticated")
}

func TestDeactivationRemovesClinicianFromCareTeams(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient, colleague := createSharedPatient(server)

	deactivate(server.Coordinator, server.Clinician).RequireSuccess()

	assert.Equal(t, []uuid.UUID{colleague.AccountID}, listCareTeamIDs(server, patient))
}

func TestLastClinicianCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreatePatient()

	deactivate(server.Coordinator, server.Clinician).RequireProblem(409, "last_clinician")
}

func TestLastCoordinatorCannotBeDeactivated(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	deactivate(server.Coordinator, server.Coordinator).RequireProblem(409, "last_coordinator")
}

func TestConcurrentDeactivationsLeaveOneClinician(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient, colleague := createSharedPatient(server)

	var requests sync.WaitGroup
	requests.Go(func() { deactivate(server.Coordinator, server.Clinician) })
	requests.Go(func() { deactivate(server.Coordinator, colleague) })
	requests.Wait()

	assert.Len(t, listCareTeamIDs(server, patient), 1)
}

func TestReactivationRestoresAccess(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	deactivate(server.Coordinator, server.Clinician).RequireSuccess()

	server.Coordinator.Post(buildStaffPath(server.Clinician, "reactivation"), reasonBody).RequireSuccess()

	server.Clinician.RenewSession()
	server.Clinician.Get("/me").RequireSuccess()
}

func TestDeactivationFindsOnlyOwnSiteStaff(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	deactivate(server.Coordinator, server.CreateStaff(server.CreateSite(), api.RoleClinician)).RequireProblem(404, "not_found")
	deactivate(server.Coordinator, server.CreatePatient()).RequireProblem(404, "not_found")
}
