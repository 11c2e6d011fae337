package call_test

import (
	"testing"

	"github.com/google/uuid"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func startWithPatient(t *testing.T, settings ...map[string]string) (*servertest.Server, *servertest.Client) {
	t.Parallel()
	s := servertest.Start(t, settings...)
	return s, s.CreatePatient()
}

func postCall(caller, patient *servertest.Client, mode string) servertest.Response {
	return caller.Post("/calls", map[string]any{"mode": mode, "participantId": patient.ParticipantID})
}

func startCall(caller, patient *servertest.Client) api.CallTicket {
	return servertest.Decode[api.CallTicket](postCall(caller, patient, "video"))
}

func getPath(ticket api.CallTicket, suffix string) string {
	return "/calls/" + ticket.Call.ID.String() + suffix
}

func joinCall(client *servertest.Client, ticket api.CallTicket, mode string) servertest.Response {
	return client.Post(getPath(ticket, "/join"), map[string]string{"mode": mode})
}

func endCall(client *servertest.Client, ticket api.CallTicket, hasFailed bool) api.Call {
	return servertest.Decode[api.Call](client.Post(getPath(ticket, "/end"), map[string]bool{"hasFailed": hasFailed}))
}

func getCall(client *servertest.Client, ticket api.CallTicket) api.Call {
	return servertest.Decode[api.Call](client.Get(getPath(ticket, "")))
}

func getOverview(client *servertest.Client) api.CallOverview {
	return servertest.Decode[api.CallOverview](client.Get("/calls"))
}

func listCalls(staff, patient *servertest.Client, query string) api.CallPage {
	return servertest.Decode[api.CallPage](staff.Get("/participants/" + patient.ParticipantID.String() + "/calls" + query))
}

func addColleague(s *servertest.Server, participantID uuid.UUID) *servertest.Client {
	colleague := s.CreateStaff(s.SiteID, api.RoleClinician)
	s.Exec("INSERT INTO care_team_member VALUES ($1, $2)", participantID, colleague.AccountID)
	return colleague
}

// runPendingJobs makes scheduled and failed jobs due now, since River does not use the test's clock.
func runPendingJobs(s *servertest.Server, kind string) {
	s.Exec("UPDATE river_job SET state = 'available', scheduled_at = now() WHERE kind = $1 AND state IN ('scheduled', 'retryable', 'available')", kind)
}
