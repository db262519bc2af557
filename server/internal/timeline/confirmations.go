package timeline

import (
	"context"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

// recentConfirmationCount bounds Room.confirmedMessageIds.
const recentConfirmationCount = 10

// ListConfirmations returns the recipients of a message, unconfirmed first. Any member may call it.
func (service *Service) ListConfirmations(ctx context.Context, callerID, messageID string) (api.ConfirmationList, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (list api.ConfirmationList, err error) {
		row, err := membership.RequireMessage(tx, messageID, callerID)
		if err != nil {
			return list, err
		}
		return loadConfirmations(tx, row.RoomID, messageID)
	})
}

func loadConfirmations(tx *gorm.DB, roomID, messageID string) (list api.ConfirmationList, err error) {
	var acks []model.ImportantAck
	if err := tx.Order("confirmed_at NULLS FIRST, user_id").Find(&acks, "message_id = ?", messageID).Error; err != nil {
		return list, err
	}
	list.Confirmations = make([]api.Confirmation, len(acks))
	userIDs := make([]string, len(acks))
	for index, ack := range acks {
		userIDs[index] = ack.UserID
		list.Confirmations[index] = api.Confirmation{
			UserID:        ack.UserID,
			ConfirmedAt:   model.FormatOptionalTime(ack.ConfirmedAt),
			ReceivedAt:    model.FormatOptionalTime(ack.ReceivedAt),
			ReminderCount: ack.ReminderCount,
		}
	}
	list.Seq, list.Users, err = loadSeqAndProfiles(tx, roomID, userIDs)
	return list, err
}

// loadProgress has no entry for a message without recipients, whose progress is the zero value.
func loadProgress(tx *gorm.DB, messageIDs []string) (map[string]api.ConfirmationProgress, error) {
	progress := map[string]api.ConfirmationProgress{}
	if len(messageIDs) == 0 {
		return progress, nil
	}
	var rows []struct {
		MessageID string
		api.ConfirmationProgress
	}
	err := tx.Raw(`
		SELECT message_id, COUNT(*) AS recipient_count, COUNT(received_at) AS confirmed_count,
			COUNT(received_at) + COUNT(remind_at) < COUNT(*) AS reminders_exhausted
		FROM important_acks WHERE message_id IN ? GROUP BY message_id`, messageIDs).Scan(&rows).Error
	for _, row := range rows {
		progress[row.MessageID] = row.ConfirmationProgress
	}
	return progress, err
}

// viewerConfirmations holds one member's important messages of one room, newest first.
type viewerConfirmations struct {
	unconfirmedIDs []string
	confirmedIDs   []string
}

func loadViewerConfirmations(tx *gorm.DB, viewerID string, roomIDs []string) (map[string]viewerConfirmations, error) {
	var acks []model.ImportantAck
	isVisible := model.BuildVisibilityCondition("ack.message_id", "ack.user_id")
	err := tx.Raw(`
		SELECT room_id, message_id, received_at FROM important_acks AS ack
		WHERE user_id = @user AND room_id IN @rooms AND received_at IS NULL AND `+isVisible+`
		UNION ALL
		SELECT room_id, message_id, received_at FROM rooms CROSS JOIN important_acks
		WHERE rooms.id IN @rooms AND user_id = @user AND message_id IN (
			SELECT message_id FROM important_acks AS ack
			WHERE user_id = @user AND room_id = rooms.id AND received_at IS NOT NULL AND `+isVisible+`
			ORDER BY received_at DESC, message_id DESC LIMIT @count)
		ORDER BY received_at DESC, message_id DESC`,
		map[string]any{"user": viewerID, "rooms": roomIDs, "count": recentConfirmationCount}).Scan(&acks).Error
	confirmationsByRoom := map[string]viewerConfirmations{}
	for _, ack := range acks {
		confirmations := confirmationsByRoom[ack.RoomID]
		if ack.ReceivedAt == nil {
			confirmations.unconfirmedIDs = append(confirmations.unconfirmedIDs, ack.MessageID)
		} else {
			confirmations.confirmedIDs = append(confirmations.confirmedIDs, ack.MessageID)
		}
		confirmationsByRoom[ack.RoomID] = confirmations
	}
	return confirmationsByRoom, err
}
