// Package inbox receives the dev server's mail, SMS and pushes, and shows them.
package inbox

import (
	"context"
	"log/slog"
	"regexp"
	"sync"

	"github.com/emersion/go-smtp"

	"nangan.app/server/internal/mail"
	"nangan.app/server/internal/sms"
)

var (
	linkPattern = regexp.MustCompile(`https?://\S+`)
	codePattern = regexp.MustCompile(`\d{6}`)
)

// Mail is a received mail with its first link.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Text    string `json:"text"`
	Link    string `json:"link"`
}

// SMS is a received text message with its code.
type SMS struct {
	To   string `json:"to"`
	Text string `json:"text"`
	Code string `json:"code"`
}

// Contents lists what an inbox has received, oldest first.
type Contents struct {
	Mails  []Mail `json:"mails"`
	SMS    []SMS  `json:"sms"`
	Pushes []Push `json:"pushes"`
}

// Inbox keeps messages in memory. It is safe for concurrent use.
type Inbox struct {
	// MailSender is the production SMTP sender, connected to this inbox's SMTP server.
	MailSender mail.Sender
	// SMSSender is a fake that records and logs each message.
	SMSSender sms.Sender

	logger     *slog.Logger
	smtpServer *smtp.Server
	mutex      sync.Mutex
	contents   Contents
}

// Start returns an empty inbox with an SMTP server on a free loopback port. The caller must Close it.
func Start(logger *slog.Logger) (*Inbox, error) {
	inbox := &Inbox{logger: logger}
	inbox.SMSSender = fakeSMSSender{inbox}
	return inbox, inbox.startSMTPServer()
}

// Close stops the SMTP server.
func (inbox *Inbox) Close() error {
	return inbox.smtpServer.Close()
}

// GetContents returns a copy of the received messages.
func (inbox *Inbox) GetContents() Contents {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	return Contents{
		Mails:  append([]Mail{}, inbox.contents.Mails...),
		SMS:    append([]SMS{}, inbox.contents.SMS...),
		Pushes: append([]Push{}, inbox.contents.Pushes...),
	}
}

func (inbox *Inbox) addMail(received Mail) {
	received.Link = linkPattern.FindString(received.Text)
	inbox.logger.Info("mail received", "to", received.To, "link", received.Link)
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	inbox.contents.Mails = append(inbox.contents.Mails, received)
}

type fakeSMSSender struct {
	inbox *Inbox
}

func (sender fakeSMSSender) Send(ctx context.Context, message sms.Message) error {
	received := SMS{To: message.To, Text: message.Text, Code: codePattern.FindString(message.Text)}
	sender.inbox.logger.InfoContext(ctx, "SMS received", "to", received.To, "code", received.Code)
	sender.inbox.mutex.Lock()
	defer sender.inbox.mutex.Unlock()
	sender.inbox.contents.SMS = append(sender.inbox.contents.SMS, received)
	return nil
}
