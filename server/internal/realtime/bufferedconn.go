package realtime

import (
	"bytes"
	"errors"
	"log/slog"
	"net"
	"sync"
	"syscall"
)

const (
	// maxBacklogBytes is how much may wait behind the write in progress.
	maxBacklogBytes = 4 << 20
	// maxBatchBytes is how much a batch collects before it is written.
	maxBatchBytes = 16 << 10
)

var errBacklogExceeded = errors.New("socket backlog exceeded maxBacklogBytes")

// backlogPool is shared, so that an idle connection holds no buffer.
var backlogPool = sync.Pool{New: func() any { return new(bytes.Buffer) }}

// bufferedConn is a connection whose Write never waits for the network. What the kernel does not
// accept at once is written by a goroutine.
type bufferedConn struct {
	net.Conn
	rawConn syscall.RawConn
	logger  *slog.Logger

	mutex sync.Mutex
	// backlog is nil when it is empty.
	backlog    *bytes.Buffer
	isBatching bool
	isDraining bool
}

func (c *bufferedConn) Write(data []byte) (int, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.backlog == nil {
		c.backlog = backlogPool.Get().(*bytes.Buffer)
	}
	if c.backlog.Len()+len(data) > maxBacklogBytes {
		c.logger.Warn("socket backlog exceeded its limit", "limit_bytes", maxBacklogBytes)
		return 0, errBacklogExceeded
	}
	c.backlog.Write(data)
	if !c.isBatching || c.backlog.Len() >= maxBatchBytes {
		c.flush()
	}
	return len(data), nil
}

// beginBatch joins the writes until endBatch into one system call.
func (c *bufferedConn) beginBatch() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isBatching = true
}

func (c *bufferedConn) endBatch() {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isBatching = false
	c.flush()
}

// flush requires mutex.
func (c *bufferedConn) flush() {
	if c.backlog == nil || c.isDraining {
		return
	}
	c.backlog.Next(tryWrite(c.rawConn, c.backlog.Bytes()))
	if c.backlog.Len() > 0 {
		c.isDraining = true
		go c.drainBacklog()
		return
	}
	c.backlog.Reset()
	backlogPool.Put(c.backlog)
	c.backlog = nil
}

func (c *bufferedConn) drainBacklog() {
	for backlog := c.takeBacklog(); backlog != nil; backlog = c.takeBacklog() {
		if _, err := backlog.WriteTo(c.Conn); err != nil {
			_ = c.Close()
			return
		}
	}
}

func (c *bufferedConn) takeBacklog() *bytes.Buffer {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	backlog := c.backlog
	c.backlog, c.isDraining = nil, backlog != nil
	return backlog
}
