package timeline

import (
	"maps"
	"slices"
	"strconv"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// roomRow is a room joined with one member's view of it.
type roomRow struct {
	ID               string
	Type             api.RoomType
	Role             api.Role
	Muted            bool
	LastReadSeq      int64
	PeerID           *string
	Seq              int64
	UnreadCount      int
	HasUnreadMention bool
	PinnedMessageID  string
	LastMessageID    string
	LastActivityAt   model.Timestamp
}

// maxUnreadCount bounds the rows that a room's unread count reads. The contract states the same value.
const maxUnreadCount = 1000

var roomRowColumns = `
	rooms.id, rooms.type, viewer.role, viewer.muted, viewer.last_read_seq,
	CASE WHEN rooms.type = 'direct' THEN
		(SELECT user_id FROM memberships WHERE room_id = rooms.id AND user_id <> viewer.user_id)
	END AS peer_id,
	(SELECT COALESCE(MAX(seq), 0) FROM room_changes WHERE room_id = rooms.id) AS seq,
	(SELECT COUNT(*) FROM (SELECT 1 FROM unread_messages
		WHERE room_id = rooms.id AND user_id = viewer.user_id LIMIT ` + strconv.Itoa(maxUnreadCount) + `)) AS unread_count,
	EXISTS (SELECT 1 FROM unread_messages
		WHERE room_id = rooms.id AND user_id = viewer.user_id AND is_mention) AS has_unread_mention,
	(SELECT id FROM messages WHERE id = rooms.pinned_message_id AND ` + isVisibleToViewer + `) AS pinned_message_id,
	last_message.id AS last_message_id,
	COALESCE(last_message.created_at, rooms.created_at) AS last_activity_at`

var isVisibleToViewer = model.BuildVisibilityCondition("messages.id", "viewer.user_id")

var roomRowJoins = `
	JOIN rooms ON rooms.id = viewer.room_id
	LEFT JOIN messages AS last_message ON last_message.id =
		(SELECT id FROM messages WHERE room_id = rooms.id AND ` + isVisibleToViewer + ` ORDER BY seq DESC LIMIT 1)`

// loadRooms returns those of roomIDs that viewerID is a member of, or all their rooms when roomIDs
// is nil, most recent activity first. It leaves out the direct rooms of users whom they have blocked.
func loadRooms(tx *gorm.DB, viewerID string, roomIDs []string) ([]api.Room, error) {
	query := tx.Table("memberships AS viewer").Joins(roomRowJoins).
		Select(roomRowColumns).Where("viewer.user_id = ?", viewerID).
		Where("viewer.room_id NOT IN (SELECT room_id FROM hidden_rooms WHERE user_id = ?)", viewerID).
		Order("last_activity_at DESC, rooms.id DESC")
	if roomIDs != nil {
		query = query.Where("viewer.room_id IN ?", roomIDs)
	}
	var rows []roomRow
	if err := query.Scan(&rows).Error; err != nil {
		return nil, err
	}
	rooms, err := presentRooms(tx, viewerID, rows)
	if err != nil {
		return nil, err
	}
	return rooms, attachRoomUsers(tx, rooms)
}

func presentRooms(tx *gorm.DB, viewerID string, rows []roomRow) ([]api.Room, error) {
	var roomIDs, lastMessageIDs, previewIDs []string
	for _, row := range rows {
		roomIDs = append(roomIDs, row.ID)
		lastMessageIDs = append(lastMessageIDs, row.LastMessageID)
		if row.PinnedMessageID != "" {
			previewIDs = append(previewIDs, row.PinnedMessageID)
		}
	}
	details, err := loadRoomDetails(tx, roomIDs)
	if err != nil {
		return nil, err
	}
	lastMessages, err := loadMessagesByID(tx, lastMessageIDs)
	if err != nil {
		return nil, err
	}
	confirmations, err := loadViewerConfirmations(tx, viewerID, roomIDs)
	if err != nil {
		return nil, err
	}
	firstUnconfirmedIDs := map[string]string{}
	for roomID, ofRoom := range confirmations {
		if len(ofRoom.unconfirmedIDs) > 0 {
			firstUnconfirmedIDs[roomID] = ofRoom.unconfirmedIDs[0]
		}
	}
	previews, err := loadPreviewsByID(tx, slices.AppendSeq(previewIDs, maps.Values(firstUnconfirmedIDs)))
	if err != nil {
		return nil, err
	}
	rooms := make([]api.Room, len(rows))
	for index, row := range rows {
		rooms[index] = api.Room{
			ID:                    row.ID,
			Type:                  row.Type,
			Name:                  details[row.ID].Name,
			MemberCount:           details[row.ID].MemberCount,
			PeerID:                row.PeerID,
			Role:                  row.Role,
			Muted:                 row.Muted,
			Seq:                   row.Seq,
			LastReadSeq:           row.LastReadSeq,
			UnreadCount:           row.UnreadCount,
			HasUnreadMention:      row.HasUnreadMention,
			PhotoID:               details[row.ID].PhotoID,
			PinnedMessage:         previews[row.PinnedMessageID],
			UnconfirmedCount:      len(confirmations[row.ID].unconfirmedIDs),
			UnconfirmedMessageIDs: confirmations[row.ID].unconfirmedIDs,
			UnconfirmedMessage:    previews[firstUnconfirmedIDs[row.ID]],
			ConfirmedMessageIDs:   confirmations[row.ID].confirmedIDs,
			LastMessage:           lastMessages[row.LastMessageID],
			LastActivityAt:        row.LastActivityAt.Time(),
		}
	}
	return rooms, nil
}

func attachRoomUsers(tx *gorm.DB, rooms []api.Room) error {
	var userIDs []string
	for _, room := range rooms {
		userIDs = append(userIDs, listRoomUserIDs(room)...)
	}
	users, err := loadUsers(tx, userIDs)
	for index, room := range rooms {
		rooms[index].Users = users.selectProfiles(listRoomUserIDs(room))
	}
	return err
}

func listRoomUserIDs(room api.Room) []string {
	userIDs := slices.Concat(listReferencedUserIDs(room.LastMessage),
		listPreviewUserIDs(room.PinnedMessage), listPreviewUserIDs(room.UnconfirmedMessage))
	if room.PeerID != nil {
		userIDs = append(userIDs, *room.PeerID)
	}
	return userIDs
}

func loadRoomDetails(tx *gorm.DB, roomIDs []string) (map[string]*api.RoomDetails, error) {
	var rows []struct {
		ID string
		api.RoomDetails
	}
	err := tx.Raw(`
		SELECT id, name, photo_id, (SELECT COUNT(*) FROM memberships WHERE room_id = rooms.id) AS member_count
		FROM rooms WHERE id IN ?`, roomIDs).Scan(&rows).Error
	details := make(map[string]*api.RoomDetails, len(rows))
	for _, row := range rows {
		details[row.ID] = &row.RoomDetails
	}
	return details, err
}
