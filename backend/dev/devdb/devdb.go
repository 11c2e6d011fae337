// Package devdb creates development and test databases on the PostgreSQL server at DATABASE_URL.
package devdb

import (
	"cmp"
	"context"
	"fmt"
	"net/url"
	"os"

	"github.com/jackc/pgx/v5"
)

// GetServerURL returns DATABASE_URL, or the address of a local server.
func GetServerURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost:5432/postgres?sslmode=disable")
}

// Connect opens one connection to the server, or says what to set if it is unreachable.
func Connect(ctx context.Context) (*pgx.Conn, error) {
	conn, err := pgx.Connect(ctx, GetServerURL())
	if err != nil {
		return nil, fmt.Errorf("cannot reach PostgreSQL: start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres (%q)", err.Error())
	}
	return conn, nil
}

// Create creates the named database unless it exists, and returns its URL.
func Create(ctx context.Context, name string) (string, error) {
	databaseURL, err := url.Parse(GetServerURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/" + name
	conn, err := Connect(ctx)
	if err != nil {
		return "", err
	}
	defer conn.Close(ctx)
	var exists bool
	err = conn.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err == nil && !exists {
		_, err = conn.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	}
	return databaseURL.String(), err
}

// Drop deletes the named database, closing its connections.
func Drop(ctx context.Context, name string) error {
	conn, err := Connect(ctx)
	if err != nil {
		return err
	}
	defer conn.Close(ctx)
	_, err = conn.Exec(ctx, "DROP DATABASE IF EXISTS "+pgx.Identifier{name}.Sanitize()+" WITH (FORCE)")
	return err
}
