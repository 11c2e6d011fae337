package dataset

import (
	"context"
	"fmt"
	"runtime/debug"

	"calendula/internal/export/archive"
)

// readAheadCount is the number of participants who are read while an earlier one's rows are written.
const readAheadCount = 3

// RowLister returns one participant's rows of a file. It is called for several participants at once.
type RowLister[Row any] func(context.Context, *Records) ([]Row, error)

// pendingRead is one participant's rows. They and err are set before done is closed.
type pendingRead[Row any] struct {
	rows []Row
	err  error
	done chan struct{}
}

// NewSource returns the rows that listRows gives for each participant, in order of participant code.
func NewSource[Row any](d *Dataset, listRows RowLister[Row]) archive.Source[Row] {
	return func(ctx context.Context, emit func([]Row) error) error {
		var queue []*pendingRead[Row]
		// After an error, no read may still be using the connection when the caller closes it.
		defer func() {
			for _, read := range queue {
				<-read.done
			}
		}()
		for index, participant := range d.Participants {
			for len(queue) <= readAheadCount && index+len(queue) < len(d.Participants) {
				queue = append(queue, startRead(ctx, d, d.Participants[index+len(queue)], listRows))
			}
			read := queue[0]
			queue = queue[1:]
			<-read.done
			if read.err != nil {
				return fmt.Errorf("read participant %s: %w", participant.ID, read.err)
			}
			if err := emit(read.rows); err != nil {
				return err
			}
		}
		return nil
	}
}

func startRead[Row any](ctx context.Context, d *Dataset, participant Participant, listRows RowLister[Row]) *pendingRead[Row] {
	read := &pendingRead[Row]{done: make(chan struct{})}
	go func() {
		defer close(read.done)
		// net/http recovers only the request's own goroutine. A panic in this one would stop the server.
		defer func() {
			if cause := recover(); cause != nil {
				read.err = fmt.Errorf("panic: %v\n%s", cause, debug.Stack())
			}
		}()
		records := &Records{Participant: participant, dataset: d}
		if records.cycles, read.err = runLocked(ctx, d, d.queries.ListCycles, participant.ID); read.err == nil {
			read.rows, read.err = listRows(ctx, records)
		}
	}()
	return read
}

func runLocked[Params, Row any](ctx context.Context, d *Dataset, runQuery func(context.Context, Params) ([]Row, error), params Params) ([]Row, error) {
	d.queryLock.Lock()
	defer d.queryLock.Unlock()
	return runQuery(ctx, params)
}
