// Package gomoku implements freestyle Gomoku: five or more stones in a row, column or diagonal win.
//
//   - Cells: 225 intersections, index = row*15 + column. 0 is empty, 1 is black (player 0) and 2 is
//     white (player 1).
//   - Move: [cell].
//   - WinningCells: ascending; they include every line that the last move completed.
//   - Scores: none.
//   - Reasons: line (win), board_full (draw).
package gomoku

import (
	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/alignment"
)

// NewState returns an empty board.
func NewState() *alignment.State {
	return alignment.NewState(alignment.Settings{Grid: game.Grid{RowCount: 15, ColumnCount: 15}, LineLength: 5})
}
