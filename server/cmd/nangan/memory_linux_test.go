package main

import (
	"bytes"
	"encoding/json"
	"fmt"
	"image"
	"image/jpeg"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

// maxPeakRSSKiB is far below the 400 MB that decoding the test's image would take.
const maxPeakRSSKiB = 160 << 10

// startCappedProcess returns a server and a member of roomID. requireHealthy checks that the server
// still accepts a message, and that its peak RSS is under maxPeakRSSKiB.
func startCappedProcess(t *testing.T, variables ...string) (process *serverProcess, member *apptest.Client, roomID string, requireHealthy func()) {
	dataDirectory, token, roomID := prepareData(t)
	process = startProcess(t, dataDirectory, variables...)
	member = apptest.NewRemoteClient(t, process.url, token)
	return process, member, roomID, func() {
		member.SendText(roomID, "still serving")
		status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", process.command.Process.Pid))
		require.NoError(t, err)
		_, peakText, _ := strings.Cut(string(status), "VmHWM:")
		var peakKiB int
		_, err = fmt.Sscan(peakText, &peakKiB)
		require.NoError(t, err)
		require.Less(t, peakKiB, maxPeakRSSKiB)
	}
}

func TestDeeplyNestedJSONIsRefusedUnderTheMemoryCap(t *testing.T) {
	_, member, roomID, requireHealthy := startCappedProcess(t)

	// encoding/json decodes up to 10,000 levels, so the first depth reaches the schema validator.
	for _, depth := range []int{9000, 500_000} {
		body := `{"clientMessageId":"a","text":` + strings.Repeat("[", depth) + strings.Repeat("]", depth) + "}"
		member.Request(http.MethodPost, "/rooms/"+roomID+"/messages", json.RawMessage(body)).
			RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
	}

	requireHealthy()
}

func TestOversizedJSONIsRefusedUnderTheMemoryCap(t *testing.T) {
	_, member, roomID, requireHealthy := startCappedProcess(t)

	member.PostMessage(roomID, api.SendMessageRequest{Text: strings.Repeat("x", 1<<20)}).
		RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeBodyTooLarge)

	requireHealthy()
}

func TestMalformedSocketPacketsAreRefusedUnderTheMemoryCap(t *testing.T) {
	process, member, _, requireHealthy := startCappedProcess(t)

	for _, frame := range []string{`42["typing",` + strings.Repeat("[", 60_000), `45999999999-["typing"]`} {
		socket := sockettest.Dial(t, process.url, member.Token)
		socket.SendFrame(frame)
		socket.WaitForClose()
	}

	requireHealthy()
}

func TestAClientThatStopsReadingIsDroppedUnderTheMemoryCap(t *testing.T) {
	// These are 48 MB, far more than the kernel's buffers and the server's backlog hold.
	const maxMessageCount = 4000
	text := strings.Repeat("ก", 4000)
	// Nothing reads the log, so a debug line for each request would fill its pipe.
	process, member, roomID, requireHealthy := startCappedProcess(t, metricsVariable,
		"NANGAN_LOG_LEVEL=info", "NANGAN_LIMIT_MESSAGES=1000000/1m", "NANGAN_LIMIT_WRITES=1000000/1m")
	stalled := sockettest.Dial(t, process.url, member.Token)

	for messageCount := 0; strings.Contains(process.scrapeMetrics(t), "nangan_connected_devices 1\n"); messageCount++ {
		require.Less(t, messageCount, maxMessageCount, "the stalled client is still connected")
		member.SendText(roomID, text)
	}

	stalled.WaitForClose()
	requireHealthy()
}

func TestAHugeImageIsRefusedUnderTheMemoryCap(t *testing.T) {
	_, member, _, requireHealthy := startCappedProcess(t)
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 257, 257)), nil))
	// The frame header's precision stays 8 bits, and its height and width become 20,000.
	content := bytes.Replace(encoded.Bytes(), []byte("\x08\x01\x01\x01\x01"), []byte("\x08\x4E\x20\x4E\x20"), 1)

	member.PostUpload(apptest.HashContent(content), "site.jpg", content).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)

	requireHealthy()
}
