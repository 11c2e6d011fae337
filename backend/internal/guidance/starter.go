package guidance

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

// LoadStarterLibrary publishes the starter decks and videos that a site does not have yet. It
// leaves alone those that a coordinator has edited or retired.
func LoadStarterLibrary(ctx context.Context, deps *service.Dependencies, siteID uuid.UUID) error {
	library, err := getStarterLibrary()
	if err != nil {
		return fmt.Errorf("read starter library: %w", err)
	}
	for _, file := range library.mediaByPath {
		if err := writeBlob(ctx, deps.Blobs, file); err != nil {
			return err
		}
	}
	return deps.RunTx(ctx, func(tx service.Tx) error {
		if err := insertStarterMedia(ctx, tx, siteID, library); err != nil {
			return err
		}
		insertedCount, err := insertStarterItems(ctx, tx, siteID, library)
		if err != nil || insertedCount == 0 {
			return err
		}
		err = audit.Record(ctx, tx, audit.Event{Action: "guidance.load_starter", SiteID: siteID, After: map[string]int64{"itemCount": insertedCount}})
		if err != nil {
			return err
		}
		return realtime.Publish(ctx, tx.Queries, "guidance:changed", nil, realtime.SiteRoom(siteID))
	})
}

func insertStarterMedia(ctx context.Context, tx service.Tx, siteID uuid.UUID, library *starterLibrary) error {
	params := db.InsertGuidanceMediaParams{SiteID: siteID, CreatedAt: tx.Now}
	for _, file := range library.mediaByPath {
		params.Ids, params.ContentTypes = append(params.Ids, file.id), append(params.ContentTypes, file.contentType)
	}
	if _, err := tx.InsertGuidanceMedia(ctx, params); err != nil {
		return fmt.Errorf("insert starter media of site %s: %w", siteID, err)
	}
	return nil
}

func insertStarterItems(ctx context.Context, tx service.Tx, siteID uuid.UUID, library *starterLibrary) (int64, error) {
	params := db.InsertStarterGuidanceParams{SiteID: siteID, CreatedAt: tx.Now}
	for _, item := range library.items {
		content, err := json.Marshal(item.content)
		if err != nil {
			return 0, fmt.Errorf("encode starter item %s: %w", item.key, err)
		}
		params.StarterKeys, params.Contents = append(params.StarterKeys, item.key), append(params.Contents, content)
	}
	insertedCount, err := tx.InsertStarterGuidance(ctx, params)
	if err != nil {
		return 0, fmt.Errorf("insert starter items of site %s: %w", siteID, err)
	}
	return insertedCount, nil
}
