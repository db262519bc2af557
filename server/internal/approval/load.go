package approval

import (
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// Load returns the cards of messageIDs, by message ID.
func Load(tx *gorm.DB, messageIDs []string) (map[string]*api.Approval, error) {
	cards := map[string]*api.Approval{}
	if len(messageIDs) == 0 {
		return cards, nil
	}
	var rows []model.Approval
	if err := tx.Find(&rows, "message_id IN ?", messageIDs).Error; err != nil {
		return nil, err
	}
	for _, row := range rows {
		cards[row.MessageID] = &api.Approval{
			Subject:            row.Subject,
			Description:        row.Description,
			DescriptionLinks:   row.DescriptionLinks,
			State:              row.State,
			ClosedAt:           model.FormatOptionalTime(row.ClosedAt),
			PendingApproverIDs: []string{},
			Decisions:          []api.ApprovalDecision{},
		}
	}
	var approvers []model.Approver
	err := tx.Order("position").Find(&approvers, "message_id IN ?", messageIDs).Error
	for _, approver := range approvers {
		addApprover(cards[approver.MessageID], approver)
	}
	for _, card := range cards {
		slices.SortStableFunc(card.Decisions, func(left, right api.ApprovalDecision) int { return left.At.Compare(right.At) })
	}
	return cards, err
}

// ListUserIDs returns the users whom card, which may be nil, names.
func ListUserIDs(card *api.Approval) []string {
	if card == nil {
		return nil
	}
	return card.ApproverIDs
}

func addApprover(card *api.Approval, approver model.Approver) {
	card.ApproverIDs = append(card.ApproverIDs, approver.UserID)
	if approver.Decision != nil {
		card.Decisions = append(card.Decisions, api.ApprovalDecision{
			UserID: approver.UserID, Decision: *approver.Decision, Comment: approver.Comment, At: approver.DecidedAt.Time(),
		})
	} else if card.State == api.ApprovalStatePending {
		card.PendingApproverIDs = append(card.PendingApproverIDs, approver.UserID)
	}
}
