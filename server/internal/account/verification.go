package account

import (
	"context"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// ResendVerification mails the caller another verification link.
func (service *Service) ResendVerification(ctx context.Context, userID string) error {
	user, err := loadUser(service.db.Reader(ctx), userID)
	if err != nil {
		return err
	}
	if user.EmailVerified {
		return apperror.New(apperror.Conflict, api.ErrorCodeEmailAlreadyVerified,
			"the caller's email is already verified")
	}
	return runWithQuotas(service.getVerificationQuotas(user), func() error {
		return service.issueLink(ctx, user, verificationLink)
	})
}

// VerifyEmail consumes a verification token. Anyone who has the token may call it.
func (service *Service) VerifyEmail(ctx context.Context, token string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		user, err := service.consumeToken(tx, model.TokenPurposeVerifyEmail, token)
		if err != nil {
			return err
		}
		return updatePrivateFields(tx, user.ID, model.User{EmailVerified: true})
	})
}

func (service *Service) getVerificationQuotas(user model.User) []quota {
	return []quota{
		{service.limiters.verificationMails, user.ID},
		{service.limiters.verificationInterval, user.ID},
	}
}
