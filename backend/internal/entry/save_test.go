package entry_test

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

func saveEntry(patient *servertest.Client, write api.EntryWrite) api.EntryReceipt {
	return servertest.Decode[api.EntryReceipt](patient.Post("/entries", write))
}

func buildEdit(base api.EntryWrite, items ...api.SymptomItem) api.EntryWrite {
	edit := fixture.BuildEntry(base.RecordedAt, items...)
	edit.BaseRevisionID = &base.ID
	return edit
}

func getOnlyEntry(t *testing.T, patient *servertest.Client) api.Entry {
	t.Helper()
	entries := servertest.Decode[[]api.Entry](patient.Get("/entries"))
	require.Len(t, entries, 1)
	return entries[0]
}

func getGrades(entry api.Entry) map[string]int {
	grades := map[string]int{}
	for _, item := range entry.Items {
		grades[item.SymptomID] = item.Grade
	}
	return grades
}

func TestSaveEntryIgnoresRepeatedRevisionID(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	write := fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 3))

	first, second := saveEntry(patient, write), saveEntry(patient, write)

	assert.Equal(t, first, second)
	assert.Equal(t, 1, s.CountRows("entry_revision"))
}

func TestSaveEntryReplacesItemsOfBaseRevision(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	morning := fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 2), fixture.BuildItem("rash", 1))
	saveEntry(patient, morning)

	saveEntry(patient, buildEdit(morning, fixture.BuildItem("nausea", 1)))

	assert.Equal(t, map[string]int{"nausea": 1}, getGrades(getOnlyEntry(t, patient)))
	assert.Equal(t, 2, s.CountRows("entry_revision"))
}

func TestSaveEntryMergesTwoPhonesAtHigherGrade(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveEntry(patient, fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 2), fixture.BuildItem("rash", 1)))

	saveEntry(patient, fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 1), fixture.BuildItem("fatigue", 2)))

	assert.Equal(t, map[string]int{"nausea": 2, "rash": 1, "fatigue": 2}, getGrades(getOnlyEntry(t, patient)))
}

func TestSaveEntryMarksMergedGradeAsDerivedOnlyIfNeverChosen(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	for chosenGrade, expected := range map[int]bool{1: true, 2: false, 3: false} {
		patient := s.CreatePatient()
		saveEntry(patient, fixture.BuildEntry(s.Now(), fixture.BuildItem("fever", chosenGrade)))
		derived := fixture.BuildItem("fever", 2)
		derived.IsGradeDerived = true

		saveEntry(patient, fixture.BuildEntry(s.Now(), derived))

		assert.Equal(t, expected, getOnlyEntry(t, patient).Items[0].IsGradeDerived, "chosenGrade %d", chosenGrade)
	}
}

func TestSaveEntryKeepsMergedSymptomsThatPhoneHasNotSeen(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveEntry(patient, fixture.BuildEntry(s.Now(), fixture.BuildItem("rash", 1)))
	queuedFirst := fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 1))
	saveEntry(patient, queuedFirst)

	saveEntry(patient, buildEdit(queuedFirst, fixture.BuildItem("nausea", 2)))

	assert.Equal(t, map[string]int{"nausea": 2, "rash": 1}, getGrades(getOnlyEntry(t, patient)))
}

func TestSaveEntryKeepsEmotionTempAfterPartialRevision(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	morning := fixture.BuildEntry(s.Now())
	saveEntry(patient, morning)
	partial := buildEdit(morning, fixture.BuildItem("fever", 1))
	partial.IsPartial, partial.EmotionTemp = true, nil

	saveEntry(patient, partial)

	assert.Equal(t, new(60), getOnlyEntry(t, patient).EmotionTemp)
}

func TestSaveEntryAcceptsLateUploadWithItsDateAndAlert(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	write := fixture.BuildEntry(time.Date(2027, 1, 11, 23, 50, 0, 0, time.FixedZone("", -8*3600)), fixture.BuildItem("nausea", 3))
	write.SentAt = s.Now()

	saveEntry(patient, write)

	assert.Equal(t, "2027-01-11", getOnlyEntry(t, patient).Date.String())
	assert.Equal(t, 1, s.CountRows("entry_revision WHERE is_late AND utc_offset_minutes = -480"))
	assert.Equal(t, 1, s.CountRows("alert WHERE status = 'open'"))
}

func TestSaveEntryMeasuresWrongPhoneClock(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveEntry(s.CreatePatient(), fixture.BuildEntry(s.Now().Add(48*time.Hour)))

	assert.Equal(t, 1, s.CountRows("entry_revision WHERE clock_skew_seconds = 172800"))
}

