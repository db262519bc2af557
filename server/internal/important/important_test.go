package important_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

const reminderInterval = 15 * time.Minute

func sendImportant(crew apptest.Crew) api.Message {
	return crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "Crane lift at 14:00", Important: true})
}

func confirmMessage(client *apptest.Client, messageID string, tapTime *time.Time) {
	client.Request(http.MethodPut, "/messages/"+messageID+"/confirmation", api.ConfirmRequest{ConfirmedAt: tapTime}).RequireOK()
}

func listConfirmations(client *apptest.Client, messageID string) []api.Confirmation {
	return apptest.Decode[api.ConfirmationList](client.Request(http.MethodGet, "/messages/"+messageID+"/confirmations", nil)).Confirmations
}

func getProgress(crew apptest.Crew) api.ConfirmationProgress {
	return crew.Pim.ListMessages(crew.RoomID)[1].Importance.Progress
}

func advanceReminders(crew apptest.Crew, reminderCount int) {
	for range reminderCount {
		crew.AdvanceClock(reminderInterval)
	}
}

func TestImportantMessageAwaitsEachRecipient(t *testing.T) {
	crew := apptest.StartCrew(t)

	sent := sendImportant(crew)

	require.Equal(t, api.ConfirmationProgress{RecipientCount: 2}, sent.Importance.Progress)
	require.Equal(t, sent.Text, crew.Lek.GetRoom(crew.RoomID).UnconfirmedMessage.Text)
	require.Zero(t, crew.Pim.GetRoom(crew.RoomID).UnconfirmedCount)
}

func TestConfirmationUpdatesTheConfirmersRoom(t *testing.T) {
	crew := apptest.StartCrew(t)
	first, second := sendImportant(crew), sendImportant(crew)

	confirmMessage(crew.Lek, second.ID, nil)

	viewed := crew.Lek.GetRoom(crew.RoomID)
	require.Equal(t, []string{first.ID}, viewed.UnconfirmedMessageIDs)
	require.Equal(t, []string{second.ID}, viewed.ConfirmedMessageIDs)
}

func TestConfirmationIsBroadcastAsCountsOnly(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := sendImportant(crew)
	socket := sockettest.Dial(t, crew.URL, crew.Pim.Token)

	confirmMessage(crew.Lek, sent.ID, nil)

	payload := socket.WaitForEvent("important:ack").Payload
	require.Contains(t, string(payload), `"confirmedCount":1`)
	require.Less(t, len(payload), 300)
}

func TestConfirmationKeepsTheFirstTapAndArrivalTimes(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := sendImportant(crew)
	tapTime, arrivalTime := sent.CreatedAt.Add(time.Minute), sent.CreatedAt.Add(5*time.Minute)
	crew.AdvanceClock(5 * time.Minute)

	confirmMessage(crew.Lek, sent.ID, &tapTime)
	crew.AdvanceClock(time.Minute)
	confirmMessage(crew.Lek, sent.ID, nil)

	require.Equal(t, []api.Confirmation{
		{UserID: crew.Mali.ID},
		{UserID: crew.Lek.ID, ConfirmedAt: &tapTime, ReceivedAt: &arrivalTime},
	}, listConfirmations(crew.Pim, sent.ID))
}

func TestTapTimeCannotPrecedeTheMarking(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := sendImportant(crew)

	confirmMessage(crew.Lek, sent.ID, new(sent.CreatedAt.Add(-time.Hour)))

	require.Equal(t, &sent.CreatedAt, listConfirmations(crew.Pim, sent.ID)[1].ConfirmedAt)
}

func TestOnlySenderOrAdminMarksAMessage(t *testing.T) {
	crew := apptest.StartCrew(t)
	path := "/messages/" + crew.Lek.SendText(crew.RoomID, "Edge is open").ID + "/important"

	crew.Mali.Request(http.MethodPut, path, nil).RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
	crew.Pim.Request(http.MethodPut, path, nil).RequireOK()
	crew.Lek.Request(http.MethodPut, path, nil).RequireOK()

	require.Equal(t, api.ConfirmationProgress{RecipientCount: 1}, getProgress(crew))
}

func TestRecipientsLoseLeaversAndGainNoJoiners(t *testing.T) {
	crew := apptest.StartCrew(t)
	sendImportant(crew)
	path := "/rooms/" + crew.RoomID + "/members"

	crew.Lek.Request(http.MethodDelete, path+"/"+crew.Lek.ID, nil).RequireOK()
	crew.Pim.Request(http.MethodPost, path, api.AddMembersRequest{MemberIDs: apptest.ListIDs(crew.CreateUser("Noi"))}).RequireOK()

	require.Equal(t, api.ConfirmationProgress{RecipientCount: 1}, getProgress(crew))
}

func TestReminderFallsDueAfter15MinutesDespiteMute(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.MuteRoom(crew.RoomID)
	sendImportant(crew)

	crew.AdvanceClock(reminderInterval - time.Second)
	require.Empty(t, crew.ListPushes(crew.Lek, api.NotificationKindReminder))
	crew.AdvanceClock(time.Second)

	require.Len(t, crew.ListPushes(crew.Lek, api.NotificationKindReminder), 1)
}

func TestConfirmationStopsReminders(t *testing.T) {
	crew := apptest.StartCrew(t)
	confirmMessage(crew.Lek, sendImportant(crew).ID, nil)

	advanceReminders(crew, 2)

	require.Empty(t, crew.ListPushes(crew.Lek, api.NotificationKindReminder))
	require.Len(t, crew.ListPushes(crew.Mali, api.NotificationKindReminder), 2)
}

func TestSenderIsToldWhoIsMissingAfterTheEighthReminder(t *testing.T) {
	crew := apptest.StartCrew(t)
	confirmMessage(crew.Lek, sendImportant(crew).ID, nil)

	advanceReminders(crew, 10)

	require.Len(t, crew.ListPushes(crew.Mali, api.NotificationKindReminder), 8)
	pushes := crew.ListPushes(crew.Pim, api.NotificationKindUnconfirmed)
	require.Len(t, pushes, 1)
	require.Equal(t, "Still not confirmed by Mali: Crane lift at 14:00", pushes[0].Body)
	require.True(t, getProgress(crew).RemindersExhausted)
}

func TestRemindAgainStartsOneMoreRound(t *testing.T) {
	crew := apptest.StartCrew(t)
	path := "/messages/" + sendImportant(crew).ID + "/reminders"
	advanceReminders(crew, 9)

	crew.Pim.Request(http.MethodPost, path, nil).RequireOK()
	crew.Pim.Request(http.MethodPost, path, nil).RequireOK()
	advanceReminders(crew, 1)

	require.Len(t, crew.ListPushes(crew.Mali, api.NotificationKindReminder), 8+2)
	require.False(t, getProgress(crew).RemindersExhausted)
}

func TestRemindersSurviveARestartWithoutDoubling(t *testing.T) {
	crew := apptest.StartCrew(t)
	sendImportant(crew)
	advanceReminders(crew, 1)

	restarted := crew.Restart()
	restarted.AdvanceClock(time.Minute)
	restarted.AdvanceClock(reminderInterval - time.Minute)

	require.Len(t, restarted.ListPushes(crew.Lek, api.NotificationKindReminder), 1)
}
