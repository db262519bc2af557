package realtime

import (
	"context"
	"errors"

	"github.com/zishang520/socket.io/servers/socket/v3"
	"golang.org/x/sync/errgroup"
)

// The connect_error messages. The app signs out on the first and retries on the second.
const (
	unauthorizedMessage = "unauthorized"
	unavailableMessage  = "unavailable"
)

// maxDeviceConnectionCount leaves room for several browser tabs, which share one session.
const maxDeviceConnectionCount = 8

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
	h.closeExcessConnections(identity.DeviceID)
	connection.receiveEvents(func(args ...any) { h.dispatchEvent(connection, args) })
	if connection.accept(func() { respond(nil) }) {
		go h.runHooks(connection)
	}
}

// closeExcessConnections closes the oldest, which are usually dead but not yet timed out.
func (h *Hub) closeExcessConnections(deviceID string) {
	connections := h.registry.findByDevice(deviceID)
	for _, connection := range connections[:max(0, len(connections)-maxDeviceConnectionCount)] {
		connection.close()
	}
}

// runHooks calls OnConnect and schedules OnDisconnect.
func (h *Hub) runHooks(c *connection) {
	if h.options.OnConnect != nil {
		h.options.OnConnect(c.identity)
	}
	if h.options.OnDisconnect == nil {
		return
	}
	context.AfterFunc(c.ctx, func() {
		// ctx ends just before the connection is unregistered.
		h.registry.remove(c)
		c.handling.Lock()
		defer c.handling.Unlock()
		h.options.OnDisconnect(c.identity)
	})
}

func (h *Hub) authenticate(connection *connection) (Identity, error) {
	token, _ := connection.client.Handshake().Auth["token"].(string)
	if token == "" {
		return Identity{}, ErrUnauthorized
	}
	// A query would enlarge the stack of the reader goroutine, which lives as long as the connection.
	var identity Identity
	var query errgroup.Group
	query.Go(func() (err error) {
		identity, err = h.options.Authenticate(connection.ctx, token)
		return err
	})
	err := query.Wait()
	return identity, err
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
