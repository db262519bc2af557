package timeline

import (
	"context"
	"errors"
	"maps"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/gamesession"
	"nangan.app/server/internal/model"
)

// GetGame returns a game as the caller sees it. Only its players may call it.
func (service *Service) GetGame(ctx context.Context, callerID, gameID string) (api.GameSession, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (api.GameSession, error) {
		row, err := gamesession.RequireGame(tx, gameID, callerID)
		if err != nil {
			return api.GameSession{}, err
		}
		return loadGameSession(tx, row, callerID)
	})
}

func loadGameSession(tx *gorm.DB, row model.Game, playerID string) (api.GameSession, error) {
	session, err := gamesession.PresentSession(row, playerID)
	if err == nil {
		session.Users, err = LoadProfiles(tx, row.PlayerIDs)
	}
	return session, err
}

func attachGameSessions(tx *gorm.DB, group userChangeGroup) error {
	var rows []model.Game
	err := tx.Find(&rows, "id IN ? AND room_id IN (SELECT room_id FROM memberships WHERE user_id = ?)", group.entityIDs, group.userID).Error
	if err != nil {
		return err
	}
	sessions := map[string]*api.GameSession{}
	for _, row := range rows {
		session, err := loadGameSession(tx, row, group.userID)
		if err != nil {
			return err
		}
		sessions[row.ID] = &session
	}
	for _, change := range group.changes {
		change.Game = sessions[change.EntityID]
	}
	return nil
}

// attachCallsAndGames fills in the cards of those kinds. It makes no query when messages has none.
func attachCallsAndGames(tx *gorm.DB, messages []api.Message) error {
	cards := map[string]*api.Message{}
	for index, entry := range messages {
		if entry.Kind == api.MessageKindCallInvite || entry.Kind == api.MessageKindGame {
			cards[entry.ID] = &messages[index]
		}
	}
	if len(cards) == 0 {
		return nil
	}
	var calls []model.Call
	var games []model.Game
	cardIDs := slices.Collect(maps.Keys(cards))
	err := errors.Join(tx.Find(&calls, "id IN ?", cardIDs).Error, tx.Omit("state").Find(&games, "id IN ?", cardIDs).Error)
	for _, row := range calls {
		cards[row.ID].Call = new(row.ToAPI())
	}
	for _, row := range games {
		cards[row.ID].Game = new(row.ToAPI())
	}
	return err
}
