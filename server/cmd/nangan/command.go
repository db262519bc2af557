package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"nangan.app/server/internal/app"
	"nangan.app/server/internal/backup"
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
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	// A backup precedes Open, which would migrate the database.
	if len(arguments) == 2 && arguments[0] == "backup" {
		if err := backup.Create(ctx, dataDirectory, arguments[1]); err != nil {
			return err
		}
		_, err := fmt.Fprintln(output, "wrote", arguments[1])
		return err
	}
	db, err := database.Open(ctx, databasePath)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	return operator.Run(ctx, db, time.Now(), arguments, output)
}
