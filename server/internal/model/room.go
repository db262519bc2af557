package model

import "nangan.app/server/api"

// Contact is an entry in one user's contact list.
type Contact struct {
	OwnerID   string `gorm:"primaryKey"`
	ContactID string `gorm:"primaryKey"`
	AddedAt   Timestamp
}

// Room is a direct chat or a group.
type Room struct {
	ID   string
	Type api.RoomType
	Name *string
	// DirectKey joins the two sorted user IDs of a direct room, so that a pair has only one.
	DirectKey       *string
	PhotoID         *string
	PinnedMessageID *string
	CreatedBy       string
	CreatedAt       Timestamp
}

// Membership is a user's current access to a room, with their settings for it.
type Membership struct {
	RoomID      string `gorm:"primaryKey"`
	UserID      string `gorm:"primaryKey"`
	Role        api.Role
	Muted       bool
	LastReadSeq int64
	JoinedAt    Timestamp
}

// ToMember returns the part of the membership that other members see.
func (membership Membership) ToMember() api.Member {
	return api.Member{
		UserID:   membership.UserID,
		Role:     membership.Role,
		JoinedAt: membership.JoinedAt.Time(),
	}
}

// RoomParticipant records that a user is or was a member. It grants no access; it keeps the name
// on a former member's messages current.
type RoomParticipant struct {
	UserID string `gorm:"primaryKey"`
	RoomID string `gorm:"primaryKey"`
}
