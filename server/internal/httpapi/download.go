package httpapi

import (
	"errors"
	"fmt"
	"io"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/valyala/fasthttp"

	"nangan.app/server/api"
)

func (handlers *handlers) downloadAttachment(c *fiber.Ctx) error {
	ctx := c.UserContext()
	isThumbnail := c.Query("variant") == string(api.DownloadAttachmentParamsVariantThumbnail)
	download, err := handlers.Attachments.Open(ctx, getCaller(ctx).UserID, c.Params("attachmentId"), isThumbnail)
	if err != nil {
		return err
	}
	// A cache must revalidate, so that it stops serving when the caller loses access.
	c.Set(fiber.HeaderCacheControl, "private, no-cache")
	c.Set(fiber.HeaderETag, download.ETag)
	c.Set(fiber.HeaderAcceptRanges, "bytes")
	if strings.Contains(c.Get(fiber.HeaderIfNoneMatch), download.ETag) {
		c.Status(fiber.StatusNotModified)
		return download.Close()
	}
	start, length, err := selectRange(c, download.ETag, int(download.Size()))
	if err != nil {
		return errors.Join(err, download.Close())
	}
	c.Set(fiber.HeaderContentType, download.Mime)
	c.Set(fiber.HeaderContentDisposition, download.ContentDisposition)
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; sandbox")
	content := deadlineReader{io.NewSectionReader(download, int64(start), int64(length)), c.Context().Conn().SetWriteDeadline}
	// The server closes the stream after the response.
	return c.SendStream(struct {
		io.Reader
		io.Closer
	}{content, download}, length)
}

// selectRange returns the part of size bytes to send, and sets the status and Content-Range. It
// ignores a request for several ranges, and one whose If-Range names other content.
func selectRange(c *fiber.Ctx, etag string, size int) (start, length int, err error) {
	header := c.Get(fiber.HeaderRange)
	if !strings.HasPrefix(header, "bytes=") || strings.Contains(header, ",") || c.Get(fiber.HeaderIfRange, etag) != etag {
		return 0, size, nil
	}
	start, last, err := fasthttp.ParseByteRange([]byte(header), size)
	if err != nil || start > last {
		c.Set(fiber.HeaderContentRange, fmt.Sprintf("bytes */%d", size))
		return 0, 0, fiber.ErrRequestedRangeNotSatisfiable
	}
	c.Status(fiber.StatusPartialContent).Response().Header.SetContentRange(start, last, size)
	return start, last - start + 1, nil
}
