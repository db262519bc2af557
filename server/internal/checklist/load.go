package checklist

import (
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/model"
)

// Load returns the current run of a room's checklist.
func Load(tx *gorm.DB, roomID string) (current api.Checklist, err error) {
	if current.RunID, err = getRunID(tx, roomID); err != nil {
		return current, err
	}
	current.Items, err = findItems(tx, "ended_run_id IS NULL AND room_id = ?", roomID)
	return current, err
}

// LoadEndedRun returns the items of a run as they were at its reset.
func LoadEndedRun(tx *gorm.DB, runID string) (*api.ChecklistRun, error) {
	items, err := findItems(tx, "ended_run_id = ?", runID)
	return &api.ChecklistRun{Items: items}, err
}

// LoadItems returns those of itemIDs that exist, by ID.
func LoadItems(tx *gorm.DB, itemIDs []string) (map[string]*api.ChecklistItem, error) {
	items, err := findItems(tx, "id IN ?", itemIDs)
	itemsByID := make(map[string]*api.ChecklistItem, len(items))
	for _, item := range items {
		itemsByID[item.ID] = &item
	}
	return itemsByID, err
}

// ListUserIDs returns the users who ticked items.
func ListUserIDs(items ...api.ChecklistItem) []string {
	var userIDs []string
	for _, item := range items {
		if item.DoneBy != nil {
			userIDs = append(userIDs, *item.DoneBy)
		}
	}
	return userIDs
}

func loadItem(tx *gorm.DB, itemID, callerID string) (api.ChecklistItem, error) {
	row, err := requireItem(tx, itemID, callerID)
	if err != nil {
		return api.ChecklistItem{}, err
	}
	photos, err := attachment.LoadFirstByOwner(tx, []string{itemID})
	return presentItem(row, photos[itemID]), err
}

func findItems(tx *gorm.DB, condition string, argument any) ([]api.ChecklistItem, error) {
	var rows []model.ChecklistItem
	if err := tx.Order("position").Find(&rows, condition, argument).Error; err != nil {
		return nil, err
	}
	var photoOwnerIDs []string
	for _, row := range rows {
		if row.PhotoBy != nil {
			photoOwnerIDs = append(photoOwnerIDs, row.ID)
		}
	}
	photos, err := attachment.LoadFirstByOwner(tx, photoOwnerIDs)
	items := make([]api.ChecklistItem, len(rows))
	for index, row := range rows {
		items[index] = presentItem(row, photos[row.ID])
	}
	return items, err
}

func presentItem(row model.ChecklistItem, photo *api.Attachment) api.ChecklistItem {
	return api.ChecklistItem{
		ID:         row.ID,
		Text:       row.Text,
		Position:   row.Position,
		Done:       row.DoneBy != nil,
		DoneBy:     row.DoneBy,
		DoneAt:     model.FormatOptionalTime(row.DoneAt),
		ReceivedAt: model.FormatOptionalTime(row.ReceivedAt),
		Photo:      photo,
	}
}
