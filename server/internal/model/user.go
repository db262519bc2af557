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
	ContactCode   *string
	IsSuspended   bool
	// IsOnCall is true while the user participates in a call. It overlays Status.
	IsOnCall bool
	// IsDeleted marks a row that only gives the account's remaining entries an author.
	IsDeleted bool
	Version   int64
	CreatedAt Timestamp
}

// DeletedUserNames holds what the server writes in place of a deleted user's empty name.
var DeletedUserNames = map[api.Language]string{api.LanguageEn: "Deleted user", api.LanguageTh: "ผู้ใช้ที่ลบบัญชีแล้ว"}

// IsOnboarded reports whether the user has a phone and a name. A phone implies a verified email.
func (user User) IsOnboarded() bool {
	return user.Phone != nil && user.DisplayName != ""
}

// ToAccount returns the user as its owner sees it.
func (user User) ToAccount() api.User {
	account := api.User{
		ID:            user.ID,
		Email:         user.Email,
		EmailVerified: user.EmailVerified,
		Phone:         user.Phone,
		DisplayName:   user.DisplayName,
		AvatarID:      user.AvatarID,
		Status:        user.getShownStatus(),
		Language:      user.Language,
		Version:       user.Version,
		CreatedAt:     user.CreatedAt.Time(),
	}
	if user.IsOnCall {
		account.PickedStatus = &user.Status
	}
	return account
}

func (user User) getShownStatus() api.UserStatus {
	if user.IsOnCall {
		return api.UserStatusOnCall
	}
	return user.Status
}

// ToProfile returns the user as others see them, without email or phone.
func (user User) ToProfile() api.Profile {
	return api.Profile{
		ID:          user.ID,
		DisplayName: user.DisplayName,
		AvatarID:    user.AvatarID,
		Status:      user.getShownStatus(),
		Deleted:     user.IsDeleted,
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
