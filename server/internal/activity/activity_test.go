package activity_test

import (
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/activity"
	"nangan.app/server/internal/apptest"
)

// recordedSockets keeps each user's payloads. A service that uses it is flushed only by the test.
type recordedSockets map[string][]any

func (sockets recordedSockets) EmitToUsers(userIDs []string, _ string, payload any) {
	for _, userID := range userIDs {
		sockets[userID] = append(sockets[userID], payload)
	}
}

func listMarkers(client *apptest.Client, roomID string) []api.ReadMarker {
	return apptest.Fetch[api.ReadMarkerList](client, "/rooms/"+roomID+"/read-markers").Markers
}

func TestReadMarkerReachesTheSender(t *testing.T) {
	crew := apptest.StartCrew(t)
	socket, sent := crew.Connect(crew.Pim), crew.Pim.SendText(crew.RoomID, "Gate 4")

	crew.Lek.Request(http.MethodPut, "/rooms/"+crew.RoomID+"/read-marker", api.ReadMarkerRequest{Seq: sent.Seq}).RequireOK()
	crew.AdvanceClock(0)

	expected := api.ReadMarker{UserID: crew.Lek.ID, Seq: sent.Seq, JoinedAt: sent.CreatedAt}
	update := apptest.WaitForEvent(socket, "read:update", func(api.ReadMarkerList) bool { return true })
	require.Equal(t, []api.ReadMarker{expected}, update.Markers)
	require.Contains(t, listMarkers(crew.Pim, crew.RoomID), expected)
}

func TestTypingReachesTheMembers(t *testing.T) {
	crew := apptest.StartCrew(t)
	socket := crew.Connect(crew.Pim)

	require.Empty(t, crew.Connect(crew.Lek).Emit("typing:start", api.TypingRequest{RoomID: crew.RoomID}, nil))
	crew.AdvanceClock(0)

	require.Equal(t, "Lek", apptest.WaitForEvent(socket, "typing:update", func(api.TypingUpdate) bool { return true }).Users[0].DisplayName)
}

func TestTwoHundredReadersAndTypistsCauseOneBroadcastOfEachKind(t *testing.T) {
	server, sockets := apptest.Start(t), recordedSockets{}
	members := make([]*apptest.Client, 200)
	for index := range members {
		members[index] = server.CreateUser("Worker")
	}
	roomID, service := members[0].CreateGroup(members[1:]...), activity.NewService(server.DB, sockets)

	for _, member := range members {
		service.AddReader(roomID, member.ID)
		require.NoError(t, service.AddTypist(t.Context(), member.ID, roomID))
	}
	require.NoError(t, errors.Join(service.Flush(t.Context()), service.Flush(t.Context())))

	payloads := sockets[members[0].ID]
	require.Len(t, payloads, 2)
	require.Len(t, payloads[0].(api.ReadMarkerList).Markers, 200)
	require.Len(t, payloads[1].(api.TypingUpdate).Users, 200)
}

func TestActivityDoesNotCrossABlock(t *testing.T) {
	for _, isBlocker := range []bool{true, false} {
		crew, sockets := apptest.StartCrew(t), recordedSockets{}
		service := activity.NewService(crew.DB, sockets)
		if isBlocker {
			crew.Lek.Block(crew.Pim)
		} else {
			crew.Pim.Block(crew.Lek)
		}

		service.AddReader(crew.RoomID, crew.Lek.ID)
		require.NoError(t, errors.Join(service.AddTypist(t.Context(), crew.Lek.ID, crew.RoomID), service.Flush(t.Context())))

		require.Empty(t, sockets[crew.Pim.ID])
		require.Len(t, sockets[crew.Mali.ID], 2)
		require.Len(t, listMarkers(crew.Pim, crew.RoomID), 1)
	}
}

func TestBlockKeepsTheMarkerOfADirectRoom(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomID := crew.Pim.CreateDirectRoom(crew.Lek)

	crew.Lek.Block(crew.Pim)

	require.Len(t, listMarkers(crew.Pim, roomID), 1)
}

func TestTypingIsDroppedOnceTheMessageIsSent(t *testing.T) {
	crew, sockets := apptest.StartCrew(t), recordedSockets{}
	service := activity.NewService(crew.DB, sockets)
	require.NoError(t, service.AddTypist(t.Context(), crew.Lek.ID, crew.RoomID))

	crew.Lek.SendText(crew.RoomID, "Done")

	require.NoError(t, service.Flush(t.Context()))
	require.Empty(t, sockets)
}
