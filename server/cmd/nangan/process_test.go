package main

import (
	"bufio"
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"os/exec"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
)

// runMainVariable makes the test binary run main, so that tests can start it as the server.
const runMainVariable = "TEST_RUN_MAIN"

func TestMain(m *testing.M) {
	if os.Getenv(runMainVariable) != "" {
		main()
		return
	}
	os.Exit(m.Run())
}

// serverProcess is the production server, running as a child process.
type serverProcess struct {
	command *exec.Cmd
	url     string
	log     *bufio.Reader
}

func newServerCommand(t *testing.T, variables ...string) *exec.Cmd {
	executable, err := os.Executable()
	require.NoError(t, err)
	command := exec.CommandContext(t.Context(), executable)
	command.Env = append([]string{runMainVariable + "=1"}, variables...)
	return command
}

// startProcess returns when the server listens. Its mail and SMS go to a local server that refuses them.
func startProcess(t *testing.T, dataDirectory string) *serverProcess {
	provider := httptest.NewServer(http.NotFoundHandler())
	t.Cleanup(provider.Close)
	providerURL, err := url.Parse(provider.URL)
	require.NoError(t, err)
	command := newServerCommand(t,
		"NANGAN_ADDRESS=127.0.0.1:0",
		"NANGAN_LOG_LEVEL=debug",
		"NANGAN_PUBLIC_URL=https://nangan.test",
		"NANGAN_DATA_DIRECTORY="+dataDirectory,
		"NANGAN_SMTP_HOST="+providerURL.Hostname(),
		"NANGAN_SMTP_PORT="+providerURL.Port(),
		"NANGAN_MAIL_FROM=no-reply@nangan.test",
		"NANGAN_SMS_GATEWAY_URL="+provider.URL,
		"NANGAN_SMS_GATEWAY_TOKEN=secret-gateway-token")
	standardError, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	log := bufio.NewReader(standardError)
	firstLine, err := log.ReadBytes('\n')
	require.NoError(t, err)
	var entry struct{ Address string }
	require.NoError(t, json.Unmarshal(firstLine, &entry), "log: %s", firstLine)
	require.NotEmpty(t, entry.Address, "log: %s", firstLine)
	return &serverProcess{command: command, url: "http://" + entry.Address, log: log}
}

// stop sends signal, waits for the process to exit, and returns the rest of its log.
func (process *serverProcess) stop(t *testing.T, signal syscall.Signal) (log string, exitError error) {
	require.NoError(t, process.command.Process.Signal(signal))
	output, err := io.ReadAll(process.log)
	require.NoError(t, err)
	return string(output), process.command.Wait()
}

// prepareData returns a closed data directory with a room, and the token of one of its members.
func prepareData(t *testing.T) (dataDirectory, token, roomID string) {
	dataDirectory = t.TempDir()
	// The subtest's end closes the database.
	require.True(t, t.Run("prepare data", func(t *testing.T) {
		server := apptest.Start(t, func(options *app.Options) { options.DataDirectory = dataDirectory })
		member := server.CreateUser("Lek")
		token, roomID = member.Token, member.CreateDirectRoom(server.CreateUser("Pim"))
	}))
	return dataDirectory, token, roomID
}
