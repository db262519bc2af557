package realtime_test

import (
	"context"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"nangan.app/server/internal/realtime"
	"nangan.app/server/internal/realtime/sockettest"
)

func TestRefusalMessageNamesTheCause(t *testing.T) {
	errorsByExpectedMessage := map[string]error{
		"unauthorized": fmt.Errorf("device was signed out: %w", realtime.ErrUnauthorized),
		"unavailable":  errors.New("database is locked"),
	}
	for expectedMessage, err := range errorsByExpectedMessage {
		t.Run(expectedMessage, func(t *testing.T) {
			server := startHubServer(t, realtime.Options{
				Authenticate: func(context.Context, string) (realtime.Identity, error) {
					return realtime.Identity{}, err
				},
			})

			assert.Equal(t, expectedMessage, sockettest.DialRefused(t, server.url, "token"))
		})
	}
}

func TestEmptyTokenIsUnauthorized(t *testing.T) {
	server := startHubServer(t, realtime.Options{})

	assert.Equal(t, "unauthorized", sockettest.DialRefused(t, server.url, ""))
}

func TestClientThatNeverAuthenticatesIsDisconnected(t *testing.T) {
	server := startHubServer(t, realtime.Options{PingTimeout: 50 * time.Millisecond})

	client := sockettest.Open(t, server.url)

	assert.Empty(t, client.WaitForClose())
}

func TestClientIsRegisteredBeforeItSeesConnect(t *testing.T) {
	server := startHubServer(t, realtime.Options{})

	for index := range 200 {
		userID := fmt.Sprint("user", index)
		client := sockettest.Dial(t, server.url, userID+"/phone")

		server.requireDelivery(t, client, userID)
		client.Close()
	}
}

func TestOnConnectReceivesIdentity(t *testing.T) {
	identities := make(chan realtime.Identity, 1)
	server := startHubServer(t, realtime.Options{
		OnConnect: func(identity realtime.Identity) { identities <- identity },
	})

	sockettest.Dial(t, server.url, "lek/phone")

	assert.Equal(t, realtime.Identity{UserID: "lek", DeviceID: "lek/phone"}, <-identities)
}

// startPausedHandshake returns a client whose token is being checked until resume is called.
func startPausedHandshake(t *testing.T, token string) (server *hubServer, client *sockettest.Client, resume func()) {
	t.Helper()
	started, resumed := make(chan struct{}), make(chan struct{})
	server = startHubServer(t, realtime.Options{
		Authenticate: func(ctx context.Context, token string) (realtime.Identity, error) {
			close(started)
			<-resumed
			return parseTestToken(ctx, token)
		},
	})
	client = sockettest.Open(t, server.url)
	client.SendConnect(token)
	<-started
	return server, client, func() { close(resumed) }
}

func TestDisconnectDeviceAbortsItsHandshake(t *testing.T) {
	server, client, resume := startPausedHandshake(t, "lek/phone")

	server.DisconnectDevice("lek/phone")
	resume()

	assert.Empty(t, client.WaitForClose())
	assert.False(t, server.IsUserConnected("lek"))
}

func TestDisconnectDeviceKeepsHandshakeOfOtherDevice(t *testing.T) {
	server, client, resume := startPausedHandshake(t, "lek/phone")

	server.DisconnectDevice("lek/computer")
	resume()

	client.WaitForConnect()
	assert.True(t, server.IsUserConnected("lek"))
}
