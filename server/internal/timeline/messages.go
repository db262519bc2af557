package timeline

import (
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/approval"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/model"
)

func findMessageRows(tx *gorm.DB, messageIDs []string) (rows []model.Message, err error) {
	if len(messageIDs) > 0 {
		err = tx.Find(&rows, "id IN ?", sortUnique(messageIDs)).Error
	}
	return rows, err
}

func loadMessagesByID(tx *gorm.DB, messageIDs []string) (map[string]*api.Message, error) {
	rows, err := findMessageRows(tx, messageIDs)
	if err != nil {
		return nil, err
	}
	messages, err := presentMessages(tx, rows)
	messagesByID := make(map[string]*api.Message, len(messages))
	for index := range messages {
		messagesByID[messages[index].ID] = &messages[index]
	}
	return messagesByID, err
}

// presentMessages is the only conversion from stored messages to what clients see. Plain text
// messages need no further query.
func presentMessages(tx *gorm.DB, rows []model.Message) ([]api.Message, error) {
	var quotedIDs, importantIDs []string
	for _, row := range rows {
		if row.ReplyToID != nil {
			quotedIDs = append(quotedIDs, *row.ReplyToID)
		}
		if row.MarkedBy != nil {
			importantIDs = append(importantIDs, row.ID)
		}
	}
	quotes, err := loadPreviewsByID(tx, quotedIDs)
	if err != nil {
		return nil, err
	}
	progress, err := loadProgress(tx, importantIDs)
	if err != nil {
		return nil, err
	}
	attachments, err := loadAttachments(tx, rows)
	if err != nil {
		return nil, err
	}
	handovers, approvals, err := loadCards(tx, rows)
	if err != nil {
		return nil, err
	}
	messages := make([]api.Message, len(rows))
	for index, row := range rows {
		messages[index] = api.Message{
			ID:              row.ID,
			RoomID:          row.RoomID,
			Seq:             row.Seq,
			SenderID:        row.SenderID,
			ClientMessageID: row.ClientMessageID,
			Kind:            row.Kind,
			Text:            row.Text,
			Mentions:        row.Mentions,
			Links:           append([]api.Link{}, row.Links...),
			Attachments:     attachments[row.ID],
			Handover:        handovers[row.ID],
			Approval:        approvals[row.ID],
			Voice:           row.Voice,
			Reactions:       model.GroupReactions(row.Reactions),
			Forwarded:       row.IsForwarded,
			EditedAt:        model.FormatOptionalTime(row.EditedAt),
			DeletedForAll:   row.DeletedForAll,
			System:          row.System,
			CreatedAt:       row.CreatedAt.Time(),
		}
		if row.ReplyToID != nil {
			messages[index].ReplyTo = quotes[*row.ReplyToID]
		}
		if row.MarkedBy != nil {
			messages[index].Importance = &api.Importance{MarkedBy: *row.MarkedBy, MarkedAt: row.MarkedAt.Time(), Progress: progress[row.ID]}
		}
	}
	return messages, attachCallsAndGames(tx, messages)
}

func loadPreviewsByID(tx *gorm.DB, messageIDs []string) (map[string]*api.MessagePreview, error) {
	rows, err := findMessageRows(tx, messageIDs)
	if err != nil {
		return nil, err
	}
	return presentPreviews(tx, rows)
}

func presentPreviews(tx *gorm.DB, rows []model.Message) (map[string]*api.MessagePreview, error) {
	attachments, err := loadAttachments(tx, rows)
	previews := make(map[string]*api.MessagePreview, len(rows))
	for _, row := range rows {
		preview := &api.MessagePreview{
			ID:              row.ID,
			Seq:             row.Seq,
			SenderID:        row.SenderID,
			Kind:            row.Kind,
			AttachmentCount: len(attachments[row.ID]),
			DeletedForAll:   row.DeletedForAll,
		}
		preview.Text, preview.Mentions = row.GetExcerpt()
		if preview.AttachmentCount > 0 {
			preview.Attachment = &attachments[row.ID][0]
		}
		previews[row.ID] = preview
	}
	return previews, err
}

func loadAttachments(tx *gorm.DB, rows []model.Message) (map[string][]api.Attachment, error) {
	var ownerIDs []string
	for _, row := range rows {
		if row.Kind == api.MessageKindMedia || row.Kind == api.MessageKindFile || row.Kind == api.MessageKindVoice || row.IsCard {
			ownerIDs = append(ownerIDs, row.ID)
		}
	}
	return attachment.LoadByOwner(tx, ownerIDs)
}

func loadCards(tx *gorm.DB, rows []model.Message) (map[string]*api.Handover, map[string]*api.Approval, error) {
	messageIDsByKind := map[api.MessageKind][]string{}
	for _, row := range rows {
		if row.IsCard {
			messageIDsByKind[row.Kind] = append(messageIDsByKind[row.Kind], row.ID)
		}
	}
	handovers, err := handover.Load(tx, messageIDsByKind[api.MessageKindHandover])
	if err != nil {
		return nil, nil, err
	}
	approvals, err := approval.Load(tx, messageIDsByKind[api.MessageKindApproval])
	return handovers, approvals, err
}

// listReferencedUserIDs returns the users whose names are needed to show message, which may be nil.
func listReferencedUserIDs(message *api.Message) []string {
	if message == nil {
		return nil
	}
	userIDs := slices.Concat([]string{message.SenderID},
		model.ListMentionedUserIDs(message.Mentions), listPreviewUserIDs(message.ReplyTo),
		handover.ListUserIDs(message.Handover), approval.ListUserIDs(message.Approval), model.ListCallUserIDs(message.Call))
	if message.Game != nil {
		userIDs = append(userIDs, message.Game.PlayerIDs...)
	}
	for _, reaction := range message.Reactions {
		userIDs = append(userIDs, reaction.UserIDs...)
	}
	if message.System != nil {
		userIDs = append(userIDs, message.System.UserIDs...)
	}
	if message.Importance != nil {
		userIDs = append(userIDs, message.Importance.MarkedBy)
	}
	return userIDs
}

func listPreviewUserIDs(preview *api.MessagePreview) []string {
	if preview == nil {
		return nil
	}
	return append(model.ListMentionedUserIDs(preview.Mentions), preview.SenderID)
}
