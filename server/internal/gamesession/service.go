// Package gamesession runs game invitations and games in a chat. Package game has the rules.
package gamesession

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
)

// Service writes games.
type Service struct {
	db       *database.DB
	clock    clockwork.Clock
	messages *message.Service
}

// NewService returns a game service.
func NewService(db *database.DB, clock clockwork.Clock, messages *message.Service) *Service {
	return &Service{db: db, clock: clock, messages: messages}
}

// Create posts an invitation and returns its ID. Any member may call it.
func (service *Service) Create(ctx context.Context, callerID, roomID string, request api.CreateGameRequest) (string, error) {
	return service.messages.WriteOnce(ctx, callerID, roomID, request.ClientMessageID,
		func(tx *database.Tx, _ model.Membership, now time.Time) (string, error) {
			row := model.Game{
				RoomID: roomID, Name: request.Name, Variant: request.Variant, PlayerIDs: []string{callerID, request.OpponentID},
				InviterID: callerID, OpponentID: request.OpponentID,
			}
			if row.Name == api.GameNameCheckers && row.Variant == nil {
				variant, err := selectCheckersVariant(tx.DB, callerID)
				if err != nil {
					return "", err
				}
				row.Variant = &variant
			}
			return postInvitation(tx, row, request.ClientMessageID, now)
		})
}

// Rematch returns the ID of the game that follows a finished one. Either player may call it.
func (service *Service) Rematch(ctx context.Context, callerID, gameID, clientMessageID string) (string, error) {
	finished, err := RequireGame(service.db.Reader(ctx), gameID, callerID)
	if err != nil {
		return "", err
	}
	return service.messages.WriteOnce(ctx, callerID, finished.RoomID, clientMessageID,
		func(tx *database.Tx, _ model.Membership, now time.Time) (string, error) {
			current, err := RequireGame(tx.DB, gameID, callerID)
			if err != nil {
				return "", err
			}
			return startRematch(tx, current, callerID, clientMessageID, now)
		})
}

// AddAction accepts, declines, cancels or resigns a game. Only its players may call it.
func (service *Service) AddAction(ctx context.Context, callerID, gameID string, action api.GameAction) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := RequireGame(tx.DB, gameID, callerID)
		if err != nil {
			return err
		}
		return applyAction(tx, row, callerID, action, service.clock.Now())
	})
}

// AddMove makes the caller's move. Only the game's players may call it.
func (service *Service) AddMove(ctx context.Context, callerID, gameID string, request api.GameMoveRequest) error {
	return service.db.Write(ctx, func(tx *database.Tx) error {
		row, err := RequireGame(tx.DB, gameID, callerID)
		if err != nil {
			return err
		}
		return applyMove(tx, row, callerID, request, service.clock.Now())
	})
}

// RequireGame returns a game in one of the user's rooms, if they are one of its players.
func RequireGame(tx *gorm.DB, gameID, userID string) (row model.Game, err error) {
	if _, err := message.RequireCard(tx, gameID, userID, api.MessageKindGame); err != nil {
		return row, err
	}
	if err := tx.Take(&row, "id = ?", gameID).Error; err != nil {
		return row, err
	}
	if !slices.Contains(row.PlayerIDs, userID) {
		return row, apperror.New(apperror.Forbidden, api.ErrorCodePlayerRequired, "the caller is not a player of game %s", gameID)
	}
	return row, nil
}

// ReleasePlayer cancels or resigns the open games of a user who leaves the room.
func ReleasePlayer(tx *database.Tx, roomID, userID string, now time.Time) error {
	var rows []model.Game
	err := tx.Find(&rows, "room_id = ? AND status IN ('invited', 'playing') AND ? IN (inviter_id, opponent_id)", roomID, userID).Error
	for _, row := range rows {
		if row.Status == api.GameStatusPlaying {
			err = errors.Join(err, resignGame(tx, row, userID, now))
		} else {
			err = errors.Join(err, closeInvitation(tx, row, api.GameStatusCancelled, now))
		}
	}
	return err
}

// saveGame stores row with a new version, and logs the change of its card and of both boards.
func saveGame(tx *database.Tx, row model.Game, now time.Time) error {
	row.Version++
	row.ChangedAt = model.NewTimestamp(now)
	if err := tx.Save(&row).Error; err != nil {
		return err
	}
	if row.Version > 1 {
		if _, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeMessageUpdate, row.ID); err != nil {
			return err
		}
	}
	return changelog.AppendUserChanges(tx, row.PlayerIDs, api.UserChangeTypeGameMove, row.ID)
}
