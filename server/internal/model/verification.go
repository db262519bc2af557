package model

// TokenPurpose is what an EmailToken permits.
type TokenPurpose string

// The purposes of an EmailToken.
const (
	TokenPurposeVerifyEmail   TokenPurpose = "verify_email"
	TokenPurposeResetPassword TokenPurpose = "reset_password"
)

// EmailToken is the single-use secret of a mailed link.
type EmailToken struct {
	TokenHash string `gorm:"primaryKey"`
	UserID    string
	Purpose   TokenPurpose
	ExpiresAt Timestamp
}

// PhoneChallenge is the latest SMS code that a user was sent.
type PhoneChallenge struct {
	UserID string `gorm:"primaryKey"`
	Phone  string
	// Code is not hashed: a hash of six digits is reversed by enumeration.
	Code               string
	FailedAttemptCount int
	ExpiresAt          Timestamp
}
