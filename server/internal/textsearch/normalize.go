// Package textsearch finds substrings in Thai and English text as people type it. Store
// Normalize(text) in a column, and search that column for Normalize(query).
package textsearch

import (
	"iter"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

const (
	thaiKoKai    = '\u0E01'
	thaiSaraAa   = '\u0E32'
	thaiSaraAm   = '\u0E33'
	thaiSaraE    = '\u0E40'
	thaiSaraAe   = '\u0E41'
	thaiNikhahit = '\u0E4D'
)

// cluster is a character with its marks, or a run of spaces.
type cluster struct {
	// start and end are byte offsets in the original text.
	start, end int
	normalized string
}

// Normalize folds case, compatibility forms, Thai digits, the typing order of Thai marks and runs
// of spaces, and removes invisible characters. The result has no line feed.
func Normalize(text string) string {
	var normalized strings.Builder
	normalized.Grow(len(text))
	for next := range splitClusters(text) {
		normalized.WriteString(next.normalized)
	}
	return normalized.String()
}

// NormalizeQuery is Normalize without the surrounding spaces.
func NormalizeQuery(query string) string {
	return strings.TrimSpace(Normalize(query))
}

func splitClusters(text string) iter.Seq[cluster] {
	return func(yield func(cluster) bool) {
		var characters []rune
		var start, end int
		for offset, character := range text {
			if isInvisible(character) {
				continue
			}
			if len(characters) > 0 && !continuesCluster(characters[0], character) {
				if !yield(cluster{start, end, normalizeCluster(characters)}) {
					return
				}
				characters = characters[:0]
			}
			if len(characters) == 0 {
				start = offset
			}
			_, byteCount := utf8.DecodeRuneInString(text[offset:])
			characters, end = append(characters, character), offset+byteCount
		}
		if len(characters) > 0 {
			yield(cluster{start, end, normalizeCluster(characters)})
		}
	}
}

func continuesCluster(first, next rune) bool {
	if isSpace(first) {
		return isSpace(next)
	}
	return next == thaiSaraAm || first == thaiSaraE && next == thaiSaraE || unicode.IsMark(next)
}

func normalizeCluster(characters []rune) string {
	if isSpace(characters[0]) {
		return " "
	}
	// NFKD leaves a single ASCII character or Thai letter unchanged.
	if first := characters[0]; len(characters) == 1 && (first < utf8.RuneSelf || first >= thaiKoKai && first <= thaiSaraAa) {
		return string(foldCharacter(first))
	}
	// Two sara e look the same as one sara ae.
	text := strings.ReplaceAll(string(characters), string(thaiSaraE)+string(thaiSaraE), string(thaiSaraAe))
	decomposed := []rune(norm.NFKD.String(text))
	slices.SortStableFunc(decomposed[1:], func(left, right rune) int { return getMarkRank(left) - getMarkRank(right) })
	return norm.NFC.String(strings.Map(foldCharacter, string(decomposed)))
}

// getMarkRank orders a cluster's Thai marks: vowel, tone, then the two parts of sara am. Unicode
// normalization leaves them in typing order, although every order looks the same.
func getMarkRank(character rune) int {
	switch {
	case character >= '\u0E48' && character <= '\u0E4C':
		return 1
	case character == thaiNikhahit:
		return 2
	case character == thaiSaraAa:
		return 3
	default:
		return 0
	}
}

func foldCharacter(character rune) rune {
	if character >= '๐' && character <= '๙' {
		return '0' + character - '๐'
	}
	return unicode.ToLower(unicode.ToUpper(character))
}

func isInvisible(character rune) bool {
	return character >= utf8.RuneSelf && unicode.In(character, unicode.Cf, unicode.Variation_Selector)
}

func isSpace(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}
