package realtime_test

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/realtime"
	"nangan.app/server/internal/realtime/sockettest"
)

// hubServer is a hub mounted on a Fiber app that listens on loopback.
type hubServer struct {
	*realtime.Hub
	url  string
	stop func()
}

// parseTestToken accepts tokens of the form "user/device". The whole token is the device ID.
func parseTestToken(_ context.Context, token string) (realtime.Identity, error) {
	userID, _, isValid := strings.Cut(token, "/")
	if !isValid {
		return realtime.Identity{}, realtime.ErrUnauthorized
	}
	return realtime.Identity{UserID: userID, DeviceID: token}, nil
}

func startHubServer(t testing.TB, options realtime.Options) *hubServer {
	t.Helper()
	if options.Authenticate == nil {
		options.Authenticate = parseTestToken
	}
	options.Logger = slog.New(slog.DiscardHandler)
	hub := realtime.NewHub(options)
	app := fiber.New(fiber.Config{Immutable: true, StreamRequestBody: true, DisableStartupMessage: true})
	hub.Mount(app)
	app.Get("/healthz", func(c *fiber.Ctx) error { return c.SendStatus(fiber.StatusOK) })

	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	var serving sync.WaitGroup
	serving.Go(func() { assert.NoError(t, app.Listener(listener)) })
	stop := sync.OnceFunc(func() {
		hub.Close()
		assert.NoError(t, app.Shutdown())
		serving.Wait()
	})
	t.Cleanup(stop)
	return &hubServer{Hub: hub, url: "http://" + listener.Addr().String(), stop: stop}
}

// requireDelivery asserts that the next event of client is one emitted now to userID.
func (s *hubServer) requireDelivery(t *testing.T, client *sockettest.Client, userID string) {
	t.Helper()
	s.EmitToUsers([]string{userID}, "marker", nil)
	require.Equal(t, "marker", client.ReadEvent().Name)
}

// requestUpgrade opens a WebSocket with header and closes it immediately.
func (s *hubServer) requestUpgrade(header http.Header) error {
	conn, response, err := websocket.DefaultDialer.Dial(sockettest.BuildURL(s.url), header)
	if err != nil {
		return err
	}
	return errors.Join(response.Body.Close(), conn.Close())
}
