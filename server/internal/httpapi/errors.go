package httpapi

import (
	"errors"
	"log/slog"
	"math"
	"strconv"

	"github.com/gofiber/fiber/v2"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Invalid:      fiber.StatusBadRequest,
	apperror.Unauthorized: fiber.StatusUnauthorized,
	apperror.Forbidden:    fiber.StatusForbidden,
	apperror.NotFound:     fiber.StatusNotFound,
	apperror.Conflict:     fiber.StatusConflict,
	apperror.TooLarge:     fiber.StatusRequestEntityTooLarge,
	apperror.RateLimited:  fiber.StatusTooManyRequests,
	apperror.Unavailable:  fiber.StatusServiceUnavailable,
	apperror.StorageFull:  fiber.StatusInsufficientStorage,
}

// newErrorHandler returns the one function that turns errors into responses.
func newErrorHandler(logger *slog.Logger) fiber.ErrorHandler {
	return func(c *fiber.Ctx, err error) error {
		status, body := describeError(err)
		if status >= fiber.StatusInternalServerError {
			logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
		}
		if body.RetryAfterSeconds != nil {
			c.Set(fiber.HeaderRetryAfter, strconv.Itoa(*body.RetryAfterSeconds))
		}
		return c.Status(status).JSON(body)
	}
}

func describeError(err error) (int, api.Error) {
	if database.IsDiskFull(err) {
		return fiber.StatusInsufficientStorage, api.Error{Code: api.ErrorCodeStorageFull, Message: "the server's disk is full"}
	}
	if codedError, ok := errors.AsType[*apperror.Error](err); ok {
		body := api.Error{Code: codedError.Code, Message: codedError.Message, Fields: codedError.Fields}
		if codedError.RetryAfter > 0 {
			body.RetryAfterSeconds = new(int(math.Ceil(codedError.RetryAfter.Seconds())))
		}
		return statusByKind[codedError.Kind], body
	}
	if fiberError, ok := errors.AsType[*fiber.Error](err); ok && fiberError.Code < fiber.StatusInternalServerError {
		code := api.ErrorCodeValidationFailed
		if fiberError.Code == fiber.StatusNotFound || fiberError.Code == fiber.StatusMethodNotAllowed {
			code = api.ErrorCodeNotFound
		}
		return fiberError.Code, api.Error{Code: code, Message: fiberError.Message}
	}
	return fiber.StatusInternalServerError, api.Error{Code: api.ErrorCodeInternalError, Message: "internal server error"}
}
