package main

import (
	"context"
	"encoding/json"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/dev/inbox"
	"nangan.app/server/internal/apptest"
)

type testLogin struct{ Email, Password, Phone, DisplayName string }

// startDevServer returns a client without a session, and a function that stops the server.
func startDevServer(t *testing.T, dataDirectory string) (client *apptest.Client, stop func()) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, cancel := context.WithCancel(t.Context())
	var server sync.WaitGroup
	server.Go(func() {
		assert.NoError(t, runServer(ctx, listener, dataDirectory, slog.New(slog.DiscardHandler)))
		_ = listener.Close()
	})
	stop = func() {
		cancel()
		server.Wait()
	}
	t.Cleanup(stop)
	return apptest.NewRemoteClient(t, "http://"+listener.Addr().String(), ""), stop
}

func loadLogins(t *testing.T) (logins []testLogin) {
	require.NoError(t, json.Unmarshal(accountsJSON, &logins))
	return logins
}

// signIn gives client the new session's token.
func signIn(client *apptest.Client, login testLogin) api.User {
	request := api.SignInRequest{Email: login.Email, Password: login.Password, DeviceName: "Test phone", Platform: "ios"}
	session := apptest.Decode[api.Session](client.Request(http.MethodPost, "/auth/login", request))
	client.Token = session.Token
	return session.User
}

func fetchJSON[T any](client *apptest.Client, path string) T {
	return apptest.Decode[T](client.Request(http.MethodGet, path, nil))
}

func TestEveryListedLoginIsReadyWithTheOthersAsContacts(t *testing.T) {
	client, _ := startDevServer(t, t.TempDir())
	logins := loadLogins(t)

	for _, login := range logins {
		user := signIn(client, login)

		require.Equal(t, login.Phone, *user.Phone)
		require.Equal(t, login.DisplayName, user.DisplayName)
		require.Len(t, fetchJSON[api.ContactList](client, "/contacts").Contacts, len(logins)-1)
	}
}

func TestTheFirstLoginHasChatsAndTheLastHasNone(t *testing.T) {
	client, _ := startDevServer(t, t.TempDir())
	logins := loadLogins(t)

	signIn(client, logins[0])
	require.Equal(t, 4, fetchJSON[api.RoomList](client, "/rooms").Rooms[0].UnreadCount)
	signIn(client, logins[len(logins)-1])
	require.Empty(t, fetchJSON[api.RoomList](client, "/rooms").Rooms)
}

func TestAnExistingDataDirectoryIsKept(t *testing.T) {
	dataDirectory := t.TempDir()
	client, stop := startDevServer(t, dataDirectory)
	signIn(client, loadLogins(t)[0])
	client.Request(http.MethodPatch, "/me", api.UpdateMeRequest{DisplayName: new("Renamed")}).RequireOK()
	stop()

	client, _ = startDevServer(t, dataDirectory)

	require.Equal(t, "Renamed", signIn(client, loadLogins(t)[0]).DisplayName)
}

func TestTheInboxDecodesThaiMailThatArrivesBySMTP(t *testing.T) {
	client, _ := startDevServer(t, t.TempDir())
	request := apptest.NewSignUpRequest("new@nangan.test")
	request.Language = new(api.LanguageTh)

	client.Request(http.MethodPost, "/auth/signup", request).RequireOK()

	mails := fetchJSON[inbox.Contents](client, "/dev/inbox.json").Mails
	require.Len(t, mails, 1)
	require.Equal(t, "ยืนยันอีเมลสำหรับ Nangan", mails[0].Subject)
	require.True(t, strings.HasPrefix(mails[0].Text, "ยินดีต้อนรับสู่ Nangan\n"))
	require.Contains(t, mails[0].Link, "/verify-email?lang=th&token=")
}

func TestTheInboxPageShowsAnSMSCode(t *testing.T) {
	client, _ := startDevServer(t, t.TempDir())
	signIn(client, loadLogins(t)[0])

	client.Request(http.MethodPost, "/auth/phone/start", api.PhoneNumber{Phone: "0612345678"}).RequireOK()

	code := fetchJSON[inbox.Contents](client, "/dev/inbox.json").SMS[0].Code
	require.Len(t, code, 6)
	require.Contains(t, string(client.Request(http.MethodGet, "/dev/inbox", nil).Body), code)
}

func TestAdvancingTheClockEndsTheResendWait(t *testing.T) {
	client, _ := startDevServer(t, t.TempDir())
	response := client.Request(http.MethodPost, "/auth/signup", apptest.NewSignUpRequest("new@nangan.test"))
	client.Token = apptest.Decode[api.Session](response).Token

	client.Request(http.MethodPost, "/dev/clock/advance", map[string]int{"seconds": 60}).RequireOK()

	client.Request(http.MethodPost, "/auth/resend", nil).RequireOK()
}

func TestAnErrorResponseIsReadableFromAnotherOrigin(t *testing.T) {
	client, _ := startDevServer(t, t.TempDir())
	client.Header.Set("Origin", "http://localhost:5173")

	response := client.Request(http.MethodGet, "/me", nil)

	response.RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	require.Equal(t, "*", response.Header.Get("Access-Control-Allow-Origin"))
}
