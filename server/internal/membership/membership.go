// Package membership answers who may act in a room. Every room feature checks its caller here.
package membership

import (
	"database/sql"
	"errors"
	"strings"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

// RequireMember returns the user's membership. A missing room and a room that the user is not in
// give the same room_not_found error.
func RequireMember(tx *gorm.DB, roomID, userID string) (model.Membership, error) {
	membership := model.Membership{RoomID: roomID, UserID: userID}
	err := tx.Raw("SELECT role, muted, last_read_seq, joined_at FROM memberships WHERE room_id = ? AND user_id = ?", roomID, userID).
		Row().Scan(&membership.Role, &membership.Muted, &membership.LastReadSeq, &membership.JoinedAt)
	if errors.Is(err, sql.ErrNoRows) {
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

// RequireMessage returns a message of one of the user's rooms. A missing message and one in
// another room give the same message_not_found error.
func RequireMessage(tx *gorm.DB, messageID, userID string) (model.Message, error) {
	var row model.Message
	err := tx.Take(&row, "id = ? AND EXISTS (SELECT 1 FROM memberships WHERE room_id = messages.room_id AND user_id = ?)",
		messageID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.New(apperror.NotFound, api.ErrorCodeMessageNotFound,
			"message %s does not exist or the caller is not a member of its room", messageID)
	}
	return row, err
}

// RequireContent returns an error for a system message and for one that is deleted for everyone.
func RequireContent(row model.Message) error {
	if row.DeletedForAll || row.Kind == api.MessageKindSystem {
		return apperror.New(apperror.Conflict, api.ErrorCodeMessageUnavailable,
			"message %s is deleted or is a system message", row.ID)
	}
	return nil
}

// FindDirectPeerID returns the other member of a direct room, or "" for a group. It returns
// user_not_found when that member is deleted.
func FindDirectPeerID(tx *gorm.DB, roomID, userID string) (peerID string, err error) {
	var isDeleted bool
	err = tx.Raw(`
		SELECT users.id, is_deleted FROM rooms JOIN memberships ON room_id = rooms.id JOIN users ON users.id = user_id
		WHERE rooms.id = ? AND type = 'direct' AND user_id <> ?`, roomID, userID).Row().Scan(&peerID, &isDeleted)
	if errors.Is(err, sql.ErrNoRows) {
		return "", nil
	}
	if isDeleted {
		return "", apperror.New(apperror.NotFound, api.ErrorCodeUserNotFound, "user %s is deleted", peerID)
	}
	return peerID, err
}

// ListMemberIDs returns the IDs of the room's members.
func ListMemberIDs(tx *gorm.DB, roomID string) ([]string, error) {
	var userIDs []string
	err := tx.Raw("SELECT user_id FROM memberships WHERE room_id = ?", roomID).Scan(&userIDs).Error
	return userIDs, err
}

// ListViewerIDs returns the IDs of the room's members, less one from whom a block hides the room.
func ListViewerIDs(tx *gorm.DB, roomID string) ([]string, error) {
	// It runs for every message, and one row costs less than a row for each member.
	var joinedIDs string
	err := tx.Raw(`
		SELECT COALESCE(group_concat(user_id, ' '), '') FROM memberships
		WHERE room_id = ? AND NOT EXISTS (SELECT 1 FROM hidden_rooms WHERE user_id = memberships.user_id AND room_id = memberships.room_id)`,
		roomID).Row().Scan(&joinedIDs)
	return strings.Fields(joinedIDs), err
}

// ListMemberships returns the room's memberships, longest-standing first.
func ListMemberships(tx *gorm.DB, roomID string) ([]model.Membership, error) {
	var memberships []model.Membership
	err := tx.Where("room_id = ?", roomID).Order("joined_at, user_id").Find(&memberships).Error
	return memberships, err
}
