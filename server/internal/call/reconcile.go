package call

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/model"
)

const (
	ringTimeout       = 45 * time.Second
	disconnectTimeout = 30 * time.Second
)

// Reconcile applies the timeouts to every live call, and removes the participants who have lost
// their right to it. It writes only the calls that change.
func (service *Service) Reconcile(ctx context.Context) error {
	reader := service.db.Reader(ctx)
	liveCalls, err := listLiveCalls(reader)
	for _, live := range liveCalls {
		preview := &change{now: service.clock.Now()}
		preview.setCall(live)
		err = errors.Join(err, service.applyRules(reader, preview))
		if preview.isChanged() {
			err = errors.Join(err, service.reconcileCall(ctx, live.ID))
		}
	}
	return err
}

func (service *Service) reconcileCall(ctx context.Context, callID string) error {
	return service.write(ctx, func(change *change) error {
		var stored model.Call
		result := change.tx.Find(&stored, "id = ? AND ended_at IS NULL", callID)
		if result.RowsAffected == 0 {
			return result.Error
		}
		change.setCall(stored)
		if err := service.applyRules(change.tx.DB, change); err != nil {
			return err
		}
		return change.save()
	})
}

func (service *Service) applyRules(tx *gorm.DB, change *change) error {
	permittedIDs, err := listPermittedDeviceIDs(tx, change.call)
	if err != nil {
		return err
	}
	now := model.NewTimestamp(change.now)
	for index := range change.call.Participants {
		participant := &change.call.Participants[index]
		if service.sockets.IsDeviceConnected(participant.DeviceID) {
			participant.DisconnectedAt = 0
		} else if participant.DisconnectedAt == 0 {
			participant.DisconnectedAt = now
		}
	}
	for _, participant := range slices.Clone(change.call.Participants) {
		isTimedOut := participant.DisconnectedAt != 0 && change.now.Sub(participant.DisconnectedAt.Time()) >= disconnectTimeout
		if isTimedOut || !slices.Contains(permittedIDs, participant.DeviceID) {
			change.removeDevice(participant.DeviceID, api.CallEndReasonRemoved)
		}
	}
	if change.call.State != api.CallStateRinging {
		return nil
	}
	isBlocked, err := block.Exists(tx, change.call.StartedBy, *change.call.CalleeID)
	if isBlocked || change.now.Sub(change.call.StartedAt.Time()) >= ringTimeout {
		change.endCall(api.CallStateMissed)
	}
	return err
}

// listPermittedDeviceIDs returns the participants' signed-in devices, less those of non-members and
// of users who have blocked another participant. It returns none once the message is deleted.
func listPermittedDeviceIDs(tx *gorm.DB, call model.Call) (deviceIDs []string, err error) {
	err = tx.Raw(`
		SELECT id FROM devices WHERE user_id IN @users
		AND EXISTS (SELECT 1 FROM memberships WHERE room_id = @room AND user_id = devices.user_id)
		AND NOT EXISTS (SELECT 1 FROM blocks WHERE blocker_id = devices.user_id AND blocked_id IN @users)
		AND NOT EXISTS (SELECT 1 FROM messages WHERE id = @call AND deleted_for_all)`,
		map[string]any{"users": call.ListParticipantIDs(), "room": call.RoomID, "call": call.ID}).Scan(&deviceIDs).Error
	return deviceIDs, err
}
