package apptest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
)

// Client sends requests with one session's token.
type Client struct {
	// ID is the user's ID.
	ID       string
	DeviceID string
	Token    string
	Email    string
	Phone    string
	// Header is added to every request.
	Header http.Header

	t          testing.TB
	baseURL    string
	httpClient *http.Client
}

// Response is a complete HTTP response.
type Response struct {
	Status int
	Body   []byte
	Header http.Header

	t testing.TB
}

// NewClient returns a client that sends token, or no Authorization header when token is empty.
func (server *Server) NewClient(token string) *Client {
	return NewRemoteClient(server.t, server.URL, token)
}

// NewRemoteClient is Server.NewClient for a server that the test started in another way.
func NewRemoteClient(t testing.TB, baseURL, token string) *Client {
	// An idle connection would delay the server's shutdown.
	httpClient := &http.Client{Transport: &http.Transport{DisableKeepAlives: true}}
	return &Client{Token: token, Header: http.Header{}, t: t, baseURL: baseURL, httpClient: httpClient}
}

// Request sends body as JSON. It sends url.Values as a form and json.RawMessage verbatim.
func (client *Client) Request(method, path string, body any) Response {
	client.t.Helper()
	content, contentType := client.encodeBody(body)
	request, err := http.NewRequestWithContext(client.t.Context(), method, client.baseURL+path, bytes.NewReader(content))
	require.NoError(client.t, err)
	request.Header = client.Header.Clone()
	if body != nil && request.Header.Get("Content-Type") == "" {
		request.Header.Set("Content-Type", contentType)
	}
	if client.Token != "" {
		request.Header.Set("Authorization", "Bearer "+client.Token)
	}

	response, err := client.httpClient.Do(request)
	require.NoError(client.t, err)
	defer func() { _ = response.Body.Close() }()
	responseBody, err := io.ReadAll(response.Body)
	require.NoError(client.t, err)
	return Response{Status: response.StatusCode, Body: responseBody, Header: response.Header, t: client.t}
}

func (client *Client) encodeBody(body any) (content []byte, contentType string) {
	client.t.Helper()
	switch value := body.(type) {
	case nil:
		return nil, ""
	case url.Values:
		return []byte(value.Encode()), "application/x-www-form-urlencoded"
	case json.RawMessage:
		return value, "application/json"
	default:
		content, err := json.Marshal(body)
		require.NoError(client.t, err)
		return content, "application/json"
	}
}

// RequireOK fails the test unless the status is 2xx.
func (response Response) RequireOK() {
	response.t.Helper()
	require.Equal(response.t, 2, response.Status/100, "expected 2xx, got %d: %s", response.Status, response.Body)
}

// RequireError fails the test unless the response is this error, and returns the error.
func (response Response) RequireError(expectedStatus int, expectedCode api.ErrorCode) api.Error {
	response.t.Helper()
	require.Equal(response.t, expectedStatus, response.Status, "body: %s", response.Body)
	var body api.Error
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	require.Equal(response.t, expectedCode, body.Code, "body: %s", response.Body)
	return body
}

// Decode requires a 2xx status and returns the JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireOK()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}
