package phone_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/phone"
)

func FuzzParse(f *testing.F) {
	for _, text := range []string{"081-234-5678", "๐๘๑ ๒๓๔ ๕๖๗๘", "+66 (0)81 234 5678", "+", "\xff"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if number, err := phone.Parse("phone", text); err == nil {
			require.Regexp(t, `^\+[1-9]\d+$`, number)
		}
	})
}
