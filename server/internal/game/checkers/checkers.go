// Package checkers implements English draughts and Thai checkers (mak-hot).
//
// In both variants men move and capture diagonally forward. Capture is compulsory and continues
// while the piece can capture again, but the player need not choose the longest sequence. A man
// that reaches the far row becomes a king, which ends the move. English draughts has 12 men each,
// and a king steps one square in any diagonal direction. Thai checkers has 8 men each, and a king
// slides any distance and lands directly behind the piece that it captures. A captured piece is
// removed at once, so a Thai king can cross its square later in the same move.
//
//   - Cells: 64, index = row*8 + column, with player 0 at the bottom. Pieces stand on the dark
//     squares, where row+column is odd. 0 is empty; 1 and 2 are men of players 0 and 1; 3 and 4 are
//     their kings.
//   - Move: [from, to], or [from, landing, landing, ...] for a multi-jump. A king's path can visit
//     a square twice, including its origin.
//   - LastMove: captures[i] is the piece taken on the way to path[i+1]; isPromotion marks a new king.
//   - Scores: pieces captured by each player.
//   - Reasons: no_pieces and no_moves (wins); move_limit (draw after 40 moves each with no capture
//     and no move of a man).
package checkers

import (
	"math/rand/v2"

	"nangan.app/server/internal/game"
)

// Variant selects the rules.
type Variant string

const (
	English Variant = "english"
	Thai    Variant = "thai"
)

const (
	kindMan = iota
	kindKing
)

const (
	boardSize     = 8
	quietPlyLimit = 2 * 40
)

var grid = game.Grid{RowCount: boardSize, ColumnCount: boardSize}

// State implements game.State.
type State struct {
	game.Progress
	Variant Variant                    `json:"variant"`
	Cells   [boardSize * boardSize]int `json:"cells"`
	Scores  [2]int                     `json:"scores"`
	// QuietPlyCount is the number of plies since the last capture or move of a man.
	QuietPlyCount int `json:"quietPlyCount"`
}

// NewState returns the initial position of variant.
func NewState(variant Variant) *State {
	rowsPerPlayer := 3
	if variant == Thai {
		rowsPerPlayer = 2
	}
	state := &State{Variant: variant}
	for index := range rowsPerPlayer * boardSize {
		if (index/boardSize+index%boardSize)%2 == 1 {
			state.Cells[index] = game.EncodePiece(game.Second, kindMan)
			state.Cells[len(state.Cells)-1-index] = game.EncodePiece(game.First, kindMan)
		}
	}
	return state
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, _ *rand.Rand) error {
	if err := game.ValidateMove(s.LegalMoves(player), move); err != nil {
		return err
	}
	from, to := move[0], move[len(move)-1]
	piece := s.Cells[from]
	isMan := game.DecodeKind(piece) == kindMan

	s.Cells[from] = game.Empty
	record := game.MoveRecord{Player: player, Path: move, Captures: s.removeJumpedPieces(move)}
	if isMan && isPromotionRow(player, to/boardSize) {
		piece = game.EncodePiece(player, kindKing)
		record.IsPromotion = true
	}
	s.Cells[to] = piece
	s.Scores[player] += len(record.Captures)

	s.QuietPlyCount++
	if isMan || len(record.Captures) > 0 {
		s.QuietPlyCount = 0
	}
	s.EndTurn(record)
	s.updateOutcome(player)
	return nil
}

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	view := s.NewView(s, viewer, s.Cells[:])
	view.Scores = []int{s.Scores[game.First], s.Scores[game.Second]}
	return view
}

// removeJumpedPieces relies on a capture always landing directly behind the captured piece.
func (s *State) removeJumpedPieces(move game.Move) []game.Capture {
	var captures []game.Capture
	for step := 1; step < len(move); step++ {
		jumped, _ := grid.AddOffset(move[step], getUnitOffset(move[step], move[step-1]))
		if s.Cells[jumped] != game.Empty {
			captures = append(captures, game.Capture{Index: jumped, Value: s.Cells[jumped]})
			s.Cells[jumped] = game.Empty
		}
	}
	return captures
}

func (s *State) updateOutcome(mover game.Player) {
	opponent := mover.Opponent()
	switch {
	case game.CountPieces(s.Cells[:])[opponent] == 0:
		s.Finish(mover, game.ReasonNoPieces)
	case len(s.LegalMoves(opponent)) == 0:
		s.Finish(mover, game.ReasonNoMoves)
	case s.QuietPlyCount >= quietPlyLimit:
		s.Finish(game.NoPlayer, game.ReasonMoveLimit)
	}
}

func isPromotionRow(player game.Player, row int) bool {
	if player == game.First {
		return row == 0
	}
	return row == boardSize-1
}
