package operator

import (
	"errors"
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/phone"
)

func suspendUser(tx *database.Tx, identifier string, _ time.Time) (string, error) {
	user, err := setSuspended(tx, identifier, true)
	if err != nil {
		return "", err
	}
	return "suspended " + describeUser(user), revokeDevices(tx, user.ID)
}

func restoreUser(tx *database.Tx, identifier string, _ time.Time) (string, error) {
	user, err := setSuspended(tx, identifier, false)
	return "restored " + describeUser(user), err
}

// releasePhone leaves the account with its rooms. It links a number again at its next sign-in.
func releasePhone(tx *database.Tx, typedPhone string, _ time.Time) (string, error) {
	number, err := phone.Parse("phone", typedPhone)
	if err != nil {
		return "", err
	}
	user, err := findUser(tx.DB, number)
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("released %s from %s", number, describeUser(user)), errors.Join(
		tx.Model(&user).Update("phone", nil).Error,
		tx.Delete(&model.PhoneChallenge{UserID: user.ID}).Error,
		changelog.AppendAccountChange(tx, user.ID),
		revokeDevices(tx, user.ID),
	)
}

func setSuspended(tx *database.Tx, identifier string, isSuspended bool) (model.User, error) {
	user, err := findUser(tx.DB, identifier)
	if err != nil {
		return user, err
	}
	return user, tx.Model(&user).Update("is_suspended", isSuspended).Error
}

// findUser accepts an ID, an email or a phone number.
func findUser(tx *gorm.DB, identifier string) (model.User, error) {
	key := strings.ToLower(identifier)
	if number, err := phone.Parse("user", identifier); err == nil {
		key = number
	}
	var user model.User
	err := tx.Take(&user, "(id = ? OR email = ? OR phone = ?) AND NOT is_deleted", key, key, key).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, fmt.Errorf("no account has the ID, email or phone %q", identifier)
	}
	return user, err
}

// revokeDevices ends the user's sessions, and leaves their sockets for the server to close.
func revokeDevices(tx *database.Tx, userID string) error {
	if err := tx.Exec("INSERT INTO pending_disconnects (device_id) SELECT id FROM devices WHERE user_id = ?", userID).Error; err != nil {
		return err
	}
	return tx.Delete(&model.Device{}, "user_id = ?", userID).Error
}

func describeUser(user model.User) string {
	return fmt.Sprintf("%q (%s)", user.DisplayName, user.ID)
}
