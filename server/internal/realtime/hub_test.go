package realtime_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"nangan.app/server/internal/realtime"
	"nangan.app/server/internal/realtime/sockettest"
)

// buildLeakOptions ignores the running goroutines and the two that fasthttp starts on demand and
// ends by polling.
func buildLeakOptions() []goleak.Option {
	return []goleak.Option{
		goleak.IgnoreCurrent(),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.updateServerDate.func1"),
		goleak.IgnoreAnyFunction("github.com/valyala/fasthttp.(*workerPool).Start.func2"),
	}
}

func TestConnectsAndDisconnectsLeaveNoGoroutine(t *testing.T) {
	const workerCount, connectsPerWorker = 20, 100
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/phone")
	// Idle fasthttp workers are pooled, and the server keeps running so that a goroutine which
	// ends only at shutdown counts as a leak.
	leakOptions := append(buildLeakOptions(),
		goleak.IgnoreTopFunction("github.com/valyala/fasthttp.(*workerPool).workerFunc"))

	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			t.Run(fmt.Sprint("worker", workerIndex), func(t *testing.T) {
				for range connectsPerWorker {
					sockettest.Dial(t, server.url, fmt.Sprint("noi/phone", workerIndex)).Close()
				}
			})
		})
	}
	workers.Wait()

	goleak.VerifyNone(t, leakOptions...)
	assert.False(t, server.IsUserConnected("noi"))
}

func TestCloseEndsEveryConnectionAndGoroutine(t *testing.T) {
	leakOptions := buildLeakOptions()
	server := startHubServer(t, realtime.Options{})
	authenticated := sockettest.Dial(t, server.url, "lek/phone")
	anonymous := sockettest.Open(t, server.url)

	server.stop()

	authenticated.WaitForClose()
	anonymous.WaitForClose()
	goleak.VerifyNone(t, leakOptions...)
}

func TestInvalidPacketDisconnectsOnlyItsSender(t *testing.T) {
	frames := map[string]string{
		"event with no payload":     "42",
		"event with no name":        "42[]",
		"event that is no array":    `42{"name":"typing"}`,
		"truncated JSON":            `42["typing",`,
		"ack with no payload":       "431",
		"empty message":             "4",
		"empty frame":               "",
		"unknown Engine.IO type":    "9",
		"unknown Socket.IO type":    "49",
		"second CONNECT":            `40{"token":"noi/phone"}`,
		"too many attachments":      `45999999-["typing"]`,
		"one byte over 64 KB":       buildEventFrame(64<<10 + 1),
		"DISCONNECT from namespace": "41",
	}
	server := startHubServer(t, realtime.Options{})
	otherClient := sockettest.Dial(t, server.url, "noi/phone")
	for name, frame := range frames {
		t.Run(name, func(t *testing.T) {
			sender := sockettest.Dial(t, server.url, "lek/phone")

			sender.SendFrame(frame)

			assert.Empty(t, sender.WaitForClose())
		})
	}
	server.requireDelivery(t, otherClient, "noi")
}

func buildEventFrame(byteCount int) string {
	const prefix, suffix = `42["typing","`, `"]`
	return prefix + strings.Repeat("x", byteCount-len(prefix)-len(suffix)) + suffix
}

func TestPacketOf64KBIsAccepted(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	client := sockettest.Dial(t, server.url, "lek/phone")

	client.SendFrame(buildEventFrame(64 << 10))

	deviceIDs := make(chan string, 1)
	server.RequestDeviceAck("lek/phone", "notification", "payload", func(deviceID string) { deviceIDs <- deviceID })
	client.Ack(client.ReadEvent())
	assert.Equal(t, "lek/phone", <-deviceIDs)
}

func TestDisconnectDeviceTakesEffectBeforeItReturns(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	client := sockettest.Dial(t, server.url, "lek/phone")

	server.DisconnectDevice("lek/phone")
	server.EmitToUsers([]string{"lek"}, "message:new", "private")

	assert.False(t, server.IsUserConnected("lek"))
	assert.Empty(t, client.WaitForClose())
}

func TestDisconnectDeviceKeepsOtherDevicesOfUser(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/phone")
	computer := sockettest.Dial(t, server.url, "lek/computer")

	server.DisconnectDevice("lek/phone")

	server.requireDelivery(t, computer, "lek")
}

func TestPortServesHTTPButNotPolling(t *testing.T) {
	expectedStatusByPath := map[string]int{
		"/healthz":                            http.StatusOK,
		"/socket.io/?EIO=4&transport=polling": http.StatusBadRequest,
	}
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/phone")
	for path, expectedStatus := range expectedStatusByPath {
		request, err := http.NewRequestWithContext(t.Context(), http.MethodGet, server.url+path, nil)
		require.NoError(t, err)
		request.Close = true

		response, err := http.DefaultClient.Do(request)

		require.NoError(t, err)
		require.NoError(t, response.Body.Close())
		assert.Equal(t, expectedStatus, response.StatusCode, path)
	}
}

func TestUpgradeFromAnotherOriginIsAccepted(t *testing.T) {
	server := startHubServer(t, realtime.Options{})

	assert.NoError(t, server.requestUpgrade(http.Header{"Origin": {"https://computer.example"}}))
}

func TestClosedHubRefusesUpgrades(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	sockettest.Dial(t, server.url, "lek/phone")

	server.Close()

	assert.Error(t, server.requestUpgrade(nil))
}
