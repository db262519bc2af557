package model

import "nangan.app/server/api"

// Summary is one request to the summarizer. Text is empty while it runs and after its erasure.
type Summary struct {
	ID            string
	RoomID        string
	RequestedBy   string
	MessageRange  api.SummaryRange
	FromMessageID string
	ToMessageID   string
	FromSeq       int64
	ToSeq         int64
	MessageCount  int
	IsErased      bool
	CreatedAt     Timestamp
	// QuotaUntil is when the request stops counting towards its requester's quota.
	QuotaUntil Timestamp
	Text       string
}
