package entry

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/batch"
	"calendula/internal/catalogue"
	"calendula/internal/service"
	"calendula/internal/timezone"
)

const (
	// maxZoneReportDelay is the longest that a write may have been queued and still report the phone's zone.
	maxZoneReportDelay = 5 * time.Minute
	batchWorkerCount   = 2
	// batchTimeout bounds how long a locked participant delays the other saves of her batch.
	batchTimeout = 2 * time.Second
)

// submission is a valid write and the participant who sent it.
type submission struct {
	principal access.Principal
	write     api.EntryWrite
}

// Saver validates and stores entries. Saves that arrive together share one transaction.
type Saver struct {
	deps    *service.Dependencies
	batches *batch.Queue[submission, *api.EntryReceipt]
	// mutexes holds a *sync.Mutex by participant id, so that she has one save in progress at a time.
	mutexes sync.Map
}

// NewSaver returns a Saver.
func NewSaver(deps *service.Dependencies) *Saver {
	process := func(ctx context.Context, submissions []submission) ([]*api.EntryReceipt, error) {
		return storeBatch(ctx, deps, submissions)
	}
	return &Saver{deps: deps, batches: batch.NewQueue(batchWorkerCount, batchTimeout, process)}
}

// Save commits write as a revision of the calling participant's entry, with its alert and audit row.
// Repeating a write's id returns the first receipt and stores nothing.
func (s *Saver) Save(ctx context.Context, write api.EntryWrite) (api.EntryReceipt, error) {
	principal := access.GetPrincipal(ctx)
	symptoms, err := catalogue.Load(ctx, s.deps.Queries, principal.SiteID, write.CatalogueVersion)
	if err != nil {
		return api.EntryReceipt{}, err
	}
	if err := validateWrite(symptoms, write); err != nil {
		return api.EntryReceipt{}, err
	}
	cleanTextAnswers(write.Items)
	if write.SentAt.Sub(write.RecordedAt) <= maxZoneReportDelay {
		if err := timezone.Report(ctx, s.deps, &principal, write.TimeZone); err != nil {
			return api.EntryReceipt{}, err
		}
	}
	return s.storeSubmission(ctx, submission{principal: principal, write: write})
}

func (s *Saver) storeSubmission(ctx context.Context, submitted submission) (api.EntryReceipt, error) {
	stored, _ := s.mutexes.LoadOrStore(submitted.principal.ParticipantID, new(sync.Mutex))
	mutex := stored.(*sync.Mutex)
	mutex.Lock()
	defer mutex.Unlock()
	receipt, err := s.batches.Submit(submitted)
	if err != nil {
		// Another save may have caused err. In its own transaction, this one succeeds or returns its own error.
		slog.WarnContext(ctx, "batch failed; retrying the save in its own transaction", "error", err)
	}
	if receipt == nil {
		return storeWithLock(ctx, s.deps, submitted)
	}
	return *receipt, nil
}
