package contact_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestAPersonalCodeFindsItsOwnerUntilItIsReset(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.CodeRequest{Code: apptest.Fetch[api.ShareCode](crew.Lek, "/me/contact-code").Code}
	require.Equal(t, crew.Lek.ID, apptest.Decode[api.Profile](crew.Pim.Request(http.MethodPost, "/contact-codes/lookup", request)).ID)

	crew.Lek.Request(http.MethodPost, "/me/contact-code/reset", nil).RequireOK()

	crew.Pim.Request(http.MethodPost, "/contact-codes/lookup", request).RequireError(http.StatusNotFound, api.ErrorCodeContactCodeInvalid)
}
