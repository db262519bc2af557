// Package othello implements Othello. A disc must enclose a line of the opponent's discs, which
// flip. A player with no such move passes, and the game finishes when neither player has one.
//
//   - Cells: 64, index = row*8 + column. 0 is empty, 1 is black (player 0) and 2 is white (player 1).
//   - Move: [cell], or [-1] to pass. A pass is legal only when it is the sole legal move, and the
//     player must submit it.
//   - LastMove: affectedCells holds the flipped discs, line by line, nearest first.
//   - Scores: discs of each player.
//   - Reasons: score (win or draw).
package othello

import (
	"math/rand/v2"
	"slices"

	"nangan.app/server/internal/game"
)

const boardSize = 8

var (
	grid        = game.Grid{RowCount: boardSize, ColumnCount: boardSize}
	lineOffsets = slices.Concat(game.OrthogonalOffsets, game.DiagonalOffsets)
)

// State implements game.State.
type State struct {
	game.Progress
	Cells [boardSize * boardSize]int `json:"cells"`
}

// NewState returns the initial position, with four discs in the center.
func NewState() *State {
	black, white := game.EncodeOwner(game.First), game.EncodeOwner(game.Second)
	return &State{Cells: [boardSize * boardSize]int{27: white, 28: black, 35: black, 36: white}}
}

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !s.HasTurn(player) {
		return nil
	}
	var moves []game.Move
	for index := range s.Cells {
		if len(s.listFlips(player, index)) > 0 {
			moves = append(moves, game.Move{index})
		}
	}
	if len(moves) == 0 {
		return []game.Move{{game.ActionPass}}
	}
	return moves
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, _ *rand.Rand) error {
	if err := game.ValidateMove(s.LegalMoves(player), move); err != nil {
		return err
	}
	var flips []int
	if move[0] != game.ActionPass {
		flips = s.listFlips(player, move[0])
		s.Cells[move[0]] = game.EncodeOwner(player)
		for _, index := range flips {
			s.Cells[index] = game.EncodeOwner(player)
		}
	}
	s.EndTurn(game.MoveRecord{Player: player, Path: move, AffectedCells: flips})

	if !s.canPlaceDisc(player.Opponent()) && !s.canPlaceDisc(player) {
		s.FinishByScore(game.CountPieces(s.Cells[:]))
	}
	return nil
}

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	view := s.NewView(s, viewer, s.Cells[:])
	discCounts := game.CountPieces(s.Cells[:])
	view.Scores = discCounts[:]
	return view
}

func (s *State) canPlaceDisc(player game.Player) bool {
	for index := range s.Cells {
		if len(s.listFlips(player, index)) > 0 {
			return true
		}
	}
	return false
}

// listFlips returns the discs that player would flip by placing a disc at index.
func (s *State) listFlips(player game.Player, index int) []int {
	if s.Cells[index] != game.Empty {
		return nil
	}
	var flips []int
	for _, offset := range lineOffsets {
		run := grid.ListRun(s.Cells[:], index, offset, game.EncodeOwner(player.Opponent()))
		if len(run) == 0 {
			continue
		}
		end, isInside := grid.AddOffset(run[len(run)-1], offset)
		if isInside && s.Cells[end] == game.EncodeOwner(player) {
			flips = append(flips, run...)
		}
	}
	return flips
}
