package message

import (
	"nangan.app/server/api"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
)

// enforceDirectRoomRules refuses a direct message to a deleted user or to one whom the sender has
// blocked. When the peer has blocked the sender, it hides the message from the peer for good.
func enforceDirectRoomRules(tx *database.Tx, sender model.Membership, messageID string) error {
	peerID, err := findBlockingPeerID(tx, sender)
	if err != nil || peerID == "" {
		return err
	}
	return tx.Create(&model.HiddenMessage{MessageID: messageID, UserID: peerID, IsWithheld: true}).Error
}

// withholdEdit hides an edited direct message from a peer who has blocked its sender.
func withholdEdit(tx *database.Tx, sender model.Membership, edited model.Message) error {
	peerID, err := findBlockingPeerID(tx, sender)
	if err != nil || peerID == "" {
		return err
	}
	return hideMessage(tx, edited, model.HiddenMessage{MessageID: edited.ID, UserID: peerID, IsWithheld: true}, *edited.EditedAt)
}

// findBlockingPeerID returns the peer of a direct room if they have blocked the sender, and else "".
// It returns an error when the peer is deleted or blocked.
func findBlockingPeerID(tx *database.Tx, sender model.Membership) (string, error) {
	// Both members of a direct room are admins.
	if sender.Role != api.RoleAdmin {
		return "", nil
	}
	peerID, err := membership.FindDirectPeerID(tx.DB, sender.RoomID, sender.UserID)
	if err != nil || peerID == "" {
		return "", err
	}
	if isBlocked, err := block.Exists(tx.DB, sender.UserID, peerID); err != nil || !isBlocked {
		return "", err
	}
	return peerID, block.RequireNoneBlocked(tx.DB, sender.UserID, peerID)
}
