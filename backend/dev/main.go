// Command dev runs the production server against loopback stand-ins, on a database of demo data.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"maps"
	"net"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"

	"calendula/dev/demo"
	"calendula/dev/devdb"
	"calendula/dev/mailbox"
	"calendula/dev/standins"
	"calendula/internal/config"
	"calendula/internal/db"
	"calendula/internal/mail"
	"calendula/internal/server"
)

var (
	databaseName   = flag.String("database", "calendula_dev", "name of the database to create and use")
	shouldReset    = flag.Bool("reset", false, "drop the database first, which reloads the demo data")
	controlAddress = flag.String("control", "", "loopback address for the end-to-end tests' control routes")
)

func main() {
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	databaseURL, err := prepareDatabase(ctx)
	if err != nil {
		return err
	}
	services, err := standins.Start(ctx, printMessage)
	if err != nil {
		return err
	}
	defer services.Close()
	cfg, err := buildConfig(databaseURL, services)
	if err != nil {
		return err
	}
	sender, err := mailbox.NewSender(cfg.SMTP)
	if err != nil {
		return err
	}
	instance, err := server.New(ctx, cfg, sender, time.Now)
	if err != nil {
		return err
	}
	defer instance.Close()
	if err := demo.LoadOnce(ctx, instance.Deps); err != nil {
		return fmt.Errorf("load demo data (fix the cause, then run with -reset): %w", err)
	}
	if *controlAddress != "" {
		if err := startControlServer(ctx, *controlAddress, instance.Deps, services); err != nil {
			return err
		}
	}
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", cfg.ListenAddress)
	if err != nil {
		return err
	}
	fmt.Print(demo.Logins)
	return instance.Serve(ctx, listener)
}

func prepareDatabase(ctx context.Context) (string, error) {
	if *shouldReset {
		if err := devdb.Drop(ctx, *databaseName); err != nil {
			return "", err
		}
	}
	databaseURL, err := devdb.Create(ctx, *databaseName)
	if err != nil {
		return "", err
	}
	return databaseURL, db.Migrate(ctx, databaseURL)
}

// buildConfig fills in development defaults for the settings that the environment leaves out.
func buildConfig(databaseURL string, services *standins.Services) (config.Config, error) {
	blobDirectory, err := filepath.Abs(filepath.Join(".cache", *databaseName))
	if err != nil {
		return config.Config{}, err
	}
	variables := map[string]string{
		"PUBLIC_URL":               "http://localhost:5173",
		"ALLOWED_ORIGINS":          "http://localhost:8081,http://127.0.0.1:8081,http://127.0.0.1:5173",
		"SESSION_SECRET":           "development-only-session-secret-value",
		"SIGN_IN_LIMIT_PER_CLIENT": "100000",
		"BLOB_URL":                 "file://" + filepath.ToSlash(blobDirectory) + "?create_dir=true&no_tmp_dir=true",
	}
	maps.Copy(variables, env.ToMap(os.Environ()))
	maps.Copy(variables, services.GetSettings())
	variables["DATABASE_URL"] = databaseURL
	return config.Parse(variables)
}

func printMessage(message mail.Message) {
	firstLine, _, _ := strings.Cut(message.Body, "\n")
	fmt.Printf("E-mail to %s: %s\n", message.To, strings.TrimSpace(firstLine))
}
