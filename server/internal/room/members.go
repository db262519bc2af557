package room

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

// RemoveMember takes userID out of a group. Members may remove themselves, and admins anyone.
func (service *Service) RemoveMember(ctx context.Context, callerID, roomID, userID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		code, err := authorizeRemoval(tx.DB, callerID, roomID, userID)
		if err != nil {
			return err
		}
		return removeMember(tx, roomID, callerID, userID, code, service.clock.Now())
	})
}

// SetMemberRole promotes or demotes a group member. Only its admins may call it, and the last
// admin cannot be demoted.
func (service *Service) SetMemberRole(ctx context.Context, callerID, roomID, userID string, role api.Role) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if err := requireGroupAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		var member model.Membership
		err := tx.Take(&member, "room_id = ? AND user_id = ?", roomID, userID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.New(apperror.NotFound, api.ErrorCodeUserNotFound,
				"user %s is not a member of room %s", userID, roomID)
		}
		if err != nil || member.Role == role {
			return err
		}
		code := api.SystemEventCodeAdminGranted
		if role == api.RoleMember {
			code = api.SystemEventCodeAdminRevoked
			if err := requireOtherAdmin(tx.DB, roomID, userID); err != nil {
				return err
			}
		}
		return updateRole(tx, member, role, callerID, code, service.clock.Now())
	})
}

// authorizeRemoval returns the system event that describes the removal, if the caller may make it.
func authorizeRemoval(tx *gorm.DB, callerID, roomID, userID string) (api.SystemEventCode, error) {
	if userID != callerID {
		return api.SystemEventCodeMemberRemoved, requireGroupAdmin(tx, roomID, callerID)
	}
	if _, err := membership.RequireMember(tx, roomID, callerID); err != nil {
		return "", err
	}
	return api.SystemEventCodeMemberLeft, requireGroup(tx, roomID)
}

func requireOtherAdmin(tx *gorm.DB, roomID, userID string) error {
	var adminCount int64
	err := tx.Model(&model.Membership{}).
		Where("room_id = ? AND role = ? AND user_id <> ?", roomID, api.RoleAdmin, userID).Count(&adminCount).Error
	if err != nil {
		return err
	}
	if adminCount == 0 {
		return apperror.New(apperror.Conflict, api.ErrorCodeLastAdmin,
			"user %s is the only admin of room %s", userID, roomID)
	}
	return nil
}

// ensureAdmin promotes the longest-standing member of a group that has members but no admin.
func ensureAdmin(tx *database.Tx, roomID, actorID string, now time.Time) error {
	members, err := membership.ListMemberships(tx.DB, roomID)
	if err != nil {
		return err
	}
	hasAdmin := slices.ContainsFunc(members, func(member model.Membership) bool { return member.Role == api.RoleAdmin })
	if hasAdmin || len(members) == 0 {
		return nil
	}
	return updateRole(tx, members[0], api.RoleAdmin, actorID, api.SystemEventCodeAdminInherited, now)
}

func updateRole(
	tx *database.Tx, member model.Membership, role api.Role, actorID string, code api.SystemEventCode, now time.Time,
) error {
	if err := handover.AnnounceInheritedTasks(tx, member.RoomID); err != nil {
		return err
	}
	if err := tx.Model(&member).Update("role", role).Error; err != nil {
		return err
	}
	if err := handover.AnnounceInheritedTasks(tx, member.RoomID); err != nil {
		return err
	}
	if err := changelog.AppendMembershipChanges(tx, member.RoomID, member.UserID); err != nil {
		return err
	}
	event := api.SystemEvent{Code: code, UserIDs: []string{member.UserID}}
	return announceMemberChange(tx, member.RoomID, actorID, event, now)
}
