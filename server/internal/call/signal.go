package call

import (
	"context"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/realtime"
)

const signalEvent = "call:signal"

// RelaySignal passes signal from one participating device to another.
func (service *Service) RelaySignal(ctx context.Context, sender realtime.Identity, signal api.CallSignal) error {
	call, err := requireCall(service.db.Reader(ctx), signal.CallID, sender.UserID)
	if err != nil {
		return err
	}
	senderIndex := call.FindDevice(sender.DeviceID)
	if senderIndex < 0 {
		return newNotParticipatingError(call.ID)
	}
	index := slices.IndexFunc(call.Participants, func(peer model.CallParticipant) bool { return peer.PeerID == signal.ToPeerID })
	if index < 0 || index == senderIndex || !service.sockets.IsDeviceConnected(call.Participants[index].DeviceID) {
		return apperror.New(apperror.Conflict, api.ErrorCodeCallPeerUnavailable, "toPeerId is not another connected participant")
	}
	signal.FromPeerID = &call.Participants[senderIndex].PeerID
	service.sockets.EmitToDevice(call.Participants[index].DeviceID, signalEvent, signal)
	return nil
}

// Sync returns the call in which the device participates, or else the one that rings it.
func (service *Service) Sync(ctx context.Context, device realtime.Identity) (api.CallSyncResult, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (api.CallSyncResult, error) {
		liveCalls, err := listLiveCalls(tx)
		index := slices.IndexFunc(liveCalls, func(live model.Call) bool { return live.FindDevice(device.DeviceID) >= 0 })
		if index < 0 {
			index = slices.IndexFunc(liveCalls, func(live model.Call) bool { return live.IsRinging(device.UserID) })
		}
		if index < 0 {
			return api.CallSyncResult{}, err
		}
		shared, err := loadSharedSession(tx, liveCalls[index])
		return api.CallSyncResult{Session: new(presentSession(shared, liveCalls[index], device.DeviceID, service.ice, service.clock.Now()))}, err
	})
}

// UpdateDevice applies a device's connection or disconnection to its call, and sends it that call.
func (service *Service) UpdateDevice(ctx context.Context, device realtime.Identity) error {
	current, err := service.Sync(ctx, device)
	if err != nil || current.Session == nil {
		return err
	}
	// A later event may overtake this one, and its higher version then makes the device ignore it.
	service.sockets.EmitToDevice(device.DeviceID, selectEventName(*current.Session), current.Session)
	return service.reconcileCall(ctx, current.Session.Call.ID)
}
