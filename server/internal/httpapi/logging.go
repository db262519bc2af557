package httpapi

import (
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
)

// RequestObserver receives each request, by its route pattern, before the response is sent.
type RequestObserver func(method, route string, status int, duration time.Duration)

// newRequestLogger logs refused requests at info level and the others at debug level. It logs the
// route pattern and never the URL, which can hold a token.
func newRequestLogger(logger *slog.Logger, observeRequest RequestObserver) fiber.Handler {
	return func(c *fiber.Ctx) error {
		startTime := time.Now()
		level := slog.LevelDebug
		if err := c.Next(); err != nil {
			level = slog.LevelInfo
			if err := c.App().ErrorHandler(c, err); err != nil {
				return err
			}
		}
		duration := time.Since(startTime)
		if observeRequest != nil {
			observeRequest(c.Method(), c.Route().Path, c.Response().StatusCode(), duration)
		}
		logger.LogAttrs(c.UserContext(), level, "request",
			slog.String("method", c.Method()),
			slog.String("route", c.Route().Path),
			slog.Int("status", c.Response().StatusCode()),
			slog.Int64("duration_us", duration.Microseconds()))
		return nil
	}
}
