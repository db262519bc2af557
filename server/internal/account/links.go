package account

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/mail"
	"nangan.app/server/internal/model"
)

// The paths of the pages that mailed links open. Their query holds token and lang.
const (
	VerifyEmailPath   = "/verify-email"
	ResetPasswordPath = "/reset-password"
)

// linkType describes one kind of mailed link.
type linkType struct {
	purpose   model.TokenPurpose
	path      string
	lifetime  time.Duration
	templates map[api.Language]mailTemplate
}

var (
	verificationLink = linkType{model.TokenPurposeVerifyEmail, VerifyEmailPath, 24 * time.Hour, verificationMails}
	resetLink        = linkType{model.TokenPurposeResetPassword, ResetPasswordPath, time.Hour, resetMails}
)

// GetTokenEmail returns the address to which token was mailed, or a token_invalid error. Anyone
// who has the token may call it. It does not consume the token.
func (service *Service) GetTokenEmail(ctx context.Context, purpose model.TokenPurpose, token string) (string, error) {
	user, err := service.findTokenOwner(service.db.Reader(ctx), purpose, token)
	return user.Email, err
}

// issueLink mails a link to a stored user. The link works by the time that the mail arrives.
func (service *Service) issueLink(ctx context.Context, user model.User, link linkType) error {
	token := generateToken()
	err := service.db.Write(ctx, func(tx *database.Tx) error { return service.storeToken(tx, user.ID, link, token) })
	if err != nil {
		return err
	}
	if err := service.sendLink(ctx, user, link, token); err != nil {
		return errors.Join(err, service.db.Write(ctx, func(tx *database.Tx) error {
			return tx.Delete(&model.EmailToken{TokenHash: HashToken(token)}).Error
		}))
	}
	return nil
}

func (service *Service) sendLink(ctx context.Context, user model.User, link linkType, token string) error {
	query := url.Values{"token": {token}, "lang": {string(user.Language)}}
	template := link.templates[user.Language]
	err := service.mail.Send(ctx, mail.Message{
		To:      user.Email,
		Subject: template.subject,
		Text:    fmt.Sprintf(template.textFormat, service.publicURL+link.path+"?"+query.Encode()),
	})
	if err != nil {
		service.logger.ErrorContext(ctx, "sending mail failed", "purpose", link.purpose, "error", err)
		return apperror.New(apperror.Unavailable, api.ErrorCodeMailUnavailable,
			"the mail server did not accept the message")
	}
	return nil
}

// storeToken leaves the user's unexpired tokens valid, because mails can arrive out of order.
func (service *Service) storeToken(tx *database.Tx, userID string, link linkType, token string) error {
	err := tx.Delete(&model.EmailToken{}, "user_id = ? AND expires_at <= ?", userID, service.getTimestamp()).Error
	if err != nil {
		return err
	}
	return tx.Create(&model.EmailToken{
		TokenHash: HashToken(token),
		UserID:    userID,
		Purpose:   link.purpose,
		ExpiresAt: model.NewTimestamp(service.clock.Now().Add(link.lifetime)),
	}).Error
}

// consumeToken deletes token with its owner's other tokens of that purpose, and returns the owner.
func (service *Service) consumeToken(tx *database.Tx, purpose model.TokenPurpose, token string) (model.User, error) {
	user, err := service.findTokenOwner(tx.DB, purpose, token)
	if err != nil {
		return user, err
	}
	return user, tx.Delete(&model.EmailToken{}, "user_id = ? AND purpose = ?", user.ID, purpose).Error
}

func (service *Service) findTokenOwner(tx *gorm.DB, purpose model.TokenPurpose, token string) (model.User, error) {
	var user model.User
	err := tx.Take(&user,
		"id = (SELECT user_id FROM email_tokens WHERE token_hash = ? AND purpose = ? AND expires_at > ?)",
		HashToken(token), purpose, service.getTimestamp()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, apperror.NewForField(apperror.Invalid, "token", api.ErrorCodeTokenInvalid,
			"token is unknown, expired or already used")
	}
	return user, err
}
