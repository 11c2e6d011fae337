package batch_test

import (
	"context"
	"sync"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"calendula/internal/batch"
)

// submitConcurrently submits 0 to count-1 while one worker is busy with -1. Each batch takes a second.
func submitConcurrently(t *testing.T, count int) (results, batchSizes []int) {
	results = make([]int, count)
	synctest.Test(t, func(t *testing.T) {
		queue := batch.NewQueue(1, time.Minute, func(_ context.Context, items []int) (doubled []int, err error) {
			time.Sleep(time.Second)
			batchSizes = append(batchSizes, len(items))
			for _, item := range items {
				doubled = append(doubled, 2*item)
			}
			return doubled, nil
		})
		var calls sync.WaitGroup
		calls.Go(func() { _, _ = queue.Submit(-1) })
		synctest.Wait()
		for index := range count {
			calls.Go(func() {
				result, err := queue.Submit(index)
				assert.NoError(t, err)
				results[index] = result
			})
		}
		calls.Wait()
	})
	return results, batchSizes
}

func TestEachCallerReceivesItsOwnResult(t *testing.T) {
	t.Parallel()

	results, _ := submitConcurrently(t, 4)

	assert.Equal(t, []int{0, 2, 4, 6}, results)
}

func TestWaitingItemsShareBatchesOfAtMost64(t *testing.T) {
	t.Parallel()

	_, batchSizes := submitConcurrently(t, 70)

	assert.Equal(t, []int{1, 64, 6}, batchSizes)
}

func TestBatchEndsAtItsTimeout(t *testing.T) {
	t.Parallel()
	queue := batch.NewQueue(1, time.Millisecond, func(ctx context.Context, _ []int) ([]int, error) {
		<-ctx.Done()
		return nil, ctx.Err()
	})

	_, err := queue.Submit(1)

	assert.ErrorIs(t, err, context.DeadlineExceeded)
}

func TestPanicBecomesError(t *testing.T) {
	t.Parallel()
	queue := batch.NewQueue(1, time.Minute, func(context.Context, []int) ([]int, error) { panic("fault") })

	_, err := queue.Submit(1)

	assert.ErrorContains(t, err, "panic: fault")
}
