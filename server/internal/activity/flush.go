package activity

import (
	"context"
	"errors"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/timeline"
)

// audience is the members of a room from whom blocks hide the same users.
type audience struct {
	userIDs   []string
	hiddenIDs []string
}

// Flush broadcasts the activity since the previous call.
func (service *Service) Flush(ctx context.Context) (err error) {
	service.mutex.Lock()
	pending := service.pending
	service.pending = map[string]roomActivity{}
	service.mutex.Unlock()
	for roomID, room := range pending {
		err = errors.Join(err, service.flushRoom(service.db.Reader(ctx), roomID, room))
	}
	return err
}

func (service *Service) flushRoom(tx *gorm.DB, roomID string, room roomActivity) error {
	members, err := membership.ListMemberships(tx, roomID)
	if err != nil {
		return err
	}
	audiences, err := listAudiences(tx, listUserIDs(members))
	if err != nil {
		return err
	}
	typistIDs, err := listTypistIDs(tx, roomID, room.typingSeqs)
	if err != nil {
		return err
	}
	for _, recipients := range audiences {
		var readers, typists []model.Membership
		for _, member := range members {
			isVisible := !slices.Contains(recipients.hiddenIDs, member.UserID)
			if isVisible && room.readerIDs[member.UserID] {
				readers = append(readers, member)
			}
			if isVisible && slices.Contains(typistIDs, member.UserID) {
				typists = append(typists, member)
			}
		}
		markers, markerError := loadMarkerList(tx, roomID, readers)
		profiles, profileError := timeline.LoadProfiles(tx, listUserIDs(typists))
		if err := errors.Join(markerError, profileError); err != nil {
			return err
		}
		if len(readers) > 0 {
			service.sockets.EmitToUsers(recipients.userIDs, "read:update", markers)
		}
		if len(typists) > 0 {
			service.sockets.EmitToUsers(recipients.userIDs, "typing:update", api.TypingUpdate{RoomID: roomID, Users: profiles})
		}
	}
	return nil
}

// listAudiences returns one audience for each member with a block in the room, and one for the rest.
func listAudiences(tx *gorm.DB, memberIDs []string) ([]audience, error) {
	var blocks []model.Block
	err := tx.Find(&blocks, "blocker_id IN ?", memberIDs).Error
	hiddenIDs := map[string][]string{}
	for _, pair := range blocks {
		if slices.Contains(memberIDs, pair.BlockedID) {
			hiddenIDs[pair.BlockerID] = append(hiddenIDs[pair.BlockerID], pair.BlockedID)
			hiddenIDs[pair.BlockedID] = append(hiddenIDs[pair.BlockedID], pair.BlockerID)
		}
	}
	audiences := []audience{{}}
	for _, memberID := range memberIDs {
		if len(hiddenIDs[memberID]) > 0 {
			audiences = append(audiences, audience{[]string{memberID}, hiddenIDs[memberID]})
		} else {
			audiences[0].userIDs = append(audiences[0].userIDs, memberID)
		}
	}
	return audiences, err
}

// listTypistIDs leaves out the users who have sent a message since they typed.
func listTypistIDs(tx *gorm.DB, roomID string, typingSeqs map[string]int64) (typistIDs []string, err error) {
	for userID, seq := range typingSeqs {
		var senderIDs []string
		if err := tx.Model(&model.Message{}).Where("room_id = ? AND seq > ?", roomID, seq).Pluck("sender_id", &senderIDs).Error; err != nil {
			return nil, err
		}
		if !slices.Contains(senderIDs, userID) {
			typistIDs = append(typistIDs, userID)
		}
	}
	return typistIDs, nil
}
