package call

import (
	"slices"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/config"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/realtime"
)

// maxParticipantCount bounds the mesh, in which each device sends its audio to every other.
const maxParticipantCount = 8

// change is one transaction's change of one call.
type change struct {
	tx  *database.Tx
	now time.Time
	ice config.ICE
	// previous is the stored call. It is the zero value for a new one.
	previous model.Call
	call     model.Call
	// leaveReason goes to the devices that leave a call which goes on.
	leaveReason api.CallEndReason
	events      []event
}

func (change *change) setCall(stored model.Call) {
	change.previous, change.call = stored, stored
	change.call.Participants = slices.Clone(stored.Participants)
}

func (change *change) loadCall(callID, userID string) error {
	stored, err := requireCall(change.tx.DB, callID, userID)
	change.setCall(stored)
	return err
}

func (change *change) startCall(sender realtime.Identity, roomID string) error {
	now := model.NewTimestamp(change.now)
	row := model.Message{RoomID: roomID, SenderID: sender.UserID, Kind: api.MessageKindCallInvite, CreatedAt: now}
	if err := message.Append(change.tx, &row); err != nil {
		return err
	}
	peerID, err := membership.FindDirectPeerID(change.tx.DB, roomID, sender.UserID)
	if err != nil {
		return err
	}
	change.call = model.Call{ID: row.ID, RoomID: roomID, StartedBy: sender.UserID, StartedAt: now}
	if err := change.joinCall(sender); err != nil {
		return err
	}
	if peerID != "" {
		return change.ringCallee(peerID)
	}
	change.activateCall()
	notification.NotifyMembers(change.tx, row)
	return nil
}

func (change *change) ringCallee(calleeID string) error {
	if err := block.RequireReachable(change.tx.DB, change.call.StartedBy, calleeID); err != nil {
		return err
	}
	change.call.State, change.call.CalleeID = api.CallStateRinging, &calleeID
	liveCalls, err := listLiveCalls(change.tx.DB)
	if slices.ContainsFunc(liveCalls, func(live model.Call) bool { return live.HasUser(calleeID) || live.IsRinging(calleeID) }) {
		change.endCall(api.CallStateBusy)
	}
	return err
}

// joinCall appends the sender as a new peer, in place of the user's previous one.
func (change *change) joinCall(sender realtime.Identity) error {
	if err := change.requireJoinable(sender); err != nil {
		return err
	}
	call := &change.call
	if call.IsRinging(sender.UserID) {
		change.activateCall()
	}
	others := slices.DeleteFunc(call.Participants, func(other model.CallParticipant) bool { return other.UserID == sender.UserID })
	call.Participants = append(others, model.CallParticipant{PeerID: model.NewID(), UserID: sender.UserID, DeviceID: sender.DeviceID})
	if !slices.Contains(call.AttendeeIDs, sender.UserID) {
		call.AttendeeIDs = append(call.AttendeeIDs, sender.UserID)
	}
	change.leaveReason = api.CallEndReasonAnsweredElsewhere
	return nil
}

func (change *change) requireJoinable(sender realtime.Identity) error {
	call := change.call
	liveCalls, err := listLiveCalls(change.tx.DB)
	isInOtherCall := slices.ContainsFunc(liveCalls, func(live model.Call) bool { return live.ID != call.ID && live.HasUser(sender.UserID) })
	switch {
	case err != nil:
		return err
	case call.EndedAt != nil:
		return apperror.New(apperror.Conflict, api.ErrorCodeCallEnded, "call %s has ended", call.ID)
	case isInOtherCall:
		return apperror.New(apperror.Conflict, api.ErrorCodeCallInProgress, "the user is in another call")
	case call.CalleeID != nil && call.HasUser(sender.UserID) && call.FindDevice(sender.DeviceID) < 0:
		return apperror.New(apperror.Conflict, api.ErrorCodeCallAnsweredElsewhere, "another device of the user is in call %s", call.ID)
	case len(call.Participants) >= maxParticipantCount && !call.HasUser(sender.UserID):
		return apperror.New(apperror.Conflict, api.ErrorCodeCallFull, "a call holds at most %d participants", maxParticipantCount)
	default:
		return block.RequireReachable(change.tx.DB, sender.UserID, call.ListParticipantIDs()...)
	}
}

func (change *change) activateCall() {
	change.call.State, change.call.AnsweredAt = api.CallStateActive, new(model.NewTimestamp(change.now))
}

// removeDevice changes nothing when deviceID does not participate.
func (change *change) removeDevice(deviceID string, reason api.CallEndReason) {
	call := &change.call
	index := call.FindDevice(deviceID)
	if index < 0 {
		return
	}
	call.Participants, change.leaveReason = slices.Delete(call.Participants, index, index+1), reason
	switch {
	case call.State == api.CallStateRinging:
		change.endCall(api.CallStateMissed)
	case call.CalleeID != nil || len(call.Participants) == 0:
		change.endCall(api.CallStateEnded)
	}
}

func (change *change) endCall(state api.CallState) {
	change.call.State, change.call.EndedAt, change.call.Participants = state, new(model.NewTimestamp(change.now)), nil
}
