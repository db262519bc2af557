package app_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
)

// SQLite raises a page limit below the file's size to that size.
const (
	currentPageCount   = 1
	unlimitedPageCount = 1 << 30
)

func setMaxPageCount(t *testing.T, server *apptest.Server, pageCount int) {
	require.NoError(t, server.DB.Write(t.Context(), func(tx *database.Tx) error {
		return tx.Exec(fmt.Sprintf("PRAGMA max_page_count = %d", pageCount)).Error
	}))
}

// fillDatabase repeats request until the existing pages are full, and returns how often it succeeded.
func fillDatabase(t *testing.T, server *apptest.Server, request func(index int) apptest.Response) (acceptedCount int) {
	const maxRequestCount = 200
	setMaxPageCount(t, server, currentPageCount)
	response := request(0)
	for response.Status/100 == 2 && acceptedCount < maxRequestCount {
		acceptedCount++
		response = request(acceptedCount)
	}
	response.RequireError(http.StatusInsufficientStorage, api.ErrorCodeStorageFull)
	return acceptedCount
}

func TestAFullDatabaseRefusesAMessageUntilThereIsSpace(t *testing.T) {
	crew := apptest.StartCrew(t)
	initialSeq := crew.Lek.GetRoom(crew.RoomID).Seq
	postMessage := func(int) apptest.Response {
		return crew.Pim.PostMessage(crew.RoomID, api.SendMessageRequest{Text: strings.Repeat("ก", 2000)})
	}
	acceptedCount := fillDatabase(t, crew.Server, postMessage)

	setMaxPageCount(t, crew.Server, unlimitedPageCount)

	require.Equal(t, initialSeq+int64(acceptedCount)+1, apptest.Decode[api.Message](postMessage(acceptedCount)).Seq)
}

func TestAFullDatabaseRefusesAnUploadUntilThereIsSpace(t *testing.T) {
	crew := apptest.StartCrew(t)
	postUpload := func(index int) apptest.Response {
		content := fmt.Append(nil, "revision ", index)
		return crew.Pim.PostUpload(apptest.HashContent(content), strings.Repeat("ก", 250), content)
	}
	acceptedCount := fillDatabase(t, crew.Server, postUpload)
	require.Equal(t, acceptedCount, crew.CountMediaFiles())

	setMaxPageCount(t, crew.Server, unlimitedPageCount)

	postUpload(acceptedCount).RequireOK()
}
