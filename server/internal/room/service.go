// Package room creates rooms and changes their members and settings. Package timeline reads them.
package room

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/textinput"
)

// Service writes rooms and memberships.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a room service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Rename changes a group's name. Only its admins may call it.
func (service *Service) Rename(ctx context.Context, callerID, roomID, typedName string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if err := requireGroupAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		name, err := textinput.NormalizeName("name", typedName)
		if err != nil {
			return err
		}
		result := tx.Model(&model.Room{ID: roomID}).Where("name <> ?", name).Update("name", name)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		event := api.SystemEvent{Code: api.SystemEventCodeGroupRenamed, Name: &name}
		return announceRoomChange(tx, roomID, callerID, event, service.clock.Now())
	})
}

// SetPhoto replaces a group's photo, or removes it when attachmentID is empty. Only its admins may
// call it.
func (service *Service) SetPhoto(ctx context.Context, callerID, roomID, attachmentID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if err := requireGroupAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		result := tx.Model(&model.Room{ID: roomID}).Where("COALESCE(photo_id, '') <> ?", attachmentID).
			Update("photo_id", gorm.Expr("NULLIF(?, '')", attachmentID))
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		now := service.clock.Now()
		if err := attachment.ReplacePhoto(tx, attachment.Owner{ID: roomID, RoomID: &roomID}, callerID, attachmentID, now); err != nil {
			return err
		}
		return announceRoomChange(tx, roomID, callerID, api.SystemEvent{Code: api.SystemEventCodeGroupPhotoChanged}, now)
	})
}

// SetMuted stores the caller's own mute setting. Any member may call it.
func (service *Service) SetMuted(ctx context.Context, callerID, roomID string, muted bool) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		caller, err := membership.RequireMember(tx.DB, roomID, callerID)
		if err != nil || caller.Muted == muted {
			return err
		}
		if err := tx.Model(&caller).Update("muted", muted).Error; err != nil {
			return err
		}
		return changelog.AppendMembershipChanges(tx, roomID, callerID)
	})
}

// SetReadMarker moves the caller's own read marker forward to seq, but not past the room's latest
// change. Any member may call it.
func (service *Service) SetReadMarker(ctx context.Context, callerID, roomID string, seq int64) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		caller, err := membership.RequireMember(tx.DB, roomID, callerID)
		if err != nil {
			return err
		}
		roomSeq, err := changelog.GetRoomSeq(tx.DB, roomID)
		if err != nil {
			return err
		}
		readSeq := min(seq, roomSeq)
		if readSeq <= caller.LastReadSeq {
			return nil
		}
		if err := tx.Model(&caller).Update("last_read_seq", readSeq).Error; err != nil {
			return err
		}
		notification.WithdrawRead(tx, roomID, callerID, readSeq, model.NewTimestamp(service.clock.Now()))
		return changelog.AppendMembershipChanges(tx, roomID, callerID)
	})
}

// announceRoomChange logs the room's new details and posts event as a system message.
func announceRoomChange(tx *database.Tx, roomID, actorID string, event api.SystemEvent, now time.Time) error {
	if _, err := changelog.AppendRoomChange(tx, roomID, api.RoomChangeTypeRoomUpdate, roomID); err != nil {
		return err
	}
	return message.AppendSystemEvent(tx, roomID, actorID, event, now)
}

func requireGroupAdmin(tx *gorm.DB, roomID, userID string) error {
	if err := membership.RequireAdmin(tx, roomID, userID); err != nil {
		return err
	}
	return requireGroup(tx, roomID)
}

func requireGroup(tx *gorm.DB, roomID string) error {
	var room model.Room
	if err := tx.Take(&room, "id = ?", roomID).Error; err != nil {
		return err
	}
	if room.Type != api.RoomTypeGroup {
		return apperror.New(apperror.Invalid, api.ErrorCodeGroupRequired, "room %s is not a group", roomID)
	}
	return nil
}
