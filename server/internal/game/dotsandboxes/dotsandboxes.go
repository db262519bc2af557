// Package dotsandboxes implements dots and boxes on 6×6 dots. A player who closes a box owns it
// and moves again. The game finishes when all 25 boxes are closed, so it has no draw.
//
// There are 85 cells. Each is 0 while open, 1 once player 0 has drawn or closed it, and 2 for
// player 1. Rows and columns count from the top left:
//
//	0-29   horizontal edges   row*5 + column        from dot (row, column) to (row, column+1)
//	30-59  vertical edges     30 + row*6 + column   from dot (row, column) to (row+1, column)
//	60-84  boxes              60 + row*5 + column   with dot (row, column) at the top left
//
// The other fields of the view are:
//
//   - Move: [edge].
//   - LastMove: affectedCells holds the one or two boxes that the edge closed, if any.
//   - Scores: boxes of each player.
//   - Reasons: score (win).
package dotsandboxes

import (
	"math/rand/v2"
	"slices"

	"nangan.app/server/internal/game"
)

const (
	boxesPerSide        = 5
	boxCount            = boxesPerSide * boxesPerSide
	horizontalEdgeCount = boxesPerSide * (boxesPerSide + 1)
	edgeCount           = 2 * horizontalEdgeCount
)

// State implements game.State.
type State struct {
	game.Progress
	Edges [edgeCount]int `json:"edges"`
	Boxes [boxCount]int  `json:"boxes"`
}

// NewState returns a board without edges.
func NewState() *State {
	return &State{}
}

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !s.HasTurn(player) {
		return nil
	}
	return game.NewCellMoves(game.ListCells(s.Edges[:], game.Empty))
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, _ *rand.Rand) error {
	if err := game.ValidateMove(s.LegalMoves(player), move); err != nil {
		return err
	}
	s.Edges[move[0]] = game.EncodeOwner(player)
	var closedCells []int
	for box, value := range s.Boxes {
		if value == game.Empty && s.hasAllEdges(box) {
			s.Boxes[box] = game.EncodeOwner(player)
			closedCells = append(closedCells, edgeCount+box)
		}
	}
	s.EndTurn(game.MoveRecord{Player: player, Path: move, AffectedCells: closedCells})
	if len(closedCells) > 0 {
		s.Turn = player
	}

	if !slices.Contains(s.Boxes[:], game.Empty) {
		s.FinishByScore(game.CountPieces(s.Boxes[:]))
	}
	return nil
}

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	view := s.NewView(s, viewer, slices.Concat(s.Edges[:], s.Boxes[:]))
	boxCounts := game.CountPieces(s.Boxes[:])
	view.Scores = boxCounts[:]
	return view
}

func (s *State) hasAllEdges(box int) bool {
	row, column := box/boxesPerSide, box%boxesPerSide
	top := row*boxesPerSide + column
	left := horizontalEdgeCount + row*(boxesPerSide+1) + column
	for _, edge := range []int{top, top + boxesPerSide, left, left + 1} {
		if s.Edges[edge] == game.Empty {
			return false
		}
	}
	return true
}
