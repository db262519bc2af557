// Package app wires the server from explicit dependencies, which each entry point supplies.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"path/filepath"
	"sync"
	"sync/atomic"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/jonboulle/clockwork"

	"nangan.app/server/api"
	"nangan.app/server/internal/activity"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/call"
	"nangan.app/server/internal/config"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/httpapi"
	"nangan.app/server/internal/mail"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/pages"
	"nangan.app/server/internal/realtime"
	"nangan.app/server/internal/sms"
	"nangan.app/server/internal/summarizer"
	"nangan.app/server/internal/webhook"
)

// DatabaseFileName is the SQLite file inside the data directory.
const DatabaseFileName = "nangan.db"

// MediaDirectoryName is the store of attachments inside the data directory.
const MediaDirectoryName = "media"

// shutdownTimeout is how long requests in progress may take to finish.
const shutdownTimeout = 15 * time.Second

// Options holds the server's dependencies and settings.
type Options struct {
	// DataDirectory is created when it does not exist.
	DataDirectory string
	// PublicURL is the base of mailed links, without a trailing slash.
	PublicURL      string
	TrustedProxies []string
	Limits         config.Limits
	ICE            config.ICE
	// PasswordCost is the bcrypt cost of new password hashes.
	PasswordCost int
	Clock        clockwork.Clock
	Logger       *slog.Logger
	Mail         mail.Sender
	SMS          sms.Sender
	// AllowedDomains and BlockedDomains are the operator's lists for link screening.
	AllowedDomains []string
	BlockedDomains []string
	// PushRelay is nil when notifications go over sockets only.
	PushRelay *webhook.Client
	// PushAckTimeout defaults to notification.DefaultAckTimeout.
	PushAckTimeout time.Duration
	// WrapPushGateway, if set, returns the gateway to use in place of the production one.
	WrapPushGateway func(notification.PushGateway) notification.PushGateway
	// Summarizer is nil when summaries are not set up.
	Summarizer summarizer.Summarizer
	// DesktopDirectory holds the built computer client. It is not served when this is empty.
	DesktopDirectory string
	// Middleware runs before every route.
	Middleware []fiber.Handler
	// ObserveRequest is nil when requests are not measured.
	ObserveRequest httpapi.RequestObserver
}

// App is a wired server.
type App struct {
	httpapi.Services
	Fiber        *fiber.App
	hub          *realtime.Hub
	publisher    *realtime.Publisher
	gateway      *notification.SocketGateway
	dispatcher   *notification.Dispatcher
	logger       *slog.Logger
	jobMutex     sync.Mutex
	segmentMutex sync.Mutex
	isClosing    atomic.Bool
}

// New opens the database and registers all routes. The caller must Close the app.
func New(ctx context.Context, options Options) (*App, error) {
	if err := os.MkdirAll(options.DataDirectory, 0o700); err != nil {
		return nil, fmt.Errorf("create data directory: %w", err)
	}
	db, err := database.Open(ctx, filepath.Join(options.DataDirectory, DatabaseFileName))
	if err != nil {
		return nil, err
	}
	app := &App{logger: options.Logger}
	if err := app.createServices(db, options); err != nil {
		return nil, errors.Join(err, db.Close())
	}
	app.startDelivery(options)
	if err := app.mountRoutes(options); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Serve answers requests on listener and runs the jobs until ctx ends, then waits for the requests
// in progress.
func (app *App) Serve(ctx context.Context, listener net.Listener) (err error) {
	scheduler, err := app.startScheduler()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, scheduler.Shutdown()) }()
	serveErrors := make(chan error, 1)
	go func() { serveErrors <- app.Fiber.Listener(listener) }()
	select {
	case err := <-serveErrors:
		return fmt.Errorf("serve HTTP: %w", err)
	case <-ctx.Done():
	}
	shutdownError := app.Fiber.ShutdownWithTimeout(shutdownTimeout)
	// Shutdown closes only a listener that Fiber has already started to accept on.
	_ = listener.Close()
	return errors.Join(shutdownError, <-serveErrors)
}

