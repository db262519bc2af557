package media

import (
	"mime"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

func TestContentDispositionKeepsName(t *testing.T) {
	for _, expectedName := range []string{"แบบชั้น 2 (แก้ไข) 100%.pdf", strings.Repeat("ก", 100) + ".pdf", `a+b"; c='d'.txt`} {
		_, parameters, err := mime.ParseMediaType(FormatContentDisposition(KindFile, expectedName))

		require.NoError(t, err)
		require.Equal(t, map[string]string{"filename": expectedName}, parameters)
	}
}

func TestContentDispositionRemovesUnsafeCharacters(t *testing.T) {
	header := FormatContentDisposition(KindFile, "a/b\r\nX: 1\u202e")

	require.Equal(t, `attachment; filename="a_bX: 1"; filename*=UTF-8''a_bX%3A%201`, header)
}

func TestContentDispositionNamesUnnamedImage(t *testing.T) {
	require.Equal(t, `inline; filename="file"; filename*=UTF-8''file`, FormatContentDisposition(KindImage, " .. "))
}
