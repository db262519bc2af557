package deletion_test

import (
	"bytes"
	"context"
	"fmt"
	"io/fs"
	"net/http"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
	"nangan.app/server/internal/summarizer"
)

// secret is part of the deleted user's name and of everything that they write.
const secret = "zqsecret"

func deleteAccount(client *apptest.Client) {
	client.Request(http.MethodPost, "/me/deletion", api.DeleteAccountRequest{Confirmation: " delete "}).RequireOK()
}

// readDataDirectory returns the bytes of the database, its WAL and every media file.
func readDataDirectory(t *testing.T, directory string) (content []byte) {
	require.NoError(t, filepath.WalkDir(directory, func(path string, entry fs.DirEntry, err error) error {
		if err != nil || entry.IsDir() {
			return err
		}
		fileContent, err := os.ReadFile(path)
		content = append(content, fileContent...)
		return err
	}))
	return content
}

type echoSummarizer struct{}

func (echoSummarizer) Summarize(_ context.Context, lines []summarizer.Line, _ summarizer.Language) (string, error) {
	return fmt.Sprint(lines), nil
}

// writeEverywhere leaves Lek's name, text and files in every table that can hold them.
func writeEverywhere(crew apptest.Crew) {
	lek, pim, roomPath := crew.Lek, crew.Pim, "/rooms/"+crew.RoomID
	lek.Request(http.MethodPatch, "/me", api.UpdateMeRequest{DisplayName: new(secret), AvatarID: new(lek.UploadImage(1))}).RequireOK()
	pim.Request(http.MethodPut, "/contacts/"+lek.ID, nil).RequireOK()
	for range 60 {
		lek.SendText(crew.RoomID, strings.Repeat(secret, 20))
	}
	lek.SendAttachments(lek.CreateDirectRoom(pim), lek.Upload(secret+".txt", []byte(secret)).ID)
	lek.Upload(secret+".txt", []byte("unused "+secret))
	pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "@" + secret, Mentions: []api.Mention{{UserID: lek.ID, Length: 1 + len(secret)}}})
	lek.HandOver(crew.RoomID, secret, pim)
	handoverID := pim.HandOver(crew.RoomID, "Strip formwork", lek)
	lek.PostStep(handoverID, api.HandoverStepRequest{Action: api.HandoverActionAccept}).RequireOK()
	lek.PostStep(handoverID, api.HandoverStepRequest{Action: api.HandoverActionComplete, Note: secret, AttachmentIDs: []string{lek.UploadImage(2)}}).RequireOK()
	lek.RequestApproval(crew.RoomID, secret, pim)
	decided := apptest.Decode[api.Message](lek.Request(http.MethodPost, roomPath+"/approvals",
		api.CreateApprovalRequest{ClientMessageID: "1", Subject: "Overtime", Description: secret, ApproverIDs: apptest.ListIDs(pim)}))
	pim.PostDecision(decided.ID, api.DecisionApproved).RequireOK()
	lek.Request(http.MethodPost, "/approvals/"+pim.RequestApproval(crew.RoomID, "Props", lek)+"/decisions",
		api.DecisionRequest{Decision: api.DecisionRejected, Comment: secret}).RequireOK()
	runID := lek.GetChecklist(crew.RoomID).RunID
	lek.PutTick(pim.AddChecklistItem(crew.RoomID, "Check rebar"), api.TickRequest{RunID: runID, Done: true, PhotoID: new(lek.UploadImage(3))}).RequireOK()
	pim.ResetChecklist(crew.RoomID, runID).RequireOK()
	lek.CreateNote(crew.RoomID, secret, strings.Repeat(secret, 2000))
	lek.AddAlbumPhoto(lek.CreateAlbum(crew.RoomID, secret), lek.UploadImage(4), secret)
	lek.AddAlbumPhoto(pim.CreateAlbum(crew.RoomID, "Rebar"), lek.UploadImage(5), secret)
	pim.Request(http.MethodPost, roomPath+"/summary", api.SummaryRequest{Range: api.SummaryRangeLast100}).RequireOK()
}

