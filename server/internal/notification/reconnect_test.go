package notification_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/notification"
)

// acknowledgingSockets records what each device receives and acknowledges it at once.
type acknowledgingSockets struct {
	deviceID string
	received []api.Notification
}

func (sockets *acknowledgingSockets) RequestUserAcks(_, event string, payload any, onAck func(string)) func() {
	return sockets.RequestDeviceAck(sockets.deviceID, event, payload, onAck)
}

func (sockets *acknowledgingSockets) RequestDeviceAck(deviceID, _ string, payload any, onAck func(string)) func() {
	sockets.received = append(sockets.received, payload.(api.Notification))
	onAck(deviceID)
	return func() {}
}

func startGateway(t *testing.T, crew apptest.Crew) (*notification.SocketGateway, *acknowledgingSockets) {
	sockets := &acknowledgingSockets{deviceID: crew.Lek.DeviceID}
	gateway := notification.NewSocketGateway(notification.GatewayOptions{DB: crew.DB, Sockets: sockets})
	t.Cleanup(gateway.Close)
	return gateway, sockets
}

func TestRepeatedReconnectsNotifyOncePerRoom(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "Crane lift", Important: true})
	sendMention(crew, crew.Lek.ID)
	crew.Pim.SendText(crew.RoomID, "Anyone?")
	gateway, sockets := startGateway(t, crew)

	require.NoError(t, gateway.NotifyReconnected(t.Context(), crew.Lek.ID, crew.Lek.DeviceID))
	require.NoError(t, gateway.NotifyReconnected(t.Context(), crew.Lek.ID, crew.Lek.DeviceID))

	require.Len(t, sockets.received, 1)
	require.Equal(t, api.NotificationKindImportant, sockets.received[0].Kind)
}

func TestReconnectSkipsWhatTheDeviceAcknowledgedLive(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendText(crew.RoomID, "Hello")
	gateway, sockets := startGateway(t, crew)
	gateway.Send(crew.Lek.ID, crew.ListPushes(crew.Lek, api.NotificationKindMessage)[0].Notification, notification.SendOptions{})

	require.NoError(t, gateway.NotifyReconnected(t.Context(), crew.Lek.ID, crew.Lek.DeviceID))

	require.Len(t, sockets.received, 1)
}
func listReconnectKinds(t *testing.T, crew apptest.Crew) (kinds []api.NotificationKind) {
	gateway, sockets := startGateway(t, crew)
	require.NoError(t, gateway.NotifyReconnected(t.Context(), crew.Lek.ID, crew.Lek.DeviceID))
	for _, received := range sockets.received {
		kinds = append(kinds, received.Kind)
	}
	return kinds
}

func TestAHandoverInAMutedRoomNotifiesOnReconnect(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.MuteRoom(crew.RoomID)

	crew.Pim.HandOver(crew.RoomID, "Pump", crew.Lek)

	require.Equal(t, []api.NotificationKind{api.NotificationKindTask}, listReconnectKinds(t, crew))
}

func TestARejectionNotifiesTheRequesterOnReconnect(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Pim.PostDecision(crew.Lek.RequestApproval(crew.RoomID, "Pour", crew.Pim), api.DecisionRejected).RequireOK()

	require.Equal(t, []api.NotificationKind{api.NotificationKindTask}, listReconnectKinds(t, crew))
}

func TestAnAcceptanceNotifiesTheSenderOnReconnect(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Pim.PostStep(crew.Lek.HandOver(crew.RoomID, "Pump", crew.Pim), api.HandoverStepRequest{Action: api.HandoverActionAccept}).RequireOK()

	require.Equal(t, []api.NotificationKind{api.NotificationKindTask}, listReconnectKinds(t, crew))
}

func TestTheUsersOwnStepDoesNotNotifyOnReconnect(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Lek.PostStep(crew.Pim.HandOver(crew.RoomID, "Pump", crew.Lek), api.HandoverStepRequest{Action: api.HandoverActionAccept}).RequireOK()

	require.Empty(t, listReconnectKinds(t, crew))
}

func TestReconnectSkipsAnOutcomeThatTheDeviceAcknowledgedLive(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.PostDecision(crew.Lek.RequestApproval(crew.RoomID, "Pour", crew.Pim), api.DecisionRejected).RequireOK()
	gateway, sockets := startGateway(t, crew)
	gateway.Send(crew.Lek.ID, crew.ListPushes(crew.Lek, api.NotificationKindTask)[0].Notification, notification.SendOptions{})

	require.NoError(t, gateway.NotifyReconnected(t.Context(), crew.Lek.ID, crew.Lek.DeviceID))

	require.Len(t, sockets.received, 1)
}

func TestABlockedUsersMentionDoesNotMaskAnotherOnReconnect(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.Block(crew.Mali)
	sendMention(crew, crew.Lek.ID)
	crew.Clock.Advance(time.Second)

	crew.Mali.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "@Lek", Mentions: []api.Mention{{UserID: crew.Lek.ID, Length: 4}}})

	require.Equal(t, []api.NotificationKind{api.NotificationKindMention}, listReconnectKinds(t, crew))
}
