package httpapi

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
)

// newRequestLogger logs refused requests at info level and the others at debug level. It logs the
// route pattern and never the URL, which can hold a token.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startTime := time.Now()
		level := slog.LevelDebug
		if err := c.Next(); err != nil {
			level = slog.LevelInfo
			if err := c.App().ErrorHandler(c, err); err != nil {
				return err
			}
		}
		logger.LogAttrs(c.UserContext(), level, "request",
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", c.Response().StatusCode()),
			slog.Int64("duration_us", time.Since(startTime).Microseconds()))
		return nil
	}
}
