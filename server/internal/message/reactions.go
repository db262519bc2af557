package message

import (
	"context"
	"slices"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// SetReaction replaces the caller's reaction, or removes it when reactionType is nil. Any member may
// call it. It is idempotent.
func (service *Service) SetReaction(ctx context.Context, callerID, messageID string, reactionType *api.ReactionType) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, _, err := requireWritableMessage(tx, messageID, callerID)
		if err != nil {
			return err
		}
		return saveReaction(tx, row, callerID, reactionType)
	})
}

func saveReaction(tx *database.Tx, row model.Message, userID string, reactionType *api.ReactionType) error {
	index := slices.IndexFunc(row.Reactions, func(reaction model.Reaction) bool { return reaction.UserID == userID })
	if index < 0 && reactionType == nil || index >= 0 && reactionType != nil && row.Reactions[index].Type == *reactionType {
		return nil
	}
	if index >= 0 {
		row.Reactions = slices.Delete(row.Reactions, index, index+1)
	}
	if reactionType != nil {
		row.Reactions = append(row.Reactions, model.Reaction{UserID: userID, Type: *reactionType})
	}
	if err := tx.Select("reactions").Updates(&row).Error; err != nil {
		return err
	}
	_, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeMessageUpdate, row.ID)
	return err
}
