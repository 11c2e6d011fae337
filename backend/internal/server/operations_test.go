package server_test

import (
	"io"
	"net"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
	"calendula/internal/db"
)

func TestResponsesCarrySecurityHeadersAndRequestID(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t, map[string]string{"PUBLIC_URL": "https://calendula.example.org"})

	header := s.Clinician.Get("/me").Header

	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
	assert.Equal(t, "max-age=31536000", header.Get("Strict-Transport-Security"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.NotEmpty(t, header.Get("X-Request-Id"))
}

func TestMetricsAreServedOnlyOnTheirOwnAddress(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	require.NoError(t, listener.Close())
	s := servertest.Start(t, map[string]string{"METRICS_ADDRESS": listener.Addr().String()})
	s.Anonymous().Get("/metrics").RequireProblem(404, "not_found")

	response, err := http.Get("http://" + listener.Addr().String() + "/metrics")
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)
	require.NoError(t, err)

	assert.Contains(t, string(body), `calendula_http_request_duration_seconds_count{route="GET /readyz",status="200"}`)
}

func TestPortalRouteFallsBackToIndex(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "index.html"), []byte("portal"), 0o600))
	s := servertest.Start(t, map[string]string{"PORTAL_DIRECTORY": directory})

	assert.Equal(t, "portal", string(s.Anonymous().Get("/portal/patients/1").Body))
}

func TestPortalFilesAreCompressed(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "main.js"), []byte("export {};"), 0o600))
	s := servertest.Start(t, map[string]string{"PORTAL_DIRECTORY": directory})

	response := s.Anonymous().Send(http.MethodGet, "/portal/main.js", map[string]string{"Accept-Encoding": "gzip"}, nil)

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
}

func TestForwardedAddressCountsOnlyBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	for trustedProxies, expectedKey := range map[string]string{"": "code:client:127.0.0.1", "127.0.0.0/8": "code:client:203.0.113.7"} {
		s := servertest.Start(t, map[string]string{"TRUSTED_PROXIES": trustedProxies})
		headers := map[string]string{"Content-Type": "application/json", "X-Forwarded-For": "203.0.113.7"}

		s.Anonymous().Send(http.MethodPost, "/auth/code", headers, strings.NewReader(`{"email":"a@example.org"}`)).RequireSuccess()

		assert.Equal(t, 1, s.CountRows("rate_counter WHERE key = $1", expectedKey))
	}
}

func TestCheckMigratedRefusesOlderSchema(t *testing.T) {
	t.Parallel()
	s := servertest.Start(t)
	s.Exec("UPDATE schema_migrations SET version = 1")

	assert.ErrorContains(t, db.CheckMigrated(t.Context(), s.Deps.Pool), "the database is at migration 1")
}
