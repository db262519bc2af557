package contact

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/sharecode"
)

// GetCode returns the caller's personal code. It creates one on first use, or when replace is true.
func (service *Service) GetCode(ctx context.Context, callerID string, replace bool) (code string, err error) {
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Raw("UPDATE users SET contact_code = CASE WHEN ? OR contact_code IS NULL THEN ? ELSE contact_code END WHERE id = ? RETURNING contact_code",
			replace, sharecode.Generate(), callerID).Scan(&code).Error
	})
	return code, err
}

// LookUpCode returns the profile of the user whose personal code is typedCode. Anyone may call it.
func (service *Service) LookUpCode(ctx context.Context, typedCode string) (api.Profile, error) {
	var user model.User
	err := service.db.Reader(ctx).Scopes(model.OnboardedUsers).Take(&user, "contact_code = ?", sharecode.Normalize(typedCode)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return api.Profile{}, apperror.New(apperror.NotFound, api.ErrorCodeContactCodeInvalid, "no account has this code")
	}
	return user.ToProfile(), err
}
