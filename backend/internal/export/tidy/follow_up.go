package tidy

import (
	"context"
	"encoding/json"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/export/archive"
	"calendula/internal/export/dataset"
)

func buildMissionsFile(d *dataset.Dataset) archive.File {
	type row = dataset.Mission
	return newDailyCSV("missions.csv", "One row for each item of self-care guidance that was assigned or done on a day.", dataset.NewSource(d, dataset.ListMissions),
		archive.NewColumn("guidance_id", "Identifies the guidance item in every version.", func(r row) uuid.UUID { return r.Guidance.ID }),
		archive.NewColumn("guidance_version", "The version that was done, or else assigned.", func(r row) int { return r.Guidance.Version }),
		archive.NewColumn("symptom_id", "The symptom that it addresses.", func(r row) string { return r.Guidance.Content.SymptomID }),
		archive.NewColumn("title", "The item's title.", func(r row) string { return r.Guidance.Content.Title }),
		archive.NewColumn("purpose", "self_care or get_help.", func(r row) string { return string(r.Guidance.Content.Purpose) }),
		archive.NewColumn("is_assigned", "It matches the day's final entry. False if it was done and an edit then removed it.", func(r row) bool { return r.IsAssigned }),
		archive.NewColumn("is_done", "The participant marked it done.", func(r row) bool { return r.DoneAt != nil }),
		archive.NewColumn("done_at", "When she did so, by the phone's clock, in UTC.", func(r row) *time.Time { return r.DoneAt }),
	)
}

type alertRow struct {
	dataset.Alert
	causeKeys, causeSummaries []string
}

func listAlerts(ctx context.Context, records *dataset.Records) (rows []alertRow, err error) {
	alerts, err := dataset.ListAlerts(ctx, records)
	for _, alert := range alerts {
		var causes []api.AlertCause
		if err := json.Unmarshal(alert.Row.Causes, &causes); err != nil {
			return nil, fmt.Errorf("decode causes of alert %s: %w", alert.Row.ID, err)
		}
		row := alertRow{Alert: alert}
		for _, cause := range causes {
			row.causeKeys, row.causeSummaries = append(row.causeKeys, cause.Key), append(row.causeSummaries, cause.Summary)
		}
		rows = append(rows, row)
	}
	return rows, err
}

func buildAlertsFile(d *dataset.Dataset) archive.File {
	type row = alertRow
	return newDailyCSV("alerts.csv", "One row for each alert, dated by its entry or reading.", dataset.NewSource(d, listAlerts),
		archive.NewColumn("alert_id", "Identifies the alert.", func(r row) uuid.UUID { return r.Row.ID }),
		archive.NewColumn("entry_id", "Joins entries.csv. Empty if a reading raised the alert.", func(r row) *uuid.UUID { return r.Row.EntryID }),
		archive.NewColumn("reading_id", "Joins readings.csv. Empty if an entry raised the alert.", func(r row) *uuid.UUID { return r.Row.ReadingID }),
		archive.NewColumn("urgency", "urgent or emergency.", func(r row) string { return r.Row.Urgency }),
		archive.NewColumn("cause_keys", "The rules that raised it, separated by |.", func(r row) string { return strings.Join(r.causeKeys, "|") }),
		archive.NewColumn("causes", "The same causes as staff saw them, separated by |.", func(r row) string { return strings.Join(r.causeSummaries, "|") }),
		archive.NewColumn("opened_at", "When the server opened it, in UTC.", func(r row) time.Time { return r.Row.OpenedAt }),
		archive.NewColumn("escalation_count", "How many times it was escalated.", func(r row) int { return r.Row.EscalationCount }),
		archive.NewColumn("status", "open or acknowledged.", func(r row) string { return r.Row.Status }),
		archive.NewColumn("acknowledged_at", "When it was acknowledged, in UTC.", func(r row) *time.Time { return r.Row.AcknowledgedAt }),
		archive.NewColumn("acknowledged_by", "The staff member's account id.", func(r row) *uuid.UUID { return r.Row.AcknowledgedBy }),
		archive.NewColumn("outcome", "advised_by_phone, clinic_visit, sent_to_hospital, already_in_care, not_reached, entered_by_mistake or other.", func(r row) string { return r.Row.Outcome }),
	)
}
