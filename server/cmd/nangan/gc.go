package main

import (
	"context"
	"os"
	"runtime/debug"
	"runtime/metrics"
	"time"
)

const (
	// defaultGCPercent trades memory for CPU time. At Go's default of 100, the small live heap is
	// collected many times a second under load.
	defaultGCPercent = 400

	idleCheckInterval = time.Second
	// maxIdleBytes is the most that an idle server allocates between two checks.
	maxIdleBytes = 2 << 20
	// minReleaseBytes is the least allocation that justifies a release, which costs a full collection.
	minReleaseBytes = 64 << 20
)

// configureGC applies defaultGCPercent unless GOGC is set. Call it after startup, whose garbage it
// returns to the operating system.
func configureGC() {
	if os.Getenv("GOGC") == "" {
		debug.SetGCPercent(defaultGCPercent)
	}
	debug.FreeOSMemory()
}

// releaseMemoryWhenIdle returns the garbage of a burst, such as a mass reconnect, to the operating
// system until ctx ends. The runtime would keep up to five times the live heap.
func releaseMemoryWhenIdle(ctx context.Context) {
	ticker := time.NewTicker(idleCheckInterval)
	defer ticker.Stop()
	samples := []metrics.Sample{{Name: "/gc/heap/allocs:bytes"}}
	var policy releasePolicy
	for {
		select {
		case <-ticker.C:
			metrics.Read(samples)
			if policy.isReleaseDue(samples[0].Value.Uint64()) {
				debug.FreeOSMemory()
			}
		case <-ctx.Done():
			return
		}
	}
}

// releasePolicy holds the process's total allocation at the last check and at the last release.
type releasePolicy struct {
	checkedBytes, releasedBytes uint64
}

func (policy *releasePolicy) isReleaseDue(allocatedBytes uint64) bool {
	isIdle := allocatedBytes-policy.checkedBytes <= maxIdleBytes
	policy.checkedBytes = allocatedBytes
	if !isIdle || allocatedBytes-policy.releasedBytes < minReleaseBytes {
		return false
	}
	policy.releasedBytes = allocatedBytes
	return true
}
