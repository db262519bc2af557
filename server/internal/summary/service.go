// Package summary summarizes a range of a room's messages for one member, within a daily quota.
package summary

import (
	"context"
	"errors"
	"log/slog"
	"math"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/summarizer"
)

// Service requests and stores summaries.
type Service struct {
	db     *database.DB
	clock  clockwork.Clock
	logger *slog.Logger
	// client is nil when the operator has set up no model server.
	client summarizer.Summarizer
}

// NewService returns a summary service. client may be nil.
func NewService(db *database.DB, clock clockwork.Clock, logger *slog.Logger, client summarizer.Summarizer) *Service {
	return &Service{db: db, clock: clock, logger: logger, client: client}
}

// GetStatus returns the caller's quota and their own latest summary. Any member may call it.
func (service *Service) GetStatus(ctx context.Context, callerID, roomID string) (api.SummaryStatus, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (api.SummaryStatus, error) {
		allowance, err := loadQuota(tx, callerID, service.clock.Now())
		status := api.SummaryStatus{IsConfigured: service.client != nil, RemainingCount: allowance.remainingCount}
		if err != nil {
			return status, err
		}
		if allowance.remainingCount == 0 {
			status.RetryAfterSeconds = new(int(math.Ceil(allowance.retryAfter.Seconds())))
		}
		var rows []model.Summary
		err = tx.Order("id DESC").Limit(1).Find(&rows, "requested_by = ? AND room_id = ? AND text <> ''", callerID, roomID).Error
		if len(rows) > 0 {
			status.Latest = new(presentSummary(rows[0], allowance.remainingCount))
		}
		return status, err
	})
}

// Create summarizes a range in the caller's language. Any member may call it.
func (service *Service) Create(ctx context.Context, callerID, roomID string, request api.SummaryRequest) (api.Summary, error) {
	var input transcript
	row := model.Summary{ID: model.NewID(), RoomID: roomID, RequestedBy: callerID, MessageRange: request.Range}
	var remainingCount int
	// One transaction reads the messages and reserves the quota, so a later deletion finds the row.
	err := service.db.Write(ctx, func(tx *database.Tx) error {
		member, err := membership.RequireMember(tx.DB, roomID, callerID)
		if err != nil {
			return err
		}
		if service.client == nil {
			return apperror.New(apperror.Conflict, api.ErrorCodeSummaryNotConfigured, "NANGAN_SUMMARIZER_URL is not set")
		}
		now := service.clock.Now()
		if remainingCount, err = requireQuota(tx.DB, callerID, now); err != nil {
			return err
		}
		if input, err = loadTranscript(tx.DB, member, request); err != nil {
			return err
		}
		input.describeRange(&row)
		row.CreatedAt, row.QuotaUntil = model.NewTimestamp(now), model.NewTimestamp(now.Add(reservationLifetime))
		return tx.Create(&row).Error
	})
	if err != nil {
		return api.Summary{}, err
	}

	row.Text, err = service.client.Summarize(ctx, input.lines, input.language)
	if err != nil {
		return api.Summary{}, service.releaseFailedRequest(ctx, row, err)
	}
	return presentSummary(row, remainingCount), service.db.Write(ctx, func(tx *database.Tx) error {
		return tx.Exec("UPDATE summaries SET quota_until = ?, text = CASE WHEN is_erased THEN '' ELSE ? END WHERE id = ?",
			model.NewTimestamp(row.CreatedAt.Time().Add(quotaWindow)), row.Text, row.ID).Error
	})
}

// EraseCovering erases the summaries whose range includes the message. They still count as requests.
func EraseCovering(tx *database.Tx, row model.Message) error {
	return tx.Exec("UPDATE summaries SET is_erased = TRUE, text = '' WHERE room_id = ? AND to_seq >= ? AND from_seq <= ? AND NOT is_erased",
		row.RoomID, row.Seq, row.Seq).Error
}

// releaseFailedRequest frees the quota of row and returns cause as a coded error.
func (service *Service) releaseFailedRequest(ctx context.Context, row model.Summary, cause error) error {
	service.logger.WarnContext(ctx, "summarizer failed", "error", cause)
	if err := service.db.Write(context.WithoutCancel(ctx), func(tx *database.Tx) error { return tx.Delete(&row).Error }); err != nil {
		return err
	}
	if errors.Is(cause, summarizer.ErrTimeout) {
		return apperror.New(apperror.Unavailable, api.ErrorCodeSummaryTimeout, "the model server did not reply in time")
	}
	return apperror.New(apperror.Unavailable, api.ErrorCodeSummaryFailed, "the model server gave no summary")
}

func presentSummary(row model.Summary, remainingCount int) api.Summary {
	return api.Summary{
		ID:             row.ID,
		Range:          row.MessageRange,
		Text:           row.Text,
		MessageCount:   row.MessageCount,
		FromMessageID:  row.FromMessageID,
		ToMessageID:    row.ToMessageID,
		CreatedAt:      row.CreatedAt.Time(),
		RemainingCount: remainingCount,
	}
}
