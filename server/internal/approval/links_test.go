package approval_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/model"
)

func requestWithLink(crew apptest.Crew) api.Message {
	return apptest.Decode[api.Message](crew.Lek.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/approvals", api.CreateApprovalRequest{
		ClientMessageID: model.NewID(), Subject: "Rebar", ApproverIDs: apptest.ListIDs(crew.Pim), Description: " See rebar.test/prices",
	}))
}

func TestLinksAreScreenedRangesOfTheTrimmedDescription(t *testing.T) {
	sent := requestWithLink(apptest.StartCrew(t))

	expected := []api.Link{{Start: 4, Length: 17, URL: "https://rebar.test/prices", Verdict: api.LinkVerdictUnknown}}
	require.Equal(t, expected, sent.Approval.DescriptionLinks)
}

func TestDeletingTheRequestersAccountErasesTheDescriptionWithItsLinks(t *testing.T) {
	crew := apptest.StartCrew(t)
	decide(crew.Pim, requestWithLink(crew).ID, api.DecisionApproved)

	crew.DeleteAccount(crew.Lek)

	card := crew.Pim.ListRecords(crew.RoomID)[0].Approval
	require.Empty(t, card.Description)
	require.Empty(t, card.DescriptionLinks)
}
