package audit

import (
	"context"
	"fmt"
	"time"

	"calendula/internal/access"
	"calendula/internal/db"
	"calendula/internal/service"
)

// listViewInterval keeps a live list, which refetches on every save at its site, from flooding the trail.
const listViewInterval = 15 * time.Minute

// RecordListView appends a staff member's read of a list that names participants, unless the trail
// holds her read of that list within listViewInterval.
func RecordListView(ctx context.Context, deps *service.Dependencies, operationID string) error {
	principal, now := access.GetPrincipal(ctx), deps.Now()
	err := deps.Queries.InsertListView(ctx, db.InsertListViewParams{
		OccurredAt: now, SiteID: principal.SiteID, ActorID: principal.AccountID, ResourceID: operationID, Since: now.Add(-listViewInterval),
	})
	if err != nil {
		return fmt.Errorf("record view of %s: %w", operationID, err)
	}
	return nil
}
