package timeline

import (
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// roomRow is a room joined with one member's view of it.
type roomRow struct {
	ID             string
	Type           api.RoomType
	Role           api.Role
	Muted          bool
	LastReadSeq    int64
	PeerID         *string
	Seq            int64
	UnreadCount    int
	LastMessageID  string
	LastActivityAt model.Timestamp
}

const roomRowColumns = `
	rooms.id, rooms.type, viewer.role, viewer.muted, viewer.last_read_seq,
	CASE WHEN rooms.type = 'direct' THEN
		(SELECT user_id FROM memberships WHERE room_id = rooms.id AND user_id <> viewer.user_id)
	END AS peer_id,
	(SELECT COALESCE(MAX(seq), 0) FROM room_changes WHERE room_id = rooms.id) AS seq,
	(SELECT COUNT(*) FROM messages
		WHERE room_id = rooms.id AND seq > viewer.last_read_seq
		AND sender_id <> viewer.user_id AND kind <> 'system') AS unread_count,
	(SELECT id FROM messages WHERE room_id = rooms.id ORDER BY seq DESC LIMIT 1) AS last_message_id,
	COALESCE(
		(SELECT created_at FROM messages WHERE room_id = rooms.id ORDER BY seq DESC LIMIT 1),
		rooms.created_at) AS last_activity_at`

// loadRooms returns those of roomIDs that viewerID is a member of, or all their rooms when roomIDs
// is nil, most recent activity first.
func loadRooms(tx *gorm.DB, viewerID string, roomIDs []string) ([]api.Room, error) {
	query := tx.Table("memberships AS viewer").Joins("JOIN rooms ON rooms.id = viewer.room_id").
		Select(roomRowColumns).Where("viewer.user_id = ?", viewerID).Order("last_activity_at DESC, rooms.id DESC")
	if roomIDs != nil {
		query = query.Where("viewer.room_id IN ?", roomIDs)
	}
	var rows []roomRow
	if err := query.Scan(&rows).Error; err != nil {
		return nil, err
	}
	return presentRooms(tx, rows)
}

func presentRooms(tx *gorm.DB, rows []roomRow) ([]api.Room, error) {
	var roomIDs, lastMessageIDs, userIDs []string
	for _, row := range rows {
		roomIDs = append(roomIDs, row.ID)
		lastMessageIDs = append(lastMessageIDs, row.LastMessageID)
	}
	details, err := loadRoomDetails(tx, roomIDs)
	if err != nil {
		return nil, err
	}
	lastMessages, err := loadMessagesByID(tx, lastMessageIDs)
	if err != nil {
		return nil, err
	}
	rooms := make([]api.Room, len(rows))
	for index, row := range rows {
		rooms[index] = api.Room{
			ID:             row.ID,
			Type:           row.Type,
			Name:           details[row.ID].Name,
			MemberCount:    details[row.ID].MemberCount,
			PeerID:         row.PeerID,
			Role:           row.Role,
			Muted:          row.Muted,
			Seq:            row.Seq,
			LastReadSeq:    row.LastReadSeq,
			UnreadCount:    row.UnreadCount,
			LastMessage:    lastMessages[row.LastMessageID],
			LastActivityAt: row.LastActivityAt.Time(),
		}
		userIDs = append(userIDs, listRoomUserIDs(rooms[index])...)
	}
	users, err := loadUsers(tx, userIDs)
	if err != nil {
		return nil, err
	}
	for index, room := range rooms {
		rooms[index].Users = users.selectProfiles(listRoomUserIDs(room))
	}
	return rooms, nil
}

func listRoomUserIDs(room api.Room) []string {
	userIDs := listReferencedUserIDs(room.LastMessage)
	if room.PeerID != nil {
		userIDs = append(userIDs, *room.PeerID)
	}
	return userIDs
}

func loadRoomDetails(tx *gorm.DB, roomIDs []string) (map[string]*api.RoomDetails, error) {
	if len(roomIDs) == 0 {
		return nil, nil
	}
	var rows []struct {
		ID          string
		Name        *string
		MemberCount int
	}
	err := tx.Raw(`
		SELECT id, name, (SELECT COUNT(*) FROM memberships WHERE room_id = rooms.id) AS member_count
		FROM rooms WHERE id IN ?`, roomIDs).Scan(&rows).Error
	details := make(map[string]*api.RoomDetails, len(rows))
	for _, row := range rows {
		details[row.ID] = &api.RoomDetails{Name: row.Name, MemberCount: row.MemberCount}
	}
	return details, err
}
