// Command dev runs the server for development and end-to-end tests: with a demo crew, an inbox
// that receives all mail, SMS and pushes, and a clock that can be advanced.
package main

import (
	"context"
	_ "embed"
	"errors"
	"flag"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"runtime/debug"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"golang.org/x/crypto/bcrypt"

	"nangan.app/server/dev/inbox"
	"nangan.app/server/dev/seed"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/config"
)

// gcPercent makes seeding, which each end-to-end test repeats, collect its small heap less often.
const gcPercent = 400

//go:embed accounts.json
var accountsJSON []byte

func main() {
	address := flag.String("addr", "127.0.0.1:8080", "host and port to listen on; port 0 picks a free one")
	dataDirectory := flag.String("data-dir", "data", "data directory; seeded when it has no database")
	desktopDirectory := flag.String("desktop-dir", "", "built computer client to serve at /app/")
	flag.Parse()
	debug.SetGCPercent(gcPercent)

	logger := slog.New(slog.NewTextHandler(os.Stderr, nil))
	if err := listenAndServe(*address, *dataDirectory, *desktopDirectory, logger); err != nil {
		logger.Error("dev server failed", "error", err)
		os.Exit(1)
	}
}

func listenAndServe(address, dataDirectory, desktopDirectory string, logger *slog.Logger) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return err
	}
	return runServer(ctx, listener, dataDirectory, desktopDirectory, logger)
}

func runServer(ctx context.Context, listener net.Listener, dataDirectory, desktopDirectory string, logger *slog.Logger) (err error) {
	limits, err := config.LoadLimits(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	ice, err := config.LoadICE(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	if err := seed.CreateIfMissing(ctx, dataDirectory, accountsJSON); err != nil {
		return err
	}
	devInbox, err := inbox.Start(logger)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, devInbox.Close()) }()

	serverURL := "http://" + listener.Addr().String()
	clock := startClock(ctx)
	summaryFake := &fakeSummarizer{}
	server, err := app.New(ctx, app.Options{
		DesktopDirectory: desktopDirectory,
		Summarizer:       summaryFake,
		DataDirectory:    dataDirectory,
		PublicURL:        serverURL,
		Limits:           limits,
		ICE:              ice,
		PasswordCost:     bcrypt.MinCost,
		Clock:            clock,
		Logger:           logger,
		Mail:             devInbox.MailSender,
		SMS:              devInbox.SMSSender,
		WrapPushGateway:  devInbox.RecordPushes,
		// The browser preview has another origin.
		Middleware: []fiber.Handler{cors.New(cors.Config{MaxAge: 3600})},
	})
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, server.Close()) }()
	// The inbox lists the pushes of every request that has finished.
	server.Fiber.Use("/dev/inbox", func(c *fiber.Ctx) error {
		if err := server.FlushNotifications(c.UserContext()); err != nil {
			return err
		}
		return c.Next()
	})
	devInbox.Mount(server.Fiber)
	server.Fiber.Post("/dev/summarizer", summaryFake.handleSetMode)
	server.Fiber.Post("/dev/clock/advance", func(c *fiber.Ctx) error { return clock.handleAdvance(c, server.RunDueJobs) })

	logger.Info("dev server listening", "url", serverURL, "inbox", serverURL+"/dev/inbox")
	return server.Serve(ctx, listener)
}
