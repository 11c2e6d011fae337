package export_test

import (
	"archive/zip"
	"bytes"
	"encoding/csv"
	"io/fs"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/api"
)

const exportPath = "/exports/trial-data?format="

// files holds an archive's members by name.
type files map[string]string

func readArchive(t *testing.T, response servertest.Response) files {
	t.Helper()
	response.RequireSuccess()
	archive, err := zip.NewReader(bytes.NewReader(response.Body), int64(len(response.Body)))
	require.NoError(t, err)
	contents := files{}
	for _, member := range archive.File {
		content, err := fs.ReadFile(archive, member.Name)
		require.NoError(t, err)
		contents[member.Name] = string(content)
	}
	return contents
}

// exportData takes a format, optionally followed by further query parameters.
func exportData(t *testing.T, s *servertest.Server, query string) files {
	t.Helper()
	return readArchive(t, s.Coordinator.Get(exportPath+query))
}

// selectColumns returns each row of a CSV file as the named cells joined by "|".
func (f files) selectColumns(t *testing.T, fileName string, columns ...string) []string {
	t.Helper()
	records, err := csv.NewReader(strings.NewReader(f[fileName])).ReadAll()
	require.NoError(t, err)
	rows := []string{}
	for _, record := range records[1:] {
		var cells []string
		for _, column := range columns {
			require.Contains(t, records[0], column)
			cells = append(cells, record[slices.Index(records[0], column)])
		}
		rows = append(rows, strings.Join(cells, "|"))
	}
	return rows
}

func createPatient(s *servertest.Server, code string) *servertest.Client {
	return s.CreateParticipant(fixture.Participant{
		SiteID: s.SiteID, Code: code, Name: "Margaret Ellis", CareTeamIDs: []uuid.UUID{s.Clinician.AccountID},
	})
}

// getJanuaryTime returns 10:00 on a day of the month in which the test server's clock starts.
func getJanuaryTime(day int) time.Time {
	return time.Date(2027, time.January, day, 10, 0, 0, 0, time.UTC)
}

func saveEntry(patient *servertest.Client, day int, items ...api.SymptomItem) api.EntryReceipt {
	return servertest.Decode[api.EntryReceipt](patient.Post("/entries", fixture.BuildEntry(getJanuaryTime(day), items...)))
}

// postWrite sends fields in a write envelope dated 12 January.
func postWrite(patient *servertest.Client, path string, fields map[string]any) {
	fields["id"], fields["timeZone"] = uuid.New(), "Europe/London"
	fields["recordedAt"], fields["sentAt"] = servertest.StartTime, servertest.StartTime
	patient.Post(path, fields).RequireSuccess()
}

func saveVitals(patient *servertest.Client) {
	postWrite(patient, "/readings", map[string]any{
		"source": "device", "systolic": 120, "diastolic": 80, "pulse": 70, "deviceSerial": "SERIAL-77", "deviceTime": "2027-01-12T09:30:00",
	})
	postWrite(patient, "/readings/steps", map[string]any{
		"firstSignInDate": "2027-01-11", "totals": []map[string]any{{"date": "2027-01-12", "steps": 4200}},
	})
}

// startCycle gives the patient a 21-day cycle 1 from 10 January.
func startCycle(t *testing.T, s *servertest.Server, patient *servertest.Client) uuid.UUID {
	t.Helper()
	cycleID, err := fixture.CreateCycle(t.Context(), s.Deps, patient.ParticipantID, 1, getJanuaryTime(10), 21, "AC")
	require.NoError(t, err)
	return cycleID
}

// saveSurvey answers the first two of twelve questions, which scores 62.5.
func saveSurvey(patient *servertest.Client, cycleID uuid.UUID, isSubmitted bool) {
	postWrite(patient, "/surveys", map[string]any{
		"cycleId": cycleID, "questionSetVersion": 1, "isSubmitted": isSubmitted,
		"answers": []api.SurveyAnswer{{QuestionID: "strength", Value: 2}, {QuestionID: "discomfort", Value: 1}},
	})
}

func annotateEntry(s *servertest.Server, patient *servertest.Client, entryID uuid.UUID, text string) {
	s.Clinician.Post("/participants/"+patient.ParticipantID.String()+"/entries/"+entryID.String()+"/annotations", map[string]string{"text": text}).RequireSuccess()
}

func buildFahrenheit(degrees float64) api.Answer {
	return api.Answer{QuestionID: "temperature", Number: &degrees, Unit: new(api.TemperatureUnitF)}
}
