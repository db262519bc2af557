package apptest

import (
	"encoding/json"
	"net/http"
	"os"
	"path/filepath"
	"slices"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/realtime/sockettest"
)

// Socket is a connected device that keeps the events it has read.
type Socket struct {
	*Client
	connection *sockettest.Client
	events     []sockettest.Event
}

// Connect opens a socket for client's device.
func (server *Server) Connect(client *Client) *Socket {
	return &Socket{Client: client, connection: sockettest.Dial(server.t, server.URL, client.Token)}
}

// Disconnect closes the socket like a lost network.
func (socket *Socket) Disconnect() {
	socket.connection.Close()
}

// Emit sends an event and decodes the result of its acknowledgement into result, which may be nil.
// It returns the code of a refusal, or "".
func (socket *Socket) Emit(name string, payload, result any) api.ErrorCode {
	socket.t.Helper()
	encoded, events := socket.connection.Request(name, payload)
	socket.events = append(socket.events, events...)
	ack := struct {
		Result any
		Error  api.Error
	}{Result: result}
	require.NoError(socket.t, json.Unmarshal(encoded, &ack))
	return ack.Error.Code
}

// ListEvents returns the payloads of the events of this name that the server has emitted so far.
func ListEvents[T any](socket *Socket, name string) []T {
	socket.t.Helper()
	// An acknowledgement follows every earlier event.
	socket.Emit("call:sync", struct{}{}, nil)
	var payloads []T
	for _, event := range socket.events {
		if event.Name == name {
			var payload T
			require.NoError(socket.t, json.Unmarshal(event.Payload, &payload))
			payloads = append(payloads, payload)
		}
	}
	return payloads
}

// WaitForEvent discards events until one of this name satisfies isExpected, and returns its payload.
func WaitForEvent[T any](socket *Socket, name string, isExpected func(T) bool) T {
	socket.t.Helper()
	for {
		var event sockettest.Event
		if len(socket.events) > 0 {
			event, socket.events = socket.events[0], socket.events[1:]
		} else {
			event = socket.connection.ReadEvent()
		}
		if event.Name != name {
			continue
		}
		var payload T
		require.NoError(socket.t, json.Unmarshal(event.Payload, &payload))
		if isExpected(payload) {
			return payload
		}
	}
}

// GetMessage returns a message of the room's newest page.
func (client *Client) GetMessage(roomID, messageID string) api.Message {
	client.t.Helper()
	messages := client.ListMessages(roomID)
	index := slices.IndexFunc(messages, func(listed api.Message) bool { return listed.ID == messageID })
	require.GreaterOrEqual(client.t, index, 0, "message %s is not listed", messageID)
	return messages[index]
}

// DeleteAccount deletes client's account and runs its purge.
func (server *Server) DeleteAccount(client *Client) {
	client.Request(http.MethodPost, "/me/deletion", api.DeleteAccountRequest{Confirmation: "DELETE"}).RequireOK()
	server.AdvanceClock(0)
}

// ReadDatabaseFiles runs the scrub, and returns the bytes of the database and its write-ahead log.
func (server *Server) ReadDatabaseFiles() string {
	server.AdvanceClock(0)
	// A read by a background job postpones the scrub.
	for server.DB.IsScrubPending() {
		server.AdvanceClock(0)
	}
	var content []byte
	for _, suffix := range []string{"", "-wal"} {
		file, err := os.ReadFile(filepath.Join(server.DataDirectory, app.DatabaseFileName+suffix))
		require.NoError(server.t, err)
		content = append(content, file...)
	}
	return string(content)
}
