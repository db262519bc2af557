// Package approval asks members for their approval and keeps their decisions, which are final.
package approval

import (
	"context"
	"strings"
	"time"

	"github.com/jonboulle/clockwork"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// Service writes approvals.
type Service struct {
	db       *database.DB
	clock    clockwork.Clock
	messages *message.Service
}

// NewService returns an approval service.
func NewService(db *database.DB, clock clockwork.Clock, messages *message.Service) *Service {
	return &Service{db: db, clock: clock, messages: messages}
}

// Create posts a card and returns its message's ID. Any member may call it.
func (service *Service) Create(ctx context.Context, callerID, roomID string, request api.CreateApprovalRequest) (string, error) {
	request.Description = strings.TrimSpace(request.Description)
	links := service.messages.ScreenLinks(request.Description)
	return service.messages.WriteOnce(ctx, callerID, roomID, request.ClientMessageID,
		func(tx *database.Tx, sender model.Membership, now time.Time) (string, error) {
			return storeApproval(tx, sender, request, links, now)
		})
}

func storeApproval(tx *database.Tx, sender model.Membership, request api.CreateApprovalRequest, links []api.Link, now time.Time) (string, error) {
	subject, err := textinput.NormalizeName("subject", request.Subject)
	if err != nil {
		return "", err
	}
	approverIDs := model.DeduplicateIDs(request.ApproverIDs)
	if err := membership.RequireOtherMembers(tx.DB, sender.RoomID, sender.UserID, "approverIds", approverIDs...); err != nil {
		return "", err
	}
	references, err := attachment.BuildReferences(tx.DB, sender.UserID, request.AttachmentIDs, request.AttachmentOptions, now)
	if err != nil {
		return "", err
	}
	row, err := message.AppendCard(tx, sender, message.Card{
		ClientMessageID: request.ClientMessageID, Kind: api.MessageKindApproval, Title: subject, Body: request.Description, References: references,
	}, now)
	if err != nil {
		return "", err
	}
	card := model.Approval{
		MessageID: row.ID, Subject: subject, Description: request.Description, DescriptionLinks: links, State: api.ApprovalStatePending,
	}
	if err := insertCard(tx, card, approverIDs); err != nil {
		return "", err
	}
	return row.ID, message.AnnounceCard(tx, row, approverIDs, requestedTemplate, now)
}

func insertCard(tx *database.Tx, card model.Approval, approverIDs []string) error {
	if err := tx.Create(&card).Error; err != nil {
		return err
	}
	approvers := make([]model.Approver, len(approverIDs))
	for index, approverID := range approverIDs {
		approvers[index] = model.Approver{MessageID: card.MessageID, UserID: approverID, Position: index}
	}
	return tx.Create(&approvers).Error
}

// PurgeTexts erases a user's comments and the descriptions of their requests that deletion has kept.
func PurgeTexts(tx *database.Tx, userID string) error {
	err := tx.Model(&model.Approval{}).Where("message_id IN (SELECT id FROM messages WHERE sender_id = ? AND is_card)", userID).
		Select("description", "description_links").Updates(model.Approval{}).Error
	if err != nil {
		return err
	}
	var rows []model.Message
	if err := tx.Find(&rows, "id IN (SELECT message_id FROM approvers WHERE user_id = ? AND comment IS NOT NULL)", userID).Error; err != nil {
		return err
	}
	for _, row := range rows {
		err := updateCard(tx, row, func() error {
			return tx.Model(&model.Approver{MessageID: row.ID, UserID: userID}).Update("comment", nil).Error
		})
		if err != nil {
			return err
		}
	}
	return nil
}
