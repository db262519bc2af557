package model

import "nangan.app/server/api"

// ChecklistItem is an item of a room's checklist. It owns the reference of its photo.
type ChecklistItem struct {
	ID     string
	RoomID string
	// EndedRunID is set on the copy that a reset keeps for the records.
	EndedRunID *string
	Text       string
	Position   int
	DoneBy     *string
	// DoneAt is the time of the tap, and ReceivedAt the time at which it reached the server.
	DoneAt     *Timestamp
	ReceivedAt *Timestamp
	PhotoBy    *string
}

// ChecklistRun is a run that a reset has ended.
type ChecklistRun struct {
	ID     string
	RoomID string
	// Seq is that of the reset's room change.
	Seq       int64
	State     api.RecordState
	ResetBy   string
	CreatedAt Timestamp
}
