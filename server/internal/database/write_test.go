package database_test

import (
	"errors"
	"fmt"
	"path/filepath"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

var errRefused = errors.New("refused")

func openDatabase(t *testing.T, fileName string) *database.DB {
	t.Helper()
	db, err := database.Open(t.Context(), filepath.Join(t.TempDir(), fileName))
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, db.Close()) })
	return db
}

func insertUser(tx *database.Tx, id string) error {
	tx.Changes.User = append(tx.Changes.User, model.UserChange{UserID: id})
	return tx.Create(&model.User{ID: id, Email: id}).Error
}

func countUsers(t *testing.T, db *database.DB) (userCount int64) {
	t.Helper()
	require.NoError(t, db.Reader(t.Context()).Model(&model.User{}).Count(&userCount).Error)
	return userCount
}

func TestFailedWriteDoesNotAffectConcurrentWrites(t *testing.T) {
	db := openDatabase(t, "test.db")

	var writers sync.WaitGroup
	for index := range 100 {
		writers.Go(func() {
			expectedError := []error{nil, errRefused}[index%2]
			err := db.Write(t.Context(), func(tx *database.Tx) error {
				return errors.Join(insertUser(tx, fmt.Sprint(index)), expectedError)
			})
			assert.ErrorIs(t, err, expectedError)
		})
	}
	writers.Wait()

	require.EqualValues(t, 50, countUsers(t, db))
}

func TestPanicRollsBackTheWrite(t *testing.T) {
	db := openDatabase(t, "test.db")

	err := db.Write(t.Context(), func(tx *database.Tx) error { panic(insertUser(tx, "lek")) })

	require.ErrorContains(t, err, "panic in transaction")
	require.Zero(t, countUsers(t, db))
}

func TestListenerReceivesOnlyCommittedChanges(t *testing.T) {
	db := openDatabase(t, "test.db")
	commits := make(chan model.ChangeSet, 2)
	db.SetCommitListener(func(changes model.ChangeSet) { commits <- changes })

	require.Error(t, db.Write(t.Context(), func(tx *database.Tx) error { return errors.Join(insertUser(tx, "lek"), errRefused) }))
	require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return insertUser(tx, "pim") }))

	require.Equal(t, []model.UserChange{{UserID: "pim"}}, (<-commits).User)
}

func TestWriterSyncsEveryCommit(t *testing.T) {
	const synchronousFull = 2
	db := openDatabase(t, "test.db")

	var mode int
	require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return tx.Raw("PRAGMA synchronous").Scan(&mode).Error }))

	require.Equal(t, synchronousFull, mode)
}

func TestPathMayContainURLCharacters(t *testing.T) {
	db := openDatabase(t, "หน้างาน 100%?#.db")

	require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return insertUser(tx, "lek") }))

	require.EqualValues(t, 1, countUsers(t, db))
}
