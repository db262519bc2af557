// Package sms sends text messages through the operator's gateway.
package sms

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

const timeout = 10 * time.Second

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
	gatewayURL string
	token      string
	client     *http.Client
}

// NewGatewaySender returns a sender that authenticates to gatewayURL with the bearer token.
func NewGatewaySender(gatewayURL, token string) *GatewaySender {
	client := &http.Client{
		Timeout: timeout,
		// A followed redirect can turn the POST into a GET whose 200 would look like a delivery.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return &GatewaySender{gatewayURL: gatewayURL, token: token, client: client}
}

// Send implements Sender. Any status other than 2xx is an error.
func (sender *GatewaySender) Send(ctx context.Context, message Message) error {
	body, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode SMS: %w", err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, sender.gatewayURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build SMS gateway request: %w", removeURL(err))
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+sender.token)

	response, err := sender.client.Do(request)
	if err != nil {
		return fmt.Errorf("post to SMS gateway: %w", removeURL(err))
	}
	defer func() { _ = response.Body.Close() }()
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("SMS gateway responded with status %d", response.StatusCode)
	}
	return nil
}

// removeURL keeps the gateway's URL, which can hold a key, out of the logs.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
