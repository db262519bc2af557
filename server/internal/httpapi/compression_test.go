package httpapi_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/apptest"
)

func TestLargeJSONResponseIsCompressed(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendText(crew.RoomID, strings.Repeat("เทคอนกรีต", 100))
	path := "/rooms/" + crew.RoomID + "/messages"
	expectedBody := crew.Lek.WithHeader("Accept-Encoding", "identity").Request(http.MethodGet, path, nil).Body

	response := crew.Lek.WithHeader("Accept-Encoding", "gzip").Request(http.MethodGet, path, nil)

	require.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	require.Equal(t, expectedBody, body)
}

func TestSmallJSONResponseIsNotCompressed(t *testing.T) {
	lek := apptest.Start(t).CreateUser("Lek")

	response := lek.WithHeader("Accept-Encoding", "gzip").Request(http.MethodGet, "/me", nil)

	require.Contains(t, string(response.Body), "Lek")
}

func TestAttachmentIsNotCompressed(t *testing.T) {
	lek := apptest.Start(t).CreateUser("Lek")
	content := []byte("[" + strings.Repeat("1,", 5000) + "1]")

	response := lek.WithHeader("Accept-Encoding", "gzip").Download(lek.Upload("levels.json", content).ID)

	require.Equal(t, content, response.Body)
}
