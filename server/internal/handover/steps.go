package handover

import (
	"context"
	"errors"
	"slices"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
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

// AddStep takes one step. The transitions table says who may take which. A repeated clientStepId
// changes nothing.
func (service *Service) AddStep(ctx context.Context, callerID, messageID string, request api.HandoverStepRequest) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := message.RequireCard(tx.DB, messageID, callerID, api.MessageKindHandover)
		if err != nil {
			return err
		}
		err = tx.Take(&model.HandoverStep{}, "message_id = ? AND user_id = ? AND client_step_id = ?", messageID, callerID, request.ClientStepID).Error
		if !errors.Is(err, gorm.ErrRecordNotFound) {
			return err
		}
		card := model.Handover{MessageID: messageID}
		if err := tx.Take(&card).Error; err != nil {
			return err
		}
		managerIDs, err := listManagerIDs(tx.DB, row)
		if err != nil {
			return err
		}
		if err := authorizeAction(card, managerIDs, callerID, request.Action); err != nil {
			return err
		}
		now := service.clock.Now()
		step, err := buildStep(tx, row, callerID, request, now)
		if err != nil {
			return err
		}
		notifyStep(tx, row, card, managerIDs, step)
		return applyStep(tx, row, step, transitions[request.Action].toState)
	})
}

func newStep(messageID string, stepType api.HandoverStepType, userID string, now time.Time) model.HandoverStep {
	timestamp := model.NewTimestamp(now)
	return model.HandoverStep{ID: model.NewID(), MessageID: messageID, Type: stepType, UserID: userID, TappedAt: timestamp, ReceivedAt: timestamp}
}

// buildStep validates the fields that the action needs, and stores the references of its photos.
func buildStep(tx *database.Tx, row model.Message, callerID string, request api.HandoverStepRequest, now time.Time) (model.HandoverStep, error) {
	step := newStep(row.ID, api.HandoverStepType(request.Action), callerID, now)
	step.ClientStepID, step.Note = &request.ClientStepID, textinput.TrimOptional(request.Note)
	var previous model.HandoverStep
	if err := tx.Order("seq DESC").Take(&previous, "message_id = ?", row.ID).Error; err != nil {
		return step, err
	}
	step.TappedAt = model.ClampTapTime(request.TappedAt, previous.TappedAt, step.ReceivedAt)
	switch request.Action {
	case api.HandoverActionDecline:
		return step, textinput.RequireText("note", request.Note)
	case api.HandoverActionReassign:
		step.AssigneeID = &request.AssigneeID
		return step, membership.RequireOtherMembers(tx.DB, row.RoomID, callerID, "assigneeId", request.AssigneeID)
	case api.HandoverActionComplete:
		return step, attachment.AddImages(tx, attachment.Owner{ID: step.ID, RoomID: &row.RoomID}, callerID, request.AttachmentIDs, now)
	default:
		return step, nil
	}
}

func applyStep(tx *database.Tx, row model.Message, step model.HandoverStep, state api.HandoverState) (err error) {
	if step.Seq, err = changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeHandoverUpdate, row.ID); err != nil {
		return err
	}
	if err := tx.Create(&step).Error; err != nil {
		return err
	}
	changes := model.Handover{State: state}
	if step.AssigneeID != nil {
		changes.AssigneeID = *step.AssigneeID
	}
	return task.Track(tx, row.ID, api.TaskTypeHandover, func() error {
		return tx.Model(&model.Handover{MessageID: row.ID}).Updates(changes).Error
	})
}

// notifyStep tells the other party of step. card is the state before it.
func notifyStep(tx *database.Tx, row model.Message, card model.Handover, managerIDs []string, step model.HandoverStep) {
	rule, now := transitions[api.HandoverAction(step.Type)], step.ReceivedAt.Time()
	notification.WithdrawMessage(tx, row, []string{step.UserID}, step.ReceivedAt)
	if !rule.isForSender {
		otherIDs := slices.DeleteFunc(managerIDs, func(managerID string) bool { return managerID == step.UserID })
		notification.NotifyTask(tx, row, otherIDs, rule.template, step.UserID, now)
		return
	}
	keepsAssignee := step.AssigneeID != nil && *step.AssigneeID == card.AssigneeID
	if card.State != api.HandoverStateDeclined && !keepsAssignee && card.AssigneeID != step.UserID {
		notification.NotifyTask(tx, row, []string{card.AssigneeID}, rule.template, step.UserID, now)
	}
	if step.AssigneeID != nil {
		notification.NotifyTask(tx, row, []string{*step.AssigneeID}, assignedTemplate, step.UserID, now)
	}
}
