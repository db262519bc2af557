package notification_test

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

func sendMention(crew apptest.Crew, userID string) api.Message {
	mentions := []api.Mention{{UserID: userID, Start: 0, Length: 2}}
	return crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "@x rebar is ready", Mentions: mentions})
}

func TestMessageNotifiesOnlyOtherUnmutedMembers(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Mali.MuteRoom(crew.RoomID)

	crew.Pim.SendText(crew.RoomID, "Use {sender} gate")

	pushes := crew.ListPushes(crew.Lek, api.NotificationKindMessage)
	require.Len(t, pushes, 1)
	require.Equal(t, []string{"Tower B", "Pim: Use {sender} gate"}, []string{pushes[0].Title, pushes[0].Body})
	require.Empty(t, crew.ListPushes(crew.Mali, api.NotificationKindMessage))
	require.Empty(t, crew.ListPushes(crew.Pim, api.NotificationKindMessage))
}

func TestMentionBypassesMute(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.MuteRoom(crew.RoomID)

	sendMention(crew, crew.Lek.ID)

	pushes := crew.ListPushes(crew.Lek, api.NotificationKindMention)
	require.Len(t, pushes, 1)
	require.True(t, pushes[0].BypassMute)
	require.Equal(t, "Pim mentioned you: @Lek rebar is ready", pushes[0].Body)
}

func TestNotificationUsesTheRecipientsLanguage(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Mali.Request(http.MethodPatch, "/me", api.UpdateMeRequest{Language: new(api.LanguageTh)}).RequireOK()

	sendMention(crew, "everyone")

	require.Equal(t, "Pim กล่าวถึงคุณ: @ทุกคน rebar is ready", crew.ListPushes(crew.Mali, api.NotificationKindMention)[0].Body)
}

func TestFileWithoutTextIsAnnouncedByName(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Pim.SendAttachments(crew.RoomID, crew.Pim.Upload("plan.txt", []byte("level 12")).ID)

	require.Equal(t, "Pim: plan.txt", crew.ListPushes(crew.Lek, api.NotificationKindMessage)[0].Body)
}

func TestResentMessageIsPushedOnce(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.SendMessageRequest{ClientMessageID: "queued-1", Text: "Hello"}

	crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/messages", request).RequireOK()
	crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/messages", request).RequireOK()

	require.Len(t, crew.ListPushes(crew.Lek, api.NotificationKindMessage), 1)
}

func TestReadingWithdrawsTheRoomsNotifications(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "Hello")

	crew.Lek.Request(http.MethodPut, "/rooms/"+crew.RoomID+"/read-marker", api.ReadMarkerRequest{Seq: sent.Seq}).RequireOK()

	require.Equal(t, sent.Seq, crew.ListPushes(crew.Lek, api.NotificationKindWithdraw)[0].Seq)
}

func readNotification(t *testing.T, socket *sockettest.Client) api.Notification {
	t.Helper()
	event := socket.WaitForEvent("notification")
	socket.Ack(event)
	var payload api.Notification
	require.NoError(t, json.Unmarshal(event.Payload, &payload))
	return payload
}

func TestMentionWithoutSignalNotifiesOnReconnect(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.MuteRoom(crew.RoomID)
	mention := sendMention(crew, crew.Lek.ID)
	crew.Pim.SendText(crew.RoomID, "Anyone?")
	pushed := crew.ListPushes(crew.Lek, api.NotificationKindMention)[0]

	received := readNotification(t, sockettest.Dial(t, crew.URL, crew.Lek.Token))

	require.Equal(t, &mention.ID, received.MessageID)
	require.Equal(t, pushed.ID, received.ID)
}
