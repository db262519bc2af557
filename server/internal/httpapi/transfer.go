package httpapi

import (
	"io"
	"time"

	"github.com/gofiber/fiber/v2"
)

// transferIdleTimeout ends an upload or download that makes no progress for this long.
const transferIdleTimeout = time.Minute

// deadlineReader renews a connection's deadline before each read. The server's own timeouts are
// absolute, and would end a slow transfer that is still progressing.
type deadlineReader struct {
	source      io.Reader
	setDeadline func(time.Time) error
}

func (reader deadlineReader) Read(buffer []byte) (int, error) {
	if err := reader.setDeadline(time.Now().Add(transferIdleTimeout)); err != nil {
		return 0, err
	}
	return reader.source.Read(buffer)
}

// closeConnectionOnError keeps a request body that was refused unread from being read at all.
func closeConnectionOnError(c *fiber.Ctx) error {
	err := c.Next()
	if err != nil && c.Request().Header.ContentLength() != 0 && c.Method() == fiber.MethodPost {
		c.Context().SetConnectionClose()
	}
	return err
}
