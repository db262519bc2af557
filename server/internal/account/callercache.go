package account

import (
	"sync"
	"time"
)

// callerCacheLifetime bounds the cache's size, and how late a device's activity is recorded.
const callerCacheLifetime = 10 * time.Second

// callerCache saves a burst of requests from repeating the session query. A revocation clears it.
type callerCache struct {
	mutex     sync.Mutex
	expiresAt time.Time
	// callers maps a token's hash to its Caller. It is replaced, never emptied, so that a query that
	// began before a revocation stores its result in a map that is no longer read.
	callers *sync.Map
}

// getCallers returns the current map. Get it before the query whose result it will store.
func (cache *callerCache) getCallers(now time.Time) *sync.Map {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if cache.callers == nil || !now.Before(cache.expiresAt) {
		cache.callers, cache.expiresAt = new(sync.Map), now.Add(callerCacheLifetime)
	}
	return cache.callers
}

func (cache *callerCache) clear() {
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	cache.callers = nil
}
