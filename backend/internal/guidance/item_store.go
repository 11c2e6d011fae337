package guidance

import (
	"context"
	"encoding/json"
	"fmt"
	"reflect"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
)

// saveItem appends a version if content differs from current's. A new item has Version 0.
func saveItem(ctx context.Context, tx service.Tx, current api.GuidanceItem, content api.GuidanceContent, shouldPublish bool) (api.GuidanceItem, error) {
	version := current.Version
	if !reflect.DeepEqual(current.Content, content) {
		var err error
		if version, err = appendVersion(ctx, tx, current, content); err != nil {
			return api.GuidanceItem{}, err
		}
	}
	isPublished := current.PublishedVersion != nil && *current.PublishedVersion == version
	if shouldPublish && !isPublished {
		if err := publishVersion(ctx, tx, api.Guidance{ID: current.ID, Version: version, Content: content}); err != nil {
			return api.GuidanceItem{}, err
		}
	}
	return getItem(ctx, tx.Queries, current.ID)
}

func appendVersion(ctx context.Context, tx service.Tx, current api.GuidanceItem, content api.GuidanceContent) (int, error) {
	encoded, err := json.Marshal(content)
	if err != nil {
		return 0, fmt.Errorf("encode content of guidance %s: %w", current.ID, err)
	}
	version, err := tx.AppendGuidanceVersion(ctx, db.AppendGuidanceVersionParams{GuidanceID: current.ID, Content: encoded, CreatedAt: tx.Now})
	if err != nil {
		return 0, fmt.Errorf("append version to guidance %s: %w", current.ID, err)
	}
	event := audit.Event{Action: "guidance.create", ResourceID: current.ID.String(), After: content}
	if current.Version > 0 {
		event.Action, event.Before = "guidance.update", current.Content
	}
	return version, audit.Record(ctx, tx, event)
}

func publishVersion(ctx context.Context, tx service.Tx, guidance api.Guidance) error {
	if err := endPublication(ctx, tx, guidance.ID, api.GuidanceStatusPublished); err != nil {
		return err
	}
	err := tx.StartGuidancePublication(ctx, db.StartGuidancePublicationParams{GuidanceID: guidance.ID, Version: guidance.Version, StartedAt: tx.Now})
	if err != nil {
		return fmt.Errorf("publish version %d of guidance %s: %w", guidance.Version, guidance.ID, err)
	}
	return audit.Record(ctx, tx, audit.Event{
		Action: "guidance.publish", ResourceID: guidance.ID.String(),
		After: map[string]any{"title": guidance.Content.Title, "publishedVersion": guidance.Version},
	})
}

// endPublication ends the item's current publication, if it has one, and sets its status.
func endPublication(ctx context.Context, tx service.Tx, id uuid.UUID, nextStatus api.GuidanceStatus) error {
	if err := tx.EndGuidancePublication(ctx, db.EndGuidancePublicationParams{GuidanceID: id, EndedAt: tx.Now}); err != nil {
		return fmt.Errorf("end publication of guidance %s: %w", id, err)
	}
	return tx.SetGuidanceStatus(ctx, db.SetGuidanceStatusParams{ID: id, Status: string(nextStatus)})
}

func lockItem(ctx context.Context, tx service.Tx, id uuid.UUID) (api.GuidanceItem, error) {
	if err := tx.LockGuidanceItem(ctx, db.LockGuidanceItemParams{ID: id, SiteID: access.GetPrincipal(ctx).SiteID}); err != nil {
		return api.GuidanceItem{}, fmt.Errorf("lock guidance %s: %w", id, err)
	}
	return getItem(ctx, tx.Queries, id)
}

func getItem(ctx context.Context, queries *db.Queries, id uuid.UUID) (api.GuidanceItem, error) {
	items, err := listItems(ctx, queries, &id)
	if err != nil {
		return api.GuidanceItem{}, err
	}
	if len(items) == 0 {
		return api.GuidanceItem{}, problem.NotFound("guidance item")
	}
	return items[0], nil
}

// listItems returns the items of the caller's site: all of them if id is nil.
func listItems(ctx context.Context, queries *db.Queries, id *uuid.UUID) ([]api.GuidanceItem, error) {
	rows, err := queries.ListGuidanceItems(ctx, db.ListGuidanceItemsParams{SiteID: access.GetPrincipal(ctx).SiteID, ID: id})
	if err != nil {
		return nil, fmt.Errorf("list guidance items: %w", err)
	}
	items := make([]api.GuidanceItem, len(rows))
	for index, row := range rows {
		latest, err := decodeGuidance(row.GuidanceItem.ID, row.GuidanceItem.LatestVersion, row.Content)
		if err != nil {
			return nil, err
		}
		items[index] = api.GuidanceItem{
			ID: latest.ID, Version: latest.Version, Content: latest.Content, Status: api.GuidanceStatus(row.GuidanceItem.Status),
			PublishedVersion: row.PublishedVersion, IsModelWritten: row.GuidanceItem.StarterKey != nil, UpdatedAt: row.UpdatedAt,
		}
		if row.ApproverName != nil {
			items[index].Approval = &api.GuidanceApproval{ApproverName: *row.ApproverName, ApprovedOn: types.Date{Time: *row.ApprovedOn}}
		}
	}
	return items, nil
}
