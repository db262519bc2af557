// Package ratelimit counts events per key in a sliding window, in memory.
package ratelimit

import (
	"fmt"
	"maps"
	"strconv"
	"strings"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"

	"nangan.app/server/internal/apperror"
)

// Limit allows at most Count events in any period of length Window.
type Limit struct {
	Count  int
	Window time.Duration
}

// UnmarshalText parses the form "10/15m".
func (limit *Limit) UnmarshalText(text []byte) error {
	countText, windowText, _ := strings.Cut(string(text), "/")
	count, countError := strconv.Atoi(strings.TrimSpace(countText))
	window, windowError := time.ParseDuration(strings.TrimSpace(windowText))
	if countError != nil || windowError != nil || count < 1 || window <= 0 {
		return fmt.Errorf("rate limit %q is not a positive count and duration, such as 10/15m", text)
	}
	*limit = Limit{Count: count, Window: window}
	return nil
}

// Limiter enforces one Limit for each key. It is safe for concurrent use.
type Limiter struct {
	limit       Limit
	clock       clockwork.Clock
	mutex       sync.Mutex
	expiryTimes map[string][]time.Time
	nextCleanup time.Time
}

// New returns a limiter with no recorded events.
func New(limit Limit, clock clockwork.Clock) *Limiter {
	return &Limiter{limit: limit, clock: clock, expiryTimes: map[string][]time.Time{}}
}

// Acquire records an event for key, or returns a rate_limited error and records nothing.
func (limiter *Limiter) Acquire(key string) error {
	limiter.mutex.Lock()
	defer limiter.mutex.Unlock()

	now := limiter.clock.Now()
	limiter.removeIdleKeys(now)
	expiryTimes := limiter.expiryTimes[key]
	for len(expiryTimes) > 0 && !expiryTimes[0].After(now) {
		expiryTimes = expiryTimes[1:]
	}
	if len(expiryTimes) >= limiter.limit.Count {
		return apperror.NewRateLimited(expiryTimes[0].Sub(now))
	}
	limiter.expiryTimes[key] = append(expiryTimes, now.Add(limiter.limit.Window))
	return nil
}

// Release removes the latest event of key, for an attempt that turned out not to count.
func (limiter *Limiter) Release(key string) {
	limiter.mutex.Lock()
	defer limiter.mutex.Unlock()

	if expiryTimes := limiter.expiryTimes[key]; len(expiryTimes) > 0 {
		limiter.expiryTimes[key] = expiryTimes[:len(expiryTimes)-1]
	}
}

func (limiter *Limiter) removeIdleKeys(now time.Time) {
	if now.Before(limiter.nextCleanup) {
		return
	}
	limiter.nextCleanup = now.Add(limiter.limit.Window)
	maps.DeleteFunc(limiter.expiryTimes, func(_ string, expiryTimes []time.Time) bool {
		return len(expiryTimes) == 0 || !expiryTimes[len(expiryTimes)-1].After(now)
	})
}
