package message_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func pinMessage(client *apptest.Client, roomID, messageID string) apptest.Response {
	return client.Request(http.MethodPut, "/rooms/"+roomID+"/pin", api.PinRequest{MessageID: messageID})
}

func TestPinReplacesThePreviousOne(t *testing.T) {
	crew := apptest.StartCrew(t)
	pinMessage(crew.Pim, crew.RoomID, crew.Lek.SendText(crew.RoomID, "Use gate 2").ID).RequireOK()

	pinMessage(crew.Pim, crew.RoomID, crew.Lek.SendText(crew.RoomID, "Use gate 4").ID).RequireOK()

	require.Equal(t, "Use gate 4", *crew.Mali.GetRoom(crew.RoomID).PinnedMessage.Text)
}

func TestUnpinRemovesThePin(t *testing.T) {
	crew := apptest.StartCrew(t)
	pinMessage(crew.Pim, crew.RoomID, crew.Lek.SendText(crew.RoomID, "Use gate 2").ID).RequireOK()

	crew.Pim.Request(http.MethodDelete, "/rooms/"+crew.RoomID+"/pin", nil).RequireOK()

	require.Nil(t, crew.Mali.GetRoom(crew.RoomID).PinnedMessage)
}

func TestGroupMemberCannotPin(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := pinMessage(crew.Lek, crew.RoomID, crew.Lek.SendText(crew.RoomID, "Use gate 4").ID)

	response.RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
}

func TestMessageOfAnotherRoomCanBeNeitherPinnedNorQuoted(t *testing.T) {
	crew := apptest.StartCrew(t)
	private := crew.Pim.SendText(crew.Pim.CreateDirectRoom(crew.Lek), "Between us")

	pinMessage(crew.Pim, crew.RoomID, private.ID).RequireError(http.StatusNotFound, api.ErrorCodeMessageNotFound)
	crew.Pim.PostMessage(crew.RoomID, api.SendMessageRequest{Text: "See", ReplyToID: &private.ID}).
		RequireError(http.StatusNotFound, api.ErrorCodeMessageNotFound)
}

func TestQuoteIsCutBetweenCodePoints(t *testing.T) {
	crew := apptest.StartCrew(t)
	quoted := crew.Pim.SendText(crew.RoomID, "a"+strings.Repeat("👷", 300))

	reply := crew.Lek.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "OK", ReplyToID: &quoted.ID})

	require.Equal(t, "a"+strings.Repeat("👷", 100)+"…", *reply.ReplyTo.Text)
}
