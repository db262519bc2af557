package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/config"
)

// startLimitedCrew returns a crew in which Lek has used the only write of this minute.
func startLimitedCrew(t *testing.T) apptest.Crew {
	crew := apptest.StartCrew(t, func(options *app.Options) { options.Limits.Writes.Count = 1 })
	crew.Lek.CreateNote(crew.RoomID, "Mix", "")
	return crew
}

func TestEveryKindOfWriteSharesOneLimit(t *testing.T) {
	crew := startLimitedCrew(t)

	for _, response := range []apptest.Response{
		crew.Lek.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/albums", api.CreateAlbumRequest{Name: "Rebar"}),
		crew.Lek.Request(http.MethodPatch, "/me", map[string]string{"status": "busy"}),
		crew.Lek.Request(http.MethodPut, "/blocks/"+crew.Pim.ID, nil),
		crew.Lek.Request(http.MethodDelete, "/blocks/"+crew.Pim.ID, nil),
	} {
		require.Equal(t, 60, *response.RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited).RetryAfterSeconds)
	}
}

func TestTheWriteLimitEndsWithItsWindow(t *testing.T) {
	crew := startLimitedCrew(t)

	crew.AdvanceClock(time.Minute)

	require.NotEmpty(t, crew.Lek.CreateAlbum(crew.RoomID, "Rebar"))
}

func TestTheWriteLimitDoesNotAffectReads(t *testing.T) {
	crew := startLimitedCrew(t)

	crew.Lek.Request(http.MethodGet, "/rooms", nil).RequireOK()
}

func TestTheWriteLimitDoesNotAffectOtherAccounts(t *testing.T) {
	crew := startLimitedCrew(t)

	require.NotEmpty(t, crew.Mali.CreateAlbum(crew.RoomID, "Rebar"))
}

func TestADeviceCanBeRevokedPastTheWriteLimit(t *testing.T) {
	crew := startLimitedCrew(t)
	stolen := crew.CreateDevice(crew.Lek)

	crew.Lek.Request(http.MethodDelete, "/devices/"+stolen.DeviceID, nil).RequireOK()
}

func TestTheDefaultWriteLimitLetsAnOutboxOf500PhotosDrain(t *testing.T) {
	// A hash look-up, an upload and the request that uses the file.
	const requestsPerEntry = 3
	limits, err := config.LoadLimits(map[string]string{})

	require.NoError(t, err)
	require.GreaterOrEqual(t, limits.Writes.Count, 500*requestsPerEntry)
}
