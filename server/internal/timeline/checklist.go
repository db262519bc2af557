package timeline

import (
	"context"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/checklist"
	"nangan.app/server/internal/membership"
)

// GetChecklist returns the current run of the room's checklist.
func (service *Service) GetChecklist(ctx context.Context, callerID, roomID string) (api.ChecklistSnapshot, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (snapshot api.ChecklistSnapshot, err error) {
		current, err := checklist.Load(tx, roomID)
		if err != nil {
			return snapshot, err
		}
		snapshot.RunID, snapshot.Items = current.RunID, current.Items
		snapshot.Seq, snapshot.Users, err = loadSeqAndProfiles(tx, roomID, checklist.ListUserIDs(current.Items...))
		return snapshot, err
	})
}

func attachChecklistItems(tx *gorm.DB, changes []*api.RoomChange) error {
	items, err := checklist.LoadItems(tx, listEntityIDs(changes))
	for _, change := range changes {
		change.ChecklistItem = items[change.EntityID]
	}
	return err
}

func attachChecklists(tx *gorm.DB, changes []*api.RoomChange) error {
	checklists := map[string]*api.Checklist{}
	for _, roomID := range listEntityIDs(changes) {
		current, err := checklist.Load(tx, roomID)
		if err != nil {
			return err
		}
		checklists[roomID] = &current
	}
	for _, change := range changes {
		change.Checklist = checklists[change.EntityID]
	}
	return nil
}
