package notification_test

import (
	"encoding/json"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/realtime/sockettest"
	"nangan.app/server/internal/webhook"
)

// startRelayCrew returns a crew in which Lek has a push token, and the requests to a relay that
// never responds.
func startRelayCrew(t *testing.T) (apptest.Crew, <-chan notification.RelayRequest) {
	requests := make(chan notification.RelayRequest, 100)
	relay := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, request *http.Request) {
		var body notification.RelayRequest
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		requests <- body
		<-t.Context().Done()
	}))
	t.Cleanup(relay.Close)
	crew := apptest.StartCrew(t, func(options *app.Options) {
		options.PushRelay, options.PushAckTimeout = webhook.NewClient("push relay", relay.URL, "secret"), time.Millisecond
		options.Logger = slog.New(slog.DiscardHandler)
	})
	registerToken(crew.Lek, "lek-token")
	return crew, requests
}

func registerToken(device *apptest.Client, token string) {
	device.Request(http.MethodPut, "/me/push-token", api.PushTokenRequest{Token: token}).RequireOK()
}

func TestDisconnectedDeviceIsWokenThroughTheRelay(t *testing.T) {
	crew, requests := startRelayCrew(t)

	sent := sendMention(crew, crew.Lek.ID)

	request := <-requests
	require.Equal(t, "lek-token", request.Token)
	require.Equal(t, &sent.ID, request.Notification.MessageID)
	require.True(t, request.BypassMute)
}

func TestUnacknowledgedEventGoesToTheRelay(t *testing.T) {
	crew, requests := startRelayCrew(t)
	sockettest.Dial(t, crew.URL, crew.Lek.Token)

	sendMention(crew, crew.Lek.ID)

	require.Equal(t, "lek-token", (<-requests).Token)
}

func TestSignedOutDeviceGetsNoPush(t *testing.T) {
	crew, requests := startRelayCrew(t)
	current := crew.CreateDevice(crew.Lek)
	registerToken(current, "current-token")
	current.Request(http.MethodDelete, "/devices/"+crew.Lek.DeviceID, nil).RequireOK()

	sendMention(crew, crew.Lek.ID)

	require.Equal(t, "current-token", (<-requests).Token)
}

func TestStalledRelayBlocksNeitherMessagesNorSockets(t *testing.T) {
	crew, requests := startRelayCrew(t)
	socket := sockettest.Dial(t, crew.URL, crew.Mali.Token)
	sendMention(crew, crew.Lek.ID)
	<-requests

	sent := sendMention(crew, "everyone")

	for readNotification(t, socket).Kind != api.NotificationKindMention {
	}
	require.Equal(t, sent.ID, crew.Mali.GetRoom(crew.RoomID).LastMessage.ID)
}
