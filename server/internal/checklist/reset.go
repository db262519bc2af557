package checklist

import (
	"context"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

// Reset ends the run runID, if it is the current one, and unticks every item. Only the room's
// admins may call it.
func (service *Service) Reset(ctx context.Context, callerID, roomID, runID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if err := membership.RequireAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		currentRunID, err := getRunID(tx.DB, roomID)
		if err != nil || currentRunID != runID {
			return err
		}
		run := model.ChecklistRun{ID: runID, RoomID: roomID, ResetBy: callerID, CreatedAt: model.NewTimestamp(service.clock.Now())}
		if run.Seq, err = changelog.AppendRoomChange(tx, roomID, api.RoomChangeTypeChecklistUpdate, roomID); err != nil {
			return err
		}
		if err := archiveRun(tx, run); err != nil {
			return err
		}
		err = selectCurrentItems(tx.DB, roomID).Select("done_by", "done_at", "received_at", "photo_by").Updates(model.ChecklistItem{}).Error
		if err != nil {
			return err
		}
		return tx.Model(&model.Room{ID: roomID}).Update("checklist_run_id", model.NewID()).Error
	})
}

// archiveRun stores run with a copy of each item, which takes over the photo, unless nothing is ticked.
func archiveRun(tx *database.Tx, run model.ChecklistRun) error {
	var items []model.ChecklistItem
	if err := selectCurrentItems(tx.DB, run.RoomID).Find(&items).Error; err != nil {
		return err
	}
	doneCount := 0
	for index, item := range items {
		items[index].ID, items[index].EndedRunID = model.NewID(), &run.ID
		if item.DoneBy == nil {
			continue
		}
		doneCount++
		if err := attachment.MoveReferences(tx, item.ID, items[index].ID); err != nil {
			return err
		}
	}
	if doneCount == 0 {
		return nil
	}
	run.State = api.RecordStateIncomplete
	if doneCount == len(items) {
		run.State = api.RecordStateCompleted
	}
	if err := tx.Create(&run).Error; err != nil {
		return err
	}
	return tx.Create(&items).Error
}

func getRunID(tx *gorm.DB, roomID string) (string, error) {
	var runID string
	err := tx.Raw("SELECT COALESCE(checklist_run_id, id) FROM rooms WHERE id = ?", roomID).Scan(&runID).Error
	return runID, err
}