// Close disconnects all sockets, finishes background work and closes the database. Call it after
// Serve has returned.
func (app *App) Close() error {
	app.isClosing.Store(true)
	app.hub.Close()
	app.Accounts.WaitForRecoveryMails()
	app.publisher.Close()
	app.dispatcher.Close()
	app.gateway.Close()
	return app.DB.Close()
}

// CountConnectedDevices returns the number of devices with an authenticated socket.
func (app *App) CountConnectedDevices() int {
	return app.hub.CountDevices()
}

// startDelivery connects each commit to the sockets and the push gateway.
func (app *App) startDelivery(options Options) {
	app.hub = realtime.NewHub(realtime.Options{
		Authenticate: app.authenticateSocket,
		OnConnect:    app.handleConnect,
		OnDisconnect: app.updateCall,
		Logger:       options.Logger,
	})
	app.Calls = call.NewService(app.DB, options.Clock, app.hub, options.ICE)
	app.Activity = activity.NewService(app.DB, app.hub)
	app.publisher = realtime.NewPublisher(app.DB, app.hub, options.Logger)
	app.gateway = notification.NewSocketGateway(notification.GatewayOptions{
		DB:         app.DB,
		Sockets:    app.hub,
		Logger:     options.Logger,
		Relay:      options.PushRelay,
		AckTimeout: options.PushAckTimeout,
	})
	app.Pushes = app.gateway
	if options.WrapPushGateway != nil {
		app.Pushes = options.WrapPushGateway(app.gateway)
	}
	app.dispatcher = notification.NewDispatcher(app.DB, app.Pushes, options.Logger)
	app.DB.SetCommitListener(func(changes model.ChangeSet) {
		app.publisher.Enqueue(changes)
		app.dispatcher.Enqueue(changes.Notices)
	})
}

// updateCall does nothing during Close, so that a restart gives each participant the full timeout.
func (app *App) updateCall(identity realtime.Identity) {
	if app.isClosing.Load() {
		return
	}
	if err := app.Calls.UpdateDevice(context.Background(), identity); err != nil {
		app.logger.Warn("call was not updated", "deviceId", identity.DeviceID, "error", err)
	}
}

func (app *App) handleConnect(identity realtime.Identity) {
	app.updateCall(identity)
	if err := app.gateway.NotifyReconnected(context.Background(), identity.UserID, identity.DeviceID); err != nil {
		app.logger.Warn("missed notifications were not sent", "deviceId", identity.DeviceID, "error", err)
	}
}

func (app *App) mountRoutes(options Options) error {
	app.Fiber = httpapi.NewFiberApp(httpapi.Options{
		Logger:         options.Logger,
		TrustedProxies: options.TrustedProxies,
		ObserveRequest: options.ObserveRequest,
	})
	for _, middleware := range options.Middleware {
		app.Fiber.Use(middleware)
	}
	app.hub.Mount(app.Fiber)
	if err := errors.Join(httpapi.Mount(app.Fiber, app.Services), httpapi.MountEvents(app.hub, app.Services)); err != nil {
		return err
	}
	if options.DesktopDirectory != "" {
		pages.MountDesktop(app.Fiber, options.DesktopDirectory)
	}
	// The pages come last, so that the API's body limit covers their forms.
	return pages.Mount(app.Fiber, app.Accounts, options.Logger)
}

// authenticateSocket accepts only the session of an onboarded account.
func (app *App) authenticateSocket(ctx context.Context, token string) (realtime.Identity, error) {
	caller, err := app.Accounts.Authenticate(ctx, token)
	if err != nil && apperror.GetCode(err) != api.ErrorCodeUnauthorized {
		return realtime.Identity{}, err
	}
	if !caller.IsOnboarded {
		return realtime.Identity{}, realtime.ErrUnauthorized
	}
	return realtime.Identity{UserID: caller.UserID, DeviceID: caller.DeviceID}, nil
}
