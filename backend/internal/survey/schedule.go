package survey

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/cycle"
	"calendula/internal/db"
	"calendula/internal/localtime"
)

// windowDays is the number of cycle days, from day 1, on which a survey is open.
const windowDays = 7

// The values of survey.status. Clients never receive a cancelled survey.
const (
	statusScheduled = string(api.SurveyStatusScheduled)
	statusDue       = string(api.SurveyStatusDue)
	statusDraft     = string(api.SurveyStatusDraft)
	statusSubmitted = string(api.SurveyStatusSubmitted)
	statusMissed    = string(api.SurveyStatusMissed)
	statusCancelled = "cancelled"
)

// schedule is what decides one participant's surveys at one instant.
type schedule struct {
	participantID uuid.UUID
	siteID        uuid.UUID
	today         time.Time
	// exitDate is the day on which she withdrew or completed the trial, or the zero time.
	exitDate time.Time
	cycles   []db.Cycle
	// stored holds her survey rows by cycle id.
	stored map[uuid.UUID]db.Survey
}

func loadSchedule(ctx context.Context, queries *db.Queries, participantID uuid.UUID, now time.Time) (schedule, error) {
	participant, err := queries.GetSurveyParticipant(ctx, participantID)
	if err != nil {
		return schedule{}, fmt.Errorf("read participant %s: %w", participantID, err)
	}
	s := schedule{
		participantID: participantID, siteID: participant.SiteID,
		today: localtime.GetDateInZone(now, participant.TimeZone), stored: map[uuid.UUID]db.Survey{},
	}
	status := api.ParticipantStatus(participant.Status)
	if status == api.ParticipantStatusWithdrawn || status == api.ParticipantStatusCompleted {
		s.exitDate = localtime.GetDateInZone(participant.StatusChangedAt, participant.TimeZone)
	}
	if s.cycles, err = queries.ListCycles(ctx, participantID); err != nil {
		return schedule{}, fmt.Errorf("list cycles: %w", err)
	}
	rows, err := queries.ListStoredSurveys(ctx, participantID)
	if err != nil {
		return schedule{}, fmt.Errorf("list surveys: %w", err)
	}
	for _, row := range rows {
		s.stored[row.CycleID] = row
	}
	return s, nil
}

// listSurveys returns the surveys as they stand today, by due date, whether or not the stored rows
// have caught up. Reads use it directly, so a delayed job never shows a closed survey as open.
func (s schedule) listSurveys() []db.Survey {
	var surveys []db.Survey
	for _, planned := range s.cycles {
		surveys = append(surveys, s.buildSurvey(planned))
	}
	for cycleID, row := range s.stored {
		if slices.ContainsFunc(s.cycles, func(planned db.Cycle) bool { return planned.ID == cycleID }) {
			continue
		}
		if row.Status != statusSubmitted {
			row.Status = statusCancelled
		}
		surveys = append(surveys, row)
	}
	slices.SortStableFunc(surveys, func(a, b db.Survey) int { return a.DueDate.Compare(b.DueDate) })
	return surveys
}

func (s schedule) buildSurvey(planned db.Cycle) db.Survey {
	survey, isStored := s.stored[planned.ID]
	if !isStored {
		survey = db.Survey{ParticipantID: s.participantID, CycleID: planned.ID, DueDate: planned.StartDate}
	}
	survey.CycleNumber = planned.Number
	if survey.Status == statusSubmitted {
		return survey
	}
	if !survey.DueDate.Equal(planned.StartDate) {
		survey.EarlierDueDates = append(slices.Clone(survey.EarlierDueDates), survey.DueDate)
		survey.DueDate = planned.StartDate
	}
	survey.Status = getUnsubmittedStatus(survey.DueDate, s.today, survey.WriteID != nil)
	if !s.exitDate.IsZero() && survey.DueDate.After(s.exitDate) {
		survey.Status = statusCancelled
	}
	return survey
}

func getUnsubmittedStatus(dueDate, today time.Time, hasDraft bool) string {
	switch {
	case today.Before(dueDate):
		return statusScheduled
	case today.After(getLastDate(dueDate)):
		return statusMissed
	case hasDraft:
		return statusDraft
	default:
		return statusDue
	}
}

func getLastDate(dueDate time.Time) time.Time { return dueDate.AddDate(0, 0, windowDays-1) }

// findWindow returns the present or earlier due date of survey whose window contains date.
func findWindow(survey db.Survey, date time.Time) (dueDate time.Time, isFound bool) {
	for _, dueDate := range append([]time.Time{survey.DueDate}, survey.EarlierDueDates...) {
		if _, isOpen := cycle.GetDay(dueDate, windowDays, date); isOpen {
			return dueDate, true
		}
	}
	return time.Time{}, false
}
