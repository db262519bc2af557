package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

func TestChangingThePasswordSignsOutOnlyTheOtherDevices(t *testing.T) {
	server := apptest.Start(t)
	lek := server.CreateUserWithPassword("Lek")
	socket := sockettest.Dial(t, server.URL, server.CreateDevice(lek).Token)

	lek.Request(http.MethodPut, "/me/password", api.ChangePasswordRequest{CurrentPassword: apptest.Password, NewPassword: "new password"}).RequireOK()

	socket.WaitForClose()
	require.Len(t, apptest.Fetch[api.DeviceList](lek, "/devices").Devices, 1)
	server.SignIn(lek.Email, "new password").RequireOK()
}

func TestASessionAloneChangesNeitherPasswordNorNumber(t *testing.T) {
	lek := apptest.Start(t).CreateUserWithPassword("Lek")

	lek.Request(http.MethodPut, "/me/password", api.ChangePasswordRequest{CurrentPassword: "guess", NewPassword: "new password"}).
		RequireError(http.StatusForbidden, api.ErrorCodePasswordIncorrect)
	lek.Request(http.MethodPost, "/me/phone", api.ChangePhoneRequest{Phone: "0612345678", Password: "guess"}).
		RequireError(http.StatusForbidden, api.ErrorCodePasswordIncorrect)
	lek.Request(http.MethodPost, "/auth/phone/start", api.PhoneNumber{Phone: "0612345678"}).
		RequireError(http.StatusForbidden, api.ErrorCodePasswordRequired)
}
