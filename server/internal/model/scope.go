package model

import "gorm.io/gorm"

// OnboardedUsers is a GORM scope that selects the users whom others can find, add and chat with.
func OnboardedUsers(tx *gorm.DB) *gorm.DB {
	return tx.Where("users.phone IS NOT NULL AND users.display_name <> ''")
}
