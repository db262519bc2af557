package realtime

import (
	"log/slog"
	"sync/atomic"

	"github.com/zishang520/socket.io/parsers/engine/v3/packet"
	"github.com/zishang520/socket.io/servers/engine/v3"
)

const (
	maxBacklogBytes = 4 << 20
	// packetOverheadBytes approximates the library's allocations for one queued packet.
	packetOverheadBytes = 128
)

// manageBacklog tracks the packets queued behind the write in progress. It sends them to the network
// together, and closes session when they exceed maxBacklogBytes, because the library's own queue is
// unbounded. The app catches up after it reconnects.
func manageBacklog(session engine.Socket, logger *slog.Logger) {
	conn := session.Request().Websocket.NetConn().(*batchConn)
	var backlogBytes atomic.Int64
	_ = session.On("packetCreate", func(args ...any) {
		packetBytes := packetOverheadBytes
		if data, hasLength := args[0].(*packet.Packet).Data.(interface{ Len() int }); hasLength {
			packetBytes += data.Len()
		}
		if backlogBytes.Add(int64(packetBytes)) > maxBacklogBytes {
			logger.Warn("socket backlog exceeded its limit", "limit_bytes", maxBacklogBytes)
			session.Close(true)
		}
	})
	// The transport emits "drain" after it has written the packets of one "flush". A backlog
	// guarantees another pair of these events.
	_ = session.Transport().On("drain", func(...any) {
		if backlogBytes.Load() == 0 && conn.endBatch() != nil {
			session.Close(true)
		}
	})
	_ = session.On("flush", func(...any) {
		backlogBytes.Store(0)
		conn.beginBatch()
	})
}
