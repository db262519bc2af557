package httpapi

import (
	"io"

	"github.com/gofiber/fiber/v2"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
)

const maxBodyBytes = 1 << 20

// limitBody buffers a request body of at most maxBodyBytes and refuses any other.
func limitBody(c *fiber.Ctx) error {
	if err := bufferBody(c); err != nil {
		// The rest of the body is unread, so the connection cannot carry another request.
		c.Context().SetConnectionClose()
		return err
	}
	return c.Next()
}

func bufferBody(c *fiber.Ctx) error {
	// Fiber would decompress such a body without a size limit.
	if c.Get(fiber.HeaderContentEncoding) != "" {
		return apperror.New(apperror.Invalid, api.ErrorCodeValidationFailed, "Content-Encoding is not supported")
	}
	stream := c.Context().RequestBodyStream()
	if stream == nil {
		return nil
	}
	body, err := io.ReadAll(io.LimitReader(stream, maxBodyBytes+1))
	if err != nil {
		return apperror.New(apperror.Invalid, api.ErrorCodeValidationFailed, "the request body is incomplete")
	}
	if len(body) > maxBodyBytes {
		return apperror.New(apperror.TooLarge, api.ErrorCodeBodyTooLarge, "the request body exceeds %d bytes", maxBodyBytes)
	}
	c.Request().SetBodyRaw(body)
	return nil
}
