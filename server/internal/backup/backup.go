// Package backup copies a data directory that a server may be using.
package backup

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"os"
	"path/filepath"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/storage"
)

// maxSnapshotCount bounds the retries for objects that the server purges during the copy.
const maxSnapshotCount = 5

// Create writes a data directory with one snapshot of the database and exactly the media that it
// lists. outputDirectory must not exist, and appears only when it is complete.
func Create(ctx context.Context, dataDirectory, outputDirectory string) error {
	return create(ctx, dataDirectory, outputDirectory, database.WriteSnapshot)
}

type snapshotWriter func(ctx context.Context, sourcePath, outputPath string) error

func create(ctx context.Context, dataDirectory, outputDirectory string, writeSnapshot snapshotWriter) error {
	outputDirectory, err := filepath.Abs(outputDirectory)
	if err != nil {
		return err
	}
	if _, err := os.Lstat(outputDirectory); err == nil {
		return fmt.Errorf("output directory %s: %w", outputDirectory, fs.ErrExist)
	}
	parentDirectory := filepath.Dir(outputDirectory)
	partialDirectory, err := os.MkdirTemp(parentDirectory, filepath.Base(outputDirectory)+".partial-")
	if err != nil {
		return err
	}
	defer func() { _ = os.RemoveAll(partialDirectory) }()
	if err := copyData(ctx, dataDirectory, partialDirectory, writeSnapshot); err != nil {
		return err
	}
	if err := os.Rename(partialDirectory, outputDirectory); err != nil {
		return err
	}
	return errors.Join(storage.SyncDirectory(outputDirectory), storage.SyncDirectory(parentDirectory))
}

// copyData takes a new snapshot when an object has disappeared. The server deletes an attachment's
// row before its files, so the next snapshot no longer lists a purged object.
func copyData(ctx context.Context, dataDirectory, outputDirectory string, writeSnapshot snapshotWriter) error {
	store, err := storage.New(filepath.Join(outputDirectory, app.MediaDirectoryName))
	if err != nil {
		return err
	}
	snapshotPath := filepath.Join(outputDirectory, app.DatabaseFileName)
	for snapshotCount := 1; ; snapshotCount++ {
		if err := writeSnapshot(ctx, filepath.Join(dataDirectory, app.DatabaseFileName), snapshotPath); err != nil {
			return fmt.Errorf("copy database: %w", err)
		}
		objects, err := listObjects(ctx, snapshotPath)
		if err != nil {
			return err
		}
		err = syncMedia(ctx, store, filepath.Join(dataDirectory, app.MediaDirectoryName), objects)
		if !errors.Is(err, storage.ErrNotFound) || snapshotCount == maxSnapshotCount {
			return err
		}
		if err := os.Remove(snapshotPath); err != nil {
			return err
		}
	}
}

// listObjects returns the derived variants of each object in a snapshot.
func listObjects(ctx context.Context, snapshotPath string) (map[storage.Key][]storage.Variant, error) {
	var rows []model.Attachment
	err := database.ReadFile(ctx, snapshotPath, func(connection *gorm.DB) error {
		return connection.Select("sha256", "kind").Find(&rows).Error
	})
	objects := map[storage.Key][]storage.Variant{}
	for _, row := range rows {
		var variants []storage.Variant
		if row.Kind == api.AttachmentKindImage {
			variants = []storage.Variant{storage.Thumbnail, storage.Sanitized}
		}
		objects[storage.Key(row.SHA256)] = variants
	}
	return objects, err
}

// syncMedia makes store hold exactly objects. It copies all that it finds before it reports the
// missing ones, so that the next attempt is short.
func syncMedia(ctx context.Context, store *storage.Store, sourceDirectory string, objects map[storage.Key][]storage.Variant) error {
	copiedKeys, err := store.ListKeys()
	if err != nil {
		return err
	}
	pendingObjects := maps.Clone(objects)
	for _, key := range copiedKeys {
		if _, isListed := objects[key]; isListed {
			delete(pendingObjects, key)
		} else if err := store.Remove(key); err != nil {
			return err
		}
	}
	var notFoundErrors []error
	for key, variants := range pendingObjects {
		if err := ctx.Err(); err != nil {
			return err
		}
		if err := store.CopyObject(sourceDirectory, key, variants); errors.Is(err, storage.ErrNotFound) {
			notFoundErrors = append(notFoundErrors, err)
		} else if err != nil {
			return fmt.Errorf("copy object %s: %w", key, err)
		}
	}
	return errors.Join(notFoundErrors...)
}
