package storage

import (
	"crypto/sha256"
	"fmt"
	"io"
	"path/filepath"
	"strings"
	"syscall"
	"testing"
	"testing/iotest"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const content = "0123456789"

var contentKey = Key(fmt.Sprintf("%x", sha256.Sum256([]byte(content))))

type fullDiskWriter struct{ output io.Writer }

func (w fullDiskWriter) Write(data []byte) (int, error) {
	count, _ := w.output.Write(data[:len(data)/2])
	return count, syscall.ENOSPC
}

func newStore(t *testing.T) *Store {
	store, err := New(t.TempDir())
	require.NoError(t, err)
	return store
}

func listFiles(t *testing.T, store *Store) []string {
	paths, err := filepath.Glob(filepath.Join(store.rootDirectory, "*", "*"))
	require.NoError(t, err)
	return paths
}

func stageWithThumbnail(t *testing.T, store *Store) *Staged {
	staged, err := store.Stage(strings.NewReader(content), contentKey, int64(len(content)))
	require.NoError(t, err)
	t.Cleanup(staged.Discard)
	require.NoError(t, staged.AddDerived(Thumbnail, func(output io.Writer) error {
		_, err := io.WriteString(output, "preview")
		return err
	}))
	return staged
}

func TestOpenReadsRangeOfEachVariant(t *testing.T) {
	store := newStore(t)
	require.NoError(t, stageWithThumbnail(t, store).Commit())

	for variant, expected := range map[Variant]string{Original: "3456", Thumbnail: "view"} {
		file, err := store.Open(contentKey, variant)
		require.NoError(t, err)
		require.NoError(t, iotest.TestReader(io.NewSectionReader(file, 3, 4), []byte(expected)))
		require.NoError(t, file.Close())
	}
}

func TestStagedContentIsReadable(t *testing.T) {
	staged := stageWithThumbnail(t, newStore(t))

	require.NoError(t, iotest.TestReader(staged.Content(), []byte(content)))
}

func TestOpenDoesNotFindUncommittedObject(t *testing.T) {
	store := newStore(t)
	stageWithThumbnail(t, store)

	_, err := store.Open(contentKey, Original)

	require.ErrorIs(t, err, ErrNotFound)
}

func TestConcurrentCommitsStoreOneObject(t *testing.T) {
	store := newStore(t)
	var group errgroup.Group
	for range 4 {
		group.Go(stageWithThumbnail(t, store).Commit)
	}
	require.NoError(t, group.Wait())

	keys, err := store.ListKeys()

	require.NoError(t, err)
	require.Equal(t, []Key{contentKey}, keys)
}

func TestFailedStageLeavesNoFile(t *testing.T) {
	for expected, source := range map[error]io.Reader{
		ErrIncomplete:   io.MultiReader(strings.NewReader("012"), iotest.ErrReader(io.ErrUnexpectedEOF)),
		ErrTooLarge:     strings.NewReader(content + "0"),
		ErrHashMismatch: strings.NewReader("other"),
	} {
		t.Run(expected.Error(), func(t *testing.T) {
			store := newStore(t)

			_, err := store.Stage(source, contentKey, int64(len(content)))

			require.ErrorIs(t, err, expected)
			require.Empty(t, listFiles(t, store))
		})
	}
}

func TestFullDiskLeavesNoFile(t *testing.T) {
	store := newStore(t)
	store.wrapWriter = func(output io.Writer) io.Writer { return fullDiskWriter{output} }

	_, err := store.Stage(strings.NewReader(content), contentKey, 100)

	require.ErrorIs(t, err, ErrDiskFull)
	require.Empty(t, listFiles(t, store))
}

func TestDiscardDeletesStagedFiles(t *testing.T) {
	store := newStore(t)

	stageWithThumbnail(t, store).Discard()

	require.Empty(t, listFiles(t, store))
}

func TestRemoveDeletesDerivedFiles(t *testing.T) {
	store := newStore(t)
	require.NoError(t, stageWithThumbnail(t, store).Commit())

	require.NoError(t, store.Remove(contentKey))

	require.Empty(t, listFiles(t, store))
}

func TestNewDeletesOnlyAbandonedFiles(t *testing.T) {
	store := newStore(t)
	require.NoError(t, stageWithThumbnail(t, store).Commit())
	expectedFiles := listFiles(t, store)
	stageWithThumbnail(t, store)

	_, err := New(store.rootDirectory)

	require.NoError(t, err)
	require.Equal(t, expectedFiles, listFiles(t, store))
}

func TestOpenRejectsPathAsKey(t *testing.T) {
	_, err := newStore(t).Open("../tmp", Original)

	require.ErrorIs(t, err, ErrInvalidKey)
}

func TestParseKeyAcceptsUpperCase(t *testing.T) {
	key, err := ParseKey(strings.ToUpper(string(contentKey)))

	require.NoError(t, err)
	require.Equal(t, contentKey, key)
}
