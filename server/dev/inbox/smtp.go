package inbox

import (
	"fmt"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"strings"

	"github.com/emersion/go-smtp"

	"nangan.app/server/internal/mail"
)

func (inbox *Inbox) startSMTPServer() error {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		return fmt.Errorf("listen for SMTP: %w", err)
	}
	inbox.smtpServer = smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{inbox: inbox}, nil
	}))
	go func() {
		if err := inbox.smtpServer.Serve(listener); err != nil {
			inbox.logger.Error("SMTP server failed", "error", err)
		}
	}()
	inbox.MailSender = mail.NewSMTPSender(mail.SMTPOptions{
		Host:       "127.0.0.1",
		Port:       listener.Addr().(*net.TCPAddr).Port,
		From:       "Nangan <no-reply@nangan.test>",
		Encryption: mail.EncryptionNone,
	})
	return nil
}

// smtpSession accepts the single-part, quoted-printable messages that package mail sends.
type smtpSession struct {
	inbox     *Inbox
	recipient string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (session *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	session.recipient = recipient
	return nil
}

func (session *smtpSession) Data(reader io.Reader) error {
	message, err := netmail.ReadMessage(reader)
	if err != nil {
		return fmt.Errorf("read headers: %w", err)
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	if err != nil {
		return fmt.Errorf("decode subject: %w", err)
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return fmt.Errorf("decode body: %w", err)
	}
	text := strings.ReplaceAll(string(body), "\r\n", "\n")
	session.inbox.addMail(Mail{To: session.recipient, Subject: subject, Text: text})
	return nil
}
