// Package sockettest is a minimal Socket.IO client for tests of a running server.
//
// The client reads only inside its Read and Wait methods, where it also answers pings, so a
// client that is left alone behaves like a stalled peer.
package sockettest

import (
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

const readTimeout = 20 * time.Second

// Frame prefixes: the Engine.IO packet type, then for a message the Socket.IO packet type.
const (
	openPrefix         = "0"
	pingFrame          = "2"
	pongFrame          = "3"
	connectPrefix      = "40"
	eventPrefix        = "42"
	ackPrefix          = "43"
	connectErrorPrefix = "44"
)

// Client is one WebSocket connection. Its methods fail the test on an unexpected result.
type Client struct {
	t    testing.TB
	conn *websocket.Conn
}

// Event is one event received from the server.
type Event struct {
	Name    string
	Payload json.RawMessage
	// AckID is empty unless the server requested an acknowledgement.
	AckID string
}

// BuildURL returns the WebSocket address of the server at baseURL.
func BuildURL(baseURL string) string {
	return "ws" + strings.TrimPrefix(baseURL, "http") + "/socket.io/?EIO=4&transport=websocket"
}

// Dial connects to the server at baseURL (http://host:port) and authenticates with token.
func Dial(t testing.TB, baseURL, token string) *Client {
	t.Helper()
	client := Open(t, baseURL)
	client.SendConnect(token)
	client.WaitForConnect()
	return client
}

// DialRefused returns the connect_error message with which the server refuses token.
func DialRefused(t testing.TB, baseURL, token string) string {
	t.Helper()
	client := Open(t, baseURL)
	defer client.Close()
	client.SendConnect(token)
	var refusal struct{ Message string }
	require.NoError(t, json.Unmarshal([]byte(client.readPacket(connectErrorPrefix)), &refusal))
	return refusal.Message
}

// Open completes the Engine.IO handshake without authenticating. The test's cleanup closes it.
func Open(t testing.TB, baseURL string) *Client {
	t.Helper()
	conn, response, err := websocket.DefaultDialer.Dial(BuildURL(baseURL), nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	client := &Client{t: t, conn: conn}
	t.Cleanup(client.Close)
	client.readPacket(openPrefix)
	return client
}

// SendConnect sends the CONNECT packet without waiting for the response.
func (c *Client) SendConnect(token string) {
	c.t.Helper()
	auth, err := json.Marshal(map[string]string{"token": token})
	require.NoError(c.t, err)
	c.SendFrame(connectPrefix + string(auth))
}

// WaitForConnect requires the next packet to be the server's acceptance of SendConnect.
func (c *Client) WaitForConnect() {
	c.t.Helper()
	c.readPacket(connectPrefix)
}

// SendFrame sends one text frame verbatim.
func (c *Client) SendFrame(frame string) {
	c.t.Helper()
	require.NoError(c.t, c.conn.WriteMessage(websocket.TextMessage, []byte(frame)))
}

// Ack acknowledges event.
func (c *Client) Ack(event Event) {
	c.t.Helper()
	require.NotEmpty(c.t, event.AckID, "event %q requests no acknowledgement", event.Name)
	c.SendFrame(ackPrefix + event.AckID + "[]")
}

// Emit sends an event without requesting an acknowledgement.
func (c *Client) Emit(name string, payload any) {
	c.t.Helper()
	c.sendEvent("", name, payload)
}

// EmitWithAck sends an event and returns its acknowledgement, which must be the next packet.
func (c *Client) EmitWithAck(name string, payload any) string {
	c.t.Helper()
	const ackID = "1"
	c.sendEvent(ackID, name, payload)
	var ack json.RawMessage
	require.NoError(c.t, json.Unmarshal([]byte(c.readPacket(ackPrefix+ackID)), &[]any{&ack}))
	return string(ack)
}

// Request is EmitWithAck for a connection that also receives events. It returns those that precede
// the acknowledgement.
func (c *Client) Request(name string, payload any) (ack json.RawMessage, events []Event) {
	c.t.Helper()
	const ackID = "1"
	c.sendEvent(ackID, name, payload)
	for {
		frame := c.readPacket("")
		if body, isAck := strings.CutPrefix(frame, ackPrefix+ackID); isAck {
			require.NoError(c.t, json.Unmarshal([]byte(body), &[]any{&ack}))
			return ack, events
		}
		events = append(events, c.decodeEvent(strings.TrimPrefix(frame, eventPrefix)))
	}
}

func (c *Client) sendEvent(ackID, name string, payload any) {
	c.t.Helper()
	arguments, err := json.Marshal([]any{name, payload})
	require.NoError(c.t, err)
	c.SendFrame(eventPrefix + ackID + string(arguments))
}

// ReadEvent returns the next event.
func (c *Client) ReadEvent() Event {
	c.t.Helper()
	return c.decodeEvent(c.readPacket(eventPrefix))
}

func (c *Client) decodeEvent(packet string) Event {
	c.t.Helper()
	body := strings.TrimLeft(packet, "0123456789")
	event := Event{AckID: strings.TrimSuffix(packet, body)}
	require.NoError(c.t, json.Unmarshal([]byte(body), &[]any{&event.Name, &event.Payload}))
	return event
}

// WaitForEvent discards events until one named name arrives, and returns it.
func (c *Client) WaitForEvent(name string) Event {
	c.t.Helper()
	for {
		if event := c.ReadEvent(); event.Name == name {
			return event
		}
	}
}

// WaitForClose reads until the server closes the connection and returns the frames it read.
func (c *Client) WaitForClose() []string {
	c.t.Helper()
	require.NoError(c.t, c.conn.SetReadDeadline(time.Now().Add(readTimeout)))
	var frames []string
	for {
		frame, err := c.readFrame()
		if netErr, ok := errors.AsType[net.Error](err); ok && netErr.Timeout() {
			require.FailNow(c.t, "connection is still open", "timeout: %s", readTimeout)
		}
		if err != nil {
			return frames
		}
		frames = append(frames, frame)
	}
}

// Close closes the connection without a closing handshake, like a lost network.
func (c *Client) Close() {
	_ = c.conn.Close()
}

// readPacket requires the next frame to start with expectedPrefix and returns the remainder.
func (c *Client) readPacket(expectedPrefix string) string {
	c.t.Helper()
	require.NoError(c.t, c.conn.SetReadDeadline(time.Now().Add(readTimeout)))
	frame, err := c.readFrame()
	require.NoError(c.t, err)
	packet, hasPrefix := strings.CutPrefix(frame, expectedPrefix)
	require.True(c.t, hasPrefix, "expected a frame with prefix %q, got %q", expectedPrefix, frame)
	return packet
}

// readFrame returns the next frame that is not a ping.
func (c *Client) readFrame() (string, error) {
	for {
		_, frame, err := c.conn.ReadMessage()
		if err != nil {
			return "", fmt.Errorf("read frame: %w", err)
		}
		if string(frame) != pingFrame {
			return string(frame), nil
		}
		if err := c.conn.WriteMessage(websocket.TextMessage, []byte(pongFrame)); err != nil {
			return "", fmt.Errorf("write pong: %w", err)
		}
	}
}
