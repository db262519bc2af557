// Package webhook posts JSON to a service of the operator, such as the SMS gateway or the push relay.
package webhook

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

const (
	timeout = 10 * time.Second
	// maxIdleConnectionCount lets every concurrent caller keep its connection.
	maxIdleConnectionCount = 16
	maxResponseBytes       = 64 << 10
)

// Client posts to one URL. It is safe for concurrent use.
type Client struct {
	serviceName string
	serviceURL  string
	token       string
	httpClient  *http.Client
}

// NewClient returns a client that authenticates with the bearer token. Its errors name serviceName.
func NewClient(serviceName, serviceURL, token string) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	return &Client{serviceName: serviceName, serviceURL: serviceURL, token: token, httpClient: &http.Client{
		Timeout:   timeout,
		Transport: transport,
		// A followed redirect can turn the POST into a GET whose 200 would look like a delivery.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// Post sends payload as JSON. Any status other than 2xx is an error.
func (client *Client) Post(ctx context.Context, payload any) error {
	body, err := json.Marshal(payload)
	if err != nil {
		return fmt.Errorf("encode %s request: %w", client.serviceName, err)
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, client.serviceURL, bytes.NewReader(body))
	if err != nil {
		return fmt.Errorf("build %s request: %w", client.serviceName, removeURL(err))
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Authorization", "Bearer "+client.token)

	response, err := client.httpClient.Do(request)
	if err != nil {
		return fmt.Errorf("post to %s: %w", client.serviceName, removeURL(err))
	}
	defer func() { _ = response.Body.Close() }()
	// The connection is reused only after its response has been read.
	_, _ = io.CopyN(io.Discard, response.Body, maxResponseBytes)
	if response.StatusCode < http.StatusOK || response.StatusCode >= http.StatusMultipleChoices {
		return fmt.Errorf("%s responded with status %d", client.serviceName, response.StatusCode)
	}
	return nil
}

// removeURL keeps the service's URL, which can hold a key, out of the logs.
func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
