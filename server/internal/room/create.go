package room

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// Create returns the ID of a new group, or of the one direct room of the pair. Anyone may call it.
func (service *Service) Create(ctx context.Context, callerID string, request api.CreateRoomRequest) (string, error) {
	otherIDs := subtractIDs(request.MemberIDs, []string{callerID})
	if request.Type == api.RoomTypeGroup {
		return service.createGroup(ctx, callerID, request.Name, otherIDs)
	}
	if len(otherIDs) != 1 {
		return "", apperror.NewForField(apperror.Invalid, "memberIds", api.ErrorCodeInvalidValue,
			"memberIds of a direct room must name 1 other user, not %d", len(otherIDs))
	}
	return service.findOrCreateDirectRoom(ctx, callerID, otherIDs[0])
}

func (service *Service) createGroup(ctx context.Context, callerID, typedName string, otherIDs []string) (string, error) {
	name, err := textinput.NormalizeName("name", typedName)
	if err != nil {
		return "", err
	}
	now := service.clock.Now()
	room := model.Room{
		ID:        model.NewID(),
		Type:      api.RoomTypeGroup,
		Name:      &name,
		CreatedBy: callerID,
		CreatedAt: model.NewTimestamp(now),
	}
	return room.ID, service.db.Write(ctx, func(tx *database.Tx) error {
		invitedIDs, err := selectInvitableIDs(tx.DB, callerID, otherIDs)
		if err != nil {
			return err
		}
		if err := tx.Create(&room).Error; err != nil {
			return err
		}
		if err := insertMembers(tx, room.ID, []string{callerID}, api.RoleAdmin, now); err != nil {
			return err
		}
		if err := insertMembers(tx, room.ID, invitedIDs, api.RoleMember, now); err != nil {
			return err
		}
		event := api.SystemEvent{Code: api.SystemEventCodeGroupCreated, Name: &name}
		return message.AppendSystemEvent(tx, room.ID, callerID, event, now)
	})
}

func (service *Service) findOrCreateDirectRoom(ctx context.Context, callerID, peerID string) (string, error) {
	directKey := model.BuildDirectKey(callerID, peerID)
	var room model.Room
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		if err := block.RequireNoneBlocked(tx.DB, callerID, peerID); err != nil {
			return err
		}
		if err := tx.Take(&room, "direct_key = ?", directKey).Error; !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		now := service.clock.Now()
		room = model.Room{
			ID:        model.NewID(),
			Type:      api.RoomTypeDirect,
			DirectKey: &directKey,
			CreatedBy: callerID,
			CreatedAt: model.NewTimestamp(now),
		}
		if err := tx.Create(&room).Error; err != nil {
			return err
		}
		return insertMembers(tx, room.ID, []string{callerID, peerID}, api.RoleAdmin, now)
	})
	return room.ID, err
}
