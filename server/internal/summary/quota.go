package summary

import (
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

const (
	maxRequestCount = 10
	quotaWindow     = 24 * time.Hour
	// reservationLifetime frees the quota of a request that a crash interrupted.
	reservationLifetime = 5 * time.Minute
)

type quota struct {
	remainingCount int
	// retryAfter is the time until the oldest request stops counting.
	retryAfter time.Duration
}

func loadQuota(tx *gorm.DB, userID string, now time.Time) (quota, error) {
	var usage struct {
		RequestCount int
		QuotaUntil   model.Timestamp
	}
	err := tx.Raw("SELECT COUNT(*) AS request_count, MIN(quota_until) AS quota_until FROM summaries WHERE requested_by = ? AND quota_until > ?",
		userID, model.NewTimestamp(now)).Scan(&usage).Error
	return quota{remainingCount: max(maxRequestCount-usage.RequestCount, 0), retryAfter: usage.QuotaUntil.Time().Sub(now)}, err
}

// requireQuota returns how many requests remain after one more.
func requireQuota(tx *gorm.DB, userID string, now time.Time) (int, error) {
	allowance, err := loadQuota(tx, userID, now)
	if err != nil {
		return 0, err
	}
	if allowance.remainingCount == 0 {
		quotaError := apperror.New(apperror.RateLimited, api.ErrorCodeSummaryQuotaExceeded,
			"the caller has made %d requests in %s", maxRequestCount, quotaWindow)
		quotaError.RetryAfter = allowance.retryAfter
		return 0, quotaError
	}
	return allowance.remainingCount - 1, nil
}
