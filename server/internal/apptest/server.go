// Package apptest runs the real server for tests: on a loopback port, with a temporary SQLite
// file, a fake clock and recorders in place of mail and SMS.
package apptest

import (
	"context"
	"log/slog"
	"net"
	"sync"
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
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/sms"
)

var startTime = time.Date(2027, time.January, 9, 2, 0, 0, 0, time.UTC)

// Option changes the app's options before it starts, such as one rate limit.
type Option func(options *app.Options)

// Server is a running app. It stops when the test ends.
type Server struct {
	*app.App
	URL           string
	DataDirectory string
	Clock         *clockwork.FakeClock
	Mail          *Recorder[mail.Message]
	SMS           *Recorder[sms.Message]

	t         testing.TB
	userCount atomic.Int64
	pushes    Recorder[Push]
	stop      func()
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
		WrapPushGateway: func(next notification.PushGateway) notification.PushGateway {
			return recordingGateway{PushGateway: next, pushes: &server.pushes}
		},
	}
	for _, applyOption := range options {
		applyOption(&appOptions)
	}
	server.DataDirectory = appOptions.DataDirectory
	server.App, err = app.New(t.Context(), appOptions)
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(t.Context())
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- server.Serve(ctx, listener) }()
	server.stop = sync.OnceFunc(func() {
		cancel()
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, server.Close())
	})
	t.Cleanup(server.stop)
	return server
}

// Restart stops the server and returns a new one, at another URL, with the same data and clock.
func (server *Server) Restart() *Server {
	server.t.Helper()
	server.stop()
	restarted := Start(server.t, func(options *app.Options) {
		options.DataDirectory, options.Clock = server.DataDirectory, server.Clock
	})
	restarted.Clock = server.Clock
	return restarted
}
