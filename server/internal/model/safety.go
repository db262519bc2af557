package model

import "nangan.app/server/api"

// Block records that one user has blocked another.
type Block struct {
	BlockerID string `gorm:"primaryKey"`
	BlockedID string `gorm:"primaryKey"`
	// DirectKey is that of the pair's direct room, which need not exist yet.
	DirectKey string
	CreatedAt Timestamp
}

// Report is a complaint for the operator, with a copy of the reported message's text.
type Report struct {
	ID           string
	ReporterID   string
	TargetUserID string
	MessageID    *string
	MessageText  string
	Reason       api.ReportReason
	Note         string
	CreatedAt    Timestamp
	ResolvedAt   *Timestamp
}

// DesktopLink is a computer's request for a session.
type DesktopLink struct {
	TokenHash  string `gorm:"primaryKey"`
	SecretHash string
	DeviceName string
	// ApproverDeviceID is set by the approval. Signing that device out deletes the link.
	ApproverDeviceID *string
	ExpiresAt        Timestamp
}

// PendingDisconnect is a revoked device whose sockets may still be open.
type PendingDisconnect struct {
	DeviceID string `gorm:"primaryKey"`
}

// PendingPurge is a deleted account whose content is not erased yet.
type PendingPurge struct {
	UserID string `gorm:"primaryKey"`
}
