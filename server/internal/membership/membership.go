// Package membership answers who may act in a room. Every room feature checks its caller here.
package membership

import (
	"errors"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

// RequireMember returns the user's membership. A missing room and a room that the user is not in
// give the same room_not_found error.
func RequireMember(tx *gorm.DB, roomID, userID string) (model.Membership, error) {
	var membership model.Membership
	err := tx.Take(&membership, "room_id = ? AND user_id = ?", roomID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return membership, apperror.New(apperror.NotFound, api.ErrorCodeRoomNotFound,
			"room %s does not exist or the caller is not a member", roomID)
	}
	return membership, err
}

// RequireAdmin returns an error unless the user is an admin. Both members of a direct room are.
func RequireAdmin(tx *gorm.DB, roomID, userID string) error {
	membership, err := RequireMember(tx, roomID, userID)
	if err != nil {
		return err
	}
	if membership.Role != api.RoleAdmin {
		return apperror.New(apperror.Forbidden, api.ErrorCodeAdminRequired,
			"the caller is not an admin of room %s", roomID)
	}
	return nil
}

// ListMemberIDs returns the IDs of the room's members.
func ListMemberIDs(tx *gorm.DB, roomID string) ([]string, error) {
	var userIDs []string
	err := tx.Raw("SELECT user_id FROM memberships WHERE room_id = ?", roomID).Scan(&userIDs).Error
	return userIDs, err
}

// ListMemberships returns the room's memberships, longest-standing first.
func ListMemberships(tx *gorm.DB, roomID string) ([]model.Membership, error) {
	var memberships []model.Membership
	err := tx.Where("room_id = ?", roomID).Order("joined_at, user_id").Find(&memberships).Error
	return memberships, err
}
