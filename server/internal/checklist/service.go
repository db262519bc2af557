// Package checklist keeps each room's shared checklist and its ended runs.
package checklist

import (
	"context"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/idempotency"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

const maxItemCount = 500

// Service writes checklists.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a checklist service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// AddItem appends an item. Only the room's admins may call it.
func (service *Service) AddItem(ctx context.Context, callerID, roomID string, request api.AddChecklistItemRequest) (api.ChecklistItem, error) {
	var item api.ChecklistItem
	creation := model.ClientRequest{UserID: callerID, ClientRequestID: request.ClientRequestID, EntityID: model.NewID()}
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		if err := membership.RequireAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		itemID, err := idempotency.ApplyOnce(tx, creation, func() error {
			return insertItem(tx, model.ChecklistItem{ID: creation.EntityID, RoomID: roomID}, request.Text)
		})
		if err == nil {
			item, err = loadItem(tx.DB, itemID, callerID)
		}
		return err
	})
	return item, err
}

// EditItem changes an item's text. Only the room's admins may call it.
func (service *Service) EditItem(ctx context.Context, callerID, itemID, typedText string) error {
	return service.writeItem(ctx, callerID, itemID, func(tx *database.Tx, item model.ChecklistItem) error {
		text, err := textinput.NormalizeName("text", typedText)
		if err != nil {
			return err
		}
		if err := tx.Model(&item).Update("text", text).Error; err != nil {
			return err
		}
		return appendItemChange(tx, item, api.RoomChangeTypeChecklistItem)
	})
}

// DeleteItem removes an item from the current run. Only the room's admins may call it.
func (service *Service) DeleteItem(ctx context.Context, callerID, itemID string) error {
	return service.writeItem(ctx, callerID, itemID, func(tx *database.Tx, item model.ChecklistItem) error {
		if err := attachment.RemoveReferences(tx, item.ID, callerID, service.clock.Now()); err != nil {
			return err
		}
		if err := tx.Delete(&item).Error; err != nil {
			return err
		}
		return appendItemChange(tx, item, api.RoomChangeTypeChecklistItem)
	})
}

// MoveItem puts an item after afterItemID, or first when that is empty. Only the room's admins may
// call it. The position is relative, so it keeps other admins' concurrent edits.
func (service *Service) MoveItem(ctx context.Context, callerID, itemID, afterItemID string) error {
	return service.writeItem(ctx, callerID, itemID, func(tx *database.Tx, item model.ChecklistItem) error {
		newPosition := 0
		if afterItemID != "" {
			previous, err := requireItem(tx.Where("room_id = ?", item.RoomID), afterItemID, callerID)
			if err != nil {
				return err
			}
			newPosition = previous.Position + 1
		}
		err := selectCurrentItems(tx.DB, item.RoomID).Where("position >= ?", newPosition).Update("position", gorm.Expr("position + 1")).Error
		if err != nil {
			return err
		}
		if err := tx.Model(&item).Update("position", newPosition).Error; err != nil {
			return err
		}
		_, err = changelog.AppendRoomChange(tx, item.RoomID, api.RoomChangeTypeChecklistUpdate, item.RoomID)
		return err
	})
}

// writeItem runs write if the caller is an admin of the item's room.
func (service *Service) writeItem(ctx context.Context, callerID, itemID string, write func(*database.Tx, model.ChecklistItem) error) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		item, err := requireItem(tx.DB, itemID, callerID)
		if err != nil {
			return err
		}
		if err := membership.RequireAdmin(tx.DB, item.RoomID, callerID); err != nil {
			return err
		}
		return write(tx, item)
	})
}

func insertItem(tx *database.Tx, item model.ChecklistItem, typedText string) (err error) {
	if item.Text, err = textinput.NormalizeName("text", typedText); err != nil {
		return err
	}
	var itemCount int
	err = selectCurrentItems(tx.DB, item.RoomID).Select("COUNT(*), COALESCE(MAX(position), -1) + 1").Row().Scan(&itemCount, &item.Position)
	if err != nil {
		return err
	}
	if itemCount >= maxItemCount {
		return apperror.New(apperror.Conflict, api.ErrorCodeChecklistFull, "the checklist has %d items, which is the limit", itemCount)
	}
	if err := tx.Create(&item).Error; err != nil {
		return err
	}
	return appendItemChange(tx, item, api.RoomChangeTypeChecklistItem)
}

// requireItem finds only items of a current run, so ended runs cannot be changed.
func requireItem(tx *gorm.DB, itemID, callerID string) (model.ChecklistItem, error) {
	return membership.RequireEntity[model.ChecklistItem](tx.Where("ended_run_id IS NULL"), itemID, callerID, api.ErrorCodeChecklistItemNotFound)
}

func selectCurrentItems(tx *gorm.DB, roomID string) *gorm.DB {
	return tx.Model(&model.ChecklistItem{}).Where("ended_run_id IS NULL AND room_id = ?", roomID)
}

func appendItemChange(tx *database.Tx, item model.ChecklistItem, changeType api.RoomChangeType) error {
	_, err := changelog.AppendRoomChange(tx, item.RoomID, changeType, item.ID)
	return err
}
