package handover

import (
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/model"
)

// Load returns the cards of messageIDs, by message ID.
func Load(tx *gorm.DB, messageIDs []string) (map[string]*api.Handover, error) {
	cards := map[string]*api.Handover{}
	if len(messageIDs) == 0 {
		return cards, nil
	}
	var rows []model.Handover
	if err := tx.Find(&rows, "message_id IN ?", messageIDs).Error; err != nil {
		return nil, err
	}
	steps, err := loadSteps(tx, messageIDs)
	for _, row := range rows {
		cards[row.MessageID] = &api.Handover{
			Title:           row.Title,
			Details:         row.Details,
			DetailsLinks:    row.DetailsLinks,
			AssigneeID:      row.AssigneeID,
			DueAt:           model.FormatOptionalTime(row.DueAt),
			State:           row.State,
			AssigneeActions: listActions(row.State, false),
			SenderActions:   listActions(row.State, true),
			Steps:           steps[row.MessageID],
		}
	}
	return cards, err
}

// ListUserIDs returns the users whom card, which may be nil, names.
func ListUserIDs(card *api.Handover) []string {
	if card == nil {
		return nil
	}
	var userIDs []string
	for _, step := range card.Steps {
		userIDs = append(userIDs, step.UserID)
		if step.AssigneeID != nil {
			userIDs = append(userIDs, *step.AssigneeID)
		}
	}
	return userIDs
}

func loadSteps(tx *gorm.DB, messageIDs []string) (map[string][]api.HandoverStep, error) {
	var rows []model.HandoverStep
	if err := tx.Order("seq").Find(&rows, "message_id IN ?", messageIDs).Error; err != nil {
		return nil, err
	}
	var photoOwnerIDs []string
	for _, row := range rows {
		if row.Type == api.HandoverStepTypeComplete {
			photoOwnerIDs = append(photoOwnerIDs, row.ID)
		}
	}
	photos, err := attachment.LoadByOwner(tx, photoOwnerIDs)
	steps := map[string][]api.HandoverStep{}
	for _, row := range rows {
		steps[row.MessageID] = append(steps[row.MessageID], api.HandoverStep{
			Type:         row.Type,
			UserID:       row.UserID,
			ClientStepID: row.ClientStepID,
			At:           row.TappedAt.Time(),
			ReceivedAt:   row.ReceivedAt.Time(),
			AssigneeID:   row.AssigneeID,
			Note:         row.Note,
			Photos:       photos[row.ID],
		})
	}
	return steps, err
}
