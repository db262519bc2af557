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

// SignIn creates a session for a new device. Anyone may call it. An unknown email and a wrong
// password give the same error after the same work.
func (service *Service) SignIn(ctx context.Context, clientAddress string, request api.SignInRequest) (api.Session, error) {
	device, err := newDevice(request.DeviceName, request.Platform)
	if err != nil {
		return api.Session{}, err
	}
	user, err := service.verifyCredentials(ctx, clientAddress, request.Email, request.Password)
	if err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		currentUser, err := loadUser(tx.DB, user.ID)
		if err != nil {
			return err
		}
		// A reset during the comparison must not leave a session for the old password.
		if currentUser.PasswordHash != user.PasswordHash {
			return newCredentialsError()
		}
		session, err = service.createSession(tx, currentUser, device)
		return err
	})
	return session, err
}

func (service *Service) verifyCredentials(ctx context.Context, clientAddress, emailText, password string) (model.User, error) {
	email, err := parseEmail(emailText)
	if err != nil {
		return model.User{}, err
	}
	user, err := findUserByEmail(service.db.Reader(ctx), email)
	isKnownEmail := err == nil
	if errors.Is(err, gorm.ErrRecordNotFound) {
		user.PasswordHash = service.dummyPasswordHash
	} else if err != nil {
		return model.User{}, err
	}

	// An attempt counts as failed until it succeeds, so parallel guesses cannot pass the limit.
	// The key includes the password hash, so a reset ends a lockout.
	quotas := []quota{
		{service.limiters.failedSignIns, email + " " + clientAddress + " " + user.PasswordHash},
		{service.limiters.failedSignInsPerAddress, clientAddress},
	}
	if err := acquireQuotas(quotas); err != nil {
		return model.User{}, err
	}
	if !isPasswordCorrect(user.PasswordHash, password) || !isKnownEmail {
		return model.User{}, newCredentialsError()
	}
	releaseQuotas(quotas)
	return user, nil
}

func newCredentialsError() error {
	return apperror.New(apperror.Unauthorized, api.ErrorCodeCredentialsInvalid, "email or password is incorrect")
}
