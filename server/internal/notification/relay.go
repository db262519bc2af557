package notification

import (
	"context"
	"errors"
	"hash/maphash"
	"sync"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

const (
	relayWorkerCount = 16
	// relayQueueLength is per worker. Pushes past it are dropped.
	relayQueueLength = 1024
)

// RelayRequest is the JSON body that the operator's relay receives for one device.
type RelayRequest struct {
	Token        string           `json:"token"`
	Platform     string           `json:"platform"`
	Notification api.Notification `json:"notification"`
	SendOptions
}

// relayPool posts to the relay. A user's pushes share one worker, which keeps their order.
type relayPool struct {
	options GatewayOptions
	seed    maphash.Seed
	queues  []chan func(context.Context)
	stop    context.CancelFunc
	workers sync.WaitGroup
}

func startRelayPool(options GatewayOptions) *relayPool {
	ctx, stop := context.WithCancel(context.Background())
	pool := &relayPool{options: options, seed: maphash.MakeSeed(), stop: stop}
	if options.Relay == nil {
		return pool
	}
	for range relayWorkerCount {
		queue := make(chan func(context.Context), relayQueueLength)
		pool.queues = append(pool.queues, queue)
		pool.workers.Go(func() { runTasks(ctx, queue) })
	}
	return pool
}

// enqueue schedules outgoing for the user's devices other than acknowledgedDeviceIDs. It never waits.
func (pool *relayPool) enqueue(outgoing push, acknowledgedDeviceIDs *sync.Map) {
	if pool.options.Relay == nil {
		return
	}
	task := func(ctx context.Context) {
		if err := pool.post(ctx, outgoing, acknowledgedDeviceIDs); err != nil && ctx.Err() == nil {
			pool.options.Logger.Warn("push was not relayed", "error", err)
		}
	}
	select {
	case pool.queues[maphash.String(pool.seed, outgoing.userID)%relayWorkerCount] <- task:
	default:
		pool.options.Logger.Warn("push relay queue is full")
	}
}

func (pool *relayPool) close() {
	pool.stop()
	pool.workers.Wait()
}

// post reads the devices last, so that a sign-out, removal or deletion during the wait takes effect.
func (pool *relayPool) post(ctx context.Context, outgoing push, acknowledgedDeviceIDs *sync.Map) error {
	query := pool.options.DB.Reader(ctx).Where("user_id = ? AND push_token <> ''", outgoing.userID).
		Where("EXISTS (SELECT 1 FROM memberships WHERE room_id = ? AND user_id = devices.user_id)", outgoing.payload.RoomID)
	if outgoing.payload.Kind != api.NotificationKindWithdraw {
		query = query.Where("NOT EXISTS (SELECT 1 FROM messages WHERE id = ? AND deleted_for_all)", outgoing.payload.MessageID)
	}
	var devices []model.Device
	err := query.Find(&devices).Error
	for _, device := range devices {
		if _, isAcknowledged := acknowledgedDeviceIDs.Load(device.ID); !isAcknowledged {
			err = errors.Join(err, pool.options.Relay.Post(ctx, RelayRequest{
				Token: device.PushToken, Platform: device.Platform, Notification: outgoing.payload, SendOptions: outgoing.options,
			}))
		}
	}
	return err
}
