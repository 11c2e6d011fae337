package dataset_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"calendula/dev/fixture"
	"calendula/dev/servertest"
	"calendula/internal/export/dataset"
)

// readSource returns the rows that listRows gives for six participants, whose codes are A to F.
func readSource(t *testing.T, listRows dataset.RowLister[string]) (emitted []string, err error) {
	s := servertest.Start(t)
	for _, code := range "FEDCBA" {
		s.CreateParticipant(fixture.Participant{SiteID: s.SiteID, Code: string(code)})
	}
	data, err := dataset.Load(t.Context(), s.Deps.Queries, dataset.Scope{SiteID: s.SiteID})
	require.NoError(t, err)
	err = dataset.NewSource(data, listRows)(t.Context(), func(rows []string) error {
		emitted = append(emitted, rows...)
		return nil
	})
	return emitted, err
}

func TestSourceKeepsCodeOrderWhenLaterReadFinishesFirst(t *testing.T) {
	t.Parallel()
	secondRead := make(chan struct{})

	emitted, err := readSource(t, func(_ context.Context, records *dataset.Records) ([]string, error) {
		switch records.Participant.ParticipantCode {
		case "A":
			<-secondRead
		case "B":
			defer close(secondRead)
		}
		return []string{records.Participant.ParticipantCode}, nil
	})

	require.NoError(t, err)
	assert.Equal(t, []string{"A", "B", "C", "D", "E", "F"}, emitted)
}

func TestSourceReturnsPanicAsError(t *testing.T) {
	t.Parallel()

	_, err := readSource(t, func(context.Context, *dataset.Records) ([]string, error) { panic("index out of range") })

	assert.ErrorContains(t, err, "panic: index out of range")
}
