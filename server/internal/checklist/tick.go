package checklist

import (
	"context"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/idempotency"
	"nangan.app/server/internal/model"
)

// maxTickAge bounds how far a phone's clock can date a tick back.
const maxTickAge = 30 * 24 * time.Hour

// Tick ticks or unticks an item and returns its current state. Any member may call it. A repeated
// clientTickId changes nothing.
func (service *Service) Tick(ctx context.Context, callerID, itemID string, request api.TickRequest) (api.ChecklistItem, error) {
	var current api.ChecklistItem
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		item, err := requireItem(tx.DB, itemID, callerID)
		if err != nil {
			return err
		}
		tick := model.ClientRequest{UserID: callerID, ClientRequestID: request.ClientTickID, EntityID: itemID}
		_, err = idempotency.ApplyOnce(tx, tick, func() error { return applyTick(tx, item, callerID, request, service.clock.Now()) })
		if err != nil {
			return err
		}
		current, err = loadItem(tx.DB, itemID, callerID)
		return err
	})
	return current, err
}

// PurgePhotos removes the photos that a user attached, in current and ended runs.
func PurgePhotos(tx *database.Tx, userID string, now time.Time) error {
	var items []model.ChecklistItem
	if err := tx.Raw("UPDATE checklist_items SET photo_by = NULL WHERE photo_by = ? RETURNING *", userID).Scan(&items).Error; err != nil {
		return err
	}
	for _, item := range items {
		if err := attachment.RemoveReferences(tx, item.ID, userID, now); err != nil {
			return err
		}
		if item.EndedRunID != nil {
			continue
		}
		if err := appendItemChange(tx, item, api.RoomChangeTypeChecklistToggle); err != nil {
			return err
		}
	}
	return nil
}

func applyTick(tx *database.Tx, item model.ChecklistItem, callerID string, request api.TickRequest, now time.Time) error {
	runID, err := getRunID(tx.DB, item.RoomID)
	if err != nil {
		return err
	}
	if runID != request.RunID {
		return apperror.New(apperror.Conflict, api.ErrorCodeChecklistRunEnded, "run %q has been reset", request.RunID)
	}
	receivedAt := model.NewTimestamp(now)
	tappedAt := model.ClampTapTime(request.TappedAt, model.NewTimestamp(now.Add(-maxTickAge)), receivedAt)
	photoID := request.PhotoID
	switch {
	case !request.Done && (item.DoneBy == nil || *item.DoneBy != callerID && *item.DoneAt > tappedAt):
		return nil
	case !request.Done:
		item.DoneBy, item.DoneAt, item.ReceivedAt, photoID = nil, nil, nil, new("")
	case item.DoneBy == nil:
		item.DoneBy, item.DoneAt, item.ReceivedAt = &callerID, &tappedAt, &receivedAt
	case photoID == nil || item.PhotoBy != nil && *item.PhotoBy != callerID:
		// Another member's photo stays, since the caller may have ticked offline without seeing it.
		return nil
	}
	if photoID != nil {
		if err := attachment.ReplacePhoto(tx, attachment.Owner{ID: item.ID, RoomID: &item.RoomID}, callerID, *photoID, now); err != nil {
			return err
		}
		item.PhotoBy = nil
		if *photoID != "" {
			item.PhotoBy = &callerID
		}
	}
	if err := tx.Save(&item).Error; err != nil {
		return err
	}
	return appendItemChange(tx, item, api.RoomChangeTypeChecklistToggle)
}
