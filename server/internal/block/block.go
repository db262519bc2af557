// Package block keeps each user's blocked users. A blocked user must not learn of the block, so a
// feature refuses only the blocker, and drops what the blocked user sends them.
package block

import (
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

// Exists reports whether either user has blocked the other.
func Exists(tx *gorm.DB, userID, otherID string) (bool, error) {
	var blockCount int64
	err := tx.Model(&model.Block{}).Where("direct_key = ?", model.BuildDirectKey(userID, otherID)).Count(&blockCount).Error
	return blockCount > 0, err
}

// RequireNoneBlocked returns user_blocked when the caller has blocked one of userIDs.
func RequireNoneBlocked(tx *gorm.DB, callerID string, userIDs ...string) error {
	blockedIDs, err := FilterBlockedIDs(tx, callerID, userIDs)
	if len(blockedIDs) > 0 {
		return NewBlockedError()
	}
	return err
}

// RequireReachable is RequireNoneBlocked for calls and games, which a block stops both ways. It
// returns user_unavailable when one of userIDs has blocked the caller.
func RequireReachable(tx *gorm.DB, callerID string, userIDs ...string) error {
	if err := RequireNoneBlocked(tx, callerID, userIDs...); err != nil {
		return err
	}
	var blockCount int64
	err := tx.Model(&model.Block{}).Where("blocked_id = ? AND blocker_id IN ?", callerID, userIDs).Count(&blockCount).Error
	if blockCount > 0 {
		return apperror.New(apperror.Conflict, api.ErrorCodeUserUnavailable, "the user is unavailable")
	}
	return err
}

// FilterBlockedIDs returns those of userIDs whom blockerID has blocked.
func FilterBlockedIDs(tx *gorm.DB, blockerID string, userIDs []string) ([]string, error) {
	var blockedIDs []string
	err := tx.Model(&model.Block{}).Where("blocker_id = ? AND blocked_id IN ?", blockerID, userIDs).Pluck("blocked_id", &blockedIDs).Error
	return blockedIDs, err
}

// ListBlockerIDs returns the users who have blocked userID.
func ListBlockerIDs(tx *gorm.DB, userID string) ([]string, error) {
	var blockerIDs []string
	err := tx.Model(&model.Block{}).Where("blocked_id = ?", userID).Pluck("blocker_id", &blockerIDs).Error
	return blockerIDs, err
}

// NewBlockedError returns the refusal for a blocker who addresses the user whom they blocked.
func NewBlockedError() error {
	return apperror.New(apperror.Forbidden, api.ErrorCodeUserBlocked, "the caller has blocked this user")
}
