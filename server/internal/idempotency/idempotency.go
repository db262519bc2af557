// Package idempotency makes a write safe to repeat after a lost response.
package idempotency

import (
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// ApplyOnce runs write, which creates or changes request.EntityID, unless the user's request has
// already been applied. It returns the EntityID of the applied request. A request without a
// ClientRequestID is always applied, and one that fails is not recorded.
func ApplyOnce(tx *database.Tx, request model.ClientRequest, write func() error) (string, error) {
	if request.ClientRequestID == "" {
		return request.EntityID, write()
	}
	var applied model.ClientRequest
	result := tx.Find(&applied, "user_id = ? AND client_request_id = ?", request.UserID, request.ClientRequestID)
	if result.Error != nil || result.RowsAffected > 0 {
		return applied.EntityID, result.Error
	}
	if err := write(); err != nil {
		return "", err
	}
	return request.EntityID, tx.Create(&request).Error
}
