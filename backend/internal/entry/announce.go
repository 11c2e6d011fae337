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

// announcer publishes entry:saved for all saves of a short window in one statement. PostgreSQL
// commits transactions that NOTIFY one at a time, so a NOTIFY in each batch would serialise them.
// If the instance stops within the window, the phone's own entry:saved still reaches the care team.
// Alerts do not depend on this: alert:open commits with its alert.
type announcer struct {
	deps    *service.Dependencies
	mutex   sync.Mutex
	pending []realtime.IDs
}

func (a *announcer) add(participantID, entryID uuid.UUID) {
	a.mutex.Lock()
	defer a.mutex.Unlock()
	a.pending = append(a.pending, realtime.IDs{"participantId": participantID, "entryId": entryID})
	if len(a.pending) == 1 {
		time.AfterFunc(announcementWindow, a.publishPending)
	}
}

func (a *announcer) publishPending() {
	a.mutex.Lock()
	payloads := a.pending
	a.pending = nil
	a.mutex.Unlock()

	ctx, cancel := context.WithTimeout(context.Background(), announcementTimeout)
	defer cancel()
	if err := realtime.PublishToCareTeams(ctx, a.deps.Queries, "entry:saved", payloads); err != nil {
		slog.Warn("entry:saved was not published", "entryCount", len(payloads), "error", err)
	}
}
