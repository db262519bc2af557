// Package xiangqi implements Chinese chess. A move may not leave the mover's general in check or
// facing the other general on an open file.
//
// There are 90 cells, the intersections of 10 rows and 9 columns, index = row*9 + column. Red
// (player 0) is at the bottom and black (player 1) at the top. The river lies between rows 4 and 5,
// and the palaces are columns 3-5 of rows 0-2 and 7-9. 0 is empty, and the pieces are:
//
//	          red    black
//	general    1 帥   2 將
//	advisor    3 仕   4 士
//	elephant   5 相   6 象
//	horse      7 傌   8 馬
//	chariot    9 俥  10 車
//	cannon    11 炮  12 砲
//	soldier   13 兵  14 卒
//
// The other fields of the view are:
//
//   - Move: [from, to].
//   - LastMove: captures holds the captured piece, if any.
//   - CheckedCells: the general that is in check or checkmated, if any.
//   - Scores: pieces captured by each player.
//   - Reasons: checkmate and no_moves (stalemate) are wins. On the third occurrence of a position,
//     a player who alone gave check on every move since its first occurrence loses by
//     perpetual_check; otherwise it is a draw by repetition. move_limit is a draw after 60 moves
//     each with no capture.
package xiangqi

import (
	"math/rand/v2"

	"nangan.app/server/internal/game"
)

const (
	piecesPerPlayer = 16
	quietPlyLimit   = 2 * 60
)

// State implements game.State.
type State struct {
	game.Progress
	Cells board `json:"cells"`
	// History starts at the last capture.
	History game.History `json:"history"`
	// ConsecutiveChecks counts, per player, the latest consecutive moves that gave check.
	ConsecutiveChecks [2]int `json:"consecutiveChecks"`
}

// NewState returns the initial position.
func NewState() *State {
	return newStateFromBoard(newBoard())
}

func newStateFromBoard(cells board) *State {
	return &State{Cells: cells, History: game.History{}.AddPosition(cells[:], game.First)}
}

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !s.HasTurn(player) {
		return nil
	}
	var moves []game.Move
	for from, piece := range s.Cells {
		if game.DecodeOwner(piece) == player {
			moves = s.Cells.appendLegalMoves(moves, from)
		}
	}
	return moves
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, _ *rand.Rand) error {
	if err := game.ValidateMove(s.listCandidateMoves(player, move), move); err != nil {
		return err
	}
	from, to := move[0], move[1]
	record := game.MoveRecord{Player: player, Path: move}
	if s.Cells[to] != game.Empty {
		record.Captures = []game.Capture{{Index: to, Value: s.Cells[to]}}
		s.History = nil
	}
	s.Cells[to], s.Cells[from] = s.Cells[from], game.Empty
	s.EndTurn(record)

	s.History = s.History.AddPosition(s.Cells[:], s.Turn)
	if s.Cells.isInCheck(s.Turn) {
		s.ConsecutiveChecks[player]++
	} else {
		s.ConsecutiveChecks[player] = 0
	}
	s.updateOutcome(player)
	return nil
}

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	view := s.NewView(s, viewer, s.Cells[:])
	pieceCounts := game.CountPieces(s.Cells[:])
	view.Scores = []int{piecesPerPlayer - pieceCounts[game.Second], piecesPerPlayer - pieceCounts[game.First]}
	if s.Cells.isInCheck(s.Turn) {
		view.CheckedCells = []int{s.Cells.findGeneral(s.Turn)}
	}
	return view
}

// listCandidateMoves returns the subset of LegalMoves(player) that has the origin of move.
func (s *State) listCandidateMoves(player game.Player, move game.Move) []game.Move {
	hasOrigin := len(move) > 0 && move[0] >= 0 && move[0] < cellCount
	if !s.HasTurn(player) || !hasOrigin || game.DecodeOwner(s.Cells[move[0]]) != player {
		return nil
	}
	return s.Cells.appendLegalMoves(nil, move[0])
}

func (s *State) updateOutcome(mover game.Player) {
	canMove := s.Cells.hasLegalMove(mover.Opponent())
	switch {
	case !canMove && s.Cells.isInCheck(mover.Opponent()):
		s.Finish(mover, game.ReasonCheckmate)
	case !canMove:
		s.Finish(mover, game.ReasonNoMoves)
	case s.History.IsThreefoldRepetition():
		s.finishByRepetition()
	case s.History.CountPlies() >= quietPlyLimit:
		s.Finish(game.NoPlayer, game.ReasonMoveLimit)
	}
}

func (s *State) finishByRepetition() {
	movesPerPlayer := s.History.CountRepetitionPlies() / 2
	for _, player := range game.Players {
		opponent := player.Opponent()
		if s.ConsecutiveChecks[player] >= movesPerPlayer && s.ConsecutiveChecks[opponent] < movesPerPlayer {
			s.Finish(opponent, game.ReasonPerpetualCheck)
			return
		}
	}
	s.Finish(game.NoPlayer, game.ReasonRepetition)
}
