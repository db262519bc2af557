package block

import (
	"context"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/task"
)

// Service reads and writes the caller's own blocks.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a block service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// List returns the users whom the caller has blocked, ordered by name.
func (service *Service) List(ctx context.Context, callerID string) (api.BlockList, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (list api.BlockList, err error) {
		var users []model.User
		if err := tx.Order("display_name, id").Find(&users, "id IN (SELECT blocked_id FROM blocks WHERE blocker_id = ?)", callerID).Error; err != nil {
			return list, err
		}
		list.Blocked = make([]api.Profile, len(users))
		for index, user := range users {
			list.Blocked[index] = user.ToProfile()
		}
		list.UserSeq, err = changelog.GetUserSeq(tx, callerID)
		return list, err
	})
}

// Add blocks userID and returns their profile. It is idempotent.
func (service *Service) Add(ctx context.Context, callerID, userID string) (api.Profile, error) {
	var user model.User
	err := service.db.Write(ctx, func(tx *database.Tx) (err error) {
		if user, err = membership.RequireOtherUser(tx.DB, callerID, userID); err != nil {
			return err
		}
		result := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&model.Block{
			BlockerID: callerID,
			BlockedID: userID,
			DirectKey: model.BuildDirectKey(callerID, userID),
			CreatedAt: model.NewTimestamp(service.clock.Now()),
		})
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return announceChange(tx, callerID, userID)
	})
	return user.ToProfile(), err
}

// Remove unblocks userID. It is idempotent.
func (service *Service) Remove(ctx context.Context, callerID, userID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		result := tx.Delete(&model.Block{}, "blocker_id = ? AND blocked_id = ?", callerID, userID)
		if result.Error != nil || result.RowsAffected == 0 {
			return result.Error
		}
		return announceChange(tx, callerID, userID)
	})
}

// announceChange tells only the blocker, whose direct room and its tasks disappear or return.
func announceChange(tx *database.Tx, blockerID, blockedID string) error {
	if err := changelog.AppendUserChanges(tx, []string{blockerID}, api.UserChangeTypeBlockUpdate, blockedID); err != nil {
		return err
	}
	var roomID string
	err := tx.Raw("SELECT id FROM rooms WHERE direct_key = ?", model.BuildDirectKey(blockerID, blockedID)).Scan(&roomID).Error
	if err != nil || roomID == "" {
		return err
	}
	if err := task.Announce(tx, "room_id = ? AND user_id = ?", roomID, blockerID); err != nil {
		return err
	}
	return changelog.AppendMembershipChanges(tx, roomID, blockerID)
}
