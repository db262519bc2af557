// Package tictactoe implements tic-tac-toe: three marks in a row, column or diagonal win.
//
//   - Cells: 9, index = row*3 + column. 0 is empty, 1 is X (player 0) and 2 is O (player 1).
//   - Move: [cell].
//   - WinningCells: ascending; five cells if one move completes two lines.
//   - Scores: none.
//   - Reasons: line (win), board_full (draw).
package tictactoe

import (
	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/alignment"
)

// NewState returns an empty board.
func NewState() *alignment.State {
	return alignment.NewState(alignment.Settings{Grid: game.Grid{RowCount: 3, ColumnCount: 3}, LineLength: 3})
}
