// Package database opens the SQLite file, migrates it and runs transactions on it.
package database

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net/url"
	"runtime"
	"sync/atomic"

	"github.com/mattn/go-sqlite3"
	"github.com/pressly/goose/v3"
	"gorm.io/driver/sqlite"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"nangan.app/server/internal/model"
	"nangan.app/server/migrations"
)

// busyTimeoutMs is how long a statement waits for a lock of another process.
const busyTimeoutMs = 5000

const (
	// database/sql serializes the use of each connection, so SQLite needs no mutex for it.
	sharedOptions = "_stmt_cache_size=128&_mutex=no"
	writerOptions = sharedOptions +
		"&_journal_mode=WAL&_synchronous=FULL&_foreign_keys=on&_secure_delete=on" +
		// 16 MB holds the pages of a full batch.
		"&_cache_size=-16384"
	readerOptions = sharedOptions + "&mode=ro"
)

// connectionPragmas holds the settings that the driver has no option for. Savepoint journals stay
// in memory. A checkpoint delays the commit that triggers it, so it runs only once in 40 MB of WAL.
const connectionPragmas = "PRAGMA temp_store = MEMORY; PRAGMA wal_autocheckpoint = 10000"

const driverName = "sqlite3_nangan"

func init() {
	sql.Register(driverName, &sqlite3.SQLiteDriver{ConnectHook: func(connection *sqlite3.SQLiteConn) error {
		_, err := connection.Exec(connectionPragmas, nil)
		return err
	}})
}

// DB has one writer connection and a pool of read-only connections.
type DB struct {
	writer        pool
	reader        pool
	writeRequests chan *writeRequest
	closing       chan struct{}
	writerStopped chan struct{}
	onCommit      func(model.ChangeSet)
	// isScrubRequested is true while the WAL may hold erased content.
	isScrubRequested atomic.Bool
}

type pool struct {
	connections *sql.DB
	orm         *gorm.DB
}

// Open opens or creates the database at path and applies pending migrations.
func Open(ctx context.Context, path string) (*DB, error) {
	writer, err := openPool(path, writerOptions, 1)
	if err != nil {
		return nil, err
	}
	if err := applyMigrations(ctx, writer.connections); err != nil {
		return nil, errors.Join(err, writer.connections.Close())
	}
	reader, err := openPool(path, readerOptions, 2*runtime.GOMAXPROCS(0))
	if err != nil {
		return nil, errors.Join(err, writer.connections.Close())
	}
	db := &DB{
		writer:        writer,
		reader:        reader,
		writeRequests: make(chan *writeRequest),
		closing:       make(chan struct{}),
		writerStopped: make(chan struct{}),
		onCommit:      func(model.ChangeSet) {},
	}
	// The previous process may have stopped between an erasure and its scrub.
	db.RequestScrub()
	go db.runWriter()
	return db, nil
}

// Close waits for the write in progress and closes all connections.
func (db *DB) Close() error {
	close(db.closing)
	<-db.writerStopped
	return errors.Join(db.reader.connections.Close(), db.writer.connections.Close())
}

// Reader returns a read-only handle for a single query. Use Read for several.
func (db *DB) Reader(ctx context.Context) *gorm.DB {
	return db.reader.orm.WithContext(ctx)
}

// Read runs load on one consistent snapshot. load must query only through tx.
func Read[T any](ctx context.Context, db *DB, load func(tx *gorm.DB) (T, error)) (T, error) {
	var result T
	err := db.reader.runTransaction(ctx, "BEGIN", func(tx *gorm.DB) (err error) {
		result, err = load(tx)
		return err
	})
	return result, err
}

// IsDiskFull reports whether err is SQLite's refusal to write to a full disk.
func IsDiskFull(err error) bool {
	sqliteError, ok := errors.AsType[sqlite3.Error](err)
	return ok && sqliteError.Code == sqlite3.ErrFull
}

func openPool(path, options string, connectionCount int) (pool, error) {
	dataSource := url.URL{Scheme: "file", Path: path, OmitHost: true, RawQuery: fmt.Sprintf("%s&_busy_timeout=%d", options, busyTimeoutMs)}
	connections, err := sql.Open(driverName, dataSource.String())
	if err != nil {
		return pool{}, fmt.Errorf("open database %s: %w", path, err)
	}
	connections.SetMaxOpenConns(connectionCount)
	connections.SetMaxIdleConns(connectionCount)
	orm, err := gorm.Open(dialector{sqlite.Dialector{Conn: connections}}, &gorm.Config{
		SkipDefaultTransaction: true,
		// GORM's logger prints bound values, which include message text and token hashes.
		Logger: logger.Discard,
	})
	if err != nil {
		return pool{}, errors.Join(fmt.Errorf("open database %s: %w", path, err), connections.Close())
	}
	return pool{connections: connections, orm: orm}, nil
}

func applyMigrations(ctx context.Context, connections *sql.DB) error {
	provider, err := goose.NewProvider(goose.DialectSQLite3, connections, migrations.Files)
	if err != nil {
		return fmt.Errorf("load migrations: %w", err)
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}
