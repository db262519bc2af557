package account

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/phone"
	"nangan.app/server/internal/sms"
)

const smsCodeLifetime = 10 * time.Minute

// StartPhoneLink texts a code that replaces the caller's previous one, and returns the number in
// E.164 form. The caller's email must be verified.
func (service *Service) StartPhoneLink(ctx context.Context, userID, phoneText string) (string, error) {
	user, err := loadUser(service.db.Reader(ctx), userID)
	if err != nil {
		return "", err
	}
	if !user.EmailVerified {
		return "", apperror.New(apperror.Forbidden, api.ErrorCodeEmailNotVerified,
			"the caller's email must be verified before a phone is linked")
	}
	number, err := phone.Parse("phone", phoneText)
	if err != nil {
		return "", err
	}
	// phone_taken reveals that a number has an account, so each check counts as a lookup.
	if err := service.limiters.phoneLookups.Acquire(userID); err != nil {
		return "", err
	}
	if err := requireUnusedPhone(service.db.Reader(ctx), userID, number); err != nil {
		return "", err
	}
	quotas := []quota{
		{service.limiters.smsCodes, userID},
		{service.limiters.smsCodes, number},
		{service.limiters.smsInterval, userID},
		{service.limiters.smsInterval, number},
	}
	return number, runWithQuotas(quotas, func() error { return service.issueSMSCode(ctx, user, number) })
}

func (service *Service) issueSMSCode(ctx context.Context, user model.User, number string) error {
	code, err := generateSMSCode()
	if err != nil {
		return err
	}
	message := sms.Message{To: number, Text: fmt.Sprintf(smsCodeFormats[user.Language], code)}
	if err := service.sms.Send(ctx, message); err != nil {
		service.logger.ErrorContext(ctx, "sending SMS failed", "userId", user.ID, "error", err)
		return apperror.New(apperror.Unavailable, api.ErrorCodeSMSUnavailable,
			"the SMS gateway did not accept the message")
	}
	return service.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Save(&model.PhoneChallenge{
			UserID:    user.ID,
			Phone:     number,
			Code:      code,
			ExpiresAt: model.NewTimestamp(service.clock.Now().Add(smsCodeLifetime)),
		}).Error
	})
}

// requireUnusedPhone returns phone_taken when an account other than userID has number.
func requireUnusedPhone(tx *gorm.DB, userID, number string) error {
	var userCount int64
	err := tx.Model(&model.User{}).Where("phone = ? AND id <> ?", number, userID).Count(&userCount).Error
	if err != nil {
		return err
	}
	if userCount > 0 {
		return apperror.NewForField(apperror.Conflict, "phone", api.ErrorCodePhoneTaken,
			"phone is linked to another account")
	}
	return nil
}
