package config

import (
	"github.com/caarlos0/env/v11"

	"nangan.app/server/internal/ratelimit"
)

// Limits holds the rate limits. Those per address leave room for a crew behind one site router.
type Limits struct {
	SignUpsPerAddress       ratelimit.Limit `env:"NANGAN_LIMIT_SIGN_UPS_PER_ADDRESS" envDefault:"200/1h"`
	FailedSignIns           ratelimit.Limit `env:"NANGAN_LIMIT_FAILED_SIGN_INS" envDefault:"10/15m"`
	FailedSignInsPerAddress ratelimit.Limit `env:"NANGAN_LIMIT_FAILED_SIGN_INS_PER_ADDRESS" envDefault:"400/15m"`
	RecoveriesPerAddress    ratelimit.Limit `env:"NANGAN_LIMIT_RECOVERIES_PER_ADDRESS" envDefault:"200/1h"`
	MailsPerRecipient       ratelimit.Limit `env:"NANGAN_LIMIT_MAILS_PER_RECIPIENT" envDefault:"10/1h"`
	SMSCodes                ratelimit.Limit `env:"NANGAN_LIMIT_SMS_CODES" envDefault:"5/1h"`
	PhoneLookups            ratelimit.Limit `env:"NANGAN_LIMIT_PHONE_LOOKUPS" envDefault:"100/24h"`
	Writes                  ratelimit.Limit `env:"NANGAN_LIMIT_WRITES" envDefault:"2000/1m"`
	Messages                ratelimit.Limit `env:"NANGAN_LIMIT_MESSAGES" envDefault:"1200/1m"`
	Uploads                 ratelimit.Limit `env:"NANGAN_LIMIT_UPLOADS" envDefault:"1000/1h"`
	Reports                 ratelimit.Limit `env:"NANGAN_LIMIT_REPORTS" envDefault:"50/24h"`
	DesktopLinksPerAddress  ratelimit.Limit `env:"NANGAN_LIMIT_DESKTOP_LINKS_PER_ADDRESS" envDefault:"600/1h"`
}

// LoadLimits reads only the rate limits from environment, for entry points that need no other
// variable. An empty environment gives the defaults.
func LoadLimits(environment map[string]string) (Limits, error) {
	limits, err := env.ParseAsWithOptions[Limits](env.Options{Environment: environment})
	return limits, nameVariables(err)
}
