package timeline

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/album"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/note"
)

// ListNotes returns the room's notes without their bodies, most recently changed first.
func (service *Service) ListNotes(ctx context.Context, callerID, roomID string) (api.NoteList, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (list api.NoteList, err error) {
		if list.Notes, err = note.FindSummaries(tx, "room_id = ?", roomID); err != nil {
			return list, err
		}
		var authorIDs []string
		for _, entry := range list.Notes {
			authorIDs = append(authorIDs, entry.AuthorID)
		}
		list.Seq, list.Users, err = loadSeqAndProfiles(tx, roomID, authorIDs)
		return list, err
	})
}

// ListAlbums returns the room's albums without their photos, most recently changed first.
func (service *Service) ListAlbums(ctx context.Context, callerID, roomID string) (api.AlbumList, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (list api.AlbumList, err error) {
		if list.Albums, err = album.FindAlbums(tx, "room_id = ?", roomID); err != nil {
			return list, err
		}
		var authorIDs []string
		for _, entry := range list.Albums {
			authorIDs = append(authorIDs, entry.AuthorID)
		}
		list.Seq, list.Users, err = loadSeqAndProfiles(tx, roomID, authorIDs)
		return list, err
	})
}

// GetAlbum returns an album of one of the caller's rooms, with its photos.
func (service *Service) GetAlbum(ctx context.Context, callerID, albumID string) (api.AlbumDetail, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (detail api.AlbumDetail, err error) {
		if _, err := album.RequireAlbum(tx, albumID, callerID); err != nil {
			return detail, err
		}
		albums, err := album.FindAlbums(tx, "id = ?", albumID)
		if err != nil {
			return detail, err
		}
		detail.Album = albums[0]
		if detail.Photos, err = album.LoadPhotos(tx, albumID); err != nil {
			return detail, err
		}
		authorIDs := []string{detail.Album.AuthorID}
		for _, photo := range detail.Photos {
			authorIDs = append(authorIDs, photo.AuthorID)
		}
		detail.Users, err = LoadProfiles(tx, authorIDs)
		return detail, err
	})
}

func attachNotes(tx *gorm.DB, changes []*api.RoomChange) error {
	notes, err := note.FindSummaries(tx, "id IN ?", listEntityIDs(changes))
	for _, change := range changes {
		if index := slices.IndexFunc(notes, func(entry api.NoteSummary) bool { return entry.ID == change.EntityID }); index >= 0 {
			change.Note = &notes[index]
		}
	}
	return err
}

func attachAlbums(tx *gorm.DB, changes []*api.RoomChange) error {
	albums, err := album.FindAlbums(tx, "id IN ?", listEntityIDs(changes))
	for _, change := range changes {
		if index := slices.IndexFunc(albums, func(entry api.Album) bool { return entry.ID == change.EntityID }); index >= 0 {
			change.Album = &albums[index]
		}
	}
	return err
}
