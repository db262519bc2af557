package httpapi

import (
	"bytes"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"
)

// minCompressedBytes is about one packet, below which compression saves no transfer time.
const minCompressedBytes = 1400

// compressBody encodes a finished response as its request's Accept-Encoding allows. Fiber's
// middleware calls the same code, but cannot select responses by size or type.
var compressBody = fasthttp.CompressHandlerLevel(func(*fasthttp.RequestCtx) {}, fasthttp.CompressBestSpeed)

// compressJSON compresses JSON responses of at least minCompressedBytes.
func compressJSON(c *fiber.Ctx) error {
	if err := c.Next(); err != nil {
		return err
	}
	response := c.Response()
	if bytes.HasPrefix(response.Header.ContentType(), []byte(fiber.MIMEApplicationJSON)) && len(response.Body()) >= minCompressedBytes {
		compressBody(c.Context())
	}
	return nil
}
