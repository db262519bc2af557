package config_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/config"
)

func TestICEURLsAreTrimmed(t *testing.T) {
	ice, err := config.LoadICE(map[string]string{"NANGAN_TURN_URLS": "turn:a.test:3478, turns:a.test:5349", "NANGAN_TURN_SECRET": "secret"})

	require.NoError(t, err)
	require.Equal(t, []string{"turn:a.test:3478", "turns:a.test:5349"}, ice.TURNURLs)
}

func TestInvalidICESettingIsNamed(t *testing.T) {
	for variable, value := range map[string]string{
		"NANGAN_STUN_URLS": "https://a.test", "NANGAN_TURN_URLS": "turn:a.test", "NANGAN_TURN_SECRET": "secret", "NANGAN_ICE_RELAY_ONLY": "true",
	} {
		_, err := config.LoadICE(map[string]string{variable: value})

		require.ErrorContains(t, err, variable)
	}
}
