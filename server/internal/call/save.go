package call

import (
	"errors"
	"slices"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
)

// The events that carry an api.CallSession to a device.
const (
	inviteEvent = "call:invite"
	joinEvent   = "call:join"
	endEvent    = "call:end"
)

type event struct {
	deviceID string
	name     string
	session  api.CallSession
}

// isChanged reports whether the call differs from the stored one.
func (change *change) isChanged() bool {
	return change.call.State != change.previous.State || !slices.Equal(change.call.Participants, change.previous.Participants)
}

// save stores the call and derives everything else from its difference to the stored one.
func (change *change) save() error {
	if !change.isChanged() {
		return nil
	}
	change.call.Version++
	// Any error rolls back all of them.
	return errors.Join(change.tx.Save(&change.call).Error, change.updateCard(), change.updateStatuses(), change.notifyCallee(), change.addEvents())
}

func (change *change) updateCard() error {
	call, previous := change.call, change.previous
	if previous.ID == "" || call.State == previous.State && slices.Equal(call.ListParticipantIDs(), previous.ListParticipantIDs()) {
		return nil
	}
	if _, err := changelog.AppendRoomChange(change.tx, call.RoomID, api.RoomChangeTypeMessageUpdate, call.ID); err != nil {
		return err
	}
	// A call whose message was deleted while it was live is erased once it has ended.
	return change.tx.Delete(&model.Call{ID: call.ID},
		"ended_at IS NOT NULL AND EXISTS (SELECT 1 FROM messages WHERE id = calls.id AND deleted_for_all)").Error
}

func (change *change) updateStatuses() error {
	for _, userID := range slices.Concat(change.previous.ListParticipantIDs(), change.call.ListParticipantIDs()) {
		isOnCall := change.call.HasUser(userID)
		if isOnCall == change.previous.HasUser(userID) {
			continue
		}
		if err := change.tx.Model(&model.User{ID: userID}).Update("is_on_call", isOnCall).Error; err != nil {
			return err
		}
		if err := changelog.AppendProfileChange(change.tx, userID, api.UserChangeTypePresenceStatus); err != nil {
			return err
		}
	}
	return nil
}

func (change *change) notifyCallee() error {
	call := change.call
	if call.CalleeID == nil || call.State == change.previous.State {
		return nil
	}
	var row model.Message
	if err := change.tx.Take(&row, "id = ?", call.ID).Error; err != nil {
		return err
	}
	calleeIDs := []string{*call.CalleeID}
	if change.previous.State == api.CallStateRinging {
		notification.WithdrawMessage(change.tx, row, calleeIDs, model.NewTimestamp(change.now))
	}
	switch call.State {
	case api.CallStateRinging:
		notification.NotifyUsers(change.tx, api.NotificationKindCall, row, calleeIDs, change.now)
	case api.CallStateMissed, api.CallStateBusy:
		notification.NotifyUsers(change.tx, api.NotificationKindMissedCall, row, calleeIDs, change.now)
	}
	return nil
}

func (change *change) addEvents() error {
	call := change.call
	shared, err := loadSharedSession(change.tx.DB, call)
	if err != nil {
		return err
	}
	var deviceIDs []string
	if call.State == api.CallStateRinging || change.previous.State == api.CallStateRinging {
		if err := change.tx.Model(&model.Device{}).Where("user_id = ?", call.CalleeID).Pluck("id", &deviceIDs).Error; err != nil {
			return err
		}
	}
	for _, participant := range slices.Concat(change.previous.Participants, call.Participants) {
		deviceIDs = append(deviceIDs, participant.DeviceID)
	}
	for _, deviceID := range slices.Compact(slices.Sorted(slices.Values(deviceIDs))) {
		session := presentSession(shared, call, deviceID, change.ice, change.now)
		if session.SelfPeerID == nil && call.State == api.CallStateActive {
			session.EndReason = &change.leaveReason
		}
		change.events = append(change.events, event{deviceID, selectEventName(session), session})
	}
	return nil
}

func selectEventName(session api.CallSession) string {
	switch {
	case session.EndReason != nil:
		return endEvent
	case session.SelfPeerID != nil:
		return joinEvent
	default:
		return inviteEvent
	}
}
