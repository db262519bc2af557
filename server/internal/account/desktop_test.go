package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

type desktopFixture struct {
	*apptest.Server
	phone *apptest.Client
	link  api.DesktopLink
}

func startDesktopLink(t *testing.T) desktopFixture {
	server := apptest.Start(t)
	response := server.NewClient("").Request(http.MethodPost, "/desktop-links", api.CreateDesktopLinkRequest{DeviceName: "Chrome"})
	return desktopFixture{server, server.CreateUser("Lek"), apptest.Decode[api.DesktopLink](response)}
}

func (fixture desktopFixture) approveLink(client *apptest.Client) apptest.Response {
	return client.Request(http.MethodPost, "/desktop-links/approval", api.DesktopTokenRequest{Token: fixture.link.Token})
}

func (fixture desktopFixture) collectSession(secret string) apptest.Response {
	request := api.CollectDesktopSessionRequest{Token: fixture.link.Token, Secret: secret}
	return fixture.NewClient("").Request(http.MethodPost, "/desktop-links/session", request)
}

func TestAnApprovedLinkGivesOneSession(t *testing.T) {
	fixture := startDesktopLink(t)
	require.Nil(t, apptest.Decode[api.DesktopLinkStatus](fixture.collectSession(fixture.link.Secret)).Session)
	fixture.approveLink(fixture.phone).RequireOK()

	session := apptest.Decode[api.DesktopLinkStatus](fixture.collectSession(fixture.link.Secret)).Session

	require.Equal(t, "Chrome", apptest.Fetch[api.DeviceList](fixture.NewClient(session.Token), "/devices").Devices[0].Name)
	fixture.collectSession(fixture.link.Secret).RequireError(http.StatusNotFound, api.ErrorCodeDesktopLinkInvalid)
}

func TestTheQRCodeAloneGivesNoSession(t *testing.T) {
	fixture := startDesktopLink(t)
	fixture.approveLink(fixture.phone).RequireOK()

	require.NotContains(t, fixture.link.URL, fixture.link.Secret)
	fixture.collectSession(fixture.link.Token).RequireError(http.StatusNotFound, api.ErrorCodeDesktopLinkInvalid)
}

func TestADesktopLinkExpiresAfter120Seconds(t *testing.T) {
	fixture := startDesktopLink(t)

	fixture.Clock.Advance(120 * time.Second)

	fixture.approveLink(fixture.phone).RequireError(http.StatusNotFound, api.ErrorCodeDesktopLinkInvalid)
}

func TestAnotherUserCannotTakeOverAnApprovedLink(t *testing.T) {
	fixture := startDesktopLink(t)
	fixture.approveLink(fixture.phone).RequireOK()

	fixture.approveLink(fixture.CreateUser("Other")).RequireError(http.StatusNotFound, api.ErrorCodeDesktopLinkInvalid)
}

func TestSigningOutTheApprovingPhoneVoidsTheLink(t *testing.T) {
	fixture := startDesktopLink(t)
	fixture.approveLink(fixture.phone).RequireOK()

	fixture.phone.Request(http.MethodPost, "/auth/logout", nil).RequireOK()

	fixture.collectSession(fixture.link.Secret).RequireError(http.StatusNotFound, api.ErrorCodeDesktopLinkInvalid)
}
