package textsearch_test

import (
	"testing"
	"unicode/utf16"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/textsearch"
)

func FuzzFindSnippet(f *testing.F) {
	f.Add("เทคอนกรีต ชั้น ๑๒ 👷", "ชั้น 12")
	f.Add("Straße İstanbul", "ss")
	f.Fuzz(func(t *testing.T, text, query string) {
		query = textsearch.NormalizeQuery(query)
		if query == "" || !utf8.ValidString(text) || !utf8.ValidString(query) {
			t.Skip("routes accept only a non-empty query and UTF-8")
		}
		if snippet, isFound := textsearch.FindSnippet(text, textsearch.Normalize(text), query); isFound {
			require.LessOrEqual(t, snippet.Start+snippet.Length, len(utf16.Encode([]rune(snippet.Text))))
		}
	})
}
