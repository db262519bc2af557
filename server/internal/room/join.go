package room

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

const maxMemberCount = 200

// AddMembers adds those of userIDs who are not yet in the group. Only its admins may call it.
func (service *Service) AddMembers(ctx context.Context, callerID, roomID string, userIDs []string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if err := requireGroupAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		memberIDs, err := membership.ListMemberIDs(tx.DB, roomID)
		if err != nil {
			return err
		}
		newIDs := subtractIDs(userIDs, memberIDs)
		if len(newIDs) == 0 {
			return nil
		}
		now := service.clock.Now()
		if err := insertMembers(tx, roomID, newIDs, api.RoleMember, now); err != nil {
			return err
		}
		event := api.SystemEvent{Code: api.SystemEventCodeMembersAdded, UserIDs: newIDs}
		return announceMemberChange(tx, roomID, callerID, event, now)
	})
}

// insertMembers adds users who are not members yet. The existing history starts as read for them.
func insertMembers(tx *database.Tx, roomID string, userIDs []string, role api.Role, now time.Time) error {
	if len(userIDs) == 0 {
		return nil
	}
	if err := validateNewMembers(tx.DB, roomID, userIDs); err != nil {
		return err
	}
	roomSeq, err := changelog.GetRoomSeq(tx.DB, roomID)
	if err != nil {
		return err
	}
	memberships := make([]model.Membership, len(userIDs))
	participants := make([]model.RoomParticipant, len(userIDs))
	for index, userID := range userIDs {
		memberships[index] = model.Membership{
			RoomID:      roomID,
			UserID:      userID,
			Role:        role,
			LastReadSeq: roomSeq,
			JoinedAt:    model.NewTimestamp(now),
		}
		participants[index] = model.RoomParticipant{RoomID: roomID, UserID: userID}
	}
	if err := tx.Create(&memberships).Error; err != nil {
		return err
	}
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&participants).Error; err != nil {
		return err
	}
	return changelog.AppendMembershipChanges(tx, roomID, userIDs...)
}

func validateNewMembers(tx *gorm.DB, roomID string, userIDs []string) error {
	var memberCount, userCount int64
	if err := tx.Model(&model.Membership{}).Where("room_id = ?", roomID).Count(&memberCount).Error; err != nil {
		return err
	}
	if total := int(memberCount) + len(userIDs); total > maxMemberCount {
		return apperror.NewForField(apperror.Invalid, "memberIds", api.ErrorCodeGroupFull,
			"the group would have %d members; the limit is %d", total, maxMemberCount)
	}
	err := tx.Model(&model.User{}).Scopes(model.OnboardedUsers).Where("id IN ?", userIDs).Count(&userCount).Error
	if err != nil {
		return err
	}
	if unknownCount := len(userIDs) - int(userCount); unknownCount > 0 {
		return apperror.NewForField(apperror.NotFound, "memberIds", api.ErrorCodeUserNotFound,
			"%d of memberIds do not exist", unknownCount)
	}
	return nil
}

// announceMemberChange logs the new state of each user in event and the member count, and posts
// event as a system message.
func announceMemberChange(tx *database.Tx, roomID, actorID string, event api.SystemEvent, now time.Time) error {
	for _, userID := range event.UserIDs {
		if _, err := changelog.AppendRoomChange(tx, roomID, api.RoomChangeTypeMemberUpdate, userID); err != nil {
			return err
		}
	}
	return announceRoomChange(tx, roomID, actorID, event, now)
}

// subtractIDs returns the distinct elements of ids that are not in excludedIDs, in their order.
func subtractIDs(ids, excludedIDs []string) []string {
	var remainingIDs []string
	for _, id := range ids {
		if !slices.Contains(excludedIDs, id) && !slices.Contains(remainingIDs, id) {
			remainingIDs = append(remainingIDs, id)
		}
	}
	return remainingIDs
}
