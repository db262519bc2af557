package config

import (
	"errors"
	"fmt"
	netmail "net/mail"
	"net/netip"
	"net/url"
	"os"
	"path/filepath"
	"time"

	"nangan.app/server/internal/mail"
)

// maxSummarizerTimeout is how long the app waits for a summary.
const maxSummarizerTimeout = 2 * time.Minute

func (config Config) validate() error {
	causes := []error{
		validateSecureURL("NANGAN_PUBLIC_URL", config.PublicURL),
		validateSecureURL("NANGAN_SMS_GATEWAY_URL", config.SMSGatewayURL),
		config.ICE.validate(),
	}
	if config.SMTPEncryption != mail.EncryptionStartTLS && config.SMTPEncryption != mail.EncryptionImplicit {
		causes = append(causes, fmt.Errorf("NANGAN_SMTP_ENCRYPTION is %q, expected starttls or implicit",
			config.SMTPEncryption))
	}
	if (config.SMTPUsername == "") != (config.SMTPPassword == "") {
		causes = append(causes, errors.New("NANGAN_SMTP_USERNAME and NANGAN_SMTP_PASSWORD must be set together"))
	}
	if (config.PushRelayURL == "") != (config.PushRelayToken == "") {
		causes = append(causes, errors.New("NANGAN_PUSH_RELAY_URL and NANGAN_PUSH_RELAY_TOKEN must be set together"))
	}
	if config.PushRelayURL != "" {
		causes = append(causes, validateSecureURL("NANGAN_PUSH_RELAY_URL", config.PushRelayURL))
	}
	if (config.SummarizerURL == "") != (config.SummarizerModel == "") {
		causes = append(causes, errors.New("NANGAN_SUMMARIZER_URL and NANGAN_SUMMARIZER_MODEL must be set together"))
	}
	if config.SummarizerURL != "" {
		causes = append(causes, validateSecureURL("NANGAN_SUMMARIZER_URL", config.SummarizerURL))
	}
	if config.SummarizerTimeout <= 0 || config.SummarizerTimeout > maxSummarizerTimeout {
		causes = append(causes, fmt.Errorf("NANGAN_SUMMARIZER_TIMEOUT is %s, expected a positive duration of at most %s",
			config.SummarizerTimeout, maxSummarizerTimeout))
	}
	if config.DesktopDirectory != "" {
		if _, err := os.Stat(filepath.Join(config.DesktopDirectory, "index.html")); err != nil {
			causes = append(causes, fmt.Errorf("NANGAN_DESKTOP_DIRECTORY: %w", err))
		}
	}
	if _, err := netmail.ParseAddress(config.MailFrom); err != nil {
		causes = append(causes, fmt.Errorf("NANGAN_MAIL_FROM: %w", err))
	}
	for _, proxy := range config.TrustedProxies {
		causes = append(causes, validateProxy(proxy))
	}
	return errors.Join(causes...)
}

// validateSecureURL leaves value out of its error, because a URL can hold a key.
func validateSecureURL(variable, value string) error {
	parsed, err := url.Parse(value)
	if err == nil && parsed.Host != "" {
		if parsed.Scheme == "https" || parsed.Scheme == "http" && isLoopback(parsed.Hostname()) {
			return nil
		}
	}
	return fmt.Errorf("%s must be an https URL, or an http URL on a loopback address", variable)
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || err == nil && address.IsLoopback()
}

func validateProxy(proxy string) error {
	_, addressError := netip.ParseAddr(proxy)
	_, prefixError := netip.ParsePrefix(proxy)
	if addressError != nil && prefixError != nil {
		return fmt.Errorf("NANGAN_TRUSTED_PROXIES entry %q is not an IP address or CIDR range", proxy)
	}
	return nil
}
