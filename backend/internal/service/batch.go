package service

import (
	"context"
	"errors"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"calendula/internal/db"
)

var errQueryInBatch = errors.New("a query that returns rows cannot run in RunBatch")

// RunBatch is RunTx for work that only writes. It collects the statements and then sends them in one
// round trip, which PostgreSQL runs as one transaction. work cannot read rows, count affected rows
// or insert jobs, and a statement's error is returned by RunBatch, not to work.
func (d *Dependencies) RunBatch(ctx context.Context, work func(tx Tx) error) error {
	collector := &statementCollector{}
	if err := work(Tx{Queries: db.New(collector), Now: d.Now()}); err != nil {
		return err
	}
	return d.Pool.SendBatch(ctx, &collector.batch).Close()
}

// statementCollector implements db.DBTX by queueing each statement.
type statementCollector struct{ batch pgx.Batch }

func (c *statementCollector) Exec(_ context.Context, sql string, args ...any) (pgconn.CommandTag, error) {
	c.batch.Queue(sql, args...)
	return pgconn.CommandTag{}, nil
}

func (*statementCollector) Query(context.Context, string, ...any) (pgx.Rows, error) {
	return nil, errQueryInBatch
}

func (*statementCollector) QueryRow(context.Context, string, ...any) pgx.Row { return failedRow{} }

type failedRow struct{}

func (failedRow) Scan(...any) error { return errQueryInBatch }
