// Package alignment implements the games that are won by placing pieces in a line. Packages
// tictactoe, gomoku and connectfour configure it and document their boards.
package alignment

import (
	"math/rand/v2"
	"slices"

	"nangan.app/server/internal/game"
)

// Settings holds what differs between the games.
type Settings struct {
	Grid game.Grid `json:"grid"`
	// LineLength is the minimum number of pieces in a winning line.
	LineLength int `json:"lineLength"`
	// HasGravity allows a piece only in the lowest empty cell of a column.
	HasGravity bool `json:"hasGravity"`
}

// State implements game.State.
type State struct {
	game.Progress
	Settings     Settings `json:"settings"`
	Cells        []int    `json:"cells"`
	WinningCells []int    `json:"winningCells,omitempty"`
}

var lineOffsets = []game.Offset{{Columns: 1}, {Rows: 1}, {Rows: 1, Columns: 1}, {Rows: 1, Columns: -1}}

// NewState returns an empty board.
func NewState(settings Settings) *State {
	return &State{Settings: settings, Cells: make([]int, settings.Grid.RowCount*settings.Grid.ColumnCount)}
}

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !s.HasTurn(player) {
		return nil
	}
	indexes := game.ListCells(s.Cells, game.Empty)
	if s.Settings.HasGravity {
		indexes = slices.DeleteFunc(indexes, s.hasEmptyCellBelow)
	}
	return game.NewCellMoves(indexes)
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, _ *rand.Rand) error {
	if err := game.ValidateMove(s.LegalMoves(player), move); err != nil {
		return err
	}
	s.Cells[move[0]] = game.EncodeOwner(player)
	s.EndTurn(game.MoveRecord{Player: player, Path: move})

	s.WinningCells = s.findWinningCells(move[0])
	if len(s.WinningCells) > 0 {
		s.Finish(player, game.ReasonLine)
	} else if !slices.Contains(s.Cells, game.Empty) {
		s.Finish(game.NoPlayer, game.ReasonBoardFull)
	}
	return nil
}

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	view := s.NewView(s, viewer, s.Cells)
	view.WinningCells = s.WinningCells
	return view
}

func (s *State) hasEmptyCellBelow(index int) bool {
	below, isInside := s.Settings.Grid.AddOffset(index, game.Offset{Rows: 1})
	return isInside && s.Cells[below] == game.Empty
}

// findWinningCells returns, in ascending order, the cells of every winning line through index.
func (s *State) findWinningCells(index int) []int {
	var winningCells []int
	for _, offset := range lineOffsets {
		after := s.Settings.Grid.ListRun(s.Cells, index, offset, s.Cells[index])
		before := s.Settings.Grid.ListRun(s.Cells, index, offset.Reverse(), s.Cells[index])
		if len(before)+1+len(after) >= s.Settings.LineLength {
			winningCells = slices.Concat(winningCells, before, []int{index}, after)
		}
	}
	slices.Sort(winningCells)
	return slices.Compact(winningCells)
}
