package mail_test

import (
	"crypto/tls"
	"io"
	"log"
	"net"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/mail"
)

var message = mail.Message{To: "lek@nangan.test", Subject: "Verify", Text: "Open the link"}

// smtpSession requires the password "smtp-password" and passes on each message's source.
type smtpSession struct {
	sources         chan string
	isAuthenticated bool
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Rcpt(string, *smtp.RcptOptions) error { return nil }
func (*smtpSession) AuthMechanisms() []string             { return []string{sasl.Plain} }

func (session *smtpSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, _, password string) error {
		if password != "smtp-password" {
			return smtp.ErrAuthFailed
		}
		session.isAuthenticated = true
		return nil
	}), nil
}

func (session *smtpSession) Mail(string, *smtp.MailOptions) error {
	if !session.isAuthenticated {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (session *smtpSession) Data(reader io.Reader) error {
	source, err := io.ReadAll(reader)
	session.sources <- string(source)
	return err
}

// startSMTPServer returns working options for a server with serverEncryption, and what it receives.
func startSMTPServer(t *testing.T, serverEncryption mail.Encryption) (mail.SMTPOptions, chan string) {
	// httptest supplies a certificate for 127.0.0.1 and a client configuration that trusts it.
	certificateSource := httptest.NewTLSServer(http.NotFoundHandler())
	certificateSource.Close()
	serverTLS := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	rootCertificates := certificateSource.Client().Transport.(*http.Transport).TLSClientConfig.RootCAs

	sources := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{sources: sources}, nil
	}))
	server.ErrorLog = log.New(io.Discard, "", 0)
	server.AllowInsecureAuth = true
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	if serverEncryption == mail.EncryptionStartTLS {
		server.TLSConfig = serverTLS
	}
	if serverEncryption == mail.EncryptionImplicit {
		listener = tls.NewListener(listener, serverTLS)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { _ = server.Close() })

	return mail.SMTPOptions{
		Host:       "127.0.0.1",
		Port:       listener.Addr().(*net.TCPAddr).Port,
		Username:   "nangan",
		Password:   "smtp-password",
		From:       "Nangan <no-reply@nangan.test>",
		Encryption: serverEncryption,
		TLSConfig:  &tls.Config{ServerName: "127.0.0.1", RootCAs: rootCertificates},
	}, sources
}

func TestSendDeliversOverTLSWithAuthentication(t *testing.T) {
	for _, encryption := range []mail.Encryption{mail.EncryptionStartTLS, mail.EncryptionImplicit} {
		t.Run(string(encryption), func(t *testing.T) {
			options, sources := startSMTPServer(t, encryption)

			require.NoError(t, mail.NewSMTPSender(options).Send(t.Context(), message))

			source := <-sources
			require.Contains(t, source, "To: <lek@nangan.test>\r\n")
			require.Contains(t, source, "Subject: Verify\r\n")
			require.Contains(t, source, "\r\n\r\nOpen the link")
		})
	}
}

func TestSendRefusesAServerWithoutTLSByDefault(t *testing.T) {
	options, sources := startSMTPServer(t, mail.EncryptionNone)
	options.Encryption = ""

	err := mail.NewSMTPSender(options).Send(t.Context(), message)

	require.ErrorContains(t, err, "STARTTLS")
	require.Empty(t, sources)
}

func TestSendRefusesAnUntrustedCertificate(t *testing.T) {
	options, _ := startSMTPServer(t, mail.EncryptionStartTLS)
	options.TLSConfig = nil

	err := mail.NewSMTPSender(options).Send(t.Context(), message)

	require.ErrorContains(t, err, "certificate")
}

func TestSendReportsARefusedPasswordWithoutQuotingIt(t *testing.T) {
	options, _ := startSMTPServer(t, mail.EncryptionStartTLS)
	options.Password = "outdated-password"

	err := mail.NewSMTPSender(options).Send(t.Context(), message)

	require.ErrorContains(t, err, "Authentication failed")
	require.NotContains(t, err.Error(), "outdated-password")
}

func TestSendRefusesAHeaderInTheRecipient(t *testing.T) {
	options, sources := startSMTPServer(t, mail.EncryptionStartTLS)

	err := mail.NewSMTPSender(options).Send(t.Context(), mail.Message{To: "lek@nangan.test\r\nBcc: pim@nangan.test"})

	require.ErrorContains(t, err, "recipient")
	require.Empty(t, sources)
}
