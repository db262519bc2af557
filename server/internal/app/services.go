package app

import (
	"path/filepath"

	"nangan.app/server/internal/account"
	"nangan.app/server/internal/album"
	"nangan.app/server/internal/approval"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/checklist"
	"nangan.app/server/internal/contact"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/deletion"
	"nangan.app/server/internal/gamesession"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/httpapi"
	"nangan.app/server/internal/important"
	"nangan.app/server/internal/link"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/note"
	"nangan.app/server/internal/ratelimit"
	"nangan.app/server/internal/report"
	"nangan.app/server/internal/room"
	"nangan.app/server/internal/search"
	"nangan.app/server/internal/storage"
	"nangan.app/server/internal/summary"
	"nangan.app/server/internal/timeline"
)

func (app *App) createServices(db *database.DB, options Options) error {
	store, err := storage.New(filepath.Join(options.DataDirectory, MediaDirectoryName))
	if err != nil {
		return err
	}
	epoch, err := loadEpoch(options.DataDirectory)
	if err != nil {
		return err
	}
	accounts, err := account.NewService(account.Options{
		DB:               db,
		Clock:            options.Clock,
		Logger:           options.Logger,
		Mail:             options.Mail,
		SMS:              options.SMS,
		PublicURL:        options.PublicURL,
		Limits:           options.Limits,
		PasswordCost:     options.PasswordCost,
		DisconnectDevice: func(deviceID string) { app.hub.DisconnectDevice(deviceID) },
	})
	screener := link.NewScreener(options.AllowedDomains, options.BlockedDomains)
	messages := message.NewService(db, options.Clock, screener, options.Limits.Messages)
	app.Services = httpapi.Services{
		DB:           db,
		Clock:        options.Clock,
		PublicURL:    options.PublicURL,
		Epoch:        epoch,
		WriteLimiter: ratelimit.New(options.Limits.Writes, options.Clock),
		Accounts:     accounts,
		Contacts:     contact.NewService(db, options.Clock, options.Limits.PhoneLookups),
		Rooms:        room.NewService(db, options.Clock),
		Messages:     messages,
		Important:    important.NewService(db, options.Clock),
		Attachments:  attachment.NewService(db, options.Clock, store, options.Limits.Uploads),
		Timeline:     timeline.NewService(db),
		Handovers:    handover.NewService(db, options.Clock, messages),
		Approvals:    approval.NewService(db, options.Clock, messages),
		Checklists:   checklist.NewService(db, options.Clock),
		Notes:        note.NewService(db, options.Clock),
		Albums:       album.NewService(db, options.Clock),
		Search:       search.NewService(db),
		Summaries:    summary.NewService(db, options.Clock, options.Logger, options.Summarizer),
		Blocks:       block.NewService(db, options.Clock),
		Reports:      report.NewService(db, options.Clock, options.Limits.Reports),
		Deletions:    deletion.NewService(db, options.Clock, accounts, messages),
		Games:        gamesession.NewService(db, options.Clock, messages),
	}
	return err
}
