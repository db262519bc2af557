package textsearch

import (
	"slices"
	"strings"
	"unicode/utf16"

	"nangan.app/server/api"
)

// The longest context of a snippet, in characters with their marks.
const (
	leadingClusterCount  = 20
	trailingClusterCount = 80
)

const ellipsis = "…"

// FindSnippet returns the part of text around the first match of query, which is the result of
// NormalizeQuery and not empty. normalizedText is Normalize(text). A match covers whole characters
// with their marks. The context is cut at a space, unless it has none, as in a long Thai phrase.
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
		before = ellipsis + text[findContextStart(clusters[firstIndex-leadingClusterCount-1:firstIndex]):matchStart]
	}
	after := text[matchEnd:]
	if normalizedOffset < len(normalizedText) {
		after = text[matchEnd:findContextEnd(clusters[lastIndex+1:])] + ellipsis
	}
	match := text[matchStart:matchEnd]
	return api.Snippet{Text: before + match + after, Start: countUTF16Units(before), Length: countUTF16Units(match)}, true
}

// findContextStart returns the offset after the first space of context, or after its first cluster.
func findContextStart(context []cluster) int {
	return context[max(slices.IndexFunc(context, isSpaceCluster), 0)].end
}

// findContextEnd returns the offset of the last space of context, or the end of context.
func findContextEnd(context []cluster) int {
	for _, candidate := range slices.Backward(context) {
		if isSpaceCluster(candidate) {
			return candidate.start
		}
	}
	return context[len(context)-1].end
}

func isSpaceCluster(candidate cluster) bool {
	return candidate.normalized == " "
}

func countUTF16Units(text string) int {
	return len(utf16.Encode([]rune(text)))
}
