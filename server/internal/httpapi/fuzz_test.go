package httpapi

import (
	"bytes"
	"mime/multipart"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
)

func FuzzReadUploadParts(f *testing.F) {
	f.Add([]byte("--b\r\nContent-Disposition: form-data; name=\"sha256\"\r\n\r\n00\r\n" +
		"--b\r\nContent-Disposition: form-data; name=\"file\"; filename=\"แบบ.txt\"\r\n\r\nplan\r\n--b--\r\n"))
	f.Add([]byte("--b\r\nContent-Disposition: form-data; name=\"name\"\r\n\r\ncut"))
	f.Fuzz(func(t *testing.T, body []byte) {
		var upload attachment.Upload
		if err := readUploadParts(multipart.NewReader(bytes.NewReader(body), "b"), &upload); err != nil {
			require.NotEmpty(t, apperror.GetCode(err))
		} else if upload.Content != nil {
			require.LessOrEqual(t, utf8.RuneCountInString(upload.Name), maxNameLength)
		}
	})
}
