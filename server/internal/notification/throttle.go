package notification

import (
	"sync"
	"time"

	"nangan.app/server/api"
)

// throttleInterval is the least time between two ordinary notifications of one room to one user.
const throttleInterval = time.Second

type throttleKey struct{ userID, roomID string }

// throttle passes the first ordinary notification of a room at once and then only the latest of
// each interval, since each replaces the previous one on the phone. Other kinds always pass.
type throttle struct {
	deliver func(push)
	// mutex is held while delivering, which keeps a withdrawal behind what it withdraws.
	mutex sync.Mutex
	// heldPushes has a key for each running interval. Its value is nil when nothing is waiting.
	heldPushes map[throttleKey]*push
	isClosed   bool
}

func newThrottle(deliver func(push)) *throttle {
	return &throttle{deliver: deliver, heldPushes: map[throttleKey]*push{}}
}

func (throttle *throttle) submit(outgoing push) {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	key := throttleKey{outgoing.userID, outgoing.payload.RoomID}
	held, isRunning := throttle.heldPushes[key]
	switch {
	case outgoing.payload.Kind != api.NotificationKindMessage:
		if held != nil && isWithdrawnBy(held.payload, outgoing.payload) {
			throttle.heldPushes[key] = nil
		}
		throttle.deliver(outgoing)
	case isRunning:
		throttle.heldPushes[key] = &outgoing
	default:
		throttle.startInterval(key, outgoing)
	}
}

func (throttle *throttle) close() {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	throttle.isClosed = true
}

func (throttle *throttle) startInterval(key throttleKey, outgoing push) {
	throttle.heldPushes[key] = nil
	throttle.deliver(outgoing)
	time.AfterFunc(throttleInterval, func() { throttle.endInterval(key) })
}

func (throttle *throttle) endInterval(key throttleKey) {
	throttle.mutex.Lock()
	defer throttle.mutex.Unlock()
	if held := throttle.heldPushes[key]; held != nil && !throttle.isClosed {
		throttle.startInterval(key, *held)
	} else {
		delete(throttle.heldPushes, key)
	}
}

// isWithdrawnBy reports whether later removes the ordinary notification earlier of the same room.
func isWithdrawnBy(earlier, later api.Notification) bool {
	if later.Kind != api.NotificationKindWithdraw {
		return false
	}
	return earlier.Seq == later.Seq || later.MessageID == nil && earlier.Seq < later.Seq
}
