package sms_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/sms"
)

var message = sms.Message{To: "+66812345678", Text: `รหัส "123456"`}

func startGateway(t *testing.T, handler http.HandlerFunc) *httptest.Server {
	gateway := httptest.NewServer(handler)
	t.Cleanup(gateway.Close)
	return gateway
}

func TestSendPostsJSONWithTheBearerToken(t *testing.T) {
	bodies := make(chan []byte, 1)
	gateway := startGateway(t, func(writer http.ResponseWriter, request *http.Request) {
		assert.Equal(t, http.MethodPost, request.Method)
		assert.Equal(t, "Bearer gateway-token", request.Header.Get("Authorization"))
		assert.Equal(t, "application/json", request.Header.Get("Content-Type"))
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		bodies <- body
		writer.WriteHeader(http.StatusAccepted)
	})

	err := sms.NewGatewaySender(gateway.URL, "gateway-token").Send(t.Context(), message)

	require.NoError(t, err)
	require.JSONEq(t, `{"to": "+66812345678", "text": "รหัส \"123456\""}`, string(<-bodies))
}

func TestSendReportsARefusal(t *testing.T) {
	gateway := startGateway(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusPaymentRequired)
	})

	err := sms.NewGatewaySender(gateway.URL, "gateway-token").Send(t.Context(), message)

	require.ErrorContains(t, err, "status 402")
}

func TestSendDoesNotFollowARedirect(t *testing.T) {
	gateway := startGateway(t, func(writer http.ResponseWriter, request *http.Request) {
		if request.URL.Path != "/login" {
			http.Redirect(writer, request, "/login", http.StatusFound)
		}
	})

	err := sms.NewGatewaySender(gateway.URL, "gateway-token").Send(t.Context(), message)

	require.ErrorContains(t, err, "status 302")
}

func TestSendErrorOmitsTheGatewayURL(t *testing.T) {
	gateway := startGateway(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := sms.NewGatewaySender(gateway.URL+"?key=secret-key", "gateway-token").Send(t.Context(), message)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "secret-key")
}
