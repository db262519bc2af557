// Package changelog appends to the room and user logs, from which clients stay in sync.
// Every write that a client can see appends an entry in its own transaction.
package changelog

import (
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// AppendRoomChange logs a change that all members of a room see, and returns its seq.
func AppendRoomChange(tx *database.Tx, roomID string, changeType api.RoomChangeType, entityID string) (int64, error) {
	// INSERT ... SELECT and RETURNING would each make SQLite build a temporary table.
	latestSeq, err := GetRoomSeq(tx.DB, roomID)
	if err != nil {
		return 0, err
	}
	change := model.RoomChange{RoomID: roomID, Seq: latestSeq + 1, Type: changeType, EntityID: entityID}
	err = tx.Exec("INSERT INTO room_changes (room_id, seq, type, entity_id) VALUES (?, ?, ?, ?)",
		roomID, change.Seq, string(changeType), entityID).Error
	if err != nil {
		return 0, err
	}
	tx.Changes.Room = append(tx.Changes.Room, change)
	return change.Seq, nil
}

// AppendUserChanges logs the same change once for each of userIDs.
func AppendUserChanges(tx *database.Tx, userIDs []string, changeType api.UserChangeType, entityID string) error {
	var changes []model.UserChange
	err := tx.Raw(`
		INSERT INTO user_changes (user_id, seq, type, entity_id)
		SELECT id, (SELECT COALESCE(MAX(seq), 0) + 1 FROM user_changes WHERE user_id = users.id), ?, ?
		FROM users WHERE id IN ?
		RETURNING user_id, seq, type, entity_id`, changeType, entityID, userIDs).Scan(&changes).Error
	if err != nil {
		return err
	}
	tx.Changes.User = append(tx.Changes.User, changes...)
	return nil
}

// AppendMembershipChanges sends each of userIDs their current view of the room, or its absence.
func AppendMembershipChanges(tx *database.Tx, roomID string, userIDs ...string) error {
	return AppendUserChanges(tx, userIDs, api.UserChangeTypeMembershipUpdate, roomID)
}

// AppendAccountChange increments the user's version and logs the change for their own devices.
func AppendAccountChange(tx *database.Tx, userID string) error {
	err := tx.Model(&model.User{ID: userID}).Update("version", gorm.Expr("version + 1")).Error
	if err != nil {
		return err
	}
	return AppendUserChanges(tx, []string{userID}, api.UserChangeTypeAccountUpdate, userID)
}

// AppendProfileChange is AppendAccountChange for a public field. It also logs the change for
// everyone who has the user as a contact, has blocked them, or is in a room that the user is or was in.
func AppendProfileChange(tx *database.Tx, userID string, changeType api.UserChangeType) error {
	if err := AppendAccountChange(tx, userID); err != nil {
		return err
	}
	var viewerIDs []string
	err := tx.Raw(`
		SELECT owner_id FROM contacts WHERE contact_id = ?
		UNION
		SELECT blocker_id FROM blocks WHERE blocked_id = ?
		UNION
		SELECT memberships.user_id FROM room_participants JOIN memberships USING (room_id)
		WHERE room_participants.user_id = ? AND memberships.user_id <> ?`,
		userID, userID, userID, userID).Scan(&viewerIDs).Error
	if err != nil {
		return err
	}
	return AppendUserChanges(tx, viewerIDs, changeType, userID)
}

// GetRoomSeq returns the seq of the room's latest change, or 0.
func GetRoomSeq(tx *gorm.DB, roomID string) (int64, error) {
	var seq int64
	err := tx.Raw("SELECT COALESCE(MAX(seq), 0) FROM room_changes WHERE room_id = ?", roomID).Row().Scan(&seq)
	return seq, err
}

// GetUserSeq returns the seq of the user's latest change, or 0.
func GetUserSeq(tx *gorm.DB, userID string) (int64, error) {
	var seq int64
	err := tx.Raw("SELECT COALESCE(MAX(seq), 0) FROM user_changes WHERE user_id = ?", userID).Scan(&seq).Error
	return seq, err
}
