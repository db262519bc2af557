package realtime

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"
	"strconv"
	"sync"
)

// connectionsPerSender spreads the system calls of a large batch over the cores.
const connectionsPerSender = 64

// EmitToUsers sends event to every connected device of userIDs, which must be distinct. It encodes
// payload once and never waits for a client. Successive calls arrive in the order they were made.
func (h *Hub) EmitToUsers(userIDs []string, event string, payload any) {
	h.emit(h.registry.findByUsers(userIDs), event, payload)
}

// EmitToDevice is EmitToUsers for the connections of one device.
func (h *Hub) EmitToDevice(deviceID, event string, payload any) {
	h.emit(h.registry.findByDevice(deviceID), event, payload)
}

// Emission is one event with its recipients, which must be distinct.
type Emission struct {
	UserIDs []string
	Event   string
	Payload any
}

// EmitBatch is EmitToUsers for each of emissions, in order. It costs less, because the events of one
// connection share a network write.
func (h *Hub) EmitBatch(emissions []Emission) {
	packetsByConnection := map[*connection][][]byte{}
	for _, emission := range emissions {
		packet, err := encodeEvent("", emission.Event, emission.Payload)
		if err != nil {
			h.options.Logger.Error("socket event was not sent", "error", err)
			continue
		}
		for _, connection := range h.registry.findByUsers(emission.UserIDs) {
			packetsByConnection[connection] = append(packetsByConnection[connection], packet)
		}
	}
	var senders sync.WaitGroup
	for connections := range slices.Chunk(slices.Collect(maps.Keys(packetsByConnection)), connectionsPerSender) {
		senders.Go(func() {
			for _, connection := range connections {
				connection.send(packetsByConnection[connection]...)
			}
		})
	}
	senders.Wait()
}

func (h *Hub) emit(connections []*connection, event string, payload any) {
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

// RequestUserAcks sends event to every connected device of userID without waiting. It calls onAck
// for each acknowledgement until stop is called. stop is nil when no device is connected.
func (h *Hub) RequestUserAcks(userID, event string, payload any, onAck func(deviceID string)) (stop func()) {
	return h.requestAcks(h.registry.findByUsers([]string{userID}), event, payload, onAck)
}

// RequestDeviceAck is RequestUserAcks for one device. It uses the device's newest connection; an
// older one is usually dead but not yet timed out.
func (h *Hub) RequestDeviceAck(deviceID, event string, payload any, onAck func(deviceID string)) (stop func()) {
	connections := h.registry.findByDevice(deviceID)
	return h.requestAcks(connections[max(0, len(connections)-1):], event, payload, onAck)
}

func (h *Hub) requestAcks(connections []*connection, event string, payload any, onAck func(deviceID string)) (stop func()) {
	if len(connections) == 0 {
		return nil
	}
	ackID := connections[0].client.Nsp().Ids()
	packet, err := encodeEvent(strconv.FormatUint(ackID, 10), event, payload)
	if err != nil {
		h.options.Logger.Error("socket event was not sent", "error", err)
		return nil
	}
	for _, connection := range connections {
		connection.client.Acks().Store(ackID, func([]any, error) { onAck(connection.identity.DeviceID) })
		connection.send(packet)
	}
	return func() {
		for _, connection := range connections {
			connection.client.Acks().Delete(ackID)
		}
	}
}

// encodeEvent returns an EVENT packet for the main namespace. ackID may be empty. The library's
// encoder is not used because it drops marshalling errors and sends an empty packet.
func encodeEvent(ackID, event string, payload any) ([]byte, error) {
	// An Engine.IO MESSAGE that holds a Socket.IO EVENT.
	const packetTypes = "42"
	arguments, err := json.Marshal([]any{event, payload})
	if err != nil {
		return nil, fmt.Errorf("encode payload of event %q: %w", event, err)
	}
	return slices.Concat([]byte(packetTypes+ackID), arguments), nil
}
