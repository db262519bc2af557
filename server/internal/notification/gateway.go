package notification

import (
	"cmp"
	"context"
	"log/slog"
	"sync"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/webhook"
)

const (
	eventName = "notification"
	// DefaultAckTimeout is how long a connected device has to acknowledge before the relay is used.
	DefaultAckTimeout = 5 * time.Second
)

// Sockets reaches connected devices. Each method reports acknowledgements to onAck until the
// returned function is called, which is nil when nothing was sent.
type Sockets interface {
	RequestUserAcks(userID, event string, payload any, onAck func(deviceID string)) (stop func())
	RequestDeviceAck(deviceID, event string, payload any, onAck func(deviceID string)) (stop func())
}

// GatewayOptions holds the dependencies of a SocketGateway.
type GatewayOptions struct {
	DB      *database.DB
	Sockets Sockets
	Logger  *slog.Logger
	// Relay is nil when the operator has none.
	Relay *webhook.Client
	// AckTimeout defaults to DefaultAckTimeout.
	AckTimeout time.Duration
}

// SocketGateway is the production PushGateway. It emits to each connected device, and posts to the
// relay for each device with a token that has not acknowledged.
type SocketGateway struct {
	options  GatewayOptions
	throttle *throttle
	relay    *relayPool
	receipts *receipts
}

// NewSocketGateway starts a gateway. The caller must Close it.
func NewSocketGateway(options GatewayOptions) *SocketGateway {
	options.AckTimeout = cmp.Or(options.AckTimeout, DefaultAckTimeout)
	gateway := &SocketGateway{options: options, relay: startRelayPool(options), receipts: newReceipts()}
	gateway.throttle = newThrottle(gateway.deliver)
	return gateway
}

// Register implements PushGateway. A token moves to the device that registered it last, so a phone
// that changes hands stops receiving for its previous account.
func (gateway *SocketGateway) Register(ctx context.Context, deviceID, token string) error {
	return gateway.options.DB.Write(ctx, func(tx *database.Tx) error {
		if err := tx.Exec("UPDATE devices SET push_token = '' WHERE push_token = ? AND push_token <> ''", token).Error; err != nil {
			return err
		}
		return tx.Model(&model.Device{ID: deviceID}).Update("push_token", token).Error
	})
}

// Send implements PushGateway.
func (gateway *SocketGateway) Send(userID string, payload api.Notification, options SendOptions) {
	gateway.throttle.submit(push{userID: userID, payload: payload, options: options})
}

// Close drops the deliveries in progress.
func (gateway *SocketGateway) Close() {
	gateway.throttle.close()
	gateway.relay.close()
}

// push is one call of Send.
type push struct {
	userID  string
	payload api.Notification
	options SendOptions
}

func (gateway *SocketGateway) deliver(outgoing push) {
	var acknowledgedDeviceIDs sync.Map
	stop := gateway.options.Sockets.RequestUserAcks(outgoing.userID, eventName, outgoing.payload, func(deviceID string) {
		acknowledgedDeviceIDs.Store(deviceID, true)
		gateway.receipts.add(deviceID, outgoing.payload)
	})
	if stop == nil {
		gateway.relay.enqueue(outgoing, &acknowledgedDeviceIDs)
		return
	}
	time.AfterFunc(gateway.options.AckTimeout, func() {
		stop()
		gateway.relay.enqueue(outgoing, &acknowledgedDeviceIDs)
	})
}
