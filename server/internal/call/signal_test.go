package call_test

import (
	"crypto/hmac"
	"crypto/sha1"
	"encoding/base64"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/config"
)

func buildOffer(session api.CallSession) api.CallSignal {
	return api.CallSignal{CallID: session.Call.ID, ToPeerID: session.Participants[0].PeerID, Type: api.CallSignalTypeOffer, Sdp: new("v=0")}
}

func TestSignalReachesOnlyItsPeerWithTheTrueSender(t *testing.T) {
	f := startFixture(t)
	computer := f.Connect(f.CreateDevice(f.Pim))
	session := f.startCall(f.RoomID)
	f.join(f.mali, session.Call.ID)
	offer := buildOffer(session)
	offer.FromPeerID = new("forged")

	require.Empty(t, f.lek.Emit("call:signal", offer, nil))

	offer.FromPeerID = session.SelfPeerID
	require.Equal(t, []api.CallSignal{offer}, apptest.ListEvents[api.CallSignal](f.pim, "call:signal"))
	require.Empty(t, apptest.ListEvents[api.CallSignal](f.mali, "call:signal"))
	require.Empty(t, apptest.ListEvents[api.CallSignal](computer, "call:signal"))
}

func TestOnlyAParticipatingDeviceSignals(t *testing.T) {
	f := startFixture(t)
	offer := buildOffer(f.startCall(f.RoomID))

	require.Equal(t, api.ErrorCodeCallNotFound, f.mali.Emit("call:signal", offer, nil))
	require.Equal(t, api.ErrorCodeCallNotFound, f.Connect(f.CreateDevice(f.Lek)).Emit("call:signal", offer, nil))
}

func TestEveryEventRefusesAnOutsider(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.RoomID)
	outsider := f.Connect(f.CreateUser("Outsider"))
	payload := map[string]any{"roomId": f.RoomID, "callId": session.Call.ID, "muted": true, "type": "restart", "toPeerId": session.SelfPeerID}

	for _, event := range []string{"call:invite", "typing:start"} {
		require.Equal(t, api.ErrorCodeRoomNotFound, outsider.Emit(event, payload, nil), event)
	}
	for _, event := range []string{"call:join", "call:end", "call:mute", "call:signal"} {
		require.Equal(t, api.ErrorCodeCallNotFound, outsider.Emit(event, payload, nil), event)
	}
	var current api.CallSyncResult
	require.Empty(t, outsider.Emit("call:sync", payload, &current))
	require.Nil(t, current.Session)
}

func TestMalformedPayloadIsRefused(t *testing.T) {
	f := startFixture(t)

	for _, payload := range []any{nil, "text", map[string]any{"callId": 1}, api.CallSignal{Type: "unknown"}} {
		require.Equal(t, api.ErrorCodeValidationFailed, f.pim.Emit("call:signal", payload, nil))
	}
}

func TestMuteReachesTheOtherParticipants(t *testing.T) {
	f := startFixture(t)
	session := f.startCall(f.RoomID)

	require.Empty(t, f.lek.Emit("call:mute", api.CallMuteRequest{CallID: session.Call.ID, Muted: true}, nil))

	updated := apptest.WaitForEvent(f.pim, "call:join", func(next api.CallSession) bool { return next.Version > session.Version })
	require.True(t, updated.Participants[1].Muted)
}

func TestThereIsNoDefaultICEServer(t *testing.T) {
	f := startFixture(t)

	expected := api.IceConfiguration{IceServers: []api.IceServer{}, IceTransportPolicy: api.IceTransportPolicyAll}
	require.Equal(t, &expected, f.invite(f.pim, f.RoomID).Ice)
}

func TestTURNCredentialsAreSignedAndExpire(t *testing.T) {
	f := startFixture(t, func(options *app.Options) {
		options.ICE = config.ICE{TURNURLs: []string{"turn:turn.example.com"}, TURNSecret: "shared secret", IsRelayOnly: true}
	})

	ice := f.invite(f.pim, f.RoomID).Ice

	expectedUsername := fmt.Sprintf("%d:%s", f.Clock.Now().Add(24*time.Hour).Unix(), f.Pim.ID)
	signature := hmac.New(sha1.New, []byte("shared secret"))
	signature.Write([]byte(expectedUsername))
	require.Equal(t, &api.IceConfiguration{IceTransportPolicy: api.IceTransportPolicyRelay, IceServers: []api.IceServer{{
		Urls: []string{"turn:turn.example.com"}, Username: &expectedUsername, Credential: new(base64.StdEncoding.EncodeToString(signature.Sum(nil))),
	}}}, ice)
}
