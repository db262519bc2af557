package timeline

import (
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/model"
)

// LoadUserChanges attaches to each entry of userID's log the current state of its entity.
func LoadUserChanges(tx *gorm.DB, userID string, entries []model.UserChange) ([]api.UserChange, error) {
	changes := make([]api.UserChange, len(entries))
	groups := map[api.UserChangeType]userChangeGroup{}
	for index, entry := range entries {
		changes[index] = api.UserChange{
			Log:      api.UserChangeLogUser,
			Seq:      entry.Seq,
			Type:     entry.Type,
			EntityID: entry.EntityID,
		}
		group := groups[entry.Type]
		groups[entry.Type] = userChangeGroup{
			userID:    userID,
			changes:   append(group.changes, &changes[index]),
			entityIDs: append(group.entityIDs, entry.EntityID),
		}
	}
	for changeType, group := range groups {
		if err := userChangeLoaders[changeType](tx, group); err != nil {
			return nil, err
		}
	}
	return changes, nil
}

// userChangeGroup holds one user's changes of one type.
type userChangeGroup struct {
	userID    string
	changes   []*api.UserChange
	entityIDs []string
}

// userChangeLoaders holds, for each type, the function that fills in the state of such changes.
var userChangeLoaders = map[api.UserChangeType]func(*gorm.DB, userChangeGroup) error{
	api.UserChangeTypeAccountUpdate:    attachAccount,
	api.UserChangeTypeProfileUpdate:    attachProfiles,
	api.UserChangeTypeContactUpdate:    attachContacts,
	api.UserChangeTypeMembershipUpdate: attachRooms,
	api.UserChangeTypePresenceStatus:   attachProfiles,
	api.UserChangeTypeMessageHide:      attachMessageRoomIDs,
	api.UserChangeTypeTaskUpdate:       attachTasks,
	api.UserChangeTypeBlockUpdate:      attachBlockedProfiles,
	api.UserChangeTypeGameMove:         attachGameSessions,
}

func attachAccount(tx *gorm.DB, group userChangeGroup) error {
	users, err := loadUsers(tx, []string{group.userID})
	for _, change := range group.changes {
		change.Account = new(users[group.userID].ToAccount())
	}
	return err
}

func attachProfiles(tx *gorm.DB, group userChangeGroup) error {
	users, err := loadUsers(tx, group.entityIDs)
	for _, change := range group.changes {
		if user, isLoaded := users[change.EntityID]; isLoaded {
			change.Profile = new(user.ToProfile())
		}
	}
	return err
}

func attachContacts(tx *gorm.DB, group userChangeGroup) error {
	var contactIDs []string
	err := tx.Model(&model.Contact{}).Where("owner_id = ? AND contact_id IN ?", group.userID, group.entityIDs).
		Pluck("contact_id", &contactIDs).Error
	if err != nil {
		return err
	}
	group.entityIDs = contactIDs
	return attachProfiles(tx, group)
}

func attachBlockedProfiles(tx *gorm.DB, group userChangeGroup) (err error) {
	if group.entityIDs, err = block.FilterBlockedIDs(tx, group.userID, group.entityIDs); err != nil {
		return err
	}
	return attachProfiles(tx, group)
}

func attachRooms(tx *gorm.DB, group userChangeGroup) error {
	rooms, err := loadRooms(tx, group.userID, sortUnique(group.entityIDs))
	for _, change := range group.changes {
		if index := slices.IndexFunc(rooms, func(room api.Room) bool { return room.ID == change.EntityID }); index >= 0 {
			change.Room = &rooms[index]
		}
	}
	return err
}

func attachMessageRoomIDs(tx *gorm.DB, group userChangeGroup) error {
	rows, err := findMessageRows(tx.Select("id", "room_id"), group.entityIDs)
	roomIDs := map[string]*string{}
	for _, row := range rows {
		roomIDs[row.ID] = &row.RoomID
	}
	for _, change := range group.changes {
		change.RoomID = roomIDs[change.EntityID]
	}
	return err
}
