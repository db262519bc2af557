package textsearch_test

import (
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/textsearch"
)

// findMatch returns the highlighted part of the snippet, or "" without a match.
func findMatch(text, query string) string {
	snippet, _ := textsearch.FindSnippet(text, textsearch.Normalize(text), textsearch.NormalizeQuery(query))
	return string(utf16.Decode(utf16.Encode([]rune(snippet.Text))[snippet.Start : snippet.Start+snippet.Length]))
}

func TestAQueryHighlightsTheOriginalText(t *testing.T) {
	cases := map[string]struct{ text, query, expected string }{
		"a word in unspaced Thai":   {"พรุ่งนี้เทคอนกรีตชั้นสาม", "คอนกรีต", "คอนกรีต"},
		"two letters":               {"พรุ่งนี้เทคอนกรีตชั้นสาม", "เท", "เท"},
		"sara am typed in parts":    {"ปั๊ม\u0E19\u0E4D\u0E49\u0E32", "น้ำ", "\u0E19\u0E4D\u0E49\u0E32"},
		"a tone before its vowel":   {"\u0E17\u0E48\u0E35", "ที่", "\u0E17\u0E48\u0E35"},
		"a zero-width space":        {"เทคอน\u200Bกรีต", "คอนกรีต", "คอน\u200Bกรีต"},
		"a tone mark is a contrast": {"ข้าว", "ขาว", ""},
		"case and spaces":           {"👷 Slump\n  TEST today", " slump test ", "Slump\n  TEST"},
		"Thai digits":               {"ชั้น ๑๒", "12", "๑๒"},
		"the middle of a long text": {strings.Repeat("👷", 300) + "rebar" + strings.Repeat("ก", 300), "REBAR", "rebar"},
	}
	for name, testCase := range cases {
		require.Equal(t, testCase.expected, findMatch(testCase.text, testCase.query), name)
	}
}

func TestASnippetMarksWhereItIsCut(t *testing.T) {
	text := strings.Repeat("a", 300) + "x" + strings.Repeat("b", 300)

	snippet, _ := textsearch.FindSnippet(text, text, "x")

	require.Equal(t, "…"+strings.Repeat("a", 20)+"x"+strings.Repeat("b", 80)+"…", snippet.Text)
}

func TestASnippetIsCutBetweenWords(t *testing.T) {
	text := "the pump arrives at 13:30, so the slab" + strings.Repeat(" concrete", 20)

	snippet, _ := textsearch.FindSnippet(text, text, "slab")

	require.Equal(t, "…at 13:30, so the slab"+strings.Repeat(" concrete", 8)+"…", snippet.Text)
}

func TestTwoSaraEEqualSaraAe(t *testing.T) {
	require.Equal(t, textsearch.Normalize("\u0E41บบ"), textsearch.Normalize("\u0E40\u0E40บบ"))
}
