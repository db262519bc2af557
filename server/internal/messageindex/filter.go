package messageindex

import (
	"iter"
	"slices"
)

// Filters are stored, so a change of these constants or of the hash needs a migration that empties
// message_segments.
const (
	// filterByteCount lets two segments share one 4 KiB database page.
	filterByteCount = 1920
	maxGramLength   = 4
	hashMultiplier  = 0x9E3779B97F4A7C15
)

// hashGrams yields a bit index for each substring of text that has 1 to maxGramLength characters.
func hashGrams(text string) iter.Seq[uint32] {
	return func(yield func(uint32) bool) {
		characters := []rune(text)
		for start := range characters {
			var hash uint64
			for _, character := range characters[start:min(start+maxGramLength, len(characters))] {
				hash = (hash ^ hash>>29 ^ uint64(character)) * hashMultiplier
				if !yield(uint32(hash>>32) % (8 * filterByteCount)) {
					return
				}
			}
		}
	}
}

func buildFilter(text string) []byte {
	filter := make([]byte, filterByteCount)
	for bitIndex := range hashGrams(text) {
		filter[bitIndex/8] |= 1 << (bitIndex % 8)
	}
	return filter
}

// hasAllBits is false only when the text of filter cannot contain the text of bitIndexes.
func hasAllBits(filter []byte, bitIndexes []uint32) bool {
	return !slices.ContainsFunc(bitIndexes, func(bitIndex uint32) bool { return filter[bitIndex/8]&(1<<(bitIndex%8)) == 0 })
}
