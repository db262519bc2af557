package album_test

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

func TestAddingAPhotoAgainKeepsOne(t *testing.T) {
	crew := apptest.StartCrew(t)
	albumID, imageID := crew.Lek.CreateAlbum(crew.RoomID, "Rebar"), crew.Mali.UploadImage(1)

	crew.Mali.AddAlbumPhoto(albumID, imageID, "")
	crew.Mali.AddAlbumPhoto(albumID, imageID, "")

	listed := apptest.Fetch[api.AlbumList](crew.Pim, "/rooms/"+crew.RoomID+"/albums").Albums[0]
	require.Equal(t, 1, listed.PhotoCount)
	require.Equal(t, imageID, listed.Cover.ID)
}

func TestAPhotoCarriesTheIDOfItsRequest(t *testing.T) {
	crew := apptest.StartCrew(t)
	albumPath := "/albums/" + crew.Lek.CreateAlbum(crew.RoomID, "Rebar")
	request := api.AddAlbumPhotosRequest{ClientRequestID: "request-1", Photos: []api.NewAlbumPhoto{{AttachmentID: crew.Lek.UploadImage(1)}}}

	crew.Lek.Request(http.MethodPost, albumPath+"/photos", request).RequireOK()

	require.Equal(t, "request-1", apptest.Fetch[api.AlbumDetail](crew.Lek, albumPath).Photos[0].ClientRequestID)
}

func TestAnotherMemberCannotChangeAnAlbumOrItsPhotos(t *testing.T) {
	crew := apptest.StartCrew(t)
	albumID := crew.Lek.CreateAlbum(crew.RoomID, "Rebar")
	photoPath := "/album-photos/" + crew.Lek.AddAlbumPhoto(albumID, crew.Lek.UploadImage(1), "")

	for _, response := range []apptest.Response{
		crew.Mali.Request(http.MethodPatch, "/albums/"+albumID, api.AlbumRequest{Name: "Mine"}),
		crew.Mali.Request(http.MethodDelete, "/albums/"+albumID, nil),
		crew.Mali.Request(http.MethodPatch, photoPath, api.CaptionRequest{Caption: "Mine"}),
		crew.Mali.Request(http.MethodDelete, photoPath, nil),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeAuthorRequired)
	}
}

func TestDeletingAnAlbumRemovesItsFiles(t *testing.T) {
	crew := apptest.StartCrew(t)
	albumID := crew.Lek.CreateAlbum(crew.RoomID, "Rebar")
	crew.Mali.AddAlbumPhoto(albumID, crew.Mali.UploadImage(1), "")

	crew.Pim.Request(http.MethodDelete, "/albums/"+albumID, nil).RequireOK()
	crew.AdvanceClock(time.Minute)

	require.Zero(t, crew.CountMediaFiles())
}

func TestAnAlbumHolds1000Photos(t *testing.T) {
	crew := apptest.StartCrew(t)
	albumID := crew.Lek.CreateAlbum(crew.RoomID, "Rebar")
	photos := make([]model.AlbumPhoto, 999)
	for index := range photos {
		photos[index] = model.AlbumPhoto{ID: model.NewID(), AlbumID: albumID, RoomID: crew.RoomID, AuthorID: crew.Lek.ID, AttachmentID: model.NewID()}
	}
	require.NoError(t, crew.DB.Write(t.Context(), func(tx *database.Tx) error { return tx.Create(photos).Error }))
	addPhoto := func(width int) apptest.Response {
		request := api.AddAlbumPhotosRequest{Photos: []api.NewAlbumPhoto{{AttachmentID: crew.Lek.UploadImage(width)}}}
		return crew.Lek.Request(http.MethodPost, "/albums/"+albumID+"/photos", request)
	}
	addPhoto(1).RequireOK()

	addPhoto(2).RequireError(http.StatusConflict, api.ErrorCodeAlbumFull)
}
