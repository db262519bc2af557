package message

import (
	"context"
	"slices"
	"unicode/utf16"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/task"
)

// purgeBatchSize bounds how long one purge transaction holds back other writes.
const purgeBatchSize = 50

// Purge deletes a user's messages for everyone, and erases their reactions and their name from
// others' mentions.
func (service *Service) Purge(ctx context.Context, userID string) error {
	var sentIDs, referringIDs []string
	err := service.db.Reader(ctx).Model(&model.Message{}).Order("room_id").
		Where("sender_id = ? AND kind <> ? AND NOT deleted_for_all", userID, api.MessageKindSystem).Pluck("id", &sentIDs).Error
	if err != nil {
		return err
	}
	err = service.db.Reader(ctx).Model(&model.Message{}).Order("room_id").
		Where("(mentions IS NOT NULL OR reactions IS NOT NULL) AND (instr(mentions, ?) OR instr(reactions, ?))", userID, userID).
		Pluck("id", &referringIDs).Error
	if err != nil {
		return err
	}
	err = service.rewriteMessages(ctx, sentIDs, func(tx *database.Tx, row model.Message) error {
		return eraseMessage(tx, row, service.clock.Now())
	})
	if err != nil {
		return err
	}
	return service.rewriteMessages(ctx, referringIDs, func(tx *database.Tx, row model.Message) error {
		if err := saveReaction(tx, row, userID, nil); err != nil || !slices.Contains(model.ListMentionedUserIDs(row.Mentions), userID) {
			return err
		}
		return eraseMentions(tx, row, userID)
	})
}

// rewriteMessages calls rewrite for each of messageIDs that is not deleted, in batches.
func (service *Service) rewriteMessages(ctx context.Context, messageIDs []string, rewrite func(*database.Tx, model.Message) error) error {
	for batchIDs := range slices.Chunk(messageIDs, purgeBatchSize) {
		err := service.db.Write(ctx, func(tx *database.Tx) error {
			var rows []model.Message
			if err := tx.Order("room_id").Find(&rows, "id IN ? AND NOT deleted_for_all", batchIDs).Error; err != nil {
				return err
			}
			var roomIDs []string
			for _, row := range rows {
				if err := rewrite(tx, row); err != nil {
					return err
				}
				roomIDs = append(roomIDs, row.RoomID)
			}
			for _, roomID := range slices.Compact(roomIDs) {
				if err := refreshRoomViews(tx, roomID); err != nil {
					return err
				}
			}
			return nil
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// eraseMentions shortens each mention of userID to a single @, and moves the later ranges with it.
func eraseMentions(tx *database.Tx, row model.Message, userID string) error {
	units := utf16.Encode([]rune(*row.Text))
	for index := range row.Mentions {
		erased := &row.Mentions[index]
		if erased.UserID != userID {
			continue
		}
		units = slices.Replace(units, erased.Start, erased.Start+erased.Length, '@')
		removedCount := erased.Length - 1
		erased.Length = 1
		for laterIndex := index + 1; laterIndex < len(row.Mentions); laterIndex++ {
			row.Mentions[laterIndex].Start -= removedCount
		}
		for linkIndex := range row.Links {
			if row.Links[linkIndex].Start > erased.Start {
				row.Links[linkIndex].Start -= removedCount
			}
		}
	}
	row.Text = new(string(utf16.Decode(units)))
	if err := task.Announce(tx, "message_id = ?", row.ID); err != nil {
		return err
	}
	return saveText(tx, row)
}
