package gamesession

import (
	"errors"
	"slices"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// turnNotificationPause is how long a game must have been idle for a move to notify the opponent.
const turnNotificationPause = 2 * time.Minute

func applyMove(tx *database.Tx, row model.Game, callerID string, request api.GameMoveRequest, now time.Time) error {
	mover := getPlayer(row, callerID)
	if err := requireTurn(row, callerID, request.Version); err != nil {
		return err
	}
	if err := block.RequireReachable(tx.DB, callerID, row.GetOtherPlayerID(callerID)); err != nil {
		return err
	}
	state, err := decodeState(row)
	if err != nil {
		return err
	}
	wasOpponentActive := slices.Contains(state.ActivePlayers(), mover.Opponent())
	if err := state.ApplyMove(mover, request.Move, newRandom()); err != nil {
		return apperror.NewForField(apperror.Invalid, "move", api.ErrorCodeGameMoveIllegal, "%v", err)
	}
	if err := setState(&row, state); err != nil {
		return err
	}
	row.MinVersions[mover] = row.Version + 1
	if !wasOpponentActive {
		row.MinVersions[mover.Opponent()] = row.Version + 1
	}
	isOpponentsTurn := slices.Contains(state.ActivePlayers(), mover.Opponent())
	if row.Status == api.GameStatusFinished {
		notifyOpponent(tx, row, callerID, finishedTemplate, now)
	} else if isOpponentsTurn && now.Sub(row.ChangedAt.Time()) >= turnNotificationPause {
		notifyOpponent(tx, row, callerID, turnTemplate, now)
	}
	return saveGame(tx, row, now)
}

func requireTurn(row model.Game, callerID string, version int64) error {
	switch {
	case row.Status != api.GameStatusPlaying:
		return apperror.New(apperror.Conflict, api.ErrorCodeGameNotPlaying, "game %s has status %s", row.ID, row.Status)
	case version < row.MinVersions[getPlayer(row, callerID)] || version > row.Version:
		return apperror.New(apperror.Conflict, api.ErrorCodeGameVersionStale, "version is %d, expected %d", version, row.Version)
	case !slices.Contains(row.TurnUserIDs, callerID):
		return apperror.New(apperror.Conflict, api.ErrorCodeGameOutOfTurn, "the caller is not an active player of game %s", row.ID)
	default:
		return nil
	}
}

func resignGame(tx *database.Tx, row model.Game, userID string, now time.Time) error {
	state, err := decodeState(row)
	if err != nil {
		return err
	}
	if err := errors.Join(state.Resign(getPlayer(row, userID)), setState(&row, state)); err != nil {
		return err
	}
	notifyOpponent(tx, row, userID, resignedTemplate, now)
	return saveGame(tx, row, now)
}
