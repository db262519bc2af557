package message

import (
	"context"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/messageindex"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/summary"
	"nangan.app/server/internal/task"
)

// Delete erases a message's content for everyone. Only its sender may call it. It is idempotent.
func (service *Service) Delete(ctx context.Context, callerID, messageID string) error {
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := membership.RequireMessage(tx.DB, messageID, callerID)
		if err != nil {
			return err
		}
		if err := RequireSender(row, callerID); err != nil || row.DeletedForAll {
			return err
		}
		if err := eraseMessage(tx, row, service.clock.Now()); err != nil {
			return err
		}
		return refreshRoomViews(tx, row.RoomID)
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
		return hideMessage(tx, row, model.HiddenMessage{MessageID: messageID, UserID: callerID}, model.NewTimestamp(service.clock.Now()))
	})
}

func hideMessage(tx *database.Tx, row model.Message, hidden model.HiddenMessage, now model.Timestamp) error {
	if err := task.Announce(tx, "message_id = ? AND user_id = ?", row.ID, hidden.UserID); err != nil {
		return err
	}
	result := tx.Exec(`
		INSERT INTO hidden_messages (message_id, user_id, is_withheld) VALUES (?, ?, ?)
		ON CONFLICT DO UPDATE SET is_withheld = TRUE WHERE excluded.is_withheld AND NOT is_withheld`,
		hidden.MessageID, hidden.UserID, hidden.IsWithheld)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	userIDs := []string{hidden.UserID}
	notification.WithdrawMessage(tx, row, userIDs, now)
	if err := changelog.AppendUserChanges(tx, userIDs, api.UserChangeTypeMessageHide, row.ID); err != nil {
		return err
	}
	return changelog.AppendMembershipChanges(tx, row.RoomID, hidden.UserID)
}

// eraseMessage deletes a message for everyone. The caller then calls refreshRoomViews.
func eraseMessage(tx *database.Tx, row model.Message, now time.Time) error {
	if err := task.Announce(tx, "message_id = ?", row.ID); err != nil {
		return err
	}
	if err := recordDeletedAttachments(tx, row.ID); err != nil {
		return err
	}
	if err := eraseCard(tx, row, now); err != nil {
		return err
	}
	if err := eraseContent(tx, row, now); err != nil {
		return err
	}
	notification.WithdrawMessage(tx, row, nil, model.NewTimestamp(now))
	if err := announceTextChange(tx, row, api.RoomChangeTypeMessageDelete); err != nil {
		return err
	}
	return updatePin(tx, row.RoomID, nil, "pinned_message_id = ?", row.ID)
}

// recordDeletedAttachments must run while the message and its handover steps have their references.
func recordDeletedAttachments(tx *database.Tx, messageID string) error {
	return tx.Exec(`
		WITH owned AS (
			SELECT attachment_id, poster_id FROM attachment_references
			WHERE owner_id IN (SELECT @message UNION ALL SELECT id FROM handover_steps WHERE message_id = @message)
		)
		INSERT INTO deleted_attachments (message_id, attachment_id)
		SELECT @message, attachment_id FROM owned UNION SELECT @message, poster_id FROM owned WHERE poster_id IS NOT NULL`,
		map[string]any{"message": messageID}).Error
}

// eraseContent keeps the row's identity, so that a resend of its clientMessageId stores nothing.
func eraseContent(tx *database.Tx, row model.Message, now time.Time) error {
	err := tx.Model(&model.Message{ID: row.ID}).
		Select("kind", "text", "mentions", "links", "reply_to_id", "marked_by", "marked_at", "deleted_for_all",
			"voice", "reactions", "is_forwarded", "edited_at").
		Updates(model.Message{Kind: api.MessageKindText, DeletedForAll: true}).Error
	if err != nil {
		return err
	}
	if err := tx.Delete(&model.ImportantAck{}, "message_id = ?", row.ID).Error; err != nil {
		return err
	}
	if err := messageindex.Remove(tx, row); err != nil {
		return err
	}
	return attachment.RemoveReferences(tx, row.ID, row.SenderID, now)
}

// announceTextChange logs a change of the message and of the replies that quote it, and erases the
// summaries of its previous text.
func announceTextChange(tx *database.Tx, row model.Message, changeType api.RoomChangeType) error {
	if _, err := changelog.AppendRoomChange(tx, row.RoomID, changeType, row.ID); err != nil {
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
	return summary.EraseCovering(tx, row)
}

// refreshRoomViews sends each member their counts and previews of the room.
func refreshRoomViews(tx *database.Tx, roomID string) error {
	memberIDs, err := membership.ListViewerIDs(tx.DB, roomID)
	if err != nil {
		return err
	}
	return changelog.AppendMembershipChanges(tx, roomID, memberIDs...)
}
