package servertest

import "runtime"

// MeasureAllocatedBytes returns what the whole process allocates during work, so its test must not be
// parallel. Few bytes also mean little work done, with no assertion about time.
func MeasureAllocatedBytes(work func()) uint64 {
	var before, after runtime.MemStats
	runtime.ReadMemStats(&before)
	work()
	runtime.ReadMemStats(&after)
	return after.TotalAlloc - before.TotalAlloc
}
