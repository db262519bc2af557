package notification_test

import (
	"testing"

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
