package model

import "nangan.app/server/api"

// Notice asks for notifications after a commit. It holds no message content: that is read at
// delivery, so a message that has been deleted by then notifies nobody.
type Notice struct {
	Kind   api.NotificationKind
	RoomID string
	// MessageID is empty only for a withdrawal of everything up to Seq.
	MessageID string
	Seq       int64
	// UserIDs lists the recipients. nil means every member, less the sender unless it is a withdrawal.
	UserIDs []string
	// Template replaces the default body of Kind.
	Template NoticeTemplate
	// NamedUserIDs fills {names} in the template.
	NamedUserIDs []string
	// ReplaceableBySenderID, if set, lets that sender's next such notice in the room replace this one.
	ReplaceableBySenderID string
	CreatedAt             Timestamp
}

// NoticeTemplate is a notification's body in each language. It may hold {sender}, {preview} and
// {names}.
type NoticeTemplate map[api.Language]string
