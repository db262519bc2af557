package model

import "nangan.app/server/api"

// User is an account.
type User struct {
	ID            string
	Email         string
	EmailVerified bool
	PasswordHash  string
	Phone         *string
	DisplayName   string
	AvatarID      *string
	Status        api.UserStatus
	Language      api.Language
	Version       int64
	CreatedAt     Timestamp
}

// IsOnboarded reports whether the user has a phone and a name. A phone implies a verified email.
func (user User) IsOnboarded() bool {
	return user.Phone != nil && user.DisplayName != ""
}

// ToAccount returns the user as its owner sees it.
func (user User) ToAccount() api.User {
	return api.User{
		ID:            user.ID,
		Email:         user.Email,
		EmailVerified: user.EmailVerified,
		Phone:         user.Phone,
		DisplayName:   user.DisplayName,
		AvatarID:      user.AvatarID,
		Status:        user.Status,
		Language:      user.Language,
		Version:       user.Version,
		CreatedAt:     user.CreatedAt.Time(),
	}
}

// ToProfile returns the user as others see them, without email or phone.
func (user User) ToProfile() api.Profile {
	return api.Profile{
		ID:          user.ID,
		DisplayName: user.DisplayName,
		AvatarID:    user.AvatarID,
		Status:      user.Status,
		Version:     user.Version,
	}
}

// Device is one signed-in session.
type Device struct {
	ID           string
	UserID       string
	TokenHash    string
	Name         string
	Platform     string
	PushToken    string
	LastActiveAt Timestamp
}
