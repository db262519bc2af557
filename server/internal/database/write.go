package database

import (
	"context"
	"errors"
	"fmt"
	"runtime/debug"

	"gorm.io/gorm"

	"nangan.app/server/internal/model"
)

// maxBatchSize bounds how many writes share one commit, and so how long the first one waits.
const maxBatchSize = 128

// ErrClosed is returned by Write after Close.
var ErrClosed = errors.New("database is closed")

// Tx is a write transaction.
type Tx struct {
	*gorm.DB
	// Changes collects the log entries to publish after the commit. Package changelog fills it.
	Changes model.ChangeSet
}

type writeRequest struct {
	write   func(tx *Tx) error
	changes model.ChangeSet
	err     error
	done    chan struct{}
}

// SetCommitListener registers the function that receives each commit's changes, in commit order.
// Call it before the first Write. The next write waits until listener returns.
func (db *DB) SetCommitListener(listener func(model.ChangeSet)) {
	db.onCommit = listener
}

// Write runs write atomically and returns after the durable commit. An error rolls it back.
//
// Writes run one at a time, so write must not wait for the network, hash a password or call Write.
func (db *DB) Write(ctx context.Context, write func(tx *Tx) error) error {
	request := &writeRequest{write: write, done: make(chan struct{})}
	select {
	case db.writeRequests <- request:
		<-request.done
		return request.err
	case <-db.closing:
		return ErrClosed
	case <-ctx.Done():
		return ctx.Err()
	}
}

// runWriter commits all waiting writes together, so that they share one fsync.
func (db *DB) runWriter() {
	defer close(db.writerStopped)
	for {
		select {
		case request := <-db.writeRequests:
			db.commitBatch(db.collectBatch(request))
		case <-db.closing:
			return
		}
	}
}

func (db *DB) collectBatch(first *writeRequest) []*writeRequest {
	batch := []*writeRequest{first}
	for len(batch) < maxBatchSize {
		select {
		case request := <-db.writeRequests:
			batch = append(batch, request)
		default:
			return batch
		}
	}
	return batch
}

func (db *DB) commitBatch(batch []*writeRequest) {
	batchError := db.writer.runTransaction(context.Background(), "BEGIN IMMEDIATE", func(transaction *gorm.DB) error {
		for _, request := range batch {
			if err := runInSavepoint(transaction, request); err != nil {
				return err
			}
		}
		return nil
	})

	var committed model.ChangeSet
	for _, request := range batch {
		if batchError != nil {
			request.err = fmt.Errorf("commit: %w", batchError)
		} else {
			committed.Room = append(committed.Room, request.changes.Room...)
			committed.User = append(committed.User, request.changes.User...)
			committed.Notices = append(committed.Notices, request.changes.Notices...)
		}
		close(request.done)
	}
	if len(committed.Room) > 0 || len(committed.User) > 0 || len(committed.Notices) > 0 {
		db.onCommit(committed)
	}
}

// runInSavepoint stores the outcome of one write in request. It returns an error only when the
// enclosing transaction is unusable.
func runInSavepoint(transaction *gorm.DB, request *writeRequest) error {
	if err := transaction.Exec("SAVEPOINT write").Error; err != nil {
		return err
	}
	tx := &Tx{DB: transaction}
	request.err = callWithRecovery(request.write, tx)
	if request.err == nil {
		request.changes = tx.Changes
	} else if err := transaction.Exec("ROLLBACK TO write").Error; err != nil {
		return errors.Join(request.err, err)
	}
	return transaction.Exec("RELEASE write").Error
}

func callWithRecovery(write func(tx *Tx) error, tx *Tx) (err error) {
	defer func() {
		if value := recover(); value != nil {
			err = fmt.Errorf("panic in transaction: %v\n%s", value, debug.Stack())
		}
	}()
	return write(tx)
}
