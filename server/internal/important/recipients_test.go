package important_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestAMessageWhoseRecipientsLeftIsRecordedAsUnconfirmed(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "Harness", Important: true})

	crew.Lek.LeaveRoom(crew.RoomID)
	crew.Mali.LeaveRoom(crew.RoomID)

	require.Equal(t, api.RecordStateUnconfirmed, crew.Pim.ListRecords(crew.RoomID)[0].State)
}

func TestThePeersDirectMessageCannotBeMarked(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomID := crew.Pim.CreateDirectRoom(crew.Lek)

	response := crew.Pim.Request(http.MethodPut, "/messages/"+crew.Lek.SendText(roomID, "Harness").ID+"/important", nil)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeMemberRequired)
	require.Empty(t, crew.Pim.ListRecords(roomID))
}

func TestAMessageToADeletedPeerCannotBeMarked(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.Pim.CreateDirectRoom(crew.Lek), "Harness")
	crew.DeleteAccount(crew.Lek)

	response := crew.Pim.Request(http.MethodPut, "/messages/"+sent.ID+"/important", nil)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeMemberRequired)
}

func TestAHiddenMessageKeepsReminding(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.HideMessage(crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "Harness", Important: true}).ID)

	crew.AdvanceClock(15 * time.Minute)

	require.Len(t, crew.ListPushes(crew.Lek, api.NotificationKindReminder), 1)
}
