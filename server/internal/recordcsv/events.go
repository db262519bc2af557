package recordcsv

import (
	"slices"
	"strings"
	"time"

	"nangan.app/server/api"
)

// description is the part of a record that depends on its type.
type description struct {
	title, details string
	dueAt          *time.Time
	events         []event
}

// event is a step, a decision, a confirmation or a tick, or the lack of one.
type event struct {
	labelKey           string
	userID, assigneeID string
	at, receivedAt     *time.Time
	note               string
}

func describeRecord(record api.WorkRecord, confirmations []api.Confirmation) description {
	switch record.Type {
	case api.RecordTypeHandover:
		return describeHandover(*record.Message.Handover)
	case api.RecordTypeApproval:
		return describeApproval(*record.Approval)
	case api.RecordTypeChecklist:
		return describeChecklistRun(*record.ChecklistRun)
	default:
		return describeImportantMessage(*record.Message, confirmations)
	}
}

func describeHandover(card api.Handover) description {
	content := description{title: card.Title, details: card.Details, dueAt: card.DueAt}
	for _, step := range card.Steps {
		content.events = append(content.events, event{
			labelKey:   "step_" + string(step.Type),
			userID:     step.UserID,
			assigneeID: getText(step.AssigneeID),
			at:         &step.At,
			receivedAt: &step.ReceivedAt,
			note:       getText(step.Note),
		})
	}
	return content
}

func describeApproval(card api.Approval) description {
	content := description{title: card.Subject, details: card.Description}
	for _, decision := range card.Decisions {
		content.events = append(content.events, event{
			labelKey: string(decision.Decision), userID: decision.UserID, at: &decision.At, receivedAt: &decision.At, note: getText(decision.Comment),
		})
	}
	for _, approverID := range card.ApproverIDs {
		if !slices.ContainsFunc(card.Decisions, func(decision api.ApprovalDecision) bool { return decision.UserID == approverID }) {
			content.events = append(content.events, event{labelKey: "undecided", userID: approverID})
		}
	}
	return content
}

func describeChecklistRun(run api.ChecklistRun) (content description) {
	for _, item := range run.Items {
		entry := event{labelKey: "unticked", userID: getText(item.DoneBy), at: item.DoneAt, receivedAt: item.ReceivedAt, note: item.Text}
		if item.Done {
			entry.labelKey = "ticked"
		}
		content.events = append(content.events, entry)
	}
	return content
}

func describeImportantMessage(marked api.Message, confirmations []api.Confirmation) description {
	var fileNames []string
	for _, file := range marked.Attachments {
		fileNames = append(fileNames, file.Name)
	}
	content := description{title: getText(marked.Text), details: strings.Join(fileNames, "\n")}
	for _, confirmation := range confirmations {
		entry := event{labelKey: "unconfirmed", userID: confirmation.UserID, at: confirmation.ConfirmedAt, receivedAt: confirmation.ReceivedAt}
		if confirmation.ConfirmedAt != nil {
			entry.labelKey = "confirmed"
		}
		content.events = append(content.events, entry)
	}
	return content
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
