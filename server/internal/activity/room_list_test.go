package activity_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func readMessage(client *apptest.Client, message api.Message) {
	client.Request(http.MethodPut, "/rooms/"+message.RoomID+"/read-marker", api.ReadMarkerRequest{Seq: message.Seq}).RequireOK()
}

func listReadMessageIDs(client *apptest.Client) []string {
	return apptest.Fetch[api.RoomList](client, "/rooms").ReadMessageIDs
}

func TestRoomListNamesTheLastMessagesThatAnotherMemberRead(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendText(crew.Pim.CreateDirectRoom(crew.Lek), "Unread")
	sent := crew.Pim.SendText(crew.RoomID, "Gate 4")

	readMessage(crew.Lek, sent)

	require.Equal(t, []string{sent.ID}, listReadMessageIDs(crew.Pim))
}

func TestRoomListNamesNoMessageOfAnotherSender(t *testing.T) {
	crew := apptest.StartCrew(t)

	readMessage(crew.Lek, crew.Pim.SendText(crew.RoomID, "Gate 4"))

	require.Empty(t, listReadMessageIDs(crew.Mali))
}

func TestRoomListIgnoresAReaderAcrossABlock(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.Block(crew.Pim)

	readMessage(crew.Lek, crew.Pim.SendText(crew.RoomID, "Gate 4"))

	require.Empty(t, listReadMessageIDs(crew.Pim))
}
