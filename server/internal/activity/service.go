// Package activity broadcasts read markers and typing. Neither is in a log: both collect in memory
// until Flush, which sends each room at most one event of each kind.
package activity

import (
	"context"
	"sync"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/timeline"
)

// FlushInterval is how often Flush must be called.
const FlushInterval = 500 * time.Millisecond

// isMarkerVisible selects the memberships whose read marker @user may see. In a direct room, a
// marker that disappeared would reveal the block to the blocked user.
const isMarkerVisible = `user_id <> @user AND user_id NOT IN (
	SELECT blocked_id FROM blocks WHERE blocker_id = @user
	UNION ALL
	SELECT blocker_id FROM blocks WHERE blocked_id = @user
		AND direct_key IS NOT (SELECT direct_key FROM rooms WHERE id = memberships.room_id)
)`

// Sockets reaches connected users.
type Sockets interface {
	EmitToUsers(userIDs []string, event string, payload any)
}

// Service collects and broadcasts activity.
type Service struct {
	db      *database.DB
	sockets Sockets
	mutex   sync.Mutex
	pending map[string]roomActivity
}

type roomActivity struct {
	readerIDs map[string]bool
	// typingSeqs holds, for each user, the room's seq when they last typed.
	typingSeqs map[string]int64
}

// NewService returns a service with no pending activity.
func NewService(db *database.DB, sockets Sockets) *Service {
	return &Service{db: db, sockets: sockets, pending: map[string]roomActivity{}}
}

// AddReader records that a member's read marker may have moved.
func (service *Service) AddReader(roomID, userID string) {
	service.record(roomID, func(room roomActivity) { room.readerIDs[userID] = true })
}

// AddTypist records that the caller is typing. Any member may call it.
func (service *Service) AddTypist(ctx context.Context, callerID, roomID string) error {
	seq, err := membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (int64, error) {
		return changelog.GetRoomSeq(tx, roomID)
	})
	if err == nil {
		service.record(roomID, func(room roomActivity) { room.typingSeqs[callerID] = seq })
	}
	return err
}

// ListMarkers returns the read markers of the other members. Any member may call it.
func (service *Service) ListMarkers(ctx context.Context, callerID, roomID string) (api.ReadMarkerList, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (api.ReadMarkerList, error) {
		var members []model.Membership
		err := tx.Raw("SELECT * FROM memberships WHERE room_id = @room AND "+isMarkerVisible,
			map[string]any{"room": roomID, "user": callerID}).Scan(&members).Error
		if err != nil {
			return api.ReadMarkerList{}, err
		}
		return loadMarkerList(tx, roomID, members)
	})
}

// ListReadMessageIDs returns the IDs of those last messages of the caller's rooms that the caller
// sent and another member has read.
func (service *Service) ListReadMessageIDs(ctx context.Context, callerID string, rooms []api.Room) (readIDs []string, err error) {
	var sentIDs []string
	for _, room := range rooms {
		if room.LastMessage != nil && room.LastMessage.SenderID == callerID && room.LastMessage.Kind != api.MessageKindSystem {
			sentIDs = append(sentIDs, room.LastMessage.ID)
		}
	}
	if len(sentIDs) == 0 {
		return nil, nil
	}
	err = service.db.Reader(ctx).Raw(`
		SELECT id FROM messages WHERE id IN @sent AND EXISTS (
			SELECT 1 FROM memberships WHERE room_id = messages.room_id
				AND last_read_seq >= messages.seq AND joined_at <= messages.created_at AND `+isMarkerVisible+")",
		map[string]any{"sent": sentIDs, "user": callerID}).Scan(&readIDs).Error
	return readIDs, err
}

func (service *Service) record(roomID string, update func(roomActivity)) {
	service.mutex.Lock()
	defer service.mutex.Unlock()
	if _, isPending := service.pending[roomID]; !isPending {
		service.pending[roomID] = roomActivity{readerIDs: map[string]bool{}, typingSeqs: map[string]int64{}}
	}
	update(service.pending[roomID])
}

func loadMarkerList(tx *gorm.DB, roomID string, members []model.Membership) (list api.ReadMarkerList, err error) {
	list = api.ReadMarkerList{RoomID: roomID, Markers: make([]api.ReadMarker, len(members))}
	for index, member := range members {
		list.Markers[index] = api.ReadMarker{UserID: member.UserID, Seq: member.LastReadSeq, JoinedAt: member.JoinedAt.Time()}
	}
	list.Users, err = timeline.LoadProfiles(tx, listUserIDs(members))
	return list, err
}

func listUserIDs(members []model.Membership) []string {
	userIDs := make([]string, len(members))
	for index, member := range members {
		userIDs[index] = member.UserID
	}
	return userIDs
}
