// Package sms sends text messages through the operator's gateway.
package sms

import (
	"context"

	"nangan.app/server/internal/webhook"
)

// Message is one text message. It is also the gateway's request body.
type Message struct {
	// To is an E.164 number.
	To   string `json:"to"`
	Text string `json:"text"`
}

// Sender delivers text messages. Send returns after the gateway has accepted the message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// GatewaySender posts each message as JSON. It is safe for concurrent use.
type GatewaySender struct {
	client *webhook.Client
}

// NewGatewaySender returns a sender that authenticates to gatewayURL with the bearer token.
func NewGatewaySender(gatewayURL, token string) *GatewaySender {
	return &GatewaySender{client: webhook.NewClient("SMS gateway", gatewayURL, token)}
}

// Send implements Sender. Any status other than 2xx is an error.
func (sender *GatewaySender) Send(ctx context.Context, outgoing Message) error {
	return sender.client.Post(ctx, outgoing)
}
