package message_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
)

func TestSendResponseHasScreenedLinks(t *testing.T) {
	crew := apptest.StartCrew(t)

	sent := crew.Pim.SendText(crew.RoomID, "ดูที่example-bad.test/login ด่วน")

	require.Equal(t, []api.Link{{
		Start: 5, Length: 22, URL: "https://example-bad.test/login",
		Verdict: api.LinkVerdictSuspicious, Reason: new(api.LinkReasonSensitivePath),
	}}, sent.Links)
}

func TestLinkCheckAppliesTheOperatorsBlockList(t *testing.T) {
	server := apptest.Start(t, func(options *app.Options) { options.BlockedDomains = []string{"scam.example"} })

	response := server.CreateUser("Pim").Request(http.MethodPost, "/links/check", api.LinkCheckRequest{URL: "WWW.scam.example"})

	require.Equal(t, new(api.LinkReasonBlockedDomain), apptest.Decode[api.LinkCheck](response).Reason)
}

func TestLinkCheckRefusesPlainText(t *testing.T) {
	response := apptest.Start(t).CreateUser("Pim").Request(http.MethodPost, "/links/check", api.LinkCheckRequest{URL: "10.30 น."})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeURLInvalid)
}
