package servertest

import (
	"encoding/json"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
)

// ReadSharedCases decodes a file of common/testdata, for a test in a package directly under internal/.
func ReadSharedCases[Case any](t *testing.T, fileName string) []Case {
	t.Helper()
	content, err := os.ReadFile(filepath.Join("..", "..", "..", "common", "testdata", fileName))
	require.NoError(t, err)
	var cases []Case
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}
