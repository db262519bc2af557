package account

import (
	"context"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// SignUp mails a verification link, then creates the account and its first session. Anyone may
// call it. When the mail fails no account exists, so the same request can be repeated.
func (service *Service) SignUp(ctx context.Context, clientAddress string, request api.SignUpRequest) (api.Session, error) {
	email, err := parseEmail(request.Email)
	if err != nil {
		return api.Session{}, err
	}
	device, err := newDevice(request.DeviceName, request.Platform)
	if err != nil {
		return api.Session{}, err
	}
	if err := service.limiters.signUpsPerAddress.Acquire(clientAddress); err != nil {
		return api.Session{}, err
	}
	if err := requireUnusedEmail(service.db.Reader(ctx), email); err != nil {
		return api.Session{}, err
	}
	user, err := service.newUser(email, request)
	if err != nil {
		return api.Session{}, err
	}

	var session api.Session
	err = runWithQuotas(service.getVerificationQuotas(user), func() error {
		token := generateToken()
		if err := service.sendLink(ctx, user, verificationLink, token); err != nil {
			return err
		}
		return service.db.Write(ctx, func(tx *database.Tx) (err error) {
			// Another sign-up can take the email while the mail is being sent.
			if err := requireUnusedEmail(tx.DB, email); err != nil {
				return err
			}
			if err := tx.Create(&user).Error; err != nil {
				return err
			}
			if err := service.storeToken(tx, user.ID, verificationLink, token); err != nil {
				return err
			}
			session, err = service.createSession(tx, user, device)
			return err
		})
	})
	return session, err
}

func (service *Service) newUser(email string, request api.SignUpRequest) (model.User, error) {
	passwordHash, err := hashPassword(request.Password, service.passwordCost)
	user := model.User{
		ID:           model.NewID(),
		Email:        email,
		PasswordHash: passwordHash,
		Status:       api.UserStatusAvailable,
		Language:     api.LanguageTh,
		Version:      1,
		CreatedAt:    service.getTimestamp(),
	}
	if request.Language != nil {
		user.Language = *request.Language
	}
	return user, err
}

func requireUnusedEmail(tx *gorm.DB, email string) error {
	var userCount int64
	if err := tx.Model(&model.User{}).Where("email = ?", email).Count(&userCount).Error; err != nil {
		return err
	}
	if userCount > 0 {
		return apperror.NewForField(apperror.Conflict, "email", api.ErrorCodeEmailTaken,
			"email belongs to an existing account")
	}
	return nil
}
