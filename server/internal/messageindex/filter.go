package messageindex

import (
	"iter"
	"slices"

	"gorm.io/gorm"
)

// Filters are stored, so a change of these constants or of the hash needs a migration that empties
// message_segments.
const (
	// filterByteCount lets a segment fill one 4 KiB database page.
	filterByteCount = 3900
	// bitsPerByte keeps each byte in ASCII, because SQL can read a byte only as a character.
	bitsPerByte    = 7
	maxGramLength  = 4
	hashMultiplier = 0x9E3779B97F4A7C15
)

const maxTestedBitCount = 64

// hashGrams yields a bit index for each substring of text that has 1 to maxGramLength characters.
func hashGrams(text string) iter.Seq[uint32] {
	return func(yield func(uint32) bool) {
		characters := []rune(text)
		for start := range characters {
			// A one-character query has no other gram, so each character sets a second bit.
			if !yield(uint32(characters[start]) % (bitsPerByte * filterByteCount)) {
				return
			}
			var hash uint64
			for _, character := range characters[start:min(start+maxGramLength, len(characters))] {
				hash = (hash ^ hash>>29 ^ uint64(character)) * hashMultiplier
				if !yield(uint32(hash>>32) % (bitsPerByte * filterByteCount)) {
					return
				}
			}
		}
	}
}

func buildFilter(text string) []byte {
	filter := make([]byte, filterByteCount)
	for bitIndex := range hashGrams(text) {
		filter[bitIndex/bitsPerByte] |= 1 << (bitIndex % bitsPerByte)
	}
	return filter
}

// matchFilter is a GORM scope that drops the segments which cannot contain text. SQLite tests the
// bits, so that no filter is copied out of it.
func matchFilter(text string) func(*gorm.DB) *gorm.DB {
	return func(tx *gorm.DB) *gorm.DB {
		bitIndexes := slices.Compact(slices.Sorted(hashGrams(text)))
		for _, bitIndex := range bitIndexes[:min(len(bitIndexes), maxTestedBitCount)] {
			tx = tx.Where("unicode(substr(bits, ?, 1)) & ?", bitIndex/bitsPerByte+1, 1<<(bitIndex%bitsPerByte))
		}
		return tx
	}
}
