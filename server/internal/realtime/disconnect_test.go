package realtime_test

import (
	"context"
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"

	"nangan.app/server/internal/realtime"
	"nangan.app/server/internal/realtime/sockettest"
)

func TestOnDisconnectRunsAfterTheDeviceIsUnregistered(t *testing.T) {
	identities := make(chan realtime.Identity, 1)
	server := startHubServer(t, realtime.Options{OnDisconnect: func(identity realtime.Identity) { identities <- identity }})
	client := sockettest.Dial(t, server.url, "lek/phone")
	server.requireDelivery(t, client, "lek")

	client.Close()

	assert.Equal(t, realtime.Identity{UserID: "lek", DeviceID: "lek/phone"}, <-identities)
	assert.False(t, server.IsDeviceConnected("lek/phone"))
}

func TestOnDisconnectWaitsForTheRunningHandler(t *testing.T) {
	steps := make(chan string, 3)
	server := startHubServer(t, realtime.Options{OnDisconnect: func(realtime.Identity) { steps <- "disconnected" }})
	server.HandleEvent("test", highLimit, func(ctx context.Context, _ realtime.Identity, _ json.RawMessage) (any, error) {
		steps <- "started"
		<-ctx.Done()
		steps <- "returned"
		return nil, ctx.Err()
	})
	sockettest.Dial(t, server.url, "lek/phone").Emit("test", nil)
	<-steps

	server.DisconnectDevice("lek/phone")

	assert.Equal(t, []string{"returned", "disconnected"}, []string{<-steps, <-steps})
}

func TestNinthConnectionOfADeviceClosesOnlyItsOldest(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	clients := make([]*sockettest.Client, 9)
	for index := range clients {
		clients[index] = sockettest.Dial(t, server.url, "lek/phone")
	}

	server.EmitToDevice("lek/phone", "marker", nil)

	assert.Empty(t, clients[0].WaitForClose())
	for _, client := range clients[1:] {
		assert.Equal(t, "marker", client.ReadEvent().Name)
	}
}

func TestEmitToDeviceSkipsTheUsersOtherDevices(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	tablet := sockettest.Dial(t, server.url, "lek/tablet")
	sockettest.Dial(t, server.url, "lek/phone")

	server.EmitToDevice("lek/phone", "private", nil)

	server.requireDelivery(t, tablet, "lek")
}
