package entry

import (
	"context"
	"time"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/service"
	"calendula/internal/timezone"
)

// maxFreshDelay is the longest that a write may have been queued and still report the phone's zone.
const maxFreshDelay = 5 * time.Minute

// submission is a valid write and the participant who sent it.
type submission struct {
	principal access.Principal
	write     api.EntryWrite
}

// Saver validates and stores entries. Saves that arrive together share one transaction.
type Saver struct {
	deps    *service.Dependencies
	batcher *batcher
}

// NewSaver returns a Saver.
func NewSaver(deps *service.Dependencies) *Saver {
	return &Saver{deps: deps, batcher: newBatcher(deps)}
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
	if write.SentAt.Sub(write.RecordedAt) <= maxFreshDelay {
		if err := timezone.Report(ctx, s.deps, &principal, write.TimeZone); err != nil {
			return api.EntryReceipt{}, err
		}
	}
	submitted := submission{principal: principal, write: write}
	if result := s.batcher.submit(submitted); result.isStored {
		return result.receipt, nil
	}
	return storeAlone(ctx, s.deps, submitted)
}
