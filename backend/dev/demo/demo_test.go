package demo_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/demo"
	"calendula/dev/servertest"
)

func TestDemoHasParticipantWhoIsAbsentToday(t *testing.T) {
	t.Parallel()
	s := servertest.StartEmpty(t)

	require.NoError(t, demo.LoadOnce(t.Context(), s.Deps))

	assert.Equal(t, 1, s.CountRows("absence WHERE start_date = '2027-01-10' AND end_date = '2027-01-13'"))
}
