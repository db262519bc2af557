package realtime

import (
	"log/slog"
	"sync"

	"github.com/gorilla/websocket"
	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3/transports"
	"github.com/zishang520/socket.io/v3/pkg/types"
)

// transportBuilder makes the library use directTransport for WebSockets.
type transportBuilder struct {
	transports.WebSocketBuilder
	logger *slog.Logger
}

// New implements transports.TransportCtor.
func (builder *transportBuilder) New(ctx *types.HttpContext) transports.Transport {
	return &directTransport{Transport: transports.NewWebSocket(ctx), socket: ctx.Websocket.Conn, logger: builder.logger}
}

// directTransport is the library's WebSocket transport without its write queue, which is unbounded
// and starts a goroutine for each write. The bufferedConn below it never blocks.
type directTransport struct {
	transports.Transport
	logger *slog.Logger
	// mutex serializes the writes to socket.
	mutex  sync.Mutex
	socket *websocket.Conn
}

// Send implements transports.Transport for the library's own packets, such as pings.
func (t *directTransport) Send(packets []*packet.Packet) {
	for _, libraryPacket := range packets {
		const supportsBinary = false
		encoded, err := t.Parser().EncodePacket(libraryPacket, supportsBinary)
		if err != nil {
			t.logger.Error("socket packet was not encoded", "error", err)
			continue
		}
		t.writePackets(encoded.Bytes())
	}
	t.Emit("drain")
}

// writePackets sends encoded Engine.IO packets together. A failure closes the network connection,
// on which the library's reader ends the session; the app catches up after it reconnects.
func (t *directTransport) writePackets(packets ...[]byte) {
	t.mutex.Lock()
	defer t.mutex.Unlock()
	conn := t.socket.NetConn().(*bufferedConn)
	conn.beginBatch()
	defer conn.endBatch()
	for _, encoded := range packets {
		if t.socket.WriteMessage(websocket.TextMessage, encoded) != nil {
			_ = conn.Close()
			return
		}
	}
}
