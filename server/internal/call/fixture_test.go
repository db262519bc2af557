package call_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

// fixture is a crew with connected devices, and the direct room of pim and lek.
type fixture struct {
	apptest.Crew
	t              *testing.T
	pim, lek, mali *apptest.Socket
	directRoomID   string
}

func startFixture(t *testing.T, options ...apptest.Option) fixture {
	crew := apptest.StartCrew(t, options...)
	return fixture{crew, t, crew.Connect(crew.Pim), crew.Connect(crew.Lek), crew.Connect(crew.Mali), crew.Pim.CreateDirectRoom(crew.Lek)}
}

func (f fixture) invite(socket *apptest.Socket, roomID string) (session api.CallSession) {
	f.t.Helper()
	require.Empty(f.t, socket.Emit("call:invite", api.CallInviteRequest{RoomID: roomID}, &session))
	return session
}

func (f fixture) join(socket *apptest.Socket, callID string) (session api.CallSession) {
	f.t.Helper()
	require.Empty(f.t, socket.Emit("call:join", api.CallRequest{CallID: callID}, &session))
	return session
}

func (f fixture) end(socket *apptest.Socket, callID string) {
	f.t.Helper()
	require.Empty(f.t, socket.Emit("call:end", api.CallRequest{CallID: callID}, nil))
}

// startCall returns an active call of pim and lek, as lek sees it.
func (f fixture) startCall(roomID string) api.CallSession {
	f.t.Helper()
	return f.join(f.lek, f.invite(f.pim, roomID).Call.ID)
}

func (f fixture) getCard(session api.CallSession) *api.Call {
	f.t.Helper()
	return f.Pim.GetMessage(session.Call.RoomID, session.Call.ID).Call
}

// disconnectLek returns once the server has recorded the disconnection.
func (f fixture) disconnectLek() {
	f.lek.Disconnect()
	apptest.WaitForEvent(f.pim, "call:join", func(session api.CallSession) bool {
		return len(session.Participants) > 1 && !session.Participants[1].Connected
	})
}

func waitForEndReason(socket *apptest.Socket) api.CallEndReason {
	return *apptest.WaitForEvent(socket, "call:end", isAnySession).EndReason
}

func isAnySession(api.CallSession) bool { return true }

func getStatus(client *apptest.Client) api.UserStatus {
	return apptest.Fetch[api.User](client, "/me").Status
}
