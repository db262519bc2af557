package call_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestPickedStatusReturns30SecondsAfterTheAppDies(t *testing.T) {
	f := startFixture(t)
	f.Lek.Request(http.MethodPatch, "/me", api.UpdateMeRequest{Status: new(api.UserStatusBusy)}).RequireOK()
	session := f.startCall(f.directRoomID)
	f.disconnectLek()

	f.AdvanceClock(30 * time.Second)

	require.Equal(t, api.UserStatusBusy, getStatus(f.Lek))
	require.Equal(t, api.CallStateEnded, f.getCard(session).State)
}

func TestParticipantKeepsItsPeerAcrossAReconnection(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.directRoomID)
	f.disconnectLek()
	f.AdvanceClock(29 * time.Second)

	reconnected := f.Connect(f.Lek)
	f.AdvanceClock(time.Minute)

	var current api.CallSyncResult
	require.Empty(t, reconnected.Emit("call:sync", struct{}{}, &current))
	require.Equal(t, session.Participants, current.Session.Participants)
}

func TestCallSurvivesARestartWhenItsDevicesReturn(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.directRoomID)

	server := f.Restart()
	server.Connect(f.Pim)
	lek := server.Connect(f.Lek)
	server.AdvanceClock(time.Minute)

	require.Equal(t, session.SelfPeerID, apptest.WaitForEvent(lek, "call:join", isAnySession).SelfPeerID)
	require.Equal(t, api.UserStatusOnCall, getStatus(server.NewClient(f.Lek.Token)))
}

func TestEmptyCallEndsAfterARestartAndANewOneStarts(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.RoomID)

	server := f.Restart()
	server.AdvanceClock(0)
	server.AdvanceClock(30 * time.Second)

	require.Equal(t, api.UserStatusAvailable, getStatus(server.NewClient(f.Lek.Token)))
	require.NotEqual(t, session.Call.ID, f.invite(server.Connect(f.Pim), f.RoomID).Call.ID)
}
