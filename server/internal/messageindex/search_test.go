package messageindex_test

import (
	"net/http"
	"net/url"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/model"
)

func searchMessages(client *apptest.Client, query url.Values) api.MessageSearchPage {
	return apptest.Fetch[api.MessageSearchPage](client, "/search/messages?"+query.Encode())
}

func findIDs(client *apptest.Client, text string) []string {
	return listIDs(searchMessages(client, url.Values{"query": {text}}))
}

// findIDsByPage follows nextCursor to the last page.
func findIDsByPage(client *apptest.Client, text, limit string) (messageIDs []string) {
	for query := (url.Values{"query": {text}, "limit": {limit}}); ; {
		page := searchMessages(client, query)
		messageIDs = append(messageIDs, listIDs(page)...)
		if page.NextCursor == nil {
			return messageIDs
		}
		query.Set("cursor", *page.NextCursor)
	}
}

func listIDs(page api.MessageSearchPage) (messageIDs []string) {
	for _, found := range page.Messages {
		messageIDs = append(messageIDs, found.ID)
	}
	return messageIDs
}

// fillSegment sends enough messages to put all earlier ones of the room into a segment.
func fillSegment(t *testing.T, crew apptest.Crew) {
	var senders sync.WaitGroup
	for range 256 {
		senders.Go(func() {
			_, err := crew.Messages.Send(t.Context(), crew.Pim.ID, crew.RoomID, api.SendMessageRequest{ClientMessageID: model.NewID(), Text: "filler"})
			require.NoError(t, err)
		})
	}
	senders.Wait()
	crew.AdvanceClock(time.Second)
	var segmentCount int64
	require.NoError(t, crew.DB.Reader(t.Context()).Table("message_segments").Count(&segmentCount).Error)
	require.Positive(t, segmentCount)
}

func TestThaiSubstringHasASnippetWithItsRange(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendText(crew.RoomID, "พรุ่งนี้เทคอนกรีตชั้นสาม")

	page := searchMessages(crew.Lek, url.Values{"query": {" คอนกรีต "}})

	require.Equal(t, []api.MessageMatch{{Snippet: api.Snippet{Text: "พรุ่งนี้เทคอนกรีตชั้นสาม", Start: 10, Length: 7}}}, page.Matches)
}

func TestTypingVariantsMatchInASegment(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "\u0E19\u0E4D\u0E49\u0E32 ข้าว คอน\u200Bกรีต ชั้น ๑๒ 100% Rebar")
	fillSegment(t, crew)

	for _, query := range []string{"น้ำ", "คอนกรีต", "12", "%", "REBAR"} {
		require.Equal(t, []string{sent.ID}, findIDs(crew.Lek, query), query)
	}
	for _, query := range []string{"ขาว", "_", " "} {
		require.Empty(t, findIDs(crew.Lek, query), query)
	}
}

func TestFileNameMatches(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendAttachments(crew.RoomID, crew.Pim.Upload("Level-12.txt", []byte("plan")).ID)

	page := searchMessages(crew.Lek, url.Values{"query": {"level"}})

	require.Equal(t, []api.MessageMatch{{IsFileName: true, Snippet: api.Snippet{Text: "Level-12.txt", Length: 5}}}, page.Matches)
}

func TestInvisibleMessagesAreNeverFound(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.Request(http.MethodPut, "/messages/"+crew.Pim.SendText(crew.RoomID, "gate hidden").ID+"/hidden", nil).RequireOK()
	crew.Pim.Request(http.MethodDelete, "/messages/"+crew.Pim.SendText(crew.RoomID, "gate deleted").ID, nil).RequireOK()
	crew.Pim.SendText(crew.Pim.CreateGroup(crew.Mali), "gate elsewhere")
	crew.Mali.SendText(crew.Mali.CreateDirectRoom(crew.Lek), "gate blocked")
	crew.Lek.Block(crew.Mali)
	leftRoomID := crew.Pim.CreateGroup(crew.Lek)
	crew.Pim.SendText(leftRoomID, "gate left")
	crew.Lek.LeaveRoom(leftRoomID)

	require.Empty(t, findIDs(crew.Lek, "gate"))
}

func TestRoomIDLimitsTheSearch(t *testing.T) {
	crew := apptest.StartCrew(t)
	expected := crew.Pim.SendText(crew.RoomID, "gate 2")
	crew.Pim.SendText(crew.Pim.CreateDirectRoom(crew.Lek), "gate 4")

	require.Equal(t, []string{expected.ID}, listIDs(searchMessages(crew.Lek, url.Values{"query": {"gate"}, "roomId": {crew.RoomID}})))
}

func TestOutsiderCannotSearchARoom(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := crew.CreateUser("Outsider").Request(http.MethodGet, "/search/messages?query=a&roomId="+crew.RoomID, nil)

	response.RequireError(http.StatusNotFound, api.ErrorCodeRoomNotFound)
}

func TestPagesListEachMatchOnceNewestFirst(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomIDs := []string{crew.RoomID, crew.Pim.CreateDirectRoom(crew.Lek)}
	var expectedIDs []string
	for index := range 9 {
		expectedIDs = slices.Insert(expectedIDs, 0, crew.Pim.SendText(roomIDs[index%2], "gate").ID)
		crew.Clock.Advance(time.Second)
		if index == 4 {
			fillSegment(t, crew)
		}
	}

	require.Equal(t, expectedIDs, findIDsByPage(crew.Lek, "gate", "2"))
}

func TestASegmentsMatchPrecedesOlderUnsegmentedMatches(t *testing.T) {
	crew := apptest.StartCrew(t)
	directRoomID := crew.Pim.CreateDirectRoom(crew.Lek)
	crew.Pim.SendText(directRoomID, "gate 1")
	crew.Pim.SendText(directRoomID, "gate 2")
	crew.Clock.Advance(time.Second)
	expected := crew.Pim.SendText(crew.RoomID, "gate 3")
	fillSegment(t, crew)

	page := searchMessages(crew.Lek, url.Values{"query": {"gate"}, "limit": {"1"}})

	require.Equal(t, []string{expected.ID}, listIDs(page))
}

func TestPagesOverSeveralSegmentsListEachMatchOnce(t *testing.T) {
	crew := apptest.StartCrew(t)
	var expectedIDs []string
	for range 4 {
		expectedIDs = slices.Insert(expectedIDs, 0, crew.Pim.SendText(crew.RoomID, "gate").ID)
		fillSegment(t, crew)
	}

	require.Equal(t, expectedIDs, findIDsByPage(crew.Lek, "gate", "1"))
}

func TestAMessageThatAnotherMemberHidIsFound(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "gate")
	crew.Mali.Request(http.MethodPut, "/messages/"+sent.ID+"/hidden", nil).RequireOK()

	require.Equal(t, []string{sent.ID}, findIDs(crew.Lek, "gate"))
}

func TestMalformedCursorIsRefused(t *testing.T) {
	response := apptest.StartCrew(t).Pim.Request(http.MethodGet, "/search/messages?query=a&cursor=x", nil)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidValue)
}

func TestEditReindexesAMessageInASegment(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "gate two")
	fillSegment(t, crew)

	crew.Pim.Request(http.MethodPatch, "/messages/"+sent.ID, api.EditMessageRequest{Text: "crane"}).RequireOK()

	require.Equal(t, []string{sent.ID}, findIDs(crew.Lek, "crane"))
	require.Empty(t, findIDs(crew.Lek, "gate"))
}
