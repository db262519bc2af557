// Package connectfour implements connect four: discs drop to the lowest empty cell of a column,
// and four in a row, column or diagonal win.
//
//   - Cells: 42, index = row*7 + column, with row 0 at the top for both players. 0 is empty, 1 is
//     player 0's disc and 2 is player 1's.
//   - Move: [cell], the cell in which the disc lands. For a tap on a column, submit the legal move
//     with cell%7 == column; a full column has none.
//   - WinningCells: ascending; they include every line that the last move completed.
//   - Scores: none.
//   - Reasons: line (win), board_full (draw).
package connectfour

import (
	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/alignment"
)

// NewState returns an empty board.
func NewState() *alignment.State {
	return alignment.NewState(alignment.Settings{
		Grid:       game.Grid{RowCount: 6, ColumnCount: 7},
		LineLength: 4,
		HasGravity: true,
	})
}
