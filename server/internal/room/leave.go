package room

import (
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/approval"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/gamesession"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/important"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/task"
)

// LeaveAll takes a deleted user out of their groups. They stay in direct rooms, whose peers keep
// the history.
func LeaveAll(tx *database.Tx, userID string, now time.Time) error {
	var rooms []model.Room
	if err := tx.Find(&rooms, "id IN (SELECT room_id FROM memberships WHERE user_id = ?)", userID).Error; err != nil {
		return err
	}
	for _, joined := range rooms {
		var err error
		if joined.Type == api.RoomTypeGroup {
			err = removeMember(tx, joined.ID, userID, userID, api.SystemEventCodeMemberLeft, now)
		} else {
			err = releaseWork(tx, joined.ID, userID, now)
		}
		if err != nil {
			return err
		}
	}
	return nil
}

// removeMember changes nothing when userID is not a member.
func removeMember(tx *database.Tx, roomID, actorID, userID string, code api.SystemEventCode, now time.Time) error {
	if err := task.Announce(tx, "room_id = ? AND user_id = ?", roomID, userID); err != nil {
		return err
	}
	result := tx.Delete(&model.Membership{}, "room_id = ? AND user_id = ?", roomID, userID)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	if err := releaseWork(tx, roomID, userID, now); err != nil {
		return err
	}
	if err := handover.AnnounceInheritedTasks(tx, roomID); err != nil {
		return err
	}
	if code == api.SystemEventCodeMemberRemoved {
		// The removed member may know the invite code. GetInviteCode creates the next one.
		if err := tx.Exec("UPDATE rooms SET invite_code = NULL WHERE id = ?", roomID).Error; err != nil {
			return err
		}
	}
	if err := changelog.AppendMembershipChanges(tx, roomID, userID); err != nil {
		return err
	}
	event := api.SystemEvent{Code: code, UserIDs: []string{userID}}
	if err := announceMemberChange(tx, roomID, actorID, event, now); err != nil {
		return err
	}
	return ensureAdmin(tx, roomID, actorID, now)
}

// releaseWork ends everything in the room that waits for userID.
func releaseWork(tx *database.Tx, roomID, userID string, now time.Time) error {
	if err := important.RemoveRecipient(tx, roomID, userID); err != nil {
		return err
	}
	if err := handover.ReleaseAssignee(tx, roomID, userID, now); err != nil {
		return err
	}
	if err := gamesession.ReleasePlayer(tx, roomID, userID, now); err != nil {
		return err
	}
	return approval.ReleaseApprover(tx, roomID, userID, now)
}
