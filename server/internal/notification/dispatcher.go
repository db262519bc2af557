package notification

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// dispatchQueueLength is how many commits may await dispatch. Further notices are dropped.
const dispatchQueueLength = 8192

// Dispatcher composes each notice for its recipients and hands the results to the gateway. Its one
// worker keeps commit order, so a withdrawal follows what it withdraws.
type Dispatcher struct {
	db      *database.DB
	gateway PushGateway
	logger  *slog.Logger
	queue   chan func(ctx context.Context)
	stop    context.CancelFunc
	stopped chan struct{}
	// coalescer and isIntervalRunning belong to the worker.
	coalescer         coalescer
	isIntervalRunning bool
}

// NewDispatcher starts a dispatcher. The caller must Close it.
func NewDispatcher(db *database.DB, gateway PushGateway, logger *slog.Logger) *Dispatcher {
	ctx, stop := context.WithCancel(context.Background())
	dispatcher := &Dispatcher{
		db:        db,
		gateway:   gateway,
		logger:    logger,
		queue:     make(chan func(context.Context), dispatchQueueLength),
		stop:      stop,
		stopped:   make(chan struct{}),
		coalescer: coalescer{},
	}
	go func() {
		defer close(dispatcher.stopped)
		runTasks(ctx, dispatcher.queue)
	}()
	return dispatcher
}

// Enqueue schedules the notices of one commit. It never waits.
func (dispatcher *Dispatcher) Enqueue(notices []model.Notice) {
	if len(notices) == 0 {
		return
	}
	select {
	case dispatcher.queue <- func(ctx context.Context) { dispatcher.submit(ctx, notices) }:
	default:
		dispatcher.logger.Warn("notification queue is full", "droppedCount", len(notices))
	}
}

// Flush waits until the gateway has the notices of every write that has returned.
func (dispatcher *Dispatcher) Flush(ctx context.Context) error {
	// A write starts only after the previous commit has been enqueued.
	if err := dispatcher.db.Write(ctx, func(*database.Tx) error { return nil }); err != nil {
		return err
	}
	flushed := make(chan struct{})
	select {
	case dispatcher.queue <- func(ctx context.Context) {
		dispatcher.dispatch(ctx, dispatcher.coalescer.endInterval())
		close(flushed)
	}:
	case <-dispatcher.stopped:
	}
	select {
	case <-flushed:
	case <-dispatcher.stopped:
	}
	return nil
}

// Close drops the queued notices. Devices are notified of what is unread when they reconnect.
func (dispatcher *Dispatcher) Close() {
	dispatcher.stop()
	<-dispatcher.stopped
}

func (dispatcher *Dispatcher) submit(ctx context.Context, notices []model.Notice) {
	for _, notice := range notices {
		dispatcher.dispatch(ctx, dispatcher.coalescer.submit(notice))
	}
	dispatcher.startInterval(ctx)
}

func (dispatcher *Dispatcher) startInterval(ctx context.Context) {
	if dispatcher.isIntervalRunning || len(dispatcher.coalescer) == 0 {
		return
	}
	dispatcher.isIntervalRunning = true
	time.AfterFunc(throttleInterval/2, func() {
		select {
		case dispatcher.queue <- dispatcher.endInterval:
		case <-ctx.Done():
		}
	})
}

func (dispatcher *Dispatcher) endInterval(ctx context.Context) {
	dispatcher.isIntervalRunning = false
	dispatcher.dispatch(ctx, dispatcher.coalescer.endInterval())
	dispatcher.startInterval(ctx)
}

func (dispatcher *Dispatcher) dispatch(ctx context.Context, notices []model.Notice) {
	for _, notice := range notices {
		// database/sql starts a goroutine for each query whose context can be cancelled.
		deliveries, err := database.Read(context.WithoutCancel(ctx), dispatcher.db, func(tx *gorm.DB) ([]delivery, error) {
			return composeDeliveries(tx, notice)
		})
		if err != nil {
			dispatcher.logger.Error("notification was not composed", "kind", notice.Kind, "error", err)
		}
		for _, delivery := range deliveries {
			dispatcher.gateway.Send(delivery.userID, delivery.payload, SendOptions{BypassMute: bypassesMute(delivery.payload.Kind)})
		}
	}
}

// runTasks runs the tasks of queue one at a time until ctx ends.
func runTasks(ctx context.Context, queue <-chan func(context.Context)) {
	for ctx.Err() == nil {
		select {
		case task := <-queue:
			task(ctx)
		case <-ctx.Done():
		}
	}
}
