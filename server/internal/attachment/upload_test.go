package attachment_test

import (
	"bytes"
	"encoding/json"
	"errors"
	"image"
	"image/jpeg"
	"io"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/attachment"
)

var planContent = []byte("level 12, revision 3")

const gpsMarker = "GPS 13.7563N"

// encodePhoto returns a 400×300 JPEG whose EXIF segment has orientation and gpsMarker.
func encodePhoto(t *testing.T, orientation byte) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, image.NewGray(image.Rect(0, 0, 400, 300)), nil))
	exif := slices.Concat([]byte("Exif\x00\x00MM\x00*\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00"),
		[]byte{orientation, 0, 0, 0, 0, 0, 0}, []byte(gpsMarker))
	return slices.Concat([]byte{0xFF, 0xD8, 0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif, encoded.Bytes()[2:])
}

func TestFileSharedToThreeChatsIsStoredOnce(t *testing.T) {
	crew := apptest.StartCrew(t)
	uploaded := crew.Pim.Upload("plan.txt", planContent)

	for _, roomID := range []string{crew.RoomID, crew.Pim.CreateDirectRoom(crew.Lek), crew.Pim.CreateDirectRoom(crew.Mali)} {
		require.Equal(t, []api.Attachment{uploaded}, crew.Pim.SendAttachments(roomID, uploaded.ID).Attachments)
	}

	require.Equal(t, planContent, crew.Mali.Download(uploaded.ID).Body)
	require.Equal(t, 1, crew.CountMediaFiles())
}

func TestSecondUploaderGetsTheSameIDUnderTheirOwnName(t *testing.T) {
	crew := apptest.StartCrew(t)
	first := crew.Pim.Upload("secret.jpg", encodePhoto(t, 6))
	fileCount := crew.CountMediaFiles()

	second := crew.Lek.Upload("mine.jpg", encodePhoto(t, 6))

	require.Equal(t, first.ID, second.ID)
	require.Equal(t, "mine.jpg", crew.Lek.SendAttachments(crew.RoomID, second.ID).Attachments[0].Name)
	require.Equal(t, fileCount, crew.CountMediaFiles())
}

func TestPhotoIsServedUprightWithoutLocation(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")

	for orientation := byte(1); orientation <= 8; orientation++ {
		uploaded := pim.Upload("site.jpg", encodePhoto(t, orientation))

		expectedSize := []int{400, 300}
		if orientation >= 5 {
			expectedSize = []int{300, 400}
		}
		require.Equal(t, expectedSize, []int{*uploaded.Width, *uploaded.Height})
		thumbnail, err := jpeg.DecodeConfig(bytes.NewReader(pim.Download(uploaded.ID + "?variant=thumbnail").Body))
		require.NoError(t, err)
		require.Equal(t, expectedSize, []int{thumbnail.Width, thumbnail.Height})
		download := pim.Download(uploaded.ID)
		require.Equal(t, "image/jpeg", download.Header.Get("Content-Type"))
		require.NotContains(t, string(download.Body), gpsMarker)
	}
}

func TestHEICNamedAsJPEGIsAFile(t *testing.T) {
	content := []byte("\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic")

	uploaded := apptest.Start(t).CreateUser("Pim").Upload("b.jpg", content)

	require.Equal(t, api.AttachmentKindFile, uploaded.Kind)
}

func TestHashAloneReturnsOnlyReadableContent(t *testing.T) {
	crew := apptest.StartCrew(t)
	uploaded := crew.Pim.Upload("plan.txt", planContent)
	crew.Pim.SendAttachments(crew.RoomID, uploaded.ID)
	outsider := crew.CreateUser("Outsider")

	known := outsider.PostUpload(apptest.HashContent(planContent), "", nil)
	unknown := outsider.PostUpload(apptest.HashContent([]byte("other")), "", nil)

	known.RequireError(http.StatusNotFound, api.ErrorCodeAttachmentNotFound)
	require.Equal(t, unknown.Body, known.Body)
	require.Equal(t, uploaded, apptest.Decode[api.Attachment](crew.Lek.PostUpload(apptest.HashContent(planContent), "", nil)))
}

func TestWrongHashLeavesNoObject(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := crew.Pim.PostUpload(apptest.HashContent([]byte("other")), "plan.txt", planContent)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeHashMismatch)
	require.Zero(t, crew.CountMediaFiles())
}

func TestCutOffUploadLeavesNoObject(t *testing.T) {
	crew := apptest.StartCrew(t)
	content := bytes.Repeat(planContent, 100_000)
	body, contentType := apptest.EncodeUpload(t, apptest.HashContent(content), "plan.txt", content)

	response := crew.Pim.WithHeader("Content-Type", contentType).Request(http.MethodPost, "/attachments", json.RawMessage(body[:len(body)/2]))

	response.RequireError(http.StatusBadRequest, api.ErrorCodeUploadIncomplete)
	require.Zero(t, crew.CountMediaFiles())
}

func TestOversizedUploadLeavesNoObject(t *testing.T) {
	server := apptest.Start(t)
	request := buildUploadRequest(t, server, server.SignUp("new@example.com"), 0, attachment.MaxOnboardingFileBytes+1)
	var body bytes.Buffer

	status := sendRequest(t, request, &body)

	require.Equal(t, http.StatusRequestEntityTooLarge, status)
	require.Contains(t, body.String(), api.ErrorCodeFileTooLarge)
	require.Zero(t, server.CountMediaFiles())
}

func TestImageOver100MegapixelsLeavesNoObject(t *testing.T) {
	crew := apptest.StartCrew(t)
	// The frame header's height and width change from 300×400 to 20,000×20,000.
	content := bytes.Replace(encodePhoto(t, 1), []byte{0x01, 0x2C, 0x01, 0x90}, []byte{0x4E, 0x20, 0x4E, 0x20}, 1)

	response := crew.Pim.PostUpload(apptest.HashContent(content), "site.jpg", content)

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeImageTooLarge)
	require.Zero(t, crew.CountMediaFiles())
}

func TestTextSentDuringAnUploadArrivesFirst(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := buildUploadRequest(t, crew.Server, crew.Pim, 0, 1<<20)
	content := request.Body
	pipeReader, pipeWriter := io.Pipe()
	request.Body = pipeReader
	status := make(chan int, 1)
	go func() { status <- sendRequest(t, request, io.Discard) }()
	_, err := io.CopyN(pipeWriter, content, 1<<19)
	require.NoError(t, err)

	sent := crew.Pim.SendText(crew.RoomID, "Photo on its way")

	require.Equal(t, sent.ID, crew.Lek.GetRoom(crew.RoomID).LastMessage.ID)
	_, err = io.Copy(pipeWriter, content)
	require.NoError(t, errors.Join(err, pipeWriter.Close()))
	require.Equal(t, http.StatusOK, <-status)
}

func TestEmptyFileIsRefused(t *testing.T) {
	response := apptest.Start(t).CreateUser("Pim").PostUpload(apptest.HashContent(nil), "empty.txt", []byte{})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeFileEmpty)
}
