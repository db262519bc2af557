package main

import (
	"bufio"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
)

// binaryPath is the production binary, alone in a directory outside the checkout.
var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "nangan-")
	if err != nil {
		panic(err)
	}
	defer func() { _ = os.RemoveAll(directory) }()
	binaryPath = filepath.Join(directory, "nangan")
	if output, err := exec.CommandContext(context.Background(), "go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		panic(fmt.Errorf("go build: %w: %s", err, output))
	}
	m.Run()
}

// serverProcess is the production server, running as a child process.
type serverProcess struct {
	command *exec.Cmd
	url     string
	// metricsAddress is empty when metrics are off.
	metricsAddress string
	log            *bufio.Reader
}

// newServerCommand inherits no environment variable.
func newServerCommand(t *testing.T, variables ...string) *exec.Cmd {
	command := exec.CommandContext(t.Context(), binaryPath)
	command.Dir, command.Env = filepath.Dir(binaryPath), append([]string{}, variables...)
	return command
}

// startProcess returns when the server listens. Unless variables override that, its mail and SMS
// go to a local server that refuses them.
func startProcess(t *testing.T, dataDirectory string, variables ...string) *serverProcess {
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
	command.Env = append(command.Env, variables...)
	standardError, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() { _ = command.Wait() })

	log := bufio.NewReader(standardError)
	firstLine, err := log.ReadBytes('\n')
	require.NoError(t, err)
	var entry struct{ Address, MetricsAddress string }
	require.NoError(t, json.Unmarshal(firstLine, &entry), "log: %s", firstLine)
	require.NotEmpty(t, entry.Address, "log: %s", firstLine)
	return &serverProcess{command: command, url: "http://" + entry.Address, metricsAddress: entry.MetricsAddress, log: log}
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
		member := server.CreateUserWithPassword("Lek")
		token, roomID = member.Token, member.CreateDirectRoom(server.CreateUser("Pim"))
	}))
	return dataDirectory, token, roomID
}
