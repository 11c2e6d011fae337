package demo

import (
	"context"
	"fmt"
	"time"

	"calendula/dev/fixture"
	"calendula/internal/api"
)

// pastCall is a finished call. It was answered if missReason is empty.
type pastCall struct {
	patientIndex int
	direction    api.CallDirection
	mode         api.CallMode
	staff        *fixture.Person
	createdAt    time.Time
	duration     time.Duration
	missReason   api.CallMissReason
	isResolved   bool
}

func (s *site) loadCalls(ctx context.Context) error {
	getPastInstant := func(daysAgo, hour, minute int) time.Time {
		return s.getInstant(s.today.AddDate(0, 0, -daysAgo), hour, minute)
	}
	toPatient, toTeam := api.CallDirectionToPatient, api.CallDirectionToTeam
	voice, video, noAnswer := api.CallModeVoice, api.CallModeVideo, api.CallMissReasonNoAnswer
	const ringDuration = 45 * time.Second
	calls := []pastCall{
		{0, toPatient, video, &s.doctor, getPastInstant(22, 14, 5), 754 * time.Second, "", false},
		{0, toTeam, voice, nil, getPastInstant(17, 12, 41), ringDuration, noAnswer, true},
		{0, toPatient, voice, &s.nurse, getPastInstant(17, 13, 2), 318 * time.Second, "", false},
		{0, toTeam, video, &s.nurse, getPastInstant(2, 10, 20), 489 * time.Second, "", false},
		{1, toPatient, voice, &s.nurse, getPastInstant(6, 15, 30), 262 * time.Second, "", false},
		{3, toPatient, voice, &s.nurse, getPastInstant(1, 11, 15), ringDuration, noAnswer, false},
		{4, toTeam, voice, nil, s.deps.Now().Add(-35 * time.Minute), ringDuration, noAnswer, false},
	}
	for _, call := range calls {
		if err := s.insertCall(ctx, call); err != nil {
			return fmt.Errorf("insert call of %s: %w", s.patients[call.patientIndex].Code, err)
		}
	}
	return nil
}

func (s *site) insertCall(ctx context.Context, call pastCall) error {
	endedAt := call.createdAt.Add(call.duration)
	status := api.CallStatusMissed
	var staffID, startedAt, deliveredAt, resolvedAt, resolvedBy any
	if call.staff != nil {
		staffID = call.staff.AccountID
	}
	if call.missReason == "" {
		status, startedAt, deliveredAt = api.CallStatusEnded, call.createdAt, call.createdAt
	}
	if call.isResolved {
		resolvedAt, resolvedBy = endedAt.Add(26*time.Minute), s.nurse.AccountID
	}
	_, err := s.deps.Pool.Exec(ctx, `
		INSERT INTO call (
			id, participant_id, direction, mode, staff_id, status, miss_reason,
			created_at, ring_delivered_at, started_at, ended_at, resolved_at, resolved_by
		) VALUES (gen_random_uuid(), $1, $2, $3, $4, $5, nullif($6, ''), $7, $8, $9, $10, $11, $12)`,
		s.patients[call.patientIndex].ParticipantID, call.direction, call.mode, staffID, status, call.missReason,
		call.createdAt, deliveredAt, startedAt, endedAt, resolvedAt, resolvedBy)
	return err
}
