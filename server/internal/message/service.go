// Package message stores messages. Package timeline reads them.
package message

import (
	"context"
	"errors"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/ratelimit"
	"nangan.app/server/internal/textinput"
)

// Service writes messages.
type Service struct {
	db          *database.DB
	clock       clockwork.Clock
	sendLimiter *ratelimit.Limiter
}

// NewService returns a service that applies sendLimit to each sender.
func NewService(db *database.DB, clock clockwork.Clock, sendLimit ratelimit.Limit) *Service {
	return &Service{db: db, clock: clock, sendLimiter: ratelimit.New(sendLimit, clock)}
}

// Send stores a message and returns its ID. Any member may call it. A repeated clientMessageId
// stores nothing and returns the first message's ID.
func (service *Service) Send(ctx context.Context, senderID, roomID string, request api.SendMessageRequest) (string, error) {
	if err := service.sendLimiter.Acquire(senderID); err != nil {
		return "", err
	}
	var messageID string
	err := service.db.Write(ctx, func(tx *database.Tx) (err error) {
		if _, err := membership.RequireMember(tx.DB, roomID, senderID); err != nil {
			return err
		}
		messageID, err = findSentMessageID(tx.DB, senderID, roomID, request.ClientMessageID)
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		if err := textinput.RequireText("text", request.Text); err != nil {
			return err
		}
		message := model.Message{
			RoomID:          roomID,
			SenderID:        senderID,
			ClientMessageID: &request.ClientMessageID,
			Kind:            api.MessageKindText,
			Text:            &request.Text,
			CreatedAt:       model.NewTimestamp(service.clock.Now()),
		}
		err = Append(tx, &message)
		messageID = message.ID
		return err
	})
	return messageID, err
}

// findSentMessageID returns gorm.ErrRecordNotFound when the sender has not used clientMessageID.
func findSentMessageID(tx *gorm.DB, senderID, roomID, clientMessageID string) (string, error) {
	var message model.Message
	err := tx.Select("id", "room_id").
		Take(&message, "sender_id = ? AND client_message_id = ?", senderID, clientMessageID).Error
	if err != nil {
		return "", err
	}
	if message.RoomID != roomID {
		return "", apperror.New(apperror.Conflict, api.ErrorCodeClientMessageIDReused,
			"clientMessageId %q is already used in another room", clientMessageID)
	}
	return message.ID, nil
}
