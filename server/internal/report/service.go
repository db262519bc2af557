// Package report stores users' reports. Package operator reads and resolves them.
package report

import (
	"context"
	"strings"

	"github.com/jonboulle/clockwork"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/ratelimit"
)

// Service stores reports.
type Service struct {
	db      *database.DB
	clock   clockwork.Clock
	limiter *ratelimit.Limiter
}

// NewService returns a service that applies limit to each reporter.
func NewService(db *database.DB, clock clockwork.Clock, limit ratelimit.Limit) *Service {
	return &Service{db: db, clock: clock, limiter: ratelimit.New(limit, clock)}
}

// Create reports another user. Anyone may call it; naming a message needs membership of its room.
func (service *Service) Create(ctx context.Context, callerID string, request api.ReportRequest) error {
	if err := service.limiter.Acquire(callerID); err != nil {
		return err
	}
	row := model.Report{
		ID:           model.NewID(),
		ReporterID:   callerID,
		TargetUserID: request.UserID,
		MessageID:    request.MessageID,
		Reason:       request.Reason,
		Note:         strings.TrimSpace(request.Note),
		CreatedAt:    model.NewTimestamp(service.clock.Now()),
	}
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if _, err := membership.RequireOtherUser(tx.DB, callerID, request.UserID); err != nil {
			return err
		}
		if request.MessageID == nil {
			return tx.Create(&row).Error
		}
		return storeWithEvidence(tx, row)
	})
}

func storeWithEvidence(tx *database.Tx, row model.Report) error {
	reported, err := membership.RequireMessage(tx.DB, *row.MessageID, row.ReporterID)
	if err != nil {
		return err
	}
	if reported.SenderID != row.TargetUserID {
		return apperror.NewForField(apperror.Invalid, "messageId", api.ErrorCodeInvalidValue,
			"user %s did not send message %s", row.TargetUserID, reported.ID)
	}
	err = tx.Raw(`
		SELECT concat_ws(char(10), text, details, description) FROM messages
		LEFT JOIN handovers ON handovers.message_id = id LEFT JOIN approvals ON approvals.message_id = id
		WHERE id = ?`, reported.ID).Scan(&row.MessageText).Error
	if err != nil {
		return err
	}
	if err := tx.Create(&row).Error; err != nil {
		return err
	}
	return tx.Exec(`
		INSERT INTO report_attachments (report_id, attachment_id)
		SELECT DISTINCT ?, attachment_id FROM attachment_references WHERE owner_id = ?`, row.ID, reported.ID).Error
}
