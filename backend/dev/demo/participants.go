package demo

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"calendula/dev/fixture"
	"calendula/internal/api"
)

const plannedCycleCount = 6

// profile places one participant in her treatment.
type profile struct {
	code, name, regimen                string
	cycleLength, cycleNumber, cycleDay int
	// silentDayCount is the number of days, ending today, on which she has no entry.
	silentDayCount int
	// absenceReason, if set, explains the silent days with an absence that ends tomorrow.
	absenceReason string
	// todayItems, if set, are today's symptoms, recorded minutesAgo.
	todayItems []api.SymptomItem
	minutesAgo int
}

var profiles = []profile{
	{code: "LDN-0101", name: "Margaret Ellis", regimen: "AC", cycleLength: 21, cycleNumber: 2, cycleDay: 5, silentDayCount: 1},
	{code: "LDN-0142", name: "Anita Desai", regimen: "AC", cycleLength: 21, cycleNumber: 2, cycleDay: 9, minutesAgo: 4, todayItems: []api.SymptomItem{
		fixture.BuildItem("fever", 1, fixture.BuildTemperature(38.2), fixture.BuildChoice("signs", "shivering")),
		fixture.BuildItem("fatigue", 2, fixture.BuildChoice("rest", "half")),
		fixture.BuildItem("sore_mouth", 1, fixture.BuildChoice("can_drink", "yes")),
	}},
	{code: "LDN-0117", name: "Joan Whitfield", regimen: "AC", cycleLength: 21, cycleNumber: 4, cycleDay: 3, minutesAgo: 22, todayItems: []api.SymptomItem{
		fixture.BuildItem("nausea", 3, fixture.BuildChoice("fluids", "yes"), fixture.BuildChoice("little_urine", "no")),
		fixture.BuildItem("fatigue", 2, fixture.BuildChoice("rest", "most")),
	}},
	{code: "LDN-0108", name: "Beatrice Okoro", regimen: "TC", cycleLength: 21, cycleNumber: 3, cycleDay: 12, silentDayCount: 4},
	{code: "LDN-0151", name: "Sofia Marchetti", regimen: "TC", cycleLength: 21, cycleNumber: 1, cycleDay: 6},
	{code: "LDN-0126", name: "Wendy Cheung", regimen: "Paclitaxel", cycleLength: 21, cycleNumber: 3, cycleDay: 18},
	{code: "LDN-0133", name: "Fatima Rahman", regimen: "Capecitabine", cycleLength: 21, cycleNumber: 2, cycleDay: 15},
	{code: "LDN-0099", name: "Doreen Price", regimen: "Capecitabine", cycleLength: 21, cycleNumber: 5, cycleDay: 20, silentDayCount: 3, absenceReason: "Staying with her daughter, where there is no signal"},
	{code: "LDN-0160", name: "Katarzyna Nowak", regimen: "AC", cycleLength: 14, cycleNumber: 1, cycleDay: 2},
	{code: "LDN-0112", name: "Rosalind Fairweather-Jones", regimen: "Paclitaxel", cycleLength: 21, cycleNumber: 4, cycleDay: 1, silentDayCount: 1},
	{code: "LDN-0138", name: "Yvonne Campbell", regimen: "TC", cycleLength: 21, cycleNumber: 2, cycleDay: 8},
	{code: "LDN-0147", name: "Niamh Byrne", regimen: "AC", cycleLength: 14, cycleNumber: 3, cycleDay: 11},
}

// patient is an approved participant with her planned cycles.
type patient struct {
	fixture.Person
	profile   profile
	startDate time.Time
	cycleIDs  []uuid.UUID
}

func (s *site) loadParticipants(ctx context.Context) error {
	for index, profile := range profiles {
		created, err := s.createPatient(ctx, index, profile)
		if err != nil {
			return fmt.Errorf("create participant %s: %w", profile.code, err)
		}
		s.patients = append(s.patients, created)
	}
	for _, code := range []string{"LDN-0201", "LDN-0202", "LDN-0203"} {
		if err := fixture.CreateRosterRow(ctx, s.deps, s.id, code); err != nil {
			return err
		}
	}
	_, err := fixture.CreateParticipant(ctx, s.deps, fixture.Participant{
		SiteID: s.id, Code: "LDN-0164", Name: "Priya Nair", Email: "priya@example.org", Phone: "07700 900164",
		Status: api.ParticipantStatusPending, EnrolledAt: s.deps.Now().Add(-3 * time.Hour),
	})
	return err
}

func (s *site) createPatient(ctx context.Context, index int, profile profile) (patient, error) {
	startDate := s.today.AddDate(0, 0, -((profile.cycleNumber-1)*profile.cycleLength + profile.cycleDay - 1))
	firstName, _, _ := strings.Cut(profile.name, " ")
	participant := fixture.Participant{
		SiteID: s.id, Code: profile.code, Name: profile.name, Email: strings.ToLower(firstName) + "@example.org",
		Phone: "07700 900" + profile.code[len(profile.code)-3:], TimeZone: timeZone,
		EnrolledAt: s.getInstant(startDate.AddDate(0, 0, -2), 11, 0), CareTeamIDs: []uuid.UUID{s.nurse.AccountID},
	}
	if index == 0 {
		participant.Email = "patient@example.org"
	}
	if index%2 == 0 {
		participant.CareTeamIDs = append(participant.CareTeamIDs, s.doctor.AccountID)
	}
	person, err := fixture.CreateParticipant(ctx, s.deps, participant)
	if err != nil {
		return patient{}, err
	}
	created := patient{Person: person, profile: profile, startDate: startDate}
	for cycleIndex := range plannedCycleCount {
		cycleStart := startDate.AddDate(0, 0, cycleIndex*profile.cycleLength)
		cycleID, err := fixture.CreateCycle(ctx, s.deps, person.ParticipantID, cycleIndex+1, cycleStart, profile.cycleLength, profile.regimen)
		if err != nil {
			return patient{}, err
		}
		created.cycleIDs = append(created.cycleIDs, cycleID)
	}
	return created, nil
}
