// Package handover hands a job to another member and logs each step.
package handover

import (
	"context"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/task"
	"nangan.app/server/internal/textinput"
)

// The range of a due time. JSON cannot encode a later year.
const (
	minDueYear = 2000
	maxDueYear = 9999
)

// Service writes handovers.
type Service struct {
	db       *database.DB
	clock    clockwork.Clock
	messages *message.Service
}

// NewService returns a handover service.
func NewService(db *database.DB, clock clockwork.Clock, messages *message.Service) *Service {
	return &Service{db: db, clock: clock, messages: messages}
}

// Create posts a card and returns its message's ID. Any member may call it.
func (service *Service) Create(ctx context.Context, callerID, roomID string, request api.CreateHandoverRequest) (string, error) {
	request.Details = strings.TrimSpace(request.Details)
	links := service.messages.ScreenLinks(request.Details)
	return service.messages.WriteOnce(ctx, callerID, roomID, request.ClientMessageID,
		func(tx *database.Tx, sender model.Membership, now time.Time) (string, error) {
			return storeHandover(tx, sender, request, links, now)
		})
}

func storeHandover(tx *database.Tx, sender model.Membership, request api.CreateHandoverRequest, links []api.Link, now time.Time) (string, error) {
	title, err := textinput.NormalizeName("title", request.Title)
	if err != nil {
		return "", err
	}
	if dueAt := request.DueAt; dueAt != nil && (dueAt.UTC().Year() < minDueYear || dueAt.UTC().Year() > maxDueYear) {
		return "", apperror.NewForField(apperror.Invalid, "dueAt", api.ErrorCodeInvalidValue,
			"the UTC year of dueAt must be from %d to %d", minDueYear, maxDueYear)
	}
	if err := membership.RequireOtherMembers(tx.DB, sender.RoomID, sender.UserID, "assigneeId", request.AssigneeID); err != nil {
		return "", err
	}
	row, err := message.AppendCard(tx, sender, message.Card{
		ClientMessageID: request.ClientMessageID, Kind: api.MessageKindHandover, Title: title, Body: request.Details,
	}, now)
	if err != nil {
		return "", err
	}
	if err := attachment.AddImages(tx, attachment.Owner{ID: row.ID, RoomID: &row.RoomID}, sender.UserID, request.AttachmentIDs, now); err != nil {
		return "", err
	}
	card := model.Handover{
		MessageID:    row.ID,
		Title:        title,
		Details:      request.Details,
		DetailsLinks: links,
		AssigneeID:   request.AssigneeID,
		State:        api.HandoverStateOpen,
	}
	if request.DueAt != nil {
		card.DueAt = new(model.NewTimestamp(*request.DueAt))
	}
	if err := tx.Create(&card).Error; err != nil {
		return "", err
	}
	step := newStep(row.ID, api.HandoverStepTypeCreate, sender.UserID, now)
	step.Seq, step.AssigneeID = row.Seq, &card.AssigneeID
	if err := tx.Create(&step).Error; err != nil {
		return "", err
	}
	return row.ID, message.AnnounceCard(tx, row, []string{card.AssigneeID}, assignedTemplate, now)
}

// ReleaseAssignee declines the unfinished handovers of a user who is leaving the room.
func ReleaseAssignee(tx *database.Tx, roomID, userID string, now time.Time) error {
	var rows []model.Message
	err := tx.Raw(`
		SELECT messages.* FROM handovers CROSS JOIN messages ON id = message_id
		WHERE room_id = ? AND assignee_id = ? AND state IN ? ORDER BY seq`,
		roomID, userID, transitions[api.HandoverActionDecline].fromStates).Scan(&rows).Error
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := applyStep(tx, row, newStep(row.ID, api.HandoverStepTypeLeave, userID, now), api.HandoverStateDeclined); err != nil {
			return err
		}
		managerIDs, err := listManagerIDs(tx.DB, row)
		if err != nil {
			return err
		}
		notification.NotifyTask(tx, row, managerIDs, leftTemplate, userID, now)
	}
	return nil
}

// AnnounceInheritedTasks logs a change of the tasks that the room's admins have for senders who left.
// Call it before a change of members or roles that can end such tasks, and after one that can start them.
func AnnounceInheritedTasks(tx *database.Tx, roomID string) error {
	var messageIDs []string
	err := tx.Raw("SELECT DISTINCT message_id FROM inherited_handovers WHERE room_id = ? AND state = 'declined'", roomID).Scan(&messageIDs).Error
	if err != nil || len(messageIDs) == 0 {
		return err
	}
	return task.Announce(tx, "message_id IN ? AND type = ?", messageIDs, api.TaskTypeHandover)
}

// PurgeSteps erases the notes and photos of a user's steps. The steps themselves stay.
func PurgeSteps(tx *database.Tx, userID string, now time.Time) error {
	var steps []struct{ ID, MessageID, RoomID string }
	err := tx.Raw(`
		UPDATE handover_steps SET note = NULL WHERE user_id = ?
		AND (note IS NOT NULL OR EXISTS (SELECT 1 FROM attachment_references WHERE owner_id = handover_steps.id))
		RETURNING id, message_id, (SELECT room_id FROM messages WHERE messages.id = message_id) AS room_id`, userID).Scan(&steps).Error
	if err != nil {
		return err
	}
	for _, step := range steps {
		if err := attachment.RemoveReferences(tx, step.ID, userID, now); err != nil {
			return err
		}
		if _, err := changelog.AppendRoomChange(tx, step.RoomID, api.RoomChangeTypeHandoverUpdate, step.MessageID); err != nil {
			return err
		}
		if err := task.Announce(tx, "message_id = ? AND type = ?", step.MessageID, api.TaskTypeHandover); err != nil {
			return err
		}
	}
	return nil
}
