package participant_test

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

// createPatient inserts a participant who was approved 30 days ago.
func createPatient(s *servertest.Server, name string) *servertest.Client {
	return s.CreateParticipant(fixture.Participant{
		SiteID: s.SiteID, Name: name, CareTeamIDs: []uuid.UUID{s.Clinician.AccountID}, EnrolledAt: s.Now().AddDate(0, 0, -30),
	})
}

// saveEntry uploads now an entry that was recorded daysAgo.
func saveEntry(s *servertest.Server, patient *servertest.Client, daysAgo int, items ...api.SymptomItem) api.EntryReceipt {
	write := fixture.BuildEntry(s.Now().AddDate(0, 0, -daysAgo), items...)
	write.SentAt = s.Now()
	return servertest.Decode[api.EntryReceipt](patient.Post("/entries", write))
}

func listNames(staff *servertest.Client, query string) []string {
	names := []string{}
	for _, row := range servertest.Decode[api.ParticipantPage](staff.Get("/participants?" + query)).Items {
		names = append(names, row.Name)
	}
	return names
}

func getOnlyRow(t *testing.T, s *servertest.Server) api.ParticipantRow {
	t.Helper()
	rows := servertest.Decode[api.ParticipantPage](s.Clinician.Get("/participants")).Items
	require.Len(t, rows, 1)
	return rows[0]
}

func createCycle(t *testing.T, s *servertest.Server, patient *servertest.Client, startDate string) {
	t.Helper()
	start, err := time.Parse(time.DateOnly, startDate)
	require.NoError(t, err)
	_, err = fixture.CreateCycle(t.Context(), s.Deps, patient.ParticipantID, 2, start, 21, "AC")
	require.NoError(t, err)
}

// createEveryTier inserts one participant for each reason to be listed, least urgent first.
func createEveryTier(s *servertest.Server) {
	s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Name: "completed", Status: api.ParticipantStatusCompleted})
	saveEntry(s, createPatient(s, "yesterday"), 1)
	saveEntry(s, createPatient(s, "grade 0"), 0)
	saveEntry(s, createPatient(s, "grade 2"), 0, fixture.BuildItem("nausea", 2))
	saveEntry(s, createPatient(s, "withdrawal"), 0)
	s.Exec("UPDATE participant SET withdrawal_requested_at = now() WHERE name = 'withdrawal'")
	saveEntry(s, createPatient(s, "no record"), 3)
	risen := createPatient(s, "grade rise")
	saveEntry(s, risen, 1)
	saveEntry(s, risen, 0, fixture.BuildItem("nausea", 2))
	s.Exec(`INSERT INTO call (id, participant_id, direction, mode, status, miss_reason, created_at)
		VALUES (gen_random_uuid(), $1, 'to_team', 'voice', 'missed', 'no_answer', now())`, createPatient(s, "missed call").ParticipantID)
	urgent := createPatient(s, "urgent")
	saveEntry(s, urgent, 1, fixture.BuildItem("nausea", 3))
	saveEntry(s, urgent, 0, fixture.BuildItem("nausea", 3))
	saveEntry(s, createPatient(s, "emergency"), 0, fixture.BuildItem("fever", 4))
}

func TestListOrdersMostUrgentFirst(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createEveryTier(s)

	assert.Equal(t, []string{
		"emergency", "urgent", "missed call", "grade rise", "no record", "withdrawal", "grade 2", "grade 0", "yesterday", "completed",
	}, listNames(s.Coordinator, ""))
}

func TestListPagesNeitherRepeatNorSkip(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createEveryTier(s)

	assert.Equal(t, []string{"emergency", "urgent", "missed call"}, listNames(s.Coordinator, "limit=3"))
	assert.Equal(t, []string{"grade rise", "no record", "withdrawal"}, listNames(s.Coordinator, "limit=3&offset=3"))
	assert.Equal(t, []string{"grade 2", "grade 0", "yesterday"}, listNames(s.Coordinator, "limit=3&offset=6"))
	assert.True(t, servertest.Decode[api.ParticipantPage](s.Coordinator.Get("/participants?limit=3&offset=6")).HasMore)
	assert.False(t, servertest.Decode[api.ParticipantPage](s.Coordinator.Get("/participants?limit=3&offset=7")).HasMore)
}

func TestListHidesParticipantsFromOtherStaff(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createEveryTier(s)

	assert.Empty(t, listNames(s.CreateStaff(s.SiteID, api.RoleClinician), ""))
	assert.Empty(t, listNames(s.CreateStaff(s.CreateSite(), api.RoleCoordinator), ""))
}

func TestListOmitsApplicants(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Status: api.ParticipantStatusPending})

	assert.Empty(t, listNames(s.Coordinator, ""))
}

func TestListKeepsSuspendedParticipantWithOpenAlertFirst(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createPatient(s, "active")
	saveEntry(s, createPatient(s, "suspended"), 0, fixture.BuildItem("nausea", 3))

	s.Exec("UPDATE participant SET status = 'suspended' WHERE name = 'suspended'")

	assert.Equal(t, []string{"suspended", "active"}, listNames(s.Clinician, ""))
}

func TestListSearchesCodeAndNameLiterally(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createPatient(s, "Anita Desai")
	joan := createPatient(s, "Joan Whitfield")

	assert.Equal(t, []string{"Anita Desai"}, listNames(s.Clinician, "search=a+DESAI"))
	assert.Equal(t, []string{"Joan Whitfield"}, listNames(s.Clinician, "search="+joan.Code))
	assert.Empty(t, listNames(s.Clinician, "search=%25"))
}

func TestListFiltersByTreatmentThisWeek(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createCycle(t, s, createPatient(s, "last Sunday"), "2027-01-10")
	createCycle(t, s, createPatient(s, "Monday"), "2027-01-11")
	createCycle(t, s, createPatient(s, "Sunday"), "2027-01-17")
	createCycle(t, s, createPatient(s, "next Monday"), "2027-01-18")

	assert.ElementsMatch(t, []string{"Monday", "Sunday"}, listNames(s.Clinician, "hasTreatmentThisWeek=true"))
}
