package contact_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

const unknownPhone = "0989999999"

func lookUpPhone(client *apptest.Client, phone string) apptest.Response {
	return client.Request(http.MethodPost, "/contacts/lookup", api.PhoneNumber{Phone: phone})
}

func listContacts(client *apptest.Client) []api.Profile {
	return apptest.Decode[api.ContactList](client.Request(http.MethodGet, "/contacts", nil)).Contacts
}

func TestLookupFindsANumberAsTyped(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")

	profile := apptest.Decode[api.Profile](lookUpPhone(pim, " 0"+lek.Phone[3:5]+"-"+lek.Phone[5:]))

	require.Equal(t, lek.ID, profile.ID)
}

func TestLookupRevealsNeitherEmailNorPhone(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")

	fields := apptest.Decode[map[string]any](lookUpPhone(pim, lek.Phone))

	require.NotContains(t, fields, "email")
	require.NotContains(t, fields, "phone")
}

func TestLookupIsLimitedToOneHundredADay(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")
	for range 100 {
		lookUpPhone(pim, unknownPhone).RequireError(http.StatusNotFound, api.ErrorCodeUserNotFound)
	}

	lookUpPhone(pim, unknownPhone).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestAddingTwiceStoresOneContactForTheCallerOnly(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")

	pim.Request(http.MethodPut, "/contacts/"+lek.ID, nil).RequireOK()
	pim.Request(http.MethodPut, "/contacts/"+lek.ID, nil).RequireOK()

	require.Len(t, listContacts(pim), 1)
	require.Empty(t, listContacts(lek))
}

func TestAddingOneselfIsRefused(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")

	pim.Request(http.MethodPut, "/contacts/"+pim.ID, nil).RequireError(http.StatusBadRequest, api.ErrorCodeUserIsSelf)
}

func TestRemovedContactIsNotListed(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	pim.Request(http.MethodPut, "/contacts/"+lek.ID, nil).RequireOK()

	pim.Request(http.MethodDelete, "/contacts/"+lek.ID, nil).RequireOK()

	require.Empty(t, listContacts(pim))
}
