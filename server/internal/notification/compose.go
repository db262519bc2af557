package notification

import (
	"cmp"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

type delivery struct {
	userID  string
	payload api.Notification
}

type recipient struct {
	userID           string
	language         api.Language
	isMuted          bool
	hasHiddenMessage bool
	isRoomHidden     bool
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
	if notice.Kind == api.NotificationKindWithdraw {
		return composeWithdrawals(tx, notice)
	}
	subject, err := loadSubject(tx, notice)
	if err != nil || subject.DeletedForAll {
		return nil, err
	}
	recipients, err := loadRecipients(tx, notice, subject.SenderID)
	if err != nil {
		return nil, err
	}
	awaitedHiderIDs, err := listAwaitedHiderIDs(tx, notice.MessageID, recipients)
	if err != nil {
		return nil, err
	}
	deliveries := make([]delivery, 0, len(recipients))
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
		isHidden := recipient.isRoomHidden || recipient.hasHiddenMessage && !slices.Contains(awaitedHiderIDs, recipient.userID)
		if isOwnMessage || isBlocked || isHidden || recipient.isMuted && !bypassesMute(key.kind) {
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

// listAwaitedHiderIDs returns the recipients who have hidden a message that still awaits their action.
func listAwaitedHiderIDs(tx *gorm.DB, messageID string, recipients []recipient) (awaitedIDs []string, err error) {
	var hiderIDs []string
	for _, recipient := range recipients {
		if recipient.hasHiddenMessage {
			hiderIDs = append(hiderIDs, recipient.userID)
		}
	}
	if len(hiderIDs) > 0 {
		err = tx.Model(&model.Task{}).Where("message_id = ? AND user_id IN ? AND task_group = 'for_me'", messageID, hiderIDs).
			Pluck("user_id", &awaitedIDs).Error
	}
	return awaitedIDs, err
}

func composeWithdrawals(tx *gorm.DB, notice model.Notice) ([]delivery, error) {
	recipients, err := loadRecipients(tx, notice, "")
	payload := buildPayload(notice, notice.Kind, notice.Seq)
	deliveries := make([]delivery, len(recipients))
	for index, recipient := range recipients {
		deliveries[index] = delivery{recipient.userID, payload}
	}
	return deliveries, err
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

// recipientsQuery has no IN subquery, for which SQLite would build a temporary table on each run.
var recipientsQuery = `
	SELECT users.id, language, muted, NOT ` + model.BuildVisibilityCondition("?", "users.id") + `,
		EXISTS (SELECT 1 FROM hidden_rooms WHERE user_id = users.id AND room_id = memberships.room_id),
		EXISTS (SELECT 1 FROM blocks WHERE blocker_id = users.id AND blocked_id = ?)
	FROM memberships JOIN users ON users.id = memberships.user_id WHERE room_id = ?`

// loadRecipients scans its rows without reflection, because it runs for every message.
func loadRecipients(tx *gorm.DB, notice model.Notice, senderID string) ([]recipient, error) {
	query, arguments := recipientsQuery, []any{notice.MessageID, senderID, notice.RoomID}
	if notice.UserIDs != nil {
		query, arguments = query+" AND memberships.user_id IN ?", append(arguments, notice.UserIDs)
	}
	rows, err := tx.Raw(query, arguments...).Rows()
	if err != nil {
		return nil, err
	}
	defer func() { _ = rows.Close() }()
	var recipients []recipient
	for rows.Next() {
		var next recipient
		if err := rows.Scan(&next.userID, (*string)(&next.language), &next.isMuted, &next.hasHiddenMessage, &next.isRoomHidden, &next.hasBlockedSender); err != nil {
			return nil, err
		}
		recipients = append(recipients, next)
	}
	return recipients, rows.Err()
}
