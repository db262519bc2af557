package textinput_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/textinput"
)

func FuzzNormalizeName(f *testing.F) {
	for _, name := range []string{" สมชาย \t ใจดี\n", "Lek\u202Egnp.exe", "\u200B", "\xff"} {
		f.Add(name)
	}
	f.Fuzz(func(t *testing.T, name string) {
		if normalized, err := textinput.NormalizeName("name", name); err == nil {
			require.Regexp(t, `^[^\s\p{Cc}]+( [^\s\p{Cc}]+)*$`, normalized)
		}
	})
}
