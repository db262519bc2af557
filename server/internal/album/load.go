package album

import (
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// FindAlbums returns the albums that match the SQL condition, most recently changed first.
func FindAlbums(tx *gorm.DB, condition string, argument any) ([]api.Album, error) {
	var rows []struct {
		model.Album
		PhotoCount   int
		CoverPhotoID string
	}
	err := tx.Table("albums").Select(`*,
		(SELECT COUNT(*) FROM album_photos WHERE album_id = albums.id) AS photo_count,
		(SELECT MAX(id) FROM album_photos WHERE album_id = albums.id) AS cover_photo_id`).
		Where(condition, argument).Order("updated_at DESC, id DESC").Scan(&rows).Error
	if err != nil {
		return nil, err
	}
	coverPhotoIDs := make([]string, len(rows))
	for index, row := range rows {
		coverPhotoIDs[index] = row.CoverPhotoID
	}
	covers, err := attachment.LoadFirstByOwner(tx, coverPhotoIDs)
	albums := make([]api.Album, len(rows))
	for index, row := range rows {
		albums[index] = presentAlbum(row.Album)
		albums[index].PhotoCount, albums[index].Cover = row.PhotoCount, covers[row.CoverPhotoID]
	}
	return albums, err
}

// LoadPhotos returns an album's photos, oldest first.
func LoadPhotos(tx *gorm.DB, albumID string) ([]api.AlbumPhoto, error) {
	var rows []model.AlbumPhoto
	if err := tx.Order("id").Find(&rows, "album_id = ?", albumID).Error; err != nil {
		return nil, err
	}
	photoIDs := make([]string, len(rows))
	for index, row := range rows {
		photoIDs[index] = row.ID
	}
	attachments, err := attachment.LoadFirstByOwner(tx, photoIDs)
	if err != nil {
		return nil, err
	}
	photos := make([]api.AlbumPhoto, len(rows))
	for index, row := range rows {
		photos[index] = api.AlbumPhoto{
			ID:              row.ID,
			AuthorID:        row.AuthorID,
			ClientRequestID: row.ClientRequestID,
			Attachment:      *attachments[row.ID],
			Caption:         textinput.TrimOptional(row.Caption),
			CreatedAt:       row.CreatedAt.Time(),
		}
	}
	return photos, nil
}

func presentAlbum(row model.Album) api.Album {
	return api.Album{ID: row.ID, RoomID: row.RoomID, AuthorID: row.AuthorID, Name: row.Name, Version: row.Version, UpdatedAt: row.UpdatedAt.Time()}
}
