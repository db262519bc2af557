package realtime

import (
	"context"
	"encoding/json"
	"errors"

	"github.com/zishang520/socket.io/servers/socket/v3"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/ratelimit"
)

// EventHandler handles one client-to-server event. payload is its first argument, unvalidated, or
// JSON null. ctx ends when the connection closes.
//
// A client that requests an acknowledgement receives {"result": result} or {"error": {"code",
// "message"}}. Only an *apperror.Error reaches the client; any other is an internal_error.
type EventHandler func(ctx context.Context, sender Identity, payload json.RawMessage) (result any, err error)

type eventRoute struct {
	handler EventHandler
	// limiter is keyed by socket ID.
	limiter *ratelimit.Limiter
}

type acknowledgement struct {
	Result any        `json:"result,omitempty"`
	Error  *api.Error `json:"error,omitempty"`
}

// HandleEvent registers the handler of event. Call it before the server listens. The events of one
// socket are handled one at a time, in order, and those above limit are refused with rate_limited.
func (h *Hub) HandleEvent(event string, limit ratelimit.Limit, handler EventHandler) {
	h.routes[event] = eventRoute{handler: handler, limiter: ratelimit.New(limit, h.options.Clock)}
}

// dispatchEvent runs on the socket's task queue. args holds the event's name, its arguments and,
// if the client requested one, the acknowledgement function.
func (h *Hub) dispatchEvent(c *connection, args []any) {
	if len(args) == 0 {
		return
	}
	sendAck, isAckRequested := args[len(args)-1].(socket.Ack)
	if isAckRequested {
		args = args[:len(args)-1]
	}
	var event string
	var payload any
	if len(args) > 0 {
		event, _ = args[0].(string)
	}
	if len(args) > 1 {
		payload = args[1]
	}

	result, err := h.callHandler(c, event, payload)
	ack := acknowledgement{Result: result}
	if err != nil {
		ack = acknowledgement{Error: h.describeEventError(event, err)}
	}
	if isAckRequested {
		sendAck([]any{ack}, nil)
	}
}

func (h *Hub) callHandler(c *connection, event string, payload any) (any, error) {
	route, isRegistered := h.routes[event]
	if !isRegistered {
		return nil, apperror.New(apperror.NotFound, api.ErrorCodeNotFound, "the event has no handler")
	}
	if err := route.limiter.Acquire(string(c.client.Id())); err != nil {
		return nil, err
	}
	// The library decodes every packet and does not keep its text.
	rawPayload, err := json.Marshal(payload)
	if err != nil {
		return nil, err
	}
	c.handling.Lock()
	defer c.handling.Unlock()
	if err := c.ctx.Err(); err != nil {
		return nil, err
	}
	return route.handler(c.ctx, c.identity, rawPayload)
}

func (h *Hub) describeEventError(event string, err error) *api.Error {
	if codedError, ok := errors.AsType[*apperror.Error](err); ok {
		return &api.Error{Code: codedError.Code, Message: codedError.Message, Fields: codedError.Fields}
	}
	if !errors.Is(err, context.Canceled) {
		h.options.Logger.Error("socket event failed", "event", event, "error", err)
	}
	return &api.Error{Code: api.ErrorCodeInternalError, Message: "internal server error"}
}
