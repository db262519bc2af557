package main

import (
	"bytes"
	"crypto/tls"
	"encoding/pem"
	"errors"
	"fmt"
	"io"
	"mime/quotedprintable"
	"net"
	"net/http"
	"net/http/httptest"
	"net/mail"
	"os"
	"path/filepath"
	"runtime"
	"sync/atomic"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const receiveTimeout = 30 * time.Second

// providers are local TLS endpoints for mail, SMS, the push relay and the model server. The
// channels carry the bodies that they receive.
type providers struct {
	// isDown makes every endpoint drop its connections.
	isDown                                atomic.Bool
	mails, texts, pushes, droppedRequests chan string
	// variables point the server at the endpoints.
	variables []string
}

func startProviders(t *testing.T) *providers {
	if runtime.GOOS != "linux" {
		t.Skip("trusting the test certificate needs SSL_CERT_FILE")
	}
	const capacity = 16
	endpoints := &providers{
		mails: make(chan string, capacity), texts: make(chan string, capacity),
		pushes: make(chan string, capacity), droppedRequests: make(chan string, capacity),
	}
	httpServer := httptest.NewTLSServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		switch {
		case endpoints.isDown.Load():
			endpoints.droppedRequests <- string(body)
			panic(http.ErrAbortHandler)
		case request.URL.Path == "/sms":
			endpoints.texts <- string(body)
		case request.URL.Path == "/push":
			endpoints.pushes <- string(body)
		default:
			_, _ = io.WriteString(writer, `{"choices":[{"message":{"content":"Concrete at 14:00"},"finish_reason":"stop"}]}`)
		}
	}))
	t.Cleanup(httpServer.Close)
	certificatePath := filepath.Join(t.TempDir(), "root.pem")
	require.NoError(t, os.WriteFile(certificatePath, pem.EncodeToMemory(&pem.Block{Type: "CERTIFICATE", Bytes: httpServer.Certificate().Raw}), 0o600))

	endpoints.variables = []string{
		"SSL_CERT_FILE=" + certificatePath,
		fmt.Sprint("NANGAN_SMTP_PORT=", endpoints.serveSMTP(t, httpServer.TLS.Certificates)),
		"NANGAN_SMS_GATEWAY_URL=" + httpServer.URL + "/sms",
		"NANGAN_PUSH_RELAY_URL=" + httpServer.URL + "/push",
		"NANGAN_PUSH_RELAY_TOKEN=relay-token",
		"NANGAN_SUMMARIZER_URL=" + httpServer.URL,
		"NANGAN_SUMMARIZER_MODEL=test",
	}
	return endpoints
}

// serveSMTP returns the port of a server with STARTTLS.
func (endpoints *providers) serveSMTP(t *testing.T, certificates []tls.Certificate) int {
	server := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		if endpoints.isDown.Load() {
			return nil, errors.Join(net.ErrClosed, connection.Conn().Close())
		}
		return mailSession(endpoints.mails), nil
	}))
	server.TLSConfig = &tls.Config{Certificates: certificates}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })
	return listener.Addr().(*net.TCPAddr).Port
}

// mailSession passes on the decoded text of each mail.
type mailSession chan<- string

func (mailSession) Reset()                               {}
func (mailSession) Logout() error                        { return nil }
func (mailSession) Mail(string, *smtp.MailOptions) error { return nil }
func (mailSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (session mailSession) Data(source io.Reader) error {
	message, err := mail.ReadMessage(source)
	if err != nil {
		return err
	}
	var text bytes.Buffer
	_, err = text.ReadFrom(quotedprintable.NewReader(message.Body))
	session <- text.String()
	return err
}

func receiveBody(t *testing.T, bodies <-chan string) (body string) {
	t.Helper()
	select {
	case body = <-bodies:
	case <-time.After(receiveTimeout):
		require.FailNow(t, "the endpoint received nothing", "timeout: %s", receiveTimeout)
	}
	return body
}
