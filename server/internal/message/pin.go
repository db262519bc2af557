package message

import (
	"context"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

// Pin replaces the room's pinned message. Only its admins may call it.
func (service *Service) Pin(ctx context.Context, callerID, roomID, messageID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if err := membership.RequireAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		row, err := requireRoomMessage(tx.DB, roomID, messageID, callerID)
		if err != nil {
			return err
		}
		if err := membership.RequireContent(row); err != nil {
			return err
		}
		return updatePin(tx, roomID, &messageID, "pinned_message_id IS DISTINCT FROM ?", messageID)
	})
}

// Unpin removes the room's pin. Only its admins may call it.
func (service *Service) Unpin(ctx context.Context, callerID, roomID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if err := membership.RequireAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		return updatePin(tx, roomID, nil, "pinned_message_id IS NOT NULL")
	})
}

// updatePin sets the pin and logs the change, if the room matches condition.
func updatePin(tx *database.Tx, roomID string, messageID *string, condition string, arguments ...any) error {
	result := tx.Model(&model.Room{ID: roomID}).Where(condition, arguments...).Update("pinned_message_id", messageID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	_, err := changelog.AppendRoomChange(tx, roomID, api.RoomChangeTypePinSet, roomID)
	return err
}
