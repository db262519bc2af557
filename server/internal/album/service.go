// Package album keeps each room's photo albums. Package timeline lists them.
package album

import (
	"context"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/idempotency"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
	"nangan.app/server/internal/textsearch"
)

// Service writes albums and their photos.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns an album service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Create stores an empty album. Any member may call it.
func (service *Service) Create(ctx context.Context, callerID, roomID string, request api.CreateAlbumRequest) (api.Album, error) {
	var albums []api.Album
	row := model.Album{ID: model.NewID(), RoomID: roomID, AuthorID: callerID}
	creation := model.ClientRequest{UserID: callerID, ClientRequestID: request.ClientRequestID, EntityID: row.ID}
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		if _, err := membership.RequireMember(tx.DB, roomID, callerID); err != nil {
			return err
		}
		albumID, err := idempotency.ApplyOnce(tx, creation, func() error { return saveName(tx, &row, request.Name, service.clock.Now()) })
		if err != nil {
			return err
		}
		if _, err := RequireAlbum(tx.DB, albumID, callerID); err != nil {
			return err
		}
		albums, err = FindAlbums(tx.DB, "id = ?", albumID)
		return err
	})
	if err != nil {
		return api.Album{}, err
	}
	return albums[0], nil
}

// Rename changes an album's name. Its author and the room's admins may call it.
func (service *Service) Rename(ctx context.Context, callerID, albumID, typedName string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := requireEditableAlbum(tx.DB, albumID, callerID)
		if err != nil {
			return err
		}
		return saveName(tx, &row, typedName, service.clock.Now())
	})
}

// Delete removes an album with its photos. Its author and the room's admins may call it.
func (service *Service) Delete(ctx context.Context, callerID, albumID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := requireEditableAlbum(tx.DB, albumID, callerID)
		if err != nil {
			return err
		}
		if err := deletePhotos(tx, service.clock.Now(), "album_id = ?", albumID); err != nil {
			return err
		}
		if err := tx.Delete(&row).Error; err != nil {
			return err
		}
		_, err = changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeAlbumUpdate, row.ID)
		return err
	})
}

// PurgePhotos deletes a user's photos, and those of their albums that hold nobody else's.
func PurgePhotos(tx *database.Tx, userID string, now time.Time) error {
	var rows []model.Album
	if err := tx.Find(&rows, "author_id = ? OR id IN (SELECT album_id FROM album_photos WHERE author_id = ?)", userID, userID).Error; err != nil {
		return err
	}
	if err := deletePhotos(tx, now, "author_id = ?", userID); err != nil {
		return err
	}
	for _, row := range rows {
		if err := saveAlbum(tx, &row, now); err != nil {
			return err
		}
	}
	return tx.Delete(&model.Album{}, "author_id = ? AND NOT EXISTS (SELECT 1 FROM album_photos WHERE album_id = albums.id)", userID).Error
}

// RequireAlbum returns an album of one of the caller's rooms.
func RequireAlbum(tx *gorm.DB, albumID, callerID string) (model.Album, error) {
	return membership.RequireEntity[model.Album](tx, albumID, callerID, api.ErrorCodeAlbumNotFound)
}

func requireEditableAlbum(tx *gorm.DB, albumID, callerID string) (model.Album, error) {
	row, err := RequireAlbum(tx, albumID, callerID)
	if err != nil {
		return row, err
	}
	return row, membership.RequireAuthorOrAdmin(tx, row.RoomID, callerID, row.AuthorID)
}

func saveName(tx *database.Tx, row *model.Album, typedName string, now time.Time) (err error) {
	if row.Name, err = textinput.NormalizeName("name", typedName); err != nil {
		return err
	}
	row.SearchText = textsearch.Normalize(row.Name)
	return saveAlbum(tx, row, now)
}

// saveAlbum stores row with a new version and logs the change.
func saveAlbum(tx *database.Tx, row *model.Album, now time.Time) error {
	row.Version++
	row.UpdatedAt = model.NewTimestamp(now)
	if err := tx.Save(row).Error; err != nil {
		return err
	}
	_, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeAlbumUpdate, row.ID)
	return err
}
