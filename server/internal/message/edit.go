package message

import (
	"cmp"
	"context"
	"errors"
	"slices"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/messageindex"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/textinput"
)

// Edit replaces the text and mentions of a text message. Only its sender may call it.
func (service *Service) Edit(ctx context.Context, callerID, messageID string, request api.EditMessageRequest) error {
	spans := service.screener.Scan(request.Text)
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		stored, sender, err := requireWritableMessage(tx, messageID, callerID)
		if err != nil {
			return err
		}
		if err := cmp.Or(RequireSender(stored, callerID), requireEditable(stored), textinput.RequireText("text", request.Text)); err != nil {
			return err
		}
		edited := stored
		if edited.Mentions, err = resolveMentions(tx.DB, sender, request.Text, request.Mentions); err != nil {
			return err
		}
		if request.Text == *stored.Text && slices.Equal(edited.Mentions, stored.Mentions) {
			return nil
		}
		edited.Text, edited.Links = &request.Text, buildLinks(spans, edited.Mentions)
		edited.EditedAt = new(model.NewTimestamp(service.clock.Now()))
		return errors.Join(saveText(tx, edited), announceMentions(tx, stored, edited), withholdEdit(tx, sender, edited))
	})
	if err == nil {
		service.db.RequestScrub()
	}
	return err
}

// requireWritableMessage returns a message with content, in a room to which userID may write.
func requireWritableMessage(tx *database.Tx, messageID, userID string) (row model.Message, member model.Membership, err error) {
	if row, err = membership.RequireMessage(tx.DB, messageID, userID); err != nil {
		return row, member, err
	}
	if member, err = membership.RequireMember(tx.DB, row.RoomID, userID); err != nil {
		return row, member, err
	}
	_, err = findBlockingPeerID(tx, member)
	return row, member, cmp.Or(err, membership.RequireContent(row))
}

func requireEditable(row model.Message) error {
	switch {
	case row.MarkedBy != nil:
		return apperror.New(apperror.Conflict, api.ErrorCodeMessageImportant, "message %s is important", row.ID)
	case row.Kind != api.MessageKindText || row.IsForwarded:
		return apperror.New(apperror.Conflict, api.ErrorCodeMessageNotEditable, "message %s is forwarded or not of kind text", row.ID)
	default:
		return nil
	}
}

// saveText stores a changed text, and updates the index, the quotes and the pin.
func saveText(tx *database.Tx, row model.Message) error {
	// Any error rolls back all of them.
	return errors.Join(
		tx.Select("text", "mentions", "links", "edited_at").Updates(&row).Error,
		messageindex.Replace(tx, row),
		announceTextChange(tx, row, api.RoomChangeTypeMessageUpdate),
		updatePin(tx, row.RoomID, &row.ID, "pinned_message_id = ?", row.ID),
	)
}

// announceMentions updates the room of each member whose mention an edit has added or removed.
func announceMentions(tx *database.Tx, stored, edited model.Message) error {
	memberIDs, err := membership.ListViewerIDs(tx.DB, edited.RoomID)
	if err != nil {
		return err
	}
	changedIDs := slices.DeleteFunc(memberIDs, func(memberID string) bool {
		return memberID == edited.SenderID || stored.MentionsUser(memberID) == edited.MentionsUser(memberID)
	})
	addedIDs := slices.DeleteFunc(slices.Clone(changedIDs), stored.MentionsUser)
	notification.NotifyUsers(tx, api.NotificationKindMention, edited, addedIDs, edited.EditedAt.Time())
	return changelog.AppendMembershipChanges(tx, edited.RoomID, changedIDs...)
}
