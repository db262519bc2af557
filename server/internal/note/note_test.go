package note_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func saveNote(client *apptest.Client, stored api.Note, body string) apptest.Response {
	return client.Request(http.MethodPut, "/notes/"+stored.ID, api.UpdateNoteRequest{Title: stored.Title, Body: body, Version: stored.Version})
}

func TestSavingOverANewerVersionIsAConflict(t *testing.T) {
	crew := apptest.StartCrew(t)
	stored := crew.Lek.CreateNote(crew.RoomID, "Mix", "320 ksc")
	saveNote(crew.Pim, stored, "400 ksc").RequireOK()

	saveNote(crew.Lek, stored, "280 ksc").RequireError(http.StatusConflict, api.ErrorCodeNoteConflict)
}

func TestRepeatingASaveIsNoConflict(t *testing.T) {
	crew := apptest.StartCrew(t)
	stored := crew.Lek.CreateNote(crew.RoomID, "Mix", "320 ksc")
	expected := apptest.Decode[api.Note](saveNote(crew.Lek, stored, "400 ksc"))

	require.Equal(t, expected, apptest.Decode[api.Note](saveNote(crew.Lek, stored, "400 ksc")))
}

func TestAnotherMemberCannotChangeANote(t *testing.T) {
	crew := apptest.StartCrew(t)
	stored := crew.Lek.CreateNote(crew.RoomID, "Mix", "320 ksc")

	saveNote(crew.Mali, stored, "").RequireError(http.StatusForbidden, api.ErrorCodeAuthorRequired)
	crew.Mali.Request(http.MethodDelete, "/notes/"+stored.ID, nil).RequireError(http.StatusForbidden, api.ErrorCodeAuthorRequired)
}

func TestChangesCarryTheListedNoteUntilItIsDeleted(t *testing.T) {
	crew := apptest.StartCrew(t)
	stored := crew.Lek.CreateNote(crew.RoomID, "Mix", "320 ksc")
	list := apptest.Fetch[api.NoteList](crew.Mali, "/rooms/"+crew.RoomID+"/notes")
	require.Equal(t, &list.Notes[0], crew.Mali.ListRoomChanges(crew.RoomID)[list.Seq-1].Note)

	crew.Lek.Request(http.MethodDelete, "/notes/"+stored.ID, nil).RequireOK()

	require.Nil(t, crew.Mali.ListRoomChanges(crew.RoomID)[list.Seq].Note)
}
