// Package db holds the connection pool, the migration runner and the queries that sqlc compiles
// from queries/.
package db

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

const (
	// After a failover, connections may stay open without answering. These timeouts replace them.
	connectTimeout = 5 * time.Second
	pingTimeout    = time.Second

	sessionSettings = `
		-- The transaction of an instance that has lost its network would keep its locks for hours, and
		-- block a participant's saves or the escalation of alerts.
		SET idle_in_transaction_session_timeout = '15s';
		-- The default, 4, models a rotating disk. With it, a lookup by key reads the whole of any table
		-- of a few hundred rows, such as session.
		SET random_page_cost = 1.1`
)

// Connect opens a pool of at most poolSize connections and checks that the server answers.
func Connect(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = poolSize
	poolConfig.ConnConfig.ConnectTimeout = cmp.Or(poolConfig.ConnConfig.ConnectTimeout, connectTimeout)
	poolConfig.PingTimeout = cmp.Or(poolConfig.PingTimeout, pingTimeout)
	poolConfig.AfterConnect = configureConnection
	pool, err := pgxpool.NewWithConfig(ctx, poolConfig)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL at DATABASE_URL: %w", err)
	}
	return pool, nil
}

func configureConnection(ctx context.Context, conn *pgx.Conn) error {
	// Without this codec, every uuid.UUID is converted to text and parsed again.
	pgxuuid.Register(conn.TypeMap())
	_, err := conn.Exec(ctx, sessionSettings)
	return err
}

// IsConstraintViolation reports whether err was caused by the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}
