package audit_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func listEvents(s *servertest.Server, query string) api.AuditPage {
	return servertest.Decode[api.AuditPage](s.Coordinator.Get("/audit/events?" + query))
}

func listActions(s *servertest.Server, query string) []string {
	actions := []string{}
	for _, event := range listEvents(s, query).Items {
		actions = append(actions, event.Action)
	}
	return actions
}

func insertEvent(s *servertest.Server, action, occurredAt string) {
	s.Exec("INSERT INTO audit_event (occurred_at, site_id, action) VALUES ($1, $2, $3)", occurredAt, s.SiteID, action)
}

func saveEntry(s *servertest.Server, patient *servertest.Client) {
	patient.Post("/entries", fixture.BuildEntry(s.Now())).RequireSuccess()
}

func suspendParticipant(s *servertest.Server, patient *servertest.Client) {
	s.Coordinator.Post("/participants/"+patient.ParticipantID.String()+"/status-changes", map[string]string{"action": "suspend", "reason": "No consent form"}).RequireSuccess()
}

func TestEventHoldsWhoWhatWhenBeforeAfterAndReason(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	suspendParticipant(s, patient)

	event := listEvents(s, "action=participant.suspend").Items[0]

	assert.Equal(t, &api.AuditActor{ID: s.Coordinator.AccountID, Role: api.RoleCoordinator, Name: "Test coordinator"}, event.Actor)
	assert.Equal(t, patient.Code, event.ParticipantCode)
	assert.Equal(t, servertest.StartTime, event.OccurredAt)
	assert.JSONEq(t, `{"status": "active"}`, string(event.Before))
	assert.JSONEq(t, `{"status": "suspended"}`, string(event.After))
	assert.Equal(t, "No consent form", event.Reason)
}

func TestPatientActorIsNamedByCode(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveEntry(s, patient)

	assert.Equal(t, patient.Code, listEvents(s, "").Items[0].Actor.Name)
}

func TestTrailIsForCoordinatorsOnly(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	for _, path := range []string{"/audit/events", "/audit/filters", "/audit/participants"} {
		s.Clinician.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
	}
}

func TestTrailHidesOtherSites(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	other := s.CreateParticipant(fixture.Participant{SiteID: s.CreateSite()})
	saveEntry(s, other)

	assert.Empty(t, listActions(s, ""))
	assert.Empty(t, servertest.Decode[[]api.AuditParticipant](s.Coordinator.Get("/audit/participants")))
	s.Coordinator.Get("/audit/events?participantCode="+other.Code).RequireProblem(http.StatusNotFound, "not_found")
}

func TestTrailFiltersByParticipantStaffAndAction(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	recording, suspended := s.CreatePatient(), s.CreatePatient()
	saveEntry(s, recording)
	suspendParticipant(s, suspended)

	assert.Equal(t, []string{"participant.suspend"}, listActions(s, "staffId="+s.Coordinator.AccountID.String()))
	assert.Equal(t, []string{"entry.save"}, listActions(s, "action=entry.save&action=alert.open"))
	assert.Equal(t, []string{"entry.save"}, listActions(s, "participantCode="+recording.Code))
}

func TestDatesAreInclusiveInSitesZone(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	insertEvent(s, "sample.last", "2026-07-01T22:59:59Z")
	insertEvent(s, "sample.first", "2026-06-30T23:00:00Z")
	insertEvent(s, "sample.early", "2026-06-30T22:59:59Z")
	insertEvent(s, "sample.late", "2026-07-01T23:00:00Z")

	assert.Equal(t, []string{"sample.last", "sample.first"}, listActions(s, "from=2026-07-01&to=2026-07-01"))
}

func TestPagesNeitherRepeatNorSkipWhileEventsArrive(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.Exec("INSERT INTO audit_event (occurred_at, site_id, action) SELECT $1, $2, 'sample.n' || n FROM generate_series(1, 52) n", s.Now(), s.SiteID)
	first := listEvents(s, "")
	require.Len(t, first.Items, 50)
	saveEntry(s, s.CreatePatient())

	assert.Equal(t, []string{"sample.n2", "sample.n1"}, listActions(s, fmt.Sprintf("before=%d", *first.NextBefore)))
}

func TestReadingOneParticipantsTrailIsAudited(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()

	listEvents(s, "participantCode="+patient.Code)

	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'participant.view' AND participant_id = $1", patient.ParticipantID))
}

func TestFiltersOfferEveryRecordedAction(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	for _, action := range []string{"sample.create", "alert.open", "sample.create", "entry.save"} {
		insertEvent(s, action, "2027-01-12T10:00:00Z")
	}

	filters := servertest.Decode[api.AuditFilters](s.Coordinator.Get("/audit/filters"))

	assert.Equal(t, []string{"alert.open", "entry.save", "mission.complete", "reading.save", "sample.create", "steps.save"}, filters.Actions)
}

func TestParticipantSearchCanLeaveOutApplicants(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Code: "A", Name: "Margaret Ellis"})
	s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Code: "B", Name: "Joan Ellis", Status: api.ParticipantStatusPending})
	s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Code: "C", Name: "Priya Nair"})

	matches := servertest.Decode[[]api.AuditParticipant](s.Coordinator.Get("/audit/participants?search=ELLIS&isApproved=true"))

	assert.Equal(t, []api.AuditParticipant{{ParticipantCode: "A", Name: "Margaret Ellis"}}, matches)
}
