package attachment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

func TestObjectIsRemovedWithItsLastReference(t *testing.T) {
	crew := apptest.StartCrew(t)
	attachmentID, firstMessageID := sendPlan(crew, "plan.txt")
	forwarded := crew.Lek.SendAttachments(crew.Lek.CreateDirectRoom(crew.Mali), attachmentID)

	crew.Pim.Request(http.MethodDelete, "/messages/"+firstMessageID, nil).RequireOK()
	crew.AdvanceClock(time.Second)
	crew.Pim.Download(attachmentID).RequireError(http.StatusNotFound, api.ErrorCodeAttachmentNotFound)
	crew.Mali.Download(attachmentID).RequireOK()

	crew.Lek.Request(http.MethodDelete, "/messages/"+forwarded.ID, nil).RequireOK()
	crew.AdvanceClock(time.Second)
	require.Zero(t, crew.CountMediaFiles())
}

func TestReferencedObjectOutlivesItsUpload(t *testing.T) {
	crew := apptest.StartCrew(t)
	attachmentID, _ := sendPlan(crew, "plan.txt")

	crew.AdvanceClock(48 * time.Hour)

	require.Equal(t, planContent, crew.Lek.Download(attachmentID).Body)
}

func TestUnusedUploadExpiresAfter24Hours(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.SendMessageRequest{AttachmentIDs: []string{crew.Pim.Upload("plan.txt", planContent).ID}}

	crew.AdvanceClock(24 * time.Hour)

	crew.Pim.PostMessage(crew.RoomID, request).RequireError(http.StatusConflict, api.ErrorCodeAttachmentExpired)
	require.Zero(t, crew.CountMediaFiles())
}

func TestUnreadableAttachmentCannotBeSent(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.SendMessageRequest{AttachmentIDs: []string{crew.Pim.Upload("plan.txt", planContent).ID}}

	crew.Lek.PostMessage(crew.RoomID, request).RequireError(http.StatusConflict, api.ErrorCodeAttachmentExpired)
}

func TestPhotoSentAsFileHasTheReferencesKindAndName(t *testing.T) {
	crew := apptest.StartCrew(t)

	sent := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{
		AttachmentIDs:     []string{crew.Pim.Upload("site.jpg", encodePhoto(t, 1)).ID},
		AttachmentOptions: []api.AttachmentOptions{{AsFile: true, Name: new("crack.jpg")}},
	})

	require.Equal(t, api.AttachmentKindFile, sent.Attachments[0].Kind)
	require.Equal(t, "crack.jpg", sent.Attachments[0].Name)
}

func TestVideoPosterIsReadableByTheRoom(t *testing.T) {
	crew := apptest.StartCrew(t)
	videoID, posterID := crew.Pim.Upload("pour.mp4", planContent).ID, crew.Pim.Upload("poster.jpg", encodePhoto(t, 1)).ID
	// Package media tests the detection of videos.
	require.NoError(t, crew.DB.Write(t.Context(), func(tx *database.Tx) error {
		return tx.Model(&model.Attachment{ID: videoID}).Update("kind", api.AttachmentKindVideo).Error
	}))

	sent := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{
		AttachmentIDs: []string{videoID}, AttachmentOptions: []api.AttachmentOptions{{PosterID: &posterID}},
	})
	crew.AdvanceClock(48 * time.Hour)

	crew.Lek.Download(*sent.Attachments[0].PosterID).RequireOK()
}

func TestProfilePhotoSetDuringOnboardingIsReadableByAnyUser(t *testing.T) {
	server := apptest.Start(t)
	newcomer := server.SignUp("new@example.com")
	request := api.UpdateMeRequest{AvatarID: new(newcomer.Upload("me.jpg", encodePhoto(t, 1)).ID)}

	user := apptest.Decode[api.User](newcomer.Request(http.MethodPatch, "/me", request))

	server.CreateUser("Pim").Download(*user.AvatarID).RequireOK()
}

func TestRemovedProfilePhotoIsPurged(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.Request(http.MethodPatch, "/me", api.UpdateMeRequest{AvatarID: new(crew.Pim.Upload("me.jpg", encodePhoto(t, 1)).ID)}).RequireOK()

	user := apptest.Decode[api.User](crew.Pim.Request(http.MethodPatch, "/me", api.UpdateMeRequest{AvatarID: new("")}))
	crew.AdvanceClock(time.Second)

	require.Nil(t, user.AvatarID)
	require.Zero(t, crew.CountMediaFiles())
}

func TestProfilePhotoMustBeAnImage(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")

	response := pim.Request(http.MethodPatch, "/me", api.UpdateMeRequest{AvatarID: new(pim.Upload("me.jpg", planContent).ID)})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeImageRequired)
}

func TestOnlyAdminSetsTheGroupPhoto(t *testing.T) {
	crew := apptest.StartCrew(t)
	path, request := "/rooms/"+crew.RoomID+"/photo", api.RoomPhotoRequest{AttachmentID: crew.Pim.Upload("site.jpg", encodePhoto(t, 1)).ID}

	crew.Lek.Request(http.MethodPut, path, request).RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
	crew.Pim.Request(http.MethodPut, path, request).RequireOK()

	crew.Lek.Download(*crew.Lek.GetRoom(crew.RoomID).PhotoID).RequireOK()
}

func TestMediaTabListsEachCategory(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendText(crew.RoomID, "Plain text")
	_, fileMessageID := sendPlan(crew, "plan.txt")
	expectedIDs := map[string]string{
		"files":  fileMessageID,
		"visual": crew.Pim.SendAttachments(crew.RoomID, crew.Pim.Upload("site.jpg", encodePhoto(t, 1)).ID).ID,
		"links":  crew.Pim.SendText(crew.RoomID, "See example.com").ID,
	}

	for category, expectedID := range expectedIDs {
		page := apptest.Decode[api.MessagePage](crew.Lek.Request(http.MethodGet, "/rooms/"+crew.RoomID+"/media?category="+category, nil))

		require.Len(t, page.Messages, 1, category)
		require.Equal(t, expectedID, page.Messages[0].ID, category)
	}
}
