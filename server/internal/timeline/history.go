package timeline

import (
	"context"
	"math"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

const defaultMessagePageSize = 50

var mediaConditions = map[api.MediaCategory]string{
	api.MediaCategoryVisual: `kind IN ('media', 'file') AND EXISTS (
		SELECT 1 FROM attachment_references WHERE owner_id = messages.id AND kind IN ('image', 'video'))`,
	api.MediaCategoryFiles: "kind IN ('media', 'file') AND kind = 'file'",
	api.MediaCategoryLinks: "links IS NOT NULL",
}

// pageRange selects up to olderCount messages below pivotSeq and up to newerCount from it upwards.
type pageRange struct {
	pivotSeq   int64
	olderCount int
	newerCount int
}

// ListMessages returns one page of the room's history, oldest first.
func (service *Service) ListMessages(
	ctx context.Context, callerID, roomID string, params api.ListMessagesParams,
) (api.MessagePage, error) {
	span := buildOlderRange(params.Before, params.Limit)
	pageSize := span.olderCount
	switch {
	case params.Before == nil && params.Around == nil && params.After != nil:
		span = pageRange{pivotSeq: min(*params.After, math.MaxInt64-1) + 1, newerCount: pageSize}
	case params.Before == nil && params.After == nil && params.Around != nil:
		span = pageRange{pivotSeq: *params.Around, olderCount: pageSize / 2, newerCount: pageSize - pageSize/2}
	case params.After != nil || params.Around != nil:
		return api.MessagePage{}, apperror.New(apperror.Invalid, api.ErrorCodeValidationFailed,
			"give at most one of before, after and around")
	}
	return service.readPage(ctx, callerID, roomID, "TRUE", span)
}

// ListMedia returns one page of the room's messages of a category, oldest first.
func (service *Service) ListMedia(
	ctx context.Context, callerID, roomID string, params api.ListRoomMediaParams,
) (api.MessagePage, error) {
	return service.readPage(ctx, callerID, roomID, mediaConditions[params.Category], buildOlderRange(params.Before, params.Limit))
}

func buildOlderRange(beforeSeq *int64, limit *int) pageRange {
	span := pageRange{pivotSeq: math.MaxInt64, olderCount: defaultMessagePageSize}
	if beforeSeq != nil {
		span.pivotSeq = *beforeSeq
	}
	if limit != nil {
		span.olderCount = *limit
	}
	return span
}

func (service *Service) readPage(ctx context.Context, callerID, roomID, condition string, span pageRange) (api.MessagePage, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (page api.MessagePage, err error) {
		query := tx.Where("room_id = ?", roomID).Where(condition).Scopes(model.VisibleMessages(callerID)).Session(&gorm.Session{})
		var rows, newerRows []model.Message
		rows, page.HasMore, err = findPage[model.Message](query.Where("seq < ?", span.pivotSeq).Order("seq DESC"), span.olderCount)
		if err != nil {
			return page, err
		}
		slices.Reverse(rows)
		if span.newerCount > 0 {
			newerRows, page.HasNewer, err = findPage[model.Message](query.Where("seq >= ?", span.pivotSeq).Order("seq"), span.newerCount)
			if err != nil {
				return page, err
			}
		}
		if page.Messages, err = presentMessages(tx, append(rows, newerRows...)); err != nil {
			return page, err
		}
		var userIDs []string
		for index := range page.Messages {
			userIDs = append(userIDs, listReferencedUserIDs(&page.Messages[index])...)
		}
		page.Seq, page.Users, err = loadSeqAndProfiles(tx, roomID, userIDs)
		return page, err
	})
}
