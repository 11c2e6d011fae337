package entry

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"calendula/internal/access"
	"calendula/internal/api"
	"calendula/internal/catalogue"
	"calendula/internal/db"
	"calendula/internal/problem"
	"calendula/internal/service"
	"calendula/internal/urgency"
)

const (
	// maxFreshDelay is the longest that a write may have been queued and still report the phone's zone.
	maxFreshDelay = 5 * time.Minute
	// maxSaveAttempts bounds the retries after concurrent saves. Past it, the phone retries the 500.
	maxSaveAttempts = 20
)

// Save stores write as a revision of the calling participant's entry, with its alert and audit row.
// Repeating a write's id returns the first receipt and stores nothing.
func Save(ctx context.Context, deps *service.Dependencies, write api.EntryWrite) (api.EntryReceipt, error) {
	principal := access.GetPrincipal(ctx)
	symptoms, err := catalogue.Load(ctx, deps.Queries, principal.SiteID, write.CatalogueVersion)
	if err != nil {
		return api.EntryReceipt{}, err
	}
	if err := validateWrite(symptoms, write); err != nil {
		return api.EntryReceipt{}, err
	}
	cleanTextAnswers(write.Items)
	if write.SentAt.Sub(write.RecordedAt) <= maxFreshDelay {
		if err := access.ReportTimeZone(ctx, deps.Queries, &principal, write.TimeZone); err != nil {
			return api.EntryReceipt{}, err
		}
	}
	for attempt := 1; ; attempt++ {
		receipt, err := attemptSave(ctx, deps, principal, write)
		if !isConcurrentSave(err) || attempt == maxSaveAttempts {
			return receipt, err
		}
	}
}

// isConcurrentSave reports whether another save took this one's revision number or id after it read.
func isConcurrentSave(err error) bool {
	return db.IsConstraintViolation(err, "entry_revision_entry_id_number_key") || db.IsConstraintViolation(err, "entry_revision_pkey")
}

// attemptSave reads the entry once, works out its new revisions, and writes them atomically.
func attemptSave(ctx context.Context, deps *service.Dependencies, principal access.Principal, write api.EntryWrite) (api.EntryReceipt, error) {
	state, err := deps.Queries.GetSaveState(ctx, db.GetSaveStateParams{
		SiteID: principal.SiteID, ParticipantID: principal.ParticipantID, Date: write.Date.Time, RevisionID: write.ID,
	})
	if err != nil {
		return api.EntryReceipt{}, fmt.Errorf("read entry: %w", err)
	}
	if state.IsRepeat {
		return getFirstReceipt(ctx, deps.Queries, principal.ParticipantID, write.ID)
	}
	revisions, err := planRevisions(ctx, deps.Queries, principal, state, write)
	if err != nil {
		return api.EntryReceipt{}, err
	}
	// Raising an alert reads rows and inserts a job, so it needs an interactive transaction.
	run := deps.RunBatch
	if slices.ContainsFunc(revisions, func(r revision) bool { return len(r.causes) > 0 }) {
		run = deps.RunTx
	}
	err = run(ctx, func(tx service.Tx) error {
		if err := tx.LockDiary(ctx, principal.ParticipantID); err != nil {
			return fmt.Errorf("lock diary: %w", err)
		}
		for _, r := range revisions {
			if err := r.store(ctx, tx, principal.ParticipantID); err != nil {
				return err
			}
		}
		return nil
	})
	submitted := revisions[0]
	return api.EntryReceipt{ID: write.ID, EntryID: submitted.entryID, Urgency: urgency.GetHighest(submitted.causes)}, err
}

func getFirstReceipt(ctx context.Context, queries *db.Queries, participantID, revisionID uuid.UUID) (api.EntryReceipt, error) {
	first, err := queries.GetEntryReceipt(ctx, db.GetEntryReceiptParams{RevisionID: revisionID, ParticipantID: participantID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.EntryReceipt{}, problem.Invalid("id", "id_in_use", "id %s belongs to another participant's revision", revisionID)
	}
	return api.EntryReceipt{ID: revisionID, EntryID: first.EntryID, Urgency: api.Urgency(first.Urgency)}, err
}

// planRevisions returns write as a revision, followed by a merge if its base is not the current one.
func planRevisions(ctx context.Context, queries *db.Queries, principal access.Principal, state db.GetSaveStateRow, write api.EntryWrite) ([]revision, error) {
	revisions := []revision{{write: write, entryID: uuid.Must(uuid.NewV7()), number: 1}}
	if state.EntryID != nil {
		current := api.Entry{Date: write.Date, RevisionID: *state.RevisionID, CatalogueVersion: *state.CatalogueVersion, EmotionTemp: state.EmotionTemp}
		if err := json.Unmarshal(state.Items, &current.Items); err != nil {
			return nil, fmt.Errorf("decode items of entry %s: %w", state.EntryID, err)
		}
		revisions[0] = revision{write: write, entryID: *state.EntryID, number: *state.RevisionCount + 1, previous: &current}
		if write.BaseRevisionID == nil || *write.BaseRevisionID != current.RevisionID {
			revisions = append(revisions, revision{
				write: buildMerge(current, write), entryID: *state.EntryID, number: *state.RevisionCount + 2, previous: &current, isMerge: true,
			})
		}
	}
	limits := urgency.TemperatureLimits{HighCelsius: state.HighTemperatureCelsius, LowCelsius: state.LowTemperatureCelsius}
	for index, r := range revisions {
		symptoms, err := catalogue.Load(ctx, queries, principal.SiteID, r.write.CatalogueVersion)
		if err != nil {
			return nil, err
		}
		revisions[index].causes = urgency.FindCauses(symptoms, limits, r.write.Items)
		if r.previous == nil {
			continue
		}
		if symptoms, err = catalogue.Load(ctx, queries, principal.SiteID, r.previous.CatalogueVersion); err != nil {
			return nil, err
		}
		revisions[index].previousCauses = urgency.FindCauses(symptoms, limits, r.previous.Items)
	}
	return revisions, nil
}
