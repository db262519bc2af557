package message_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func postMessage(sender *apptest.Client, roomID, clientMessageID, text string) apptest.Response {
	return sender.Request(http.MethodPost, "/rooms/"+roomID+"/messages", api.SendMessageRequest{ClientMessageID: clientMessageID, Text: text})
}

func TestRepeatedClientMessageIDStoresOneMessage(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateDirectRoom(lek)
	first := apptest.Decode[api.Message](postMessage(pim, roomID, "a", "ปูนมาแล้ว"))

	repeated := apptest.Decode[api.Message](postMessage(pim, roomID, "a", "ปูนมาแล้ว"))

	require.Equal(t, first, repeated)
	require.Equal(t, []api.Message{first}, lek.ListMessages(roomID))
}

func TestSendersMayUseTheSameClientMessageID(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateDirectRoom(lek)

	postMessage(pim, roomID, "a", "from Pim").RequireOK()
	postMessage(lek, roomID, "a", "from Lek").RequireOK()

	require.Len(t, pim.ListMessages(roomID), 2)
}

func TestClientMessageIDOfAnotherRoomIsRefused(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")
	postMessage(pim, pim.CreateGroup(), "a", "first room").RequireOK()

	response := postMessage(pim, pim.CreateGroup(), "a", "second room")

	response.RequireError(http.StatusConflict, api.ErrorCodeClientMessageIDReused)
}

func TestBlankTextIsRefused(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")

	postMessage(pim, pim.CreateGroup(), "a", " \n\u200b").RequireError(http.StatusBadRequest, api.ErrorCodeRequired)
}

func TestTextIsStoredVerbatim(t *testing.T) {
	const text = " ชั้นที่ ๒ 👷\n<b>'); DROP TABLE messages; -- ? @name \x00 end"
	pim := apptest.Start(t).CreateUser("Pim")

	require.Equal(t, text, *pim.SendText(pim.CreateGroup(), text).Text)
}

func TestOutboxOfFiveHundredMessagesIsNotRateLimited(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateDirectRoom(lek)

	for range 500 {
		pim.SendText(roomID, "queued")
	}

	require.Equal(t, 500, lek.GetRoom(roomID).UnreadCount)
}

func TestTheResponseToASendEqualsTheStoredMessage(t *testing.T) {
	crew := apptest.StartCrew(t)
	quotedID := crew.Lek.SendText(crew.RoomID, "Ready?").ID

	sent := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{
		Text: "@Lek see example.com", Mentions: []api.Mention{{UserID: crew.Lek.ID, Length: 4}},
		ReplyToID: &quotedID, Important: true, AttachmentIDs: []string{crew.Pim.UploadImage(1)},
	})

	require.Equal(t, crew.Pim.GetMessage(crew.RoomID, sent.ID), sent)
}
