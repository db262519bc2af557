package model

import "nangan.app/server/api"

// Message is one entry of a room's history.
type Message struct {
	ID              string
	RoomID          string
	Seq             int64
	SenderID        string
	ClientMessageID *string
	Kind            api.MessageKind
	Text            *string
	System          *api.SystemEvent `gorm:"serializer:json"`
	CreatedAt       Timestamp
}
