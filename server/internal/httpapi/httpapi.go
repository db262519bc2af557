// Package httpapi serves the operations of openapi.yaml on Fiber. A handler only passes the
// validated request and its caller to a service.
package httpapi

import (
	"context"
	"log/slog"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"github.com/jonboulle/clockwork"

	"nangan.app/server/api"
	"nangan.app/server/internal/account"
	"nangan.app/server/internal/activity"
	"nangan.app/server/internal/album"
	"nangan.app/server/internal/approval"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/call"
	"nangan.app/server/internal/checklist"
	"nangan.app/server/internal/contact"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/deletion"
	"nangan.app/server/internal/gamesession"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/important"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/note"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/ratelimit"
	"nangan.app/server/internal/report"
	"nangan.app/server/internal/room"
	"nangan.app/server/internal/search"
	"nangan.app/server/internal/summary"
	"nangan.app/server/internal/timeline"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../api/openapi.yaml

// Options configures the Fiber app.
type Options struct {
	Logger *slog.Logger
	// TrustedProxies lists the addresses and CIDR ranges whose X-Forwarded-For header is believed.
	TrustedProxies []string
	// ObserveRequest may be nil.
	ObserveRequest RequestObserver
}

// Services holds what the handlers call.
type Services struct {
	DB          *database.DB
	Accounts    *account.Service
	Contacts    *contact.Service
	Rooms       *room.Service
	Messages    *message.Service
	Timeline    *timeline.Service
	Important   *important.Service
	Attachments *attachment.Service
	Pushes      notification.PushGateway
	Handovers   *handover.Service
	Approvals   *approval.Service
	Checklists  *checklist.Service
	Notes       *note.Service
	Albums      *album.Service
	Search      *search.Service
	Summaries   *summary.Service
	Blocks      *block.Service
	Reports     *report.Service
	Deletions   *deletion.Service
	Calls       *call.Service
	Games       *gamesession.Service
	Activity    *activity.Service
	Clock       clockwork.Clock
	// PublicURL is the base of shared links, without a trailing slash.
	PublicURL string
	// Epoch changes when a backup is restored.
	Epoch string
	// WriteLimiter counts each account's requests other than GET.
	WriteLimiter *ratelimit.Limiter
}

// handlers implements StrictServerInterface, with one file for each resource.
type handlers struct {
	Services
}

// NewFiberApp returns a Fiber app with logging, error responses and panic recovery, and no route.
func NewFiberApp(options Options) *fiber.App {
	fiberApp := fiber.New(fiber.Config{
		DisableStartupMessage: true,
		// Services keep request strings after the handler returns.
		Immutable: true,
		// limitBody enforces the size limit, because BodyLimit does not apply to streamed bodies.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		ReadTimeout:                  time.Minute,
		WriteTimeout:                 2 * time.Minute,
		IdleTimeout:                  2 * time.Minute,
		EnableTrustedProxyCheck:      true,
		TrustedProxies:               options.TrustedProxies,
		ErrorHandler:                 newErrorHandler(options.Logger),
	})
	fiberApp.Use(newRequestLogger(options.Logger, options.ObserveRequest))
	fiberApp.Use(recover.New(recover.Config{EnableStackTrace: true}))
	return fiberApp
}

// Mount registers every operation behind its guard. The body limit also covers later routes.
func Mount(fiberApp *fiber.App, services Services) error {
	contract, err := api.LoadContract()
	if err != nil {
		return err
	}
	operations := &handlers{services}
	// The streaming operations come before the body limit, and apply their own.
	fiberApp.Use("/attachments", closeConnectionOnError)
	registerGuards(fiberApp, contract, services, true)
	fiberApp.Post("/attachments", operations.uploadAttachment)
	fiberApp.Get("/attachments/:attachmentId", operations.downloadAttachment)

	fiberApp.Use(limitBody, compressJSON)
	registerGuards(fiberApp, contract, services, false)
	RegisterHandlers(fiberApp, NewStrictHandler(operations, nil))
	return nil
}

func (handlers *handlers) GetHealth(ctx context.Context, _ GetHealthRequestObject) (GetHealthResponseObject, error) {
	var userCount int
	err := handlers.DB.Reader(ctx).Raw("SELECT COUNT(*) FROM (SELECT 1 FROM users LIMIT 1)").Scan(&userCount).Error
	return GetHealth200Response{}, err
}
