package export

import (
	"context"
	"time"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/export/archive"
)

const auditBatchSize = 500

// ExportAuditTrail streams the events that match a filter, newest first.
func (h *Handler) ExportAuditTrail(ctx context.Context, request api.ExportAuditTrailRequestObject) (api.ExportAuditTrailResponseObject, error) {
	params := request.Params
	filter := audit.Filter{ParticipantCode: params.ParticipantCode, From: params.From, To: params.To, Actions: params.Action, StaffID: params.StaffID}
	details := api.ExportDetails{
		Content: api.ExportDetailsContentAudit, ParticipantCode: params.ParticipantCode, From: params.From, To: params.To, Actions: params.Action, StaffID: params.StaffID,
	}
	return h.newDownload(ctx, details, func(snapshot *db.Queries) (contents, error) {
		reader, err := audit.NewReader(ctx, snapshot, access.GetPrincipal(ctx).SiteID, filter)
		if err != nil {
			return contents{}, err
		}
		return contents{files: archive.AppendDictionary(buildAuditFile(reader)), participantID: reader.GetParticipantID()}, nil
	}), nil
}

func buildAuditFile(reader *audit.Reader) archive.File {
	type row = api.AuditEvent
	source := func(ctx context.Context, emit func([]row) error) error {
		var beforeID *int64
		for {
			page, err := reader.ReadPage(ctx, beforeID, auditBatchSize)
			if err != nil {
				return err
			}
			if err := emit(page.Items); err != nil || page.NextBefore == nil {
				return err
			}
			beforeID = page.NextBefore
		}
	}
	return archive.NewCSV("audit_trail.csv", "One row for each audited action, newest first.", source,
		archive.NewColumn("event_id", "Increases in the order of writing. Other sites and rolled-back writes leave gaps.", func(r row) int64 { return r.ID }),
		archive.NewColumn("occurred_at", "When it happened, by the server's clock, in UTC.", func(r row) time.Time { return r.OccurredAt }),
		archive.NewColumn("actor_role", "patient, clinician, coordinator, or system for a job or a subcommand.", func(r row) string { return string(getActor(r).Role) }),
		archive.NewColumn("actor_name", "A staff member's current name, or a participant's code.", func(r row) string { return getActor(r).Name }),
		archive.NewColumn("actor_id", "The actor's account id.", getActorID),
		archive.NewColumn("action", "What was done, as resource.verb.", func(r row) string { return r.Action }),
		archive.NewColumn("participant_code", "The participant whom it concerns, if any.", func(r row) string { return r.ParticipantCode }),
		archive.NewColumn("resource_id", "The record that was written, or what was viewed.", func(r row) string { return r.ResourceID }),
		archive.NewColumn("before", "The earlier value, as JSON.", func(r row) string { return string(r.Before) }),
		archive.NewColumn("after", "The new value, as JSON.", func(r row) string { return string(r.After) }),
		archive.NewColumn("reason", "The reason that the actor gave.", func(r row) string { return r.Reason }),
	)
}

func getActor(event api.AuditEvent) api.AuditActor {
	if event.Actor == nil {
		return api.AuditActor{Role: "system"}
	}
	return *event.Actor
}

func getActorID(event api.AuditEvent) *uuid.UUID {
	if event.Actor == nil {
		return nil
	}
	return &event.Actor.ID
}
