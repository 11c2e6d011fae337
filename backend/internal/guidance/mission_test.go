package guidance_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func buildCompletion(recordedAt time.Time, item api.GuidanceItem) api.MissionWrite {
	return api.MissionWrite{
		ID: uuid.New(), RecordedAt: recordedAt, SentAt: recordedAt, TimeZone: "Europe/London",
		Date: types.Date{Time: recordedAt}, GuidanceID: item.ID, GuidanceVersion: item.Version,
	}
}

func saveFatigue(patient *servertest.Client, recordedAt time.Time, grade int) {
	patient.Post("/entries", fixture.BuildEntry(recordedAt, fixture.BuildItem("fatigue", grade))).RequireSuccess()
}

func getMissionPage(s *servertest.Server, patient *servertest.Client, query string) api.MissionPage {
	return servertest.Decode[api.MissionPage](s.Clinician.Get("/participants/" + patient.ParticipantID.String() + "/missions" + query))
}

func TestCompleteMissionKeepsFirstCompletion(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, item := s.CreatePatient(), publishItem(s, buildDeck("Naps", 1, 2))
	patient.Post("/missions", buildCompletion(s.Now(), item)).RequireSuccess()
	repeat := buildCompletion(s.Now().Add(time.Hour), item)

	receipt := servertest.Decode[api.WriteReceipt](patient.Post("/missions", repeat))

	assert.Equal(t, repeat.ID, receipt.ID)
	completions := servertest.Decode[[]api.MissionCompletion](patient.Get("/missions"))
	require.Len(t, completions, 1)
	assert.WithinDuration(t, servertest.StartTime, completions[0].DoneAt, 0)
}

func TestCompleteMissionAcceptsRetiredItem(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	item := publishItem(s, buildDeck("Naps", 1, 2))
	retireItem(s, item)

	s.CreatePatient().Post("/missions", buildCompletion(s.Now(), item)).RequireSuccess()
}

func TestCompleteMissionAcceptsDeckFinishedAfterMidnight(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	write := buildCompletion(s.Now(), publishItem(s, buildDeck("Naps", 1, 2)))
	write.RecordedAt = time.Date(2027, time.January, 13, 0, 1, 0, 0, time.UTC)

	s.CreatePatient().Post("/missions", write).RequireSuccess()
}

func TestCompleteMissionRefusesDraft(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	draft := servertest.Decode[api.GuidanceItem](postItem(s.Coordinator, buildDeck("Naps", 1, 2), false))

	s.CreatePatient().Post("/missions", buildCompletion(s.Now(), draft)).RequireProblem(http.StatusUnprocessableEntity, "unknown_guidance")
}

func TestCompletedMissionKeepsVersionThatWasSeen(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, item := s.CreatePatient(), publishItem(s, buildDeck("First", 1, 2))
	saveFatigue(patient, s.Now(), 1)
	patient.Post("/missions", buildCompletion(s.Now(), item)).RequireSuccess()

	putTitle(s.Coordinator, item, "Second", true).RequireSuccess()

	assert.Equal(t, []string{"First"}, listMissionTitles(getMissionPage(s, patient, "").Days[0].Missions))
}

func TestStaffSeeCompletedMissionThatNoLongerApplies(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, mild := s.CreatePatient(), publishItem(s, buildDeck("Mild", 1, 1))
	publishItem(s, buildDeck("Moderate", 2, 2))
	saveFatigue(patient, s.Now(), 1)
	patient.Post("/missions", buildCompletion(s.Now(), mild)).RequireSuccess()

	saveFatigue(patient, s.Now(), 2)

	missions := getMissionPage(s, patient, "").Days[0].Missions
	require.Equal(t, []string{"Moderate", "Mild"}, listMissionTitles(missions))
	assert.Nil(t, missions[0].DoneAt)
	assert.NotNil(t, missions[1].DoneAt)
	assert.Nil(t, missions[1].Grade)
}

func TestPastDayKeepsMissionsOfItsOwnLibrary(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, old := s.CreatePatient(), publishItem(s, buildDeck("Old", 1, 2))
	saveFatigue(patient, s.Now(), 1)
	s.SetTime(s.Now().AddDate(0, 0, 1))
	s.Coordinator.RenewSession()
	s.Clinician.RenewSession()

	retireItem(s, old)
	publishItem(s, buildDeck("New", 1, 2))
	saveFatigue(patient, s.Now(), 1)

	days := getMissionPage(s, patient, "").Days
	assert.Equal(t, []string{"New"}, listMissionTitles(days[0].Missions))
	assert.Equal(t, []string{"Old"}, listMissionTitles(days[1].Missions))
}

func TestParticipantMissionsArePagedBy14Days(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	for daysAgo := range 15 {
		saveFatigue(patient, s.Now().AddDate(0, 0, -daysAgo), 1)
	}

	first := getMissionPage(s, patient, "")
	second := getMissionPage(s, patient, "?before="+first.NextBefore.String())

	assert.Len(t, first.Days, 14)
	require.Len(t, second.Days, 1)
	assert.Equal(t, "2026-12-29", second.Days[0].Date.String())
	assert.Nil(t, second.NextBefore)
}
