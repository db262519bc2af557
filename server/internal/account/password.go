package account

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// ChangePassword replaces the caller's password, signs out their other devices and voids their
// reset links.
func (service *Service) ChangePassword(ctx context.Context, caller Caller, request api.ChangePasswordRequest) error {
	if _, err := service.verifyPassword(ctx, caller.UserID, "currentPassword", request.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := hashPassword(request.NewPassword, service.passwordCost)
	if err != nil {
		return err
	}
	var revokedDeviceIDs []string
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		// A reset during the comparison has revoked the caller, and its password must stay.
		err := tx.Take(&model.Device{ID: caller.DeviceID}).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return newUnauthorizedError()
		}
		if err != nil {
			return err
		}
		err = tx.Raw("DELETE FROM devices WHERE user_id = ? AND id <> ? RETURNING id", caller.UserID, caller.DeviceID).Scan(&revokedDeviceIDs).Error
		if err != nil {
			return err
		}
		if err := tx.Delete(&model.EmailToken{}, "user_id = ? AND purpose = ?", caller.UserID, model.TokenPurposeResetPassword).Error; err != nil {
			return err
		}
		return updatePrivateFields(tx, caller.UserID, model.User{PasswordHash: passwordHash})
	})
	if err == nil {
		service.DisconnectDevices(revokedDeviceIDs)
	}
	return err
}

// StartPhoneChange is StartPhoneLink for an onboarded account, which must give its password.
func (service *Service) StartPhoneChange(ctx context.Context, userID string, request api.ChangePhoneRequest) (string, error) {
	user, err := service.verifyPassword(ctx, userID, "password", request.Password)
	if err != nil {
		return "", err
	}
	return service.startPhoneChallenge(ctx, user, request.Phone)
}

// verifyPassword does not answer 401, which would sign the caller out.
func (service *Service) verifyPassword(ctx context.Context, userID, field, password string) (model.User, error) {
	user, err := loadUser(service.db.Reader(ctx), userID)
	if err != nil {
		return user, err
	}
	if err := service.limiters.failedSignIns.Acquire(userID); err != nil {
		return user, err
	}
	if !isPasswordCorrect(user.PasswordHash, password) {
		return user, apperror.NewForField(apperror.Forbidden, field, api.ErrorCodePasswordIncorrect, "%s is incorrect", field)
	}
	service.limiters.failedSignIns.Release(userID)
	return user, nil
}
