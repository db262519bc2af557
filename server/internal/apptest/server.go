// Package apptest runs the real server for tests: on a loopback port, with a temporary SQLite
// file, a fake clock and recorders in place of mail and SMS.
package apptest

import (
	"log/slog"
	"net"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"nangan.app/server/internal/app"
	"nangan.app/server/internal/config"
	"nangan.app/server/internal/mail"
	"nangan.app/server/internal/sms"
)

var startTime = time.Date(2027, time.January, 9, 2, 0, 0, 0, time.UTC)

// Option changes the app's options before it starts, such as one rate limit.
type Option func(options *app.Options)

// Server is a running app. It stops when the test ends.
type Server struct {
	*app.App
	URL   string
	Clock *clockwork.FakeClock
	Mail  *Recorder[mail.Message]
	SMS   *Recorder[sms.Message]

	t         testing.TB
	userCount atomic.Int64
}

// Start runs a server with an empty database and the default rate limits.
func Start(t testing.TB, options ...Option) *Server {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	limits, err := config.LoadLimits(map[string]string{})
	require.NoError(t, err)
	server := &Server{
		URL:   "http://" + listener.Addr().String(),
		Clock: clockwork.NewFakeClockAt(startTime),
		Mail:  &Recorder[mail.Message]{},
		SMS:   &Recorder[sms.Message]{},
		t:     t,
	}
	appOptions := app.Options{
		DataDirectory: t.TempDir(),
		PublicURL:     server.URL,
		Limits:        limits,
		PasswordCost:  bcrypt.MinCost,
		Clock:         server.Clock,
		Logger:        slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Mail:          server.Mail,
		SMS:           server.SMS,
	}
	for _, applyOption := range options {
		applyOption(&appOptions)
	}
	server.App, err = app.New(t.Context(), appOptions)
	require.NoError(t, err)

	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(t.Context(), listener) }()
	t.Cleanup(func() {
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, server.Close())
	})
	return server
}
