package timeline

import (
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

func loadMessagesByID(tx *gorm.DB, messageIDs []string) (map[string]*api.Message, error) {
	if len(messageIDs) == 0 {
		return nil, nil
	}
	var rows []model.Message
	if err := tx.Find(&rows, "id IN ?", messageIDs).Error; err != nil {
		return nil, err
	}
	messages := presentMessages(rows)
	messagesByID := make(map[string]*api.Message, len(messages))
	for index, message := range messages {
		messagesByID[message.ID] = &messages[index]
	}
	return messagesByID, nil
}

// presentMessages is the only conversion from stored messages to what clients see.
func presentMessages(rows []model.Message) []api.Message {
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
			System:          row.System,
			CreatedAt:       row.CreatedAt.Time(),
		}
	}
	return messages
}

// listReferencedUserIDs returns the users whose names are needed to show message, which may be nil.
func listReferencedUserIDs(message *api.Message) []string {
	if message == nil {
		return nil
	}
	userIDs := []string{message.SenderID}
	if message.System != nil {
		userIDs = append(userIDs, message.System.UserIDs...)
	}
	return userIDs
}
