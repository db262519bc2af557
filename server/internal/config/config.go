// Package config reads the server's settings from NANGAN_* environment variables.
// docs/configuration.md describes each one.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"reflect"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"

	"nangan.app/server/internal/link"
	"nangan.app/server/internal/mail"
)

// Config holds the production server's settings.
type Config struct {
	Address        string     `env:"NANGAN_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress string     `env:"NANGAN_METRICS_ADDRESS"`
	PublicURL      string     `env:"NANGAN_PUBLIC_URL,notEmpty"`
	DataDirectory  string     `env:"NANGAN_DATA_DIRECTORY,notEmpty"`
	TrustedProxies []string   `env:"NANGAN_TRUSTED_PROXIES"`
	LogLevel       slog.Level `env:"NANGAN_LOG_LEVEL" envDefault:"info"`

	SMTPHost       string          `env:"NANGAN_SMTP_HOST,notEmpty"`
	SMTPPort       uint16          `env:"NANGAN_SMTP_PORT" envDefault:"587"`
	SMTPEncryption mail.Encryption `env:"NANGAN_SMTP_ENCRYPTION" envDefault:"starttls"`
	SMTPUsername   string          `env:"NANGAN_SMTP_USERNAME"`
	SMTPPassword   string          `env:"NANGAN_SMTP_PASSWORD"`
	MailFrom       string          `env:"NANGAN_MAIL_FROM,notEmpty"`

	SMSGatewayURL   string `env:"NANGAN_SMS_GATEWAY_URL,notEmpty"`
	SMSGatewayToken string `env:"NANGAN_SMS_GATEWAY_TOKEN,notEmpty"`

	PushRelayURL   string `env:"NANGAN_PUSH_RELAY_URL"`
	PushRelayToken string `env:"NANGAN_PUSH_RELAY_TOKEN"`

	SummarizerURL     string        `env:"NANGAN_SUMMARIZER_URL"`
	SummarizerModel   string        `env:"NANGAN_SUMMARIZER_MODEL"`
	SummarizerAPIKey  string        `env:"NANGAN_SUMMARIZER_API_KEY"`
	SummarizerTimeout time.Duration `env:"NANGAN_SUMMARIZER_TIMEOUT" envDefault:"90s"`

	DesktopDirectory string `env:"NANGAN_DESKTOP_DIRECTORY"`

	AllowedDomains DomainList `env:"NANGAN_LINK_ALLOW_LIST_FILE"`
	BlockedDomains DomainList `env:"NANGAN_LINK_BLOCK_LIST_FILE"`

	ICE
	Limits
}

// DomainList holds the domains in the file that a variable names.
type DomainList []string

// UnmarshalText reads the file at path.
func (list *DomainList) UnmarshalText(path []byte) (err error) {
	*list, err = link.ReadDomainList(string(path))
	return err
}

// Load reads the settings from environment. Its error names the missing or invalid variables.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, nameVariables(err)
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	for index, proxy := range config.TrustedProxies {
		config.TrustedProxies[index] = strings.TrimSpace(proxy)
	}
	return config, config.validate()
}

// nameVariables replaces the Go field name in each parse error with the variable's name.
func nameVariables(err error) error {
	aggregateError, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return err
	}
	var causes []error
	for _, cause := range aggregateError.Errors {
		if parseError, ok := errors.AsType[env.ParseError](cause); ok {
			field, _ := reflect.TypeFor[Config]().FieldByName(parseError.Name)
			variable, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			cause = fmt.Errorf("%s: %w", variable, parseError.Err)
		}
		causes = append(causes, cause)
	}
	return errors.Join(causes...)
}
