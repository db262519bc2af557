package model

import (
	"slices"

	"nangan.app/server/api"
)

// Message is one entry of a room's history.
type Message struct {
	ID              string
	RoomID          string
	Seq             int64
	SenderID        string
	ClientMessageID *string
	Kind            api.MessageKind
	Text            *string
	Mentions        []api.Mention `gorm:"serializer:json"`
	Links           []api.Link    `gorm:"serializer:json"`
	ReplyToID       *string
	Voice           *api.Voice `gorm:"serializer:json"`
	Reactions       []Reaction `gorm:"serializer:json"`
	IsForwarded     bool
	EditedAt        *Timestamp
	// MarkedBy and MarkedAt are set on an important message.
	MarkedBy      *string
	MarkedAt      *Timestamp
	DeletedForAll bool
	// IsCard is true for a handover or an approval, also after its deletion.
	IsCard    bool
	System    *api.SystemEvent `gorm:"serializer:json"`
	CreatedAt Timestamp
}

// MentionEveryone is the user ID of a mention of all members.
const MentionEveryone = "everyone"

// MentionsUser reports whether the message mentions userID, by name or as everyone. The mentions
// of a forwarded message only keep names current and address nobody.
func (message Message) MentionsUser(userID string) bool {
	return !message.IsForwarded && slices.ContainsFunc(message.Mentions, func(mention api.Mention) bool {
		return mention.UserID == userID || mention.UserID == MentionEveryone
	})
}

// ListMentionedUserIDs returns the users whom mentions name.
func ListMentionedUserIDs(mentions []api.Mention) []string {
	var userIDs []string
	for _, mention := range mentions {
		if mention.UserID != MentionEveryone {
			userIDs = append(userIDs, mention.UserID)
		}
	}
	return userIDs
}

// HiddenMessage records that a user deleted a message for themselves, or that a block withheld it.
type HiddenMessage struct {
	MessageID  string `gorm:"primaryKey"`
	UserID     string `gorm:"primaryKey"`
	IsWithheld bool
}

// ImportantAck is one recipient's state of an important message.
type ImportantAck struct {
	MessageID string `gorm:"primaryKey"`
	UserID    string `gorm:"primaryKey"`
	RoomID    string
	// ConfirmedAt is the time of the tap, and ReceivedAt the time at which it reached the server.
	ConfirmedAt   *Timestamp
	ReceivedAt    *Timestamp
	NotifiedAt    Timestamp
	ReminderCount int
	// RemindAt is nil after the confirmation and after the last reminder.
	RemindAt *Timestamp
}
