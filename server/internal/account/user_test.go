package account_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

func listChangeTypes(client *apptest.Client) []api.UserChangeType {
	var changeTypes []api.UserChangeType
	for _, change := range apptest.Decode[api.UserChangePage](client.Request(http.MethodGet, "/me/changes", nil)).Changes {
		changeTypes = append(changeTypes, change.Type)
	}
	return changeTypes
}

func TestOnboardingEndsWithAPhoneAndAName(t *testing.T) {
	server, client, code := startWithSMSCode(t)
	confirmPhoneLink(client, code).RequireOK()
	client.Request(http.MethodGet, "/rooms", nil).RequireError(http.StatusForbidden, api.ErrorCodeOnboardingIncomplete)

	updateMe(client, api.UpdateMeRequest{DisplayName: new("Lek")}).RequireOK()

	client.Request(http.MethodGet, "/rooms", nil).RequireOK()
	sockettest.Dial(t, server.URL, client.Token)
}

func TestASessionCannotOpenASocketDuringOnboarding(t *testing.T) {
	server := apptest.Start(t)
	client := signUpVerified(server, testEmail)
	updateMe(client, api.UpdateMeRequest{DisplayName: new("Lek")}).RequireOK()

	require.Equal(t, "unauthorized", sockettest.DialRefused(t, server.URL, client.Token))
}

func TestUpdateNormalizesTheDisplayName(t *testing.T) {
	client := apptest.Start(t).CreateUser("Lek")

	user := apptest.Decode[api.User](updateMe(client, api.UpdateMeRequest{DisplayName: new(" สมชาย \n ใจดี ")}))

	require.Equal(t, "สมชาย ใจดี", user.DisplayName)
}

func TestABlankDisplayNameChangesNothing(t *testing.T) {
	client := apptest.Start(t).CreateUser("Lek")
	expected := getMe(client)

	response := updateMe(client, api.UpdateMeRequest{DisplayName: new(" \u200b"), Language: new(api.LanguageTh)})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeRequired)
	require.Equal(t, expected, getMe(client))
}

func TestARenameIsLoggedForTheUserAndThoseWhoHaveThemAsAContact(t *testing.T) {
	server := apptest.Start(t)
	client, viewer := server.CreateUser("Lek"), server.CreateUser("Pim")
	viewer.Request(http.MethodPut, "/contacts/"+client.ID, nil).RequireOK()

	updateMe(client, api.UpdateMeRequest{DisplayName: new("Lek T.")}).RequireOK()

	require.Contains(t, listChangeTypes(client), api.UserChangeTypeAccountUpdate)
	require.Contains(t, listChangeTypes(viewer), api.UserChangeTypeProfileUpdate)
}

func TestALanguageChangeIsLoggedOnlyForTheUser(t *testing.T) {
	server := apptest.Start(t)
	client, viewer := server.CreateUser("Lek"), server.CreateUser("Pim")
	viewer.Request(http.MethodPut, "/contacts/"+client.ID, nil).RequireOK()

	updateMe(client, api.UpdateMeRequest{Language: new(api.LanguageTh)}).RequireOK()

	require.Contains(t, listChangeTypes(client), api.UserChangeTypeAccountUpdate)
	require.NotContains(t, listChangeTypes(viewer), api.UserChangeTypeProfileUpdate)
}

func TestAnUpdateWithUnchangedValuesLogsNothing(t *testing.T) {
	client := apptest.Start(t).CreateUser("Lek")

	updateMe(client, api.UpdateMeRequest{DisplayName: new("Lek"), Language: new(api.LanguageEn)}).RequireOK()

	require.Empty(t, listChangeTypes(client))
}
