// Package game defines what the rules of all two-player games have in common. Each game has a
// package below this one, whose package comment documents its cells and moves; package catalog
// finds a game by name.
//
// These conventions hold for every game:
//
//   - Player 0 moves first and player 1 second.
//   - Cell indexes are the same in both players' views. A grid is stored row by row from the top
//     left, so index = row*columnCount + column.
//   - Where a game has sides, player 0 is at the bottom. Rotate the board by 180° for player 1.
//   - In a game with pieces, 0 is an empty cell, odd values belong to player 0 and even values to
//     player 1.
//   - A move is the list of cell indexes that the player taps, or one negative action code. No
//     legal move is a prefix of another, so a board submits the taps once they equal a legal move.
package game

import (
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"
)

// State is one game at one point in time. It round-trips through encoding/json. The JSON can
// hold hidden information, so a client receives only a View.
type State interface {
	// ActivePlayers returns the players who can move now: none in a finished game, both during
	// simultaneous setup, and otherwise one.
	ActivePlayers() []Player
	// LegalMoves returns the moves that player can make now. It is empty when player must wait
	// and after the game has finished.
	LegalMoves(player Player) []Move
	// ApplyMove makes a move. If move is not in LegalMoves(player), it returns ErrIllegalMove and
	// leaves the state unchanged. Only games with hidden setup read random.
	ApplyMove(player Player, move Move, random *rand.Rand) error
	// Resign finishes the game as a loss for player, on either player's turn. It returns
	// ErrIllegalMove if the game has already finished.
	Resign(player Player) error
	// Outcome returns the result, or nil while the game is in progress.
	Outcome() *Outcome
	// View returns what viewer may see. NoPlayer gets only what both players know.
	View(viewer Player) View
}

// Move is a path of cell indexes, or a single action code.
type Move []int

// Action codes are the moves that a board offers as buttons.
const (
	ActionPass    = -1
	ActionShuffle = -2
	ActionReady   = -3
)

// ErrIllegalMove reports a move that is malformed, against the rules, out of turn or made after
// the game has finished.
var ErrIllegalMove = errors.New("illegal move")

// ValidateMove returns ErrIllegalMove unless legalMoves contains move.
func ValidateMove(legalMoves []Move, move Move) error {
	for _, legalMove := range legalMoves {
		if slices.Equal(legalMove, move) {
			return nil
		}
	}
	return fmt.Errorf("%w: path %v", ErrIllegalMove, move)
}

// NewCellMoves returns a one-index move for each of indexes. The moves share its storage.
func NewCellMoves(indexes []int) []Move {
	moves := make([]Move, len(indexes))
	for moveIndex := range indexes {
		moves[moveIndex] = slices.Clip(indexes[moveIndex : moveIndex+1])
	}
	return moves
}
