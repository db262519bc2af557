package messageindex_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestSearchFindsTheDescriptionAndFileNameOfAnApproval(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/approvals", api.CreateApprovalRequest{
		ClientMessageID: "1", Subject: "Cement", Description: "forty bags", ApproverIDs: []string{crew.Pim.ID},
		AttachmentIDs: []string{crew.Lek.Upload("quotation-77.pdf", []byte("content")).ID},
	}).RequireOK()

	for query, isFileName := range map[string]bool{"forty": false, "quotation": true} {
		matches := apptest.Fetch[api.MessageSearchPage](crew.Pim, "/search/messages?query="+query).Matches

		require.Len(t, matches, 1, query)
		require.Contains(t, matches[0].Snippet.Text, query)
		require.Equal(t, isFileName, matches[0].IsFileName, query)
	}
}
