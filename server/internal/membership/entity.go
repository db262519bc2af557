package membership

import (
	"context"
	"errors"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// RequireEntity returns the row with this ID, if its room_id is one of the user's rooms. A missing
// row and one in another room give the same notFoundCode.
func RequireEntity[Row any](tx *gorm.DB, entityID, userID string, notFoundCode api.ErrorCode) (Row, error) {
	var row Row
	err := tx.Take(&row, "id = ? AND room_id IN (SELECT room_id FROM memberships WHERE user_id = ?)", entityID, userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.New(apperror.NotFound, notFoundCode,
			"%s does not exist or the caller is not a member of its room", entityID)
	}
	return row, err
}

// RequireAuthorOrAdmin returns an error unless the user is one of authorIDs or an admin of the room.
func RequireAuthorOrAdmin(tx *gorm.DB, roomID, userID string, authorIDs ...string) error {
	member, err := RequireMember(tx, roomID, userID)
	if err == nil && member.Role != api.RoleAdmin && !slices.Contains(authorIDs, userID) {
		return apperror.New(apperror.Forbidden, api.ErrorCodeAuthorRequired,
			"the caller is neither the author nor an admin of room %s", roomID)
	}
	return err
}

// RequireOtherMembers returns an error for field unless the distinct userIDs are members of the
// room other than callerID. A deleted user, who stays in direct rooms, does not count.
func RequireOtherMembers(tx *gorm.DB, roomID, callerID, field string, userIDs ...string) error {
	if slices.Contains(userIDs, callerID) {
		return apperror.NewForField(apperror.Invalid, field, api.ErrorCodeUserIsSelf, "%s names the caller", field)
	}
	var memberCount int64
	err := tx.Model(&model.Membership{}).Joins("JOIN users ON users.id = user_id").
		Where("room_id = ? AND user_id IN ? AND NOT is_deleted", roomID, userIDs).Count(&memberCount).Error
	if err == nil && int(memberCount) < len(userIDs) {
		return apperror.NewForField(apperror.Invalid, field, api.ErrorCodeMemberRequired,
			"%s names a user who is not a member of room %s", field, roomID)
	}
	return err
}

// RequireOtherUser returns the user userID, who may be deleted but is not the caller.
func RequireOtherUser(tx *gorm.DB, callerID, userID string) (model.User, error) {
	var user model.User
	if userID == callerID {
		return user, apperror.New(apperror.Invalid, api.ErrorCodeUserIsSelf, "userId is the caller")
	}
	err := tx.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, apperror.New(apperror.NotFound, api.ErrorCodeUserNotFound, "user %s does not exist", userID)
	}
	return user, err
}

// ReadRoom runs load on a snapshot in which the caller is a member of the room.
func ReadRoom[T any](ctx context.Context, db *database.DB, callerID, roomID string, load func(tx *gorm.DB) (T, error)) (T, error) {
	return database.Read(ctx, db, func(tx *gorm.DB) (result T, err error) {
		if _, err := RequireMember(tx, roomID, callerID); err != nil {
			return result, err
		}
		return load(tx)
	})
}
