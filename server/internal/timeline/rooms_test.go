package timeline_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
)

func TestTheUnreadCountStopsAt1000(t *testing.T) {
	history := apptest.StartWithHistory(t, 1, 1001)
	roomID := apptest.Fetch[struct{ Rooms []api.Room }](history.Reader, "/rooms").Rooms[0].ID

	require.NoError(t, history.DB.Write(t.Context(), func(tx *database.Tx) error {
		return tx.Exec("UPDATE memberships SET last_read_seq = 0").Error
	}))

	require.Equal(t, 1000, history.Reader.GetRoom(roomID).UnreadCount)
}

func TestARoomListsTheTenLatestConfirmations(t *testing.T) {
	crew := apptest.StartCrew(t)
	var confirmedIDs []string
	for range 11 {
		messageID := crew.Pim.SendText(crew.RoomID, "Wear a harness").ID
		crew.Pim.Request(http.MethodPut, "/messages/"+messageID+"/important", nil).RequireOK()
		crew.Lek.Request(http.MethodPut, "/messages/"+messageID+"/confirmation", api.ConfirmRequest{}).RequireOK()
		crew.Clock.Advance(time.Second)
		confirmedIDs = slices.Insert(confirmedIDs, 0, messageID)
	}

	require.Equal(t, confirmedIDs[:10], crew.Lek.GetRoom(crew.RoomID).ConfirmedMessageIDs)
}
