package participant_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

func TestRowShowsSevenDaysWithGaps(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 7, fixture.BuildItem("nausea", 1))
	saveEntry(s, patient, 6, fixture.BuildItem("nausea", 2))
	saveEntry(s, patient, 0)

	assert.Equal(t, []*int{new(2), nil, nil, nil, nil, nil, new(0)}, getOnlyRow(t, s).RecentGrades)
}

func TestRowUsesParticipantsZoneForToday(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	createCycle(t, s, patient, "2027-01-10")
	saveEntry(s, patient, 0, fixture.BuildItem("nausea", 1))

	s.Exec("UPDATE participant SET time_zone = 'Pacific/Kiritimati'")

	row := getOnlyRow(t, s)
	assert.Equal(t, &api.ParticipantCycleDay{Number: 2, Day: 4, LengthDays: 21, Regimen: "AC"}, row.Cycle)
	assert.Equal(t, []*int{nil, nil, nil, nil, nil, new(1), nil}, row.RecentGrades)
}

func TestRowSurvivesZoneUnknownToDatabase(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	saveEntry(s, createPatient(s, "Anita"), 3)

	s.Exec("UPDATE participant SET time_zone = 'Europe/Nowhere'")

	assert.Equal(t, new(3), getOnlyRow(t, s).DaysWithoutRecord)
}

func TestRowDoesNotExpectTodaysRecordYet(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 4)
	saveEntry(s, patient, 1)

	row := getOnlyRow(t, s)
	assert.Equal(t, 2, row.RecordedDayCount)
	assert.Equal(t, 4, row.ExpectedDayCount)
}

func TestRowFlagsDaysWithoutRecord(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		entryDaysAgo             int
		absenceStart, absenceEnd string
		expected                 *int
	}{
		"recorded yesterday":      {entryDaysAgo: 1},
		"recorded 2 days ago":     {entryDaysAgo: 2, expected: new(2)},
		"during an absence":       {entryDaysAgo: 9, absenceStart: "2027-01-10", absenceEnd: "2027-01-15"},
		"day after an absence":    {entryDaysAgo: 9, absenceStart: "2027-01-05", absenceEnd: "2027-01-11"},
		"2 days after an absence": {entryDaysAgo: 9, absenceStart: "2027-01-05", absenceEnd: "2027-01-10", expected: new(2)},
		"before an absence":       {entryDaysAgo: 9, absenceStart: "2027-01-13", absenceEnd: "2027-01-15", expected: new(9)},
	}
	for name, c := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			s := servertest.Start(t)
			patient := createPatient(s, "Anita")
			saveEntry(s, patient, c.entryDaysAgo)
			if c.absenceStart != "" {
				s.Exec("INSERT INTO absence (participant_id, start_date, end_date, reason) VALUES ($1, $2, $3, 'Hospital stay')",
					patient.ParticipantID, c.absenceStart, c.absenceEnd)
			}

			assert.Equal(t, c.expected, getOnlyRow(t, s).DaysWithoutRecord)
		})
	}
}

func TestRowFlagsDaysWithoutRecordDespiteEntryFromWrongClock(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 3)

	patient.Post("/entries", fixture.BuildEntry(s.Now().AddDate(1, 0, 0))).RequireSuccess()

	assert.Equal(t, new(3), getOnlyRow(t, s).DaysWithoutRecord)
}

func TestRowCountsDaysWithoutRecordFromApproval(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createPatient(s, "Anita")

	assert.Equal(t, new(30), getOnlyRow(t, s).DaysWithoutRecord)
}

func TestRowFlagsSymptomUpByTwoGrades(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 3, fixture.BuildItem("fatigue", 1))

	saveEntry(s, patient, 0, fixture.BuildItem("fatigue", 2), fixture.BuildItem("nausea", 2))

	assert.Equal(t, []api.ParticipantGradeRise{{SymptomID: "nausea", SymptomName: "Nausea", FromGrade: 0, ToGrade: 2}}, getOnlyRow(t, s).GradeRises)
}

func TestRowFlagsNoRiseInFirstRecord(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveEntry(s, createPatient(s, "Anita"), 0, fixture.BuildItem("nausea", 2))

	assert.Empty(t, getOnlyRow(t, s).GradeRises)
}

func TestRowComparesWithLateUploadOfPreviousDay(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 2)
	saveEntry(s, patient, 0, fixture.BuildItem("nausea", 2))

	saveEntry(s, patient, 1, fixture.BuildItem("nausea", 1))

	assert.Empty(t, getOnlyRow(t, s).GradeRises)
}

func TestRowFlagsRiseFromEdit(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "Anita")
	saveEntry(s, patient, 1)
	saveEntry(s, patient, 0)

	saveEntry(s, patient, 0, fixture.BuildItem("nausea", 2))

	assert.Len(t, getOnlyRow(t, s).GradeRises, 1)
}
