package model

import "gorm.io/gorm"

// OnboardedUsers is a GORM scope that selects the users whom others can find, add and chat with.
func OnboardedUsers(tx *gorm.DB) *gorm.DB {
	return tx.Where("users.phone IS NOT NULL AND users.display_name <> ''")
}

// VisibleMessages returns a GORM scope that leaves out the messages that userID has hidden.
func VisibleMessages(userID string) func(*gorm.DB) *gorm.DB {
	return func(tx *gorm.DB) *gorm.DB {
		return tx.Where(BuildVisibilityCondition("messages.id", "?"), userID)
	}
}

// BuildVisibilityCondition returns SQL that is true unless the user has hidden the message. Both
// arguments are SQL expressions, never input.
func BuildVisibilityCondition(messageIDExpression, userIDExpression string) string {
	return "NOT EXISTS (SELECT 1 FROM hidden_messages WHERE message_id = " + messageIDExpression + " AND user_id = " + userIDExpression + ")"
}
