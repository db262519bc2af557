// Package morris implements nine men's morris.
//
// The players place nine men each, then move one man at a time along a line to an adjacent point.
// A player with three men left can move to any empty point. A move that forms a mill (three men on
// one line) removes one opposing man, even if it forms two mills. A man in a mill can be removed
// only if all of that player's men are in mills.
//
// There are 24 cells. 0 is empty, 1 is a man of player 0 and 2 a man of player 1:
//
//	0--------1--------2
//	|  3-----4-----5  |
//	|  |  6--7--8  |  |
//	9-10-11    12-13-14
//	|  | 15-16-17  |  |
//	| 18----19----20  |
//	21------22-------23
//
// The other fields of the view are:
//
//   - Phase: placement until both players have placed all their men.
//   - Move: [to] during placement, then [from, to]. A move that forms a mill has the point of the
//     removed man appended: [to, removed] or [from, to, removed].
//   - LastMove: captures holds the removed man and affectedCells the points of the new mills,
//     ascending. The path without the removed point has one index for a placement and two otherwise.
//   - Reserves: men that each player has yet to place.
//   - Scores: men removed by each player.
//   - Reasons: too_few_pieces (two men left) and no_moves (wins); repetition (draw on the third
//     occurrence of a position) and move_limit (draw after 50 moves each with no placement or removal).
package morris

import (
	"math/rand/v2"

	"nangan.app/server/internal/game"
)

const (
	menPerPlayer    = 9
	minimumManCount = 3
	quietPlyLimit   = 2 * 50
)

// State implements game.State.
type State struct {
	game.Progress
	Cells    board  `json:"cells"`
	Reserves [2]int `json:"reserves"`
	// History starts at the last placement or removal.
	History game.History `json:"history,omitempty"`
}

// NewState returns an empty board.
func NewState() *State {
	return &State{Reserves: [2]int{menPerPlayer, menPerPlayer}}
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, _ *rand.Rand) error {
	if err := game.ValidateMove(s.LegalMoves(player), move); err != nil {
		return err
	}
	to := move[0]
	if s.Reserves[player] > 0 {
		s.Reserves[player]--
		s.History = nil
	} else {
		s.Cells[move[0]] = game.Empty
		to = move[1]
	}
	s.Cells[to] = game.EncodeOwner(player)

	record := game.MoveRecord{Player: player, Path: move, AffectedCells: s.Cells.listMillPoints(to)}
	if len(record.AffectedCells) > 0 {
		removed := move[len(move)-1]
		record.Captures = []game.Capture{{Index: removed, Value: s.Cells[removed]}}
		s.Cells[removed] = game.Empty
		s.History = nil
	}
	s.EndTurn(record)
	s.History = s.History.AddPosition(s.Cells[:], s.Turn)
	s.updateOutcome(player)
	return nil
}

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	view := s.NewView(s, viewer, s.Cells[:])
	view.Reserves = []int{s.Reserves[game.First], s.Reserves[game.Second]}
	view.Scores = []int{menPerPlayer - s.countMen(game.Second), menPerPlayer - s.countMen(game.First)}
	if s.Result == nil && s.Reserves[s.Turn] > 0 {
		view.Phase = game.PhasePlacement
	}
	return view
}

func (s *State) updateOutcome(mover game.Player) {
	opponent := mover.Opponent()
	switch {
	case s.countMen(opponent) < minimumManCount:
		s.Finish(mover, game.ReasonTooFewPieces)
	case s.Reserves[opponent] == 0 && len(s.LegalMoves(opponent)) == 0:
		s.Finish(mover, game.ReasonNoMoves)
	case s.History.IsThreefoldRepetition():
		s.Finish(game.NoPlayer, game.ReasonRepetition)
	case s.History.CountPlies() >= quietPlyLimit:
		s.Finish(game.NoPlayer, game.ReasonMoveLimit)
	}
}

// countMen counts player's men on the board and in reserve.
func (s *State) countMen(player game.Player) int {
	return game.CountPieces(s.Cells[:])[player] + s.Reserves[player]
}