func TestThePurgeLeavesNoTraceOnDisk(t *testing.T) {
	crew := apptest.StartCrew(t, func(options *app.Options) { options.Summarizer = echoSummarizer{} })
	writeEverywhere(crew)

	deleteAccount(crew.Lek)
	crew.AdvanceClock(time.Minute)

	content := readDataDirectory(t, crew.DataDirectory)
	for _, value := range []string{secret, crew.Lek.Email, crew.Lek.Phone} {
		require.Zero(t, bytes.Count(content, []byte(value)), value)
	}
	require.Zero(t, crew.CountMediaFiles())
}

func TestAnObjectThatSomeoneElseUploadedSurvivesThePurge(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.SendAttachments(crew.RoomID, crew.Lek.UploadImage(1))
	imageID := crew.Pim.UploadImage(1)

	deleteAccount(crew.Lek)
	crew.AdvanceClock(time.Minute)

	crew.Pim.Download(imageID).RequireOK()
}

func TestADecidedApprovalSurvivesThePurgeWithADeletedProfile(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.PostDecision(crew.Lek.RequestApproval(crew.RoomID, "Overtime", crew.Pim), api.DecisionApproved).RequireOK()

	deleteAccount(crew.Lek)
	crew.AdvanceClock(time.Minute)

	page := apptest.Fetch[api.RecordPage](crew.Mali, "/rooms/"+crew.RoomID+"/records")
	require.Equal(t, "Overtime", page.Records[0].Approval.Subject)
	require.Contains(t, page.Users, api.Profile{ID: crew.Lek.ID, Status: api.UserStatusAvailable, Deleted: true, Version: 2})
}

func TestErasingAMentionMovesTheLaterRanges(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{
		Text: "@Lek @Mali example.com", Mentions: []api.Mention{{UserID: crew.Lek.ID, Length: 4}, {UserID: crew.Mali.ID, Start: 5, Length: 5}},
	})

	deleteAccount(crew.Lek)
	crew.AdvanceClock(time.Minute)

	updated, err := crew.Timeline.GetMessage(t.Context(), sent.ID)
	require.NoError(t, err)
	require.Equal(t, "@ @Mali example.com", *updated.Text)
	require.Equal(t, []int{2, 8}, []int{updated.Mentions[1].Start, updated.Links[0].Start})
}

func TestADeletedAccountsDeviceGetsNothingMore(t *testing.T) {
	crew := apptest.StartCrew(t)
	secondDevice := crew.CreateDevice(crew.Lek)
	socket := sockettest.Dial(t, crew.URL, secondDevice.Token)

	deleteAccount(crew.Lek)
	crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: "@Lek hello", Mentions: []api.Mention{{UserID: crew.Lek.ID, Length: 4}}})

	require.NotContains(t, strings.Join(socket.WaitForClose(), ""), "hello")
	require.Empty(t, crew.ListPushes(crew.Lek, api.NotificationKindMention))
	secondDevice.Request(http.MethodGet, "/me", nil).RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
}

func TestDeletionFreesTheEmailAndPhone(t *testing.T) {
	crew := apptest.StartCrew(t)

	deleteAccount(crew.Lek)

	successor := crew.SignUp(crew.Lek.Email)
	require.NoError(t, crew.Accounts.VerifyEmail(t.Context(), crew.GetLastToken()))
	successor.Request(http.MethodPost, "/auth/phone/start", api.PhoneNumber{Phone: crew.Lek.Phone}).RequireOK()
}

func TestDeletionNeedsTheConfirmationWord(t *testing.T) {
	response := apptest.StartCrew(t).Lek.Request(http.MethodPost, "/me/deletion", api.DeleteAccountRequest{Confirmation: "yes"})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidValue)
}
