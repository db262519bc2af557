package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"time"

	"nangan.app/server/internal/app"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/operator"
)

func printCommandError(err error) {
	fmt.Fprintln(os.Stderr, err)
	if errors.Is(err, operator.ErrUsage) {
		fmt.Fprintln(os.Stderr, operator.Usage)
	}
}

// runCommand runs an operator command on the database in dataDirectory, which must exist.
func runCommand(dataDirectory string, arguments []string, output io.Writer) (err error) {
	databasePath := filepath.Join(dataDirectory, app.DatabaseFileName)
	if dataDirectory == "" {
		return errors.New("NANGAN_DATA_DIRECTORY is not set")
	}
	if _, err := os.Stat(databasePath); err != nil {
		return fmt.Errorf("NANGAN_DATA_DIRECTORY has no database: %w", err)
	}
	ctx := context.Background()
	db, err := database.Open(ctx, databasePath)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	return operator.Run(ctx, db, time.Now(), arguments, output)
}
