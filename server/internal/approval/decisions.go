package approval

import (
	"context"
	"slices"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/notification"
	"nangan.app/server/internal/task"
	"nangan.app/server/internal/textinput"
)

// Decide records the caller's decision. Only an approver may call it. Repeating it changes nothing.
func (service *Service) Decide(ctx context.Context, callerID, messageID string, request api.DecisionRequest) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, card, err := requireApproval(tx.DB, messageID, callerID)
		if err != nil {
			return err
		}
		index := slices.IndexFunc(card.Decisions, func(decision api.ApprovalDecision) bool { return decision.UserID == callerID })
		switch {
		case !slices.Contains(card.ApproverIDs, callerID):
			return apperror.New(apperror.Forbidden, api.ErrorCodeApproverRequired, "the caller is not an approver of %s", messageID)
		case index >= 0 && card.Decisions[index].Decision == request.Decision:
			return nil
		case index >= 0:
			return apperror.New(apperror.Conflict, api.ErrorCodeDecisionFinal, "the caller's decision is already %s", card.Decisions[index].Decision)
		case card.State != api.ApprovalStatePending:
			return newClosedError(card)
		}
		return updateCard(tx, row, func() error { return storeDecision(tx, row, card, callerID, request, service.clock.Now()) })
	})
}

// Withdraw closes a pending request. Only its sender may call it. It is idempotent.
func (service *Service) Withdraw(ctx context.Context, callerID, messageID string) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, card, err := requireApproval(tx.DB, messageID, callerID)
		if err != nil {
			return err
		}
		if err := message.RequireSender(row, callerID); err != nil || card.State == api.ApprovalStateWithdrawn {
			return err
		}
		if card.State != api.ApprovalStatePending {
			return newClosedError(card)
		}
		return updateCard(tx, row, func() error { return closeCard(tx, row, api.ApprovalStateWithdrawn, callerID, service.clock.Now()) })
	})
}

// ReleaseApprover cancels the pending requests that a user who is leaving the room has not decided.
func ReleaseApprover(tx *database.Tx, roomID, userID string, now time.Time) error {
	var rows []model.Message
	err := tx.Raw(`
		SELECT messages.* FROM approvers CROSS JOIN approvals USING (message_id) CROSS JOIN messages ON id = message_id
		WHERE room_id = ? AND user_id = ? AND decision IS NULL AND state = ? ORDER BY seq`,
		roomID, userID, api.ApprovalStatePending).Scan(&rows).Error
	if err != nil {
		return err
	}
	for _, row := range rows {
		if err := updateCard(tx, row, func() error { return closeCard(tx, row, api.ApprovalStateCancelled, userID, now) }); err != nil {
			return err
		}
	}
	return nil
}

func requireApproval(tx *gorm.DB, messageID, callerID string) (model.Message, *api.Approval, error) {
	row, err := message.RequireCard(tx, messageID, callerID, api.MessageKindApproval)
	if err != nil {
		return row, nil, err
	}
	cards, err := Load(tx, []string{messageID})
	return row, cards[messageID], err
}

func storeDecision(tx *database.Tx, row model.Message, card *api.Approval, approverID string, request api.DecisionRequest, now time.Time) error {
	decidedAt := model.NewTimestamp(now)
	err := tx.Model(&model.Approver{MessageID: row.ID, UserID: approverID}).
		Updates(model.Approver{Decision: &request.Decision, Comment: textinput.TrimOptional(request.Comment), DecidedAt: &decidedAt}).Error
	if err != nil {
		return err
	}
	notification.WithdrawMessage(tx, row, []string{approverID}, decidedAt)
	switch {
	case request.Decision == api.DecisionRejected:
		return closeCard(tx, row, api.ApprovalStateRejected, approverID, now)
	case len(card.PendingApproverIDs) == 1:
		return closeCard(tx, row, api.ApprovalStateApproved, approverID, now)
	default:
		return nil
	}
}

// closeCard stores the outcome, removes the undecided approvers' notifications and tells the requester.
func closeCard(tx *database.Tx, row model.Message, state api.ApprovalState, actorID string, now time.Time) error {
	closedAt := model.NewTimestamp(now)
	var undecidedIDs []string
	if err := tx.Model(&model.Approver{}).Where("message_id = ? AND decision IS NULL", row.ID).Pluck("user_id", &undecidedIDs).Error; err != nil {
		return err
	}
	if len(undecidedIDs) > 0 {
		notification.WithdrawMessage(tx, row, undecidedIDs, closedAt)
	}
	if actorID != row.SenderID {
		notification.NotifyTask(tx, row, []string{row.SenderID}, outcomeTemplates[state], actorID, now)
	}
	return tx.Model(&model.Approval{MessageID: row.ID}).Updates(model.Approval{State: state, ClosedAt: &closedAt}).Error
}

// updateCard runs write and logs the change of the card and of its tasks.
func updateCard(tx *database.Tx, row model.Message, write func() error) error {
	if _, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeApprovalDecision, row.ID); err != nil {
		return err
	}
	return task.Track(tx, row.ID, api.TaskTypeApproval, write)
}

func newClosedError(card *api.Approval) error {
	return apperror.New(apperror.Conflict, api.ErrorCodeApprovalClosed, "the approval is %s, not pending", card.State)
}
