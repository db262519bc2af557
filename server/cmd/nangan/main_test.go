package main

import (
	"encoding/json"
	"net/http"
	"os/exec"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

func TestTheServerRefusesToStartAndNamesAMissingVariable(t *testing.T) {
	output, err := newServerCommand(t).CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	require.Contains(t, string(output), "NANGAN_SMTP_HOST")
}

func TestAnAcknowledgedMessageSurvivesSIGKILL(t *testing.T) {
	dataDirectory, token, roomID := prepareData(t)
	process := startProcess(t, dataDirectory)
	acknowledged := apptest.NewRemoteClient(t, process.url, token).SendText(roomID, "เทคอนกรีต 14:00")

	_, exitError := process.stop(t, syscall.SIGKILL)
	restarted := startProcess(t, dataDirectory)

	require.EqualError(t, exitError, "signal: killed")
	require.Equal(t, []api.Message{acknowledged}, apptest.NewRemoteClient(t, restarted.url, token).ListMessages(roomID))
}

func TestSIGTERMClosesSocketsAndExitsWithSuccess(t *testing.T) {
	dataDirectory, token, _ := prepareData(t)
	process := startProcess(t, dataDirectory)
	socket := sockettest.Dial(t, process.url, token)

	_, exitError := process.stop(t, syscall.SIGTERM)

	require.NoError(t, exitError)
	socket.WaitForClose()
}

func TestTheLogIsJSONWithoutSecrets(t *testing.T) {
	dataDirectory, token, roomID := prepareData(t)
	process := startProcess(t, dataDirectory)
	client := apptest.NewRemoteClient(t, process.url, token)
	client.SendText(roomID, "secret-text")
	client.Request(http.MethodGet, "/reset-password?token=secret-token", nil)
	client.Request(http.MethodPost, "/auth/login",
		api.SignInRequest{Email: "secret@nangan.test", Password: "secret-password", DeviceName: "Phone", Platform: "ios"})
	client.Request(http.MethodPost, "/auth/phone/start", api.PhoneNumber{Phone: "0612345678"}).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeSMSUnavailable)

	log, _ := process.stop(t, syscall.SIGTERM)

	require.Contains(t, log, "/reset-password")
	require.NotContains(t, log, "secret")
	require.NotContains(t, log, token)
	for line := range strings.Lines(log) {
		require.True(t, json.Valid([]byte(line)), line)
	}
}

func TestTheProductionBinaryImportsNoDevOrTestPackage(t *testing.T) {
	dependencies, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	require.NotContains(t, string(dependencies), "nangan.app/server/dev")
	require.NotContains(t, string(dependencies), "nangan.app/server/internal/apptest")
}
