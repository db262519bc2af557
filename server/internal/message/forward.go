package message

import (
	"cmp"
	"slices"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/textsearch"
)

var forwardableKinds = []api.MessageKind{api.MessageKindText, api.MessageKindMedia, api.MessageKindFile, api.MessageKindVoice}

// storeForwarded stores a copy of a message that the sender can read, with new references to the
// same attachments, and returns its ID.
func (service *Service) storeForwarded(tx *database.Tx, sender model.Membership, request api.SendMessageRequest, now time.Time) (string, error) {
	source, err := membership.RequireMessage(tx.DB, *request.ForwardedFromID, sender.UserID)
	if err := cmp.Or(err, membership.RequireContent(source)); err != nil {
		return "", err
	}
	if !slices.Contains(forwardableKinds, source.Kind) {
		return "", apperror.New(apperror.Conflict, api.ErrorCodeMessageNotForwardable, "message %s is of kind %s", source.ID, source.Kind)
	}
	var references []model.AttachmentReference
	if err := tx.Find(&references, "owner_id = ?", source.ID).Error; err != nil {
		return "", err
	}
	text := *cmp.Or(source.Text, new(""))
	row := model.Message{
		RoomID:          sender.RoomID,
		SenderID:        sender.UserID,
		ClientMessageID: &request.ClientMessageID,
		Kind:            source.Kind,
		Text:            source.Text,
		Links:           buildLinks(service.screener.Scan(text), nil),
		Voice:           source.Voice,
		IsForwarded:     true,
		CreatedAt:       model.NewTimestamp(now),
	}
	if err := appendContent(tx, &row, textsearch.Normalize(text), references); err != nil {
		return "", err
	}
	notification.NotifyMembers(tx, row)
	return row.ID, nil
}
