package storage

import (
	"crypto/sha256"
	"encoding/hex"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseKey(f *testing.F) {
	for _, digest := range []string{strings.Repeat("aB", sha256.Size) + "\n", "../../nangan.db", ""} {
		f.Add(digest)
	}
	f.Fuzz(func(t *testing.T, digest string) {
		if key, err := ParseKey(digest); err == nil {
			decoded, err := hex.DecodeString(string(key))
			require.NoError(t, err)
			require.Len(t, decoded, sha256.Size)
		}
	})
}
