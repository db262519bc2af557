package config

import (
	"errors"
	"fmt"
	"strings"

	"github.com/caarlos0/env/v11"
)

// ICE holds the servers through which call audio finds its way. There is no default server.
type ICE struct {
	STUNURLs []string `env:"NANGAN_STUN_URLS"`
	TURNURLs []string `env:"NANGAN_TURN_URLS"`
	// TURNSecret is coturn's static-auth-secret.
	TURNSecret  string `env:"NANGAN_TURN_SECRET"`
	IsRelayOnly bool   `env:"NANGAN_ICE_RELAY_ONLY"`
}

// LoadICE reads only the ICE settings from environment, like LoadLimits.
func LoadICE(environment map[string]string) (ICE, error) {
	ice, err := env.ParseAsWithOptions[ICE](env.Options{Environment: environment})
	if err != nil {
		return ICE{}, nameVariables(err)
	}
	return ice, ice.validate()
}

// validate also trims the URLs in place.
func (ice ICE) validate() error {
	causes := []error{
		validateICEURLs("NANGAN_STUN_URLS", "stun", ice.STUNURLs),
		validateICEURLs("NANGAN_TURN_URLS", "turn", ice.TURNURLs),
	}
	if (len(ice.TURNURLs) == 0) != (ice.TURNSecret == "") {
		causes = append(causes, errors.New("NANGAN_TURN_URLS and NANGAN_TURN_SECRET must be set together"))
	}
	if ice.IsRelayOnly && len(ice.TURNURLs) == 0 {
		causes = append(causes, errors.New("NANGAN_ICE_RELAY_ONLY needs NANGAN_TURN_URLS"))
	}
	return errors.Join(causes...)
}

func validateICEURLs(variable, scheme string, urls []string) error {
	for index := range urls {
		urls[index] = strings.TrimSpace(urls[index])
		actualScheme, address, _ := strings.Cut(urls[index], ":")
		if strings.TrimSuffix(actualScheme, "s") != scheme || address == "" || strings.Contains(address, "/") {
			return fmt.Errorf("%s entry %q must have the form %s:host:port or %[3]ss:host:port", variable, urls[index], scheme)
		}
	}
	return nil
}
