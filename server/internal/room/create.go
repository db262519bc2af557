package room

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/idempotency"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// Create returns the ID of a new group, or of the one direct room of the pair. Anyone may call it.
func (service *Service) Create(ctx context.Context, callerID string, request api.CreateRoomRequest) (string, error) {
	otherIDs := subtractIDs(request.MemberIDs, []string{callerID})
	if request.Type == api.RoomTypeGroup {
		return service.createGroup(ctx, callerID, request, otherIDs)
	}
	if len(otherIDs) != 1 {
		return "", apperror.NewForField(apperror.Invalid, "memberIds", api.ErrorCodeInvalidValue,
			"memberIds of a direct room must name 1 other user, not %d", len(otherIDs))
	}
	return service.findOrCreateDirectRoom(ctx, callerID, otherIDs[0])
}

func (service *Service) createGroup(ctx context.Context, callerID string, request api.CreateRoomRequest, otherIDs []string) (string, error) {
	name, err := textinput.NormalizeName("name", request.Name)
	if err != nil {
		return "", err
	}
	room := model.Room{
		ID:        model.NewID(),
		Type:      api.RoomTypeGroup,
		Name:      &name,
		CreatedBy: callerID,
		CreatedAt: model.NewTimestamp(service.clock.Now()),
	}
	creation := model.ClientRequest{UserID: callerID, ClientRequestID: request.ClientRequestID, EntityID: room.ID}
	var roomID string
	err = service.db.Write(ctx, func(tx *database.Tx) (err error) {
		roomID, err = idempotency.ApplyOnce(tx, creation, func() error { return insertGroup(tx, room, otherIDs) })
		return err
	})
	return roomID, err
}

func insertGroup(tx *database.Tx, room model.Room, otherIDs []string) error {
	now := room.CreatedAt.Time()
	invitedIDs, err := selectInvitableIDs(tx.DB, room.CreatedBy, otherIDs)
	if err != nil {
		return err
	}
	if err := tx.Create(&room).Error; err != nil {
		return err
	}
	if err := insertMembers(tx, room.ID, []string{room.CreatedBy}, api.RoleAdmin, now); err != nil {
		return err
	}
	if err := insertMembers(tx, room.ID, invitedIDs, api.RoleMember, now); err != nil {
		return err
	}
	event := api.SystemEvent{Code: api.SystemEventCodeGroupCreated, Name: room.Name}
	return message.AppendSystemEvent(tx, room.ID, room.CreatedBy, event, now)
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
