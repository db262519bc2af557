package model

// Note is a room's note.
type Note struct {
	ID        string
	RoomID    string
	AuthorID  string
	Version   int64
	UpdatedAt Timestamp `gorm:"autoUpdateTime:false"`
	Title     string
	Excerpt   string
	// SearchText holds the normalized title and body, separated by a line feed.
	SearchText string
	Body       string
}

// Album is a room's named set of photos.
type Album struct {
	ID         string
	RoomID     string
	AuthorID   string
	Version    int64
	UpdatedAt  Timestamp `gorm:"autoUpdateTime:false"`
	Name       string
	SearchText string
}

// AlbumPhoto is one photo of an album. It owns the reference of its attachment.
type AlbumPhoto struct {
	ID              string
	AlbumID         string
	RoomID          string
	AuthorID        string
	ClientRequestID string
	AttachmentID    string
	CreatedAt       Timestamp
	UpdatedAt       Timestamp `gorm:"autoUpdateTime:false"`
	Caption         string
	SearchText      string
}
