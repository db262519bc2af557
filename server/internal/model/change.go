package model

import "nangan.app/server/api"

// RoomChange is an entry of a room's log. It names the changed entity and holds no content.
type RoomChange struct {
	RoomID   string
	Seq      int64
	Type     api.RoomChangeType
	EntityID string
}

// UserChange is an entry of a user's log. It names the changed entity and holds no content.
type UserChange struct {
	UserID   string
	Seq      int64
	Type     api.UserChangeType
	EntityID string
}

// ChangeSet holds the log entries and notices of one commit, each list in the order of writing.
type ChangeSet struct {
	Room    []RoomChange
	User    []UserChange
	Notices []Notice
}
