// Package search finds text in a room's notes, album names and captions.
package search

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textsearch"
)

const maxResultCount = 50

// matchesQuery gives every source the same columns. search_text is the normalized title, a line
// feed and the normalized body, where a caption is the body and its album's name does not count.
const matchesQuery = `
	SELECT * FROM (
		SELECT 'note' AS type, id, updated_at, NULL AS album_id, title, body, search_text, NULL AS photo_id
		FROM notes WHERE room_id = @room AND instr(search_text, @query) ORDER BY updated_at DESC LIMIT @limit)
	UNION ALL SELECT * FROM (
		SELECT 'album', id, updated_at, id, name, '', search_text, (SELECT MAX(id) FROM album_photos WHERE album_id = albums.id)
		FROM albums WHERE room_id = @room AND instr(search_text, @query) ORDER BY updated_at DESC LIMIT @limit)
	UNION ALL SELECT * FROM (
		SELECT 'photo', id, updated_at, album_id, (SELECT name FROM albums WHERE albums.id = album_id), caption, char(10) || search_text, id
		FROM album_photos WHERE room_id = @room AND instr(search_text, @query) ORDER BY updated_at DESC LIMIT @limit)
	ORDER BY updated_at DESC, id DESC LIMIT @limit`

type match struct {
	Type       api.SearchResultType
	ID         string
	UpdatedAt  model.Timestamp
	AlbumID    *string
	Title      string
	Body       string
	SearchText string
	PhotoID    string
}

// Service answers searches.
type Service struct {
	db *database.DB
}

// NewService returns a search service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// SearchRoom returns the most recently changed matches of typedQuery. Any member may call it.
func (service *Service) SearchRoom(ctx context.Context, callerID, roomID, typedQuery string) (api.SearchResultList, error) {
	query := textsearch.NormalizeQuery(typedQuery)
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (api.SearchResultList, error) {
		list := api.SearchResultList{Results: []api.SearchResult{}}
		if query == "" {
			return list, nil
		}
		var matches []match
		if err := tx.Raw(matchesQuery, map[string]any{"room": roomID, "query": query, "limit": maxResultCount + 1}).Scan(&matches).Error; err != nil {
			return list, err
		}
		if len(matches) > maxResultCount {
			matches, list.HasMore = matches[:maxResultCount], true
		}
		photoIDs := make([]string, len(matches))
		for index, found := range matches {
			photoIDs[index] = found.PhotoID
		}
		attachments, err := attachment.LoadFirstByOwner(tx, photoIDs)
		for _, found := range matches {
			list.Results = append(list.Results, presentMatch(found, query, attachments[found.PhotoID]))
		}
		return list, err
	})
}

func presentMatch(found match, query string, photo *api.Attachment) api.SearchResult {
	result := api.SearchResult{
		Type: found.Type, ID: found.ID, AlbumID: found.AlbumID, Title: found.Title, Attachment: photo, UpdatedAt: found.UpdatedAt.Time(),
	}
	normalizedTitle, normalizedBody, _ := strings.Cut(found.SearchText, "\n")
	if result.Snippet, result.IsTitleMatch = textsearch.FindSnippet(found.Title, normalizedTitle, query); !result.IsTitleMatch {
		result.Snippet, _ = textsearch.FindSnippet(found.Body, normalizedBody, query)
	}
	return result
}
