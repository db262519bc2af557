package httpapi

import (
	"context"
	"encoding/json"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"nangan.app/server/api"
	"nangan.app/server/internal/ratelimit"
	"nangan.app/server/internal/realtime"
)

// The limits of socket events, for each socket.
var (
	inviteLimit = ratelimit.Limit{Count: 20, Window: time.Minute}
	actionLimit = ratelimit.Limit{Count: 120, Window: time.Minute}
	// signalLimit leaves room for the candidates of seven peer connections that restart repeatedly.
	signalLimit = ratelimit.Limit{Count: 2000, Window: time.Minute}
)

// MountEvents registers the socket events that openapi.yaml lists for clients.
func MountEvents(hub *realtime.Hub, services Services) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	schemas, calls := contract.Components.Schemas, services.Calls
	hub.HandleEvent("call:invite", inviteLimit, newEventHandler(schemas["CallInviteRequest"], calls.Invite))
	hub.HandleEvent("call:join", actionLimit, newEventHandler(schemas["CallRequest"], calls.Join))
	hub.HandleEvent("call:end", actionLimit, newCommandHandler(schemas["CallRequest"], calls.End))
	hub.HandleEvent("call:mute", actionLimit, newCommandHandler(schemas["CallMuteRequest"], calls.SetMuted))
	hub.HandleEvent("call:signal", signalLimit, newCommandHandler(schemas["CallSignal"], calls.RelaySignal))
	hub.HandleEvent("call:sync", actionLimit, func(ctx context.Context, sender realtime.Identity, _ json.RawMessage) (any, error) {
		return calls.Sync(ctx, sender)
	})
	hub.HandleEvent("typing:start", actionLimit, newCommandHandler(schemas["TypingRequest"],
		func(ctx context.Context, sender realtime.Identity, request api.TypingRequest) error {
			return services.Activity.AddTypist(ctx, sender.UserID, request.RoomID)
		}))
	return nil
}

// newEventHandler passes handle the payloads that match schema.
func newEventHandler[Request, Result any](
	schema *openapi3.SchemaRef, handle func(context.Context, realtime.Identity, Request) (Result, error),
) realtime.EventHandler {
	return func(ctx context.Context, sender realtime.Identity, payload json.RawMessage) (any, error) {
		var request Request
		if err := json.Unmarshal(payload, &request); err != nil {
			return nil, newValidationError("body", err)
		}
		if _, err := validateJSON(payload, schema.Value); err != nil {
			return nil, err
		}
		return handle(ctx, sender, request)
	}
}

// newCommandHandler is newEventHandler for an event without a result.
func newCommandHandler[Request any](
	schema *openapi3.SchemaRef, handle func(context.Context, realtime.Identity, Request) error,
) realtime.EventHandler {
	return newEventHandler(schema, func(ctx context.Context, sender realtime.Identity, request Request) (any, error) {
		return nil, handle(ctx, sender, request)
	})
}
