package model

import "slices"

// DeduplicateIDs returns a new slice with the first occurrence of each element of ids, in order.
func DeduplicateIDs(ids []string) []string {
	var distinctIDs []string
	for _, id := range ids {
		if !slices.Contains(distinctIDs, id) {
			distinctIDs = append(distinctIDs, id)
		}
	}
	return distinctIDs
}
