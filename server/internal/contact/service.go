// Package contact keeps each user's contact list. There is no directory: a user is found by exact
// phone number or in a shared room.
package contact

import (
	"context"
	"errors"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/phone"
	"nangan.app/server/internal/ratelimit"
)

// Service reads and writes the caller's own contacts.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	lookupLimiter *ratelimit.Limiter
}

// NewService returns a service that applies lookupLimit to each account.
func NewService(db *database.DB, clock clockwork.Clock, lookupLimit ratelimit.Limit) *Service {
	return &Service{db: db, clock: clock, lookupLimiter: ratelimit.New(lookupLimit, clock)}
}

// LookUp returns the profile of the onboarded user whose number is typedPhone.
func (service *Service) LookUp(ctx context.Context, callerID, typedPhone string) (api.Profile, error) {
	number, err := phone.Parse("phone", typedPhone)
	if err != nil {
		return api.Profile{}, err
	}
	if err := service.lookupLimiter.Acquire(callerID); err != nil {
		return api.Profile{}, err
	}
	var user model.User
	err = service.db.Reader(ctx).Scopes(model.OnboardedUsers).Take(&user, "phone = ?", number).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Profile{}, apperror.NewForField(apperror.NotFound, "phone", api.ErrorCodeUserNotFound,
			"no account has this phone number")
	}
	return user.ToProfile(), err
}

// List returns the caller's contacts, ordered by name.
func (service *Service) List(ctx context.Context, callerID string) (api.ContactList, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (api.ContactList, error) {
		var users []model.User
		err := tx.Joins("JOIN contacts ON contacts.contact_id = users.id").
			Where("contacts.owner_id = ?", callerID).Order("display_name, id").Find(&users).Error
		if err != nil {
			return api.ContactList{}, err
		}
		list := api.ContactList{Contacts: make([]api.Profile, len(users))}
		for index, user := range users {
			list.Contacts[index] = user.ToProfile()
		}
		list.UserSeq, err = changelog.GetUserSeq(tx, callerID)
		return list, err
	})
}

// Add makes userID a contact of the caller and returns their profile. It is idempotent.
func (service *Service) Add(ctx context.Context, callerID, userID string) (api.Profile, error) {
	var user model.User
	err := service.db.Write(ctx, func(tx *database.Tx) (err error) {
		if user, err = membership.RequireOtherUser(tx.Scopes(model.OnboardedUsers), callerID, userID); err != nil {
			return err
		}
		contact := model.Contact{OwnerID: callerID, ContactID: userID, AddedAt: model.NewTimestamp(service.clock.Now())}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&contact)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return changelog.AppendUserChanges(tx, []string{callerID}, api.UserChangeTypeContactUpdate, userID)
	})
	return user.ToProfile(), err
}

// Remove deletes userID from the caller's contacts. It is idempotent.
func (service *Service) Remove(ctx context.Context, callerID, userID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		result := tx.Delete(&model.Contact{}, "owner_id = ? AND contact_id = ?", callerID, userID)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return changelog.AppendUserChanges(tx, []string{callerID}, api.UserChangeTypeContactUpdate, userID)
	})
}
