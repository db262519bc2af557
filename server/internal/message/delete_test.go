package message_test

import (
	"bytes"
	"net/http"
	"os"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

const secretText = "gate 4821 code"

// sendExposedMessage sends secretText as Pim, and quotes, pins and marks it.
func sendExposedMessage(crew apptest.Crew) api.Message {
	sent := crew.Pim.SendText(crew.RoomID, secretText)
	crew.Mali.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "OK", ReplyToID: &sent.ID})
	pinMessage(crew.Pim, crew.RoomID, sent.ID).RequireOK()
	crew.Pim.Request(http.MethodPut, "/messages/"+sent.ID+"/important", nil).RequireOK()
	return sent
}

func requireSecretInNoResponse(t *testing.T, viewer *apptest.Client, roomID string) {
	t.Helper()
	for _, path := range []string{"/rooms", "/me/changes", "/rooms/" + roomID + "/messages", "/rooms/" + roomID + "/changes"} {
		response := viewer.Request(http.MethodGet, path, nil)
		response.RequireOK()
		require.NotContains(t, string(response.Body), secretText, path)
	}
}

func TestDeletedTextIsInNoResponse(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := sendExposedMessage(crew)

	crew.Pim.Request(http.MethodDelete, "/messages/"+sent.ID, nil).RequireOK()

	requireSecretInNoResponse(t, crew.Lek, crew.RoomID)
}

func TestDeletedTextLeavesTheDatabaseAndItsWAL(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := sendExposedMessage(crew)

	crew.Pim.Request(http.MethodDelete, "/messages/"+sent.ID, nil).RequireOK()
	crew.AdvanceClock(time.Second)

	for _, fileName := range []string{app.DatabaseFileName, app.DatabaseFileName + "-wal"} {
		content, err := os.ReadFile(filepath.Join(crew.DataDirectory, fileName))
		require.NoError(t, err)
		require.False(t, bytes.Contains(content, []byte(secretText)), fileName)
	}
}

func TestDeletionWithdrawsNotificationsAndStopsReminders(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := sendExposedMessage(crew)

	crew.Pim.Request(http.MethodDelete, "/messages/"+sent.ID, nil).RequireOK()
	crew.AdvanceClock(time.Hour)

	require.Equal(t, &sent.ID, crew.ListPushes(crew.Lek, api.NotificationKindWithdraw)[0].MessageID)
	require.Empty(t, crew.ListPushes(crew.Lek, api.NotificationKindReminder))
}

func TestDeletionUpdatesQuotesAndThePin(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := sendExposedMessage(crew)
	changeCount := len(crew.Lek.ListRoomChanges(crew.RoomID))

	crew.Pim.Request(http.MethodDelete, "/messages/"+sent.ID, nil).RequireOK()

	changes := crew.Lek.ListRoomChanges(crew.RoomID)[changeCount:]
	require.Len(t, changes, 3)
	require.True(t, changes[0].Message.DeletedForAll)
	require.True(t, changes[1].Message.ReplyTo.DeletedForAll)
	require.Equal(t, api.RoomChangeTypePinSet, changes[2].Type)
}

func TestDeletedMessageIsNotUnread(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendText(crew.RoomID, "1")
	crew.Pim.SendText(crew.RoomID, "2")

	crew.Pim.Request(http.MethodDelete, "/messages/"+crew.Pim.SendText(crew.RoomID, "3").ID, nil).RequireOK()

	require.Equal(t, 2, crew.Lek.GetRoom(crew.RoomID).UnreadCount)
}

func TestAdminCannotDeleteAnothersMessage(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := crew.Pim.Request(http.MethodDelete, "/messages/"+crew.Lek.SendText(crew.RoomID, "Mine").ID, nil)

	response.RequireError(http.StatusForbidden, api.ErrorCodeSenderRequired)
}

func TestHiddenMessageIsGoneOnlyForItsHider(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: secretText, Important: true})
	pinMessage(crew.Pim, crew.RoomID, sent.ID).RequireOK()
	crew.Lek.Request(http.MethodPut, "/messages/"+sent.ID+"/confirmation", api.ConfirmRequest{}).RequireOK()

	crew.Lek.HideMessage(sent.ID)

	requireSecretInNoResponse(t, crew.Lek, crew.RoomID)
	require.Zero(t, crew.Lek.GetRoom(crew.RoomID).UnreadCount)
	require.Equal(t, sent.ID, crew.Mali.GetRoom(crew.RoomID).LastMessage.ID)
}

func TestHidingReachesTheUsersOtherDevice(t *testing.T) {
	crew := apptest.StartCrew(t)
	socket := sockettest.Dial(t, crew.URL, crew.CreateDevice(crew.Lek).Token)

	crew.Lek.Request(http.MethodPut, "/messages/"+crew.Pim.SendText(crew.RoomID, "Hello").ID+"/hidden", nil).RequireOK()

	require.Contains(t, string(socket.WaitForEvent("message:hide").Payload), crew.RoomID)
}

func TestLiveUpdateDoesNotRestoreAHiddenMessage(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, secretText)
	crew.Lek.Request(http.MethodPut, "/messages/"+sent.ID+"/hidden", nil).RequireOK()
	hider, other := sockettest.Dial(t, crew.URL, crew.Lek.Token), sockettest.Dial(t, crew.URL, crew.Mali.Token)

	crew.Pim.Request(http.MethodPut, "/messages/"+sent.ID+"/important", nil).RequireOK()

	require.NotContains(t, string(hider.WaitForEvent("message:update").Payload), secretText)
	require.Contains(t, string(other.WaitForEvent("message:update").Payload), secretText)
}
