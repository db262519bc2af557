package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/realtime/sockettest"
)

func listDevices(client *apptest.Client) []api.Device {
	return apptest.Decode[api.DeviceList](client.Request(http.MethodGet, "/devices", nil)).Devices
}

// requireRevoked checks that socket closes without an event and that client's token is refused.
func requireRevoked(t *testing.T, server *apptest.Server, client *apptest.Client, socket *sockettest.Client) {
	t.Helper()
	for _, frame := range socket.WaitForClose() {
		require.NotContains(t, frame, "message:new")
	}
	client.Request(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	require.Equal(t, "unauthorized", sockettest.DialRefused(t, server.URL, client.Token))
}

func TestDeviceListHasOnlyTheCallersDevicesWithTheCurrentOneFirst(t *testing.T) {
	server := apptest.Start(t)
	current := server.CreateUser("Lek")
	other := server.CreateDevice(current)
	server.CreateUser("Pim")

	devices := listDevices(current)

	require.Equal(t, []api.Device{
		{ID: current.DeviceID, Name: "Test phone", Platform: "android", LastActiveAt: server.Clock.Now(), Current: true},
		{ID: other.DeviceID, Name: "Test phone", Platform: "android", LastActiveAt: server.Clock.Now()},
	}, devices)
}

func TestLastActiveAtIsWrittenAtMostEveryFiveMinutes(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")
	signInTime := server.Clock.Now()

	server.Clock.Advance(4 * time.Minute)
	require.Equal(t, signInTime, listDevices(client)[0].LastActiveAt)
	server.Clock.Advance(time.Minute)
	require.Equal(t, server.Clock.Now(), listDevices(client)[0].LastActiveAt)
}

func TestARequestSucceedsWhenLastActiveAtCannotBeWritten(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")
	signInTime := server.Clock.Now()
	require.NoError(t, server.DB.Write(t.Context(), func(tx *database.Tx) error {
		return tx.Exec("CREATE TRIGGER refuse BEFORE UPDATE ON devices BEGIN SELECT RAISE(ABORT, 'refused'); END").Error
	}))

	server.Clock.Advance(time.Hour)

	require.Equal(t, signInTime, listDevices(client)[0].LastActiveAt)
}

func TestARevokedDeviceGetsNoLaterMessageWhileTheOtherDeviceDoes(t *testing.T) {
	server := apptest.Start(t)
	remaining, sender := server.CreateUser("Lek"), server.CreateUser("Pim")
	revoked := server.CreateDevice(remaining)
	roomID := sender.CreateDirectRoom(remaining)
	remainingSocket, revokedSocket := sockettest.Dial(t, server.URL, remaining.Token), sockettest.Dial(t, server.URL, revoked.Token)

	remaining.Request(http.MethodDelete, "/devices/"+revoked.DeviceID, nil).RequireOK()
	sender.SendText(roomID, "Crane lift at 14:00")

	remainingSocket.WaitForEvent("message:new")
	requireRevoked(t, server, revoked, revokedSocket)
}

func TestSignOutRevokesTheCallersSession(t *testing.T) {
	server := apptest.Start(t)
	client := server.CreateUser("Lek")
	socket := sockettest.Dial(t, server.URL, client.Token)

	client.Request(http.MethodPost, "/auth/logout", nil).RequireOK()

	requireRevoked(t, server, client, socket)
}

func TestAPasswordResetRevokesEveryDeviceOfTheAccount(t *testing.T) {
	server := apptest.Start(t)
	first, otherUser := server.CreateUser("Lek"), server.CreateUser("Pim")
	second := server.CreateDevice(first)
	firstSocket, secondSocket := sockettest.Dial(t, server.URL, first.Token), sockettest.Dial(t, server.URL, second.Token)

	resetPassword(server, requestResetToken(server, first.Email)).RequireOK()

	requireRevoked(t, server, first, firstSocket)
	requireRevoked(t, server, second, secondSocket)
	require.Len(t, listDevices(otherUser), 1)
}

func TestAnotherUserCannotRevokeADevice(t *testing.T) {
	server := apptest.Start(t)
	owner, outsider := server.CreateUser("Lek"), server.CreateUser("Pim")

	response := outsider.Request(http.MethodDelete, "/devices/"+owner.DeviceID, nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
	require.Len(t, listDevices(owner), 1)
}
