package call_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fakedaily"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestStartCallCreatesRoomThatExpiresInTwoHours(t *testing.T) {
	s, patient := startWithPatient(t, map[string]string{"DAILY_REGION": "eu-west-2"})

	ticket := startCall(s.Clinician, patient)

	expected := fakedaily.RoomProperties{Exp: 1799755200, EjectAtRoomExp: true, MaxParticipants: 4, Geo: "eu-west-2"}
	assert.Equal(t, expected, s.StandIns.Daily.GetRoom(ticket.RoomName).Properties)
	assert.Contains(t, ticket.RoomURL, ticket.RoomName)
}

func TestEachPersonGetsOwnTokenForTheRoom(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)

	answer := servertest.Decode[api.CallTicket](joinCall(patient, ticket, "video"))

	for token, person := range map[string]*servertest.Client{ticket.Token: s.Clinician, answer.Token: patient} {
		grant := s.StandIns.Daily.GetToken(token)
		assert.Equal(t, person.AccountID.String(), grant.UserID)
		assert.Equal(t, ticket.RoomName, grant.RoomName)
		assert.Empty(t, grant.UserName)
	}
	assert.NotEqual(t, ticket.Token, answer.Token)
}

func TestVoiceCallTokenCannotSendVideo(t *testing.T) {
	s, patient := startWithPatient(t)

	ticket := servertest.Decode[api.CallTicket](postCall(patient, patient, "voice"))

	assert.Equal(t, []string{"audio"}, s.StandIns.Daily.GetToken(ticket.Token).Permissions.CanSend)
}

func TestStaffCallRingsPatient(t *testing.T) {
	s, patient := startWithPatient(t)
	socket := patient.OpenSocket()

	ticket := startCall(s.Clinician, patient)

	assert.Equal(t, map[string]string{"callId": ticket.Call.ID.String()}, socket.WaitForEvent("call:ringing"))
	assert.Len(t, getOverview(patient).OpenCalls, 1)
}

func TestStaffCallIsAnnouncedToColleagues(t *testing.T) {
	s, patient := startWithPatient(t)
	socket := s.Coordinator.OpenSocket()

	ticket := startCall(s.Clinician, patient)

	assert.Equal(t, ticket.Call.ID.String(), socket.WaitForEvent("call:changed")["callId"])
}

func TestPatientCallRingsOnlyHerCareTeam(t *testing.T) {
	s, patient := startWithPatient(t)
	socket := s.Clinician.OpenSocket()

	startCall(patient, patient)

	socket.WaitForEvent("call:ringing")
	assert.Len(t, getOverview(s.Clinician).OpenCalls, 1)
	assert.Empty(t, getOverview(s.Coordinator).OpenCalls)
	assert.Empty(t, getOverview(s.CreateStaff(s.SiteID, api.RoleClinician)).OpenCalls)
}

func TestDailyFailureRecordsMissedCall(t *testing.T) {
	t.Parallel()
	faults := map[string]fakedaily.Fault{
		"401":     {Status: http.StatusUnauthorized},
		"429":     {Status: http.StatusTooManyRequests},
		"500":     {Status: http.StatusInternalServerError},
		"timeout": {ShouldHang: true},
	}
	for name, fault := range faults {
		t.Run(name, func(t *testing.T) {
			s, patient := startWithPatient(t)
			s.StandIns.Daily.SetFault(fault)

			postCall(patient, patient, "voice").RequireProblem(http.StatusBadGateway, "call_failed")

			unreturned := listCalls(s.Clinician, patient, "").UnreturnedCall
			require.NotNil(t, unreturned)
			assert.Equal(t, new(api.CallMissReasonFailed), unreturned.MissReason)
		})
	}
}

func TestStartCallRetriesAfterRateLimit(t *testing.T) {
	s, patient := startWithPatient(t)
	s.StandIns.Daily.SetFault(fakedaily.Fault{Status: http.StatusTooManyRequests, RequestCount: 2})

	postCall(patient, patient, "voice").RequireSuccess()
}

func TestTokenFailureClosesNewRoom(t *testing.T) {
	s, patient := startWithPatient(t)
	s.StandIns.Daily.SetFault(fakedaily.Fault{Status: http.StatusInternalServerError, Path: "/v1/meeting-tokens"})

	postCall(patient, patient, "voice").RequireProblem(http.StatusBadGateway, "call_failed")

	s.WaitUntil(func() bool {
		return s.CountRows("river_job WHERE kind = 'close_call_room' AND state = 'completed'") == 1
	})
}

func TestCallsAreUnavailableWithoutKey(t *testing.T) {
	_, patient := startWithPatient(t, map[string]string{"DAILY_API_KEY": ""})

	assert.False(t, getOverview(patient).IsAvailable)
	postCall(patient, patient, "voice").RequireProblem(http.StatusServiceUnavailable, "calls_unavailable")
}

func TestStartCallIsRefusedWhileColleagueIsCalling(t *testing.T) {
	s, patient := startWithPatient(t)
	startCall(s.Clinician, patient)

	postCall(s.Coordinator, patient, "voice").RequireProblem(http.StatusConflict, "call_in_progress")
}

func TestNewCallReplacesCallersOwnOpenCall(t *testing.T) {
	s, patient := startWithPatient(t)
	abandoned := startCall(s.Clinician, patient)
	joinCall(patient, abandoned, "video").RequireSuccess()

	startCall(patient, patient)

	assert.Equal(t, api.CallStatusEnded, getCall(patient, abandoned).Status)
}

func TestStaffCannotCallSuspendedParticipant(t *testing.T) {
	s, patient := startWithPatient(t)
	s.Exec("UPDATE participant SET status = 'suspended'")

	postCall(s.Clinician, patient, "voice").RequireProblem(http.StatusConflict, "participant_inactive")
}

func TestStaffMustNameParticipant(t *testing.T) {
	s, _ := startWithPatient(t)

	field := s.Clinician.Post("/calls", map[string]string{"mode": "voice"}).RequireProblem(http.StatusUnprocessableEntity, "invalid_field")

	assert.Equal(t, "participantId", field)
}

func TestClinicianOutsideCareTeamCannotCall(t *testing.T) {
	s, patient := startWithPatient(t)

	postCall(s.CreateStaff(s.SiteID, api.RoleClinician), patient, "voice").RequireProblem(http.StatusNotFound, "not_found")
}
