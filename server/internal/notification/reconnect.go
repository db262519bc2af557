package notification

import (
	"context"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// pendingNoticesQuery selects, for each room, the latest message of each of four priorities:
//
//  0. It awaits the user's confirmation.
//  1. It is a card that awaits the user's answer, or their card with an unread step or outcome.
//  2. It is an unread mention.
//  3. It is any other unread message. A direct call counts only if it was missed, and a game only
//     while it invites the user.
var pendingNoticesQuery = `
	WITH own_tasks AS MATERIALIZED (SELECT message_id, type FROM tasks WHERE user_id = @user AND task_group = 'for_me'),
	candidates (priority, kind, message_id, notified_at) AS (
		SELECT 0, CASE WHEN reminder_count = 0 THEN 'important' ELSE 'reminder' END, message_id, notified_at
		FROM own_tasks CROSS JOIN important_acks USING (message_id) WHERE type = 'important' AND user_id = @user
		UNION ALL
		SELECT 1, 'task', id, COALESCE((SELECT MAX(received_at) FROM handover_steps WHERE message_id = messages.id), created_at)
		FROM own_tasks CROSS JOIN messages ON id = own_tasks.message_id LEFT JOIN handovers USING (message_id)
		WHERE type <> 'important' AND state IS NOT 'accepted'
		UNION ALL
		SELECT 1, 'task', messages.id, COALESCE(step.received_at, closed_at)
		FROM memberships
		CROSS JOIN room_changes AS change ON change.room_id = memberships.room_id AND change.seq > last_read_seq
		CROSS JOIN messages ON messages.id = entity_id
		LEFT JOIN approvals ON approvals.message_id = messages.id
		LEFT JOIN handovers ON handovers.message_id = messages.id
		LEFT JOIN handover_steps AS step ON step.message_id = messages.id AND step.seq = change.seq
			AND step.seq = (SELECT MAX(seq) FROM handover_steps WHERE message_id = messages.id)
		WHERE memberships.user_id = @user AND change.type IN ('handover:update', 'approval:decision') AND NOT deleted_for_all
		AND (sender_id = @user OR handovers.assignee_id = @user)
		AND (step.user_id <> @user OR approvals.state IN ('approved', 'rejected', 'cancelled'))
		AND ` + model.BuildVisibilityCondition("messages.id", "@user") + `
		UNION ALL
		SELECT CASE WHEN is_mention THEN 2 ELSE 3 END,
			CASE WHEN callee_id IS NOT NULL THEN 'missed_call' WHEN opponent_id IS NOT NULL THEN 'game' ELSE 'message' END,
			id, CASE WHEN callee_id IS NULL THEN created_at ELSE ended_at END
		FROM unread_messages LEFT JOIN calls USING (id) LEFT JOIN games USING (id) WHERE user_id = @user
		AND (callee_id IS NULL OR calls.state IN ('missed', 'busy')) AND (opponent_id IS NULL OR opponent_id = @user AND status = 'invited')
		AND NOT EXISTS (SELECT 1 FROM important_acks WHERE message_id = unread_messages.id AND user_id = @user)
		AND id NOT IN (SELECT message_id FROM own_tasks)
	)
	SELECT kind, room_id, message_id, notified_at AS created_at FROM (
		SELECT candidates.*, room_id,
			ROW_NUMBER() OVER (PARTITION BY room_id, priority ORDER BY notified_at DESC, message_id DESC) AS recency
		FROM candidates CROSS JOIN messages ON id = message_id
		WHERE priority = 0 OR sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = @user)
	) WHERE recency = 1 ORDER BY priority, notified_at`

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
