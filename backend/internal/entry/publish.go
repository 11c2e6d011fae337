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
	publishInterval = 20 * time.Millisecond
	publishTimeout  = 5 * time.Second
)

// eventPublisher publishes entry:saved for all saves of one publishInterval in one statement. PostgreSQL
// commits transactions that NOTIFY one at a time, so a NOTIFY in each batch would serialise them.
// If the instance stops within that interval, the phone's own entry:saved still reaches the care team.
// Alerts do not depend on this: alert:open commits with its alert.
type eventPublisher struct {
	deps    *service.Dependencies
	mutex   sync.Mutex
	pending []realtime.IDs
}

func (p *eventPublisher) add(participantID, entryID uuid.UUID) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pending = append(p.pending, realtime.IDs{"participantId": participantID, "entryId": entryID})
	if len(p.pending) == 1 {
		time.AfterFunc(publishInterval, p.publishPending)
	}
}

func (p *eventPublisher) publishPending() {
	p.mutex.Lock()
	payloads := p.pending
	p.pending = nil
	p.mutex.Unlock()

	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	if err := realtime.PublishToCareTeams(ctx, p.deps.Queries, "entry:saved", payloads); err != nil {
		slog.Warn("entry:saved was not published", "entryCount", len(payloads), "error", err)
	}
}
