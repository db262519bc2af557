// Package mail sends plain-text mail by SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const timeout = 10 * time.Second

// Message is one mail to one recipient.
type Message struct {
	To      string
	Subject string
	Text    string
}

// Sender delivers mail. Send returns after the mail server has accepted the message.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// Encryption selects how the SMTP connection is secured.
type Encryption string

// The encryption modes. Package config refuses EncryptionNone.
const (
	EncryptionStartTLS Encryption = "starttls"
	EncryptionImplicit Encryption = "implicit"
	EncryptionNone     Encryption = "none"
)

// SMTPOptions configures an SMTPSender.
type SMTPOptions struct {
	Host string
	Port int
	// Username is empty for a server that needs no authentication.
	Username string
	Password string
	From     string
	// Encryption defaults to mandatory STARTTLS.
	Encryption Encryption
	// TLSConfig defaults to verifying Host against the system's root certificates.
	TLSConfig *tls.Config
}

// SMTPSender opens one SMTP connection for each message. It is safe for concurrent use.
type SMTPSender struct {
	options SMTPOptions
}

// NewSMTPSender returns a sender. It does not connect.
func NewSMTPSender(options SMTPOptions) *SMTPSender {
	return &SMTPSender{options: options}
}

// Send implements Sender.
func (sender *SMTPSender) Send(ctx context.Context, message Message) error {
	mimeMessage := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := mimeMessage.From(sender.options.From); err != nil {
		return fmt.Errorf("set sender address: %w", err)
	}
	if err := mimeMessage.To(message.To); err != nil {
		return fmt.Errorf("set recipient address: %w", err)
	}
	mimeMessage.Subject(message.Subject)
	mimeMessage.SetBodyString(gomail.TypeTextPlain, message.Text)

	client, err := gomail.NewClient(sender.options.Host, buildClientOptions(sender.options)...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, mimeMessage); err != nil {
		return fmt.Errorf("send mail through %s: %w", client.ServerAddr(), err)
	}
	return nil
}

func buildClientOptions(options SMTPOptions) []gomail.Option {
	clientOptions := []gomail.Option{gomail.WithPort(options.Port), gomail.WithTimeout(timeout)}
	switch options.Encryption {
	case EncryptionImplicit:
		clientOptions = append(clientOptions, gomail.WithSSL())
	case EncryptionNone:
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		clientOptions = append(clientOptions, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if options.TLSConfig != nil {
		clientOptions = append(clientOptions, gomail.WithTLSConfig(options.TLSConfig))
	}
	if options.Username != "" {
		clientOptions = append(clientOptions, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(options.Username), gomail.WithPassword(options.Password))
	}
	return clientOptions
}
