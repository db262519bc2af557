package pages_test

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
)

func TestTheComputerClientIsServedUnderAStrictPolicy(t *testing.T) {
	directory := t.TempDir()
	client := apptest.Start(t, func(options *app.Options) { options.DesktopDirectory = directory }).NewClient("")
	require.NoError(t, os.WriteFile(filepath.Join(directory, "index.html"), []byte("client"), 0o600))

	for _, path := range []string{"/app", "/app/"} {
		response := client.Request(http.MethodGet, path, nil)

		require.Equal(t, "client", string(response.Body))
		require.Contains(t, response.Header.Get("Content-Security-Policy"), "default-src 'none'; script-src 'self';")
	}
}

func TestASharedLinkOffersTheAppLinkInTheBrowsersLanguage(t *testing.T) {
	client := apptest.Start(t).NewClient("").WithHeader("Accept-Language", "en-GB,en;q=0.9")

	page := string(client.Request(http.MethodGet, "/open/invite/ABC234", nil).Body)

	require.Contains(t, page, `href="nangan://invite/ABC234">Open in Nangan<`)
}
