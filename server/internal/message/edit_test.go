package message_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func patchText(client *apptest.Client, messageID, text string, mentions ...api.Mention) apptest.Response {
	return client.Request(http.MethodPatch, "/messages/"+messageID, api.EditMessageRequest{Text: text, Mentions: mentions})
}

func TestEditScreensLinksAgain(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "See the plan")

	edited := apptest.Decode[api.Message](patchText(crew.Pim, sent.ID, "See https://files.example.com/plan.exe"))

	require.NotNil(t, edited.EditedAt)
	require.Equal(t, api.LinkVerdictSuspicious, edited.Links[0].Verdict)
}

func TestEditWithTheSameTextChangesNothing(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "Gate 2")

	require.Equal(t, sent, apptest.Decode[api.Message](patchText(crew.Pim, sent.ID, "Gate 2")))
}

func TestEditNotifiesOnlyNewlyMentionedUsers(t *testing.T) {
	crew := apptest.StartCrew(t)
	lek := api.Mention{UserID: crew.Lek.ID, Length: 4}
	sent := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "@Lek", Mentions: []api.Mention{lek}})
	require.NoError(t, crew.FlushNotifications(t.Context()))

	patchText(crew.Pim, sent.ID, "@Lek @Mali", lek, api.Mention{UserID: crew.Mali.ID, Start: 5, Length: 5}).RequireOK()

	require.Len(t, crew.ListPushes(crew.Lek, api.NotificationKindMention), 1)
	require.Len(t, crew.ListPushes(crew.Mali, api.NotificationKindMention), 1)
	require.True(t, crew.Mali.GetRoom(crew.RoomID).HasUnreadMention)
}

func TestEditLogsItsQuotesAndPin(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "Gate 2")
	crew.Lek.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "OK", ReplyToID: &sent.ID})
	crew.Pim.Request(http.MethodPut, "/rooms/"+crew.RoomID+"/pin", api.PinRequest{MessageID: sent.ID}).RequireOK()
	previousSeq := crew.Pim.GetRoom(crew.RoomID).Seq

	patchText(crew.Pim, sent.ID, "Gate 4").RequireOK()

	changes := crew.Mali.ListRoomChanges(crew.RoomID)[previousSeq:]
	require.Len(t, changes, 3)
	require.Equal(t, []string{"Gate 4", "Gate 4", "Gate 4"},
		[]string{*changes[0].Message.Text, *changes[1].Message.ReplyTo.Text, *changes[2].PinnedMessage.Text})
}

func TestEditScrubsThePreviousText(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "the gate code is 4821")

	patchText(crew.Pim, sent.ID, "Ask me").RequireOK()

	require.False(t, strings.Contains(crew.ReadDatabaseFiles(), "gate code"))
}

func TestEditRefusals(t *testing.T) {
	crew := apptest.StartCrew(t)
	plain := crew.Pim.SendText(crew.RoomID, "Gate 2")
	important := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "Stop", Important: true})
	forwarded := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{ForwardedFromID: &plain.ID})

	patchText(crew.Lek, plain.ID, "Gate 4").RequireError(http.StatusForbidden, api.ErrorCodeSenderRequired)
	patchText(crew.Pim, plain.ID, " ").RequireError(http.StatusBadRequest, api.ErrorCodeRequired)
	patchText(crew.Pim, important.ID, "Go").RequireError(http.StatusConflict, api.ErrorCodeMessageImportant)
	patchText(crew.Pim, forwarded.ID, "Gate 4").RequireError(http.StatusConflict, api.ErrorCodeMessageNotEditable)
}

func TestAnEditDuringABlockNeverArrives(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomID := crew.Pim.CreateDirectRoom(crew.Lek)
	sent := crew.Lek.SendText(roomID, "Hello")
	crew.Pim.Block(crew.Lek)

	crew.Lek.Request(http.MethodPatch, "/messages/"+sent.ID, api.EditMessageRequest{Text: "Insult"}).RequireOK()
	crew.Pim.Request(http.MethodDelete, "/blocks/"+crew.Lek.ID, nil).RequireOK()

	require.Empty(t, crew.Pim.ListMessages(roomID))
}
