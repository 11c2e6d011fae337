// Package service defines what every feature package is given.
package service

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/riverqueue/river"
	"gocloud.dev/blob"
	_ "gocloud.dev/blob/fileblob" // Registers file:// for BLOB_URL.

	"calendula/internal/config"
	"calendula/internal/db"
	"calendula/internal/mail"
)

// Dependencies holds the resources that one server instance shares between its features.
type Dependencies struct {
	Config  config.Config
	Pool    *pgxpool.Pool
	Queries *db.Queries
	Blobs   *blob.Bucket
	Mail    *mail.Sender
	Jobs    *river.Client[pgx.Tx]
	Now     func() time.Time
}

// Open connects to the blob store and to the database, which must be migrated. It leaves Mail and
// Jobs nil. Call Close afterwards.
func Open(ctx context.Context, cfg config.Config, now func() time.Time) (*Dependencies, error) {
	blobs, err := blob.OpenBucket(ctx, cfg.BlobURL)
	if err != nil {
		return nil, fmt.Errorf("open BLOB_URL: %w", err)
	}
	pool, err := db.Connect(ctx, cfg.DatabaseURL, cfg.DatabasePoolSize)
	if err != nil {
		return nil, errors.Join(err, blobs.Close())
	}
	deps := &Dependencies{Config: cfg, Pool: pool, Queries: db.New(pool), Blobs: blobs, Now: now}
	if err := db.CheckMigrated(ctx, pool); err != nil {
		return nil, errors.Join(err, deps.Close())
	}
	return deps, nil
}

// Close releases the database pool and the blob store.
func (d *Dependencies) Close() error {
	d.Pool.Close()
	return d.Blobs.Close()
}

// Tx is one database transaction, with the time at which it began.
type Tx struct {
	*db.Queries
	Conn pgx.Tx
	Now  time.Time
	jobs *river.Client[pgx.Tx]
}

// RunTx runs work in a transaction, and commits it if work returns nil.
func (d *Dependencies) RunTx(ctx context.Context, work func(tx Tx) error) error {
	return pgx.BeginFunc(ctx, d.Pool, func(conn pgx.Tx) error {
		return work(Tx{Queries: db.New(conn), Conn: conn, Now: d.Now(), jobs: d.Jobs})
	})
}

// InsertJob enqueues a job that runs only if the transaction commits. opts may be nil.
func (tx Tx) InsertJob(ctx context.Context, args river.JobArgs, opts *river.InsertOpts) error {
	_, err := tx.jobs.InsertTx(ctx, tx.Conn, args, opts)
	return err
}

// JobRegistry collects the features' workers and periodic jobs before the River client is built.
type JobRegistry struct {
	Workers  *river.Workers
	Periodic []*river.PeriodicJob
}

// AddPeriodic schedules args at start-up and then every interval, on one instance only.
func (r *JobRegistry) AddPeriodic(interval time.Duration, args river.JobArgs) {
	r.Periodic = append(r.Periodic, river.NewPeriodicJob(
		river.PeriodicInterval(interval),
		func() (river.JobArgs, *river.InsertOpts) { return args, nil },
		&river.PeriodicJobOpts{RunOnStart: true},
	))
}
