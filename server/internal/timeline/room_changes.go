package timeline

import (
	"maps"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/checklist"
	"nangan.app/server/internal/model"
)

// LoadRoomChanges attaches to each log entry the current state of its entity. The entries may
// belong to several rooms, and the result is the same for every member.
func LoadRoomChanges(tx *gorm.DB, entries []model.RoomChange) ([]api.RoomChange, error) {
	changes := make([]api.RoomChange, len(entries))
	changesByType := map[api.RoomChangeType][]*api.RoomChange{}
	for index, entry := range entries {
		changes[index] = api.RoomChange{
			Log:      api.RoomChangeLogRoom,
			RoomID:   entry.RoomID,
			Seq:      entry.Seq,
			Type:     entry.Type,
			EntityID: entry.EntityID,
		}
		changesByType[entry.Type] = append(changesByType[entry.Type], &changes[index])
	}
	for changeType, changesOfType := range changesByType {
		if err := roomChangeLoaders[changeType](tx, changesOfType); err != nil {
			return nil, err
		}
	}
	return changes, attachUsers(tx, changes)
}

// roomChangeLoaders holds, for each type, the function that fills in the state of such changes.
var roomChangeLoaders = map[api.RoomChangeType]func(*gorm.DB, []*api.RoomChange) error{
	api.RoomChangeTypeMessageNew:       attachMessages,
	api.RoomChangeTypeMessageUpdate:    attachMessages,
	api.RoomChangeTypeMessageDelete:    attachDeletions,
	api.RoomChangeTypeImportantAck:     attachProgress,
	api.RoomChangeTypePinSet:           attachPins,
	api.RoomChangeTypeRoomUpdate:       attachRoomDetails,
	api.RoomChangeTypeMemberUpdate:     attachMembers,
	api.RoomChangeTypeHandoverUpdate:   attachMessages,
	api.RoomChangeTypeApprovalDecision: attachMessages,
	api.RoomChangeTypeChecklistToggle:  attachChecklistItems,
	api.RoomChangeTypeChecklistItem:    attachChecklistItems,
	api.RoomChangeTypeChecklistUpdate:  attachChecklists,
	api.RoomChangeTypeNoteUpdate:       attachNotes,
	api.RoomChangeTypeAlbumUpdate:      attachAlbums,
}

func attachMessages(tx *gorm.DB, changes []*api.RoomChange) error {
	messages, err := loadMessagesByID(tx, listEntityIDs(changes))
	for _, change := range changes {
		change.Message = messages[change.EntityID]
	}
	return err
}

func attachDeletions(tx *gorm.DB, changes []*api.RoomChange) error {
	var rows []model.DeletedAttachment
	if err := tx.Find(&rows, "message_id IN ?", listEntityIDs(changes)).Error; err != nil {
		return err
	}
	attachmentIDs := map[string][]string{}
	for _, row := range rows {
		attachmentIDs[row.MessageID] = append(attachmentIDs[row.MessageID], row.AttachmentID)
	}
	for _, change := range changes {
		change.DeletedAttachmentIDs = attachmentIDs[change.EntityID]
	}
	return attachMessages(tx, changes)
}

func attachProgress(tx *gorm.DB, changes []*api.RoomChange) error {
	progress, err := loadProgress(tx, listEntityIDs(changes))
	for _, change := range changes {
		change.Progress = new(progress[change.EntityID])
	}
	return err
}

func attachPins(tx *gorm.DB, changes []*api.RoomChange) error {
	var rooms []model.Room
	if err := tx.Find(&rooms, "id IN ? AND pinned_message_id IS NOT NULL", listEntityIDs(changes)).Error; err != nil {
		return err
	}
	pinnedIDsByRoom := map[string]string{}
	for _, pinningRoom := range rooms {
		pinnedIDsByRoom[pinningRoom.ID] = *pinningRoom.PinnedMessageID
	}
	previews, err := loadPreviewsByID(tx, slices.Collect(maps.Values(pinnedIDsByRoom)))
	for _, change := range changes {
		change.PinnedMessage = previews[pinnedIDsByRoom[change.RoomID]]
	}
	return err
}

func attachRoomDetails(tx *gorm.DB, changes []*api.RoomChange) error {
	details, err := loadRoomDetails(tx, listEntityIDs(changes))
	for _, change := range changes {
		change.Details = details[change.EntityID]
	}
	return err
}

func attachMembers(tx *gorm.DB, changes []*api.RoomChange) error {
	var roomIDs []string
	for _, change := range changes {
		roomIDs = append(roomIDs, change.RoomID)
	}
	var memberships []model.Membership
	err := tx.Find(&memberships, "room_id IN ? AND user_id IN ?", sortUnique(roomIDs), listEntityIDs(changes)).Error
	members := map[[2]string]*api.Member{}
	for _, membership := range memberships {
		members[[2]string{membership.RoomID, membership.UserID}] = new(membership.ToMember())
	}
	for _, change := range changes {
		change.Member = members[[2]string{change.RoomID, change.EntityID}]
	}
	return err
}

func attachUsers(tx *gorm.DB, changes []api.RoomChange) error {
	var userIDs []string
	for _, change := range changes {
		userIDs = append(userIDs, listChangeUserIDs(change)...)
	}
	users, err := loadUsers(tx, userIDs)
	for index, change := range changes {
		changes[index].Users = users.selectProfiles(listChangeUserIDs(change))
	}
	return err
}

func listChangeUserIDs(change api.RoomChange) []string {
	userIDs := append(listReferencedUserIDs(change.Message), listPreviewUserIDs(change.PinnedMessage)...)
	switch {
	case change.Member != nil:
		userIDs = append(userIDs, change.Member.UserID)
	case change.ChecklistItem != nil:
		userIDs = append(userIDs, checklist.ListUserIDs(*change.ChecklistItem)...)
	case change.Checklist != nil:
		userIDs = append(userIDs, checklist.ListUserIDs(change.Checklist.Items...)...)
	case change.Note != nil:
		userIDs = append(userIDs, change.Note.AuthorID)
	case change.Album != nil:
		userIDs = append(userIDs, change.Album.AuthorID)
	}
	return userIDs
}

func listEntityIDs(changes []*api.RoomChange) []string {
	entityIDs := make([]string, len(changes))
	for index, change := range changes {
		entityIDs[index] = change.EntityID
	}
	return sortUnique(entityIDs)
}
