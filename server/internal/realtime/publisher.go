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

// Publisher emits committed changes to the connected users who may see them, in commit order.
type Publisher struct {
	db      *database.DB
	hub     *Hub
	logger  *slog.Logger
	queue   chan model.ChangeSet
	closing chan struct{}
	stopped chan struct{}
}

// emission is one event with its recipients.
type emission struct {
	userIDs []string
	event   string
	payload any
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
			publisher.publish(changes)
		case <-publisher.closing:
			return
		}
	}
}

// publish reads content and recipients from one snapshot, so a removed member receives nothing
// that was written after the removal.
func (publisher *Publisher) publish(changes model.ChangeSet) {
	emissions, err := database.Read(context.Background(), publisher.db, func(tx *gorm.DB) ([]emission, error) {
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
	for _, emission := range emissions {
		publisher.hub.EmitToUsers(emission.userIDs, emission.event, emission.payload)
	}
}

func loadRoomEmissions(tx *gorm.DB, entries []model.RoomChange) ([]emission, error) {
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
	var emissions []emission
	for _, change := range changes {
		if _, isLoaded := memberIDsByRoom[change.RoomID]; !isLoaded {
			if memberIDsByRoom[change.RoomID], err = membership.ListMemberIDs(tx, change.RoomID); err != nil {
				return nil, err
			}
		}
		hiderIDs := hiderIDsByMessage[timeline.GetCarriedMessageID(change)]
		emissions = append(emissions, buildRoomEmissions(change, memberIDsByRoom[change.RoomID], hiderIDs)...)
	}
	return emissions, nil
}

// buildRoomEmissions sends change whole to memberIDs, and without its message to those in hiderIDs.
func buildRoomEmissions(change api.RoomChange, memberIDs, hiderIDs []string) []emission {
	whole := emission{userIDs: memberIDs, event: string(change.Type), payload: change}
	if len(hiderIDs) == 0 {
		return []emission{whole}
	}
	redacted := emission{event: whole.event, payload: timeline.RemoveMessage(change)}
	whole.userIDs = nil
	for _, memberID := range memberIDs {
		if slices.Contains(hiderIDs, memberID) {
			redacted.userIDs = append(redacted.userIDs, memberID)
		} else {
			whole.userIDs = append(whole.userIDs, memberID)
		}
	}
	return []emission{whole, redacted}
}

func (publisher *Publisher) loadUserEmissions(tx *gorm.DB, entries []model.UserChange) ([]emission, error) {
	entriesByUser := map[string][]model.UserChange{}
	for _, entry := range entries {
		entriesByUser[entry.UserID] = append(entriesByUser[entry.UserID], entry)
	}
	var emissions []emission
	for userID, userEntries := range entriesByUser {
		if !publisher.hub.IsUserConnected(userID) {
			continue
		}
		changes, err := timeline.LoadUserChanges(tx, userID, userEntries)
		if err != nil {
			return nil, err
		}
		for _, change := range changes {
			emissions = append(emissions, emission{userIDs: []string{userID}, event: string(change.Type), payload: change})
		}
	}
	return emissions, nil
}
