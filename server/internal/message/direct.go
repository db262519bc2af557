package message

import (
	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// enforceDirectRoomRules refuses a direct message to a deleted user or to one whom the sender has
// blocked. When the peer has blocked the sender, it hides the message from the peer for good.
func enforceDirectRoomRules(tx *database.Tx, sender model.Membership, messageID string) error {
	peerID, err := findBlockingPeerID(tx, sender)
	if err != nil || peerID == "" {
		return err
	}
	return tx.Create(&model.HiddenMessage{MessageID: messageID, UserID: peerID}).Error
}

// findBlockingPeerID returns the peer of a direct room if they have blocked the sender, and else "".
// It returns an error when the peer is deleted or blocked.
func findBlockingPeerID(tx *database.Tx, sender model.Membership) (string, error) {
	// Both members of a direct room are admins.
	if sender.Role != api.RoleAdmin {
		return "", nil
	}
	var peer struct {
		ID                               string
		IsDeleted, IsBlocked, IsBlocking bool
	}
	err := tx.Raw(`
		SELECT users.id, is_deleted,
			EXISTS (SELECT 1 FROM blocks WHERE blocker_id = ? AND blocked_id = users.id) AS is_blocked,
			EXISTS (SELECT 1 FROM blocks WHERE blocker_id = users.id AND blocked_id = ?) AS is_blocking
		FROM rooms JOIN memberships ON room_id = rooms.id JOIN users ON users.id = user_id
		WHERE rooms.id = ? AND type = 'direct' AND user_id <> ?`,
		sender.UserID, sender.UserID, sender.RoomID, sender.UserID).Scan(&peer).Error
	switch {
	case err != nil:
		return "", err
	case peer.IsDeleted:
		return "", apperror.New(apperror.NotFound, api.ErrorCodeUserNotFound, "user %s is deleted", peer.ID)
	case peer.IsBlocked:
		return "", block.NewBlockedError()
	case peer.IsBlocking:
		return peer.ID, nil
	default:
		return "", nil
	}
}
