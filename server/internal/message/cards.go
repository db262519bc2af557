package message

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/task"
	"nangan.app/server/internal/textsearch"
)

// Card is the searchable content of a handover or an approval.
type Card struct {
	ClientMessageID string
	Kind            api.MessageKind
	Title, Body     string
	References      []model.AttachmentReference
}

// AppendCard stores the message of card, whose text is the title.
func AppendCard(tx *database.Tx, sender model.Membership, card Card, now time.Time) (model.Message, error) {
	row := model.Message{
		RoomID:          sender.RoomID,
		SenderID:        sender.UserID,
		ClientMessageID: &card.ClientMessageID,
		Kind:            card.Kind,
		Text:            &card.Title,
		IsCard:          true,
		CreatedAt:       model.NewTimestamp(now),
	}
	err := appendContent(tx, &row, textsearch.Normalize(card.Title)+"\n"+textsearch.Normalize(card.Body), card.References)
	return row, err
}

// AnnounceCard gives a new card's actorIDs their task and its notification. The other members are
// notified as of an ordinary message.
func AnnounceCard(tx *database.Tx, row model.Message, actorIDs []string, template model.NoticeTemplate, now time.Time) error {
	memberIDs, err := membership.ListMemberIDs(tx.DB, row.RoomID)
	if err != nil {
		return err
	}
	otherIDs := slices.DeleteFunc(memberIDs, func(memberID string) bool {
		return memberID == row.SenderID || slices.Contains(actorIDs, memberID)
	})
	notification.NotifyUsers(tx, api.NotificationKindMessage, row, otherIDs, now)
	notification.NotifyTask(tx, row, actorIDs, template, row.SenderID, now)
	return task.Announce(tx, "message_id = ?", row.ID)
}

// RequireCard returns a message of this kind in one of the user's rooms.
func RequireCard(tx *gorm.DB, messageID, userID string, kind api.MessageKind) (model.Message, error) {
	row, err := membership.RequireMessage(tx, messageID, userID)
	if err != nil {
		return row, err
	}
	if err := membership.RequireContent(row); err != nil {
		return row, err
	}
	if row.Kind != kind {
		return row, apperror.New(apperror.NotFound, api.ErrorCodeMessageNotFound, "message %s is not of kind %s", messageID, kind)
	}
	return row, nil
}

// RequireSender returns an error unless userID sent the message.
func RequireSender(row model.Message, userID string) error {
	if row.SenderID != userID || row.Kind == api.MessageKindSystem {
		return apperror.New(apperror.Forbidden, api.ErrorCodeSenderRequired, "the caller did not send message %s", row.ID)
	}
	return nil
}

func eraseCard(tx *database.Tx, row model.Message, now time.Time) error {
	switch row.Kind {
	case api.MessageKindHandover:
		return eraseHandover(tx, row.ID, now)
	case api.MessageKindApproval:
		return eraseApproval(tx, row.ID, now)
	case api.MessageKindCallInvite:
		// Package call ends and erases a live one.
		return tx.Delete(&model.Call{ID: row.ID}, "ended_at IS NOT NULL").Error
	case api.MessageKindGame:
		return eraseGame(tx, row.ID)
	default:
		return nil
	}
}

func eraseHandover(tx *database.Tx, messageID string, now time.Time) error {
	var steps []model.HandoverStep
	if err := tx.Find(&steps, "message_id = ?", messageID).Error; err != nil {
		return err
	}
	for _, step := range steps {
		if err := attachment.RemoveReferences(tx, step.ID, step.UserID, now); err != nil {
			return err
		}
	}
	return tx.Delete(&model.Handover{MessageID: messageID}).Error
}

// eraseApproval keeps an approval that has a decision, and withdraws it if it is pending.
func eraseApproval(tx *database.Tx, messageID string, now time.Time) error {
	err := tx.Delete(&model.Approval{MessageID: messageID},
		"NOT EXISTS (SELECT 1 FROM approvers WHERE message_id = ? AND decision IS NOT NULL)", messageID).Error
	if err != nil {
		return err
	}
	return tx.Model(&model.Approval{MessageID: messageID}).Where("state = ?", api.ApprovalStatePending).
		Updates(model.Approval{State: api.ApprovalStateWithdrawn, ClosedAt: new(model.NewTimestamp(now))}).Error
}

// eraseGame also updates the game whose rematch it was.
func eraseGame(tx *database.Tx, messageID string) error {
	var rows []model.Game
	if err := tx.Find(&rows, "id = ? OR rematch_id = ?", messageID, messageID).Error; err != nil {
		return err
	}
	for _, row := range rows {
		if err := changelog.AppendUserChanges(tx, row.PlayerIDs, api.UserChangeTypeGameMove, row.ID); err != nil {
			return err
		}
		if row.ID == messageID {
			continue
		}
		if err := tx.Model(&row).Update("version", row.Version+1).Error; err != nil {
			return err
		}
		if _, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeMessageUpdate, row.ID); err != nil {
			return err
		}
	}
	return tx.Delete(&model.Game{ID: messageID}).Error
}
