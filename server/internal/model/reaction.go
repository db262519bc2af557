package model

import (
	"slices"

	"nangan.app/server/api"
)

// Reaction is one user's only reaction to a message.
type Reaction struct {
	UserID string           `json:"userId"`
	Type   api.ReactionType `json:"type"`
}

// GroupReactions returns one entry for each type, in the order of first use.
func GroupReactions(reactions []Reaction) []api.Reaction {
	var groups []api.Reaction
	for _, reaction := range reactions {
		index := slices.IndexFunc(groups, func(group api.Reaction) bool { return group.Type == reaction.Type })
		if index < 0 {
			index, groups = len(groups), append(groups, api.Reaction{Type: reaction.Type})
		}
		groups[index].UserIDs = append(groups[index].UserIDs, reaction.UserID)
	}
	return groups
}
