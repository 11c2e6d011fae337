package entry

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"calendula/internal/access"
	"calendula/internal/alert"
	"calendula/internal/api"
	"calendula/internal/audit"
	"calendula/internal/db"
	"calendula/internal/service"
)

// storeWithLock plans and stores s under its participant's lock, so no other save can conflict with it.
func storeWithLock(ctx context.Context, deps *service.Dependencies, s submission) (api.EntryReceipt, error) {
	var receipt api.EntryReceipt
	err := deps.RunTx(ctx, func(tx service.Tx) error {
		if err := tx.LockDiaries(ctx, []uuid.UUID{s.principal.ParticipantID}); err != nil {
			return fmt.Errorf("lock diary: %w", err)
		}
		plans, err := planSaves(ctx, tx.Queries, s)
		if err != nil {
			return err
		}
		receipt = plans[0].receipt
		return storeRevisions(ctx, tx, plans[0].revisions)
	})
	return receipt, err
}

// storeBatch reads once and writes once for all submissions, and returns their receipts. It skips,
// with a nil receipt, one that alerts, which needs storeWithLock's interactive transaction. It plans without
// a lock, so it fails on a constraint of entry_revision if another instance changes an entry meanwhile.
func storeBatch(ctx context.Context, deps *service.Dependencies, submissions []submission) ([]*api.EntryReceipt, error) {
	plans, err := planSaves(ctx, deps.Queries, submissions...)
	if err != nil {
		return nil, err
	}
	receipts := make([]*api.EntryReceipt, len(plans))
	var participantIDs []uuid.UUID
	var revisions []revision
	for index, p := range plans {
		if !p.isAlerting() {
			receipts[index] = &p.receipt
			participantIDs = append(participantIDs, submissions[index].principal.ParticipantID)
			revisions = append(revisions, p.revisions...)
		}
	}
	if len(revisions) == 0 {
		return receipts, nil
	}
	return receipts, deps.RunBatch(ctx, func(tx service.Tx) error {
		if err := tx.LockDiaries(ctx, participantIDs); err != nil {
			return fmt.Errorf("lock diaries: %w", err)
		}
		return storeRevisions(ctx, tx, revisions)
	})
}

// storeRevisions appends revisions with their audit rows and alerts.
func storeRevisions(ctx context.Context, tx service.Tx, revisions []revision) error {
	if len(revisions) == 0 {
		return nil
	}
	rows, events := make([]revisionRow, len(revisions)), make([]audit.Event, len(revisions))
	for index, r := range revisions {
		rows[index], events[index] = r.buildRow(tx.Now), r.buildAuditEvent()
	}
	encoded, err := json.Marshal(rows)
	if err != nil {
		return fmt.Errorf("encode revisions: %w", err)
	}
	if err := tx.StoreRevisions(ctx, db.StoreRevisionsParams{Revisions: encoded, ReceivedAt: tx.Now}); err != nil {
		return fmt.Errorf("store revisions: %w", err)
	}
	if err := audit.Record(ctx, tx, events...); err != nil {
		return err
	}
	for _, r := range revisions {
		if err := alert.Raise(access.WithPrincipal(ctx, r.principal), tx, r.buildAlertSource(), r.causes); err != nil {
			return err
		}
	}
	return nil
}
