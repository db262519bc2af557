package summarizer

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzParseReply(f *testing.F) {
	for _, body := range []string{`{"choices":[{"message":{"content":"สรุป"}}]}`, `{"choices":[null]}`, `null`} {
		f.Add([]byte(body))
	}
	f.Fuzz(func(t *testing.T, body []byte) {
		summary, err := parseReply(body)
		require.Equal(t, err != nil, summary == "")
	})
}
