package block_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/block"
)

func TestTheBlockedUserIsNotTold(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomID := crew.Lek.CreateDirectRoom(crew.Mali)
	expected := apptest.Fetch[api.RoomList](crew.Mali, "/rooms")

	crew.Lek.Block(crew.Mali)

	require.Equal(t, expected, apptest.Fetch[api.RoomList](crew.Mali, "/rooms"))
	crew.Mali.SendText(roomID, "hello")
}

func TestABlockHidesTheDirectRoomFromTheBlocker(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.CreateDirectRoom(crew.Mali)
	userSeq := apptest.Fetch[api.BlockList](crew.Lek, "/blocks").UserSeq

	crew.Lek.Block(crew.Mali)

	require.Len(t, apptest.Fetch[api.RoomList](crew.Lek, "/rooms").Rooms, 1)
	changes := crew.Lek.ListUserChanges(userSeq)
	require.Equal(t, crew.Mali.ID, changes[0].Profile.ID)
	require.Nil(t, changes[1].Room)
}

func TestADirectMessageSentDuringABlockNeverArrives(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomID := crew.Lek.CreateDirectRoom(crew.Mali)
	crew.Lek.Block(crew.Mali)

	crew.Mali.SendMessage(roomID, api.SendMessageRequest{Text: "hello", Important: true})
	crew.Lek.Request(http.MethodDelete, "/blocks/"+crew.Mali.ID, nil).RequireOK()

	require.Empty(t, crew.Lek.ListMessages(roomID))
	require.Empty(t, crew.ListPushes(crew.Lek, api.NotificationKindImportant))
}

func TestTheBlockerCannotWriteToTheBlockedUser(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomID := crew.Lek.CreateDirectRoom(crew.Mali)

	crew.Lek.Block(crew.Mali)

	crew.Lek.PostMessage(roomID, api.SendMessageRequest{Text: "hello"}).RequireError(http.StatusForbidden, api.ErrorCodeUserBlocked)
}

func TestAGroupInvitationSkipsTheBlocker(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.Block(crew.Mali)

	roomID := crew.Mali.CreateGroup(crew.Lek, crew.Pim)

	crew.Lek.Request(http.MethodGet, "/rooms/"+roomID, nil).RequireError(http.StatusNotFound, api.ErrorCodeRoomNotFound)
}

func TestInAGroupOnlyImportantMessagesNotifyTheBlocker(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.Block(crew.Mali)

	crew.Mali.SendText(crew.RoomID, "hello")
	crew.Mali.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "Crane lift", Important: true})

	require.Empty(t, crew.ListPushes(crew.Lek, api.NotificationKindMessage))
	require.Len(t, crew.ListPushes(crew.Lek, api.NotificationKindImportant), 1)
	require.Len(t, crew.Lek.ListTasks(), 1)
}

func TestExistsIsTrueInBothDirections(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.Block(crew.Mali)

	for pair, expected := range map[[2]string]bool{{crew.Lek.ID, crew.Mali.ID}: true, {crew.Mali.ID, crew.Lek.ID}: true, {crew.Lek.ID, crew.Pim.ID}: false} {
		isBlocked, err := block.Exists(crew.DB.Reader(t.Context()), pair[0], pair[1])
		require.NoError(t, err)
		require.Equal(t, expected, isBlocked)
	}
}
