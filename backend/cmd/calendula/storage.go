package main

import (
	"context"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"calendula/internal/config"
	"calendula/internal/db"
	"calendula/internal/service"
)

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Bring the database's schema up to date",
		Args:  cobra.NoArgs,
		RunE:  func(cmd *cobra.Command, _ []string) error { return migrateDatabase(cmd.Context()) },
	}
}

func migrateDatabase(ctx context.Context) error {
	storage, err := env.ParseAs[config.Storage]()
	if err != nil {
		return err
	}
	return db.Migrate(ctx, storage.DatabaseURL)
}

// withStorage runs work with the database and the blob store, which need no other setting.
func withStorage(ctx context.Context, work func(deps *service.Dependencies) error) error {
	storage, err := env.ParseAs[config.Storage]()
	if err != nil {
		return err
	}
	deps, err := service.Open(ctx, config.Config{Storage: storage, DatabasePoolSize: 2}, time.Now)
	if err != nil {
		return err
	}
	defer deps.Close()
	return work(deps)
}
