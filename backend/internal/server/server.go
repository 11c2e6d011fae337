// Package server assembles the feature packages into one running instance.
package server

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"github.com/riverqueue/river"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"

	"calendula/internal/config"
	"calendula/internal/mail"
	"calendula/internal/realtime"
	"calendula/internal/service"
)

const (
	maxConcurrentJobs   = 4
	maxConcurrentEmails = 8
	// stuckJobTimeout is when a job of a crashed instance runs again. River's default is an hour, too
	// long for an alert's e-mail. It must exceed River's job timeout of one minute.
	stuckJobTimeout = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

// Server is one instance. It holds no state that another instance needs.
type Server struct {
	Deps    *service.Dependencies
	hub     *realtime.Hub
	metrics *metrics
	handler http.Handler
}

// New connects to the database, which must be migrated, and to the blob store. Call Close afterwards.
func New(ctx context.Context, cfg config.Config, sender *mail.Sender, now func() time.Time) (*Server, error) {
	deps, err := service.Open(ctx, cfg, now)
	if err != nil {
		return nil, err
	}
	deps.Mail = sender
	server := &Server{Deps: deps, hub: realtime.NewHub(deps)}
	server.metrics = newMetrics(deps, server.hub)
	registry := registerJobs(deps)
	deps.Jobs, err = river.NewClient(riverpgxv5.New(deps.Pool), &river.Config{
		Queues: map[string]river.QueueConfig{
			river.QueueDefault: {MaxWorkers: maxConcurrentJobs},
			mail.QueueName:     {MaxWorkers: maxConcurrentEmails},
		},
		RescueStuckJobsAfter: stuckJobTimeout,
		Workers:              registry.Workers,
		PeriodicJobs:         registry.Periodic,
	})
	if err == nil {
		server.handler, err = newRouter(deps, server.hub, server.metrics)
	}
	if err != nil {
		return nil, errors.Join(err, server.Close())
	}
	return server, nil
}

// Serve runs the API, the sockets and the jobs until ctx ends, then lets work in progress finish.
func (s *Server) Serve(ctx context.Context, listener net.Listener) error {
	if address := s.Deps.Config.MetricsAddress; address != "" {
		metricsServer, err := s.metrics.startServer(ctx, address)
		if err != nil {
			return err
		}
		defer metricsServer.Close()
	}
	uncancelled := context.WithoutCancel(ctx)
	if err := s.Deps.Jobs.Start(uncancelled); err != nil {
		return fmt.Errorf("start jobs: %w", err)
	}
	httpServer := &http.Server{Handler: s.handler, ReadHeaderTimeout: 10 * time.Second, IdleTimeout: 2 * time.Minute}
	ctx, stop := context.WithCancel(ctx)
	defer stop()
	var serveErr error
	var tasks sync.WaitGroup
	tasks.Go(func() { s.hub.Listen(ctx) })
	tasks.Go(func() {
		defer stop()
		if err := httpServer.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
			serveErr = err
		}
	})
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String())

	<-ctx.Done()
	shutdownCtx, cancel := context.WithTimeout(uncancelled, shutdownTimeout)
	defer cancel()
	shutdownErr := errors.Join(httpServer.Shutdown(shutdownCtx), s.Deps.Jobs.Stop(shutdownCtx))
	tasks.Wait()
	return errors.Join(serveErr, shutdownErr)
}

// Close releases the database pool and the blob store.
func (s *Server) Close() error { return s.Deps.Close() }
