package participant

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/db"
	"calendula/internal/localtime"
)

const recentDayCount = 7

type rowsByID map[uuid.UUID]*api.ParticipantRow

// loadRows returns the list's rows for those participants, in the same order.
func loadRows(ctx context.Context, queries *db.Queries, ids []uuid.UUID, now time.Time) ([]api.ParticipantRow, error) {
	details, err := queries.ListParticipantDetails(ctx, db.ListParticipantDetailsParams{Ids: ids, AccountID: access.GetPrincipal(ctx).AccountID, Now: now})
	if err != nil {
		return nil, fmt.Errorf("read participants: %w", err)
	}
	rows, byID := make([]api.ParticipantRow, len(details)), rowsByID{}
	for index, detail := range details {
		rows[index] = buildRow(detail, now)
		if rows[index].GradeRises, err = loadGradeRises(ctx, queries, detail); err != nil {
			return nil, err
		}
		byID[detail.Participant.ID] = &rows[index]
	}
	if err := addRecentGrades(ctx, queries, ids, byID, now); err != nil {
		return nil, err
	}
	if err := addOpenCauses(ctx, queries, ids, byID); err != nil {
		return nil, err
	}
	return rows, addMissedCalls(ctx, queries, ids, byID)
}

func buildRow(source db.ListParticipantDetailsRow, now time.Time) api.ParticipantRow {
	detail := buildDetail(source, now)
	row := api.ParticipantRow{
		ID: detail.ID, ParticipantCode: detail.ParticipantCode, Name: detail.Name, Phone: detail.Phone, Status: detail.Status,
		TimeZone: detail.TimeZone, Today: detail.Today, Cycle: detail.Cycle,
		WithdrawalRequestedAt: detail.WithdrawalRequestedAt, AbsentUntil: detail.AbsentUntil,
		RecentGrades: make([]*int, recentDayCount), OpenAlertCauses: []api.AlertCause{},
		LatestRecordedAt: source.LatestRecordedAt, IsUnreviewed: isUnreviewed(source.Participant.DiaryUpdatedAt, source.ReviewedThrough),
		RecordedDayCount: source.RecordedDayCount, ExpectedDayCount: countExpectedDays(source, now),
	}
	if source.DaysWithoutRecord >= flaggedDayCount {
		row.DaysWithoutRecord = &source.DaysWithoutRecord
	}
	return row
}

// countExpectedDays counts from a participant's first entry to yesterday, or to the day before she
// stopped being active. The last day counts too once she has recorded it.
func countExpectedDays(source db.ListParticipantDetailsRow, now time.Time) int {
	participant := source.Participant
	if source.FirstEntryDate == nil || participant.LatestEntryDate == nil {
		return 0
	}
	end := now
	if participant.Status != string(api.ParticipantStatusActive) {
		end = participant.StatusChangedAt
	}
	return max(
		localtime.CountDays(*source.FirstEntryDate, localtime.GetDateInZone(end, participant.TimeZone)),
		localtime.CountDays(*source.FirstEntryDate, *participant.LatestEntryDate)+1,
	)
}

// loadGradeRises names an active participant's risen symptoms, highest grade first.
func loadGradeRises(ctx context.Context, queries *db.Queries, source db.ListParticipantDetailsRow) ([]api.ParticipantGradeRise, error) {
	participant, rises := source.Participant, []api.ParticipantGradeRise{}
	if participant.GradeRises == nil || source.LatestCatalogueVersion == nil || participant.Status != string(api.ParticipantStatusActive) {
		return rises, nil
	}
	if err := json.Unmarshal(participant.GradeRises, &rises); err != nil {
		return nil, fmt.Errorf("decode grade rises of participant %s: %w", participant.ID, err)
	}
	symptoms, err := catalogue.Load(ctx, queries, participant.SiteID, *source.LatestCatalogueVersion)
	if err != nil {
		return nil, err
	}
	for index, rise := range rises {
		symptom, _ := catalogue.FindSymptom(symptoms, rise.SymptomID)
		rises[index].SymptomName = cmp.Or(symptom.Name, rise.SymptomID)
	}
	slices.SortStableFunc(rises, func(a, b api.ParticipantGradeRise) int { return b.ToGrade - a.ToGrade })
	return rises, nil
}

func addRecentGrades(ctx context.Context, queries *db.Queries, ids []uuid.UUID, rows rowsByID, now time.Time) error {
	// One day more than is shown, for participants whose date is behind UTC's.
	fromDate := localtime.GetDate(now.UTC()).AddDate(0, 0, -recentDayCount)
	grades, err := queries.ListParticipantRecentGrades(ctx, db.ListParticipantRecentGradesParams{Ids: ids, FromDate: fromDate})
	if err != nil {
		return fmt.Errorf("list recent grades: %w", err)
	}
	for _, grade := range grades {
		row := rows[grade.ParticipantID]
		if daysAgo := localtime.CountDays(grade.Date, row.Today.Time); daysAgo >= 0 && daysAgo < recentDayCount {
			row.RecentGrades[recentDayCount-1-daysAgo] = &grade.MaxGrade
		}
	}
	return nil
}

func addOpenCauses(ctx context.Context, queries *db.Queries, ids []uuid.UUID, rows rowsByID) error {
	alerts, err := queries.ListParticipantOpenCauses(ctx, ids)
	if err != nil {
		return fmt.Errorf("list open alerts: %w", err)
	}
	for _, open := range alerts {
		var causes []api.AlertCause
		if err := json.Unmarshal(open.Causes, &causes); err != nil {
			return fmt.Errorf("decode alert causes of participant %s: %w", open.ParticipantID, err)
		}
		row := rows[open.ParticipantID]
		row.OpenAlertCauses = append(row.OpenAlertCauses, causes...)
		alert.SortCauses(row.OpenAlertCauses)
	}
	return nil
}

func addMissedCalls(ctx context.Context, queries *db.Queries, ids []uuid.UUID, rows rowsByID) error {
	calls, err := queries.ListParticipantMissedCalls(ctx, ids)
	if err != nil {
		return fmt.Errorf("list missed calls: %w", err)
	}
	for _, call := range calls {
		rows[call.ParticipantID].MissedCallAt = &call.MissedAt
	}
	return nil
}
