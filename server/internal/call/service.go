// Package call keeps the state of voice calls and relays their signalling. Audio flows between the
// devices. All state is in the database, so a call survives a restart.
package call

import (
	"context"
	"errors"
	"sync"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/config"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/realtime"
)

// Sockets reaches connected devices.
type Sockets interface {
	EmitToDevice(deviceID, event string, payload any)
	IsDeviceConnected(deviceID string) bool
}

// Service changes calls.
type Service struct {
	db      *database.DB
	clock   clockwork.Clock
	sockets Sockets
	ice     config.ICE
	// mutex is held from a write until its events are emitted, which keeps them in commit order.
	mutex sync.Mutex
}

// NewService returns a call service.
func NewService(db *database.DB, clock clockwork.Clock, sockets Sockets, ice config.ICE) *Service {
	return &Service{db: db, clock: clock, sockets: sockets, ice: ice}
}

// Invite starts a call in the room, or joins its live one. Any member may call it.
func (service *Service) Invite(ctx context.Context, sender realtime.Identity, request api.CallInviteRequest) (api.CallSession, error) {
	return service.writeSession(ctx, sender, func(change *change) error {
		if _, err := membership.RequireMember(change.tx.DB, request.RoomID, sender.UserID); err != nil {
			return err
		}
		var live model.Call
		err := change.tx.Take(&live, "room_id = ? AND ended_at IS NULL", request.RoomID).Error
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return change.startCall(sender, request.RoomID)
		}
		if err != nil {
			return err
		}
		change.setCall(live)
		return change.joinCall(sender)
	})
}

// Join answers a direct call or joins a group call. Any member may call it.
func (service *Service) Join(ctx context.Context, sender realtime.Identity, request api.CallRequest) (api.CallSession, error) {
	return service.writeSession(ctx, sender, func(change *change) error {
		if err := change.loadCall(request.CallID, sender.UserID); err != nil {
			return err
		}
		return change.joinCall(sender)
	})
}

// End declines, cancels or leaves a call. It changes nothing for any other member.
func (service *Service) End(ctx context.Context, sender realtime.Identity, request api.CallRequest) error {
	return service.write(ctx, func(change *change) error {
		if err := change.loadCall(request.CallID, sender.UserID); err != nil {
			return err
		}
		if change.call.IsRinging(sender.UserID) {
			change.endCall(api.CallStateDeclined)
		} else {
			change.removeDevice(sender.DeviceID, api.CallEndReasonLeft)
		}
		return change.save()
	})
}

// SetMuted tells the other participants whether the sender's microphone is off.
func (service *Service) SetMuted(ctx context.Context, sender realtime.Identity, request api.CallMuteRequest) error {
	return service.write(ctx, func(change *change) error {
		if err := change.loadCall(request.CallID, sender.UserID); err != nil {
			return err
		}
		index := change.call.FindDevice(sender.DeviceID)
		if index < 0 {
			return newNotParticipatingError(request.CallID)
		}
		change.call.Participants[index].IsMuted = request.Muted
		return change.save()
	})
}

// write runs apply in a transaction, and then emits the events of its save.
func (service *Service) write(ctx context.Context, apply func(*change) error) error {
	service.mutex.Lock()
	defer service.mutex.Unlock()
	pending := &change{ice: service.ice}
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		pending.tx, pending.now = tx, service.clock.Now()
		return apply(pending)
	})
	if err != nil {
		return err
	}
	for _, event := range pending.events {
		service.sockets.EmitToDevice(event.deviceID, event.name, event.session)
	}
	return nil
}

// writeSession saves the call that apply has changed, and returns it as the sender sees it.
func (service *Service) writeSession(ctx context.Context, sender realtime.Identity, apply func(*change) error) (session api.CallSession, err error) {
	err = service.write(ctx, func(change *change) error {
		if err := apply(change); err != nil {
			return err
		}
		if err := change.save(); err != nil {
			return err
		}
		shared, err := loadSharedSession(change.tx.DB, change.call)
		session = presentSession(shared, change.call, sender.DeviceID, change.ice, change.now)
		return err
	})
	return session, err
}

func listLiveCalls(tx *gorm.DB) (calls []model.Call, err error) {
	err = tx.Find(&calls, "ended_at IS NULL").Error
	return calls, err
}

func requireCall(tx *gorm.DB, callID, userID string) (model.Call, error) {
	return membership.RequireEntity[model.Call](tx, callID, userID, api.ErrorCodeCallNotFound)
}

func newNotParticipatingError(callID string) error {
	return apperror.New(apperror.NotFound, api.ErrorCodeCallNotFound, "the device does not participate in call %s", callID)
}
