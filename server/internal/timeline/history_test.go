package timeline_test

import (
	"fmt"
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

func listPageTexts(page api.MessagePage) []string {
	var texts []string
	for _, listed := range page.Messages {
		texts = append(texts, *listed.Text)
	}
	return texts
}

func TestHistoryLoadsAroundAndAfterASeq(t *testing.T) {
	crew := apptest.StartCrew(t)
	var seqs []int64
	for index := range 9 {
		seqs = append(seqs, crew.Pim.SendText(crew.RoomID, strconv.Itoa(index)).Seq)
	}
	path := fmt.Sprintf("/rooms/%s/messages?limit=4&", crew.RoomID)

	around := apptest.Decode[api.MessagePage](crew.Lek.Request(http.MethodGet, path+fmt.Sprint("around=", seqs[4]), nil))
	after := apptest.Decode[api.MessagePage](crew.Lek.Request(http.MethodGet, path+fmt.Sprint("after=", seqs[5]), nil))

	require.Equal(t, []string{"2", "3", "4", "5"}, listPageTexts(around))
	require.True(t, around.HasMore && around.HasNewer)
	require.Equal(t, []string{"6", "7", "8"}, listPageTexts(after))
	require.False(t, after.HasNewer)
}

func TestHistoryRefusesTwoCursors(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := crew.Lek.Request(http.MethodGet, "/rooms/"+crew.RoomID+"/messages?before=5&after=1", nil)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)
}

func TestStatusChangeReachesRoomMembers(t *testing.T) {
	crew := apptest.StartCrew(t)
	socket := sockettest.Dial(t, crew.URL, crew.Lek.Token)

	crew.Pim.Request(http.MethodPatch, "/me", api.UpdateMeRequest{Status: new(api.UserStatusMeeting)}).RequireOK()

	require.Contains(t, string(socket.WaitForEvent("presence:status").Payload), `"status":"meeting"`)
}
