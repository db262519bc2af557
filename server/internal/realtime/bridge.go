package realtime

import (
	"bufio"
	"bytes"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"syscall"
	"time"

	"github.com/gofiber/fiber/v2"
)

// upgradeBridge passes WebSocket upgrades from Fiber to a net/http handler, which the Socket.IO
// library requires. It is the net.Listener of a private http.Server. Fiber's adaptor is not used
// because it leaks a goroutine for each upgraded connection.
type upgradeBridge struct {
	handler   http.Handler
	logger    *slog.Logger
	conns     chan net.Conn
	closed    chan struct{}
	closeOnce sync.Once
	// upgrading is read-locked by each running handler.
	upgrading sync.RWMutex
}

func newUpgradeBridge(handler http.Handler, logger *slog.Logger) *upgradeBridge {
	bridge := &upgradeBridge{handler: handler, logger: logger, conns: make(chan net.Conn), closed: make(chan struct{})}
	server := &http.Server{
		Handler:     bridge,
		ReadTimeout: 10 * time.Second,
		ErrorLog:    slog.NewLogLogger(logger.Handler(), slog.LevelError),
	}
	server.SetKeepAlivesEnabled(false)
	// Serve returns only when the bridge is closed.
	go func() { _ = server.Serve(bridge) }()
	return bridge
}

func (b *upgradeBridge) handleUpgrade(c *fiber.Ctx) error {
	if !strings.EqualFold(c.Get(fiber.HeaderUpgrade), "websocket") {
		return fiber.NewError(fiber.StatusBadRequest, "only the websocket transport is supported")
	}
	networkConn := c.Context().Conn()
	rawConn, err := networkConn.(syscall.Conn).SyscallConn()
	if err != nil {
		return err
	}
	header := bytes.Clone(c.Request().Header.Header())
	c.Context().HijackSetNoResponse(true)
	c.Context().Hijack(func(net.Conn) {
		conn := &bufferedConn{Conn: &replayConn{Conn: networkConn, unread: header}, rawConn: rawConn, logger: b.logger}
		select {
		case b.conns <- conn:
		case <-b.closed:
			_ = conn.Close()
		}
	})
	return nil
}

// ServeHTTP runs the handler unless the bridge is closed.
func (b *upgradeBridge) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	b.upgrading.RLock()
	defer b.upgrading.RUnlock()
	select {
	case <-b.closed:
		writer.WriteHeader(http.StatusServiceUnavailable)
	default:
		releasable := &upgradeWriter{ResponseWriter: writer}
		b.handler.ServeHTTP(releasable, request)
		releasable.ResponseWriter = nil
	}
}

// shutDown waits for the upgrades in progress and refuses later ones. The library writes to a
// WebSocket from two goroutines if the WebSocket is closed during its upgrade.
func (b *upgradeBridge) shutDown() {
	b.upgrading.Lock()
	defer b.upgrading.Unlock()
	_ = b.Close()
}

// Accept implements net.Listener.
func (b *upgradeBridge) Accept() (net.Conn, error) {
	select {
	case conn := <-b.conns:
		return conn, nil
	case <-b.closed:
		return nil, net.ErrClosed
	}
}

// Close implements net.Listener.
func (b *upgradeBridge) Close() error {
	b.closeOnce.Do(func() { close(b.closed) })
	return nil
}

// Addr implements net.Listener. The bridge has no address of its own.
func (b *upgradeBridge) Addr() net.Addr {
	return &net.TCPAddr{}
}

// replayConn yields the request header that Fiber consumed, then reads from the network.
type replayConn struct {
	net.Conn
	unread []byte
}

func (c *replayConn) Read(buffer []byte) (int, error) {
	if len(c.unread) == 0 {
		c.unread = nil
		return c.Conn.Read(buffer)
	}
	byteCount := copy(buffer, c.unread)
	c.unread = c.unread[byteCount:]
	return byteCount, nil
}

// upgradeWriter lets the bridge free net/http's buffers, 8 KiB, after an upgrade. The library keeps
// its ResponseWriter, unused, for the life of the connection.
type upgradeWriter struct {
	http.ResponseWriter
}

// Hijack implements http.Hijacker.
func (w *upgradeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return http.NewResponseController(w.ResponseWriter).Hijack()
}
