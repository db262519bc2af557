package summarizer

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"
)

const maxReplyBytes = 256 << 10

// Config locates the model server. No field has a default.
type Config struct {
	// BaseURL is the address before "/chat/completions"; it usually ends in "/v1".
	BaseURL string
	Model   string
	// APIKey is optional. It is sent as a bearer token.
	APIKey string
	// Timeout bounds one whole request, including the reply body.
	Timeout time.Duration
}

// Client is the Summarizer for the chat-completions protocol. It is safe for concurrent use.
type Client struct {
	config     Config
	endpoint   string
	httpClient *http.Client
}

// NewClient validates config. It opens no connection.
func NewClient(config Config) (*Client, error) {
	baseURL, err := url.Parse(config.BaseURL)
	if err != nil || baseURL.Host == "" || (baseURL.Scheme != "http" && baseURL.Scheme != "https") {
		return nil, errors.New("summarizer BaseURL must be an absolute http or https URL")
	}
	if config.Model == "" {
		return nil, errors.New("summarizer Model must not be empty")
	}
	if config.Timeout <= 0 {
		return nil, fmt.Errorf("summarizer Timeout must be positive, not %s", config.Timeout)
	}
	return &Client{
		config:   config,
		endpoint: baseURL.JoinPath("chat/completions").String(),
		httpClient: &http.Client{
			Timeout: config.Timeout,
			// A redirect would send the transcript to an address that the operator did not set.
			CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
		},
	}, nil
}

// Summarize sends the last 500 lines, with the longest texts truncated to 40,000 code points
// in total. It returns ErrRefused, ErrTimeout, ErrUnavailable or ErrMalformedReply.
func (c *Client) Summarize(ctx context.Context, lines []Line, language Language) (string, error) {
	messages, err := buildMessages(lines, language)
	if err != nil {
		return "", err
	}
	body, err := json.Marshal(map[string]any{"model": c.config.Model, "messages": messages, "stream": false})
	if err != nil {
		return "", err
	}
	reply, err := c.postRequest(ctx, body)
	if err != nil {
		return "", err
	}
	return parseReply(reply)
}

func (c *Client) postRequest(ctx context.Context, body []byte) ([]byte, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, c.endpoint, bytes.NewReader(body))
	if err != nil {
		return nil, err
	}
	request.Header.Set("Content-Type", "application/json")
	if c.config.APIKey != "" {
		request.Header.Set("Authorization", "Bearer "+c.config.APIKey)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, classifyTransportError(err)
	}
	defer response.Body.Close()
	if response.StatusCode >= http.StatusInternalServerError {
		return nil, fmt.Errorf("%w: status %d", ErrUnavailable, response.StatusCode)
	}
	if response.StatusCode != http.StatusOK {
		return nil, fmt.Errorf("%w: status %d", ErrRefused, response.StatusCode)
	}
	reply, err := io.ReadAll(io.LimitReader(response.Body, maxReplyBytes+1))
	if err != nil {
		return nil, classifyTransportError(err)
	}
	if len(reply) > maxReplyBytes {
		return nil, fmt.Errorf("%w: body exceeds %d bytes", ErrMalformedReply, maxReplyBytes)
	}
	return reply, nil
}

func classifyTransportError(err error) error {
	if errors.Is(err, context.DeadlineExceeded) {
		return fmt.Errorf("%w: %w", ErrTimeout, err)
	}
	return fmt.Errorf("%w: %w", ErrUnavailable, err)
}

func parseReply(body []byte) (string, error) {
	var reply struct {
		Choices []struct {
			FinishReason string `json:"finish_reason"`
			Message      struct {
				Content string `json:"content"`
				Refusal string `json:"refusal"`
			} `json:"message"`
		} `json:"choices"`
	}
	if err := json.Unmarshal(body, &reply); err != nil {
		return "", fmt.Errorf("%w: %w", ErrMalformedReply, err)
	}
	if len(reply.Choices) == 0 {
		return "", fmt.Errorf("%w: choices is empty", ErrMalformedReply)
	}
	choice := reply.Choices[0]
	if choice.Message.Refusal != "" || choice.FinishReason == "content_filter" {
		return "", fmt.Errorf("%w: the model declined the content", ErrRefused)
	}
	summary := strings.TrimSpace(choice.Message.Content)
	if summary == "" {
		return "", fmt.Errorf("%w: content is empty", ErrMalformedReply)
	}
	return summary, nil
}
