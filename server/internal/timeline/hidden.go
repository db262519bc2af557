package timeline

import (
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// GetCarriedMessageID returns the ID of the message whose content change carries, or "".
func GetCarriedMessageID(change api.RoomChange) string {
	switch {
	case change.Message != nil:
		return change.Message.ID
	case change.PinnedMessage != nil:
		return change.PinnedMessage.ID
	default:
		return ""
	}
}

// LoadHiderIDs returns, by message ID, the users who have hidden a message that changes carry.
func LoadHiderIDs(tx *gorm.DB, changes []api.RoomChange) (map[string][]string, error) {
	hiderIDs := map[string][]string{}
	var messageIDs []string
	for _, change := range changes {
		if messageID := GetCarriedMessageID(change); messageID != "" {
			messageIDs = append(messageIDs, messageID)
		}
	}
	if len(messageIDs) == 0 {
		return hiderIDs, nil
	}
	var rows []model.HiddenMessage
	err := tx.Find(&rows, "message_id IN ?", messageIDs).Error
	for _, row := range rows {
		hiderIDs[row.MessageID] = append(hiderIDs[row.MessageID], row.UserID)
	}
	return hiderIDs, err
}

// RemoveMessage returns change as a member who has hidden its message sees it.
func RemoveMessage(change api.RoomChange) api.RoomChange {
	change.Message, change.PinnedMessage, change.Users = nil, nil, []api.Profile{}
	return change
}

func removeHiddenMessages(tx *gorm.DB, viewerID string, changes []api.RoomChange) error {
	hiderIDs, err := LoadHiderIDs(tx, changes)
	for index, change := range changes {
		if slices.Contains(hiderIDs[GetCarriedMessageID(change)], viewerID) {
			changes[index] = RemoveMessage(change)
		}
	}
	return err
}
