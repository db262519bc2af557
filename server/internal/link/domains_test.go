package link_test

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/link"
)

func writeDomainList(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "domains.txt")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestReadDomainListNormalizesEntriesAndSkipsComments(t *testing.T) {
	path := writeDomainList(t, "\uFEFF# Suppliers\r\n\r\n Example.COM  # cement\r\n*.example.org\r\nthnic.ไทย")

	domains, err := link.ReadDomainList(path)

	require.NoError(t, err)
	assert.Equal(t, []string{"example.com", "example.org", "thnic.xn--o3cw4h"}, domains)
}

func TestReadDomainListNamesTheInvalidLine(t *testing.T) {
	path := writeDomainList(t, "example.com\nhttps://example.org/a\n")

	_, err := link.ReadDomainList(path)

	assert.ErrorContains(t, err, "domains.txt:2:")
}

func TestReadDomainListFailsForMissingFile(t *testing.T) {
	_, err := link.ReadDomainList(filepath.Join(t.TempDir(), "missing.txt"))

	assert.ErrorIs(t, err, os.ErrNotExist)
}
