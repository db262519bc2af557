// Package message stores messages. Package timeline reads them.
package message

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/important"
	"nangan.app/server/internal/link"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/messageindex"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/ratelimit"
	"nangan.app/server/internal/textinput"
	"nangan.app/server/internal/textsearch"
)

// Service writes messages.
type Service struct {
	db          *database.DB
	clock       clockwork.Clock
	screener    *link.Screener
	sendLimiter *ratelimit.Limiter
}

// NewService returns a service that applies sendLimit to each sender.
func NewService(db *database.DB, clock clockwork.Clock, screener *link.Screener, sendLimit ratelimit.Limit) *Service {
	return &Service{db: db, clock: clock, screener: screener, sendLimiter: ratelimit.New(sendLimit, clock)}
}

// Send stores a message and returns it. Any member may call it. A repeated clientMessageId stores
// nothing and returns the first message.
func (service *Service) Send(ctx context.Context, senderID, roomID string, request api.SendMessageRequest) (model.Message, error) {
	if request.Voice != nil {
		request.Text = ""
	}
	// Both are linear in the text's length, so they stay outside the transaction.
	spans, normalizedText := service.screener.Scan(request.Text), textsearch.Normalize(request.Text)
	var row model.Message
	messageID, err := service.WriteOnce(ctx, senderID, roomID, request.ClientMessageID,
		func(tx *database.Tx, sender model.Membership, now time.Time) (_ string, err error) {
			if request.ForwardedFromID != nil {
				row, err = service.storeForwarded(tx, sender, request, now)
			} else {
				row, err = storeMessage(tx, sender, request, spans, normalizedText, now)
			}
			return row.ID, err
		})
	if isRepeated := err == nil && row.ID == ""; isRepeated {
		err = service.db.Reader(ctx).Take(&row, "id = ?", messageID).Error
	}
	return row, err
}

// WriteOnce runs store, which appends one message and returns its ID, if senderID may write to the
// room. A repeated clientMessageID returns the first message's ID instead.
func (service *Service) WriteOnce(
	ctx context.Context, senderID, roomID, clientMessageID string,
	store func(tx *database.Tx, sender model.Membership, now time.Time) (string, error),
) (string, error) {
	if err := service.sendLimiter.Acquire(senderID); err != nil {
		return "", err
	}
	var messageID string
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		sender, err := membership.RequireMember(tx.DB, roomID, senderID)
		if err != nil {
			return err
		}
		messageID, err = findSentMessageID(tx.DB, senderID, roomID, clientMessageID)
		if !errors.Is(err, sql.ErrNoRows) {
			return err
		}
		if messageID, err = store(tx, sender, service.clock.Now()); err != nil {
			return err
		}
		return enforceDirectRoomRules(tx, sender, messageID)
	})
	return messageID, err
}

func storeMessage(
	tx *database.Tx, sender model.Membership, request api.SendMessageRequest, spans []link.Span, normalizedText string, now time.Time,
) (model.Message, error) {
	row, err := buildMessage(tx.DB, sender, request)
	if err != nil {
		return row, err
	}
	references, err := attachment.BuildReferences(tx.DB, sender.UserID, request.AttachmentIDs, request.AttachmentOptions, now)
	if err != nil {
		return row, err
	}
	row.Kind, row.Links, row.CreatedAt = selectKind(references), buildLinks(spans, row.Mentions), model.NewTimestamp(now)
	if request.Voice != nil {
		if err := requireVoice(tx.DB, *request.Voice, references); err != nil {
			return row, err
		}
		row.Kind, row.Voice = api.MessageKindVoice, request.Voice
	}
	if err := appendContent(tx, &row, normalizedText, references); err != nil {
		return row, err
	}
	if request.Important {
		err = important.RequestConfirmations(tx, &row, sender.UserID, now)
		return row, err
	}
	notification.NotifyMembers(tx, row)
	return row, nil
}

// appendContent stores a message with its attachments, and indexes it unless it is a recording.
func appendContent(tx *database.Tx, row *model.Message, normalizedText string, references []model.AttachmentReference) error {
	if err := Append(tx, row); err != nil {
		return err
	}
	if err := attachment.AddReferences(tx, attachment.Owner{ID: row.ID, RoomID: &row.RoomID}, references); err != nil || row.Voice != nil {
		return err
	}
	return messageindex.Add(tx, *row, normalizedText, references)
}

// buildMessage validates the text, the mentions and the reply target of request.
func buildMessage(tx *gorm.DB, sender model.Membership, request api.SendMessageRequest) (row model.Message, err error) {
	row = model.Message{
		RoomID:          sender.RoomID,
		SenderID:        sender.UserID,
		ClientMessageID: &request.ClientMessageID,
		ReplyToID:       request.ReplyToID,
	}
	if request.ReplyToID != nil {
		if _, err := requireRoomMessage(tx, sender.RoomID, *request.ReplyToID, sender.UserID); err != nil {
			return row, err
		}
	}
	if len(request.AttachmentIDs) > 0 && textinput.IsBlank(request.Text) {
		return row, nil
	}
	if err := textinput.RequireText("text", request.Text); err != nil {
		return row, err
	}
	row.Text = &request.Text
	row.Mentions, err = resolveMentions(tx, sender, request.Text, request.Mentions)
	return row, err
}

func selectKind(references []model.AttachmentReference) api.MessageKind {
	kind := api.MessageKindText
	for _, reference := range references {
		if reference.Kind != api.AttachmentKindImage && reference.Kind != api.AttachmentKindVideo {
			return api.MessageKindFile
		}
		kind = api.MessageKindMedia
	}
	return kind
}

func requireRoomMessage(tx *gorm.DB, roomID, messageID, userID string) (model.Message, error) {
	row, err := membership.RequireMessage(tx, messageID, userID)
	if err == nil && row.RoomID != roomID {
		return row, apperror.New(apperror.NotFound, api.ErrorCodeMessageNotFound, "message %s is not in room %s", messageID, roomID)
	}
	return row, err
}

// findSentMessageID returns sql.ErrNoRows when the sender has not used clientMessageID.
func findSentMessageID(tx *gorm.DB, senderID, roomID, clientMessageID string) (string, error) {
	var message model.Message
	err := tx.Raw("SELECT id, room_id FROM messages WHERE sender_id = ? AND client_message_id = ?", senderID, clientMessageID).
		Row().Scan(&message.ID, &message.RoomID)
	if err != nil {
		return "", err
	}
	if message.RoomID != roomID {
		return "", apperror.New(apperror.Conflict, api.ErrorCodeClientMessageIDReused,
			"clientMessageId %q is already used in another room", clientMessageID)
	}
	return message.ID, nil
}