func TestSaveEntryTagsNearestPreviousCycle(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	endedCycleID, err := fixture.CreateCycle(t.Context(), s.Deps, patient.ParticipantID, 1, s.Now().AddDate(0, 0, -30), 21, "AC")
	require.NoError(t, err)
	_, err = fixture.CreateCycle(t.Context(), s.Deps, patient.ParticipantID, 2, s.Now().AddDate(0, 0, 1), 21, "AC")
	require.NoError(t, err)

	saveEntry(patient, fixture.BuildEntry(s.Now()))

	assert.Equal(t, 1, s.CountRows("entry WHERE cycle_id = $1", endedCycleID))
}

func TestSaveEntryRemovesNULFromFreeText(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	answer := api.Answer{QuestionID: "description", Text: new("sore\x00 eyes")}

	saveEntry(patient, fixture.BuildEntry(s.Now(), fixture.BuildItem("other", 1, answer)))

	assert.Equal(t, new("sore eyes"), getOnlyEntry(t, patient).Items[0].Answers[0].Text)
}

func TestSaveEntryRefusesRevisionIDOfAnotherParticipant(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	write := fixture.BuildEntry(s.Now())
	saveEntry(s.CreatePatient(), write)

	s.CreatePatient().Post("/entries", write).RequireProblem(422, "id_in_use")
}

func TestSaveEntryNotifiesCareTeamWithIDsOnly(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	socket := s.Clinician.OpenSocket()

	receipt := saveEntry(patient, fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 2)))

	expected := map[string]string{"participantId": patient.ParticipantID.String(), "entryId": receipt.EntryID.String()}
	assert.Equal(t, expected, socket.WaitForEvent("entry:saved"))
}

func TestSaveEntryAuditsEarlierValues(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	morning := fixture.BuildEntry(s.Now(), fixture.BuildItem("nausea", 2))
	saveEntry(patient, morning)

	saveEntry(patient, buildEdit(morning, fixture.BuildItem("nausea", 1)))

	assert.Equal(t, 1, s.CountRows(`audit_event WHERE before #>> '{items,0,grade}' = '2' AND after #>> '{items,0,grade}' = '1'`))
}

func TestSaveEntryRefusesBadInputAndStoresNothing(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	withItem := func(items ...api.SymptomItem) api.EntryWrite { return fixture.BuildEntry(s.Now(), items...) }
	fourPhotos := fixture.BuildItem("rash", 1)
	fourPhotos.PhotoIds = []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New()}
	editedNextDay, noMood, futureCatalogue := withItem(), withItem(), withItem()
	editedNextDay.RecordedAt = s.Now().AddDate(0, 0, 1)
	noMood.EmotionTemp = nil
	futureCatalogue.CatalogueVersion = 2

	cases := []struct {
		write       api.EntryWrite
		code, field string
	}{
		{withItem(fixture.BuildItem("hiccups", 1)), "unknown_symptom", "items.0.symptomId"},
		{withItem(fixture.BuildItem("nausea", 5)), "invalid_field", "items.0.grade"},
		{withItem(fixture.BuildItem("rash", 1), fixture.BuildItem("nausea", -1)), "invalid_field", "items.1.grade"},
		{withItem(fixture.BuildItem("rash", 1), fixture.BuildItem("rash", 2)), "duplicate_symptom", "items.1.symptomId"},
		{withItem(fourPhotos), "too_many_photos", "items.0.photoIds"},
		{withItem(fixture.BuildItem("rash", 1, fixture.BuildChoice("fluids", "no"))), "unknown_question", "items.0.answers.0.questionId"},
		{withItem(fixture.BuildItem("nausea", 1, fixture.BuildChoice("fluids", "maybe"))), "invalid_answer", "items.0.answers.0"},
		{withItem(fixture.BuildItem("fever", 1, fixture.BuildTemperature(382))), "invalid_answer", "items.0.answers.0"},
		{editedNextDay, "entry_locked", "date"},
		{fixture.BuildEntry(s.Now().AddDate(-s.Now().Year(), 0, 0)), "invalid_field", "date"},
		{noMood, "invalid_field", "emotionTemp"},
		{futureCatalogue, "unknown_catalogue_version", "catalogueVersion"},
	}
	for _, testCase := range cases {
		assert.Equal(t, testCase.field, patient.Post("/entries", testCase.write).RequireProblem(422, testCase.code))
	}
	assert.Equal(t, 0, s.CountRows("entry"))
}
