package realtime

import (
	"context"
	"log/slog"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/timeline"
)

// publishQueueLength is how many commits may await publication before the next write has to wait.
const publishQueueLength = 256

// maxMergedChangeCount bounds the changes to which another waiting commit is added.
const maxMergedChangeCount = 128

// Publisher emits committed changes to the connected users who may see them, in commit order.
type Publisher struct {
	db      *database.DB
	hub     *Hub
	logger  *slog.Logger
	queue   chan model.ChangeSet
	closing chan struct{}
	stopped chan struct{}
}

// NewPublisher starts a publisher. Register its Enqueue method as db's commit listener.
func NewPublisher(db *database.DB, hub *Hub, logger *slog.Logger) *Publisher {
	publisher := &Publisher{
		db:      db,
		hub:     hub,
		logger:  logger,
		queue:   make(chan model.ChangeSet, publishQueueLength),
		closing: make(chan struct{}),
		stopped: make(chan struct{}),
	}
	go publisher.run()
	return publisher
}

// Enqueue schedules the changes of one commit. After Close it discards them.
func (publisher *Publisher) Enqueue(changes model.ChangeSet) {
	select {
	case publisher.queue <- changes:
	case <-publisher.closing:
	}
}

// Close stops the publisher. Clients get unpublished changes from the logs when they reconnect.
func (publisher *Publisher) Close() {
	close(publisher.closing)
	<-publisher.stopped
}

func (publisher *Publisher) run() {
	defer close(publisher.stopped)
	for {
		select {
		case changes := <-publisher.queue:
			publisher.publish(publisher.appendQueued(changes))
		case <-publisher.closing:
			return
		}
	}
}

// appendQueued adds waiting commits to changes, so that they share queries and network writes.
func (publisher *Publisher) appendQueued(changes model.ChangeSet) model.ChangeSet {
	for len(publisher.queue) > 0 && len(changes.Room)+len(changes.User) < maxMergedChangeCount {
		next := <-publisher.queue
		changes.Room = append(changes.Room, next.Room...)
		changes.User = append(changes.User, next.User...)
	}
	return changes
}

// publish reads content and recipients from one snapshot, so a removed member receives nothing
// that was written after the removal.
func (publisher *Publisher) publish(changes model.ChangeSet) {
	emissions, err := database.Read(context.Background(), publisher.db, func(tx *gorm.DB) ([]Emission, error) {
		roomEmissions, err := loadRoomEmissions(tx, changes.Room)
		if err != nil {
			return nil, err
		}
		userEmissions, err := publisher.loadUserEmissions(tx, changes.User)
		return append(roomEmissions, userEmissions...), err
	})
	if err != nil {
		publisher.logger.Error("changes were not published; clients fetch them at the next seq gap", "error", err)
		return
	}
	publisher.hub.EmitBatch(emissions)
}

func loadRoomEmissions(tx *gorm.DB, entries []model.RoomChange) ([]Emission, error) {
	changes, err := timeline.LoadRoomChanges(tx, entries)
	if err != nil {
		return nil, err
	}
	// Nobody can have hidden a message that is only now being announced.
	hiderIDsByMessage, err := timeline.LoadHiderIDs(tx, slices.DeleteFunc(slices.Clone(changes), func(change api.RoomChange) bool {
		return change.Type == api.RoomChangeTypeMessageNew
	}))
	if err != nil {
		return nil, err
	}
	memberIDsByRoom := map[string][]string{}
	var emissions []Emission
	for _, change := range changes {
		if _, isLoaded := memberIDsByRoom[change.RoomID]; !isLoaded {
			if memberIDsByRoom[change.RoomID], err = membership.ListViewerIDs(tx, change.RoomID); err != nil {
				return nil, err
			}
		}
		hiderIDs := hiderIDsByMessage[timeline.GetCarriedMessageID(change)]
		emissions = append(emissions, buildRoomEmissions(change, memberIDsByRoom[change.RoomID], hiderIDs)...)
	}
	return emissions, nil
}

// buildRoomEmissions sends change whole to memberIDs, and without its message to those in hiderIDs.
func buildRoomEmissions(change api.RoomChange, memberIDs, hiderIDs []string) []Emission {
	whole := Emission{UserIDs: memberIDs, Event: string(change.Type), Payload: change}
	if len(hiderIDs) == 0 {
		return []Emission{whole}
	}
	redacted := Emission{Event: whole.Event, Payload: timeline.RemoveMessage(change)}
	whole.UserIDs = nil
	for _, memberID := range memberIDs {
		if slices.Contains(hiderIDs, memberID) {
			redacted.UserIDs = append(redacted.UserIDs, memberID)
		} else {
			whole.UserIDs = append(whole.UserIDs, memberID)
		}
	}
	return []Emission{whole, redacted}
}

func (publisher *Publisher) loadUserEmissions(tx *gorm.DB, entries []model.UserChange) ([]Emission, error) {
	entriesByUser := map[string][]model.UserChange{}
	for _, entry := range entries {
		entriesByUser[entry.UserID] = append(entriesByUser[entry.UserID], entry)
	}
	var emissions []Emission
	for userID, userEntries := range entriesByUser {
		if !publisher.hub.IsUserConnected(userID) {
			continue
		}
		changes, err := timeline.LoadUserChanges(tx, userID, userEntries)
		if err != nil {
			return nil, err
		}
		for _, change := range changes {
			emissions = append(emissions, Emission{UserIDs: []string{userID}, Event: string(change.Type), Payload: change})
		}
	}
	return emissions, nil
}
