// Package task tells users that their tasks have changed. The tasks view defines who has which,
// and package timeline reads it.
package task

import (
	"nangan.app/server/api"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// Announce logs a change for each current task that matches the SQL condition. A change carries the
// state at the time of reading, so call it before a write that ends tasks, or after one that starts them.
func Announce(tx *database.Tx, condition string, arguments ...any) error {
	var tasks []model.Task
	if err := tx.Where(condition, arguments...).Find(&tasks).Error; err != nil {
		return err
	}
	return appendChanges(tx, tasks)
}

// Track runs write and logs a change for each user who has a task of taskType for the message
// before or after it.
func Track(tx *database.Tx, messageID string, taskType api.TaskType, write func() error) error {
	var tasksBefore, tasksAfter []model.Task
	filter := model.Task{MessageID: messageID, Type: taskType}
	if err := tx.Find(&tasksBefore, filter).Error; err != nil {
		return err
	}
	if err := write(); err != nil {
		return err
	}
	if err := tx.Find(&tasksAfter, filter).Error; err != nil {
		return err
	}
	return appendChanges(tx, append(tasksBefore, tasksAfter...))
}

func appendChanges(tx *database.Tx, tasks []model.Task) error {
	userIDsByMessage := map[string][]string{}
	for _, row := range tasks {
		userIDsByMessage[row.MessageID] = append(userIDsByMessage[row.MessageID], row.UserID)
	}
	for messageID, userIDs := range userIDsByMessage {
		if err := changelog.AppendUserChanges(tx, userIDs, api.UserChangeTypeTaskUpdate, messageID); err != nil {
			return err
		}
	}
	return nil
}
