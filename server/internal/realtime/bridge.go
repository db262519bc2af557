package realtime

import (
	"bufio"
	"bytes"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"time"

	"github.com/gofiber/fiber/v2"
)

// upgradeBridge passes WebSocket upgrades from Fiber to a net/http handler, which the Socket.IO
// library requires. It is the net.Listener of a private http.Server. Fiber's adaptor is not used
// because it leaks a goroutine for each upgraded connection.
type upgradeBridge struct {
	server    *http.Server
	conns     chan net.Conn
	closed    chan struct{}
	closeOnce sync.Once
}

func newUpgradeBridge(handler http.Handler, logger *slog.Logger) *upgradeBridge {
	bridge := &upgradeBridge{
		server: &http.Server{
			Handler:     releaseAfterUpgrade(handler),
			ReadTimeout: 10 * time.Second,
			ErrorLog:    slog.NewLogLogger(logger.Handler(), slog.LevelError),
		},
		conns:  make(chan net.Conn),
		closed: make(chan struct{}),
	}
	bridge.server.SetKeepAlivesEnabled(false)
	// Serve returns only when the bridge is closed.
	go func() { _ = bridge.server.Serve(bridge) }()
	return bridge
}

func (b *upgradeBridge) handleUpgrade(c *fiber.Ctx) error {
	if !strings.EqualFold(c.Get(fiber.HeaderUpgrade), "websocket") {
		return fiber.NewError(fiber.StatusBadRequest, "only the websocket transport is supported")
	}
	header := bytes.Clone(c.Request().Header.Header())
	c.Context().HijackSetNoResponse(true)
	rawConn := c.Context().Conn()
	c.Context().Hijack(func(net.Conn) {
		conn := &replayConn{Conn: rawConn, unread: header}
		select {
		case b.conns <- conn:
		case <-b.closed:
			_ = conn.Close()
		}
	})
	return nil
}

func (b *upgradeBridge) close() {
	_ = b.Close()
	_ = b.server.Close()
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

// releaseAfterUpgrade frees net/http's buffers, about 9 KiB, when handler returns. The library
// keeps its ResponseWriter, unused, for the life of the connection.
func releaseAfterUpgrade(handler http.Handler) http.Handler {
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		releasable := &upgradeWriter{ResponseWriter: writer}
		handler.ServeHTTP(releasable, request)
		releasable.ResponseWriter = nil
	})
}

type upgradeWriter struct {
	http.ResponseWriter
}

// Hijack implements http.Hijacker.
func (w *upgradeWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return http.NewResponseController(w.ResponseWriter).Hijack()
}
