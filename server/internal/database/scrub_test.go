package database_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/database"
)

// openLongRead holds a snapshot that is older than the last write, until endRead is called.
func openLongRead(t *testing.T, db *database.DB) (endRead func()) {
	t.Helper()
	read := db.Reader(t.Context()).Begin()
	require.NoError(t, read.Raw("SELECT COUNT(*) FROM users").Scan(new(int)).Error)
	require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return insertUser(tx, "lek") }))
	endRead = func() { read.Rollback() }
	t.Cleanup(endRead)
	return endRead
}

func getBusyTimeout(t *testing.T, db *database.DB) (timeoutMs int) {
	t.Helper()
	require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return tx.Raw("PRAGMA busy_timeout").Scan(&timeoutMs).Error }))
	return timeoutMs
}

func TestScrubDoesNotWaitForALongRead(t *testing.T) {
	db := openDatabase(t, "test.db")
	openLongRead(t, db)
	// A scrub that used the writer's own timeout would now block for an hour.
	require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return tx.Exec("PRAGMA busy_timeout = 3600000").Error }))

	require.NoError(t, db.Scrub(t.Context()))

	require.True(t, db.IsScrubPending())
}

func TestScrubCompletesAfterALongReadEnds(t *testing.T) {
	db := openDatabase(t, "test.db")
	endRead := openLongRead(t, db)
	require.NoError(t, db.Scrub(t.Context()))
	endRead()

	require.NoError(t, db.Scrub(t.Context()))

	require.False(t, db.IsScrubPending())
}

func TestScrubRestoresTheWritersBusyTimeout(t *testing.T) {
	db := openDatabase(t, "test.db")
	expectedTimeoutMs := getBusyTimeout(t, db)

	require.NoError(t, db.Scrub(t.Context()))

	require.Equal(t, expectedTimeoutMs, getBusyTimeout(t, db))
}
