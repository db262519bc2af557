package timeline

import (
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/model"
)

type usersByID map[string]model.User

func loadUsers(tx *gorm.DB, userIDs []string) (usersByID, error) {
	users := usersByID{}
	if len(userIDs) == 0 {
		return users, nil
	}
	var rows []model.User
	if err := tx.Find(&rows, "id IN ?", sortUnique(userIDs)).Error; err != nil {
		return nil, err
	}
	for _, row := range rows {
		users[row.ID] = row
	}
	return users, nil
}

// LoadProfiles returns one profile for each distinct element of userIDs, ordered by ID.
func LoadProfiles(tx *gorm.DB, userIDs []string) ([]api.Profile, error) {
	users, err := loadUsers(tx, userIDs)
	return users.selectProfiles(userIDs), err
}

// loadSeqAndProfiles returns the two fields that every snapshot of a room's collection has.
func loadSeqAndProfiles(tx *gorm.DB, roomID string, userIDs []string) (int64, []api.Profile, error) {
	profiles, err := LoadProfiles(tx, userIDs)
	if err != nil {
		return 0, nil, err
	}
	seq, err := changelog.GetRoomSeq(tx, roomID)
	return seq, profiles, err
}

// selectProfiles returns one profile for each distinct element of userIDs, ordered by ID.
func (users usersByID) selectProfiles(userIDs []string) []api.Profile {
	profiles := []api.Profile{}
	for _, userID := range sortUnique(userIDs) {
		profiles = append(profiles, users[userID].ToProfile())
	}
	return profiles
}

func sortUnique(ids []string) []string {
	return slices.Compact(slices.Sorted(slices.Values(ids)))
}
