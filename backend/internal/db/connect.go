// Package db holds the connection pool, the migration runner and the queries that sqlc compiles
// from queries/.
package db

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
	pgxuuid "github.com/vgarvardt/pgx-google-uuid/v5"
)

// Connect opens a pool of at most poolSize connections and checks that the server answers.
func Connect(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = poolSize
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
	// PostgreSQL's default, 4, models a rotating disk. With it, a lookup by key reads the whole of any
	// table of a few hundred rows, such as session.
	_, err := conn.Exec(ctx, "SET random_page_cost = 1.1")
	return err
}

// IsConstraintViolation reports whether err was caused by the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgErr, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgErr.ConstraintName == constraintName
}
