package httpapi

import (
	"bytes"
	"mime/multipart"
	"testing"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/require"
	"github.com/valyala/fasthttp"

	"nangan.app/server/api"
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

func FuzzValidateJSON(f *testing.F) {
	contract, err := api.LoadContract()
	require.NoError(f, err)
	schema := contract.Components.Schemas["SendMessageRequest"].Value
	f.Add([]byte(`{"clientMessageId":"a","text":"@Lek เทปูน","mentions":[{"userId":"b","start":0,"length":4}]}`))
	f.Add([]byte(`{"clientMessageId":1e999,"mentions":[null]}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		if _, err := validateJSON(content, schema); err != nil {
			require.Equal(t, api.ErrorCodeValidationFailed, apperror.GetCode(err))
		}
	})
}

func FuzzSelectRange(f *testing.F) {
	for _, header := range []string{"bytes=0-9", "bytes=-5", "bytes=5-", "bytes=-0", "bytes=0-1,3-4", "bytes=9223372036854775807-"} {
		f.Add(header, uint16(100))
	}
	server := fiber.New()
	f.Fuzz(func(t *testing.T, header string, size uint16) {
		c := server.AcquireCtx(&fasthttp.RequestCtx{})
		defer server.ReleaseCtx(c)
		c.Request().Header.Set(fiber.HeaderRange, header)
		if start, length, err := selectRange(c, `"etag"`, int(size)); err == nil {
			require.GreaterOrEqual(t, min(start, length), 0)
			require.LessOrEqual(t, start+length, int(size))
		}
	})
}
