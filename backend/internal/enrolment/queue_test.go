package enrolment_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func listEnrolments(server *servertest.Server, query string) api.EnrolmentPage {
	return servertest.Decode[api.EnrolmentPage](server.Coordinator.Get("/enrolments?" + query))
}

func listCodes(server *servertest.Server, query string) []string {
	var codes []string
	for _, item := range listEnrolments(server, query).Items {
		codes = append(codes, item.ParticipantCode)
	}
	return codes
}

func buildWithdrawalRequest(note string) api.WithdrawalRequestWrite {
	return api.WithdrawalRequestWrite{
		ID: uuid.New(), RecordedAt: servertest.StartTime, SentAt: servertest.StartTime, TimeZone: "Europe/London", Note: &note,
	}
}

func createWithdrawingPatient(server *servertest.Server) *servertest.Client {
	patient := server.CreatePatient()
	patient.Post("/withdrawal-requests", buildWithdrawalRequest("Too tired")).RequireSuccess()
	return patient
}

func TestQueueListsLongestWaitFirst(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for code, waitingTime := range map[string]time.Duration{"A": time.Hour, "B": 3 * time.Hour, "C": 2 * time.Hour} {
		server.CreateParticipant(fixture.Participant{
			SiteID: server.SiteID, Code: code, Status: api.ParticipantStatusPending, EnrolledAt: server.Now().Add(-waitingTime),
		})
	}

	assert.Equal(t, []string{"B", "C", "A"}, listCodes(server, "group=waiting&page=1"))
}

func TestQueueOmitsOtherSites(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreateParticipant(fixture.Participant{SiteID: server.CreateSite(), Status: api.ParticipantStatusPending})

	assert.Empty(t, listCodes(server, "group=waiting&page=1"))
}

func TestQueueSearchMatchesLiterallyInAnyCase(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	server.CreateParticipant(fixture.Participant{SiteID: server.SiteID, Code: "A", Name: "Priya Nair"})
	server.CreatePatient()

	assert.Equal(t, []string{"A"}, listCodes(server, "group=active&page=1&search=YA+NAIR"))
	assert.Empty(t, listCodes(server, "group=active&page=1&search=%25"))
}

func TestQueueHas25RowsPerPage(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	for range 26 {
		createApplicant(server)
	}

	page := listEnrolments(server, "group=waiting&page=2")

	assert.Equal(t, 2, page.PageCount)
	assert.Len(t, page.Items, 1)
}

func TestWaitingCountIncludesWithdrawalRequests(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	createApplicant(server)
	createWithdrawingPatient(server)

	counts := servertest.Decode[api.EnrolmentCounts](server.Coordinator.Get("/enrolments/counts"))

	assert.Equal(t, api.EnrolmentCounts{Waiting: 2, Active: 1}, counts)
}

func TestWithdrawalRequestEntersQueueWithNote(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	createWithdrawingPatient(server)

	items := listEnrolments(server, "group=waiting&page=1").Items
	require.Len(t, items, 1)
	assert.Equal(t, api.ParticipantStatusActive, items[0].Status)
	assert.Equal(t, "Too tired", items[0].WithdrawalRequest.Note)
}

func TestWithdrawalClosesRequest(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	changeStatus(server.Coordinator, createWithdrawingPatient(server), "withdraw").RequireSuccess()

	assert.Empty(t, listCodes(server, "group=waiting&page=1"))
}

func TestCompletionLeavesRequestOpen(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)

	changeStatus(server.Clinician, createWithdrawingPatient(server), "complete").RequireSuccess()

	assert.Len(t, listCodes(server, "group=waiting&page=1"), 1)
}

func TestDismissalKeepsParticipantActive(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient := createWithdrawingPatient(server)

	changeStatus(server.Coordinator, patient, "dismiss_request").RequireSuccess()

	participant := getOwnParticipant(patient)
	assert.Equal(t, api.ParticipantStatusActive, participant.Status)
	assert.Nil(t, participant.WithdrawalRequestedAt)
}

func TestRetryDoesNotReopenDismissedRequest(t *testing.T) {
	t.Parallel()
	server := servertest.Start(t)
	patient, write := server.CreatePatient(), buildWithdrawalRequest("")
	patient.Post("/withdrawal-requests", write).RequireSuccess()
	changeStatus(server.Coordinator, patient, "dismiss_request").RequireSuccess()

	receipt := servertest.Decode[api.WriteReceipt](patient.Post("/withdrawal-requests", write))

	assert.Equal(t, write.ID, receipt.ID)
	assert.Nil(t, getOwnParticipant(patient).WithdrawalRequestedAt)
}
