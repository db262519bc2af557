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

// limitBacklog closes transport when more than maxBacklogBytes are queued behind the write in
// progress. The library's own queue is unbounded. The app catches up after it reconnects.
func limitBacklog(transport engine.Socket, logger *slog.Logger) {
	var backlogBytes atomic.Int64
	_ = transport.On("flush", func(...any) { backlogBytes.Store(0) })
	_ = transport.On("packetCreate", func(args ...any) {
		packetBytes := packetOverheadBytes
		if data, hasLength := args[0].(*packet.Packet).Data.(interface{ Len() int }); hasLength {
			packetBytes += data.Len()
		}
		if backlogBytes.Add(int64(packetBytes)) > maxBacklogBytes {
			logger.Warn("socket backlog exceeded its limit", "limit_bytes", maxBacklogBytes)
			transport.Close(true)
		}
	})
}
