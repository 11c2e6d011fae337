package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"calendula/internal/config"
	"calendula/internal/mail"
	"calendula/internal/server"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Serve the API and the portal until interrupted",
		Args:  cobra.NoArgs,
		RunE:  func(cmd *cobra.Command, _ []string) error { return runServer(cmd.Context()) },
	}
}

func runServer(ctx context.Context) error {
	slog.SetDefault(server.NewLogger(os.Stdout))
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	sender, err := mail.NewSender(cfg.SMTP)
	if err != nil {
		return err
	}
	instance, err := server.New(ctx, cfg, sender, time.Now)
	if err != nil {
		return err
	}
	defer instance.Close()
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return fmt.Errorf("listen on LISTEN_ADDRESS: %w", err)
	}
	return instance.Serve(ctx, listener)
}
