// Package batch lets concurrent requests share one database statement or transaction.
package batch

import (
	"context"
	"fmt"
	"runtime/debug"
	"sync"
	"time"
)

const maxBatchSize = 64

// ProcessFunc returns one result for each of items, in order.
type ProcessFunc[Item, Result any] func(ctx context.Context, items []Item) ([]Result, error)

// Queue starts an item at once if a worker is free. Otherwise the item waits for the next free
// worker, which takes all waiting items together. Nothing waits for a batch to fill.
type Queue[Item, Result any] struct {
	maxWorkerCount int
	timeout        time.Duration
	process        ProcessFunc[Item, Result]

	mutex       sync.Mutex
	waiting     []*call[Item, Result]
	workerCount int
}

type call[Item, Result any] struct {
	item   Item
	result Result
	err    error
	done   chan struct{}
}

// NewQueue returns a Queue that gives each call of process a context that ends after timeout.
func NewQueue[Item, Result any](maxWorkerCount int, timeout time.Duration, process ProcessFunc[Item, Result]) *Queue[Item, Result] {
	return &Queue[Item, Result]{maxWorkerCount: maxWorkerCount, timeout: timeout, process: process}
}

// Submit returns item's result, or its batch's error. The batch always starts after the call.
func (q *Queue[Item, Result]) Submit(item Item) (Result, error) {
	c := &call[Item, Result]{item: item, done: make(chan struct{})}
	q.mutex.Lock()
	q.waiting = append(q.waiting, c)
	if q.workerCount < q.maxWorkerCount {
		q.workerCount++
		go q.runWorker()
	}
	q.mutex.Unlock()
	<-c.done
	return c.result, c.err
}

func (q *Queue[Item, Result]) runWorker() {
	for calls := q.takeCalls(); len(calls) > 0; calls = q.takeCalls() {
		results, err := q.processCalls(calls)
		for index, c := range calls {
			if c.err = err; err == nil {
				c.result = results[index]
			}
			close(c.done)
		}
	}
}

// takeCalls dequeues the next batch. An empty one ends the calling worker.
func (q *Queue[Item, Result]) takeCalls() []*call[Item, Result] {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	count := min(len(q.waiting), maxBatchSize)
	calls := q.waiting[:count]
	q.waiting = q.waiting[count:]
	if count == 0 {
		q.waiting = nil
		q.workerCount--
	}
	return calls
}

func (q *Queue[Item, Result]) processCalls(calls []*call[Item, Result]) (results []Result, err error) {
	defer func() {
		// Outside a request, a panic would end the process.
		if value := recover(); value != nil {
			err = fmt.Errorf("panic: %v\n%s", value, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(context.Background(), q.timeout)
	defer cancel()
	items := make([]Item, len(calls))
	for index, c := range calls {
		items[index] = c.item
	}
	return q.process(ctx, items)
}
