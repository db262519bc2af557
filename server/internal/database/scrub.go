package database

import "context"

// RequestScrub records that a committed write has erased content. secure_delete has overwritten it
// in the current pages, but older copies of those pages stay in the WAL until Scrub.
func (db *DB) RequestScrub() {
	db.isScrubRequested.Store(true)
}

// Scrub moves the WAL into the database file and truncates it, if that was requested. Writes wait
// meanwhile. When a long read prevents it, the request stays for the next call.
func (db *DB) Scrub(ctx context.Context) error {
	if !db.isScrubRequested.Swap(false) {
		return nil
	}
	var result struct{ Busy bool }
	err := db.writer.orm.WithContext(ctx).Raw("PRAGMA wal_checkpoint(TRUNCATE)").Scan(&result).Error
	if err != nil || result.Busy {
		db.RequestScrub()
	}
	return err
}
