package account

import (
	"context"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// GetUser returns the caller's own account.
func (service *Service) GetUser(ctx context.Context, userID string) (api.User, error) {
	user, err := loadUser(service.db.Reader(ctx), userID)
	return user.ToAccount(), err
}

// UpdateUser sets the given fields of the caller's own account. Unchanged values log no change.
func (service *Service) UpdateUser(ctx context.Context, userID string, request api.UpdateMeRequest) (api.User, error) {
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		stored, err := loadUser(tx.DB, userID)
		if err != nil {
			return err
		}
		updated := stored
		if request.Language != nil {
			updated.Language = *request.Language
		}
		if request.DisplayName != nil {
			if updated.DisplayName, err = textinput.NormalizeName("displayName", *request.DisplayName); err != nil {
				return err
			}
		}
		if request.Status != nil {
			updated.Status = *request.Status
		}
		isAvatarChanged, err := service.updateAvatar(tx, userID, request.AvatarID)
		if err != nil || updated == stored && !isAvatarChanged {
			return err
		}
		if err := tx.Select("display_name", "language", "status").Updates(&updated).Error; err != nil {
			return err
		}
		switch {
		case isAvatarChanged || updated.DisplayName != stored.DisplayName:
			return changelog.AppendProfileChange(tx, userID, api.UserChangeTypeProfileUpdate)
		case updated.Status != stored.Status:
			return changelog.AppendProfileChange(tx, userID, api.UserChangeTypePresenceStatus)
		default:
			return changelog.AppendAccountChange(tx, userID)
		}
	})
	if err != nil {
		return api.User{}, err
	}
	return service.GetUser(ctx, userID)
}

// updateAvatar keeps the photo when avatarID is nil, and removes it when avatarID is empty.
func (service *Service) updateAvatar(tx *database.Tx, userID string, avatarID *string) (isChanged bool, err error) {
	if avatarID == nil {
		return false, nil
	}
	result := tx.Model(&model.User{ID: userID}).Where("COALESCE(avatar_id, '') <> ?", *avatarID).
		Update("avatar_id", gorm.Expr("NULLIF(?, '')", *avatarID))
	if result.Error != nil || result.RowsAffected == 0 {
		return false, result.Error
	}
	return true, attachment.ReplacePhoto(tx, attachment.Owner{ID: userID}, userID, *avatarID, service.clock.Now())
}

// updatePrivateFields stores the non-zero fields of changes, which only their owner can see.
func updatePrivateFields(tx *database.Tx, userID string, changes model.User) error {
	if err := tx.Model(&model.User{ID: userID}).Updates(changes).Error; err != nil {
		return err
	}
	return changelog.AppendAccountChange(tx, userID)
}

func loadUser(tx *gorm.DB, userID string) (model.User, error) {
	var user model.User
	err := tx.Take(&user, "id = ?", userID).Error
	return user, err
}

// findUserByEmail returns gorm.ErrRecordNotFound when no account has email.
func findUserByEmail(tx *gorm.DB, email string) (model.User, error) {
	var user model.User
	err := tx.Take(&user, "email = ?", email).Error
	return user, err
}
