package model

import "nangan.app/server/api"

// Handover is the state of a handover card.
type Handover struct {
	MessageID    string `gorm:"primaryKey"`
	Title        string
	Details      string
	DetailsLinks []api.Link `gorm:"serializer:json"`
	AssigneeID   string
	DueAt        *Timestamp
	State        api.HandoverState
}

// HandoverStep is one entry of a handover's history. It owns the references of its photos.
type HandoverStep struct {
	ID        string
	MessageID string
	// Seq is that of the room change which announced the step.
	Seq          int64
	Type         api.HandoverStepType
	UserID       string
	ClientStepID *string
	AssigneeID   *string
	Note         *string
	TappedAt     Timestamp
	ReceivedAt   Timestamp
}

// Approval is the state of an approval card. Once it has a decision, it outlives its message's content.
type Approval struct {
	MessageID        string `gorm:"primaryKey"`
	Subject          string
	Description      string
	DescriptionLinks []api.Link `gorm:"serializer:json"`
	State            api.ApprovalState
	ClosedAt         *Timestamp
}

// Approver is one user whom an approval asks, with their decision once they have made it.
type Approver struct {
	MessageID string `gorm:"primaryKey"`
	UserID    string `gorm:"primaryKey"`
	Position  int
	Decision  *api.Decision
	Comment   *string
	DecidedAt *Timestamp
}

// Task is a row of the tasks view.
type Task struct {
	UserID    string
	RoomID    string
	MessageID string
	Type      api.TaskType
	TaskGroup api.TaskGroup
}

// WorkRecord is a row of the work_records view. EntityID names a message or a checklist run.
type WorkRecord struct {
	SortKey   int64
	EntityID  string
	Type      api.RecordType
	State     api.RecordState
	AuthorID  string
	CreatedAt Timestamp
}
