// Package servertest runs the real server on its own PostgreSQL database for one test.
package servertest

import (
	"context"
	"log/slog"
	"maps"
	"net"
	"net/http"
	"path/filepath"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/mailbox"
	"calendula/dev/standins"
	"calendula/internal/api"
	"calendula/internal/config"
	"calendula/internal/mail"
	"calendula/internal/server"
	"calendula/internal/service"
)

// StartTime is every test server's time until SetTime: 10:00 in London, whose offset is then zero.
var StartTime = time.Date(2027, time.January, 12, 10, 0, 0, 0, time.UTC)

// Server is a running instance with one site, its coordinator and one clinician.
type Server struct {
	URL         string
	Deps        *service.Dependencies
	StandIns    *standins.Services
	SiteID      uuid.UUID
	Coordinator *Client
	Clinician   *Client

	t   testing.TB
	now *atomic.Pointer[time.Time]
}

// Start runs a server until the test ends. settings override its environment variables.
func Start(t testing.TB, settings ...map[string]string) *Server {
	t.Helper()
	s := StartEmpty(t, settings...)
	s.SiteID = s.CreateSite()
	s.Coordinator = s.CreateStaff(s.SiteID, api.RoleCoordinator)
	s.Clinician = s.CreateStaff(s.SiteID, api.RoleClinician)
	return s
}

// StartEmpty is Start with no site and no staff.
func StartEmpty(t testing.TB, settings ...map[string]string) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	services, err := standins.Start(t.Context(), func(mail.Message) {})
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, services.Close()) })
	variables := services.GetSettings()
	variables["DATABASE_POOL_SIZE"] = "3"
	variables["PUBLIC_URL"] = "http://localhost"
	variables["SESSION_SECRET"] = "test-secret-test-secret-test-secret"
	variables["BLOB_URL"] = "file://" + filepath.ToSlash(t.TempDir())
	for _, overrides := range settings {
		maps.Copy(variables, overrides)
	}
	if variables["DATABASE_URL"] == "" {
		variables["DATABASE_URL"] = CreateDatabase(t)
	}
	cfg, err := config.Parse(variables)
	require.NoError(t, err)

	s := &Server{t: t, StandIns: services, now: new(atomic.Pointer[time.Time])}
	s.SetTime(StartTime)
	s.startInstance(cfg)
	return s
}

// StartInstance runs another instance with cfg, on the same clock. Use Client.On to call it.
func (s *Server) StartInstance(cfg config.Config) *Server {
	other := *s
	other.startInstance(cfg)
	return &other
}

func (s *Server) startInstance(cfg config.Config) {
	sender, err := mailbox.NewSender(cfg.SMTP)
	require.NoError(s.t, err)
	instance, err := server.New(s.t.Context(), cfg, sender, s.Now)
	require.NoError(s.t, err)
	listener, err := new(net.ListenConfig).Listen(s.t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(s.t, err)
	ctx, stop := context.WithCancel(context.Background())
	done := make(chan error)
	go func() { done <- instance.Serve(ctx, listener) }()
	s.t.Cleanup(func() {
		stop()
		assert.NoError(s.t, <-done)
		assert.NoError(s.t, instance.Close())
	})
	s.URL, s.Deps = "http://"+listener.Addr().String(), instance.Deps
	s.WaitUntil(func() bool { return s.Anonymous().Get("/readyz").Status == http.StatusOK })
}

// Now returns the server's time, which only SetTime changes.
func (s *Server) Now() time.Time { return *s.now.Load() }

// SetTime moves the server's clock. Staff sessions last 12 hours: see Client.RenewSession.
func (s *Server) SetTime(now time.Time) { s.now.Store(&now) }

// WaitUntil fails the test unless condition becomes true within 30 seconds.
func (s *Server) WaitUntil(condition func() bool) {
	s.t.Helper()
	require.Eventually(s.t, condition, 30*time.Second, 10*time.Millisecond)
}

// CreateSite inserts a site in London.
func (s *Server) CreateSite() uuid.UUID {
	siteID, err := fixture.CreateSite(s.t.Context(), s.Deps, "Test Hospital", "Europe/London")
	require.NoError(s.t, err)
	return siteID
}

// CreateStaff inserts a staff member and signs her in.
func (s *Server) CreateStaff(siteID uuid.UUID, role api.Role) *Client {
	person, err := fixture.CreateStaff(s.t.Context(), s.Deps, siteID, role, "Test "+string(role), fixture.GenerateEmail(string(role)))
	require.NoError(s.t, err)
	return s.SignIn(person)
}

// CreatePatient inserts an active participant in the care of s.Clinician, and signs her in.
func (s *Server) CreatePatient() *Client {
	return s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, CareTeamIDs: []uuid.UUID{s.Clinician.AccountID}})
}

// CreateParticipant inserts a participant and signs her in.
func (s *Server) CreateParticipant(participant fixture.Participant) *Client {
	person, err := fixture.CreateParticipant(s.t.Context(), s.Deps, participant)
	require.NoError(s.t, err)
	return s.SignIn(person)
}

// Anonymous returns a client with no session.
func (s *Server) Anonymous() *Client { return &Client{server: s} }

// SignIn returns a client with a new session for person.
func (s *Server) SignIn(person fixture.Person) *Client {
	client := &Client{Person: person, server: s}
	client.RenewSession()
	return client
}

// Exec runs a SQL statement.
func (s *Server) Exec(sql string, args ...any) {
	s.t.Helper()
	_, err := s.Deps.Pool.Exec(s.t.Context(), sql, args...)
	require.NoError(s.t, err)
}

// CountRows returns the result of "SELECT count(*) FROM " + from.
func (s *Server) CountRows(from string, args ...any) int {
	s.t.Helper()
	var rowCount int
	require.NoError(s.t, s.Deps.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+from, args...).Scan(&rowCount))
	return rowCount
}
