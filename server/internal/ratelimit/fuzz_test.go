package ratelimit_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/ratelimit"
)

func FuzzUnmarshalLimit(f *testing.F) {
	for _, text := range []string{"10/15m", " 1 / 1h ", "0/1s", "1/-1s", "/"} {
		f.Add([]byte(text))
	}
	f.Fuzz(func(t *testing.T, text []byte) {
		var limit ratelimit.Limit
		if limit.UnmarshalText(text) == nil {
			require.Positive(t, limit.Count)
			require.Positive(t, limit.Window)
		}
	})
}
