package room

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/task"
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
		newIDs, err := selectInvitableIDs(tx.DB, callerID, subtractIDs(userIDs, memberIDs))
		if err != nil || len(newIDs) == 0 {
			return err
		}
		event := api.SystemEvent{Code: api.SystemEventCodeMembersAdded, UserIDs: newIDs}
		return admitMembers(tx, roomID, callerID, event, service.clock.Now())
	})
}

// selectInvitableIDs refuses users whom the caller has blocked, and silently drops those who have
// blocked the caller.
func selectInvitableIDs(tx *gorm.DB, callerID string, userIDs []string) ([]string, error) {
	if err := block.RequireNoneBlocked(tx, callerID, userIDs...); err != nil {
		return nil, err
	}
	blockerIDs, err := block.ListBlockerIDs(tx, callerID)
	return subtractIDs(userIDs, blockerIDs), err
}

// admitMembers adds the users of event to an existing group.
func admitMembers(tx *database.Tx, roomID, actorID string, event api.SystemEvent, now time.Time) error {
	if err := handover.AnnounceInheritedTasks(tx, roomID); err != nil {
		return err
	}
	if err := insertMembers(tx, roomID, event.UserIDs, api.RoleMember, now); err != nil {
		return err
	}
	// A returning member waits again for what they sent before leaving.
	if err := task.Announce(tx, "room_id = ? AND user_id IN ?", roomID, event.UserIDs); err != nil {
		return err
	}
	return announceMemberChange(tx, roomID, actorID, event, now)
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
	return slices.DeleteFunc(model.DeduplicateIDs(ids), func(id string) bool { return slices.Contains(excludedIDs, id) })
}
