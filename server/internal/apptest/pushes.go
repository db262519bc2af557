package apptest

import (
	"context"
	"slices"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/notification"
)

// Push is one call of the push gateway's Send.
type Push struct {
	api.Notification
	notification.SendOptions
	userID string
}

type recordingGateway struct {
	notification.PushGateway
	pushes *Recorder[Push]
}

func (gateway recordingGateway) Send(userID string, payload api.Notification, options notification.SendOptions) {
	_ = gateway.pushes.Send(context.Background(), Push{Notification: payload, SendOptions: options, userID: userID})
	gateway.PushGateway.Send(userID, payload, options)
}

// ListPushes returns the pushes of kind that finished requests and jobs have sent to recipient.
func (server *Server) ListPushes(recipient *Client, kind api.NotificationKind) []Push {
	server.t.Helper()
	require.NoError(server.t, server.FlushNotifications(server.t.Context()))
	return slices.DeleteFunc(server.pushes.ListMessages(), func(push Push) bool {
		return push.userID != recipient.ID || push.Kind != kind
	})
}

// AdvanceClock moves the clock forward and runs the jobs that fall due.
func (server *Server) AdvanceClock(duration time.Duration) {
	server.t.Helper()
	server.Clock.Advance(duration)
	require.NoError(server.t, server.RunDueJobs(server.t.Context()))
}
