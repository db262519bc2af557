package handover

import (
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

// transition says who may take an action, and when.
type transition struct {
	isForSender bool
	fromStates  []api.HandoverState
	toState     api.HandoverState
	// template is the notification for the other party.
	template model.NoticeTemplate
}

var (
	assignedStates   = []api.HandoverState{api.HandoverStateOpen, api.HandoverStateAccepted}
	unfinishedStates = []api.HandoverState{api.HandoverStateOpen, api.HandoverStateAccepted, api.HandoverStateDeclined}
)

var transitions = map[api.HandoverAction]transition{
	api.HandoverActionAccept: {
		fromStates: []api.HandoverState{api.HandoverStateOpen}, toState: api.HandoverStateAccepted, template: acceptedTemplate,
	},
	api.HandoverActionDecline: {
		fromStates: assignedStates, toState: api.HandoverStateDeclined, template: declinedTemplate,
	},
	api.HandoverActionComplete: {
		fromStates: []api.HandoverState{api.HandoverStateAccepted}, toState: api.HandoverStateDone, template: doneTemplate,
	},
	api.HandoverActionReassign: {
		isForSender: true, fromStates: unfinishedStates, toState: api.HandoverStateOpen, template: reassignedTemplate,
	},
	api.HandoverActionCancel: {
		isForSender: true, fromStates: unfinishedStates, toState: api.HandoverStateCancelled, template: cancelledTemplate,
	},
}

// actionOrder lists each role's main action first.
var actionOrder = []api.HandoverAction{
	api.HandoverActionAccept, api.HandoverActionComplete, api.HandoverActionDecline, api.HandoverActionReassign, api.HandoverActionCancel,
}

func listActions(state api.HandoverState, isForSender bool) []api.HandoverAction {
	return slices.DeleteFunc(slices.Clone(actionOrder), func(action api.HandoverAction) bool {
		return transitions[action].isForSender != isForSender || !slices.Contains(transitions[action].fromStates, state)
	})
}

// listManagerIDs returns who may take the sender's actions: the sender, or the admins once the sender has left.
func listManagerIDs(tx *gorm.DB, row model.Message) ([]string, error) {
	var adminIDs []string
	err := tx.Raw("SELECT user_id FROM inherited_handovers WHERE message_id = ?", row.ID).Scan(&adminIDs).Error
	if len(adminIDs) == 0 {
		return []string{row.SenderID}, err
	}
	return adminIDs, err
}

func authorizeAction(card model.Handover, managerIDs []string, callerID string, action api.HandoverAction) error {
	rule := transitions[action]
	if rule.isForSender && !slices.Contains(managerIDs, callerID) {
		return apperror.New(apperror.Forbidden, api.ErrorCodeSenderRequired, "the caller did not send handover %s", card.MessageID)
	}
	if !rule.isForSender && card.AssigneeID != callerID {
		return apperror.New(apperror.Forbidden, api.ErrorCodeAssigneeRequired, "the caller is not the assignee of handover %s", card.MessageID)
	}
	if !slices.Contains(rule.fromStates, card.State) {
		return apperror.New(apperror.Conflict, api.ErrorCodeHandoverStepInvalid, "action %s is not allowed in state %s", action, card.State)
	}
	return nil
}
