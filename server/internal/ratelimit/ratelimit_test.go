package ratelimit_test

import (
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/ratelimit"
)

func newExhaustedLimiter(t *testing.T) (*ratelimit.Limiter, *clockwork.FakeClock) {
	t.Helper()
	clock := clockwork.NewFakeClock()
	limiter := ratelimit.New(ratelimit.Limit{Count: 2, Window: time.Minute}, clock)
	require.NoError(t, limiter.Acquire("lek"))
	clock.Advance(20 * time.Second)
	require.NoError(t, limiter.Acquire("lek"))
	return limiter, clock
}

func TestRefusalGivesTheTimeUntilTheOldestEventExpires(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	require.Equal(t, apperror.NewRateLimited(40*time.Second), limiter.Acquire("lek"))
}

func TestEventsExpireOneAtATime(t *testing.T) {
	limiter, clock := newExhaustedLimiter(t)

	clock.Advance(40 * time.Second)

	require.NoError(t, limiter.Acquire("lek"))
	require.Error(t, limiter.Acquire("lek"))
}

func TestKeysAreIndependent(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	require.NoError(t, limiter.Acquire("pim"))
}

func TestReleasedEventDoesNotCount(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	limiter.Release("lek")

	require.NoError(t, limiter.Acquire("lek"))
}

func TestLimitParsesCountAndWindow(t *testing.T) {
	var limit ratelimit.Limit

	require.NoError(t, limit.UnmarshalText([]byte("10 / 15m")))

	require.Equal(t, ratelimit.Limit{Count: 10, Window: 15 * time.Minute}, limit)
}

func TestLimitRefusesMalformedText(t *testing.T) {
	for _, text := range []string{"", "10", "0/1m", "10/0s", "ten/1m"} {
		require.Error(t, new(ratelimit.Limit).UnmarshalText([]byte(text)), text)
	}
}
