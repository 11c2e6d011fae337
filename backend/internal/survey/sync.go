package survey

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// SyncWithCycles brings a participant's unanswered surveys into line with her cycles and today's
// date. Call it in the transaction that changes them, after the change. A submitted survey keeps
// its due date and answers, even if its cycle is deleted.
func SyncWithCycles(ctx context.Context, tx service.Tx, participantID uuid.UUID) error {
	_, err := syncSurveys(ctx, tx, participantID)
	return err
}

// syncSurveys locks the participant, stores her surveys as they stand today and returns the schedule.
func syncSurveys(ctx context.Context, tx service.Tx, participantID uuid.UUID) (schedule, error) {
	if err := tx.LockSurveyParticipant(ctx, participantID); err != nil {
		return schedule{}, fmt.Errorf("lock participant %s: %w", participantID, err)
	}
	s, err := loadSchedule(ctx, tx.Queries, participantID, tx.Now)
	if err != nil {
		return schedule{}, err
	}
	hasChanged := false
	for _, survey := range s.listSurveys() {
		stored := s.stored[survey.CycleID]
		if getTiming(stored) == getTiming(survey) {
			continue
		}
		if err := storeTiming(ctx, tx, stored, survey); err != nil {
			return schedule{}, err
		}
		s.stored[survey.CycleID], hasChanged = survey, true
	}
	if !hasChanged {
		return s, nil
	}
	return s, publishChange(ctx, tx, participantID)
}

// timing is the part of a survey that follows its cycle.
type timing struct {
	CycleNumber int    `json:"cycleNumber"`
	DueDate     string `json:"dueDate"`
	Status      string `json:"status"`
}

func getTiming(survey db.Survey) timing {
	return timing{survey.CycleNumber, survey.DueDate.Format(time.DateOnly), survey.Status}
}

// storeTiming writes survey's timing. stored is the zero value if the survey has no row yet.
func storeTiming(ctx context.Context, tx service.Tx, stored, survey db.Survey) error {
	var err error
	if survey.Status == statusSubmitted {
		err = tx.RenumberSurvey(ctx, db.RenumberSurveyParams{CycleID: survey.CycleID, CycleNumber: survey.CycleNumber})
	} else {
		err = tx.StoreSurveySchedule(ctx, db.StoreSurveyScheduleParams{
			ParticipantID: survey.ParticipantID, CycleID: survey.CycleID, CycleNumber: survey.CycleNumber,
			DueDate: survey.DueDate, EarlierDueDates: survey.EarlierDueDates, Status: survey.Status,
		})
	}
	if err != nil {
		return fmt.Errorf("store survey of cycle %s: %w", survey.CycleID, err)
	}
	event := audit.Event{
		Action: "survey.schedule", ParticipantID: survey.ParticipantID, ResourceID: survey.CycleID.String(), After: getTiming(survey),
	}
	if stored.Status != "" {
		event.Before = getTiming(stored)
	}
	return audit.Record(ctx, tx, event)
}

func publishChange(ctx context.Context, tx service.Tx, participantID uuid.UUID) error {
	if err := realtime.Publish(ctx, tx.Queries, changedEvent, nil, realtime.ParticipantRoom(participantID)); err != nil {
		return err
	}
	return realtime.PublishToCareTeam(ctx, tx.Queries, changedEvent, participantID, nil)
}
