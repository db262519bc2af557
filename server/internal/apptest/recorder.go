package apptest

import (
	"context"
	"net/url"
	"regexp"
	"slices"
	"sync"

	"github.com/stretchr/testify/require"
)

var (
	linkPattern    = regexp.MustCompile(`https?://\S+`)
	smsCodePattern = regexp.MustCompile(`\d{6}`)
)

// Recorder is a mail or SMS sender that keeps its messages. It is safe for concurrent use.
type Recorder[Message any] struct {
	mutex    sync.Mutex
	messages []Message
	err      error
}

// Send records message, or returns the error given to SetError.
func (recorder *Recorder[Message]) Send(_ context.Context, message Message) error {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	if recorder.err == nil {
		recorder.messages = append(recorder.messages, message)
	}
	return recorder.err
}

// SetError makes Send fail with err. nil makes it succeed again.
func (recorder *Recorder[Message]) SetError(err error) {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	recorder.err = err
}

// ListMessages returns the recorded messages, oldest first.
func (recorder *Recorder[Message]) ListMessages() []Message {
	recorder.mutex.Lock()
	defer recorder.mutex.Unlock()
	return slices.Clone(recorder.messages)
}

// GetLastLink returns the link in the latest mail, after any recovery mail has been sent.
func (server *Server) GetLastLink() *url.URL {
	server.t.Helper()
	server.Accounts.WaitForRecoveryMails()
	messages := server.Mail.ListMessages()
	require.NotEmpty(server.t, messages, "no mail was sent")
	link, err := url.Parse(linkPattern.FindString(messages[len(messages)-1].Text))
	require.NoError(server.t, err)
	return link
}

// GetLastToken returns the token of GetLastLink.
func (server *Server) GetLastToken() string {
	server.t.Helper()
	return server.GetLastLink().Query().Get("token")
}

// GetLastSMSCode returns the code in the latest SMS.
func (server *Server) GetLastSMSCode() string {
	server.t.Helper()
	messages := server.SMS.ListMessages()
	require.NotEmpty(server.t, messages, "no SMS was sent")
	return smsCodePattern.FindString(messages[len(messages)-1].Text)
}
