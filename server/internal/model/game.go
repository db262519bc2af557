package model

import (
	"nangan.app/server/api"
)

// Game is an invitation and the game that follows it. Its ID is that of its message.
type Game struct {
	ID         string
	RoomID     string
	Name       api.GameName
	Variant    *api.GameVariant
	Status     api.GameStatus
	Version    int64
	InviterID  string
	OpponentID string
	PlayerIDs  []string `gorm:"serializer:json;column:player_ids"`
	// MinVersions holds, for each player, the lowest version on which their next move may be based.
	MinVersions [2]int64 `gorm:"serializer:json"`
	// TurnUserIDs, WinnerID and EndReason repeat State, so that a card needs no rules.
	TurnUserIDs []string `gorm:"serializer:json;column:turn_user_ids"`
	WinnerID    *string
	EndReason   *api.GameEndReason
	RematchID   *string
	ChangedAt   Timestamp
	// State is the JSON of a game.State, with hidden information. It is empty until the game starts.
	State string
}

// GetOtherPlayerID returns the opponent of the player userID.
func (row Game) GetOtherPlayerID(userID string) string {
	if userID == row.InviterID {
		return row.OpponentID
	}
	return row.InviterID
}

// ToAPI returns the card, which every member of the room sees.
func (row Game) ToAPI() api.Game {
	return api.Game{
		ID:          row.ID,
		RoomID:      row.RoomID,
		Name:        row.Name,
		Variant:     row.Variant,
		Status:      row.Status,
		InviterID:   row.InviterID,
		OpponentID:  row.OpponentID,
		PlayerIDs:   row.PlayerIDs,
		TurnUserIDs: append([]string{}, row.TurnUserIDs...),
		WinnerID:    row.WinnerID,
		EndReason:   row.EndReason,
		RematchID:   row.RematchID,
	}
}
