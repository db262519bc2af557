package seed

import (
	"context"
	"errors"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// handOver makes the message a handover with that title. The assignee takes actions a minute apart.
func handOver(assignee, details string, getDueTime relativeTime, actions ...api.HandoverAction) messageOption {
	return func(entry *chatMessage) {
		entry.postCard = func(ctx context.Context, seeder *seeder, roomID string, request api.SendMessageRequest) (string, error) {
			assigneeID := seeder.userIDs[assignee]
			messageID, err := seeder.Handovers.Create(ctx, seeder.userIDs[entry.sender], roomID, api.CreateHandoverRequest{
				ClientMessageID: request.ClientMessageID,
				Title:           request.Text,
				Details:         details,
				AssigneeID:      assigneeID,
				DueAt:           new(getDueTime(seeder.startTime)),
				AttachmentIDs:   request.AttachmentIDs,
			})
			for _, action := range actions {
				seeder.clock.Advance(time.Minute)
				step := api.HandoverStepRequest{ClientStepID: model.NewID(), Action: action}
				err = errors.Join(err, seeder.Handovers.AddStep(ctx, assigneeID, messageID, step))
			}
			return messageID, err
		}
	}
}

// requestApproval makes the message an approval request with that subject, which the first
// approvedCount of approvers have approved.
func requestApproval(description string, approvedCount int, approvers ...string) messageOption {
	return func(entry *chatMessage) {
		entry.postCard = func(ctx context.Context, seeder *seeder, roomID string, request api.SendMessageRequest) (string, error) {
			approverIDs := seeder.listUserIDs(approvers)
			messageID, err := seeder.Approvals.Create(ctx, seeder.userIDs[entry.sender], roomID, api.CreateApprovalRequest{
				ClientMessageID: request.ClientMessageID,
				Subject:         request.Text,
				Description:     description,
				ApproverIDs:     approverIDs,
				AttachmentIDs:   request.AttachmentIDs,
			})
			for _, approverID := range approverIDs[:approvedCount] {
				seeder.clock.Advance(time.Minute)
				err = errors.Join(err, seeder.Approvals.Decide(ctx, approverID, messageID, api.DecisionRequest{Decision: api.DecisionApproved}))
			}
			return messageID, err
		}
	}
}

func (seeder *seeder) listUserIDs(users []string) []string {
	userIDs := make([]string, len(users))
	for index, user := range users {
		userIDs[index] = seeder.userIDs[user]
	}
	return userIDs
}
