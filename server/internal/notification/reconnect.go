package notification

import (
	"context"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// pendingNoticesQuery selects, for each room, the latest message that awaits the user's
// confirmation, the latest unread mention and the latest other unread message, in that order. A
// direct call counts only if it was missed, and a game only while it invites the user.
const pendingNoticesQuery = `
	SELECT kind, room_id, message_id, created_at FROM (
		SELECT *, ROW_NUMBER() OVER (PARTITION BY room_id, priority ORDER BY created_at DESC, message_id DESC) AS recency
		FROM (
			SELECT 0 AS priority, CASE WHEN reminder_count = 0 THEN 'important' ELSE 'reminder' END AS kind,
				room_id, message_id, notified_at AS created_at
			FROM important_acks AS ack WHERE user_id = @user AND received_at IS NULL
			AND NOT EXISTS (SELECT 1 FROM hidden_messages WHERE message_id = ack.message_id AND user_id = @user)
			UNION ALL
			SELECT CASE WHEN is_mention THEN 1 ELSE 2 END,
				CASE WHEN callee_id IS NOT NULL THEN 'missed_call' WHEN opponent_id IS NOT NULL THEN 'game' ELSE 'message' END,
				unread_messages.room_id, id, CASE WHEN callee_id IS NULL THEN created_at ELSE ended_at END
			FROM unread_messages LEFT JOIN calls USING (id) LEFT JOIN games USING (id) WHERE user_id = @user
			AND (callee_id IS NULL OR calls.state IN ('missed', 'busy')) AND (opponent_id IS NULL OR opponent_id = @user AND status = 'invited')
			AND NOT EXISTS (SELECT 1 FROM important_acks WHERE message_id = unread_messages.id AND user_id = @user)
		)
	) WHERE recency = 1 ORDER BY priority, created_at`

// NotifyReconnected sends a device that has just connected one notification for each room that has
// something unread or unconfirmed which the device has not acknowledged.
func (gateway *SocketGateway) NotifyReconnected(ctx context.Context, userID, deviceID string) error {
	pending, err := database.Read(ctx, gateway.options.DB, func(tx *gorm.DB) ([]delivery, error) {
		return loadPendingDeliveries(tx, userID)
	})
	if err != nil {
		return err
	}
	missedByRoom := map[string][]api.Notification{}
	for _, delivery := range pending {
		if !gateway.receipts.contains(deviceID, delivery.payload) {
			missedByRoom[delivery.payload.RoomID] = append(missedByRoom[delivery.payload.RoomID], delivery.payload)
		}
	}
	for _, missed := range missedByRoom {
		stop := gateway.options.Sockets.RequestDeviceAck(deviceID, eventName, missed[0], func(string) {
			for _, payload := range missed {
				gateway.receipts.add(deviceID, payload)
			}
		})
		if stop != nil {
			time.AfterFunc(gateway.options.AckTimeout, stop)
		}
	}
	return nil
}

func loadPendingDeliveries(tx *gorm.DB, userID string) ([]delivery, error) {
	var rows []struct {
		Kind      api.NotificationKind
		RoomID    string
		MessageID string
		CreatedAt model.Timestamp
	}
	if err := tx.Raw(pendingNoticesQuery, map[string]any{"user": userID}).Scan(&rows).Error; err != nil {
		return nil, err
	}
	var pending []delivery
	for _, row := range rows {
		deliveries, err := composeDeliveries(tx, model.Notice{
			Kind: row.Kind, RoomID: row.RoomID, MessageID: row.MessageID, UserIDs: []string{userID}, CreatedAt: row.CreatedAt,
		})
		if err != nil {
			return nil, err
		}
		pending = append(pending, deliveries...)
	}
	return pending, nil
}
