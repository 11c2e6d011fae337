package entry

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"

	"calendula/internal/realtime"
	"calendula/internal/service"
)

const (
	announcementWindow  = 20 * time.Millisecond
	announcementTimeout = 5 * time.Second
)

type savedEntry struct{ participantID, entryID uuid.UUID }

// announcer publishes entry:saved for all saves of a short window in one transaction. PostgreSQL
// commits transactions that NOTIFY one at a time, so a NOTIFY in each save would serialise them all.
// If the instance stops within the window, the phone's own entry:saved still reaches the care team.
// Alerts do not depend on this: alert:open commits with its alert.
type announcer struct {
	deps    *service.Dependencies
	mutex   sync.Mutex
	pending []savedEntry
}

func (a *announcer) add(entry savedEntry) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.pending = append(a.pending, entry)
	if len(a.pending) == 1 {
		time.AfterFunc(announcementWindow, a.publishPending)
	}
}

func (a *announcer) publishPending() {
	a.mutex.Lock()
	entries := a.pending
	a.pending = nil
	a.mutex.Unlock()

	ctx, cancel := context.WithTimeout(context.Background(), announcementTimeout)
	defer cancel()
	err := a.deps.RunBatch(ctx, func(tx service.Tx) error {
		for _, entry := range entries {
			if err := realtime.PublishToCareTeam(ctx, tx.Queries, "entry:saved", entry.participantID, realtime.IDs{"entryId": entry.entryID}); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		slog.Warn("entry:saved was not published", "entryCount", len(entries), "error", err)
	}
}
