package notification

import (
	"slices"

	"nangan.app/server/internal/model"
)

// coalescer drops notices that the throttle would replace anyway, before they cost any query. In
// each interval it passes a sender's first ordinary notice of a room and holds only the latest.
type coalescer map[string]*roomNotices

type roomNotices struct {
	passedSenderIDs []string
	// held is in commit order.
	held []model.Notice
}

// submit returns the notices to dispatch now, in commit order.
func (rooms coalescer) submit(notice model.Notice) []model.Notice {
	room := rooms[notice.RoomID]
	if room == nil {
		room = &roomNotices{}
		rooms[notice.RoomID] = room
	}
	if senderID := notice.ReplaceableBySenderID; senderID != "" {
		if slices.Contains(room.passedSenderIDs, senderID) {
			isReplaced := func(held model.Notice) bool { return held.ReplaceableBySenderID == senderID }
			room.held = append(slices.DeleteFunc(room.held, isReplaced), notice)
			return nil
		}
		room.passedSenderIDs = append(room.passedSenderIDs, senderID)
	}
	due := slices.Concat(room.held, []model.Notice{notice})
	room.held = nil
	return due
}

// endInterval returns the held notices. Each counts as its sender's first of the next interval.
func (rooms coalescer) endInterval() (due []model.Notice) {
	for _, room := range rooms {
		due = append(due, room.held...)
	}
	clear(rooms)
	for _, notice := range due {
		rooms.submit(notice)
	}
	return due
}
