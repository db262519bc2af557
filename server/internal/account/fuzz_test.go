package account

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseEmail(f *testing.F) {
	for _, text := range []string{" Lek@Nangan.TEST\u200b", "lek@ไทย.test", "Lek <lek@nangan.test>", "lek@nangan.test\r\nBcc: a@b.test"} {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		if email, err := parseEmail(text); err == nil {
			require.Regexp(t, `^[!-~]+@[!-~]+$`, email)
		}
	})
}
