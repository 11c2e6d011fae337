package call_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fakedaily"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestOnlyFirstAnswerTakesCall(t *testing.T) {
	s, patient := startWithPatient(t)
	team := []*servertest.Client{s.Clinician, addColleague(s, patient.ParticipantID)}
	ticket := startCall(patient, patient)

	statuses := make([]int, len(team))
	var answers sync.WaitGroup
	for index, member := range team {
		answers.Go(func() { statuses[index] = joinCall(member, ticket, "video").Status })
	}
	answers.Wait()

	assert.ElementsMatch(t, []int{http.StatusOK, http.StatusConflict}, statuses)
}

func TestAnsweredCallStopsRingingForColleagues(t *testing.T) {
	s, patient := startWithPatient(t)
	colleague := addColleague(s, patient.ParticipantID)

	joinCall(s.Clinician, startCall(patient, patient), "video").RequireSuccess()

	assert.Empty(t, getOverview(colleague).OpenCalls)
}

func TestPartyCanRejoinActiveCall(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)
	joinCall(patient, ticket, "video").RequireSuccess()

	joinCall(s.Clinician, ticket, "video").RequireSuccess()
}

func TestVoiceAnswerMakesVideoCallVoice(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)

	joinCall(patient, ticket, "voice").RequireSuccess()

	assert.Equal(t, api.CallModeVoice, getCall(s.Clinician, ticket).Mode)
}

func TestDailyFailureOnAnswerMarksCallMissed(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)
	s.StandIns.Daily.SetFault(fakedaily.Fault{Status: http.StatusUnauthorized})

	joinCall(patient, ticket, "video").RequireProblem(http.StatusBadGateway, "call_failed")

	assert.Equal(t, api.CallStatusMissed, getCall(s.Clinician, ticket).Status)
}

func TestCallIsHiddenFromOtherPeople(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(patient, patient)

	for _, outsider := range []*servertest.Client{s.CreatePatient(), s.CreateStaff(s.SiteID, api.RoleClinician)} {
		outsider.Get(getPath(ticket, "")).RequireProblem(http.StatusNotFound, "not_found")
		joinCall(outsider, ticket, "video").RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestOnlyCalledSideConfirmsDelivery(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)

	s.Clinician.Post(getPath(ticket, "/delivery"), nil).RequireSuccess()
	require.Nil(t, getCall(s.Clinician, ticket).RingDeliveredAt)
	patient.Post(getPath(ticket, "/delivery"), nil).RequireSuccess()

	assert.NotNil(t, getCall(s.Clinician, ticket).RingDeliveredAt)
}

func TestEndCallEjectsBothPeopleAndDeletesRoom(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(patient, patient)
	joinCall(s.Clinician, ticket, "video").RequireSuccess()

	assert.Equal(t, api.CallStatusEnded, endCall(patient, ticket, false).Status)

	s.WaitUntil(func() bool { return !s.StandIns.Daily.GetRoom(ticket.RoomName).IsOpen })
	expected := []string{patient.AccountID.String(), s.Clinician.AccountID.String()}
	assert.ElementsMatch(t, expected, s.StandIns.Daily.GetRoom(ticket.RoomName).EjectedUserIDs)
}

func TestRoomClosureIsRetriedAfterOutage(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(patient, patient)
	s.StandIns.Daily.SetFault(fakedaily.Fault{Status: http.StatusInternalServerError, RequestCount: 1})

	endCall(patient, ticket, false)

	s.WaitUntil(func() bool { return !s.StandIns.Daily.GetRoom(ticket.RoomName).IsOpen })
}

func TestDeclinedCallIsNotShownToPatientAsMissed(t *testing.T) {
	s, patient := startWithPatient(t)

	call := endCall(patient, startCall(s.Clinician, patient), false)

	assert.Equal(t, new(api.CallMissReasonDeclined), call.MissReason)
	assert.Nil(t, getOverview(patient).MissedCall)
}

func TestTeamMemberCannotDeclineForWholeTeam(t *testing.T) {
	s, patient := startWithPatient(t)

	assert.Equal(t, api.CallStatusRinging, endCall(s.Clinician, startCall(patient, patient), false).Status)
}

func TestCallIsMissedAfter45Seconds(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)

	s.SetTime(servertest.StartTime.Add(44 * time.Second))
	require.Equal(t, api.CallStatusRinging, getCall(patient, ticket).Status)
	s.SetTime(servertest.StartTime.Add(45 * time.Second))

	joinCall(patient, ticket, "video").RequireProblem(http.StatusConflict, "call_over")
	assert.Equal(t, new(api.CallMissReasonNoAnswer), getOverview(patient).MissedCall.MissReason)
}

