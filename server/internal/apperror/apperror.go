// Package apperror defines the coded errors that clients see. Any other error is internal.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"nangan.app/server/api"
)

// Kind classifies an error. Package httpapi maps each kind to a status code.
type Kind int

// The kinds of error.
const (
	Invalid Kind = iota + 1
	Unauthorized
	Forbidden
	NotFound
	Conflict
	TooLarge
	RateLimited
	Unavailable
	StorageFull
)

// Error is a refusal whose code, message and fields are safe to send to the client.
type Error struct {
	Kind       Kind
	Code       api.ErrorCode
	Message    string
	Fields     map[string]api.ErrorCode
	RetryAfter time.Duration
}

// New returns an error about the request as a whole.
func New(kind Kind, code api.ErrorCode, format string, arguments ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, arguments...)}
}

// NewForField returns an error that the app shows beside the request field.
func NewForField(kind Kind, field string, code api.ErrorCode, format string, arguments ...any) *Error {
	err := New(kind, code, format, arguments...)
	err.Fields = map[string]api.ErrorCode{field: code}
	return err
}

// NewRateLimited returns an error that tells the client when to try again.
func NewRateLimited(retryAfter time.Duration) *Error {
	err := New(RateLimited, api.ErrorCodeRateLimited, "rate limit exceeded; retry after %s", retryAfter)
	err.RetryAfter = retryAfter
	return err
}

func (err *Error) Error() string {
	return fmt.Sprintf("%s: %s", err.Code, err.Message)
}

// GetCode returns the code of err, or internal_error when err is not an *Error.
func GetCode(err error) api.ErrorCode {
	if codedError, ok := errors.AsType[*Error](err); ok {
		return codedError.Code
	}
	return api.ErrorCodeInternalError
}
