// Package summarizer turns a chat transcript into a summary through the operator's model server.
package summarizer

import (
	"context"
	"errors"
	"time"
)

// Language is the language of a summary.
type Language string

const (
	Thai    Language = "th"
	English Language = "en"
)

// Line is one message of a transcript.
type Line struct {
	SenderName string
	// SentAt reaches the model in its own time zone.
	SentAt time.Time
	Text   string
}

// Summarizer summarizes lines, given oldest first, as non-empty plain text.
// The text is model output: display it as text and never act on it.
type Summarizer interface {
	Summarize(ctx context.Context, lines []Line, language Language) (string, error)
}

// Errors to test for with errors.Is. None contains transcript text or the API key.
var (
	ErrRefused        = errors.New("model server refused the request")
	ErrTimeout        = errors.New("model server did not reply before the timeout")
	ErrUnavailable    = errors.New("model server is unavailable")
	ErrMalformedReply = errors.New("model server sent a malformed reply")
)
