package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

const metricsVariable = "NANGAN_METRICS_ADDRESS=127.0.0.1:0"

func (process *serverProcess) scrapeMetrics(t *testing.T) string {
	return string(apptest.NewRemoteClient(t, "http://"+process.metricsAddress, "").Request(http.MethodGet, "/metrics", nil).Body)
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	dataDirectory, token, roomID := prepareData(t)
	process := startProcess(t, dataDirectory, metricsVariable)

	apptest.NewRemoteClient(t, process.url, token).ListMessages(roomID)

	require.Contains(t, process.scrapeMetrics(t), `nangan_http_request_duration_seconds_count{method="GET",route="/rooms/:roomId/messages",status="200"} 1`)
}

func TestMetricsCountConnectedDevices(t *testing.T) {
	dataDirectory, token, _ := prepareData(t)
	process := startProcess(t, dataDirectory, metricsVariable)

	sockettest.Dial(t, process.url, token)

	require.Contains(t, process.scrapeMetrics(t), "nangan_connected_devices 1\n")
}

func TestMetricsAreNotOnThePublicAddress(t *testing.T) {
	process := startProcess(t, t.TempDir(), metricsVariable)

	apptest.NewRemoteClient(t, process.url, "").Request(http.MethodGet, "/metrics", nil).RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestMetricsAreOffByDefault(t *testing.T) {
	require.Empty(t, startProcess(t, t.TempDir()).metricsAddress)
}

func TestGOGCOverridesTheDefaultGCPercent(t *testing.T) {
	require.Contains(t, startProcess(t, t.TempDir(), metricsVariable).scrapeMetrics(t), "go_gc_gogc_percent 400\n")
	require.Contains(t, startProcess(t, t.TempDir(), metricsVariable, "GOGC=50").scrapeMetrics(t), "go_gc_gogc_percent 50\n")
}
