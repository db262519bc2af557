package database_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

func readUserCount(tx *gorm.DB) (userCount int64, err error) {
	err = tx.Model(&model.User{}).Count(&userCount).Error
	return userCount, err
}

func TestReadDoesNotSeeALaterCommit(t *testing.T) {
	db := openDatabase(t, "test.db")

	userCount, err := database.Read(t.Context(), db, func(tx *gorm.DB) (int64, error) {
		_, err := readUserCount(tx)
		require.NoError(t, err)
		require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return insertUser(tx, "lek") }))
		return readUserCount(tx)
	})

	require.NoError(t, err)
	require.Zero(t, userCount)
}

func TestCancelledReadReleasesItsSnapshot(t *testing.T) {
	db := openDatabase(t, "test.db")
	ctx, cancel := context.WithCancel(t.Context())
	_, err := database.Read(ctx, db, func(tx *gorm.DB) (int64, error) {
		_, err := readUserCount(tx)
		require.NoError(t, err)
		cancel()
		return readUserCount(tx)
	})
	require.ErrorIs(t, err, context.Canceled)

	require.NoError(t, db.Write(t.Context(), func(tx *database.Tx) error { return insertUser(tx, "lek") }))

	require.EqualValues(t, 1, countUsers(t, db))
}
