package idempotency_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

type entity struct{ ID string }

// creation is a request that creates an entity.
type creation struct {
	path string
	body any
}

func listCreations(crew apptest.Crew, requestID string) map[string]creation {
	roomPath := "/rooms/" + crew.RoomID
	return map[string]creation{
		"group": {"/rooms", api.CreateRoomRequest{ClientRequestID: requestID, Type: api.RoomTypeGroup, Name: "Crane", MemberIDs: []string{}}},
		"note":  {roomPath + "/notes", api.CreateNoteRequest{ClientRequestID: requestID, Title: "Mix"}},
		"album": {roomPath + "/albums", api.CreateAlbumRequest{ClientRequestID: requestID, Name: "Rebar"}},
		"item":  {roomPath + "/checklist/items", api.AddChecklistItemRequest{ClientRequestID: requestID, Text: "Helmet"}},
	}
}

func (request creation) post(client *apptest.Client) apptest.Response {
	return client.Request(http.MethodPost, request.path, request.body)
}

func (request creation) createEntity(client *apptest.Client) string {
	return apptest.Decode[entity](request.post(client)).ID
}

func TestARepeatedCreationReturnsTheFirstEntityAndChangesNothing(t *testing.T) {
	for _, name := range []string{"group", "note", "album", "item"} {
		t.Run(name, func(t *testing.T) {
			crew := apptest.StartCrew(t)
			request := listCreations(crew, "request-1")[name]
			expectedID := request.createEntity(crew.Pim)
			expectedRooms := apptest.Fetch[api.RoomList](crew.Pim, "/rooms")

			require.Equal(t, expectedID, request.createEntity(crew.Pim))
			require.Equal(t, expectedRooms, apptest.Fetch[api.RoomList](crew.Pim, "/rooms"))
		})
	}
}

func TestEachCreationWithoutARequestIDIsApplied(t *testing.T) {
	crew := apptest.StartCrew(t)

	for name, request := range listCreations(crew, "") {
		firstID := request.createEntity(crew.Pim)

		require.NotEqual(t, firstID, request.createEntity(crew.Pim), name)
	}
}

func TestAnotherUsersRequestIDIsIndependent(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := listCreations(crew, "request-1")["note"]

	require.NotEqual(t, request.createEntity(crew.Pim), request.createEntity(crew.Lek))
}

func TestARefusedRequestCanBeRepeated(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := listCreations(crew, "request-1")["album"]
	blank := creation{request.path, api.CreateAlbumRequest{ClientRequestID: "request-1", Name: " "}}
	blank.post(crew.Pim).RequireError(http.StatusBadRequest, api.ErrorCodeRequired)

	require.Equal(t, "Rebar", apptest.Decode[api.Album](request.post(crew.Pim)).Name)
}

func TestARepeatedCreationDoesNotUndoADeletion(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := listCreations(crew, "request-1")["note"]
	crew.Pim.Request(http.MethodDelete, "/notes/"+request.createEntity(crew.Lek), nil).RequireOK()

	request.post(crew.Lek).RequireError(http.StatusNotFound, api.ErrorCodeNoteNotFound)
}

func TestAFormerMemberCannotReadANoteByRepeatingItsRequestID(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := listCreations(crew, "request-1")["note"]
	request.createEntity(crew.Lek)
	crew.Lek.LeaveRoom(crew.RoomID)
	request.path = "/rooms/" + crew.Lek.CreateGroup() + "/notes"

	request.post(crew.Lek).RequireError(http.StatusNotFound, api.ErrorCodeNoteNotFound)
}

func TestARepeatedAdditionDoesNotRestoreADeletedPhoto(t *testing.T) {
	crew := apptest.StartCrew(t)
	albumPath := "/albums/" + crew.Lek.CreateAlbum(crew.RoomID, "Rebar")
	photos := []api.NewAlbumPhoto{{AttachmentID: crew.Lek.UploadImage(1)}}
	request := creation{albumPath + "/photos", api.AddAlbumPhotosRequest{ClientRequestID: "request-1", Photos: photos}}
	request.post(crew.Lek).RequireOK()
	photoID := apptest.Fetch[api.AlbumDetail](crew.Pim, albumPath).Photos[0].ID
	crew.Pim.Request(http.MethodDelete, "/album-photos/"+photoID, nil).RequireOK()

	request.post(crew.Lek).RequireOK()

	require.Empty(t, apptest.Fetch[api.AlbumDetail](crew.Pim, albumPath).Photos)
}
