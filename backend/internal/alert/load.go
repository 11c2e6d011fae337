package alert

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/api"
	"calendula/internal/db"
)

// loadAlerts returns the alerts with those ids, in the same order. It checks no access.
func loadAlerts(ctx context.Context, queries *db.Queries, ids []uuid.UUID) ([]api.Alert, error) {
	rows, err := queries.ListAlertDetails(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("read alerts: %w", err)
	}
	repeats, err := loadRepeats(ctx, queries, ids)
	if err != nil {
		return nil, err
	}
	alerts := make([]api.Alert, len(rows))
	for index, row := range rows {
		alert, err := buildAlert(row)
		if err != nil {
			return nil, fmt.Errorf("decode alert %s: %w", row.Alert.ID, err)
		}
		alert.RepeatOf = repeats[alert.ID]
		if alert.PendingPhotoIds, err = ListPendingPhotoIDs(ctx, queries, alert.Participant.ID, alert.PhotoIds); err != nil {
			return nil, err
		}
		alerts[index] = alert
	}
	return alerts, nil
}

// ListPendingPhotoIDs returns those of photoIDs that the participant has not uploaded.
func ListPendingPhotoIDs(ctx context.Context, queries *db.Queries, participantID uuid.UUID, photoIDs []uuid.UUID) ([]uuid.UUID, error) {
	if len(photoIDs) == 0 {
		return []uuid.UUID{}, nil
	}
	pendingIDs, err := queries.ListPendingPhotoIDs(ctx, db.ListPendingPhotoIDsParams{Ids: photoIDs, ParticipantID: participantID})
	if err != nil {
		return nil, fmt.Errorf("list pending photos of participant %s: %w", participantID, err)
	}
	return pendingIDs, nil
}

// SortCauses moves emergencies first and temperatures next, since the patient list shows one cause.
func SortCauses(causes []api.AlertCause) {
	getRank := func(cause api.AlertCause) int {
		switch {
		case cause.Urgency == api.UrgencyEmergency:
			return 0
		case strings.HasSuffix(cause.Key, "_temperature"):
			return 1
		}
		return 2
	}
	slices.SortStableFunc(causes, func(a, b api.AlertCause) int { return getRank(a) - getRank(b) })
}

func loadRepeats(ctx context.Context, queries *db.Queries, ids []uuid.UUID) (map[uuid.UUID]*api.AlertRepeat, error) {
	rows, err := queries.ListRepeatedAlerts(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("read earlier alerts: %w", err)
	}
	repeats := map[uuid.UUID]*api.AlertRepeat{}
	for _, row := range rows {
		repeats[row.RepeatID] = &api.AlertRepeat{Date: types.Date{Time: row.Date}, Acknowledgement: buildAcknowledgement(row.Alert, row.StaffName)}
	}
	return repeats, nil
}

func buildAlert(row db.ListAlertDetailsRow) (api.Alert, error) {
	alert := api.Alert{
		ID: row.Alert.ID, Status: api.AlertStatus(row.Alert.Status), Urgency: api.Urgency(row.Alert.Urgency), Version: row.Alert.Version,
		EntryID: row.Alert.EntryID, ReadingID: row.Alert.ReadingID, Date: types.Date{Time: row.Date},
		OpenedAt: row.Alert.OpenedAt, EscalationCount: row.Alert.EscalationCount, PhotoIds: []uuid.UUID{},
		Participant: api.ParticipantIdentity{
			ID: row.Participant.ID, ParticipantCode: row.Participant.ParticipantCode, Name: row.Participant.Name,
			Phone: row.Participant.Phone, Status: api.ParticipantStatus(row.Participant.Status),
		},
	}
	if alert.Status == api.AlertStatusOpen {
		alert.EscalatesAt = &row.EscalatesAt
	} else {
		alert.Acknowledgement = new(buildAcknowledgement(row.Alert, row.StaffName))
	}
	if err := json.Unmarshal(row.Alert.Causes, &alert.Causes); err != nil {
		return api.Alert{}, err
	}
	SortCauses(alert.Causes)
	if row.EntryItems == nil {
		return alert, nil
	}
	var items []api.SymptomItem
	if err := json.Unmarshal(row.EntryItems, &items); err != nil {
		return api.Alert{}, err
	}
	for _, item := range items {
		alert.PhotoIds = append(alert.PhotoIds, item.PhotoIds...)
	}
	return alert, nil
}

func buildAcknowledgement(alert db.Alert, staffName *string) api.AlertAcknowledgement {
	return api.AlertAcknowledgement{
		StaffName: getOrDefault(staffName, ""), AcknowledgedAt: getOrDefault(alert.AcknowledgedAt, alert.UpdatedAt),
		Outcome: api.AlertOutcome(getOrDefault(alert.Outcome, string(api.AlertOutcomeOther))), Note: alert.Note,
	}
}
