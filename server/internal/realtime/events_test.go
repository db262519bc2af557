package realtime_test

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/ratelimit"
	"nangan.app/server/internal/realtime"
	"nangan.app/server/internal/realtime/sockettest"
)

var (
	highLimit     = ratelimit.Limit{Count: 1000, Window: time.Minute}
	oncePerMinute = ratelimit.Limit{Count: 1, Window: time.Minute}
)

func echoPayload(_ context.Context, _ realtime.Identity, payload json.RawMessage) (any, error) {
	return payload, nil
}

func dialWithHandler(t *testing.T, handler realtime.EventHandler) *sockettest.Client {
	t.Helper()
	server := startHubServer(t, realtime.Options{})
	server.HandleEvent("test", highLimit, handler)
	return sockettest.Dial(t, server.url, "lek/phone")
}

func TestHandlerResultIsAcknowledged(t *testing.T) {
	client := dialWithHandler(t, echoPayload)

	assert.JSONEq(t, `{"result": {"roomId": "a"}}`, client.EmitWithAck("test", map[string]string{"roomId": "a"}))
}

func TestHandlerReceivesTheSender(t *testing.T) {
	client := dialWithHandler(t, func(_ context.Context, sender realtime.Identity, _ json.RawMessage) (any, error) {
		return []string{sender.UserID, sender.DeviceID}, nil
	})

	assert.JSONEq(t, `{"result": ["lek", "lek/phone"]}`, client.EmitWithAck("test", nil))
}

func TestEventsOfOneSocketAreHandledInOrder(t *testing.T) {
	const eventCount = 200
	payloads := make(chan string, eventCount)
	client := dialWithHandler(t, func(_ context.Context, _ realtime.Identity, payload json.RawMessage) (any, error) {
		payloads <- string(payload)
		return true, nil
	})

	for index := range eventCount {
		client.Emit("test", index)
	}

	for index := range eventCount {
		assert.Equal(t, fmt.Sprint(index), <-payloads)
	}
}

func TestCodedErrorIsAcknowledged(t *testing.T) {
	client := dialWithHandler(t, func(context.Context, realtime.Identity, json.RawMessage) (any, error) {
		return nil, apperror.New(apperror.NotFound, api.ErrorCodeRoomNotFound, "no room")
	})

	assert.JSONEq(t, `{"error": {"code": "room_not_found", "message": "no room"}}`, client.EmitWithAck("test", nil))
}

func TestInternalErrorIsNotDisclosed(t *testing.T) {
	client := dialWithHandler(t, func(context.Context, realtime.Identity, json.RawMessage) (any, error) {
		return nil, errors.New("secret")
	})

	assert.JSONEq(t, `{"error": {"code": "internal_error", "message": "internal server error"}}`, client.EmitWithAck("test", nil))
}

func TestUnknownEventIsRefused(t *testing.T) {
	client := dialWithHandler(t, echoPayload)

	assert.Contains(t, client.EmitWithAck("unknown", nil), api.ErrorCodeNotFound)
}

func TestEventBeforeAuthenticationClosesTheConnection(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	server.HandleEvent("test", highLimit, echoPayload)
	client := sockettest.Open(t, server.url)

	client.SendFrame(`421["test"]`)

	assert.Empty(t, client.WaitForClose())
}

func TestEventAboveTheLimitIsRefusedUntilTheWindowEnds(t *testing.T) {
	clock := clockwork.NewFakeClock()
	server := startHubServer(t, realtime.Options{Clock: clock})
	server.HandleEvent("test", oncePerMinute, echoPayload)
	client := sockettest.Dial(t, server.url, "lek/phone")
	client.EmitWithAck("test", 1)

	assert.Contains(t, client.EmitWithAck("test", 2), api.ErrorCodeRateLimited)
	clock.Advance(time.Minute)
	assert.JSONEq(t, `{"result": 3}`, client.EmitWithAck("test", 3))
}

func TestEachSocketHasItsOwnEventLimit(t *testing.T) {
	server := startHubServer(t, realtime.Options{})
	server.HandleEvent("test", oncePerMinute, echoPayload)
	sockettest.Dial(t, server.url, "lek/phone").EmitWithAck("test", 1)

	assert.JSONEq(t, `{"result": 2}`, sockettest.Dial(t, server.url, "lek/tablet").EmitWithAck("test", 2))
}
