package account

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/sharecode"
)

const (
	desktopLinkLifetime = 120 * time.Second
	// collectionGracePeriod lets the computer collect a link that was approved in its last second.
	collectionGracePeriod = 30 * time.Second
	desktopPlatform       = "web"
)

// CreateDesktopLink starts signing in a computer. Anyone may call it.
func (service *Service) CreateDesktopLink(ctx context.Context, clientAddress, deviceName string) (api.DesktopLink, error) {
	device, err := newDevice(deviceName, desktopPlatform)
	if err != nil {
		return api.DesktopLink{}, err
	}
	if err := service.limiters.desktopLinksPerAddress.Acquire(clientAddress); err != nil {
		return api.DesktopLink{}, err
	}
	created := api.DesktopLink{Token: generateToken(), Secret: generateToken(), ExpiresInSeconds: int(desktopLinkLifetime.Seconds())}
	created.URL = sharecode.BuildAppURL(sharecode.Desktop, created.Token)
	return created, service.db.Write(ctx, func(tx *database.Tx) error {
		if err := tx.Delete(&model.DesktopLink{}, "expires_at <= ?", service.getTimestamp()).Error; err != nil {
			return err
		}
		return tx.Create(&model.DesktopLink{
			TokenHash:  HashToken(created.Token),
			SecretHash: HashToken(created.Secret),
			DeviceName: device.Name,
			ExpiresAt:  model.NewTimestamp(service.clock.Now().Add(desktopLinkLifetime)),
		}).Error
	})
}

// PreviewDesktopLink names the computer of a pending link. Anyone who has its token may call it.
func (service *Service) PreviewDesktopLink(ctx context.Context, token string) (api.DesktopLinkPreview, error) {
	row, err := service.requireDesktopLink(service.db.Reader(ctx).Where("approver_device_id IS NULL"), token)
	remaining := row.ExpiresAt.Time().Sub(service.clock.Now())
	return api.DesktopLinkPreview{DeviceName: row.DeviceName, ExpiresInSeconds: int(remaining.Seconds())}, err
}

// ApproveDesktopLink binds a pending link to the caller. The same device may repeat it.
func (service *Service) ApproveDesktopLink(ctx context.Context, caller Caller, token string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := service.requireDesktopLink(tx.Where("COALESCE(approver_device_id, ?) = ?", caller.DeviceID, caller.DeviceID), token)
		if err != nil || row.ApproverDeviceID != nil {
			return err
		}
		row.ApproverDeviceID = &caller.DeviceID
		row.ExpiresAt = model.NewTimestamp(row.ExpiresAt.Time().Add(collectionGracePeriod))
		return tx.Save(&row).Error
	})
}

// CollectDesktopSession consumes an approved link and creates the computer's session. It needs the
// secret, which the QR code does not hold.
func (service *Service) CollectDesktopSession(ctx context.Context, request api.CollectDesktopSessionRequest) (api.DesktopLinkStatus, error) {
	requireOwnLink := func(tx *gorm.DB) (model.DesktopLink, error) {
		return service.requireDesktopLink(tx.Where("secret_hash = ?", HashToken(request.Secret)), request.Token)
	}
	// Polling a pending link needs no write.
	if row, err := requireOwnLink(service.db.Reader(ctx)); err != nil || row.ApproverDeviceID == nil {
		return api.DesktopLinkStatus{State: api.DesktopLinkStatePending}, err
	}
	var session api.Session
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := requireOwnLink(tx.DB)
		if err != nil {
			return err
		}
		var user model.User
		if err := tx.Take(&user, "id = (SELECT user_id FROM devices WHERE id = ?)", row.ApproverDeviceID).Error; err != nil {
			return err
		}
		if session, err = service.createSession(tx, user, model.Device{Name: row.DeviceName, Platform: desktopPlatform}); err != nil {
			return err
		}
		return tx.Delete(&row).Error
	})
	return api.DesktopLinkStatus{State: api.DesktopLinkStateApproved, Session: &session}, err
}

// requireDesktopLink returns the unexpired link of token that also matches query's conditions.
func (service *Service) requireDesktopLink(query *gorm.DB, token string) (model.DesktopLink, error) {
	var row model.DesktopLink
	err := query.Take(&row, "token_hash = ? AND expires_at > ?", HashToken(sharecode.Normalize(token)), service.getTimestamp()).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, apperror.New(apperror.NotFound, api.ErrorCodeDesktopLinkInvalid, "the link is unknown, expired or already used")
	}
	return row, err
}
