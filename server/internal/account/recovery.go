package account

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// StartRecovery mails a reset link if an account has the email. Anyone may call it. The lookup
// and the mail run in the background, so neither the result nor the timing reveals the account.
func (service *Service) StartRecovery(clientAddress, emailText string) error {
	email, err := parseEmail(emailText)
	if err != nil {
		return err
	}
	err = acquireQuotas([]quota{
		{service.limiters.recoveriesPerAddress, clientAddress},
		{service.limiters.recoveryMails, email},
	})
	if err != nil {
		return err
	}
	service.recoveryMails.Go(func() {
		if err := service.sendResetLink(context.Background(), email); err != nil {
			service.logger.Error("account recovery failed", "error", err)
		}
	})
	return nil
}

// WaitForRecoveryMails returns when the background work of every StartRecovery call has ended.
func (service *Service) WaitForRecoveryMails() {
	service.recoveryMails.Wait()
}

// ResetPassword consumes a reset token, sets the password, verifies the email and signs out every
// device. Anyone who has the token may call it. The caller has checked the password's length.
func (service *Service) ResetPassword(ctx context.Context, token, password string) error {
	// This check keeps an invalid token from costing a bcrypt hash.
	if _, err := service.GetTokenEmail(ctx, model.TokenPurposeResetPassword, token); err != nil {
		return err
	}
	passwordHash, err := hashPassword(password, service.passwordCost)
	if err != nil {
		return err
	}

	var revokedDeviceIDs []string
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		user, err := service.consumeToken(tx, model.TokenPurposeResetPassword, token)
		if err != nil {
			return err
		}
		err = tx.Raw("DELETE FROM devices WHERE user_id = ? RETURNING id", user.ID).Scan(&revokedDeviceIDs).Error
		if err != nil {
			return err
		}
		return updatePrivateFields(tx, user.ID, model.User{PasswordHash: passwordHash, EmailVerified: true})
	})
	if err != nil {
		return err
	}
	for _, deviceID := range revokedDeviceIDs {
		service.disconnectDevice(deviceID)
	}
	return nil
}

func (service *Service) sendResetLink(ctx context.Context, email string) error {
	user, err := findUserByEmail(service.db.Reader(ctx), email)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil
	}
	if err != nil {
		return err
	}
	return service.issueLink(ctx, user, resetLink)
}
