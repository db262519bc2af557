package realtime_test

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/realtime"
	"nangan.app/server/internal/realtime/sockettest"
)

func TestBurstOfBroadcastsArrivesWholeAndInOrder(t *testing.T) {
	const eventCount = 1000
	server := startHubServer(t, realtime.Options{})
	clients := []*sockettest.Client{
		sockettest.Dial(t, server.url, "lek/phone"),
		sockettest.Dial(t, server.url, "lek/computer"),
		sockettest.Dial(t, server.url, "noi/phone"),
	}

	for index := range eventCount {
		server.EmitToUsers([]string{"lek", "noi"}, "message:new", index)
	}

	for _, client := range clients {
		for index := range eventCount {
			require.Equal(t, strconv.Itoa(index), string(client.ReadEvent().Payload))
		}
	}
}

func TestEmitToUsersDeliversLongThaiText(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	client := sockettest.Dial(t, server.url, "lek/phone")
	text := strings.Repeat("หน้างาน👷", 1250)

	server.EmitToUsers([]string{"lek"}, "message:new", map[string]string{"text": text})

	event := client.ReadEvent()
	assert.Equal(t, "message:new", event.Name)
	assert.JSONEq(t, `{"text":"`+text+`"}`, string(event.Payload))
}

func TestEmitToUsersSkipsOtherUsers(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/phone")
	outsider := sockettest.Dial(t, server.url, "noi/phone")

	server.EmitToUsers([]string{"lek"}, "message:new", "private")

	server.requireDelivery(t, outsider, "noi")
}

func TestEmitToUsersDropsPayloadThatCannotBeEncoded(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	client := sockettest.Dial(t, server.url, "lek/phone")

	server.EmitToUsers([]string{"lek"}, "message:new", make(chan int))

	server.requireDelivery(t, client, "lek")
}

func TestStalledClientIsDisconnectedWithoutAffectingOthers(t *testing.T) {
	const maxEventCount = 2000
	server := startHubServer(t, realtime.Options{})
	stalled := sockettest.Dial(t, server.url, "lek/phone")
	reader := sockettest.Dial(t, server.url, "noi/phone")
	payload := strings.Repeat("x", 32<<10)

	for eventCount := 0; server.IsUserConnected("lek"); eventCount++ {
		require.Less(t, eventCount, maxEventCount, "the stalled client is still connected")
		server.EmitToUsers([]string{"lek", "noi"}, "message:new", payload)
		reader.ReadEvent()
	}

	stalled.WaitForClose()
	server.requireDelivery(t, reader, "noi")
}

func TestRequestUserAcksNamesTheAcknowledgingDevice(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/computer")
	phone := sockettest.Dial(t, server.url, "lek/phone")
	deviceIDs := make(chan string, 1)

	server.RequestUserAcks("lek", "notification", "payload", func(deviceID string) { deviceIDs <- deviceID })
	phone.Ack(phone.ReadEvent())

	assert.Equal(t, "lek/phone", <-deviceIDs)
}

func TestRequestDeviceAckUsesNewestConnectionOfDevice(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/phone")
	reconnected := sockettest.Dial(t, server.url, "lek/phone")

	server.RequestDeviceAck("lek/phone", "notification", "payload", func(string) {})

	assert.NotEmpty(t, reconnected.ReadEvent().AckID)
}

func TestRequestDeviceAckReturnsNilWhenDeviceIsNotConnected(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/computer")

	stop := server.RequestDeviceAck("lek/phone", "notification", "payload", func(string) {})

	assert.Nil(t, stop)
}

func TestEmitBatchSendsEachUserOnlyTheirEventsInOrder(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	lek := sockettest.Dial(t, server.url, "lek/phone")
	noi := sockettest.Dial(t, server.url, "noi/phone")

	server.EmitBatch([]realtime.Emission{
		{UserIDs: []string{"lek"}, Event: "private"},
		{UserIDs: []string{"lek", "noi"}, Event: "shared"},
	})

	assert.Equal(t, []string{"private", "shared"}, []string{lek.ReadEvent().Name, lek.ReadEvent().Name})
	assert.Equal(t, "shared", noi.ReadEvent().Name)
}
