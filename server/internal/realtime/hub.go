// Package realtime serves Socket.IO on the API's port and delivers events to connected devices.
package realtime

import (
	"cmp"
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/servers/socket/v3"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

const (
	maxPacketBytes      = 64 << 10
	defaultPingInterval = 25 * time.Second
	// The library arms the timeout after it sends the ping, so a very fast pong can leave the
	// timer running. A timeout longer than the interval is replaced by the next ping first.
	defaultPingTimeout = 30 * time.Second
)

// ErrUnauthorized marks an Authenticate error as a rejected token. The client receives the
// connect_error message "unauthorized" for it and "unavailable" for any other error.
var ErrUnauthorized = errors.New("token is not valid")

// Identity is the owner of an authenticated connection.
type Identity struct {
	UserID   string
	DeviceID string
}

// Options configures a Hub.
type Options struct {
	// Authenticate resolves the handshake's auth.token. ctx ends when the connection closes.
	Authenticate func(ctx context.Context, token string) (Identity, error)
	// OnConnect, if set, runs on its own goroutine after each accepted handshake.
	OnConnect func(Identity)
	// OnDisconnect, if set, runs on its own goroutine once for each accepted connection, after it
	// has closed and its OnConnect and event handlers have returned. Close does not wait for it.
	OnDisconnect func(Identity)
	// Clock drives the rate limits of events. It defaults to the real clock.
	Clock clockwork.Clock
	// Logger defaults to slog.Default.
	Logger *slog.Logger
	// PingInterval defaults to 25 s.
	PingInterval time.Duration
	// PingTimeout defaults to 30 s. It is also the time that a client has to authenticate.
	PingTimeout time.Duration
}

// Hub owns all Socket.IO connections. Its methods are safe for concurrent use.
type Hub struct {
	options  Options
	server   *socket.Server
	bridge   *upgradeBridge
	registry *registry
	routes   map[string]eventRoute
}

// NewHub starts a hub. The caller must Close it.
func NewHub(options Options) *Hub {
	options.Logger = cmp.Or(options.Logger, slog.Default())
	options.Clock = cmp.Or(options.Clock, clockwork.NewRealClock())
	options.PingInterval = cmp.Or(options.PingInterval, defaultPingInterval)
	options.PingTimeout = cmp.Or(options.PingTimeout, defaultPingTimeout)

	server := socket.NewServer(nil, buildServerOptions(options))
	hub := &Hub{
		options:  options,
		server:   server,
		bridge:   newUpgradeBridge(server.ServeHandler(nil), options.Logger),
		registry: newRegistry(),
		routes:   map[string]eventRoute{},
	}
	server.Use(hub.handleHandshake)
	return hub
}

func buildServerOptions(options Options) *socket.ServerOptions {
	serverOptions := socket.DefaultServerOptions()
	serverOptions.SetTransports(types.NewSet[transports.TransportCtor](&transportBuilder{logger: options.Logger}))
	serverOptions.SetMaxHttpBufferSize(maxPacketBytes)
	serverOptions.SetPingInterval(options.PingInterval)
	serverOptions.SetPingTimeout(options.PingTimeout)
	serverOptions.SetConnectTimeout(options.PingTimeout)
	// The credential is a token in the handshake, never a cookie, so an origin grants nothing.
	serverOptions.SetCors(&types.Cors{Origin: true})
	return serverOptions
}

// Mount serves WebSocket upgrades at /socket.io/. Call it before app starts listening.
func (h *Hub) Mount(app *fiber.App) {
	// The hub owns an upgraded connection, so Fiber can release its goroutine and buffers.
	app.Server().KeepHijackedConns = true
	app.Get("/socket.io/", h.bridge.handleUpgrade)
}

// IsUserConnected reports whether any device of userID has an authenticated connection.
func (h *Hub) IsUserConnected(userID string) bool {
	return len(h.registry.findByUsers([]string{userID})) > 0
}

// IsDeviceConnected reports whether deviceID has an authenticated connection.
func (h *Hub) IsDeviceConnected(deviceID string) bool {
	return len(h.registry.findByDevice(deviceID)) > 0
}

// CountDevices returns the number of devices with an authenticated connection.
func (h *Hub) CountDevices() int {
	return h.registry.countDevices()
}

// DisconnectDevice closes the connections of deviceID and discards their unsent events. A
// handshake of that device that is in progress is closed too, so revoke the token first.
func (h *Hub) DisconnectDevice(deviceID string) {
	for _, connection := range h.registry.revokeDevice(deviceID) {
		connection.close()
	}
}

// Close closes every connection and refuses new ones.
func (h *Hub) Close() {
	h.bridge.shutDown()
	h.server.Close(nil)
}
