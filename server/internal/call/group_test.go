package call_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestGroupCallRingsNobody(t *testing.T) {
	f := startFixture(t)

	session := f.invite(f.pim, f.RoomID)

	require.Empty(t, apptest.ListEvents[api.CallSession](f.lek, "call:invite"))
	require.Empty(t, f.ListPushes(f.Lek, api.NotificationKindCall))
	require.Equal(t, []string{f.Pim.ID}, f.Lek.GetMessage(f.RoomID, session.Call.ID).Call.ParticipantIDs)
}

func TestCardChangeNamesTheParticipantsInJoiningOrder(t *testing.T) {
	f := startFixture(t)

	f.startCall(f.RoomID)

	change := apptest.WaitForEvent(f.mali, "message:update", func(api.RoomChange) bool { return true })
	require.Equal(t, apptest.ListIDs(f.Pim, f.Lek), change.Message.Call.ParticipantIDs)
}

func TestGroupCallEndsWithItsLastParticipant(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.RoomID)
	f.end(f.pim, session.Call.ID)
	require.Equal(t, api.CallStateActive, f.getCard(session).State)

	f.end(f.lek, session.Call.ID)

	require.Equal(t, api.CallStateEnded, f.getCard(session).State)
	require.Equal(t, apptest.ListIDs(f.Pim, f.Lek), f.getCard(session).AttendeeIDs)
}

func TestNinthParticipantIsRefused(t *testing.T) {
	f := startFixture(t)
	var members []*apptest.Client
	for range 8 {
		members = append(members, f.CreateUser("Worker"))
	}
	roomID := f.Pim.CreateGroup(members...)
	for _, member := range members {
		f.invite(f.Connect(member), roomID)
	}

	require.Equal(t, api.ErrorCodeCallFull, f.pim.Emit("call:invite", api.CallInviteRequest{RoomID: roomID}, nil))
}

func TestSecondDeviceTakesOverInAGroup(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.RoomID)

	moved := f.join(f.Connect(f.CreateDevice(f.Lek)), session.Call.ID)

	require.Len(t, moved.Participants, 2)
	require.NotEqual(t, session.SelfPeerID, moved.SelfPeerID)
	require.Equal(t, api.CallEndReasonAnsweredElsewhere, waitForEndReason(f.lek))
}

func TestParticipationEndsWithTheRightToIt(t *testing.T) {
	for name, revoke := range map[string]func(fixture){
		"removal": func(f fixture) {
			f.Pim.Request(http.MethodDelete, "/rooms/"+f.RoomID+"/members/"+f.Lek.ID, nil).RequireOK()
		},
		"revocation": func(f fixture) {
			f.CreateDevice(f.Lek).Request(http.MethodDelete, "/devices/"+f.Lek.DeviceID, nil).RequireOK()
		},
		"deletion": func(f fixture) { f.DeleteAccount(f.Lek) },
		"block":    func(f fixture) { f.Lek.Block(f.Pim) },
	} {
		t.Run(name, func(t *testing.T) {
			f := startFixture(t)
			session := f.startCall(f.RoomID)

			revoke(f)
			f.AdvanceClock(0)

			require.Equal(t, []string{f.Pim.ID}, f.getCard(session).ParticipantIDs)
		})
	}
}

func TestDeletingTheCardEndsAndErasesTheCall(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.RoomID)

	f.Pim.Request(http.MethodDelete, "/messages/"+session.Call.ID, nil).RequireOK()
	f.AdvanceClock(0)

	require.Equal(t, api.CallEndReasonEnded, waitForEndReason(f.lek))
	require.Equal(t, api.ErrorCodeCallNotFound, f.lek.Emit("call:join", api.CallRequest{CallID: session.Call.ID}, nil))
}
