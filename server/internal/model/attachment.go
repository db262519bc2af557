package model

import "nangan.app/server/api"

// Attachment describes one stored object. Identical content has one row, whoever uploads it.
type Attachment struct {
	ID     string
	SHA256 string `gorm:"column:sha256"`
	Kind   api.AttachmentKind
	// Mime is the type of the bytes that a download returns.
	Mime        string
	Bytes       int64
	Width       *int
	Height      *int
	DurationSec *int
	// PurgeCheckAt is when to check whether the attachment is still in use. It is nil while only
	// references keep it.
	PurgeCheckAt *Timestamp
}

// Upload lets a user who has sent an attachment's bytes read and reference it until ExpiresAt.
type Upload struct {
	AttachmentID string `gorm:"primaryKey"`
	UserID       string `gorm:"primaryKey"`
	Name         string
	ExpiresAt    Timestamp
}

// AttachmentReference is one use of an attachment. It grants access and prevents removal.
type AttachmentReference struct {
	// OwnerID is the ID of any entity, such as a message, a room or a user.
	OwnerID  string `gorm:"primaryKey"`
	Position int    `gorm:"primaryKey;autoIncrement:false"`
	// RoomID is the room whose members may read the attachment. When nil, every signed-in user may.
	RoomID       *string
	AttachmentID string
	PosterID     *string
	Kind         api.AttachmentKind
	Name         string
}

// ToAPI returns the attachment as clients see it under the file name.
func (stored Attachment) ToAPI(name string) api.Attachment {
	return api.Attachment{
		ID:          stored.ID,
		Kind:        stored.Kind,
		Name:        name,
		Mime:        stored.Mime,
		Bytes:       stored.Bytes,
		Width:       stored.Width,
		Height:      stored.Height,
		DurationSec: stored.DurationSec,
	}
}

// DeletedAttachment names an attachment that a message had before it was deleted for everyone.
type DeletedAttachment struct {
	MessageID    string
	AttachmentID string
}
