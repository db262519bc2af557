package timeline

import (
	"cmp"
	"context"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/messageindex"
	"nangan.app/server/internal/textsearch"
)

const defaultSearchPageSize = 30

// SearchMessages returns one page of the caller's messages that contain the query, newest first.
func (service *Service) SearchMessages(ctx context.Context, callerID string, params api.SearchMessagesParams) (api.MessageSearchPage, error) {
	query := messageindex.Query{
		UserID: callerID, RoomID: params.RoomID, Text: textsearch.NormalizeQuery(params.Query),
		Cursor: params.Cursor, Limit: *cmp.Or(params.Limit, new(defaultSearchPageSize)),
	}
	return database.Read(ctx, service.db, func(tx *gorm.DB) (page api.MessageSearchPage, err error) {
		if params.RoomID != nil {
			if _, err := membership.RequireMember(tx, *params.RoomID, callerID); err != nil {
				return page, err
			}
		}
		messageIDs, nextCursor, err := messageindex.Search(tx, query)
		if err != nil {
			return page, err
		}
		messages, err := loadMessagesByID(tx, messageIDs)
		if err != nil {
			return page, err
		}
		page = api.MessageSearchPage{Messages: []api.Message{}, Matches: []api.MessageMatch{}, NextCursor: nextCursor}
		var userIDs []string
		for _, messageID := range messageIDs {
			page.Messages = append(page.Messages, *messages[messageID])
			page.Matches = append(page.Matches, findMatch(messages[messageID], query.Text))
			userIDs = append(userIDs, listReferencedUserIDs(messages[messageID])...)
		}
		page.Users, err = LoadProfiles(tx, userIDs)
		return page, err
	})
}

// findMatch prefers the text to a card's body, and both to a file name.
func findMatch(found *api.Message, query string) api.MessageMatch {
	sources := []string{*cmp.Or(found.Text, new(""))}
	if found.Handover != nil {
		sources = append(sources, found.Handover.Details)
	}
	if found.Approval != nil {
		sources = append(sources, found.Approval.Description)
	}
	textCount := len(sources)
	for _, attached := range found.Attachments {
		sources = append(sources, attached.Name)
	}
	for index, source := range sources {
		if snippet, isFound := textsearch.FindSnippet(source, textsearch.Normalize(source), query); isFound {
			return api.MessageMatch{Snippet: snippet, IsFileName: index >= textCount}
		}
	}
	return api.MessageMatch{}
}
