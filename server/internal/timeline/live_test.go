package timeline_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

func readNewMessage(t *testing.T, socket *sockettest.Client) (change api.RoomChange) {
	t.Helper()
	require.NoError(t, json.Unmarshal(socket.WaitForEvent("message:new").Payload, &change))
	return change
}

func TestLiveEventEqualsTheCatchUpEntry(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateDirectRoom(lek)
	socket := sockettest.Dial(t, server.URL, lek.Token)

	pim.SendText(roomID, "สวัสดี")

	page := apptest.Decode[api.RoomChangePage](lek.Request(http.MethodGet, "/rooms/"+roomID+"/changes", nil))
	require.Equal(t, page.Changes, []api.RoomChange{readNewMessage(t, socket)})
}

func TestConcurrentMessagesArriveInSeqOrder(t *testing.T) {
	const messageCount = 100
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateDirectRoom(lek)
	socket := sockettest.Dial(t, server.URL, lek.Token)

	var senders sync.WaitGroup
	for index := range messageCount {
		senders.Go(func() { pim.SendText(roomID, fmt.Sprint(index)) })
	}
	senders.Wait()

	for index := range messageCount {
		require.EqualValues(t, index+1, readNewMessage(t, socket).Seq)
	}
}

func TestRemovedMemberReceivesNoFurtherRoomEvent(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	groupID, directRoomID := pim.CreateGroup(lek), pim.CreateDirectRoom(lek)
	socket := sockettest.Dial(t, server.URL, lek.Token)
	pim.Request(http.MethodDelete, "/rooms/"+groupID+"/members/"+lek.ID, nil).RequireOK()

	pim.SendText(groupID, "members only")
	pim.SendText(directRoomID, "sentinel")

	for change := readNewMessage(t, socket); change.RoomID != directRoomID; change = readNewMessage(t, socket) {
		require.Equal(t, api.SystemEventCodeGroupCreated, change.Message.System.Code)
	}
}
