package textsearch

import (
	"strings"
	"unicode/utf16"

	"nangan.app/server/api"
)

// The context of a snippet, in characters with their marks.
const (
	leadingClusterCount  = 20
	trailingClusterCount = 80
)

const ellipsis = "…"

// FindSnippet returns the part of text around the first match of query, which is the result of
// NormalizeQuery and not empty. normalizedText is Normalize(text). A match covers whole characters
// with their marks.
func FindSnippet(text, normalizedText, query string) (snippet api.Snippet, isFound bool) {
	matchOffset := strings.Index(normalizedText, query)
	if matchOffset < 0 {
		return snippet, false
	}
	var clusters []cluster
	var firstIndex, lastIndex, normalizedOffset int
	for next := range splitClusters(text) {
		if normalizedOffset <= matchOffset {
			firstIndex = len(clusters)
		}
		if normalizedOffset < matchOffset+len(query) {
			lastIndex = len(clusters)
		} else if len(clusters) > lastIndex+trailingClusterCount {
			break
		}
		clusters, normalizedOffset = append(clusters, next), normalizedOffset+len(next.normalized)
	}
	matchStart, matchEnd := clusters[firstIndex].start, clusters[lastIndex].end
	before := text[:matchStart]
	if firstIndex > leadingClusterCount {
		before = ellipsis + text[clusters[firstIndex-leadingClusterCount].start:matchStart]
	}
	after := text[matchEnd:]
	if normalizedOffset < len(normalizedText) {
		after = text[matchEnd:clusters[len(clusters)-1].end] + ellipsis
	}
	match := text[matchStart:matchEnd]
	return api.Snippet{Text: before + match + after, Start: countUTF16Units(before), Length: countUTF16Units(match)}, true
}

func countUTF16Units(text string) int {
	return len(utf16.Encode([]rune(text)))
}
