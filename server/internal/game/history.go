package game

import (
	"hash/fnv"
	"slices"
)

// History holds a hash of each position since the last irreversible move, the current one last.
type History []uint64

// AddPosition returns h extended by the position in which turn is to move.
func (h History) AddPosition(cells []int, turn Player) History {
	position := make([]byte, 0, len(cells)+1)
	for _, value := range cells {
		position = append(position, byte(value))
	}
	hash := fnv.New64a()
	hash.Write(append(position, byte(turn)))
	return append(h, hash.Sum64())
}

// CountPlies returns the number of plies since the last irreversible move.
func (h History) CountPlies() int {
	return len(h) - 1
}

// IsThreefoldRepetition reports whether the current position has occurred three times.
func (h History) IsThreefoldRepetition() bool {
	occurrenceCount := 0
	for _, hash := range h {
		if hash == h[len(h)-1] {
			occurrenceCount++
		}
	}
	return occurrenceCount >= 3
}

// CountRepetitionPlies returns the number of plies since the current position first occurred.
func (h History) CountRepetitionPlies() int {
	return h.CountPlies() - slices.Index(h, h[len(h)-1])
}
