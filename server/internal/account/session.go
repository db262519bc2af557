package account

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// activityResolution is the least time between two writes of a device's lastActiveAt.
const activityResolution = 5 * time.Minute

// Caller is the owner of a valid session token.
type Caller struct {
	UserID      string
	DeviceID    string
	IsOnboarded bool
}

// Authenticate resolves a session token, or returns an unauthorized error.
func (service *Service) Authenticate(ctx context.Context, token string) (Caller, error) {
	tokenHash, callers := HashToken(token), service.callerCache.getCallers(service.clock.Now())
	if caller, isCached := callers.Load(tokenHash); isCached {
		return caller.(Caller), nil
	}
	caller, err := service.loadCaller(ctx, tokenHash)
	// Only a revocation changes an onboarded caller.
	if err == nil && caller.IsOnboarded {
		callers.Store(tokenHash, caller)
	}
	return caller, err
}

func (service *Service) loadCaller(ctx context.Context, tokenHash string) (Caller, error) {
	var session struct {
		model.User
		DeviceID     string
		LastActiveAt model.Timestamp
	}
	err := service.db.Reader(ctx).Raw(`
		SELECT users.id, users.phone, users.display_name, devices.id, devices.last_active_at
		FROM devices JOIN users ON users.id = devices.user_id
		WHERE devices.token_hash = ?`, tokenHash).
		Row().Scan(&session.ID, &session.Phone, &session.DisplayName, &session.DeviceID, &session.LastActiveAt)
	if errors.Is(err, sql.ErrNoRows) {
		return Caller{}, newUnauthorizedError()
	}
	if err != nil {
		return Caller{}, err
	}
	if service.clock.Since(session.LastActiveAt.Time()) >= activityResolution {
		service.recordActivity(ctx, session.DeviceID)
	}
	return Caller{UserID: session.ID, DeviceID: session.DeviceID, IsOnboarded: session.IsOnboarded()}, nil
}

func newUnauthorizedError() error {
	return apperror.New(apperror.Unauthorized, api.ErrorCodeUnauthorized, "the session token is missing, unknown or revoked")
}

// recordActivity only logs a failure, so that reading still works when the disk is full.
func (service *Service) recordActivity(ctx context.Context, deviceID string) {
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Model(&model.Device{ID: deviceID}).Update("last_active_at", service.getTimestamp()).Error
	})
	if err != nil {
		service.logger.WarnContext(ctx, "recording device activity failed", "deviceId", deviceID, "error", err)
	}
}

// newDevice returns an unsaved device without an owner.
func newDevice(name, platform string) (device model.Device, err error) {
	if device.Name, err = textinput.NormalizeName("deviceName", name); err != nil {
		return device, err
	}
	device.Platform, err = textinput.NormalizeName("platform", platform)
	return device, err
}

// createSession stores device as one of user's, with a new session token.
func (service *Service) createSession(tx *database.Tx, user model.User, device model.Device) (api.Session, error) {
	if user.IsSuspended {
		return api.Session{}, apperror.New(apperror.Forbidden, api.ErrorCodeAccountSuspended, "the operator has suspended this account")
	}
	token := generateToken()
	device.ID = model.NewID()
	device.UserID = user.ID
	device.TokenHash = HashToken(token)
	device.LastActiveAt = service.getTimestamp()
	return api.Session{Token: token, User: user.ToAccount()}, tx.Create(&device).Error
}

func (service *Service) getTimestamp() model.Timestamp {
	return model.NewTimestamp(service.clock.Now())
}
