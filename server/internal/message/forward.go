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
// same attachments.
func (service *Service) storeForwarded(
	tx *database.Tx, sender model.Membership, request api.SendMessageRequest, now time.Time,
) (model.Message, error) {
	source, err := membership.RequireMessage(tx.DB, *request.ForwardedFromID, sender.UserID)
	if err := cmp.Or(err, membership.RequireContent(source)); err != nil {
		return model.Message{}, err
	}
	if !slices.Contains(forwardableKinds, source.Kind) {
		return model.Message{}, apperror.New(apperror.Conflict, api.ErrorCodeMessageNotForwardable, "message %s is of kind %s", source.ID, source.Kind)
	}
	var references []model.AttachmentReference
	if err := tx.Find(&references, "owner_id = ?", source.ID).Error; err != nil {
		return model.Message{}, err
	}
	text := *cmp.Or(source.Text, new(""))
	// The ranges let a rename or a purge reach the names in the copy.
	var mentions []api.Mention
	for _, mention := range source.Mentions {
		if mention.UserID != model.MentionEveryone {
			mentions = append(mentions, mention)
		}
	}
	row := model.Message{
		RoomID:          sender.RoomID,
		SenderID:        sender.UserID,
		ClientMessageID: &request.ClientMessageID,
		Kind:            source.Kind,
		Text:            source.Text,
		Mentions:        mentions,
		Links:           buildLinks(service.screener.Scan(text), mentions),
		Voice:           source.Voice,
		IsForwarded:     true,
		CreatedAt:       model.NewTimestamp(now),
	}
	if err := appendContent(tx, &row, textsearch.Normalize(text), references); err != nil {
		return model.Message{}, err
	}
	notification.NotifyMembers(tx, row)
	return row, nil
}
