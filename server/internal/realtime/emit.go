package realtime

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
)

// ErrNotConnected means that the device has no connection, or lost it before acknowledging.
var ErrNotConnected = errors.New("device is not connected")

// EmitToUsers sends event to every connected device of userIDs, which must be distinct. It encodes
// payload once and never waits for a client. Successive calls arrive in the order they were made.
func (h *Hub) EmitToUsers(userIDs []string, event string, payload any) {
	connections := h.registry.findByUsers(userIDs)
	if len(connections) == 0 {
		return
	}
	packet, err := encodeEvent("", event, payload)
	if err != nil {
		h.options.Logger.Error("socket event was not sent", "error", err)
		return
	}
	for _, connection := range connections {
		connection.send(packet)
	}
}

// EmitToDeviceWithAck sends event to deviceID and waits for the acknowledgement until ctx ends.
// It uses the device's newest connection; an older one is usually dead but not yet timed out.
func (h *Hub) EmitToDeviceWithAck(ctx context.Context, deviceID, event string, payload any) error {
	connections := h.registry.findByDevice(deviceID)
	if len(connections) == 0 {
		return fmt.Errorf("emit %q to device %s: %w", event, deviceID, ErrNotConnected)
	}
	connection := connections[len(connections)-1]
	ackID := connection.client.Nsp().Ids()
	packet, err := encodeEvent(strconv.FormatUint(ackID, 10), event, payload)
	if err != nil {
		return err
	}

	// The library removes a callback after its first call, so the channel is closed only once.
	acknowledged := make(chan struct{})
	connection.client.Acks().Store(ackID, func([]any, error) { close(acknowledged) })
	defer connection.client.Acks().Delete(ackID)
	connection.send(packet)

	select {
	case <-acknowledged:
		return nil
	case <-connection.ctx.Done():
		err = ErrNotConnected
	case <-ctx.Done():
		err = ctx.Err()
	}
	return fmt.Errorf("wait for device %s to acknowledge %q: %w", deviceID, event, err)
}

// encodeEvent returns an EVENT packet for the main namespace. ackID may be empty. The library's
// encoder is not used because it drops marshalling errors and sends an empty packet.
func encodeEvent(ackID, event string, payload any) (string, error) {
	const eventPacketType = "2"
	arguments, err := json.Marshal([]any{event, payload})
	if err != nil {
		return "", fmt.Errorf("encode payload of event %q: %w", event, err)
	}
	return eventPacketType + ackID + string(arguments), nil
}
