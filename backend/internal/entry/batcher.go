package entry

import (
	"context"
	"log/slog"
	"runtime/debug"
	"sync"
	"time"

	"github.com/google/uuid"

	"calendula/internal/api"
	"calendula/internal/service"
)

const (
	maxWorkerCount = 3
	maxBatchSize   = 64
	// batchTimeout bounds how long a locked participant delays the other saves of her batch.
	batchTimeout = 2 * time.Second
)

// batcher is a group commit. A save starts at once if a worker is free. Otherwise it waits for the
// next one, which stores all waiting saves in one transaction, at little more than the cost of one.
type batcher struct {
	deps *service.Dependencies

	mutex       sync.Mutex
	queue       []queuedSave
	workerCount int
	// inProgress holds the participants who have a save in a running batch.
	inProgress map[uuid.UUID]bool
}

type queuedSave struct {
	submission
	// results receives at most one value. If the batch fails, it is closed and yields the zero value.
	results chan batchResult
}

type batchResult struct {
	isStored bool
	receipt  api.EntryReceipt
}

func newBatcher(deps *service.Dependencies) *batcher {
	return &batcher{deps: deps, inProgress: map[uuid.UUID]bool{}}
}

// submit returns once s is committed. It leaves s to storeAlone if s alerts, which needs an
// interactive transaction, or if its batch fails, for which another save may be at fault.
func (b *batcher) submit(s submission) batchResult {
	save := queuedSave{submission: s, results: make(chan batchResult, 1)}
	b.mutex.Lock()
	b.queue = append(b.queue, save)
	if b.workerCount < maxWorkerCount {
		b.workerCount++
		go b.runWorker()
	}
	b.mutex.Unlock()
	return <-save.results
}

func (b *batcher) runWorker() {
	for batch := b.takeNextBatch(nil); len(batch) > 0; batch = b.takeNextBatch(batch) {
		b.runBatch(batch)
	}
}

// takeNextBatch releases finished's participants and dequeues at most one save for each participant.
// An empty result ends the worker: any save still queued is taken by the worker that delays it.
func (b *batcher) takeNextBatch(finished []queuedSave) []queuedSave {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for _, save := range finished {
		delete(b.inProgress, save.principal.ParticipantID)
	}
	var batch, remaining []queuedSave
	for _, save := range b.queue {
		if len(batch) == maxBatchSize || b.inProgress[save.principal.ParticipantID] {
			remaining = append(remaining, save)
			continue
		}
		b.inProgress[save.principal.ParticipantID] = true
		batch = append(batch, save)
	}
	b.queue = remaining
	if len(batch) == 0 {
		b.workerCount--
	}
	return batch
}

func (b *batcher) runBatch(batch []queuedSave) {
	defer func() {
		// Outside a request, a panic would end the process.
		if value := recover(); value != nil {
			slog.Error("batch panicked; its saves are stored singly", "panic", value, "stack", string(debug.Stack()))
		}
		for _, save := range batch {
			close(save.results)
		}
	}()
	ctx, cancel := context.WithTimeout(context.Background(), batchTimeout)
	defer cancel()
	if err := b.storeBatch(ctx, batch); err != nil {
		slog.WarnContext(ctx, "batch failed; its saves are stored singly", "saveCount", len(batch), "error", err)
	}
}

func (b *batcher) storeBatch(ctx context.Context, batch []queuedSave) error {
	submissions := make([]submission, len(batch))
	for index, save := range batch {
		submissions[index] = save.submission
	}
	plans, err := planSaves(ctx, b.deps.Queries, submissions...)
	if err != nil {
		return err
	}
	var revisions []revision
	for index, p := range plans {
		if p.isAlerting() {
			batch[index].results <- batchResult{isStored: false}
		} else {
			revisions = append(revisions, p.revisions...)
		}
	}
	if err := storeTogether(ctx, b.deps, revisions); err != nil {
		return err
	}
	for index, p := range plans {
		if !p.isAlerting() {
			batch[index].results <- batchResult{isStored: true, receipt: p.receipt}
		}
	}
	return nil
}
