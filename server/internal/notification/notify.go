// Package notification turns committed notices into pushes, without delaying the write that asked
// for them.
package notification

import (
	"context"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// PushGateway delivers notifications to a user's devices.
type PushGateway interface {
	// Register stores the token that wakes a device. An empty token removes it.
	Register(ctx context.Context, deviceID, token string) error
	// Send starts delivery to all devices of userID and returns without waiting for the network.
	Send(userID string, payload api.Notification, options SendOptions)
}

// SendOptions qualifies one send.
type SendOptions struct {
	// BypassMute marks a notification that is sent even when the recipient has muted the room.
	BypassMute bool `json:"bypassMute"`
}

// Notify delivers notice after tx commits, to those of its recipients who are still members.
func Notify(tx *database.Tx, notice model.Notice) {
	tx.Changes.Notices = append(tx.Changes.Notices, notice)
}

// NotifyMembers announces a new message to the other members, as a mention to those it mentions.
func NotifyMembers(tx *database.Tx, row model.Message) {
	notice := model.Notice{Kind: api.NotificationKindMessage, RoomID: row.RoomID, MessageID: row.ID, CreatedAt: row.CreatedAt}
	if len(row.Mentions) == 0 {
		notice.ReplaceableBySenderID = row.SenderID
	}
	Notify(tx, notice)
}

// NotifyUsers notifies userIDs of a message with the default template of kind.
func NotifyUsers(tx *database.Tx, kind api.NotificationKind, row model.Message, userIDs []string, now time.Time) {
	if len(userIDs) > 0 {
		Notify(tx, model.Notice{
			Kind: kind, RoomID: row.RoomID, MessageID: row.ID, UserIDs: userIDs, CreatedAt: model.NewTimestamp(now),
		})
	}
}

// NotifyTask tells userIDs what actorID did with a card. template names the actor as {names}.
func NotifyTask(tx *database.Tx, row model.Message, userIDs []string, template model.NoticeTemplate, actorID string, now time.Time) {
	if len(userIDs) > 0 {
		Notify(tx, model.Notice{
			Kind:         api.NotificationKindTask,
			RoomID:       row.RoomID,
			MessageID:    row.ID,
			UserIDs:      userIDs,
			Template:     template,
			NamedUserIDs: []string{actorID},
			CreatedAt:    model.NewTimestamp(now),
		})
	}
}

// WithdrawMessage removes a message's notifications for userIDs, or for all members when it is nil.
func WithdrawMessage(tx *database.Tx, row model.Message, userIDs []string, now model.Timestamp) {
	Notify(tx, model.Notice{
		Kind: api.NotificationKindWithdraw, RoomID: row.RoomID, MessageID: row.ID, Seq: row.Seq, UserIDs: userIDs, CreatedAt: now,
	})
}

// WithdrawRead removes a user's notifications of the room's messages up to readSeq.
func WithdrawRead(tx *database.Tx, roomID, userID string, readSeq int64, now model.Timestamp) {
	Notify(tx, model.Notice{
		Kind: api.NotificationKindWithdraw, RoomID: roomID, Seq: readSeq, UserIDs: []string{userID}, CreatedAt: now,
	})
}
