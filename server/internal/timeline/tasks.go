package timeline

import (
	"cmp"
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/approval"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/handover"
	"nangan.app/server/internal/model"
)

// ListTasks returns the caller's tasks of all rooms: those overdue at now first, then the newest.
func (service *Service) ListTasks(ctx context.Context, callerID string, now time.Time) (api.TaskList, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (list api.TaskList, err error) {
		if list.Tasks, err = loadTasks(tx, callerID, nil); err != nil {
			return list, err
		}
		slices.SortFunc(list.Tasks, func(left, right api.Task) int {
			return cmp.Or(getOverdueTime(left, now).Compare(getOverdueTime(right, now)),
				right.CreatedAt.Compare(left.CreatedAt), cmp.Compare(left.ID, right.ID))
		})
		if list.Users, err = LoadProfiles(tx, listTaskUserIDs(list.Tasks)); err != nil {
			return list, err
		}
		list.UserSeq, err = changelog.GetUserSeq(tx, callerID)
		return list, err
	})
}

// getOverdueTime returns the due time of an overdue task, and now for any other.
func getOverdueTime(entry api.Task, now time.Time) time.Time {
	if entry.Handover != nil && entry.Handover.DueAt != nil && entry.Handover.DueAt.Before(now) {
		return *entry.Handover.DueAt
	}
	return now
}

func attachTasks(tx *gorm.DB, group userChangeGroup) error {
	tasks, err := loadTasks(tx, group.userID, group.entityIDs)
	if err != nil {
		return err
	}
	users, err := loadUsers(tx, listTaskUserIDs(tasks))
	for _, change := range group.changes {
		change.Tasks = slices.DeleteFunc(slices.Clone(tasks), func(entry api.Task) bool { return entry.Message.ID != change.EntityID })
		change.Users = users.selectProfiles(listTaskUserIDs(change.Tasks))
	}
	return err
}

// loadTasks returns the user's tasks of messageIDs, or all their tasks when messageIDs is nil.
func loadTasks(tx *gorm.DB, userID string, messageIDs []string) ([]api.Task, error) {
	query := tx.Where("user_id = ? AND room_id NOT IN (SELECT room_id FROM hidden_rooms WHERE user_id = ?)", userID, userID)
	if messageIDs != nil {
		query = query.Where("message_id IN ?", messageIDs)
	}
	var rows []model.Task
	if err := query.Find(&rows).Error; err != nil {
		return nil, err
	}
	return presentTasks(tx, rows)
}

func presentTasks(tx *gorm.DB, rows []model.Task) ([]api.Task, error) {
	var messageIDs, awaitedIDs []string
	for _, row := range rows {
		messageIDs = append(messageIDs, row.MessageID)
		if row.Type == api.TaskTypeImportant && row.TaskGroup == api.TaskGroupWaiting {
			awaitedIDs = append(awaitedIDs, row.MessageID)
		}
	}
	messageRows, err := findMessageRows(tx, messageIDs)
	if err != nil {
		return nil, err
	}
	previews, err := presentPreviews(tx, messageRows)
	if err != nil {
		return nil, err
	}
	handovers, approvals, err := loadCards(tx, messageRows)
	if err != nil {
		return nil, err
	}
	progress, err := loadProgress(tx, awaitedIDs)
	messagesByID := make(map[string]model.Message, len(messageRows))
	for _, row := range messageRows {
		messagesByID[row.ID] = row
	}
	tasks := make([]api.Task, len(rows))
	for index, row := range rows {
		entry := api.Task{
			ID:        string(row.Type) + ":" + row.MessageID,
			Type:      row.Type,
			Group:     row.TaskGroup,
			RoomID:    row.RoomID,
			Message:   *previews[row.MessageID],
			CreatedAt: messagesByID[row.MessageID].CreatedAt.Time(),
		}
		if row.Type != api.TaskTypeImportant {
			entry.Handover, entry.Approval = handovers[row.MessageID], approvals[row.MessageID]
		} else {
			entry.CreatedAt = messagesByID[row.MessageID].MarkedAt.Time()
			if row.TaskGroup == api.TaskGroupWaiting {
				entry.Progress = new(progress[row.MessageID])
			}
		}
		tasks[index] = entry
	}
	return tasks, err
}

func listTaskUserIDs(tasks []api.Task) []string {
	var userIDs []string
	for _, entry := range tasks {
		userIDs = append(userIDs, slices.Concat(
			listPreviewUserIDs(&entry.Message), handover.ListUserIDs(entry.Handover), approval.ListUserIDs(entry.Approval))...)
	}
	return userIDs
}
