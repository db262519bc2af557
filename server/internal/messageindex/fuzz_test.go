package messageindex

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
)

func FuzzParseCursor(f *testing.F) {
	for _, cursor := range []string{"1767225600000.42.room", "1.2.", "-1.+2.a b", "9223372036854775808.1.a", "\xff"} {
		f.Add(cursor)
	}
	f.Fuzz(func(t *testing.T, cursor string) {
		parsed, err := parseCursor(&cursor)
		if err != nil {
			require.Equal(t, api.ErrorCodeInvalidValue, apperror.GetCode(err))
			return
		}
		reparsed, err := parseCursor(new(formatCursor(parsed)))
		require.NoError(t, err)
		require.Equal(t, parsed, reparsed)
	})
}
