package deletion

import (
	"context"
	"errors"
	"time"

	"nangan.app/server/internal/album"
	"nangan.app/server/internal/approval"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/checklist"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/note"
)

// privateRowStatements delete the rows that only the user could see.
var privateRowStatements = []string{
	"DELETE FROM contacts WHERE owner_id = ?",
	"DELETE FROM blocks WHERE blocker_id = ?",
	"DELETE FROM hidden_messages WHERE user_id = ?",
	"DELETE FROM client_requests WHERE user_id = ?",
	"DELETE FROM summaries WHERE requested_by = ?",
	"DELETE FROM user_changes WHERE user_id = ?",
	"DELETE FROM pending_purges WHERE user_id = ?",
}

// PurgeDeletedAccounts erases the content of every deleted account. An interrupted purge resumes
// at the next call. The attachment purge and the scrub must follow it.
func (service *Service) PurgeDeletedAccounts(ctx context.Context) error {
	var userIDs []string
	err := service.db.Reader(ctx).Model(&model.PendingPurge{}).Pluck("user_id", &userIDs).Error
	for _, userID := range userIDs {
		err = errors.Join(err, service.purgeAccount(ctx, userID))
	}
	return err
}

func (service *Service) purgeAccount(ctx context.Context, userID string) error {
	defer service.db.RequestScrub()
	if err := service.messages.Purge(ctx, userID); err != nil {
		return err
	}
	return service.db.Write(ctx, func(tx *database.Tx) error {
		now := service.clock.Now()
		// Any error rolls back all of them.
		return errors.Join(
			handover.PurgeSteps(tx, userID, now),
			approval.PurgeTexts(tx, userID),
			checklist.PurgePhotos(tx, userID, now),
			note.PurgeNotes(tx, userID),
			album.PurgePhotos(tx, userID, now),
			purgeUploads(tx, userID, now),
			purgePrivateRows(tx, userID),
		)
	})
}

func purgeUploads(tx *database.Tx, userID string, now time.Time) error {
	var attachmentIDs []string
	if err := tx.Raw("DELETE FROM uploads WHERE user_id = ? RETURNING attachment_id", userID).Scan(&attachmentIDs).Error; err != nil {
		return err
	}
	return attachment.SchedulePurge(tx, attachmentIDs, now)
}

func purgePrivateRows(tx *database.Tx, userID string) error {
	for _, statement := range privateRowStatements {
		if err := tx.Exec(statement, userID).Error; err != nil {
			return err
		}
	}
	return nil
}
