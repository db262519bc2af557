package album

import (
	"context"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/idempotency"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textsearch"
)

const maxPhotoCount = 1000

// AddPhotos appends the images that the album does not have yet. Any member may call it.
func (service *Service) AddPhotos(ctx context.Context, callerID, albumID string, request api.AddAlbumPhotosRequest) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := RequireAlbum(tx.DB, albumID, callerID)
		if err != nil {
			return err
		}
		addition := model.ClientRequest{UserID: callerID, ClientRequestID: request.ClientRequestID, EntityID: albumID}
		_, err = idempotency.ApplyOnce(tx, addition, func() error { return insertPhotos(tx, row, callerID, request, service.clock.Now()) })
		return err
	})
}

// SetCaption replaces a photo's caption. Its author, the album's and the room's admins may call it.
func (service *Service) SetCaption(ctx context.Context, callerID, photoID, caption string) error {
	return service.writePhoto(ctx, callerID, photoID, func(tx *database.Tx, photo model.AlbumPhoto, now time.Time) error {
		applyCaption(&photo, caption, now)
		return tx.Save(&photo).Error
	})
}

// DeletePhoto removes a photo. Its author, the album's and the room's admins may call it.
func (service *Service) DeletePhoto(ctx context.Context, callerID, photoID string) error {
	return service.writePhoto(ctx, callerID, photoID, func(tx *database.Tx, _ model.AlbumPhoto, now time.Time) error {
		return deletePhotos(tx, now, "id = ?", photoID)
	})
}

// writePhoto runs write if the caller may edit the photo, and logs the change of its album.
func (service *Service) writePhoto(
	ctx context.Context, callerID, photoID string, write func(*database.Tx, model.AlbumPhoto, time.Time) error,
) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		photo, err := membership.RequireEntity[model.AlbumPhoto](tx.DB, photoID, callerID, api.ErrorCodePhotoNotFound)
		if err != nil {
			return err
		}
		row, err := RequireAlbum(tx.DB, photo.AlbumID, callerID)
		if err != nil {
			return err
		}
		if err := membership.RequireAuthorOrAdmin(tx.DB, row.RoomID, callerID, photo.AuthorID, row.AuthorID); err != nil {
			return err
		}
		now := service.clock.Now()
		if err := write(tx, photo, now); err != nil {
			return err
		}
		return saveAlbum(tx, &row, now)
	})
}

func insertPhotos(tx *database.Tx, row model.Album, authorID string, request api.AddAlbumPhotosRequest, now time.Time) error {
	var attachmentIDs []string
	if err := tx.Model(&model.AlbumPhoto{}).Where("album_id = ?", row.ID).Pluck("attachment_id", &attachmentIDs).Error; err != nil {
		return err
	}
	for _, added := range request.Photos {
		if slices.Contains(attachmentIDs, added.AttachmentID) {
			continue
		}
		if len(attachmentIDs) >= maxPhotoCount {
			return apperror.New(apperror.Conflict, api.ErrorCodeAlbumFull, "an album holds at most %d photos", maxPhotoCount)
		}
		photo := model.AlbumPhoto{
			ID:              model.NewID(),
			AlbumID:         row.ID,
			RoomID:          row.RoomID,
			AuthorID:        authorID,
			ClientRequestID: request.ClientRequestID,
			AttachmentID:    added.AttachmentID,
			CreatedAt:       model.NewTimestamp(now),
		}
		applyCaption(&photo, added.Caption, now)
		if err := insertPhoto(tx, photo, now); err != nil {
			return err
		}
		attachmentIDs = append(attachmentIDs, added.AttachmentID)
	}
	return saveAlbum(tx, &row, now)
}

func insertPhoto(tx *database.Tx, photo model.AlbumPhoto, now time.Time) error {
	owner := attachment.Owner{ID: photo.ID, RoomID: &photo.RoomID}
	if err := attachment.AddImages(tx, owner, photo.AuthorID, []string{photo.AttachmentID}, now); err != nil {
		return err
	}
	return tx.Create(&photo).Error
}

func applyCaption(photo *model.AlbumPhoto, caption string, now time.Time) {
	photo.Caption = strings.TrimSpace(caption)
	photo.SearchText, photo.UpdatedAt = textsearch.Normalize(photo.Caption), model.NewTimestamp(now)
}

func deletePhotos(tx *database.Tx, now time.Time, condition, argument string) error {
	var photos []model.AlbumPhoto
	if err := tx.Clauses(clause.Returning{}).Delete(&photos, condition, argument).Error; err != nil {
		return err
	}
	for _, photo := range photos {
		if err := attachment.RemoveReferences(tx, photo.ID, photo.AuthorID, now); err != nil {
			return err
		}
	}
	return nil
}
