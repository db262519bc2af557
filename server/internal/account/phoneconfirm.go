package account

import (
	"context"
	"crypto/subtle"
	"errors"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/phone"
	"nangan.app/server/internal/textinput"
)

const maxSMSAttemptCount = 5

// ConfirmPhoneLink links the number to which the caller's latest code was sent.
func (service *Service) ConfirmPhoneLink(ctx context.Context, userID, codeText string) (api.User, error) {
	if err := textinput.RequireText("code", codeText); err != nil {
		return api.User{}, err
	}
	code := phone.NormalizeDigits(codeText)

	// A wrong code is reported after the commit, because an error would roll back its count.
	var wrongCodeError error
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		challenge, err := service.loadActiveChallenge(tx.DB, userID)
		if err != nil {
			return err
		}
		if subtle.ConstantTimeCompare([]byte(code), []byte(challenge.Code)) == 1 {
			return linkPhone(tx, challenge)
		}
		challenge.FailedAttemptCount++
		wrongCodeError = newWrongCodeError(challenge)
		return tx.Save(&challenge).Error
	})
	if err != nil {
		return api.User{}, err
	}
	if wrongCodeError != nil {
		return api.User{}, wrongCodeError
	}
	return service.GetUser(ctx, userID)
}

func (service *Service) loadActiveChallenge(tx *gorm.DB, userID string) (model.PhoneChallenge, error) {
	var challenge model.PhoneChallenge
	err := tx.Take(&challenge, "user_id = ? AND expires_at > ?", userID, service.getTimestamp()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return challenge, apperror.NewForField(apperror.Invalid, "code", api.ErrorCodeSMSCodeExpired,
			"the caller has no unexpired SMS code")
	}
	if challenge.FailedAttemptCount >= maxSMSAttemptCount {
		return challenge, newWrongCodeError(challenge)
	}
	return challenge, err
}

// linkPhone keeps the challenge until it expires, so that a request whose response was lost can
// be repeated.
func linkPhone(tx *database.Tx, challenge model.PhoneChallenge) error {
	// Two accounts can hold codes for one number. The first to confirm gets it.
	if err := requireUnusedPhone(tx.DB, challenge.UserID, challenge.Phone); err != nil {
		return err
	}
	return updatePrivateFields(tx, challenge.UserID, model.User{Phone: &challenge.Phone})
}

func newWrongCodeError(challenge model.PhoneChallenge) error {
	remainingCount := maxSMSAttemptCount - challenge.FailedAttemptCount
	code := api.ErrorCodeSMSCodeInvalid
	if remainingCount <= 0 {
		code = api.ErrorCodeSMSAttemptsExhausted
	}
	return apperror.NewForField(apperror.Invalid, "code", code,
		"code is refused; %d of %d attempts remain", remainingCount, maxSMSAttemptCount)
}
