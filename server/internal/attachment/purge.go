package attachment

import (
	"context"
	"errors"

	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/storage"
)

// purgeBatchSize bounds how long one purge transaction holds back other writes.
const purgeBatchSize = 100

// Purge removes the attachments that have neither a reference nor an unexpired upload.
func (service *Service) Purge(ctx context.Context) error {
	now := model.NewTimestamp(service.clock.Now())
	for {
		var dueIDs []string
		err := service.db.Reader(ctx).Model(&model.Attachment{}).
			Where("purge_check_at <= ?", now).Limit(purgeBatchSize).Pluck("id", &dueIDs).Error
		if err != nil || len(dueIDs) == 0 {
			return err
		}
		if err := service.purgeBatch(ctx, dueIDs, now); err != nil {
			return err
		}
	}
}

// RemoveOrphans removes the objects without a row, which a crash in an upload or a purge can leave.
func (service *Service) RemoveOrphans(ctx context.Context) error {
	keys, err := service.store.ListKeys()
	if err != nil {
		return err
	}
	for _, key := range keys {
		service.objectMutex.Lock()
		err := service.removeIfUnknown(ctx, key)
		service.objectMutex.Unlock()
		if err != nil {
			return err
		}
	}
	return nil
}

func (service *Service) purgeBatch(ctx context.Context, attachmentIDs []string, now model.Timestamp) error {
	service.objectMutex.Lock()
	defer service.objectMutex.Unlock()
	var keys []storage.Key
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		if err := tx.Delete(&model.Upload{}, "attachment_id IN ? AND expires_at <= ?", attachmentIDs, now).Error; err != nil {
			return err
		}
		err := tx.Exec(`
			UPDATE attachments SET purge_check_at = (SELECT MIN(expires_at) FROM uploads WHERE attachment_id = attachments.id)
			WHERE id IN ?`, attachmentIDs).Error
		if err != nil {
			return err
		}
		return tx.Raw(`
			DELETE FROM attachments WHERE id IN ? AND purge_check_at IS NULL AND NOT EXISTS (
				SELECT 1 FROM attachment_references WHERE attachment_id = attachments.id OR poster_id = attachments.id)
			RETURNING sha256`, attachmentIDs).Scan(&keys).Error
	})
	if err != nil {
		return err
	}
	for _, key := range keys {
		err = errors.Join(err, service.store.Remove(key))
	}
	return err
}

// removeIfUnknown removes an object that has no row. The caller holds objectMutex.
func (service *Service) removeIfUnknown(ctx context.Context, key storage.Key) error {
	var rowCount int64
	err := service.db.Reader(ctx).Model(&model.Attachment{}).Where("sha256 = ?", key).Count(&rowCount).Error
	if err != nil || rowCount > 0 {
		return err
	}
	return service.store.Remove(key)
}
