package database

import (
	"context"
	"errors"

	"gorm.io/gorm"
)

// ReadFile runs read on a read-only connection to the database at path, and applies no migration.
func ReadFile(ctx context.Context, path string, read func(connection *gorm.DB) error) error {
	reader, err := openPool(path, readerOptions, 1)
	if err != nil {
		return err
	}
	return errors.Join(read(reader.orm.WithContext(ctx)), reader.connections.Close())
}

// WriteSnapshot copies one consistent state of the database at sourcePath to a new file, without
// blocking its writer.
func WriteSnapshot(ctx context.Context, sourcePath, outputPath string) error {
	return ReadFile(ctx, sourcePath, func(connection *gorm.DB) error {
		return connection.Exec("VACUUM INTO ?", outputPath).Error
	})
}
