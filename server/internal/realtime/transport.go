package realtime

import (
	"log/slog"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

const (
	maxBacklogBytes = 4 << 20
	// packetOverheadBytes approximates the memory that queuing one packet takes.
	packetOverheadBytes = 64
)

// transportBuilder makes the library use queuedTransport for WebSockets.
type transportBuilder struct {
	transports.WebSocketBuilder
	logger *slog.Logger
}

// New implements transports.TransportCtor.
func (builder *transportBuilder) New(ctx *types.HttpContext) transports.Transport {
	return &queuedTransport{Transport: transports.NewWebSocket(ctx), socket: ctx.Websocket.Conn, logger: builder.logger}
}

// queuedTransport is the library's WebSocket transport with another write queue. The library's queue
// is unbounded, copies a packet for each recipient and makes one system call for each packet.
type queuedTransport struct {
	transports.Transport
	socket *websocket.Conn
	logger *slog.Logger

	mutex sync.Mutex
	// backlog holds the Engine.IO packets behind the write in progress. Recipients share their bytes.
	backlog      [][]byte
	backlogBytes int
	// isWriting is true while writeBacklog runs, and stays true after a failure.
	isWriting bool
}

// Send implements transports.Transport for the library's own packets, such as pings.
func (t *queuedTransport) Send(packets []*packet.Packet) {
	for _, libraryPacket := range packets {
		const supportsBinary = false
		encoded, err := t.Parser().EncodePacket(libraryPacket, supportsBinary)
		if err != nil {
			t.logger.Error("socket packet was not encoded", "error", err)
			continue
		}
		t.enqueue(encoded.Bytes())
	}
	t.Emit("drain")
}

// enqueue sends encoded packets without waiting for the network. It closes the connection when the
// backlog exceeds maxBacklogBytes; the app catches up after it reconnects.
func (t *queuedTransport) enqueue(packets ...[]byte) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	if t.backlogBytes > maxBacklogBytes {
		return
	}
	t.backlog = append(t.backlog, packets...)
	for _, encoded := range packets {
		t.backlogBytes += len(encoded) + packetOverheadBytes
	}
	switch {
	case t.backlogBytes > maxBacklogBytes:
		t.logger.Warn("socket backlog exceeded its limit", "limit_bytes", maxBacklogBytes)
		t.abort()
	case !t.isWriting:
		t.isWriting = true
		go t.writeBacklog()
	}
}

func (t *queuedTransport) writeBacklog() {
	for packets := t.takeBacklog(); len(packets) > 0; packets = t.takeBacklog() {
		if t.write(packets) != nil {
			t.abort()
			return
		}
	}
}

func (t *queuedTransport) takeBacklog() [][]byte {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	packets := t.backlog
	t.backlog, t.backlogBytes, t.isWriting = nil, 0, len(packets) > 0
	return packets
}

func (t *queuedTransport) write(packets [][]byte) error {
	return t.socket.NetConn().(*batchConn).writeBatch(func() error {
		for _, encoded := range packets {
			if err := t.socket.WriteMessage(websocket.TextMessage, encoded); err != nil {
				return err
			}
		}
		return nil
	})
}

// abort closes the network connection. The library's reader then fails and ends the session.
func (t *queuedTransport) abort() {
	_ = t.socket.Close()
}
