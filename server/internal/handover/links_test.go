package handover_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/model"
)

func TestLinksAreScreenedRangesOfTheTrimmedDetails(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := crew.Mali.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/handovers", api.CreateHandoverRequest{
		ClientMessageID: model.NewID(), Title: "Strip formwork", AssigneeID: crew.Lek.ID, Details: "\n ดูที่example-bad.test/login ด่วน",
	})

	require.Equal(t, []api.Link{{
		Start: 5, Length: 22, URL: "https://example-bad.test/login",
		Verdict: api.LinkVerdictSuspicious, Reason: new(api.LinkReasonSensitivePath),
	}}, apptest.Decode[api.Message](response).Handover.DetailsLinks)
}
