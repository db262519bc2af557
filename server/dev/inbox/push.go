package inbox

import (
	"slices"

	"nangan.app/server/api"
	"nangan.app/server/internal/notification"
)

// Push is one call of the push gateway's Send.
type Push struct {
	UserID string `json:"userId"`
	notification.SendOptions
	api.Notification
}

// RecordPushes returns a fake gateway that records each send and then passes it to next.
func (inbox *Inbox) RecordPushes(next notification.PushGateway) notification.PushGateway {
	return recordingGateway{PushGateway: next, inbox: inbox}
}

type recordingGateway struct {
	notification.PushGateway
	inbox *Inbox
}

// maxPushCount bounds the memory that a load test can fill.
const maxPushCount = 5000

func (gateway recordingGateway) Send(userID string, payload api.Notification, options notification.SendOptions) {
	gateway.inbox.addPush(Push{UserID: userID, SendOptions: options, Notification: payload})
	gateway.PushGateway.Send(userID, payload, options)
}

func (inbox *Inbox) addPush(push Push) {
	inbox.mutex.Lock()
	defer inbox.mutex.Unlock()
	if len(inbox.contents.Pushes) == maxPushCount {
		inbox.contents.Pushes = slices.Delete(inbox.contents.Pushes, 0, maxPushCount/2)
	}
	inbox.contents.Pushes = append(inbox.contents.Pushes, push)
}
