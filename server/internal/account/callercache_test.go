package account

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestCallerLoadedBeforeARevocationIsNotCached(t *testing.T) {
	var cache callerCache
	now := time.Unix(0, 0)
	callers := cache.getCallers(now)

	cache.clear()
	callers.Store("hash", Caller{})

	_, isCached := cache.getCallers(now).Load("hash")
	require.False(t, isCached)
}

func TestCachedCallerExpires(t *testing.T) {
	var cache callerCache
	now := time.Unix(0, 0)
	cache.getCallers(now).Store("hash", Caller{})

	_, isCached := cache.getCallers(now.Add(callerCacheLifetime)).Load("hash")

	require.False(t, isCached)
}
