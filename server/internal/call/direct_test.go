package call_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestInviteRingsAndNotifiesTheCallee(t *testing.T) {
	f := startFixture(t)

	session := f.invite(f.pim, f.directRoomID)

	ringing := apptest.WaitForEvent(f.lek, "call:invite", isAnySession)
	require.Equal(t, session.Call, ringing.Call)
	require.Nil(t, ringing.Ice)
	require.Len(t, f.ListPushes(f.Lek, api.NotificationKindCall), 1)
}

func TestEndedCallShowsItsDuration(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.directRoomID)
	f.AdvanceClock(95 * time.Second)

	f.end(f.lek, session.Call.ID)

	require.Equal(t, api.CallEndReasonEnded, waitForEndReason(f.pim))
	require.Equal(t, new(95), f.getCard(session).DurationSec)
}

func TestCallIsMissedAfter45Seconds(t *testing.T) {
	f := startFixture(t)
	session := f.invite(f.pim, f.directRoomID)
	f.AdvanceClock(44 * time.Second)
	require.Equal(t, api.CallStateRinging, f.getCard(session).State)

	f.AdvanceClock(time.Second)

	require.Equal(t, api.CallStateMissed, f.getCard(session).State)
	require.Equal(t, api.CallEndReasonEnded, waitForEndReason(f.lek))
	require.Len(t, f.ListPushes(f.Lek, api.NotificationKindWithdraw), 1)
	require.Len(t, f.ListPushes(f.Lek, api.NotificationKindMissedCall), 1)
}

func TestDeclinedCallIsNotMissed(t *testing.T) {
	f := startFixture(t)
	session := f.invite(f.pim, f.directRoomID)

	f.end(f.lek, session.Call.ID)

	require.Equal(t, api.CallStateDeclined, f.getCard(session).State)
	require.Empty(t, f.ListPushes(f.Lek, api.NotificationKindMissedCall))
}

func TestCancelledCallCannotBeAnswered(t *testing.T) {
	f := startFixture(t)
	session := f.invite(f.pim, f.directRoomID)

	f.end(f.pim, session.Call.ID)

	require.Equal(t, api.ErrorCodeCallEnded, f.lek.Emit("call:join", api.CallRequest{CallID: session.Call.ID}, nil))
}

func TestCalleeInAnotherCallIsBusy(t *testing.T) {
	f := startFixture(t)
	f.invite(f.lek, f.RoomID)

	session := f.invite(f.pim, f.directRoomID)

	require.Equal(t, api.CallStateBusy, session.Call.State)
	require.Empty(t, apptest.ListEvents[api.CallSession](f.lek, "call:invite"))
	require.Equal(t, api.UserStatusAvailable, getStatus(f.Pim))
}

func TestUserCannotBeInTwoCalls(t *testing.T) {
	f := startFixture(t)
	f.invite(f.pim, f.RoomID)

	code := f.pim.Emit("call:invite", api.CallInviteRequest{RoomID: f.directRoomID}, nil)

	require.Equal(t, api.ErrorCodeCallInProgress, code)
	require.Empty(t, f.Pim.ListMessages(f.directRoomID))
}

func TestBothCallingAtOnceGivesOneActiveCall(t *testing.T) {
	f := startFixture(t)
	var callers sync.WaitGroup

	callers.Go(func() { f.invite(f.pim, f.directRoomID) })
	callers.Go(func() { f.invite(f.lek, f.directRoomID) })
	callers.Wait()

	messages := f.Pim.ListMessages(f.directRoomID)
	require.Len(t, messages, 1)
	require.Equal(t, api.CallStateActive, messages[0].Call.State)
}

func TestAnsweringStopsTheOtherDevices(t *testing.T) {
	f := startFixture(t)
	computer := f.Connect(f.CreateDevice(f.Lek))

	session := f.startCall(f.directRoomID)

	require.Equal(t, api.CallEndReasonAnsweredElsewhere, waitForEndReason(computer))
	require.Equal(t, api.ErrorCodeCallAnsweredElsewhere, computer.Emit("call:join", api.CallRequest{CallID: session.Call.ID}, nil))
}

func TestLateDeclineOnAnotherDeviceKeepsTheCall(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.directRoomID)

	f.end(f.Connect(f.CreateDevice(f.Lek)), session.Call.ID)

	require.Equal(t, api.CallStateActive, f.getCard(session).State)
}

func TestDeviceThatConnectsLearnsOfItsRingingCall(t *testing.T) {
	f := startFixture(t)
	session := f.invite(f.pim, f.directRoomID)

	computer := f.Connect(f.CreateDevice(f.Lek))

	require.Equal(t, session.Call.ID, apptest.WaitForEvent(computer, "call:invite", isAnySession).Call.ID)
}

func TestDeviceThatConnectsIsNotifiedOfAMissedCall(t *testing.T) {
	f := startFixture(t)
	f.end(f.pim, f.invite(f.pim, f.directRoomID).Call.ID)
	require.NoError(t, f.FlushNotifications(t.Context()))

	computer := f.Connect(f.CreateDevice(f.Lek))

	missed := apptest.WaitForEvent(computer, "notification", func(shown api.Notification) bool { return shown.RoomID == f.directRoomID })
	require.Equal(t, "Missed call", missed.Body)
}

func TestBlockStopsCallsBothWays(t *testing.T) {
	f := startFixture(t)
	request := api.CallInviteRequest{RoomID: f.directRoomID}

	f.Pim.Block(f.Lek)

	require.Equal(t, api.ErrorCodeUserBlocked, f.pim.Emit("call:invite", request, nil))
	require.Equal(t, api.ErrorCodeUserUnavailable, f.lek.Emit("call:invite", request, nil))
}

func TestOnCallOverlaysThePickedStatus(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.directRoomID)

	f.Lek.Request(http.MethodPatch, "/me", api.UpdateMeRequest{Status: new(api.UserStatusMeeting)}).RequireOK()

	require.Equal(t, api.UserStatusOnCall, getStatus(f.Lek))
	f.end(f.pim, session.Call.ID)
	require.Equal(t, api.UserStatusMeeting, getStatus(f.Lek))
}
