package realtime

import (
	"bufio"
	"net"
	"sync"
	"sync/atomic"
)

const batchBufferBytes = 16 << 10

// batchWriters is shared, so that an idle connection holds no buffer.
var batchWriters = sync.Pool{New: func() any { return bufio.NewWriterSize(nil, batchBufferBytes) }}

// batchConn joins the writes between beginBatch and endBatch into one system call. The library
// writes each WebSocket frame separately.
type batchConn struct {
	net.Conn
	// mutex is held during network writes. Only the library's writing goroutines take it.
	mutex sync.Mutex
	// isBatching is set without mutex, so that beginBatch never waits for the network.
	isBatching atomic.Bool
	writer     *bufio.Writer
}

func (c *batchConn) beginBatch() {
	c.isBatching.Store(true)
}

func (c *batchConn) Write(data []byte) (int, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.writer == nil {
		if !c.isBatching.Load() {
			return c.Conn.Write(data)
		}
		c.writer = batchWriters.Get().(*bufio.Writer)
		c.writer.Reset(c.Conn)
	}
	return c.writer.Write(data)
}

func (c *batchConn) endBatch() error {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.isBatching.Store(false)
	if c.writer == nil {
		return nil
	}
	err := c.writer.Flush()
	c.writer.Reset(nil)
	batchWriters.Put(c.writer)
	c.writer = nil
	return err
}
