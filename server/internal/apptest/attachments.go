package apptest

import (
	"bytes"
	"crypto/sha256"
	"encoding/hex"
	"encoding/json"
	"io/fs"
	"mime/multipart"
	"net/http"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
)

// EncodeUpload returns a multipart body and its content type. A nil content sends only the digest.
func EncodeUpload(t testing.TB, digest, name string, content []byte) (body []byte, contentType string) {
	t.Helper()
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	require.NoError(t, form.WriteField("sha256", digest))
	if content != nil {
		file, err := form.CreateFormFile("file", name)
		require.NoError(t, err)
		_, err = file.Write(content)
		require.NoError(t, err)
	}
	require.NoError(t, form.Close())
	return buffer.Bytes(), form.FormDataContentType()
}

// HashContent returns the hexadecimal SHA-256 of content.
func HashContent(content []byte) string {
	digest := sha256.Sum256(content)
	return hex.EncodeToString(digest[:])
}

// PostUpload sends digest and, unless it is nil, content.
func (client *Client) PostUpload(digest, name string, content []byte) Response {
	body, contentType := EncodeUpload(client.t, digest, name, content)
	return client.WithHeader("Content-Type", contentType).Request(http.MethodPost, "/attachments", json.RawMessage(body))
}

// Upload stores content and requires success.
func (client *Client) Upload(name string, content []byte) api.Attachment {
	return Decode[api.Attachment](client.PostUpload(HashContent(content), name, content))
}

// Download requests an attachment's bytes.
func (client *Client) Download(attachmentID string) Response {
	return client.Request(http.MethodGet, "/attachments/"+attachmentID, nil)
}

// SendAttachments sends a message without text.
func (client *Client) SendAttachments(roomID string, attachmentIDs ...string) api.Message {
	return client.SendMessage(roomID, api.SendMessageRequest{AttachmentIDs: attachmentIDs})
}

// WithHeader returns a copy of client that also sends this header.
func (client *Client) WithHeader(name, value string) *Client {
	extended := *client
	extended.Header = client.Header.Clone()
	extended.Header.Set(name, value)
	return &extended
}

// CountMediaFiles counts the files in the store, derived and temporary ones included.
func (server *Server) CountMediaFiles() int {
	server.t.Helper()
	fileCount := 0
	err := filepath.WalkDir(filepath.Join(server.DataDirectory, app.MediaDirectoryName), func(_ string, entry fs.DirEntry, err error) error {
		if err == nil && !entry.IsDir() {
			fileCount++
		}
		return err
	})
	require.NoError(server.t, err)
	return fileCount
}
