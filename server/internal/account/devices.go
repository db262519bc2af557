package account

import (
	"context"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// ListDevices returns the caller's devices: the current one, then the most recently active.
func (service *Service) ListDevices(ctx context.Context, caller Caller) ([]api.Device, error) {
	var rows []model.Device
	err := service.db.Reader(ctx).
		Raw("SELECT * FROM devices WHERE user_id = ? ORDER BY id = ? DESC, last_active_at DESC, id DESC",
			caller.UserID, caller.DeviceID).
		Scan(&rows).Error
	devices := make([]api.Device, len(rows))
	for index, row := range rows {
		devices[index] = api.Device{
			ID:           row.ID,
			Name:         row.Name,
			Platform:     row.Platform,
			LastActiveAt: row.LastActiveAt.Time(),
			Current:      row.ID == caller.DeviceID,
		}
	}
	return devices, err
}

// RevokeDevice ends a session and closes its sockets. Only the device's owner may call it; anyone
// else gets the same not_found error as for an unknown deviceID.
func (service *Service) RevokeDevice(ctx context.Context, userID, deviceID string) error {
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		result := tx.Delete(&model.Device{}, "id = ? AND user_id = ?", deviceID, userID)
		if result.Error == nil && result.RowsAffected == 0 {
			return apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "the caller has no device %q", deviceID)
		}
		return result.Error
	})
	if err != nil {
		return err
	}
	service.DisconnectDevices([]string{deviceID})
	return nil
}

// DisconnectDevices must follow each committed write that revokes sessions. It forgets their cached
// callers and closes their sockets.
func (service *Service) DisconnectDevices(deviceIDs []string) {
	service.callerCache.clear()
	for _, deviceID := range deviceIDs {
		service.disconnectDevice(deviceID)
	}
}

// DisconnectPendingDevices closes the sockets of the devices that another process has revoked.
func (service *Service) DisconnectPendingDevices(ctx context.Context) error {
	var deviceIDs []string
	err := service.db.Reader(ctx).Model(&model.PendingDisconnect{}).Pluck("device_id", &deviceIDs).Error
	if err != nil || len(deviceIDs) == 0 {
		return err
	}
	service.DisconnectDevices(deviceIDs)
	return service.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Delete(&model.PendingDisconnect{}, "device_id IN ?", deviceIDs).Error
	})
}
