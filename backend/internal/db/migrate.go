package db

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"

	"calendula"
)

// Migrate applies River's migrations and then Calendula's. It does nothing to a current database.
func Migrate(ctx context.Context, databaseURL string) error {
	const poolSize = 2
	pool, err := Connect(ctx, databaseURL, poolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := migrateRiver(ctx, pool); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	if err := migrateSchema(pool); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckMigrated returns an error unless the database has exactly this binary's migrations.
func CheckMigrated(ctx context.Context, pool *pgxpool.Pool) error {
	files, err := calendula.Migrations.ReadDir("migrations")
	if err != nil {
		return err
	}
	latest, err := source.Parse(files[len(files)-1].Name())
	if err != nil {
		return err
	}
	var version uint
	if err := pool.QueryRow(ctx, "SELECT version FROM schema_migrations WHERE NOT dirty").Scan(&version); err != nil {
		return fmt.Errorf("the database is not migrated; run calendula migrate: %w", err)
	}
	if version != latest.Version {
		return fmt.Errorf("the database is at migration %d and this binary needs %d; run the newer binary's migrate", version, latest.Version)
	}
	return nil
}

func migrateRiver(ctx context.Context, pool *pgxpool.Pool) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: slog.New(slog.DiscardHandler)})
	if err != nil {
		return err
	}
	_, err = migrator.Migrate(ctx, rivermigrate.DirectionUp, nil)
	return err
}

func migrateSchema(pool *pgxpool.Pool) error {
	files, err := iofs.New(calendula.Migrations, "migrations")
	if err != nil {
		return err
	}
	driver, err := migratepgx.WithInstance(stdlib.OpenDBFromPool(pool), &migratepgx.Config{})
	if err != nil {
		return err
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", files, "pgx5", driver)
	if err != nil {
		return err
	}
	if err := migrator.Up(); !errors.Is(err, migrate.ErrNoChange) {
		return err
	}
	return nil
}
