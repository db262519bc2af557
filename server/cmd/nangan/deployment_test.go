package main

import (
	"net/http"
	"os"
	"path/filepath"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

var (
	mailedTokenPattern = regexp.MustCompile(`token=([\w-]+)`)
	textedCodePattern  = regexp.MustCompile(`\b\d{6}\b`)
)

// signUp returns a new account whose email is verified with the mailed token.
func signUp(t *testing.T, process *serverProcess, endpoints *providers, email string) *apptest.Client {
	client := apptest.NewRemoteClient(t, process.url, "")
	session := apptest.Decode[api.Session](client.Request(http.MethodPost, "/auth/signup", apptest.NewSignUpRequest(email)))
	client.ID, client.Token = session.User.ID, session.Token
	token := mailedTokenPattern.FindStringSubmatch(receiveBody(t, endpoints.mails))[1]
	client.Request(http.MethodPost, "/auth/verify-email", api.VerifyEmailRequest{Token: token}).RequireOK()
	return client
}

func onboardUser(t *testing.T, process *serverProcess, endpoints *providers, name, phone string) *apptest.Client {
	client := signUp(t, process, endpoints, name+"@nangan.test")
	client.Request(http.MethodPost, "/auth/phone/start", api.PhoneNumber{Phone: phone}).RequireOK()
	code := textedCodePattern.FindString(receiveBody(t, endpoints.texts))
	client.Request(http.MethodPost, "/auth/phone/confirm", api.ConfirmPhoneRequest{Code: code}).RequireOK()
	client.Request(http.MethodPatch, "/me", api.UpdateMeRequest{DisplayName: &name}).RequireOK()
	return client
}

func TestANewUserGoesFromSignUpToADeliveredMessage(t *testing.T) {
	endpoints := startProviders(t)
	process := startProcess(t, filepath.Join(t.TempDir(), "data"), endpoints.variables...)
	pim := onboardUser(t, process, endpoints, "Pim", "0812345678")
	lek := onboardUser(t, process, endpoints, "Lek", "0612345678")
	roomID := pim.CreateDirectRoom(lek)
	socket := sockettest.Dial(t, process.url, lek.Token)

	pim.SendText(roomID, "เทคอนกรีต 14:00")

	require.Contains(t, string(socket.WaitForEvent("message:new").Payload), "เทคอนกรีต 14:00")
}

func TestTheServerServesTheComputerClientFromADirectory(t *testing.T) {
	const page = "<!doctype html><title>Nangan</title>"
	desktopDirectory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(desktopDirectory, "index.html"), []byte(page), 0o600))
	process := startProcess(t, t.TempDir(), "NANGAN_DESKTOP_DIRECTORY="+desktopDirectory)

	response := apptest.NewRemoteClient(t, process.url, "").Request(http.MethodGet, "/app/", nil)

	require.Equal(t, page, string(response.Body))
}
