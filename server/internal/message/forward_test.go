package message_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestForwardedPhotoNeedsNoUploadAndOutlivesTheOriginal(t *testing.T) {
	crew := apptest.StartCrew(t)
	original := crew.Pim.SendAttachments(crew.RoomID, crew.Pim.UploadImage(1))
	niran := crew.CreateUser("Niran")

	forwarded := crew.Lek.SendMessage(crew.Lek.CreateDirectRoom(niran), api.SendMessageRequest{ForwardedFromID: &original.ID})
	crew.Pim.Request(http.MethodDelete, "/messages/"+original.ID, nil).RequireOK()
	crew.AdvanceClock(time.Minute)

	require.True(t, forwarded.Forwarded)
	require.Equal(t, original.Attachments, forwarded.Attachments)
	niran.Download(original.Attachments[0].ID).RequireOK()
}

func TestRepeatedForwardReturnsTheStoredCopy(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.SendMessageRequest{ClientMessageID: "forward-1", ForwardedFromID: new(crew.Pim.SendText(crew.RoomID, "Gate 4").ID)}
	path := "/rooms/" + crew.RoomID + "/messages"
	first := apptest.Decode[api.Message](crew.Lek.Request(http.MethodPost, path, request))

	require.Equal(t, first, apptest.Decode[api.Message](crew.Lek.Request(http.MethodPost, path, request)))
}

func TestOutsiderCannotForwardAMessage(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.SendMessageRequest{ForwardedFromID: new(crew.Pim.SendText(crew.Pim.CreateGroup(crew.Mali), "Private").ID)}

	crew.Lek.PostMessage(crew.RoomID, request).RequireError(http.StatusNotFound, api.ErrorCodeMessageNotFound)
}

func TestCardCannotBeForwarded(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.SendMessageRequest{ForwardedFromID: new(crew.Pim.HandOver(crew.RoomID, "Pour", crew.Lek))}

	crew.Lek.PostMessage(crew.RoomID, request).RequireError(http.StatusConflict, api.ErrorCodeMessageNotForwardable)
}

func TestChatPhotoSavedToAnAlbumOutlivesItsMessage(t *testing.T) {
	crew := apptest.StartCrew(t)
	original := crew.Pim.SendAttachments(crew.RoomID, crew.Pim.UploadImage(1))

	crew.Lek.AddAlbumPhoto(crew.Lek.CreateAlbum(crew.RoomID, "Level 12"), original.Attachments[0].ID, "")
	crew.Pim.Request(http.MethodDelete, "/messages/"+original.ID, nil).RequireOK()
	crew.AdvanceClock(time.Minute)

	crew.Mali.Download(original.Attachments[0].ID).RequireOK()
}
func forwardMention(crew apptest.Crew, sourceRoomID string, mentioned *apptest.Client) {
	request := api.SendMessageRequest{Text: "@Zanzibar come", Mentions: []api.Mention{{UserID: mentioned.ID, Length: 9}}}
	sent := crew.Pim.SendMessage(sourceRoomID, request)
	crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{ForwardedFromID: &sent.ID})
}

func TestThePurgeErasesANameInAForwardedMention(t *testing.T) {
	crew := apptest.StartCrew(t)
	leaver := crew.CreateUser("Zanzibar")
	forwardMention(crew, crew.Pim.CreateGroup(leaver), leaver)

	crew.DeleteAccount(leaver)

	require.False(t, strings.Contains(crew.ReadDatabaseFiles(), "Zanzibar"))
}

func TestAForwardedMentionAddressesNobody(t *testing.T) {
	crew := apptest.StartCrew(t)

	forwardMention(crew, crew.Pim.CreateGroup(crew.Lek), crew.Lek)

	require.Len(t, crew.ListPushes(crew.Lek, api.NotificationKindMention), 1, "only the original notifies")
	require.False(t, crew.Lek.GetRoom(crew.RoomID).HasUnreadMention)
}
