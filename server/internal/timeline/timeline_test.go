package timeline_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func listUserChanges(client *apptest.Client, afterSeq int64) []api.UserChange {
	return apptest.Decode[api.UserChangePage](client.Request(http.MethodGet, fmt.Sprint("/me/changes?after=", afterSeq), nil)).Changes
}

func listRooms(client *apptest.Client) api.RoomList {
	return apptest.Decode[api.RoomList](client.Request(http.MethodGet, "/rooms", nil))
}

func TestHistoryPagesBackwardsInChronologicalOrder(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateDirectRoom(lek)
	sent := []api.Message{pim.SendText(roomID, "1"), pim.SendText(roomID, "2"), pim.SendText(roomID, "3")}
	path := "/rooms/" + roomID + "/messages?limit=2"

	newest := apptest.Decode[api.MessagePage](lek.Request(http.MethodGet, path, nil))
	oldest := apptest.Decode[api.MessagePage](lek.Request(http.MethodGet, fmt.Sprint(path, "&before=", newest.Messages[0].Seq), nil))

	require.Equal(t, sent, append(oldest.Messages, newest.Messages...))
	require.True(t, newest.HasMore)
	require.False(t, oldest.HasMore)
}

func TestRoomsAreOrderedByLatestMessage(t *testing.T) {
	server := apptest.Start(t)
	pim := server.CreateUser("Pim")
	olderRoomID, _ := pim.CreateGroup(), pim.CreateGroup()
	server.Clock.Advance(time.Minute)

	pim.SendText(olderRoomID, "Now first")

	require.Equal(t, olderRoomID, listRooms(pim).Rooms[0].ID)
}

func TestUnreadCountExcludesOwnAndSystemMessages(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateGroup(lek)

	lek.SendText(roomID, "own")
	pim.SendText(roomID, "unread")

	require.Equal(t, 1, lek.GetRoom(roomID).UnreadCount)
}

func TestCatchUpReturnsEveryChangeOnceWithoutGaps(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateDirectRoom(lek)
	for range 250 {
		pim.SendText(roomID, "missed")
	}

	var lastSeq int64
	for hasMore := true; hasMore; {
		page := apptest.Decode[api.RoomChangePage](lek.Request(http.MethodGet, fmt.Sprintf("/rooms/%s/changes?after=%d", roomID, lastSeq), nil))
		for _, change := range page.Changes {
			lastSeq++
			require.Equal(t, lastSeq, change.Seq)
		}
		hasMore = page.HasMore
	}

	require.EqualValues(t, 250, lastSeq)
}

func TestUserLogOfARemovedMemberHoldsNoRoomContent(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := pim.CreateGroup(lek)

	pim.Request(http.MethodDelete, "/rooms/"+roomID+"/members/"+lek.ID, nil).RequireOK()

	changes := listUserChanges(lek, 0)
	require.NotEmpty(t, changes)
	for _, change := range changes {
		require.Nil(t, change.Room)
	}
}

func TestRenameReachesTheRoomsOfAFormerMember(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")
	lek.Request(http.MethodDelete, "/rooms/"+pim.CreateGroup(lek)+"/members/"+lek.ID, nil).RequireOK()
	userSeq := listRooms(pim).UserSeq

	lek.Request(http.MethodPatch, "/me", api.UpdateMeRequest{DisplayName: new("เล็ก")}).RequireOK()

	require.Equal(t, "เล็ก", listUserChanges(pim, userSeq)[0].Profile.DisplayName)
}

func TestRenameDoesNotReachAStranger(t *testing.T) {
	server := apptest.Start(t)
	stranger, lek := server.CreateUser("Stranger"), server.CreateUser("Lek")

	lek.Request(http.MethodPatch, "/me", api.UpdateMeRequest{DisplayName: new("เล็ก")}).RequireOK()

	require.Empty(t, listUserChanges(stranger, 0))
}
