package database

import (
	"context"

	"gorm.io/gorm"
)

// runTransaction runs body on one connection, between beginStatement and a commit. An error or a
// panic rolls it back. GORM's Transaction uses sql.Tx, which starts a goroutine for each query.
func (pool pool) runTransaction(ctx context.Context, beginStatement string, body func(tx *gorm.DB) error) error {
	return pool.orm.WithContext(ctx).Connection(func(connection *gorm.DB) error {
		tx := connection.Session(&gorm.Session{NewDB: true})
		// Cancellation must not return the connection to the pool inside a transaction.
		control := tx.WithContext(context.WithoutCancel(ctx))
		if err := control.Exec(beginStatement).Error; err != nil {
			return err
		}
		isCommitted := false
		defer func() {
			if !isCommitted {
				// It fails only when SQLite has already rolled back, as on a full disk.
				control.Exec("ROLLBACK")
			}
		}()
		if err := body(tx); err != nil {
			return err
		}
		err := control.Exec("COMMIT").Error
		isCommitted = err == nil
		return err
	})
}
