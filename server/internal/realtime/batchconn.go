package realtime

import (
	"bufio"
	"errors"
	"net"
	"sync"
)

const batchBufferBytes = 16 << 10

// batchWriters is shared, so that an idle connection holds no buffer.
var batchWriters = sync.Pool{New: func() any { return bufio.NewWriterSize(nil, batchBufferBytes) }}

// batchConn can join several WebSocket frames into one system call.
type batchConn struct {
	net.Conn
	// mutex guards writer, because the reader goroutine writes control frames.
	mutex  sync.Mutex
	writer *bufio.Writer
}

func (c *batchConn) Write(data []byte) (int, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.writer == nil {
		return c.Conn.Write(data)
	}
	return c.writer.Write(data)
}

// writeBatch buffers what write writes to c, and then flushes it. Calls must not overlap.
func (c *batchConn) writeBatch(write func() error) error {
	writer := batchWriters.Get().(*bufio.Writer)
	defer batchWriters.Put(writer)
	writer.Reset(c.Conn)
	c.mutex.Lock()
	c.writer = writer
	c.mutex.Unlock()

	err := write()

	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.writer = nil
	return errors.Join(err, writer.Flush())
}
