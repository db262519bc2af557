package handover

import (
	"slices"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/message"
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

func authorizeAction(row model.Message, card model.Handover, callerID string, action api.HandoverAction) error {
	rule := transitions[action]
	if rule.isForSender {
		if err := message.RequireSender(row, callerID); err != nil {
			return err
		}
	} else if card.AssigneeID != callerID {
		return apperror.New(apperror.Forbidden, api.ErrorCodeAssigneeRequired, "the caller is not the assignee of handover %s", row.ID)
	}
	if !slices.Contains(rule.fromStates, card.State) {
		return apperror.New(apperror.Conflict, api.ErrorCodeHandoverStepInvalid, "action %s is not allowed in state %s", action, card.State)
	}
	return nil
}
