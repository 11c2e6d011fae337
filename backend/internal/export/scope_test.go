package export_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

var formats = []string{"csv", "sdtm", "fhir"}

func TestExportsAreForCoordinatorsOnly(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	for _, client := range []*servertest.Client{s.Clinician, s.CreatePatient()} {
		for _, path := range []string{exportPath + "csv", "/exports/audit-trail", "/exports/counts", "/exports"} {
			client.Get(path).RequireProblem(http.StatusForbidden, "forbidden")
		}
	}
}

func TestExportHoldsSitesApprovedParticipantsInCodeOrder(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	createPatient(s, "B")
	createPatient(s, "A")
	s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Status: api.ParticipantStatusPending})
	s.CreateParticipant(fixture.Participant{SiteID: s.CreateSite()})

	assert.Equal(t, []string{"A", "B"}, exportData(t, s, "csv").selectColumns(t, "participants.csv", "participant_code"))
}

func TestExportKeepsWithdrawnParticipantsRecords(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "A")
	saveEntry(patient, 12)
	s.Coordinator.Post("/participants/"+patient.ParticipantID.String()+"/status-changes", map[string]string{"action": "withdraw", "reason": "Moved away"}).RequireSuccess()

	exported := exportData(t, s, "csv")

	assert.Equal(t, []string{"A|withdrawn"}, exported.selectColumns(t, "participants.csv", "participant_code", "status"))
	assert.Equal(t, []string{"A"}, exported.selectColumns(t, "entries.csv", "participant_code"))
}

func TestExportAndCountsFollowParticipantAndInclusiveDates(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "A")
	for _, day := range []int{9, 10, 11, 12} {
		saveEntry(patient, day)
	}
	saveEntry(createPatient(s, "B"), 10)
	const scope = "participantCode=A&from=2027-01-10&to=2027-01-11"

	assert.Equal(t, []string{"A|2027-01-10", "A|2027-01-11"}, exportData(t, s, "csv&"+scope).selectColumns(t, "entries.csv", "participant_code", "date"))
	assert.Equal(t, api.ExportCounts{ParticipantCount: 1, EntryCount: 2}, servertest.Decode[api.ExportCounts](s.Coordinator.Get("/exports/counts?"+scope)))
}

func TestExportRefusesAnotherSitesParticipant(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	other := s.CreateParticipant(fixture.Participant{SiteID: s.CreateSite()})

	s.Coordinator.Get(exportPath+"csv&participantCode="+other.Code).RequireProblem(http.StatusNotFound, "not_found")
}

func TestExportRefusesReversedDates(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	s.Coordinator.Get(exportPath+"csv&from=2027-01-12&to=2027-01-11").RequireProblem(http.StatusUnprocessableEntity, "invalid_date_range")
}

func TestExportsHoldNoIdentityOrPersonalEvent(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := createPatient(s, "A")
	annotateEntry(s, patient, saveEntry(patient, 11, fixture.BuildItem("nausea", 3)).EntryID, "Checked.")
	saveVitals(patient)
	s.Exec("INSERT INTO personal_event VALUES ($1, $2, 'Wig fitting', '', $3, $4)", patient.ParticipantID, uuid.New(), getJanuaryTime(12), getJanuaryTime(13))

	for _, format := range formats {
		for fileName, content := range exportData(t, s, format) {
			for _, private := range []string{"Margaret", patient.Email, "07700", fixture.BirthDate, "SERIAL-77", "Wig fitting", s.Clinician.Name} {
				assert.NotContains(t, content, private, fileName)
			}
		}
	}
}

func TestRepeatedExportGivesSameBytes(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveEntry(patient, 12, fixture.BuildItem("fever", 1, fixture.BuildTemperature(38.2)))
	saveVitals(patient)
	saveSurvey(patient, startCycle(t, s, patient), true)
	otherCoordinator := s.CreateStaff(s.SiteID, api.RoleCoordinator)

	for _, format := range formats {
		first := s.Coordinator.Get(exportPath + format)
		first.RequireSuccess()
		s.SetTime(s.Now().Add(time.Hour))
		assert.Equal(t, first.Body, otherCoordinator.Get(exportPath+format).Body, format)
	}
}
