package main

import (
	"bytes"
	"encoding/json"
	"io"
	"io/fs"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

// runOperator runs a command on its own database connections, as a second process does.
func runOperator(t *testing.T, server *apptest.Server, arguments ...string) []byte {
	var output bytes.Buffer
	require.NoError(t, runCommand(server.DataDirectory, arguments, &output))
	return output.Bytes()
}

type listedReport struct {
	ID, MessageText string
	FileDigests     []string
}

func listReports(t *testing.T, server *apptest.Server) (reports []listedReport) {
	require.NoError(t, json.Unmarshal(runOperator(t, server, "reports", "list"), &reports))
	return reports
}

func postReport(reporter *apptest.Client, reported api.Message) apptest.Response {
	return reporter.Request(http.MethodPost, "/reports", api.ReportRequest{UserID: reported.SenderID, MessageID: &reported.ID, Reason: api.ReportReasonScam})
}

func TestSuspensionClosesSocketsAndRefusesSignInUntilRestored(t *testing.T) {
	server := apptest.Start(t)
	lek := server.CreateUserWithPassword("Lek")
	socket := sockettest.Dial(t, server.URL, lek.Token)

	runOperator(t, server, "users", "suspend", lek.Email)

	socket.WaitForClose()
	server.SignIn(lek.Email, apptest.Password).RequireError(http.StatusForbidden, api.ErrorCodeAccountSuspended)
	runOperator(t, server, "users", "restore", lek.ID)
	server.SignIn(lek.Email, apptest.Password).RequireOK()
}

func TestAReportKeepsADeletedMessageUntilItIsResolved(t *testing.T) {
	crew := apptest.StartCrew(t)
	reported := crew.Lek.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "pay here", AttachmentIDs: []string{crew.Lek.Upload("a.txt", []byte("a")).ID}})
	postReport(crew.Mali, reported).RequireOK()
	crew.Lek.Request(http.MethodDelete, "/messages/"+reported.ID, nil).RequireOK()
	crew.AdvanceClock(time.Minute)

	reports := listReports(t, crew.Server)

	require.Equal(t, []listedReport{{reports[0].ID, "pay here", []string{apptest.HashContent([]byte("a"))}}}, reports)
	require.Equal(t, 1, crew.CountMediaFiles())
	runOperator(t, crew.Server, "reports", "resolve", reports[0].ID)
	require.Empty(t, listReports(t, crew.Server))
}

func TestAnOutsiderCannotReportAMessage(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := postReport(crew.CreateUser("Outsider"), crew.Lek.SendText(crew.RoomID, "hello"))

	response.RequireError(http.StatusNotFound, api.ErrorCodeMessageNotFound)
}

func TestAReleasedNumberFindsNobody(t *testing.T) {
	crew := apptest.StartCrew(t)

	runOperator(t, crew.Server, "phones", "release", crew.Lek.Phone)

	crew.Pim.Request(http.MethodPost, "/contacts/lookup", api.PhoneNumber{Phone: crew.Lek.Phone}).RequireError(http.StatusNotFound, api.ErrorCodeUserNotFound)
}

func TestABackupOfARunningServerRestoresMessagesAndMedia(t *testing.T) {
	crew := apptest.StartCrew(t)
	photoID := crew.Pim.UploadImage(8)
	crew.Pim.SendAttachments(crew.RoomID, photoID)
	outputDirectory := filepath.Join(t.TempDir(), "สำรอง 100%")

	runOperator(t, crew.Server, "backup", outputDirectory)

	restored := apptest.NewRemoteClient(t, startProcess(t, outputDirectory).url, crew.Lek.Token)
	require.Equal(t, crew.Lek.ListMessages(crew.RoomID), restored.ListMessages(crew.RoomID))
	for _, path := range []string{photoID, photoID + "?variant=thumbnail"} {
		require.Equal(t, crew.Lek.Download(path).Body, restored.Download(path).Body)
	}
	restored.SendText(crew.RoomID, "after the restore")
}

func TestACommandRefusesADirectoryWithoutADatabase(t *testing.T) {
	require.ErrorIs(t, runCommand(t.TempDir(), []string{"reports", "list"}, io.Discard), fs.ErrNotExist)
}
