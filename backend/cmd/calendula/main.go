// Command calendula is the production server and its administration subcommands.
package main

import (
	"context"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	_ "gocloud.dev/blob/s3blob" // Registers s3:// for BLOB_URL.

	"calendula/internal/config"
	"calendula/internal/db"
	"calendula/internal/mail"
	"calendula/internal/server"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:])
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "calendula:", err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string) error {
	if len(args) != 1 || (args[0] != "serve" && args[0] != "migrate") {
		return fmt.Errorf("expected serve or migrate, got %q", args)
	}
	cfg, err := config.Parse(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if args[0] == "migrate" {
		return db.Migrate(ctx, cfg.DatabaseURL)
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
