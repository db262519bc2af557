// Package important tracks who has confirmed an important message, and reminds those who have not.
package important

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/task"
)

// Service marks and confirms important messages.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Mark makes a sent message important. Its sender and the room's admins may call it. It is idempotent.
func (service *Service) Mark(ctx context.Context, callerID, messageID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := requireManagedMessage(tx.DB, callerID, messageID)
		if err != nil || row.MarkedBy != nil {
			return err
		}
		if _, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeMessageUpdate, row.ID); err != nil {
			return err
		}
		if err := RequestConfirmations(tx, &row, callerID, service.clock.Now()); err != nil {
			return err
		}
		return requireRecipient(tx.DB, row.ID)
	})
}

// Confirm records the caller's tap at tapTime, or now when it is nil. Any member may call it; it
// changes nothing unless the message awaits the caller.
func (service *Service) Confirm(ctx context.Context, callerID, messageID string, tapTime *time.Time) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := membership.RequireMessage(tx.DB, messageID, callerID)
		if err != nil || row.MarkedAt == nil {
			return err
		}
		now := model.NewTimestamp(service.clock.Now())
		confirmedAt := model.ClampTapTime(tapTime, *row.MarkedAt, now)
		err = task.Announce(tx, "message_id = ? AND user_id = ? AND type = 'important' AND task_group = 'for_me'", messageID, callerID)
		if err != nil {
			return err
		}
		result := selectUnconfirmed(tx.DB, messageID).Where("user_id = ?", callerID).
			Updates(map[string]any{"confirmed_at": confirmedAt, "received_at": now, "remind_at": nil})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		notification.WithdrawMessage(tx, row, []string{callerID}, now)
		if err := appendProgressChange(tx, row.RoomID, row.ID); err != nil {
			return err
		}
		return changelog.AppendMembershipChanges(tx, row.RoomID, callerID)
	})
}

// RequestConfirmations marks a stored message, fixes its recipients and notifies them. The caller
// has checked permissions and logs the change of the message.
func RequestConfirmations(tx *database.Tx, row *model.Message, markerID string, now time.Time) error {
	markedAt := model.NewTimestamp(now)
	row.MarkedBy, row.MarkedAt = &markerID, &markedAt
	if err := tx.Select("marked_by", "marked_at").Updates(row).Error; err != nil {
		return err
	}
	var recipientIDs []string
	err := tx.Raw(`
		INSERT INTO important_acks (message_id, user_id, room_id, notified_at, reminder_count, remind_at)
		SELECT ?, user_id, room_id, ?, 0, ? FROM memberships JOIN users ON users.id = user_id
		WHERE room_id = ? AND user_id NOT IN (?, ?) AND NOT is_deleted
		RETURNING user_id`,
		row.ID, markedAt, getNextReminderTime(now), row.RoomID, row.SenderID, markerID).Scan(&recipientIDs).Error
	if err != nil {
		return err
	}
	notification.NotifyUsers(tx, api.NotificationKindImportant, *row, recipientIDs, now)
	if err := task.Announce(tx, "message_id = ? AND type = 'important'", row.ID); err != nil {
		return err
	}
	return changelog.AppendMembershipChanges(tx, row.RoomID, recipientIDs...)
}

// RemoveRecipient drops the confirmations that a user who left the room still owed. Those that
// they gave stay on record.
func RemoveRecipient(tx *database.Tx, roomID, userID string) error {
	var messageIDs []string
	err := tx.Raw("DELETE FROM important_acks WHERE user_id = ? AND room_id = ? AND received_at IS NULL RETURNING message_id",
		userID, roomID).Scan(&messageIDs).Error
	if err != nil {
		return err
	}
	for _, messageID := range messageIDs {
		if err := appendProgressChange(tx, roomID, messageID); err != nil {
			return err
		}
	}
	return nil
}

func requireManagedMessage(tx *gorm.DB, callerID, messageID string) (model.Message, error) {
	row, err := membership.RequireMessage(tx, messageID, callerID)
	if err != nil {
		return row, err
	}
	if row.SenderID != callerID {
		if err := membership.RequireAdmin(tx, row.RoomID, callerID); err != nil {
			return row, err
		}
	}
	return row, membership.RequireContent(row)
}

func requireRecipient(tx *gorm.DB, messageID string) error {
	var recipientCount int64
	err := selectUnconfirmed(tx, messageID).Count(&recipientCount).Error
	if err == nil && recipientCount == 0 {
		return apperror.New(apperror.Invalid, api.ErrorCodeMemberRequired,
			"no member other than the caller and the sender could confirm message %s", messageID)
	}
	return err
}

func selectUnconfirmed(tx *gorm.DB, messageID string) *gorm.DB {
	return tx.Model(&model.ImportantAck{}).Where("message_id = ? AND received_at IS NULL", messageID)
}

// appendProgressChange also updates the task of those who wait for the confirmations.
func appendProgressChange(tx *database.Tx, roomID, messageID string) error {
	if _, err := changelog.AppendRoomChange(tx, roomID, api.RoomChangeTypeImportantAck, messageID); err != nil {
		return err
	}
	var waitingIDs []string
	err := tx.Raw("SELECT user_id FROM messages JOIN memberships USING (room_id) WHERE id = ? AND user_id IN (sender_id, marked_by)",
		messageID).Scan(&waitingIDs).Error
	if err != nil {
		return err
	}
	return changelog.AppendUserChanges(tx, waitingIDs, api.UserChangeTypeTaskUpdate, messageID)
}
