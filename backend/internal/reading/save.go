package reading

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/localtime"
	"calendula/internal/problem"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// maxUnlabelledAge is the age beyond which an alert says when its reading was measured.
const maxUnlabelledAge = time.Hour

// Save stores write for the calling participant, with its alert and audit row. It stores nothing
// for a repeated id, or for a reading that the same monitor has already delivered.
func Save(ctx context.Context, deps *service.Dependencies, write api.ReadingWrite) error {
	values := Values{Systolic: write.Systolic, Diastolic: write.Diastolic, Pulse: write.Pulse}
	if err := Validate(values); err != nil {
		return err
	}
	if err := validateSource(write); err != nil {
		return err
	}
	return deps.RunTx(ctx, func(tx service.Tx) error {
		return storeReading(ctx, tx, access.GetPrincipal(ctx).ParticipantID, write, values)
	})
}

func validateSource(write api.ReadingWrite) error {
	isFromDevice := write.Source == api.ReadingSourceDevice
	if isFromDevice != (write.DeviceSerial != nil) {
		return problem.Invalid("deviceSerial", "invalid_field", "deviceSerial is required if and only if source is device")
	}
	if !isFromDevice && write.DeviceTime != nil {
		return problem.Invalid("deviceTime", "invalid_field", "deviceTime is allowed only if source is device")
	}
	return nil
}

// auditedReading is the part of a reading that the audit trail shows.
type auditedReading struct {
	Values
	Source     api.ReadingSource `json:"source"`
	MeasuredAt time.Time         `json:"measuredAt"`
}

func storeReading(ctx context.Context, tx service.Tx, participantID uuid.UUID, write api.ReadingWrite, values Values) error {
	settings, err := tx.GetReadingContext(ctx, participantID)
	if err != nil {
		return fmt.Errorf("read thresholds: %w", err)
	}
	timing, err := resolveTiming(write, settings.EnrolledAt, tx.Now)
	if err != nil {
		return err
	}
	causes := FindCauses(values, Thresholds{settings.HighSystolic, settings.HighDiastolic, settings.LowSystolic, settings.HighPulse})
	_, utcOffsetSeconds := write.RecordedAt.Zone()
	rowCount, err := tx.InsertReading(ctx, db.InsertReadingParams{
		ID: write.ID, ParticipantID: participantID,
		Date: localtime.GetDate(timing.measuredAt), MeasuredAt: timing.measuredAt, TimeQuality: string(timing.quality),
		Systolic: values.Systolic, Diastolic: values.Diastolic, Pulse: values.Pulse, IsUrgent: len(causes) > 0,
		Source: string(write.Source), DeviceSerial: write.DeviceSerial, DeviceTime: write.DeviceTime,
		RecordedAt: write.RecordedAt, UtcOffsetMinutes: utcOffsetSeconds / 60, TimeZone: write.TimeZone,
		ReceivedAt: tx.Now, ClockSkewSeconds: write.SentAt.Unix() - tx.Now.Unix(),
	})
	if err != nil {
		return fmt.Errorf("insert reading %s: %w", write.ID, err)
	}
	if rowCount == 0 {
		return requireOwnID(ctx, tx, participantID, write.ID)
	}
	err = audit.Record(ctx, tx, audit.Event{
		Action: "reading.save", ParticipantID: participantID, ResourceID: write.ID.String(),
		After: auditedReading{values, write.Source, timing.measuredAt.UTC()},
	})
	if err != nil {
		return err
	}
	for index := range causes {
		causes[index].Summary += describeAge(timing, tx.Now)
	}
	if err := alert.Raise(ctx, tx, alert.Source{ParticipantID: participantID, ReadingID: &write.ID}, causes); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, tx.Queries, "reading:saved", participantID, realtime.IDs{"readingId": write.ID})
}

func requireOwnID(ctx context.Context, tx service.Tx, participantID, readingID uuid.UUID) error {
	isIDInUse, err := tx.IsReadingOfOtherParticipant(ctx, db.IsReadingOfOtherParticipantParams{ID: readingID, ParticipantID: participantID})
	if err != nil {
		return fmt.Errorf("read owner of reading %s: %w", readingID, err)
	}
	if isIDInUse {
		return problem.Invalid("id", "id_in_use", "id %s belongs to another participant's reading", readingID)
	}
	return nil
}

// describeAge returns a suffix for an alert's summary, which is empty for a reading just measured.
func describeAge(timing timing, now time.Time) string {
	switch {
	case timing.quality != api.ReadingTimeQualityExact:
		return " (time of measurement uncertain)"
	case now.Sub(timing.measuredAt) > maxUnlabelledAge:
		return timing.measuredAt.Format(" (measured 2 Jan, 15:04)")
	default:
		return ""
	}
}
