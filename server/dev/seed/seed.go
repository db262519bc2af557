// Package seed creates the demo crew and their chats through the real services.
package seed

import (
	"context"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"os"
	"path/filepath"
	"time"

	"github.com/jonboulle/clockwork"
	"golang.org/x/crypto/bcrypt"

	"nangan.app/server/dev/inbox"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/config"
)

// historyLength is how long ago the accounts were created. Every seeded message is more recent.
const historyLength = 30 * 24 * time.Hour

type seeder struct {
	*app.App
	inbox     *inbox.Inbox
	clock     *clockwork.FakeClock
	startTime time.Time
	// userIDs is keyed by the part of each email before the @.
	userIDs map[string]string
}

// CreateIfMissing seeds dataDirectory unless it has a database. The database appears only when it
// is complete, so an interrupted run starts again.
func CreateIfMissing(ctx context.Context, dataDirectory string, accountsJSON []byte) error {
	databasePath := filepath.Join(dataDirectory, app.DatabaseFileName)
	if _, err := os.Stat(databasePath); !errors.Is(err, fs.ErrNotExist) {
		return err
	}
	stagingDirectory := filepath.Join(dataDirectory, "seed-staging")
	if err := os.RemoveAll(stagingDirectory); err != nil {
		return err
	}
	if err := createDatabase(ctx, stagingDirectory, accountsJSON); err != nil {
		return fmt.Errorf("seed %s: %w", dataDirectory, err)
	}
	if err := os.Rename(filepath.Join(stagingDirectory, app.DatabaseFileName), databasePath); err != nil {
		return err
	}
	return os.RemoveAll(stagingDirectory)
}

func createDatabase(ctx context.Context, dataDirectory string, accountsJSON []byte) (err error) {
	limits, err := config.LoadLimits(map[string]string{})
	if err != nil {
		return err
	}
	logger := slog.New(slog.DiscardHandler)
	seeder := &seeder{startTime: time.Now(), userIDs: map[string]string{}}
	seeder.clock = clockwork.NewFakeClockAt(seeder.startTime.Add(-historyLength))
	if seeder.inbox, err = inbox.Start(logger); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, seeder.inbox.Close()) }()

	seeder.App, err = app.New(ctx, app.Options{
		DataDirectory: dataDirectory,
		PublicURL:     "http://127.0.0.1",
		Limits:        limits,
		PasswordCost:  bcrypt.MinCost,
		Clock:         seeder.clock,
		Logger:        logger,
		Mail:          seeder.inbox.MailSender,
		SMS:           seeder.inbox.SMSSender,
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, seeder.Close()) }()

	if err := seeder.createCrew(ctx, accountsJSON); err != nil {
		return err
	}
	for _, chat := range listChats() {
		if err := seeder.createChat(ctx, chat); err != nil {
			return err
		}
	}
	return nil
}
