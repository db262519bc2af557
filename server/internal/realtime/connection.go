package realtime

import (
	"context"
	"sync"

	"github.com/zishang520/socket.io/servers/socket/v3"
)

// connection is one Socket.IO client, from its CONNECT packet until its WebSocket closes.
type connection struct {
	client    *socket.Socket
	transport *directTransport
	// ctx ends when the WebSocket closes.
	ctx context.Context
	// identity is guarded by the registry's mutex.
	identity Identity
	// handling is held by the running event handler or OnDisconnect hook.
	handling sync.Mutex

	mutex      sync.Mutex
	isAccepted bool
	// pendingPackets holds the packets emitted between registration and the CONNECT response.
	pendingPackets [][]byte
}

// newConnection wraps client. onClose runs after ctx ends, possibly more than once.
func newConnection(client *socket.Socket, onClose func(*connection)) *connection {
	ctx, cancel := context.WithCancel(context.Background())
	c := &connection{client: client, transport: client.Conn().Transport().(*directTransport), ctx: ctx}
	handleClose := func(...any) {
		cancel()
		onClose(c)
	}
	_ = client.Conn().On("close", handleClose)
	if client.Conn().ReadyState() == "closed" {
		handleClose()
	}
	// A client that leaves the namespace would otherwise keep its WebSocket open indefinitely.
	_ = client.On("disconnect", func(...any) { c.close() })
	return c
}

// accept calls sendResponse, waits until the library has queued the CONNECT response, and sends
// the pending packets behind it. It returns false if the connection closed first.
//
// The library queues the response before it can route the client's packets. Blocking the reader
// goroutine here keeps an immediate reply from being rejected as out of order.
func (c *connection) accept(sendResponse func()) bool {
	sendResponse()
	if !c.waitForTasks() {
		return false
	}

	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.transport.writePackets(c.pendingPackets...)
	c.pendingPackets = nil
	c.isAccepted = true
	return c.client.Connected()
}

// receiveEvents passes each event to listener. The reader goroutine waits until a packet has been
// handled, because the library's task queue is unbounded.
func (c *connection) receiveEvents(listener func(args ...any)) {
	c.client.OnAny(listener)
	_ = c.client.Conn().On("data", func(...any) { c.waitForTasks() })
}

// waitForTasks waits for the tasks on the socket's queue. It returns false if the connection closed.
func (c *connection) waitForTasks() bool {
	finished := make(chan struct{})
	c.client.Enqueue(func() { close(finished) })
	select {
	case <-finished:
		return true
	case <-c.ctx.Done():
		return false
	}
}

// send writes the results of encodeEvent without waiting for the network.
func (c *connection) send(packets ...[]byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.isAccepted {
		c.transport.writePackets(packets...)
	} else {
		c.pendingPackets = append(c.pendingPackets, packets...)
	}
}

// close discards unsent packets. Socket.Disconnect would wait for a stalled client to read them.
func (c *connection) close() {
	c.client.Conn().Close(true)
}
