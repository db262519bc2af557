package timeline_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func exportRows(t *testing.T, crew apptest.Crew, query string) [][]string {
	response := crew.Pim.Request(http.MethodGet, "/rooms/"+crew.RoomID+"/records/export?"+query, nil)
	content, hasByteOrderMark := bytes.CutPrefix(response.Body, []byte("\uFEFF"))
	require.True(t, hasByteOrderMark, "body: %s", response.Body)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	require.NoError(t, err)
	return rows
}

func TestRecordsAreFilteredAndPaged(t *testing.T) {
	crew := apptest.StartCrew(t)
	olderID := crew.Pim.RequestApproval(crew.RoomID, "Older", crew.Lek)
	crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek)
	crew.Lek.PostDecision(crew.Pim.RequestApproval(crew.RoomID, "Decided", crew.Lek), api.DecisionApproved).RequireOK()
	newerID := crew.Pim.RequestApproval(crew.RoomID, "Newer", crew.Lek)
	path := "/rooms/" + crew.RoomID + "/records?type=approval&state=pending&limit=1"

	firstPage := apptest.Fetch[api.RecordPage](crew.Mali, path)
	lastPage := apptest.Fetch[api.RecordPage](crew.Mali, fmt.Sprintf("%s&cursor=%d", path, *firstPage.NextCursor))

	require.Equal(t, []string{newerID, olderID}, []string{firstPage.Records[0].Message.ID, lastPage.Records[0].Message.ID})
	require.Nil(t, lastPage.NextCursor)
}

func TestAnImportantCardsTwoRecordsCanBeOnSeparatePages(t *testing.T) {
	crew := apptest.StartCrew(t)
	cardID := crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek)
	crew.Pim.Request(http.MethodPut, "/messages/"+cardID+"/important", nil).RequireOK()
	path := "/rooms/" + crew.RoomID + "/records?limit=1"

	firstPage := apptest.Fetch[api.RecordPage](crew.Mali, path)
	lastPage := apptest.Fetch[api.RecordPage](crew.Mali, fmt.Sprintf("%s&cursor=%d", path, *firstPage.NextCursor))

	require.Equal(t, []string{"important:" + cardID, "handover:" + cardID}, []string{firstPage.Records[0].ID, lastPage.Records[0].ID})
}

func TestTheExportUsesTheGivenLanguageAndTimeZone(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Lek.PostDecision(crew.Pim.RequestApproval(crew.RoomID, `เทปูน, "ชั้น 3"`, crew.Lek), api.DecisionApproved).RequireOK()

	rows := exportRows(t, crew, "language=th&timeZone=Asia/Tokyo")

	const expectedTime = "2027-01-09 11:00:00"
	require.Equal(t, []string{
		"ขออนุมัติ", `เทปูน, "ชั้น 3"`, "", "อนุมัติแล้ว", "Pim", expectedTime, "", "อนุมัติแล้ว", "Lek", expectedTime, expectedTime, "", "",
	}, rows[1])
}

func TestAnExportedFormulaStaysText(t *testing.T) {
	crew := apptest.StartCrew(t)

	for _, text := range []string{"=1+1", "+1", "-1", "@SUM(A1)", "\t=1"} {
		crew.Pim.SendMessage(crew.RoomID, api.SendMessageRequest{Text: text, Important: true})

		require.Equal(t, "'"+text, exportRows(t, crew, "")[1][1])
	}
}
