package reading_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/api"
)

func buildManual(recordedAt time.Time, systolic, diastolic int) api.ReadingWrite {
	return api.ReadingWrite{
		ID: uuid.New(), RecordedAt: recordedAt, SentAt: recordedAt, TimeZone: "Europe/London",
		Source: api.ReadingSourceManual, Systolic: systolic, Diastolic: diastolic, Pulse: new(70),
	}
}

// buildImported returns a reading with no timestamp if deviceTime is empty.
func buildImported(recordedAt time.Time, deviceTime string) api.ReadingWrite {
	write := buildManual(recordedAt, 120, 80)
	write.Source, write.DeviceSerial = api.ReadingSourceDevice, new("5181000124")
	if deviceTime != "" {
		write.DeviceTime = &deviceTime
	}
	return write
}

func saveReadings(patient *servertest.Client, writes ...api.ReadingWrite) {
	for _, write := range writes {
		patient.Post("/readings", write).RequireSuccess()
	}
}

func listReadings(patient *servertest.Client) []api.Reading {
	return servertest.Decode[api.ReadingPage](patient.Get("/readings")).Items
}

func TestSaveReadingStoresManualValues(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	write := buildManual(s.Now(), 120, 80)

	saveReadings(patient, write)

	assert.JSONEq(t, `{"items": [{
		"id": "`+write.ID.String()+`", "date": "2027-01-12", "measuredAt": "2027-01-12T10:00:00Z", "timeQuality": "exact",
		"systolic": 120, "diastolic": 80, "pulse": 70, "source": "manual", "isUrgent": false
	}]}`, string(patient.Get("/readings").Body))
}

func TestSaveReadingRefusesInvalidWrite(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	withoutSerial, manualWithTime := buildImported(s.Now(), ""), buildManual(s.Now(), 120, 80)
	withoutSerial.DeviceSerial, manualWithTime.DeviceTime = nil, new("2027-01-12T09:00:00")
	cases := []struct {
		write       api.ReadingWrite
		code, field string
	}{
		{buildManual(s.Now(), 90, 120), "systolic_not_above_diastolic", "systolic"},
		{buildManual(s.Now(), 261, 120), "out_of_range", "systolic"},
		{buildImported(s.Now(), "2027-02-30T08:00:00"), "invalid_field", "deviceTime"},
		{withoutSerial, "invalid_field", "deviceSerial"},
		{manualWithTime, "invalid_field", "deviceTime"},
	}

	for _, testCase := range cases {
		assert.Equal(t, testCase.field, patient.Post("/readings", testCase.write).RequireProblem(http.StatusUnprocessableEntity, testCase.code))
	}
	assert.Zero(t, s.CountRows("reading"))
}

func TestSaveReadingIgnoresRepeatedID(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	write := buildManual(s.Now(), 185, 95)

	saveReadings(s.CreatePatient(), write, write)

	assert.Equal(t, 1, s.CountRows("reading"))
	assert.Equal(t, 1, s.CountRows("alert"))
	assert.Equal(t, 1, s.CountRows("audit_event WHERE action = 'reading.save'"))
}

func TestSaveReadingRefusesIDOfOtherParticipant(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	write := buildManual(s.Now(), 120, 80)
	saveReadings(s.CreatePatient(), write)

	s.CreatePatient().Post("/readings", write).RequireProblem(http.StatusUnprocessableEntity, "id_in_use")
}

func TestSaveReadingAcknowledgesDuplicateFromAnotherTimeZone(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient := s.CreatePatient()
	saveReadings(patient, buildImported(s.Now(), "2027-01-12T09:30:05"))
	duplicate := buildImported(s.Now(), "2027-01-12T09:30:05")
	duplicate.TimeZone = "Europe/Paris"

	receipt := servertest.Decode[api.WriteReceipt](patient.Post("/readings", duplicate))

	assert.Equal(t, duplicate.ID, receipt.ID)
	assert.Equal(t, 1, s.CountRows("reading"))
}

func TestSaveReadingKeepsEveryReadingWithoutTimestamp(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveReadings(s.CreatePatient(), buildImported(s.Now(), ""), buildImported(s.Now(), ""))

	assert.Equal(t, 2, s.CountRows("reading WHERE time_quality = 'estimated'"))
}

func TestSaveReadingDatesMonitorTime(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	cases := []struct {
		name, timeZone, deviceTime, date, measuredAt string
		quality                                      api.ReadingTimeQuality
	}{
		{"yesterday", "Europe/London", "2027-01-11T23:50:00", "2027-01-11", "2027-01-11T23:50:00Z", "exact"},
		{"east of UTC", "Asia/Seoul", "2027-01-12T07:00:00", "2027-01-12", "2027-01-11T22:00:00Z", "exact"},
		{"slightly ahead", "Europe/London", "2027-01-12T10:02:00", "2027-01-12", "2027-01-12T10:02:00Z", "exact"},
		{"future", "Europe/London", "2031-05-01T08:00:00", "2027-01-12", "2027-01-12T10:00:00Z", "unreliable"},
		{"before enrolment", "Europe/London", "2026-12-01T08:00:00", "2026-12-01", "2026-12-01T08:00:00Z", "unreliable"},
	}

	for _, testCase := range cases {
		patient, write := s.CreatePatient(), buildImported(s.Now(), testCase.deviceTime)
		write.TimeZone = testCase.timeZone
		saveReadings(patient, write)

		stored := listReadings(patient)[0]
		assert.Equal(t, testCase.date, stored.Date.String(), testCase.name)
		assert.Equal(t, testCase.measuredAt, stored.MeasuredAt.Format(time.RFC3339), testCase.name)
		assert.Equal(t, testCase.quality, stored.TimeQuality, testCase.name)
	}
}

func TestSaveReadingAlertsDespitePhoneClockInFuture(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)

	saveReadings(s.CreatePatient(), buildManual(s.Now().AddDate(1, 0, 0), 190, 100))

	assert.Equal(t, 1, s.CountRows("reading WHERE time_quality = 'unreliable' AND date = '2027-01-12'"))
	assert.Equal(t, 1, s.CountRows("alert"))
}

func TestSaveReadingOpensAlertAtThreshold(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	write := buildManual(s.Now(), 180, 100)

	saveReadings(s.CreatePatient(), buildManual(s.Now(), 179, 100), write)

	require.Equal(t, 1, s.CountRows("alert"))
	assert.Equal(t, 1, s.CountRows("alert WHERE reading_id = $1 AND causes->0->>'summary' = 'High blood pressure 180/100 mmHg'", write.ID))
}

func TestSaveReadingUsesSiteThresholds(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.Exec("UPDATE site SET low_systolic = 100")

	saveReadings(s.CreatePatient(), buildManual(s.Now(), 100, 60))

	assert.Equal(t, 1, s.CountRows("alert"))
}

func TestAlertNamesTimeOfStoredReading(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	write := buildImported(s.Now(), "2027-01-11T20:15:00")
	write.Pulse = new(130)

	saveReadings(s.CreatePatient(), write)

	assert.Equal(t, 1, s.CountRows("alert WHERE causes->0->>'summary' = 'Fast pulse 130 bpm (measured 11 Jan, 20:15)'"))
}

func TestSaveReadingNotifiesCareTeam(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	patient, socket := s.CreatePatient(), s.Clinician.OpenSocket()
	write := buildManual(s.Now(), 120, 80)

	saveReadings(patient, write)

	assert.Equal(t, write.ID.String(), socket.WaitForEvent("reading:saved")["readingId"])
}
