package participant_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func buildPath(patient *servertest.Client, suffix string) string {
	return "/participants/" + patient.ParticipantID.String() + suffix
}

func getTimeline(s *servertest.Server, patient *servertest.Client, query string) api.TimelinePage {
	return servertest.Decode[api.TimelinePage](s.Clinician.Get(buildPath(patient, "/timeline?"+query)))
}

func annotateEntry(s *servertest.Server, patient *servertest.Client, entryID uuid.UUID, text string) servertest.Response {
	return s.Clinician.Post(buildPath(patient, "/entries/"+entryID.String()+"/annotations"), map[string]string{"text": text})
}

func reviewDiary(s *servertest.Server, patient *servertest.Client, page api.TimelinePage) {
	s.Clinician.Put(buildPath(patient, "/review"), map[string]any{"reviewedThrough": page.DiaryUpdatedAt}).RequireSuccess()
}

func TestTimelinePagesNewestFirst(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	for daysAgo := range 3 {
		saveEntry(s, patient, daysAgo)
	}

	first, second := getTimeline(s, patient, "limit=2"), getTimeline(s, patient, "limit=2&before=2027-01-11")

	assert.Equal(t, "2027-01-12", first.Items[0].Date.String())
	assert.True(t, first.HasMore)
	assert.Equal(t, "2027-01-10", second.Items[0].Date.String())
	assert.False(t, second.HasMore)
}

func TestTimelineKeepsRevisionsBehindMerge(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveEntry(s, patient, 0, fixture.BuildItem("nausea", 1))
	saveEntry(s, patient, 0, fixture.BuildItem("fatigue", 1))

	revisions := getTimeline(s, patient, "").Items[0].Revisions

	require.Len(t, revisions, 3)
	assert.True(t, revisions[0].IsMerge)
	assert.Equal(t, "nausea", revisions[2].Items[0].SymptomID)
}

func TestTimelineMarksLateUploadWithCorrectClock(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveEntry(s, patient, 1)

	revision := getTimeline(s, patient, "").Items[0].Revisions[0]

	assert.True(t, revision.IsLate)
	assert.Nil(t, revision.ClockSkewSeconds)
}

func TestTimelineMarksWrongPhoneClock(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	patient.Post("/entries", fixture.BuildEntry(s.Now().Add(-time.Hour))).RequireSuccess()

	assert.Equal(t, new(int64(-3600)), getTimeline(s, patient, "").Items[0].Revisions[0].ClockSkewSeconds)
}

func TestTimelineTreatsAnotherParticipantsPhotoAsPending(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, item := s.CreatePatient(), fixture.BuildItem("rash", 1)
	item.PhotoIds = []uuid.UUID{uuid.New()}
	s.Exec("INSERT INTO photo VALUES ($1, $2, 'key', 1, 1, now())", item.PhotoIds[0], s.CreatePatient().ParticipantID)

	saveEntry(s, patient, 0, item)

	assert.Equal(t, item.PhotoIds, getTimeline(s, patient, "").PendingPhotoIds)
}

func TestClinicianOutsideCareTeamGetsNoParticipant(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, outsider := s.CreatePatient(), s.CreateStaff(s.SiteID, api.RoleClinician)

	for _, suffix := range []string{"", "/timeline", "/alerts"} {
		outsider.Get(buildPath(patient, suffix)).RequireProblem(http.StatusNotFound, "not_found")
	}
}

func TestAnnotateEntryAddsNoteWithoutRevision(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	receipt := saveEntry(s, patient, 2, fixture.BuildItem("nausea", 2))

	annotateEntry(s, patient, receipt.EntryID, " She meant grade 1. ").RequireSuccess()

	entry := getTimeline(s, patient, "").Items[0]
	assert.Equal(t, "She meant grade 1.", entry.Annotations[0].Text)
	assert.Len(t, entry.Revisions, 1)
	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'entry.annotate'"))
}

func TestAnnotateEntryRefusesBlankText(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()

	field := annotateEntry(s, patient, saveEntry(s, patient, 1).EntryID, "  ").RequireProblem(http.StatusUnprocessableEntity, "required")

	assert.Equal(t, "text", field)
}

func TestAnnotateEntryRefusesAnotherParticipantsEntry(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	receipt := saveEntry(s, s.CreatePatient(), 1)

	annotateEntry(s, s.CreatePatient(), receipt.EntryID, "Note").RequireProblem(http.StatusNotFound, "not_found")
}

func TestReviewAppliesToReviewerOnly(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 0)

	reviewDiary(s, patient, getTimeline(s, patient, ""))

	assert.Empty(t, listNames(s.Clinician, "isUnreviewed=true"))
	assert.Equal(t, []string{"Anita"}, listNames(s.Coordinator, "isUnreviewed=true"))
}

func TestReviewExcludesEntryThatArrivedAfterPageLoaded(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 0)
	page := getTimeline(s, patient, "")
	s.SetTime(s.Now().Add(time.Minute))
	saveEntry(s, patient, 1)

	reviewDiary(s, patient, page)

	assert.Equal(t, []string{"Anita"}, listNames(s.Clinician, "isUnreviewed=true"))
}
