package notification

import (
	"cmp"
	"sync"
	"time"

	"nangan.app/server/api"
)

type receiptKey struct {
	deviceID, roomID string
	kind             api.NotificationKind
}

type receipt struct {
	createdAt time.Time
	seq       int64
}

// receipts holds the latest notification of each room and kind that a device has acknowledged. It
// is in memory, so that an acknowledgement costs no write; after a restart, devices drop a repeated
// notification by its ID.
type receipts struct {
	mutex  sync.Mutex
	latest map[receiptKey]receipt
}

func newReceipts() *receipts {
	return &receipts{latest: map[receiptKey]receipt{}}
}

func (receipts *receipts) add(deviceID string, payload api.Notification) {
	receipts.mutex.Lock()
	defer receipts.mutex.Unlock()
	if key := buildReceiptKey(deviceID, payload); !receipts.latest[key].covers(payload) {
		receipts.latest[key] = receipt{payload.CreatedAt, payload.Seq}
	}
}

func (receipts *receipts) contains(deviceID string, payload api.Notification) bool {
	receipts.mutex.Lock()
	defer receipts.mutex.Unlock()
	return receipts.latest[buildReceiptKey(deviceID, payload)].covers(payload)
}

func (receipt receipt) covers(payload api.Notification) bool {
	return cmp.Or(receipt.createdAt.Compare(payload.CreatedAt), cmp.Compare(receipt.seq, payload.Seq)) >= 0
}

func buildReceiptKey(deviceID string, payload api.Notification) receiptKey {
	key := receiptKey{deviceID, payload.RoomID, payload.Kind}
	if key.kind == api.NotificationKindReminder {
		key.kind = api.NotificationKindImportant
	}
	return key
}
