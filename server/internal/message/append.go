package message

import (
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// Append assigns the message its ID and seq and stores it. The caller has checked permissions.
func Append(tx *database.Tx, message *model.Message) (err error) {
	message.ID = model.NewID()
	message.Seq, err = changelog.AppendRoomChange(tx, message.RoomID, api.RoomChangeTypeMessageNew, message.ID)
	if err != nil {
		return err
	}
	return tx.Create(message).Error
}

// AppendSystemEvent stores a system message about what actorID did.
func AppendSystemEvent(tx *database.Tx, roomID, actorID string, event api.SystemEvent, now time.Time) error {
	return Append(tx, &model.Message{
		RoomID:    roomID,
		SenderID:  actorID,
		Kind:      api.MessageKindSystem,
		System:    &event,
		CreatedAt: model.NewTimestamp(now),
	})
}
