package notification

import (
	"cmp"
	"fmt"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

type delivery struct {
	userID  string
	payload api.Notification
}

type recipient struct {
	userID   string
	language api.Language
	isMuted  bool
	// isHidden is true when the recipient has hidden the message, or a block hides its room.
	isHidden         bool
	hasBlockedSender bool
}

func bypassesMute(kind api.NotificationKind) bool {
	return kind != api.NotificationKindMessage && kind != api.NotificationKindGame
}

// bypassesBlock is true for the notifications of an important message.
func bypassesBlock(kind api.NotificationKind) bool {
	return kind == api.NotificationKindImportant || kind == api.NotificationKindReminder || kind == api.NotificationKindUnconfirmed
}

// composeDeliveries returns the payload for each recipient whom notice should reach.
func composeDeliveries(tx *gorm.DB, notice model.Notice) ([]delivery, error) {
	recipients, err := loadRecipients(tx, notice)
	if err != nil {
		return nil, err
	}
	deliveries := make([]delivery, 0, len(recipients))
	if notice.Kind == api.NotificationKindWithdraw {
		payload := buildPayload(notice, notice.Kind, notice.Seq)
		for _, recipient := range recipients {
			deliveries = append(deliveries, delivery{recipient.userID, payload})
		}
		return deliveries, nil
	}

	subject, err := loadSubject(tx, notice)
	if err != nil || subject.DeletedForAll {
		return nil, err
	}
	type variant struct {
		kind     api.NotificationKind
		language api.Language
	}
	payloads := map[variant]api.Notification{}
	for _, recipient := range recipients {
		key := variant{notice.Kind, recipient.language}
		if key.kind == api.NotificationKindMessage && subject.MentionsUser(recipient.userID) {
			key.kind = api.NotificationKindMention
		}
		isOwnMessage := notice.UserIDs == nil && recipient.userID == subject.SenderID
		isBlocked := recipient.hasBlockedSender && !bypassesBlock(key.kind)
		if isOwnMessage || isBlocked || recipient.isHidden || recipient.isMuted && !bypassesMute(key.kind) {
			continue
		}
		payload, isBuilt := payloads[key]
		if !isBuilt {
			payload = buildPayload(notice, key.kind, subject.Seq)
			payload.Title, payload.Body = subject.getTitle(), subject.formatBody(notice, key.kind, key.language)
			payloads[key] = payload
		}
		deliveries = append(deliveries, delivery{recipient.userID, payload})
	}
	return deliveries, nil
}

func buildPayload(notice model.Notice, kind api.NotificationKind, seq int64) api.Notification {
	payload := api.Notification{Kind: kind, RoomID: notice.RoomID, Seq: seq, CreatedAt: notice.CreatedAt.Time()}
	if notice.MessageID != "" {
		payload.MessageID = &notice.MessageID
	}
	switch kind {
	case api.NotificationKindMessage:
		payload.Tag = "room:" + notice.RoomID
	case api.NotificationKindImportant, api.NotificationKindReminder:
		payload.Tag = "important:" + notice.MessageID
	default:
		payload.Tag = string(kind) + ":" + cmp.Or(notice.MessageID, notice.RoomID)
	}
	payload.ID = fmt.Sprintf("%s:%d:%d", payload.Tag, seq, notice.CreatedAt)
	return payload
}

// loadRecipients scans its rows without reflection, because it runs for every message.
func loadRecipients(tx *gorm.DB, notice model.Notice) ([]recipient, error) {
	query := tx.Table("memberships").Joins("JOIN users ON users.id = memberships.user_id").
		Select(`users.id, language, muted,
			users.id IN (SELECT user_id FROM hidden_messages WHERE message_id = ?
				UNION ALL SELECT user_id FROM hidden_rooms WHERE room_id = ?),
			users.id IN (SELECT blocker_id FROM blocks JOIN messages ON blocked_id = sender_id WHERE messages.id = ?)`,
			notice.MessageID, notice.RoomID, notice.MessageID).
		Where("room_id = ?", notice.RoomID)
	if notice.UserIDs != nil {
		query = query.Where("memberships.user_id IN ?", notice.UserIDs)
	}
	rows, err := query.Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	var recipients []recipient
	for rows.Next() {
		var next recipient
		if err := rows.Scan(&next.userID, (*string)(&next.language), &next.isMuted, &next.isHidden, &next.hasBlockedSender); err != nil {
			return nil, err
		}
		recipients = append(recipients, next)
	}
	return recipients, rows.Err()
}
