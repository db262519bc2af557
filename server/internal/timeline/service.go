// Package timeline is the one read path for rooms, messages and changes. History, catch-up and
// live events all use its loaders, so they cannot disagree.
package timeline

import (
	"context"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

const changePageSize = 200

// Service answers each request from one database snapshot. Room methods require a member.
type Service struct {
	db *database.DB
}

// NewService returns a timeline service.
func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// ListRooms returns the caller's rooms, most recent activity first.
func (service *Service) ListRooms(ctx context.Context, callerID string) (api.RoomList, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (list api.RoomList, err error) {
		if list.Rooms, err = loadRooms(tx, callerID, nil); err != nil {
			return list, err
		}
		list.UserSeq, err = changelog.GetUserSeq(tx, callerID)
		return list, err
	})
}

// GetRoom returns one room as the caller sees it.
func (service *Service) GetRoom(ctx context.Context, callerID, roomID string) (api.Room, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (api.Room, error) {
		rooms, err := loadRooms(tx, callerID, []string{roomID})
		if err != nil {
			return api.Room{}, err
		}
		if len(rooms) == 0 {
			return api.Room{}, apperror.New(apperror.NotFound, api.ErrorCodeRoomNotFound, "a block hides room %s from the caller", roomID)
		}
		return rooms[0], nil
	})
}

// ListMembers returns the room's members, longest-standing first.
func (service *Service) ListMembers(ctx context.Context, callerID, roomID string) (api.MemberList, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (list api.MemberList, err error) {
		memberships, err := membership.ListMemberships(tx, roomID)
		if err != nil {
			return list, err
		}
		var userIDs []string
		for _, member := range memberships {
			list.Members = append(list.Members, member.ToMember())
			userIDs = append(userIDs, member.UserID)
		}
		list.Seq, list.Users, err = loadSeqAndProfiles(tx, roomID, userIDs)
		return list, err
	})
}

// GetMessage returns a message that the caller has just been allowed to write.
func (service *Service) GetMessage(ctx context.Context, messageID string) (api.Message, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (api.Message, error) {
		messages, err := loadMessagesByID(tx, []string{messageID})
		if err != nil {
			return api.Message{}, err
		}
		return *messages[messageID], nil
	})
}

// PresentMessage is GetMessage for a row that the caller holds. Plain text needs no query.
func (service *Service) PresentMessage(ctx context.Context, row model.Message) (api.Message, error) {
	messages, err := presentMessages(service.db.Reader(ctx), []model.Message{row})
	if err != nil {
		return api.Message{}, err
	}
	return messages[0], nil
}

// ListRoomChanges returns one page of the room's changes after afterSeq.
func (service *Service) ListRoomChanges(ctx context.Context, callerID, roomID string, afterSeq int64) (api.RoomChangePage, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (api.RoomChangePage, error) {
		query := tx.Where("room_id = ? AND seq > ?", roomID, afterSeq).Order("seq")
		entries, hasMore, err := findPage[model.RoomChange](query, changePageSize)
		if err != nil {
			return api.RoomChangePage{}, err
		}
		changes, err := LoadRoomChanges(tx, entries)
		if err == nil {
			err = removeHiddenMessages(tx, callerID, changes)
		}
		return api.RoomChangePage{Changes: changes, HasMore: hasMore}, err
	})
}

// ListUserChanges returns one page of the caller's own changes after afterSeq.
func (service *Service) ListUserChanges(ctx context.Context, callerID string, afterSeq int64) (api.UserChangePage, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (api.UserChangePage, error) {
		query := tx.Where("user_id = ? AND seq > ?", callerID, afterSeq).Order("seq")
		entries, hasMore, err := findPage[model.UserChange](query, changePageSize)
		if err != nil {
			return api.UserChangePage{}, err
		}
		changes, err := LoadUserChanges(tx, callerID, entries)
		return api.UserChangePage{Changes: changes, HasMore: hasMore}, err
	})
}

func findPage[Row any](query *gorm.DB, pageSize int) (rows []Row, hasMore bool, err error) {
	err = query.Limit(pageSize + 1).Find(&rows).Error
	return rows[:min(len(rows), pageSize)], len(rows) > pageSize, err
}
