package realtime

import (
	"context"
	"errors"

	"github.com/zishang520/socket.io/servers/socket/v3"
)

// The connect_error messages. The app signs out on the first and retries on the second.
const (
	unauthorizedMessage = "unauthorized"
	unavailableMessage  = "unavailable"
)

// handleHandshake authenticates a CONNECT packet. It runs on the connection's reader goroutine.
func (h *Hub) handleHandshake(client *socket.Socket, respond func(*socket.ExtendedError)) {
	connection := newConnection(client, h.registry.remove)
	h.registry.beginHandshake(connection)
	defer h.registry.endHandshake(connection)

	identity, err := h.authenticate(connection)
	if err != nil {
		respond(socket.NewExtendedError(h.describeRefusal(err), nil))
		return
	}
	if !h.registry.add(connection, identity) {
		connection.close()
		return
	}
	if connection.accept(func() { respond(nil) }) && h.options.OnConnect != nil {
		go h.options.OnConnect(identity)
	}
}

func (h *Hub) authenticate(connection *connection) (Identity, error) {
	token, _ := connection.client.Handshake().Auth["token"].(string)
	if token == "" {
		return Identity{}, ErrUnauthorized
	}
	return h.options.Authenticate(connection.ctx, token)
}

func (h *Hub) describeRefusal(err error) string {
	if errors.Is(err, ErrUnauthorized) {
		return unauthorizedMessage
	}
	if !errors.Is(err, context.Canceled) {
		h.options.Logger.Error("socket authentication failed", "error", err)
	}
	return unavailableMessage
}
