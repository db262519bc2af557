package config_test

import (
	"os"
	"strings"
	"testing"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/config"
	"nangan.app/server/internal/ratelimit"
)

func newRequiredEnvironment() map[string]string {
	return map[string]string{
		"NANGAN_PUBLIC_URL":        "https://chat.example.com",
		"NANGAN_DATA_DIRECTORY":    "/var/lib/nangan",
		"NANGAN_SMTP_HOST":         "smtp.example.com",
		"NANGAN_MAIL_FROM":         "Nangan <no-reply@example.com>",
		"NANGAN_SMS_GATEWAY_URL":   "https://sms.example.com/messages",
		"NANGAN_SMS_GATEWAY_TOKEN": "gateway-token",
	}
}

func loadWithVariable(variable, value string) (config.Config, error) {
	environment := newRequiredEnvironment()
	environment[variable] = value
	return config.Load(environment)
}

func TestLoadNamesEveryMissingVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for variable := range newRequiredEnvironment() {
		require.ErrorContains(t, err, variable)
	}
}

func TestLoadNamesAnInvalidVariable(t *testing.T) {
	for variable, value := range map[string]string{
		"NANGAN_PUBLIC_URL":      "chat.example.com",
		"NANGAN_SMS_GATEWAY_URL": "http://sms.example.com",
		"NANGAN_SMTP_ENCRYPTION": "none",
		"NANGAN_SMTP_PORT":       "70000",
		"NANGAN_SMTP_USERNAME":   "user-without-password",
		"NANGAN_MAIL_FROM":       "Nangan",
		"NANGAN_TRUSTED_PROXIES": "proxy.example.com",
		"NANGAN_LOG_LEVEL":       "verbose",
		"NANGAN_LIMIT_SMS_CODES": "5 per hour",
	} {
		t.Run(variable, func(t *testing.T) {
			_, err := loadWithVariable(variable, value)

			require.ErrorContains(t, err, variable)
		})
	}
}

func TestLoadRemovesThePublicURLsTrailingSlash(t *testing.T) {
	settings, err := loadWithVariable("NANGAN_PUBLIC_URL", "https://chat.example.com/")

	require.NoError(t, err)
	require.Equal(t, "https://chat.example.com", settings.PublicURL)
}

func TestLoadTrimsTrustedProxies(t *testing.T) {
	settings, err := loadWithVariable("NANGAN_TRUSTED_PROXIES", "127.0.0.1, 10.0.0.0/8")

	require.NoError(t, err)
	require.Equal(t, []string{"127.0.0.1", "10.0.0.0/8"}, settings.TrustedProxies)
}

func TestLoadReadsARateLimit(t *testing.T) {
	settings, err := loadWithVariable("NANGAN_LIMIT_SMS_CODES", "3/30m")

	require.NoError(t, err)
	require.Equal(t, ratelimit.Limit{Count: 3, Window: 30 * time.Minute}, settings.SMSCodes)
}

func TestExampleFileAndDocumentationListEveryVariable(t *testing.T) {
	example, err := os.ReadFile("../../.env.example")
	require.NoError(t, err)
	documentation, err := os.ReadFile("../../../docs/configuration.md")
	require.NoError(t, err)
	fields, err := env.GetFieldParams(&config.Config{})
	require.NoError(t, err)

	require.Len(t, fields, strings.Count(string(example), "\nNANGAN_"))
	for _, field := range fields {
		require.Contains(t, string(example), "\n"+field.Key+"="+field.DefaultValue)
		require.Contains(t, string(documentation), "`"+field.Key+"`")
	}
}
