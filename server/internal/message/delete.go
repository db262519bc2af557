package message

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
)

// Delete erases a message's content for everyone. Only its sender may call it. It is idempotent.
func (service *Service) Delete(ctx context.Context, callerID, messageID string) error {
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := membership.RequireMessage(tx.DB, messageID, callerID)
		if err != nil {
			return err
		}
		if row.SenderID != callerID || row.Kind == api.MessageKindSystem {
			return apperror.New(apperror.Forbidden, api.ErrorCodeSenderRequired, "the caller did not send message %s", messageID)
		}
		if row.DeletedForAll {
			return nil
		}
		now := service.clock.Now()
		if err := eraseContent(tx, row, now); err != nil {
			return err
		}
		notification.WithdrawMessage(tx, row, nil, model.NewTimestamp(now))
		return announceDeletion(tx, row)
	})
	if err == nil {
		service.db.RequestScrub()
	}
	return err
}

// Hide deletes a message for the caller only. Any member may call it. It is idempotent.
func (service *Service) Hide(ctx context.Context, callerID, messageID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := membership.RequireMessage(tx.DB, messageID, callerID)
		if err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.HiddenMessage{MessageID: messageID, UserID: callerID})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		callerIDs := []string{callerID}
		notification.WithdrawMessage(tx, row, callerIDs, model.NewTimestamp(service.clock.Now()))
		if err := changelog.AppendUserChanges(tx, callerIDs, api.UserChangeTypeMessageHide, messageID); err != nil {
			return err
		}
		return changelog.AppendMembershipChanges(tx, row.RoomID, callerID)
	})
}

// eraseContent keeps the row's identity, so that a resend of its clientMessageId stores nothing.
func eraseContent(tx *database.Tx, row model.Message, now time.Time) error {
	err := tx.Model(&model.Message{ID: row.ID}).
		Select("kind", "text", "mentions", "links", "reply_to_id", "marked_by", "marked_at", "deleted_for_all").
		Updates(model.Message{Kind: api.MessageKindText, DeletedForAll: true}).Error
	if err != nil {
		return err
	}
	if err := tx.Delete(&model.ImportantAck{}, "message_id = ?", row.ID).Error; err != nil {
		return err
	}
	return attachment.RemoveReferences(tx, row.ID, row.SenderID, now)
}

// announceDeletion logs a change for everything that showed the message: itself, the replies that
// quote it, the pin, and each member's counts and previews.
func announceDeletion(tx *database.Tx, row model.Message) error {
	if _, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeMessageDelete, row.ID); err != nil {
		return err
	}
	var replyIDs []string
	if err := tx.Model(&model.Message{}).Where("reply_to_id = ?", row.ID).Pluck("id", &replyIDs).Error; err != nil {
		return err
	}
	for _, replyID := range replyIDs {
		if _, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeMessageUpdate, replyID); err != nil {
			return err
		}
	}
	if err := updatePin(tx, row.RoomID, nil, "pinned_message_id = ?", row.ID); err != nil {
		return err
	}
	memberIDs, err := membership.ListMemberIDs(tx.DB, row.RoomID)
	if err != nil {
		return err
	}
	return changelog.AppendMembershipChanges(tx, row.RoomID, memberIDs...)
}
