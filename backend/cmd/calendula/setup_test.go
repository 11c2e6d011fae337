package main

import (
	"bytes"
	"path/filepath"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/servertest"
)

var (
	trialFlags = []string{"--registry-id", "NCT01234567", "--title", "A trial"}
	siteFlags  = []string{"--site-name", "North", "--time-zone", "Europe/London", "--coordinator-name", "Test Coordinator"}
)

func useEmptyStorage(t *testing.T) {
	t.Setenv("DATABASE_URL", servertest.CreateDatabase(t))
	t.Setenv("BLOB_URL", "file://"+filepath.ToSlash(t.TempDir()))
}

func runCommand(t *testing.T, args ...string) (output string, err error) {
	var buffer bytes.Buffer
	root := newRootCommand()
	root.SetArgs(args)
	root.SetOut(&buffer)
	root.SetErr(&buffer)
	err = root.ExecuteContext(t.Context())
	return buffer.String(), err
}

func runSetUp(t *testing.T, email string) error {
	_, err := runCommand(t, slices.Concat([]string{"set-up", "--coordinator-email", email}, trialFlags, siteFlags)...)
	return err
}

func runAddSite(t *testing.T, email string) error {
	_, err := runCommand(t, slices.Concat([]string{"add-site", "--coordinator-email", email}, siteFlags)...)
	return err
}

func TestAddSiteAddsSecondSite(t *testing.T) {
	useEmptyStorage(t)
	require.NoError(t, runSetUp(t, "first@example.org"))

	require.NoError(t, runAddSite(t, "second@example.org"))

	output, err := runCommand(t, "load-content")
	require.NoError(t, err)
	assert.Equal(t, "Sites with the starter content: 2\n", output)
}

func TestSetUpRefusesSecondTrial(t *testing.T) {
	useEmptyStorage(t)
	require.NoError(t, runSetUp(t, "first@example.org"))

	assert.ErrorContains(t, runSetUp(t, "second@example.org"), "use add-site")
}

func TestFailedSetUpLeavesNoTrial(t *testing.T) {
	useEmptyStorage(t)
	require.ErrorContains(t, runSetUp(t, "not an address"), "invalid_email")

	assert.ErrorContains(t, runAddSite(t, "second@example.org"), "run set-up first")
}

func TestServeNamesMissingSecret(t *testing.T) {
	t.Setenv("SESSION_SECRET", "")

	_, err := runCommand(t, "serve")

	assert.ErrorContains(t, err, "SESSION_SECRET")
}
