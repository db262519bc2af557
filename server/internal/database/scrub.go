package database

import (
	"context"
	"errors"
	"fmt"

	"gorm.io/gorm"
)

// scrubBusyTimeoutMs bounds how long a scrub, and so every write, waits for open reads.
const scrubBusyTimeoutMs = 50

// RequestScrub records that a committed write has erased content. secure_delete has overwritten it
// in the current pages, but older copies of those pages stay in the WAL until Scrub.
func (db *DB) RequestScrub() {
	db.isScrubRequested.Store(true)
}

// IsScrubPending reports whether a requested scrub has yet to run.
func (db *DB) IsScrubPending() bool {
	return db.isScrubRequested.Load()
}

// Scrub moves the WAL into the database file and truncates it, if that was requested. Writes wait
// meanwhile. When a long read prevents it, the request stays for the next call.
func (db *DB) Scrub(ctx context.Context) error {
	if !db.isScrubRequested.Swap(false) {
		return nil
	}
	var result struct{ Busy bool }
	// Cancellation must not leave the writer with the short timeout.
	err := db.writer.orm.WithContext(context.WithoutCancel(ctx)).Connection(func(connection *gorm.DB) error {
		connection = connection.Session(&gorm.Session{NewDB: true})
		if err := setBusyTimeout(connection, scrubBusyTimeoutMs); err != nil {
			return err
		}
		err := connection.Raw("PRAGMA wal_checkpoint(TRUNCATE)").Scan(&result).Error
		return errors.Join(err, setBusyTimeout(connection, busyTimeoutMs))
	})
	if err != nil || result.Busy {
		db.RequestScrub()
	}
	return err
}

func setBusyTimeout(connection *gorm.DB, timeoutMs int) error {
	return connection.Exec(fmt.Sprintf("PRAGMA busy_timeout = %d", timeoutMs)).Error
}
