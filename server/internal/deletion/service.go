// Package deletion deletes an account at once, and purges its content in a job.
package deletion

import (
	"context"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/account"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/room"
)

const confirmationWord = "DELETE"

// Service deletes accounts.
type Service struct {
	db       *database.DB
	clock    clockwork.Clock
	accounts *account.Service
	messages *message.Service
}

// NewService returns a deletion service.
func NewService(db *database.DB, clock clockwork.Clock, accounts *account.Service, messages *message.Service) *Service {
	return &Service{db: db, clock: clock, accounts: accounts, messages: messages}
}

// DeleteAccount erases the caller's own profile, signs out their devices, takes them out of groups
// and contact lists, and schedules the purge.
func (service *Service) DeleteAccount(ctx context.Context, userID, confirmation string) error {
	if !strings.EqualFold(strings.TrimSpace(confirmation), confirmationWord) {
		return apperror.NewForField(apperror.Invalid, "confirmation", api.ErrorCodeInvalidValue, "confirmation must be %s", confirmationWord)
	}
	var deviceIDs []string
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		if err := tx.Raw("DELETE FROM devices WHERE user_id = ? RETURNING id", userID).Scan(&deviceIDs).Error; err != nil {
			return err
		}
		now := service.clock.Now()
		if err := eraseProfile(tx, userID, now); err != nil {
			return err
		}
		if err := removeFromContacts(tx, userID); err != nil {
			return err
		}
		if err := room.LeaveAll(tx, userID, now); err != nil {
			return err
		}
		return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.PendingPurge{UserID: userID}).Error
	})
	if err == nil {
		service.accounts.DisconnectDevices(deviceIDs)
	}
	return err
}

// eraseProfile also voids the links and codes that could write to the profile again.
func eraseProfile(tx *database.Tx, userID string, now time.Time) error {
	// email is unique and required. This value is no address, so nobody can sign in with it.
	erased := model.User{Email: "deleted:" + userID, Status: api.UserStatusAvailable, IsDeleted: true}
	err := tx.Model(&model.User{ID: userID}).
		Select("email", "email_verified", "password_hash", "phone", "display_name", "avatar_id", "status", "contact_code", "is_deleted").
		Updates(erased).Error
	if err != nil {
		return err
	}
	for _, table := range []any{&model.EmailToken{}, &model.PhoneChallenge{}} {
		if err := tx.Delete(table, "user_id = ?", userID).Error; err != nil {
			return err
		}
	}
	if err := attachment.RemoveReferences(tx, userID, userID, now); err != nil {
		return err
	}
	return changelog.AppendProfileChange(tx, userID, api.UserChangeTypeProfileUpdate)
}

func removeFromContacts(tx *database.Tx, userID string) error {
	var ownerIDs []string
	if err := tx.Raw("DELETE FROM contacts WHERE contact_id = ? RETURNING owner_id", userID).Scan(&ownerIDs).Error; err != nil {
		return err
	}
	return changelog.AppendUserChanges(tx, ownerIDs, api.UserChangeTypeContactUpdate, userID)
}
