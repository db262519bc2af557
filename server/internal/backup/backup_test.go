package backup

import (
	"context"
	"io/fs"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/storage"
)

// restoreWithChange backs up server, calls change after the first snapshot, and serves the backup.
func restoreWithChange(t *testing.T, server *apptest.Server, change func()) *apptest.Server {
	outputDirectory := filepath.Join(t.TempDir(), "backup")
	changeOnce := sync.OnceFunc(change)
	require.NoError(t, create(t.Context(), server.DataDirectory, outputDirectory, func(ctx context.Context, sourcePath, outputPath string) error {
		defer changeOnce()
		return database.WriteSnapshot(ctx, sourcePath, outputPath)
	}))
	return apptest.Start(t, func(options *app.Options) { options.DataDirectory = outputDirectory })
}

func getEpoch(server *apptest.Server, token string) string {
	return apptest.Fetch[api.RoomList](server.NewClient(token), "/rooms").Epoch
}

func TestARestoredBackupHasANewEpoch(t *testing.T) {
	crew := apptest.StartCrew(t)

	restored := restoreWithChange(t, crew.Server, func() {})

	require.NotEqual(t, getEpoch(crew.Server, crew.Pim.Token), getEpoch(restored, crew.Pim.Token))
}

func TestARestartKeepsTheEpoch(t *testing.T) {
	crew := apptest.StartCrew(t)
	expectedEpoch := getEpoch(crew.Server, crew.Pim.Token)

	require.Equal(t, expectedEpoch, getEpoch(crew.Restart(), crew.Pim.Token))
}

func TestBackupOmitsWhatWasSentAfterItsSnapshot(t *testing.T) {
	crew := apptest.StartCrew(t)
	expectedMessages := crew.Lek.ListMessages(crew.RoomID)

	restored := restoreWithChange(t, crew.Server, func() { crew.Pim.SendAttachments(crew.RoomID, crew.Pim.UploadImage(8)) })

	require.Equal(t, expectedMessages, restored.NewClient(crew.Lek.Token).ListMessages(crew.RoomID))
	require.Zero(t, restored.CountMediaFiles())
}

func TestBackupListsNoObjectThatWasPurgedDuringTheCopy(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.UploadImage(8)

	restored := restoreWithChange(t, crew.Server, func() { crew.AdvanceClock(25 * time.Hour) })

	var attachmentCount int64
	require.NoError(t, restored.DB.Reader(t.Context()).Table("attachments").Count(&attachmentCount).Error)
	require.Zero(t, attachmentCount)
}

func TestDamagedMediaFailsTheBackupAndLeavesNoOutput(t *testing.T) {
	for expectedError, damageFile := range map[error]func(path string) error{
		storage.ErrNotFound:     os.Remove,
		storage.ErrHashMismatch: func(path string) error { return os.Truncate(path, 1) },
	} {
		server, parentDirectory := apptest.Start(t), t.TempDir()
		content := []byte("level 12")
		server.CreateUser("Pim").Upload("plan.txt", content)
		require.NoError(t, damageFile(filepath.Join(server.DataDirectory, app.MediaDirectoryName, "objects", apptest.HashContent(content))))

		err := Create(t.Context(), server.DataDirectory, filepath.Join(parentDirectory, "backup"))

		require.ErrorIs(t, err, expectedError)
		entries, err := os.ReadDir(parentDirectory)
		require.NoError(t, err)
		require.Empty(t, entries)
	}
}

func TestBackupRefusesAnExistingDirectory(t *testing.T) {
	require.ErrorIs(t, Create(t.Context(), apptest.Start(t).DataDirectory, t.TempDir()), fs.ErrExist)
}