func TestExpiryJobFlagsUnansweredCallWithoutAnyRequest(t *testing.T) {
	s, patient := startWithPatient(t)
	startCall(patient, patient)

	s.SetTime(servertest.StartTime.Add(45 * time.Second))

	s.WaitUntil(func() bool {
		runPendingJobs(s, "expire_call")
		return s.CountRows("unreturned_call") == 1
	})
}

func TestActiveCallEndsWhenRoomExpires(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)
	joinCall(patient, ticket, "video").RequireSuccess()

	s.SetTime(servertest.StartTime.Add(2 * time.Hour))

	assert.Equal(t, api.CallStatusEnded, getCall(patient, ticket).Status)
}

func TestCompletedCallReturnsMissedCall(t *testing.T) {
	s, patient := startWithPatient(t)
	endCall(patient, startCall(patient, patient), false)
	callBack := startCall(s.Clinician, patient)
	joinCall(patient, callBack, "video").RequireSuccess()

	endCall(s.Clinician, callBack, false)

	assert.Equal(t, 0, s.CountRows("unreturned_call"))
}

func TestCallBackThatNeverConnectsKeepsFlag(t *testing.T) {
	s, patient := startWithPatient(t)
	endCall(patient, startCall(patient, patient), false)
	callBack := startCall(s.Clinician, patient)
	joinCall(patient, callBack, "video").RequireSuccess()

	endCall(s.Clinician, callBack, true)

	assert.Equal(t, 1, s.CountRows("unreturned_call"))
}

func TestResolveKeepsLaterMissedCall(t *testing.T) {
	s, patient := startWithPatient(t)
	earlier := startCall(patient, patient)
	s.SetTime(servertest.StartTime.Add(10 * time.Second))
	later := endCall(patient, startCall(patient, patient), false)

	s.Clinician.Post(getPath(earlier, "/resolve"), nil).RequireSuccess()

	assert.Equal(t, 1, s.CountRows("unreturned_call"))
	assert.Equal(t, later.ID, listCalls(s.Clinician, patient, "").UnreturnedCall.ID)
}

func TestPatientCannotClearTeamsFlag(t *testing.T) {
	_, patient := startWithPatient(t)
	ticket := startCall(patient, patient)
	endCall(patient, ticket, false)

	patient.Post(getPath(ticket, "/resolve"), nil).RequireProblem(http.StatusForbidden, "forbidden")
}

func TestEveryStepOfCallIsAudited(t *testing.T) {
	s, patient := startWithPatient(t)
	ticket := startCall(s.Clinician, patient)
	joinCall(patient, ticket, "video").RequireSuccess()
	endCall(patient, ticket, false)

	assert.Equal(t, 3, s.CountRows("audit_event WHERE action IN ('call.start', 'call.join', 'call.end')"))
}

func TestCallHistoryIsPaged(t *testing.T) {
	s, patient := startWithPatient(t)
	s.Exec(`INSERT INTO call (id, participant_id, direction, mode, status, created_at)
		SELECT gen_random_uuid(), $1, 'to_team', 'voice', 'ended', $2 FROM generate_series(1, 27)`, patient.ParticipantID, s.Now())

	first := listCalls(s.Clinician, patient, "")
	second := listCalls(s.Clinician, patient, "?before="+first.NextBefore.String())

	assert.Len(t, first.Calls, 25)
	assert.Len(t, second.Calls, 2)
	assert.Nil(t, second.NextBefore)
}
