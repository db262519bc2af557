package important

import (
	"context"
	"errors"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
)

const (
	reminderInterval = 15 * time.Minute
	maxReminderCount = 8
)

// SendDueReminders notifies each recipient whose reminder is due. The transaction that asks for a
// reminder also schedules the next one, so neither a restart nor a concurrent call repeats it.
func (service *Service) SendDueReminders(ctx context.Context) error {
	now := service.clock.Now()
	var rows []model.Message
	err := service.db.Reader(ctx).
		Find(&rows, "id IN (SELECT message_id FROM important_acks WHERE remind_at <= ?)", model.NewTimestamp(now)).Error
	for _, row := range rows {
		err = errors.Join(err, service.db.Write(ctx, func(tx *database.Tx) error { return sendReminder(tx, row, now) }))
	}
	return err
}

// RestartReminders notifies the recipients who are unconfirmed after the last reminder, and starts
// another round for them. The message's sender and the room's admins may call it.
func (service *Service) RestartReminders(ctx context.Context, callerID, messageID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := requireManagedMessage(tx.DB, callerID, messageID)
		if err != nil {
			return err
		}
		now := service.clock.Now()
		var recipientIDs []string
		err = tx.Raw(`
			UPDATE important_acks SET notified_at = ?, reminder_count = 0, remind_at = ?
			WHERE message_id = ? AND received_at IS NULL AND remind_at IS NULL
			RETURNING user_id`, model.NewTimestamp(now), getNextReminderTime(now), messageID).Scan(&recipientIDs).Error
		if err != nil || len(recipientIDs) == 0 {
			return err
		}
		notification.NotifyUsers(tx, api.NotificationKindReminder, row, recipientIDs, now)
		return appendProgressChange(tx, row.RoomID, row.ID)
	})
}

func sendReminder(tx *database.Tx, row model.Message, now time.Time) error {
	var acks []model.ImportantAck
	err := tx.Raw(`
		UPDATE important_acks SET notified_at = @now, reminder_count = reminder_count + 1,
			remind_at = CASE WHEN reminder_count + 1 < @maxCount THEN @next END
		WHERE message_id = @message AND remind_at <= @now
		RETURNING user_id, remind_at`, map[string]any{
		"now": model.NewTimestamp(now), "next": getNextReminderTime(now), "maxCount": maxReminderCount, "message": row.ID,
	}).Scan(&acks).Error
	if err != nil {
		return err
	}
	var recipientIDs, exhaustedIDs []string
	for _, ack := range acks {
		recipientIDs = append(recipientIDs, ack.UserID)
		if ack.RemindAt == nil {
			exhaustedIDs = append(exhaustedIDs, ack.UserID)
		}
	}
	notification.NotifyUsers(tx, api.NotificationKindReminder, row, recipientIDs, now)
	if len(exhaustedIDs) == 0 {
		return nil
	}
	notification.Notify(tx, model.Notice{
		Kind:         api.NotificationKindUnconfirmed,
		RoomID:       row.RoomID,
		MessageID:    row.ID,
		UserIDs:      []string{row.SenderID, *row.MarkedBy},
		NamedUserIDs: exhaustedIDs,
		CreatedAt:    model.NewTimestamp(now),
	})
	return appendProgressChange(tx, row.RoomID, row.ID)
}

func getNextReminderTime(now time.Time) model.Timestamp {
	return model.NewTimestamp(now.Add(reminderInterval))
}
