package attachment_test

import (
	"mime"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func sendPlan(crew apptest.Crew, name string) (attachmentID, messageID string) {
	attachmentID = crew.Pim.Upload(name, planContent).ID
	return attachmentID, crew.Pim.SendAttachments(crew.RoomID, attachmentID).ID
}

func TestRemovedMemberCannotDownload(t *testing.T) {
	crew := apptest.StartCrew(t)
	attachmentID, _ := sendPlan(crew, "plan.txt")

	crew.Pim.Request(http.MethodDelete, "/rooms/"+crew.RoomID+"/members/"+crew.Lek.ID, nil).RequireOK()

	crew.Lek.Download(attachmentID).RequireError(http.StatusNotFound, api.ErrorCodeAttachmentNotFound)
}

func TestSignedOutDeviceCannotDownload(t *testing.T) {
	crew := apptest.StartCrew(t)
	attachmentID, _ := sendPlan(crew, "plan.txt")

	crew.Lek.Request(http.MethodPost, "/auth/logout", nil).RequireOK()

	crew.Lek.Download(attachmentID).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDownloadKeepsAThaiFileName(t *testing.T) {
	crew := apptest.StartCrew(t)

	for _, name := range []string{"แบบชั้น 2 (แก้ไข) 100%.pdf", strings.Repeat("ก", 100) + ".pdf"} {
		attachmentID, _ := sendPlan(crew, name)

		_, parameters, err := mime.ParseMediaType(crew.Pim.Download(attachmentID).Header.Get("Content-Disposition"))
		require.NoError(t, err)
		require.Equal(t, name, parameters["filename"])
	}
}

func TestHTMLIsNeverServedInline(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")

	response := pim.Download(pim.Upload("photo.jpg", []byte("<html><body>Report</body></html>")).ID)

	require.Regexp(t, "^attachment;", response.Header.Get("Content-Disposition"))
}

func TestVideoIsServedWithoutItsLocation(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")
	uploaded := pim.Upload("pour.mp4", append(encodeVideo(10), encodeBox("udta", []byte(gpsMarker))...))

	download := pim.Download(uploaded.ID)

	require.Equal(t, append(encodeVideo(10), encodeBox("free", make([]byte, len(gpsMarker)))...), download.Body)
}

func TestRangeReturnsThoseBytes(t *testing.T) {
	crew := apptest.StartCrew(t)
	attachmentID, _ := sendPlan(crew, "plan.txt")

	response := crew.Lek.WithHeader("Range", "bytes=6-7").Download(attachmentID)

	require.Equal(t, http.StatusPartialContent, response.Status)
	require.Equal(t, "bytes 6-7/20", response.Header.Get("Content-Range"))
	require.Equal(t, "12", string(response.Body))
}

func TestRangePastTheEndIsRefused(t *testing.T) {
	crew := apptest.StartCrew(t)
	attachmentID, _ := sendPlan(crew, "plan.txt")

	response := crew.Lek.WithHeader("Range", "bytes=20-").Download(attachmentID)

	require.Equal(t, http.StatusRequestedRangeNotSatisfiable, response.Status)
}

func TestMatchingETagReturnsNotModified(t *testing.T) {
	crew := apptest.StartCrew(t)
	attachmentID, _ := sendPlan(crew, "plan.txt")
	etag := crew.Lek.Download(attachmentID).Header.Get("ETag")

	response := crew.Lek.WithHeader("If-None-Match", etag).Download(attachmentID)

	require.Equal(t, http.StatusNotModified, response.Status)
}
